import { memo } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import type { ChainState } from '../../../domain/labs/chainModel';
import { Anchor } from '../stage/Anchor';
import { LiveBlock } from '../stage/Reel';
import { StageBox } from '../stage/StageBox';
import { useStageScale } from '../stage/stageGeometry';
import { BLOCK_SIZE, getBlockLayout } from './chainLayout';

interface ChainBlockProps {
  blockIndex: number;
  state: SharedValue<ChainState>;
}

/** One block on its way through the chain. */
export const ChainBlock = memo(function ChainBlockView({ blockIndex, state }: ChainBlockProps) {
  const layout = useDerivedValue(() => getBlockLayout(state.value, blockIndex));
  const size = Math.round(BLOCK_SIZE * useStageScale());
  return (
    <Anchor layout={layout} part="block">
      <StageBox width={BLOCK_SIZE}>
        <LiveBlock layout={layout} part="frameIndex" size={size} />
      </StageBox>
    </Anchor>
  );
});
