import { useTranslation } from 'react-i18next';
import { useReadyPackIds } from '../../hooks/useReadyPackIds';
import { PACK_DEFINITIONS } from '../../config/packs';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Button } from '../common/Button';
import { LinkRow } from '../common/LinkRow';
import { Screen } from '../common/Screen';
import { SectionCard } from '../common/SectionCard';
import { TopBar } from '../common/TopBar';
import { Typography } from '../common/Typography';
import { MissedIdeaCard } from './MissedIdeaCard';
import { NextExperimentCard } from './NextExperimentCard';
import { ProgressReport } from './ProgressReport';
import { ResetProgressButton } from './ResetProgressButton';
import { SettingSwitch } from './SettingSwitch';

interface ParentSettingsViewProps {
  onOpenLicenses: () => void;
}

export function ParentSettingsView({ onOpenLicenses }: ParentSettingsViewProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const readyCount = useReadyPackIds().length;
  return (
    <Screen background="backgrounds/library" topBar={<TopBar title={t('home.parent')} />}>
      <ProgressReport />
      <MissedIdeaCard />
      <NextExperimentCard />
      <SectionCard title={t('parent.feedbackTitle')} image="props/bell">
        <SettingSwitch name="soundOn" icon="musical-notes" label={t('parent.sound')} />
        <SettingSwitch name="hapticsOn" icon="phone-portrait" label={t('parent.haptics')} />
        <Typography variant="caption" color="textMuted">
          {t('parent.videoVolume')}
        </Typography>
      </SectionCard>
      <LinkRow
        image="icons/download"
        tint="sky"
        title={t('parent.downloads')}
        subtitle={t('parent.readyPacks', { readyCount, packCount: PACK_DEFINITIONS.length })}
        onPress={() => navigation.navigate('Download')}
      />
      <SectionCard title={t('parent.privacyTitle')} image="icons/lock">
        <Typography variant="note">{t('parent.privacy')}</Typography>
        <Button label={t('parent.licenses')} variant="plain" isSmall onPress={onOpenLicenses} />
        <ResetProgressButton />
      </SectionCard>
    </Screen>
  );
}
