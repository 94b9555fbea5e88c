import type { Page } from '@playwright/test';
import { SIZES } from '../../src/config/theme';

/** Returns a description of each visible control that has no label or too small a target. */
export function findControlFaults(page: Page): Promise<string[]> {
  const selector =
    'button, input[type=text], [role=button], [role=tab], [role=switch], [role=checkbox], [role=slider]';
  return page.locator(selector).evaluateAll(
    (elements, minSize) =>
      (elements as HTMLElement[])
        .filter(element => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
        .flatMap(element => {
          const label = element.getAttribute('aria-label');
          const { offsetWidth, offsetHeight } = element;
          if (!label) {
            return [`No label: ${element.outerHTML.slice(0, 120)}`];
          }
          return Math.min(offsetWidth, offsetHeight) < minSize
            ? [`${label}: ${offsetWidth} × ${offsetHeight}`]
            : [];
        }),
    SIZES.touchTarget,
  );
}
