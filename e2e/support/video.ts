import { expect, type Locator, type Page } from '@playwright/test';

/** The distance from each end of the scrubber to the centre of its thumb. */
const THUMB_RADIUS = 15;

export function getVideo(page: Page): Locator {
  return page.locator('video').filter({ visible: true });
}

export function getPositionSec(page: Page): Promise<number> {
  return getVideo(page).evaluate((video: HTMLVideoElement) => video.currentTime);
}

export async function waitForPosition(page: Page, positionSec: number): Promise<void> {
  await expect.poll(() => getPositionSec(page), { intervals: [100] }).toBeGreaterThan(positionSec);
}

export async function pressPlay(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Play', exact: true }).click();
}

/** Taps the scrubber at `fraction` (0-1) of the video. */
export async function scrubTo(page: Page, fraction: number): Promise<void> {
  await expect(getVideo(page)).toHaveJSProperty('readyState', 4);
  const scrubber = page.getByTestId('video-scrubber').filter({ visible: true });
  const { width, height } = (await scrubber.boundingBox())!;
  const x = THUMB_RADIUS + fraction * (width - 2 * THUMB_RADIUS);
  await scrubber.click({ position: { x, y: height / 2 } });
}
