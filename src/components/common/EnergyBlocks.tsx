import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  COLORS,
  ENERGY_COLORS,
  RADII,
  SHADOWS,
  SPACING,
  type EnergyKind,
} from '../../config/theme';
import { ClayImage } from './ClayImage';
import { Typography } from './Typography';

interface EnergyBlockProps {
  /** Null draws an empty space. */
  kind: EnergyKind | null;
}

/** A square block as wide as its parent allows. */
export const EnergyBlock = memo(function EnergyBlockView({ kind }: EnergyBlockProps) {
  return (
    <View style={[styles.block, { backgroundColor: kind ? ENERGY_COLORS[kind] : COLORS.track }]}>
      {kind && <ClayImage name={`icons/energy-${kind}`} style={styles.icon} />}
    </View>
  );
});

interface EnergyBlocksProps {
  kinds: readonly EnergyKind[];
  /** The number of blocks of each of `kinds`. */
  counts: readonly number[];
  /** The length of a row. */
  blockCount?: number;
  rowCount?: number;
}

/** A row of equal blocks, over a legend with the count of each kind. */
export function EnergyBlocks({ kinds, counts, blockCount = 10, rowCount = 1 }: EnergyBlocksProps) {
  const { t } = useTranslation();
  const blockKinds = kinds.flatMap((kind, index) =>
    Array<EnergyKind>(counts[index] ?? 0).fill(kind),
  );
  const labels = kinds.map(
    (kind, index) => `${t(`common.energyKinds.${kind}`)} ${counts[index] ?? 0}`,
  );
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={t('common.energyBlocks', { summary: labels.join(', ') })}
      style={styles.root}
    >
      {Array.from({ length: rowCount }, (_row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {Array.from({ length: blockCount }, (_, index) => (
            <View key={index} style={styles.cell}>
              <EnergyBlock kind={blockKinds[index * rowCount + rowIndex] ?? null} />
            </View>
          ))}
        </View>
      ))}
      <View style={styles.legend}>
        {kinds.map((kind, index) => (
          <View key={kind} style={styles.legendItem}>
            <View style={[styles.swatch, { backgroundColor: ENERGY_COLORS[kind] }]} />
            <Typography variant="captionBold">{labels[index]}</Typography>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { gap: SPACING.xs },
  row: { flexDirection: 'row', justifyContent: 'center', gap: 3 },
  cell: { flex: 1, maxWidth: 40 },
  block: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    boxShadow: SHADOWS.shine,
  },
  icon: { width: '76%', height: '76%' },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.md,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  swatch: { width: 12, height: 12, borderRadius: RADII.pill },
});
