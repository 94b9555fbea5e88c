// Writes build/screenshots/<variant>/<state>.png. Select with `npm run screenshots -- -g phone-ko`.
import path from 'node:path';
import { test } from '@playwright/test';
import { BUILD_DIRECTORY } from '../../scripts/paths';
import { createTourContext } from '../tour/tourContext';
import { TOUR_LEGS } from '../tour/tourLegs';

const SETTLE_DELAY_MS = 500;

const DEVICES = {
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 }, scale: 2 },
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 }, scale: 2 },
  tablet: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 }, scale: 1 },
  landscape: { viewport: { width: 1180, height: 820 }, insets: { top: 24, bottom: 20 }, scale: 1 },
};
const TEXT_SIZES = { normal: 1, large: 1.3 };

for (const [deviceName, { viewport, insets, scale }] of Object.entries(DEVICES)) {
  for (const language of ['ko', 'en'] as const) {
    for (const [textSize, fontScale] of Object.entries(TEXT_SIZES)) {
      const variant = `${deviceName}-${language}-${textSize}`;

      test.describe(variant, () => {
        // Reduced motion shows each state settled, without waiting for its entrance.
        test.use({
          viewport,
          deviceScaleFactor: scale,
          contextOptions: { reducedMotion: 'reduce' },
        });

        for (const [legName, runLeg] of Object.entries(TOUR_LEGS)) {
          test(legName, async ({ page }) => {
            const session = await page.context().newCDPSession(page);
            await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
            await runLeg(
              createTourContext(page, { language, fontScale }, async stateName => {
                await page.waitForTimeout(SETTLE_DELAY_MS);
                await page.screenshot({
                  path: path.join(BUILD_DIRECTORY, 'screenshots', variant, `${stateName}.png`),
                });
              }),
            );
          });
        }
      });
    }
  }
}
