import { useDerivedValue } from 'react-native-reanimated';
import { allocateBlocks } from '../../../domain/energyBlocks';
import type { MotionEnergies } from '../../../domain/labs/labModel';
import { LiveEnergyBlocks } from '../../common/EnergyBlocks';

const KINDS = ['potential', 'kinetic', 'thermal'] as const;

interface MotionBlocksProps {
  layout: { readonly value: { energiesJ: MotionEnergies; blockCount: number } };
  /** The length of the row. */
  capacity: number;
}

/** The blocks of a moving body, as potential, kinetic and thermal energy trade. */
export function MotionBlocks({ layout, capacity }: MotionBlocksProps) {
  const counts = useDerivedValue(() => {
    const { energiesJ, blockCount } = layout.value;
    return allocateBlocks([energiesJ.potential, energiesJ.kinetic, energiesJ.thermal], blockCount);
  });
  return <LiveEnergyBlocks kinds={KINDS} counts={counts} blockCount={capacity} />;
}
