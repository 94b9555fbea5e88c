import type { DerivedValue } from 'react-native-reanimated';
import type { Placement, PuzzleConfig, ToolPose } from '../../../../domain/toolPuzzle/types';
import { Sprite } from '../board/Sprite';

/** Each tool is drawn for direction 1, around the centre of its slot. */
export interface ToolViewProps {
  config: PuzzleConfig;
  placement: Placement;
  pose: DerivedValue<ToolPose>;
}

const CUP_CENTRE_Y = -0.2;

interface CupProps {
  color: 'yellow' | 'coral' | 'mint';
}

/** Drawn around a ball seated at the origin. */
export function Cup({ color }: CupProps) {
  return (
    <Sprite image={`games/tool-puzzle/cup-${color}`} y={CUP_CENTRE_Y} width={1.1} height={0.5} />
  );
}

interface WeightProps {
  config: PuzzleConfig;
  size: number;
}

/** Stands on the origin. The levels about old inventions use a stone. */
export function Weight({ config, size }: WeightProps) {
  const name = config.theme === 'workshop' ? 'weight' : 'weight-stone';
  return <Sprite image={`games/tool-puzzle/${name}`} y={size / 2} width={size} />;
}
