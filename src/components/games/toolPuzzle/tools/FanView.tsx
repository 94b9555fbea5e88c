import { useAnimatedStyle } from 'react-native-reanimated';
import { CLAY_COLORS, COLORS } from '../../../../config/theme';
import { getWindReach, WIND } from '../../../../domain/toolPuzzle/dimensions';
import { Anchor, Bar, Sprite, usePointsPerMetre } from '../board/Sprite';
import type { ToolViewProps } from './toolParts';

const BATTERY_X = -0.6;
const CHARGE_BAR = { bottom: -0.52, width: 0.17, height: 0.4 };
const STREAK_HEIGHTS = [0.4, 0, -0.4];
const STREAK_LENGTH = 0.4;
const STREAK_SPACING = 0.8;
const STREAK_TRAVEL_PER_RAD = 0.15;
const IDLE_WIND_OPACITY = 0.3;

export function FanView({ config, placement, pose }: ToolViewProps) {
  const scale = usePointsPerMetre();
  const slot = config.slots[placement.slotIndex]!;
  const windLength = getWindReach(slot, placement.direction, config.obstacles) - WIND.start;
  const columnCount = Math.max(1, Math.floor(windLength / STREAK_SPACING));
  const bladesStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${pose.value.rotation}rad` }],
  }));
  const chargeStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: pose.value.charge }] }));
  const windStyle = useAnimatedStyle(() => {
    const { rotation, charge, isWorking } = pose.value;
    const travel = (rotation * STREAK_TRAVEL_PER_RAD) % STREAK_SPACING;
    return {
      opacity: isWorking ? 1 : charge * IDLE_WIND_OPACITY,
      transform: [{ translateX: travel * scale }],
    };
  });

  return (
    <>
      <Anchor x={WIND.start + STREAK_LENGTH} style={windStyle}>
        {STREAK_HEIGHTS.flatMap(y =>
          Array.from({ length: columnCount }, (_, columnIndex) => (
            <Bar
              key={`${y} ${columnIndex}`}
              color={COLORS.surface}
              x={columnIndex * STREAK_SPACING - Math.abs(y) / 2}
              y={y}
              width={STREAK_LENGTH}
              height={0.055}
            />
          )),
        )}
      </Anchor>
      <Sprite image="games/tool-puzzle/fan-body" y={-0.1} width={1} height={1.2} />
      <Anchor style={bladesStyle}>
        <Sprite image="games/tool-puzzle/fan-blades" width={0.7} />
      </Anchor>
      <Sprite image="games/tool-puzzle/battery" x={BATTERY_X} y={-0.3} width={0.33} height={0.61} />
      <Anchor x={BATTERY_X} y={CHARGE_BAR.bottom} style={chargeStyle}>
        <Bar
          color={CLAY_COLORS.green}
          y={CHARGE_BAR.height / 2}
          width={CHARGE_BAR.width}
          height={CHARGE_BAR.height}
        />
      </Anchor>
    </>
  );
}
