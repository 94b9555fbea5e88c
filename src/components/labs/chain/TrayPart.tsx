import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDerivedValue, useSharedValue, withSpring } from 'react-native-reanimated';
import { COLORS, RADII, SHADOWS, SPRINGS } from '../../../config/theme';
import type { ChainAction } from '../../../domain/labs/chainModel';
import type { ChainPart, ChainSlot } from '../../../domain/labs/chainParts';
import { DragHandle } from '../stage/DragHandle';
import { Sprite } from '../stage/Sprite';
import { StageBox } from '../stage/StageBox';
import { StageLabel } from '../stage/StageLabel';
import { PART_IMAGES, SLOT_CENTERS, SLOT_SIZE } from './chainLayout';

const TRAY_Y = 60;
const TRAY_FIRST_X = 68;
const TRAY_SPACING = 112;
const CARD_SIZE = 76;

interface TrayPartProps {
  slot: ChainSlot;
  part: ChainPart;
  index: number;
  /** A worklet. */
  dispatch: (action: ChainAction) => void;
}

/** A choice for the active slot. Tapping it, or dropping it on the row of slots, installs it. */
export function TrayPart({ slot, part, index, dispatch }: TrayPartProps) {
  const { t } = useTranslation();
  const home = { x: TRAY_FIRST_X + index * TRAY_SPACING, y: TRAY_Y };
  const x = useSharedValue(home.x);
  const y = useSharedValue(home.y);
  const layout = useDerivedValue(() => ({ part: { x: x.value, y: y.value } }));
  return (
    <>
      <StageBox at={home} width={CARD_SIZE} style={styles.card} />
      <StageLabel at={{ x: home.x, y: home.y + 46 }} text={t(`energyLabs.chain.parts.${part}`)} />
      <Sprite layout={layout} part="part" image={PART_IMAGES[part]} width={CARD_SIZE - 14} />
      <DragHandle
        layout={layout}
        part="part"
        name={part}
        size={CARD_SIZE}
        onDrag={point => {
          'worklet';
          x.set(point.x);
          y.set(point.y);
        }}
        onRelease={() => {
          'worklet';
          const isOnCard = Math.hypot(x.value - home.x, y.value - home.y) < CARD_SIZE / 2;
          if (isOnCard || Math.abs(y.value - SLOT_CENTERS[slot].y) < SLOT_SIZE) {
            dispatch({ type: 'setPart', slot, part });
          }
          x.set(withSpring(home.x, SPRINGS.enter));
          y.set(withSpring(home.y, SPRINGS.enter));
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: RADII.small,
    backgroundColor: COLORS.linkSurface,
    boxShadow: SHADOWS.pressableCard,
  },
});
