import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { COLORS, RADII, SHADOWS } from '../../../config/theme';
import { PUZZLE_COLORS } from '../../../config/toolPuzzleColors';
import type { Hint } from '../../../domain/toolPuzzle/hints';
import { findPlacement } from '../../../domain/toolPuzzle/placements';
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
  hint: Hint | null;
  /** Only the newest tool carries the badge, which keeps a full board readable. */
  hasFlipBadge: boolean;
  drag: CardDrag;
  onTap: () => void;
}

export function SlotTarget(props: SlotTargetProps) {
  const { slotIndex, slots, placement, isInviting, hint, drag } = props;
  const { t } = useTranslation();
  const { position } = drag;
  const isDragging = drag.card !== null;
  const hoverStyle = useAnimatedStyle(() => ({
    opacity: isDragging && findDropSlotIndex(slots, position.value) === slotIndex ? 1 : 0,
  }));
  const isHinted = hint?.slotIndices.includes(slotIndex) ?? false;
  const hintedPlacement = findPlacement(hint?.missingPlacements ?? [], slotIndex);

  function describeTool({ tool, direction }: Placement): string {
    const name = t(`toolPuzzle.tools.${tool}`);
    return t(direction === 1 ? 'toolPuzzle.facingRight' : 'toolPuzzle.facingLeft', { name });
  }

  const labelParts = [
    t('toolPuzzle.slot', { slotNumber: slotIndex + 1 }),
    placement ? describeTool(placement) : t('toolPuzzle.empty'),
    isHinted && t('toolPuzzle.hinted'),
    hintedPlacement && describeTool(hintedPlacement),
  ];

  return (
    <CardHandle
      testID={`slot-${slotIndex}`}
      rectangle={slots[slotIndex]!}
      card={placement ? { tool: placement.tool, fromSlotIndex: slotIndex } : null}
      drag={drag}
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      onTap={props.onTap}
    >
      {!placement && (
        <View style={[styles.outline, styles.empty, isInviting && styles.inviting]}>
          {!hintedPlacement && (
            <Icon name="add" size={22} color={isInviting ? 'highlight' : 'textInverse'} />
          )}
        </View>
      )}
      <Animated.View style={[styles.outline, styles.hovered, hoverStyle]} />
      {isHinted && !hintedPlacement && (
        <ClayImage name="icons/star" size={24} style={styles.hintStar} />
      )}
      {placement && props.hasFlipBadge && (
        <View style={[styles.flipBadge, placement.direction === 1 ? styles.left : styles.right]}>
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
  hintStar: { position: 'absolute', bottom: -14, alignSelf: 'center' },
  left: { left: -6 },
  right: { right: -6 },
  flipBadge: {
    position: 'absolute',
    top: 2,
    width: FLIP_BADGE_SIZE,
    height: FLIP_BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: COLORS.surface,
    boxShadow: SHADOWS.pill,
  },
});
