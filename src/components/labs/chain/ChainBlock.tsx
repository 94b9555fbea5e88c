import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAnimatedReaction, useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { COLORS, type EnergyKind } from '../../../config/theme';
import type { ChainState } from '../../../domain/labs/chainModel';
import { EnergyBlock } from '../../common/EnergyBlocks';
import { Anchor } from '../stage/Anchor';
import { StageBox } from '../stage/StageBox';
import { BLOCK_SIZE, getBlockLayout, type BlockStage } from './chainLayout';

interface ChainBlockProps {
  blockIndex: number;
  state: SharedValue<ChainState>;
  sourceKind: EnergyKind;
  usefulKind: EnergyKind | null;
}

/** One block on its way through the chain. It renders only when its kind changes. */
export function ChainBlock({ blockIndex, state, sourceKind, usefulKind }: ChainBlockProps) {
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
    useful: usefulKind,
    thermal: 'thermal',
  } as const;
  return (
    <Anchor layout={layout} part="block">
      <StageBox width={BLOCK_SIZE} style={styles.outline}>
        <EnergyBlock kind={kinds[stage]} />
      </StageBox>
    </Anchor>
  );
}

const styles = StyleSheet.create({
  outline: { padding: 1, borderRadius: 8, backgroundColor: COLORS.surface },
});
