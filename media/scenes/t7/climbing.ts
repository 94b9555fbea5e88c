import {
  animateValue,
  blendGestures,
  type Chapter,
  COLORS,
  drawBlocks,
  drawGuideLine,
  drawHeadline,
  drawLabel,
  drawPrediction,
  drawSparkles,
  getSlotPosition,
  selectStep,
} from '../../../scripts/video';
import {
  BLOCK_COUNT,
  BOTTOM_ROLL_SEC,
  getBallCenter,
  getEnergyAmounts,
  getRollState,
  TURN_ROLL_SEC,
} from './track';
import {
  drawBall,
  drawBlockCounter,
  drawSite,
  drawSpeedArrow,
  SPEED_TAG,
  START,
  TRAY,
} from './trackSite';

const TURN = getBallCenter(getRollState(TURN_ROLL_SEC).x);
const CLIMB_SEC = 6;
const TURN_SEC = 7.8;
const SWING_SEC = 13;

export const CLIMBING: Chapter = {
  title: '더 높은 언덕',
  lines: [
    { speaker: 'owl', text: '더 높은 언덕도 넘을까요?', isPrediction: true },
    { speaker: 'degul', text: '어? 처음보다 낮은 데까지만 가요.', atSec: 6.8 },
    { speaker: 'jjirit', text: '마찰로 블록 하나가 열에너지가 됐어요.' },
    { speaker: 'owl', text: '그래서 오갈수록 더 낮아져요.' },
  ],
  durationSec: 18.4,
  sounds: [
    { name: 'rise', atSec: CLIMB_SEC },
    { name: 'pop', lineIndex: 2, atSec: 0.4 },
    { name: 'roll', atSec: SWING_SEC + 0.3 },
    { name: 'roll', atSec: SWING_SEC + 2.6 },
  ],
  stillSec: 3,
  draw(frame) {
    const { timeSec, durationSec } = frame;
    const heatSec = frame.getLineStart(2);
    const state = getRollState(
      animateValue(timeSec, [
        [CLIMB_SEC, BOTTOM_ROLL_SEC],
        [TURN_SEC, TURN_ROLL_SEC, 'linear'],
        [SWING_SEC, TURN_ROLL_SEC],
        [durationSec + 1, TURN_ROLL_SEC + durationSec + 1 - SWING_SEC, 'linear'],
      ]),
    );
    drawSite(
      frame,
      getBallCenter(state.x),
      blendGestures(timeSec, [
        [0.3, 'think'],
        [CLIMB_SEC, 'rest'],
        [SWING_SEC + 1, 'present'],
      ]),
    );
    drawGuideLine(frame, { from: START, to: { x: 1000, y: START.y }, fromSec: 0.6 });
    drawGuideLine(frame, {
      from: TURN,
      to: { x: 600, y: TURN.y },
      color: COLORS.distance,
      fromSec: TURN_SEC,
    });
    drawBall(frame, getRollState(0), { opacity: 0.7, isTalking: false });
    drawBall(frame, state, {
      expression: selectStep(timeSec, [
        [0, 'cheer'],
        [CLIMB_SEC, 'strain'],
        [TURN_SEC - 0.3, 'surprised'],
        [SWING_SEC, 'happy'],
      ]),
    });
    if (timeSec < TURN_SEC) {
      drawSpeedArrow(frame, state);
    }
    drawBlockCounter(
      frame,
      blendGestures(timeSec, [
        [heatSec, 'point'],
        [SWING_SEC + 1, 'rest'],
      ]),
    );
    drawBlocks(frame, { ...TRAY, amounts: getEnergyAmounts(state), fromSec: CLIMB_SEC });
    drawLabel(frame, { text: '처음 높이', x: 430, y: START.y + 8, fromSec: 0.8, toSec: SWING_SEC });
    drawLabel(frame, {
      text: '여기까지',
      tone: 'distance',
      x: 696,
      y: TURN.y + 52,
      fromSec: TURN_SEC,
      toSec: SWING_SEC,
    });
    drawLabel(frame, { ...SPEED_TAG, text: '멈춘 화면', toSec: CLIMB_SEC });
    drawLabel(frame, { ...SPEED_TAG, text: '멈춘 화면', fromSec: TURN_SEC, toSec: SWING_SEC });
    drawPrediction(frame, {
      question: '더 높은 언덕도 넘을까요?',
      choices: ['넘어요', '못 넘어요'],
      toSec: CLIMB_SEC,
    });
    drawHeadline(frame, '처음보다 조금 낮아요', { fromSec: TURN_SEC - 0.4, toSec: heatSec });
    drawHeadline(frame, '하나는 열에너지로', {
      tone: 'thermal',
      fromSec: heatSec,
      toSec: SWING_SEC + 1,
    });
    drawSparkles(frame, {
      ...getSlotPosition(TRAY, BLOCK_COUNT - 1),
      atSec: heatSec + 0.4,
      radius: 80,
    });
    drawHeadline(frame, '갈수록 낮아져요', { fromSec: SWING_SEC + 1 });
  },
};
