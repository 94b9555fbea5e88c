import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CLAY_COLORS, COLORS, RADII, SHADOWS, SPACING } from '../../../config/theme';
import { CHAIN_SLOTS, type Chain, type ChainSlot } from '../../../domain/labs/chainParts';
import { SpringPressable } from '../../common/SpringPressable';
import { Typography } from '../../common/Typography';
import { StageBox } from '../stage/StageBox';
import { SLOT_CENTERS, SLOT_SIZE } from './chainLayout';

interface ChainSlotsProps {
  chain: Chain;
  /** Null while the chain runs. */
  activeSlot: ChainSlot | null;
  onSelect: (slot: ChainSlot) => void;
}

/** The three slots and the cable between them. Pressing a slot opens its choices. */
export function ChainSlots({ chain, activeSlot, onSelect }: ChainSlotsProps) {
  const { t } = useTranslation();
  const cableLength = SLOT_CENTERS.device.x - SLOT_CENTERS.source.x;
  return (
    <>
      <StageBox at={SLOT_CENTERS.converter} width={cableLength} height={10} style={styles.cable} />
      {CHAIN_SLOTS.map(slot => (
        <StageBox key={slot} at={SLOT_CENTERS[slot]} width={SLOT_SIZE} isInteractive>
          <SpringPressable
            accessibilityLabel={t(`energyLabs.chain.slots.${slot}`)}
            aria-selected={slot === activeSlot}
            onPress={() => onSelect(slot)}
            style={[styles.slot, slot === activeSlot && styles.activeSlot]}
          >
            {chain[slot] === null && (
              <Typography variant="tag" color="textMuted" isCentered maxFontSizeMultiplier={1}>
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
  cable: { backgroundColor: CLAY_COLORS.coral, boxShadow: SHADOWS.shine },
  slot: {
    width: '100%',
    height: '100%',
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADII.tile,
    borderWidth: 4,
    borderColor: COLORS.surface,
    backgroundColor: COLORS.noteSurface,
    boxShadow: SHADOWS.card,
  },
  activeSlot: { borderColor: COLORS.highlight, backgroundColor: COLORS.warningSurface },
});
