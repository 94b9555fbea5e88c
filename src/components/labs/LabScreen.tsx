import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { useLabSession } from '../../hooks/useLabSession';
import type { ScreenProps } from '../../navigation/routes';
import { RoundButton } from '../common/RoundButton';
import { Screen } from '../common/Screen';
import { TopBar } from '../common/TopBar';
import { Confetti } from '../feedback/Confetti';
import type { LabProps } from './frame/LabFrame';

/** Opening one lab evaluates the modules of no other. */
const LAB_LOADERS: Record<string, () => ComponentType<LabProps>> = {
  t1: () => require('./crate/CrateLab').CrateLab,
  t2: () => require('./hoist/HoistLab').HoistLab,
  t3: () => require('./lever/LeverLab').LeverLab,
  t4: () => require('./machine/MachineLab').MachineLab,
  t5: () => require('./sorting/SortingLab').SortingLab,
  t6: () => require('./slide/SlideLab').SlideLab,
  t7: () => require('./track/TrackLab').TrackLab,
  t8: () => require('./chain/ChainLab').ChainLab,
};

function LabContent({ session }: LabProps) {
  const LabView = LAB_LOADERS[session.lab.topicId]!();
  return <LabView session={session} />;
}

export function LabScreen({ route }: ScreenProps<'Lab'>) {
  const { t } = useTranslation();
  const session = useLabSession(route.params.topicId);
  return (
    <Screen
      background={session.lab.scene}
      layout="bleed"
      overlay={session.isCelebrating && <Confetti />}
      topBar={
        <TopBar title={session.lab.title}>
          <RoundButton
            icon="refresh"
            accessibilityLabel={t('labs.reset')}
            disabled={session.isCelebrating}
            onPress={session.resetStage}
          />
        </TopBar>
      }
    >
      <LabContent session={session} />
    </Screen>
  );
}
