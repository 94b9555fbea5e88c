import type { TFunction } from 'i18next';
import type { MotionEnergies } from '../../../domain/labs/labModel';

/** Rounds `value` and drops trailing zeros. */
export function formatQuantity(value: number, fractionDigitCount = 2): string {
  return String(Number(value.toFixed(fractionDigitCount)));
}

/** Derives the kinetic term from the rounded total, so that the printed sum is exact. */
export function formatEnergySum(t: TFunction, energiesJ: MotionEnergies): string {
  const total = Math.round(energiesJ.potential + energiesJ.kinetic + energiesJ.thermal);
  const thermal = Math.round(energiesJ.thermal);
  const potential = Math.min(total - thermal, Math.round(energiesJ.potential));
  return t('energyLabs.energySum', {
    potential,
    kinetic: total - thermal - potential,
    thermal,
    total,
  });
}
