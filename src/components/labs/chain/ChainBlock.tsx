import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAnimatedReaction, useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { COLORS, ENERGY_COLORS, type EnergyKind } from '../../../config/theme';
import type { ChainState } from '../../../domain/labs/chainModel';
import { Anchor } from '../stage/Anchor';
import { StageImage } from '../stage/Sprite';
import { BLOCK_SIZE, getBlockLayout, type BlockStage } from './chainLayout';

interface ChainBlockProps {
  blockIndex: number;
  state: SharedValue<ChainState>;
  sourceKind: EnergyKind;
  usefulKind: EnergyKind | null;
}

/** One block on its way through the chain. It renders only when its kind changes. */
export const ChainBlock = memo(function ChainBlockView({
  blockIndex,
  state,
  sourceKind,
  usefulKind,
}: ChainBlockProps) {
  const layout = useDerivedValue(() => getBlockLayout(state.value, blockIndex));
  const [stage, setStage] = useState<BlockStage>('source');
  useAnimatedReaction(
    () => layout.value.stage,
    (current, previous) => {
      if (current !== previous) {
        scheduleOnRN(setStage, current);
      }
    },
  );
  const kinds = {
    source: sourceKind,
    electrical: 'electrical',
    useful: usefulKind ?? sourceKind,
    thermal: 'thermal',
  } as const;
  const kind = kinds[stage];
  return (
    <Anchor layout={layout} part="block">
      <StageImage
        image={`icons/energy-${kind}`}
        width={BLOCK_SIZE}
        style={[styles.block, { backgroundColor: ENERGY_COLORS[kind] }]}
      />
    </Anchor>
  );
});

const styles = StyleSheet.create({
  block: { padding: 1, borderRadius: 4, borderWidth: 1, borderColor: COLORS.surface },
});
