import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../../config/theme';
import type { LabSession } from '../../../hooks/useLabSession';
import { useScreenGeometry } from '../../../hooks/useScreenGeometry';
import { Card } from '../../common/Card';
import type { Segment } from '../stage/stageGeometry';
import { ChallengeSpeech } from './ChallengeSpeech';
import { LabToolbar } from './LabToolbar';
import { NextButton } from './NextButton';
import { Readings } from './Readings';
import { Stage } from './Stage';

const SIDE_PANEL_WIDTH = 400;

export interface LabProps {
  session: LabSession;
}

interface LabFrameProps extends LabProps {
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
  const { session } = props;
  const { isCelebrating } = session;
  const { width, height, insets, isCompact } = useScreenGeometry();
  const [areReadingsShown, setAreReadingsShown] = useState(false);
  const isLandscape = width > height;
  const margin = { paddingHorizontal: isCompact ? SPACING.sm : SPACING.md };

  const speech = (
    <View style={[styles.column, margin, styles.speech, isCompact && styles.compactSpeech]}>
      <View style={styles.speechContent}>
        {areReadingsShown && !isCelebrating ? (
          <Readings getText={props.getReadings} />
        ) : (
          <ChallengeSpeech session={session} />
        )}
        <LabToolbar
          session={session}
          areReadingsShown={areReadingsShown}
          onReadingsShownChange={setAreReadingsShown}
        />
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
    <View
      style={[
        styles.body,
        isLandscape && styles.landscapeBody,
        { paddingBottom: Math.max(insets.bottom, SPACING.sm) },
      ]}
    >
      {!isLandscape && speech}
      <Stage
        scene={session.lab.scene}
        gesture={session.demonstration.isVisible ? props.gesture : null}
      >
        {props.children}
      </Stage>
      <View style={isLandscape && styles.sidePanel}>
        {isLandscape && speech}
        {panel}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  landscapeBody: { flexDirection: 'row' },
  sidePanel: { width: SIDE_PANEL_WIDTH, justifyContent: 'space-between', paddingTop: SPACING.lg },
  column: { width: '100%', maxWidth: SIZES.contentMaxWidth, alignSelf: 'center' },
  speech: { height: 120, zIndex: 1, pointerEvents: 'box-none' },
  compactSpeech: { height: 98 },
  // Longer text extends over the sky and does not resize the stage.
  speechContent: { flexShrink: 0, pointerEvents: 'box-none' },
  card: { gap: SPACING.sm, padding: SPACING.md },
  compactCard: { gap: 2, padding: SPACING.xs + 2 },
  controls: {
    height: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + 2,
  },
  compactControls: { height: 58, gap: SPACING.xs },
});
