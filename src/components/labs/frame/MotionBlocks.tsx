import range from 'lodash-es/range';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { ENERGY_COLORS, RADII, SPACING } from '../../../config/theme';
import { TEXT_VARIANTS } from '../../../config/typography';
import { allocateBlocks } from '../../../domain/energyBlocks';
import type { MotionEnergies } from '../../../domain/labs/labModel';
import { useScreenGeometry } from '../../../hooks/useScreenGeometry';
import { Typography } from '../../common/Typography';
import { getBlockFrameIndex, LiveBlock, Reel } from '../stage/Reel';

const KINDS = ['potential', 'kinetic', 'thermal'] as const;
const MAX_BLOCK_SIZE = 32;
const COMPACT_BLOCK_SIZE = 26;
const COUNT_SIZE = TEXT_VARIANTS.captionBold.style.lineHeight;

interface MotionBlocksProps {
  layout: { readonly value: { energiesJ: MotionEnergies; blockCount: number } };
  /** The length of the row. */
  capacity: number;
}

/** The blocks of a moving body and their counts, as potential, kinetic and thermal energy trade. */
export const MotionBlocks = memo(function MotionBlocksView({
  layout,
  capacity,
}: MotionBlocksProps) {
  const { t } = useTranslation();
  const { isCompact, contentWidth } = useScreenGeometry();
  const fittingSize = Math.floor((contentWidth - SPACING.lg) / capacity);
  const blockSize = Math.min(fittingSize, isCompact ? COMPACT_BLOCK_SIZE : MAX_BLOCK_SIZE);
  const counts = useDerivedValue(() => {
    const { energiesJ, blockCount } = layout.value;
    return allocateBlocks([energiesJ.potential, energiesJ.kinetic, energiesJ.thermal], blockCount);
  });
  const frameIndices = useDerivedValue(() => {
    const kinds = KINDS.flatMap((kind, index) => Array(counts.value[index]).fill(kind));
    return Array.from({ length: capacity }, (_, index) => getBlockFrameIndex(kinds[index] ?? null));
  });

  return (
    <View accessible role="img" accessibilityLabel={t('energyLabs.blocksLabel')}>
      <View style={styles.row}>
        {range(capacity).map(index => (
          <LiveBlock key={index} layout={frameIndices} part={index} size={blockSize} />
        ))}
      </View>
      <View style={[styles.row, styles.legend]}>
        {KINDS.map((kind, index) => (
          <View key={kind} style={styles.row}>
            <View style={[styles.swatch, { backgroundColor: ENERGY_COLORS[kind] }]} />
            <Typography aria-hidden variant="captionBold" maxFontSizeMultiplier={1}>
              {t(`common.energyKinds.${kind}`)}
            </Typography>
            <Reel layout={counts} part={index} size={COUNT_SIZE} frameCount={capacity + 1}>
              {range(capacity + 1).map(value => (
                <Typography
                  aria-hidden
                  key={value}
                  variant="captionBold"
                  maxFontSizeMultiplier={1}
                  isCentered
                  style={styles.count}
                >
                  {value}
                </Typography>
              ))}
            </Reel>
          </View>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  legend: { gap: SPACING.sm, marginTop: 2 },
  swatch: { width: 12, height: 12, marginRight: SPACING.xs, borderRadius: RADII.pill },
  count: { height: COUNT_SIZE },
});
