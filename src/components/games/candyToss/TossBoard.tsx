import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { ANGLE_LIMITS_DEG } from '../../../domain/candyToss/ballistics';
import type { Aim } from '../../../domain/candyToss/types';
import { DemonstrationHand } from '../../feedback/DemonstrationHand';
import { AngleHandle, getHandlePoint } from './AngleHandle';
import { Arcs } from './Arcs';
import { CakeGround } from './CakeGround';
import { Candy } from './Candy';
import { DistanceTags } from './DistanceTags';
import { Jumper } from './Jumper';
import { Lever } from './Lever';
import type { AimedPieceProps } from './pieceProps';
import { Pouch } from './Pouch';
import { TossObstacleView } from './TossObstacleView';
import { useAimGesture } from './useAimGesture';

interface TossBoardProps extends AimedPieceProps {
  hasFullPreview: boolean;
  isDemonstrating: boolean;
  onAimChange: (change: Partial<Aim>) => void;
}

export function TossBoard(props: TossBoardProps) {
  const { aim, hasFullPreview, isDemonstrating, onAimChange, ...pieceProps } = props;
  const { config, toss, viewport } = pieceProps;
  const aimGesture = useAimGesture(pieceProps, onAimChange);
  const hasAngleHandle = toss.isAiming && config.lockedControl !== 'angleDeg';

  return (
    <GestureDetector gesture={aimGesture}>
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
          <Lever {...pieceProps} fulcrumRatio={aim.fulcrumRatio} />
          <Pouch {...pieceProps} />
          <Jumper {...pieceProps} />
          <Arcs {...pieceProps} aim={aim} hasFullPreview={hasFullPreview} />
          {hasAngleHandle && <AngleHandle viewport={viewport} angleDeg={aim.angleDeg} />}
          <Candy {...pieceProps} fulcrumRatio={aim.fulcrumRatio} />
          <DistanceTags config={config} toss={toss} aim={aim} hasFullPreview={hasFullPreview} />
          {isDemonstrating && (
            <DemonstrationHand
              from={getHandlePoint(viewport, aim.angleDeg)}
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
