/**
 * Divides `blockCount` whole blocks among `energies` in proportion, by largest remainder, so that
 * the total never changes. All-zero energies get no blocks.
 */
export function allocateBlocks(energies: readonly number[], blockCount: number): number[] {
  'worklet';
  const totalEnergy = energies.reduce((sum, energy) => sum + Math.max(0, energy), 0);
  if (totalEnergy === 0) {
    return energies.map(() => 0);
  }
  const shares = energies.map(energy => (Math.max(0, energy) / totalEnergy) * blockCount);
  const counts = shares.map(share => Math.floor(share));
  const unassignedCount = blockCount - counts.reduce((sum, count) => sum + count, 0);
  for (let step = 0; step < unassignedCount; step++) {
    const remainders = shares.map((share, index) => share - counts[index]!);
    counts[remainders.indexOf(Math.max(...remainders))]! += 1;
  }
  return counts;
}
