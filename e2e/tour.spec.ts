import { expect, test } from '@playwright/test';
import { PACK_HOST_URL, PREVIEW_URL } from './support/previewUrl';
import { findControlFaults } from './tour/findControlFaults';
import { createTourContext } from './tour/tourContext';
import { TOUR_LEGS } from './tour/tourLegs';

const ALLOWED_ORIGINS = [PREVIEW_URL, PACK_HOST_URL].map(url => new URL(url).origin);

for (const [legName, runLeg] of Object.entries(TOUR_LEGS)) {
  // The tests of a leg examine one shared run of it.
  test.describe.serial(`the ${legName} tour`, () => {
    const origins = new Set<string>();
    const pageErrors: string[] = [];
    const controlFaults: string[] = [];

    test.beforeAll(async ({ browser }) => {
      const page = await browser.newPage({
        viewport: { width: 360, height: 740 },
        reducedMotion: 'reduce',
      });
      page.on(
        'request',
        request => request.url().startsWith('data:') || origins.add(new URL(request.url()).origin),
      );
      page.on('pageerror', error => pageErrors.push(error.message));
      await runLeg(
        createTourContext(page, { language: 'ko' }, async stateName => {
          controlFaults.push(
            ...(await findControlFaults(page)).map(fault => `${stateName}: ${fault}`),
          );
        }),
      );
      await page.close();
    });

    test('contacts only the preview and the pack host', () => {
      expect(ALLOWED_ORIGINS).toEqual(expect.arrayContaining([...origins]));
    });

    test('throws no error', () => {
      expect(pageErrors).toEqual([]);
    });

    test('finds a label and a 48 pt target on every control', () => {
      expect(controlFaults).toEqual([]);
    });
  });
}
