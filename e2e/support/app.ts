import { expect, type Locator, type Page } from '@playwright/test';
import type { InitialRoute } from '../../src/navigation/RootNavigator';
import { getDocumentKey, serializeDocuments } from '../../src/store/documentFormat';
import type { DocumentName, Documents } from '../../src/types/records';
import { PACK_HOST_URL, PREVIEW_URL } from './previewUrl';

export interface OpenOptions {
  route?: InitialRoute;
  language?: 'ko' | 'en';
  fontScale?: number;
  /** Stored before the app starts. Later loads of the page keep what the app has saved since. */
  documents?: Partial<Documents>;
}

/** Starts the app. Calling it again on the same page is a restart. */
export async function openApp(
  page: Page,
  { route, language = 'en', fontScale = 1, documents }: OpenOptions = {},
) {
  const url = new URL(PREVIEW_URL);
  url.searchParams.set('controls', 'off');
  url.searchParams.set('packHost', PACK_HOST_URL);
  url.searchParams.set('lang', language);
  url.searchParams.set('fontScale', String(fontScale));
  if (route) {
    url.searchParams.set('route', JSON.stringify(route));
  }
  if (documents) {
    await page.addInitScript(entries => {
      const marker = `seeded:${JSON.stringify(entries)}`;
      if (!sessionStorage.getItem(marker)) {
        sessionStorage.setItem(marker, 'true');
        Object.entries(entries).forEach(([key, text]) => localStorage.setItem(key, text));
      }
    }, serializeDocuments(documents));
  }
  // Metro's reload socket would restart the page in the middle of a test.
  await page.routeWebSocket(/\/(hot|message)/, () => undefined);
  await page.goto(url.href);
  await page.getByRole('button').first().waitFor();
}

/** Matches buttons whose label starts with `name`, on the visible screen. */
export function getButton(page: Page, name: string): Locator {
  const escapedName = name.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&');
  return page.getByRole('button', { name: new RegExp(`^${escapedName}`) });
}

/** Matches `text` on the visible screen; covered screens stay in the page. */
export function getText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** Returns null when the document was never stored. */
export async function readStoredDocument<Name extends DocumentName>(
  page: Page,
  name: Name,
): Promise<Documents[Name] | null> {
  const text = await page.evaluate(key => localStorage.getItem(key), getDocumentKey(name));
  return text === null ? null : JSON.parse(text).data;
}

/** Drags with real pointer events, between points in page coordinates. */
export async function dragPointer(page: Page, from: Point, to: Point): Promise<void> {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 12 });
  await page.mouse.up();
}

interface Point {
  x: number;
  y: number;
}

export async function getCenter(locator: Locator): Promise<Point> {
  await expect(locator).toBeVisible();
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}
