import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../../config/theme';
import { canRequestHint } from '../../../domain/toolPuzzle/hints';
import type { PuzzleAction, PuzzleSession } from '../../../domain/toolPuzzle/session';
import { Button } from '../../common/Button';
import { Entrance } from '../../common/Entrance';
import { RoundButton } from '../../common/RoundButton';
import type { Rectangle } from './stageLayout';

interface PuzzleButtonsProps {
  session: PuzzleSession;
  rectangle: Rectangle;
  onAction: (action: PuzzleAction) => void;
}

export function PuzzleButtons({ session, rectangle, onAction }: PuzzleButtonsProps) {
  const { t } = useTranslation();
  const { phase, failureCount, hintCount } = session;
  const isSmall = rectangle.height < SIZES.mainButton;
  const isRunning = phase === 'running';

  return (
    <View style={[styles.row, rectangle]}>
      <Button
        label={t('toolPuzzle.reset')}
        icon="refresh"
        variant="plain"
        isSmall={isSmall}
        disabled={phase === 'finished'}
        onPress={() => onAction({ type: 'reset' })}
      />
      {canRequestHint(failureCount, hintCount) && (
        <Entrance effect="pop">
          <RoundButton
            image="props/bulb"
            variant="secondary"
            accessibilityLabel={t('toolPuzzle.hint')}
            disabled={phase !== 'building'}
            onPress={() => onAction({ type: 'requestHint' })}
          />
        </Entrance>
      )}
      <Button
        label={t(isRunning ? 'toolPuzzle.stop' : 'toolPuzzle.start')}
        icon={isRunning ? 'stop' : 'play'}
        variant={isRunning ? 'secondary' : 'primary'}
        isSmall={isSmall}
        disabled={phase === 'finished'}
        onPress={() => onAction({ type: isRunning ? 'retry' : 'start' })}
        style={styles.mainButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  mainButton: { flex: 1 },
});
