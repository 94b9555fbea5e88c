import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { ANGLE_LIMITS_DEG, getAngleTowards } from '../../../domain/candyToss/ballistics';
import type { Point } from '../../../domain/oscillation';
import { DemonstrationHand } from '../../feedback/DemonstrationHand';
import { toGamePoint } from '../shared/viewport';
import { AngleHandle, getHandlePoint } from './AngleHandle';
import { Arcs } from './Arcs';
import { CakeGround } from './CakeGround';
import { Candy } from './Candy';
import { DistanceTags } from './DistanceTags';
import { Jumper } from './Jumper';
import { Lever } from './Lever';
import type { TossPieceProps } from './pieceProps';
import { Pouch } from './Pouch';
import { TossObstacleView } from './TossObstacleView';

interface TossBoardProps extends TossPieceProps {
  hasFullPreview: boolean;
  isDemonstrating: boolean;
  onAngleChange: (angleDeg: number) => void;
}

export function TossBoard(props: TossBoardProps) {
  const { hasFullPreview, isDemonstrating, onAngleChange, ...pieceProps } = props;
  const { config, toss, viewport } = pieceProps;
  const canDrag = toss.isAiming && config.lockedControl !== 'angleDeg';
  const draggedAngleDeg = useSharedValue<number | null>(null);

  const dragAngle = (touch: Point) => {
    'worklet';
    const angleDeg = getAngleTowards(toGamePoint(viewport, touch));
    if (angleDeg !== draggedAngleDeg.value) {
      draggedAngleDeg.set(angleDeg);
      scheduleOnRN(onAngleChange, angleDeg);
    }
  };
  const pan = Gesture.Pan()
    .withTestId('angle-drag')
    .enabled(canDrag)
    .onBegin(() => draggedAngleDeg.set(null))
    .onUpdate(dragAngle);

  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <View style={styles.pieces}>
          <CakeGround viewport={viewport} />
          {config.obstacles.map((obstacle, index) => (
            <TossObstacleView
              key={index}
              obstacle={obstacle}
              clockSec={toss.clockSec}
              viewport={viewport}
            />
          ))}
          <Lever {...pieceProps} />
          <Pouch {...pieceProps} />
          <Arcs {...pieceProps} hasFullPreview={hasFullPreview} />
          {canDrag && <AngleHandle viewport={viewport} angleDeg={toss.aim.angleDeg} />}
          <Jumper {...pieceProps} />
          <Candy {...pieceProps} />
          <DistanceTags config={config} toss={toss} hasFullPreview={hasFullPreview} />
          {isDemonstrating && (
            <DemonstrationHand
              from={getHandlePoint(viewport, toss.aim.angleDeg)}
              to={getHandlePoint(viewport, ANGLE_LIMITS_DEG.max)}
            />
          )}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pieces: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
