import range from 'lodash-es/range';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { getBlockProgress, type ChainState } from '../../../domain/labs/chainModel';
import { CHAIN_BLOCK_COUNT, type Chain } from '../../../domain/labs/chainParts';
import { LiveBlock } from '../stage/Reel';
import { interpolatePoint, isSameJson, useStageScale } from '../stage/stageGeometry';
import { BLOCK_SIZE, getBlockRoute, type RouteLeg } from './chainLayout';

interface ChainBlockProps {
  blockIndex: number;
  route: RouteLeg[];
  state: SharedValue<ChainState>;
}

function ChainBlock({ blockIndex, route, state }: ChainBlockProps) {
  const scale = useStageScale();
  const size = Math.round(BLOCK_SIZE * scale);
  // It is constant before the departure and after the arrival, so a resting block costs nothing.
  const progress = useDerivedValue(() =>
    Math.min(route.length, getBlockProgress(state.value, blockIndex)),
  );
  const leg = useDerivedValue(() => route[Math.min(route.length - 1, Math.floor(progress.value))]!);
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = interpolatePoint(leg.value, progress.value - leg.value.index);
    return {
      transform: [{ translateX: x * scale - size / 2 }, { translateY: y * scale - size / 2 }],
    };
  });
  return (
    <Animated.View style={[styles.block, positionStyle]}>
      <LiveBlock layout={leg} part="frameIndex" size={size} />
    </Animated.View>
  );
}

interface ChainBlocksProps {
  chain: Chain;
  hiddenSites: ChainState['hiddenSites'];
  state: SharedValue<ChainState>;
}

/** The blocks on their way through the chain. */
export const ChainBlocks = memo(
  function ChainBlocksView({ chain, hiddenSites, state }: ChainBlocksProps) {
    return range(CHAIN_BLOCK_COUNT).map(index => (
      <ChainBlock
        key={index}
        blockIndex={index}
        route={getBlockRoute(chain, hiddenSites, index)}
        state={state}
      />
    ));
  },
  (previous, next) =>
    isSameJson([previous.chain, previous.hiddenSites], [next.chain, next.hiddenSites]),
);

const styles = StyleSheet.create({
  block: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
});
