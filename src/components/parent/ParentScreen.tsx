import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { Screen } from '../common/Screen';
import { TopBar } from '../common/TopBar';
import { LicenseList } from './LicenseList';
import { ParentGateView } from './ParentGateView';
import { ParentSettingsView } from './ParentSettingsView';

/** One route holds the gate and all that is behind it, so that no navigation can skip the gate. */
export function ParentScreen() {
  const { t } = useTranslation();
  const isScreenActive = useIsScreenActive();
  const [view, setView] = useState<'gate' | 'settings' | 'licenses'>('gate');
  usePreventRemove(view === 'licenses', () => setView('settings'));

  if (!isScreenActive && view !== 'gate') {
    setView('gate');
  }

  switch (view) {
    case 'gate':
      return <ParentGateView onPass={() => setView('settings')} />;
    case 'settings':
      return <ParentSettingsView onOpenLicenses={() => setView('licenses')} />;
    case 'licenses':
      return (
        <Screen
          background="backgrounds/library"
          layout="bleed"
          topBar={<TopBar title={t('parent.licenses')} />}
        >
          <LicenseList />
        </Screen>
      );
  }
}
