import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Aim } from '../../../domain/candyToss/types';
import { useDemonstration } from '../../../hooks/useDemonstration';
import { useMeasuredSize } from '../../../hooks/useMeasuredSize';
import type { TossPieceProps } from './pieceProps';
import { TossBoard } from './TossBoard';
import { TossControls } from './TossControls';
import { TossTip } from './TossTip';
import { getTossViewport } from './tossViewport';

interface TossStageProps extends Omit<TossPieceProps, 'viewport'> {
  title: string;
  isPaused: boolean;
  hasFullPreview: boolean;
}

/** The board and its controls. It holds the aim, so that a drag renders nothing above it. */
export function TossStage({ title, config, toss, isPaused, hasFullPreview }: TossStageProps) {
  const [aim, setAim] = useState(config.initialAim);
  const [boardSize, handleBoardLayout] = useMeasuredSize();
  const viewport = useMemo(
    () => boardSize && getTossViewport(config, boardSize),
    [config, boardSize],
  );
  // The angle drag is demonstrated on the first level that cannot be cleared without it.
  const taughtControl = config.lockedControl === 'fulcrumRatio' ? 'angle' : 'fulcrum';
  const { isVisible: isDemonstrating, reportAction } = useDemonstration(
    `toss-${taughtControl}`,
    toss.isAiming && !isPaused,
  );

  const handleAimChange = useCallback(
    (change: Partial<Aim>) => {
      reportAction();
      setAim(previous => ({ ...previous, ...change }));
    },
    [reportAction],
  );

  function handleLaunch() {
    reportAction();
    toss.launch(aim);
  }

  return (
    <>
      <View testID="toss-board" style={styles.board} onLayout={handleBoardLayout}>
        {viewport && (
          <TossBoard
            config={config}
            toss={toss}
            viewport={viewport}
            aim={aim}
            hasFullPreview={hasFullPreview}
            isDemonstrating={isDemonstrating && taughtControl === 'angle'}
            onAimChange={handleAimChange}
          />
        )}
        <TossTip title={title} config={config} toss={toss} />
      </View>
      <TossControls
        config={config}
        aim={aim}
        isAiming={toss.isAiming}
        isDemonstrating={isDemonstrating && taughtControl === 'fulcrum'}
        onAimChange={handleAimChange}
        onLaunch={handleLaunch}
      />
    </>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1 },
});
