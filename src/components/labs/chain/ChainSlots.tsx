import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { COLORS, RADII, SHADOWS } from '../../../config/theme';
import { CHAIN_SLOTS, type Chain, type ChainSlot } from '../../../domain/labs/chainParts';
import { Icon } from '../../common/Icon';
import { SpringPressable } from '../../common/SpringPressable';
import { Typography } from '../../common/Typography';
import { StageBox } from '../stage/StageBox';
import { useStageScale } from '../stage/stageGeometry';
import { SLOT_CENTERS, SLOT_SIZE } from './chainLayout';

const ARROW_CENTERS = [SLOT_CENTERS.source, SLOT_CENTERS.converter].map(({ x, y }) => ({
  x: x + (SLOT_CENTERS.converter.x - SLOT_CENTERS.source.x) / 2,
  y,
}));

interface ChainSlotsProps {
  chain: Chain;
  /** Null while the chain runs. */
  activeSlot: ChainSlot | null;
  onSelect: (slot: ChainSlot) => void;
}

/** The three slots and the arrows between them. Pressing a slot opens its choices. */
export function ChainSlots({ chain, activeSlot, onSelect }: ChainSlotsProps) {
  const { t } = useTranslation();
  const arrowSize = 28 * useStageScale();
  return (
    <>
      {ARROW_CENTERS.map(center => (
        <StageBox key={center.x} at={center} width={40} style={styles.arrow}>
          <Icon name="caret-forward" size={arrowSize} color="note" />
        </StageBox>
      ))}
      {CHAIN_SLOTS.map(slot => (
        <StageBox key={slot} at={SLOT_CENTERS[slot]} width={SLOT_SIZE} isInteractive>
          <SpringPressable
            accessibilityLabel={t(`energyLabs.chain.slots.${slot}`)}
            aria-selected={slot === activeSlot}
            onPress={() => onSelect(slot)}
            style={[styles.slot, slot === activeSlot && styles.activeSlot]}
          >
            {chain[slot] === null && (
              <Typography
                aria-hidden
                variant="captionBold"
                color="textMuted"
                isCentered
                maxFontSizeMultiplier={1}
              >
                {t(`energyLabs.chain.slots.${slot}`)}
              </Typography>
            )}
          </SpringPressable>
        </StageBox>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  arrow: { alignItems: 'center', justifyContent: 'center' },
  slot: {
    width: '100%',
    height: '100%',
    justifyContent: 'center',
    borderRadius: RADII.tile,
    borderWidth: 3,
    borderColor: COLORS.surface,
    backgroundColor: COLORS.noteSurface,
    boxShadow: SHADOWS.card,
  },
  activeSlot: { borderColor: COLORS.highlight, backgroundColor: COLORS.warningSurface },
});
