import {
  animateValue,
  drawAdult,
  drawSetting,
  type Frame,
  FRAME_WIDTH,
  offsetPoint,
} from '../../../scripts/video';
import { ADULT_GROUND_Y } from './sideView';
import { drawBroom, HANDLE_SIDES } from './tackle';

const ADULT = { y: ADULT_GROUND_Y + 10, size: 416, hasGloves: true };
const ADULT_OFFSET_X = 270;
const WAIST_Y = 430;
/** Distances along the broom from its centre. */
const BROOM = { tip: -180, hand: 84, brush: 150 };

/** Draws the adults from the front as they level the brooms, which the side view foreshortens. */
export function drawLevelling(frame: Frame): void {
  const tilt = animateValue(frame.timeSec, [
    [0.5, 0.6],
    [1.6, 0],
  ]);
  drawSetting(frame, 'stage');
  for (const side of HANDLE_SIDES) {
    const center = { x: FRAME_WIDTH / 2 + side * ADULT_OFFSET_X, y: WAIST_Y };
    const getBroomPoint = (distance: number) => offsetPoint(center, { x: distance, y: 0 }, tilt);
    const broom = {
      side,
      tip: getBroomPoint(BROOM.tip),
      brush: getBroomPoint(BROOM.brush),
      width: 20,
    };
    drawAdult(frame, {
      ...ADULT,
      x: center.x,
      variant: side < 0 ? 'scientist' : 'helper',
      isTalking: side < 0 && frame.speaker === 'adult',
      leftHand: getBroomPoint(-BROOM.hand),
      rightHand: getBroomPoint(BROOM.hand),
      drawHeld: () => drawBroom(frame, broom),
    });
  }
}
