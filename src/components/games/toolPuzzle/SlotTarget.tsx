import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { COLORS, RADII, SHADOWS } from '../../../config/theme';
import { PUZZLE_COLORS } from '../../../config/toolPuzzleColors';
import type { Placement } from '../../../domain/toolPuzzle/types';
import { ClayImage } from '../../common/ClayImage';
import { Icon } from '../../common/Icon';
import { CardHandle } from './CardHandle';
import { findDropSlotIndex, type Rectangle } from './stageLayout';
import type { CardDrag } from './useCardDrag';

const FLIP_BADGE_SIZE = 20;

interface SlotTargetProps {
  slotIndex: number;
  slots: readonly Rectangle[];
  placement: Placement | undefined;
  /** True while a card is selected or dragged. */
  isInviting: boolean;
  isHinted: boolean;
  drag: CardDrag;
  onTap: () => void;
}

export function SlotTarget(props: SlotTargetProps) {
  const { slotIndex, slots, placement, isInviting, isHinted, drag } = props;
  const { t } = useTranslation();
  const { position } = drag;
  const isDragging = drag.card !== null;
  const hoverStyle = useAnimatedStyle(() => ({
    opacity: isDragging && findDropSlotIndex(slots, position.value) === slotIndex ? 1 : 0,
  }));
  const slotNumber = slotIndex + 1;
  const label = placement
    ? t(placement.direction === 1 ? 'toolPuzzle.slotFacingRight' : 'toolPuzzle.slotFacingLeft', {
        slotNumber,
        name: t(`toolPuzzle.tools.${placement.tool}`),
      })
    : t('toolPuzzle.emptySlot', { slotNumber });

  return (
    <CardHandle
      testID={`slot-${slotIndex}`}
      rectangle={slots[slotIndex]!}
      card={placement ? { tool: placement.tool, fromSlotIndex: slotIndex } : null}
      drag={drag}
      accessibilityLabel={isHinted ? t('toolPuzzle.hintedSlot', { label }) : label}
      onTap={props.onTap}
    >
      {!placement && (
        <View style={[styles.outline, styles.empty, isInviting && styles.inviting]}>
          {!isHinted && (
            <Icon name="add" size={22} color={isInviting ? 'highlight' : 'textInverse'} />
          )}
        </View>
      )}
      <Animated.View style={[styles.outline, styles.hovered, hoverStyle]} />
      {isHinted && <ClayImage name="icons/star" size={24} style={styles.hintStar} />}
      {placement && (
        <View style={styles.flipBadge}>
          <Icon name="swap-horizontal" size={14} color="link" />
        </View>
      )}
    </CardHandle>
  );
}

const styles = StyleSheet.create({
  outline: { ...StyleSheet.absoluteFill, borderWidth: 2.5, borderRadius: RADII.small - 2 },
  empty: {
    alignItems: 'center',
    justifyContent: 'center',
    borderStyle: 'dashed',
    borderColor: COLORS.pill,
    backgroundColor: PUZZLE_COLORS.slotFill,
  },
  inviting: { borderColor: COLORS.highlight },
  hovered: {
    borderColor: COLORS.highlight,
    backgroundColor: PUZZLE_COLORS.slotHoverFill,
    transform: [{ scale: 1.12 }],
  },
  hintStar: { position: 'absolute', top: -9, right: -9 },
  flipBadge: {
    position: 'absolute',
    left: -6,
    bottom: -8,
    width: FLIP_BADGE_SIZE,
    height: FLIP_BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: COLORS.surface,
    boxShadow: SHADOWS.pill,
  },
});
