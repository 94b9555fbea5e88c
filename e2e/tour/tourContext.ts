import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { createI18n } from '../../src/i18n/createI18n';
import type { InitialRoute } from '../../src/navigation/RootNavigator';
import type { Documents } from '../../src/types/records';
import { getButton, openApp, type OpenOptions } from '../support/app';

/** What a leg of the tour needs to drive the app in either language. */
export interface TourContext {
  page: Page;
  t: TFunction;
  open(route?: InitialRoute, documents?: Partial<Documents>): Promise<void>;
  /** Presses the button whose label starts with `name`. */
  press(name: string): Promise<void>;
  /** Reports that the screen is in the state called `name`. */
  reach(name: string): Promise<void>;
}

export type TourLeg = (context: TourContext) => Promise<void>;

export function createTourContext(
  page: Page,
  options: Pick<OpenOptions, 'language' | 'fontScale'>,
  reach: TourContext['reach'],
): TourContext {
  return {
    page,
    t: createI18n(options.language ?? 'en').t,
    open: (route, documents) => openApp(page, { ...options, route, documents }),
    press: name => getButton(page, name).first().click(),
    reach,
  };
}
