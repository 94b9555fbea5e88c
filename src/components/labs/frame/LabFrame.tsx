import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../../config/theme';
import type { LabSession } from '../../../hooks/useLabSession';
import { useScreenGeometry } from '../../../hooks/useScreenGeometry';
import type { ImageName } from '../../../types/content';
import { Card } from '../../common/Card';
import { RoundButton } from '../../common/RoundButton';
import { Screen } from '../../common/Screen';
import { TopBar } from '../../common/TopBar';
import { Confetti } from '../../feedback/Confetti';
import type { Segment } from '../stage/stageGeometry';
import { ChallengeSpeech } from './ChallengeSpeech';
import { NextButton } from './NextButton';
import { Readings } from './Readings';
import { Stage } from './Stage';

const SIDE_PANEL_WIDTH = 380;

export interface LabProps {
  session: LabSession;
}

interface LabFrameProps extends LabProps {
  scene: ImageName;
  hasDarkScene?: boolean;
  /** The stroke of the demonstration hand for the current challenge, or null for none. */
  gesture: Segment | null;
  /** The live result, above the controls. */
  meter: ReactNode;
  /** One row of buttons that can do everything that a drag can. */
  controls: ReactNode;
  getReadings: () => string;
  /** The parts on the stage. */
  children: ReactNode;
}

/** The speech and the controls keep their height, so the stage never moves under a finger. */
export function LabFrame(props: LabFrameProps) {
  const { session, scene } = props;
  const { lab, isCelebrating } = session;
  const { t } = useTranslation();
  const { width, height, insets, isCompact } = useScreenGeometry();
  const [areReadingsShown, setAreReadingsShown] = useState(false);
  const isLandscape = width > height;
  const margin = { paddingHorizontal: isCompact ? SPACING.sm : SPACING.md };

  const speech = (
    <View style={[styles.column, margin, isCompact ? styles.compactSpeech : styles.speech]}>
      <View style={styles.speechContent}>
        {areReadingsShown && !isCelebrating ? (
          <Readings getText={props.getReadings} />
        ) : (
          <ChallengeSpeech session={session} />
        )}
      </View>
    </View>
  );
  const panel = (
    <View style={[styles.column, margin]}>
      <Card style={isCompact ? styles.compactCard : styles.card}>
        {props.meter}
        <View style={[styles.controls, isCompact && styles.compactControls]}>
          {isCelebrating ? <NextButton session={session} /> : props.controls}
        </View>
      </Card>
    </View>
  );

  return (
    <Screen
      background={scene}
      hasDarkScene={props.hasDarkScene}
      layout="bleed"
      overlay={isCelebrating && <Confetti />}
      topBar={
        <TopBar title={lab.title}>
          <RoundButton
            icon="refresh"
            accessibilityLabel={t('labs.reset')}
            disabled={isCelebrating}
            onPress={session.resetStage}
          />
          <RoundButton
            image="characters/owl-explain"
            variant={areReadingsShown ? 'secondary' : 'plain'}
            accessibilityLabel={t('common.learnMore')}
            aria-expanded={areReadingsShown}
            disabled={isCelebrating}
            onPress={() => setAreReadingsShown(!areReadingsShown)}
          />
        </TopBar>
      }
    >
      <View
        style={[
          styles.body,
          isLandscape && styles.landscapeBody,
          { paddingBottom: Math.max(insets.bottom, SPACING.sm) },
        ]}
      >
        {!isLandscape && speech}
        <Stage scene={scene} gesture={session.demonstration.isVisible ? props.gesture : null}>
          {props.children}
        </Stage>
        <View style={isLandscape && styles.sidePanel}>
          {isLandscape && speech}
          {panel}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  landscapeBody: { flexDirection: 'row' },
  sidePanel: { width: SIDE_PANEL_WIDTH, justifyContent: 'space-between', paddingTop: SPACING.lg },
  column: { width: '100%', maxWidth: SIZES.contentMaxWidth, alignSelf: 'center' },
  speech: { height: 104, zIndex: 1 },
  compactSpeech: { height: 76, zIndex: 1 },
  // Longer text extends over the sky and does not resize the stage.
  speechContent: { flexShrink: 0 },
  card: { gap: SPACING.sm, padding: SPACING.md },
  compactCard: { gap: SPACING.xs, padding: SPACING.sm },
  controls: {
    height: 64,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  compactControls: { height: 52, gap: SPACING.xs + 2 },
});
