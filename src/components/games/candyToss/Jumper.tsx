import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import {
  getIdleJumperPose,
  getJumperPose,
  JUMPER_HOME,
} from '../../../domain/candyToss/choreography';
import type { CandyToss } from '../../../hooks/useCandyToss';
import { PoseImage } from '../shared/PoseImage';
import { getBoxStyle, getTranslation } from '../shared/viewport';
import { GroundShadow } from './GroundShadow';
import type { TossPieceProps } from './pieceProps';

const JUMPER_SIZE = 2.15;
/** The height of the picture's centre above the feet. */
const CENTER_HEIGHT = 0.45 * JUMPER_SIZE;

const POSE_IMAGES = {
  hello: 'characters/degul-hello',
  cheer: 'characters/degul-cheer',
  think: 'characters/degul-think',
  oops: 'characters/degul-oops',
} as const;

function getPoseName({ phase, isHit, shots }: CandyToss): keyof typeof POSE_IMAGES {
  if (phase === 'jumping' || phase === 'flying' || isHit) {
    return 'cheer';
  }
  if (phase === 'landed') {
    return 'oops';
  }
  return shots.length > 0 ? 'think' : 'hello';
}

/** 데굴이, who waits beside the lever and jumps onto its raised end. */
export const Jumper = memo(function JumperView({ toss, viewport }: TossPieceProps) {
  const { activeShot, clockSec, shotSec } = toss;
  const poseStyle = useAnimatedStyle(() => {
    const shot = activeShot.value;
    const pose = shot
      ? getJumperPose(shot.aim.fulcrumRatio, shotSec.value)
      : getIdleJumperPose(clockSec.value);
    return {
      transform: [
        ...getTranslation(viewport, pose),
        { scaleX: 1 / pose.stretch },
        { scaleY: pose.stretch },
      ],
    };
  });
  const box = getBoxStyle(viewport, { x: 0, y: CENTER_HEIGHT }, JUMPER_SIZE);
  return (
    <>
      {toss.isAiming && <GroundShadow viewport={viewport} x={JUMPER_HOME.x} width={1.1} />}
      <Animated.View style={[box, styles.jumper, poseStyle]}>
        <PoseImage images={POSE_IMAGES} pose={getPoseName(toss)} />
      </Animated.View>
    </>
  );
});

const styles = StyleSheet.create({
  jumper: { transformOrigin: 'bottom' },
});
