import { expect } from '@playwright/test';
import { FIXTURE_PROGRESS } from '../../test/fixtureProgress';
import { passParentGate } from '../support/parentGate';
import type { TourLeg } from './tourContext';

export const tourGlossary: TourLeg = async ({ page, t, open, press, reach }) => {
  await open({ name: 'Favourites' });
  await reach('favourites-empty');
  await open({ name: 'Favourites' }, FIXTURE_PROGRESS);
  await reach('favourites');
  await open({ name: 'Glossary' });
  for (const kind of ['term', 'scientist', 'story'] as const) {
    await page.getByRole('tab', { name: t(`glossary.tabs.${kind}`) }).click();
    await reach(`glossary-${kind}`);
  }
  await page.getByLabel(t('glossary.search')).fill('뉴턴');
  await reach('glossary-results');
  await page.getByLabel(t('glossary.search')).fill('zzzz');
  await expect(page.getByText(t('glossary.noResults'))).toBeVisible();
  await reach('glossary-no-results');
  for (const entryId of ['lever', 'jang-yeongsil', 'pyramids']) {
    await open({ name: 'GlossaryEntry', params: { entryId } });
    await reach(`glossary-entry-${entryId}`);
  }
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Injected write failure');
    };
  });
  await press(t('favourites.save'));
  await reach('save-failed');
};

export const tourParentSettings: TourLeg = async ({ page, t, open, press, reach }) => {
  await open({ name: 'Parent' }, FIXTURE_PROGRESS);
  await reach('parent-gate');
  await passParentGate(page);
  await reach('parent-report');
  await page.getByRole('switch', { name: t('parent.haptics') }).click();
  await reach('parent-switches');
  await press(t('parent.reset.action'));
  await reach('parent-reset');
  await press(t('common.cancel'));
  await press(t('parent.licenses'));
  await reach('parent-licenses');
};

export const tourDownloadFaults: TourLeg = async ({ page, t, open, press, reach }) => {
  const expectedTexts = {
    offline: t('packs.advice.offline'),
    corrupt: t('packs.advice.damaged'),
    lowStorage: t('packs.lowStorage', { size: '#' }).split('#')[0]!,
    slow: t('packs.status.downloading', { size: '#' }).split('#')[0]!,
  } as const;
  for (const fault of Object.keys(expectedTexts) as (keyof typeof expectedTexts)[]) {
    await open();
    await page.evaluate(name => window.packTools.setFault(name, true), fault);
    await press(t('home.download'));
    // Low storage disables the button as soon as the screen opens.
    if (fault !== 'lowStorage') {
      await page.getByTestId('pack-download-pack-1').click();
    }
    await expect(page.getByText(expectedTexts[fault]).first()).toBeVisible();
    await reach(`download-${fault}`);
  }
};
