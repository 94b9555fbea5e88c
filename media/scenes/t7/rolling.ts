import {
  animateFields,
  animateHops,
  animateValue,
  animateWalk,
  applyCamera,
  blendGestures,
  type Chapter,
  CLAY_COLORS,
  COLORS,
  drawBlocks,
  drawDegul,
  drawDisc,
  drawDistanceLine,
  drawFormula,
  drawHeadline,
  drawLabel,
  drawSparkles,
  getProgress,
  WIDE_SHOT,
} from '../../../scripts/video';
import {
  BLOCK_COUNT,
  BOTTOM,
  BOTTOM_ROLL_SEC,
  DEGUL_SIZE,
  getBallCenter,
  getEnergyAmounts,
  getRollState,
  getSurfacePoint,
  RELEASE_X,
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

const WAITING_X = 150;
const PLATFORM_Y = getSurfacePoint(0).y;
const START_SHOT = { x: 0, y: 290, zoom: 1.9 };
const RELEASE_SEC = 0.9;
const BOTTOM_SEC = 7.4;
const STROBE_INTERVAL_SEC = 0.13;

export const WAITING: Chapter = {
  title: '언덕 꼭대기에서',
  lines: [
    { speaker: 'degul', text: '와, 높다! 여기서 출발할래요.' },
    { speaker: 'jjirit', text: '높은 곳에 있으면 위치 에너지가 있어요.' },
    { speaker: 'jjirit', text: '멈춰 있어도 블록이 10개예요!' },
  ],
  sounds: [
    { name: 'steps', atSec: 0.3 },
    { name: 'rise', atSec: 4 },
    { name: 'pop', atSec: 5.2 },
    { name: 'bell', lineIndex: 2, atSec: 1.2 },
  ],
  stillSec: 8.4,
  draw(frame) {
    const { timeSec } = frame;
    applyCamera(
      frame,
      animateFields(timeSec, [
        [2.9, START_SHOT],
        [3.9, WIDE_SHOT],
      ]),
    );
    drawSite(
      frame,
      START,
      blendGestures(timeSec, [
        [4, 'wave'],
        [6, 'rest'],
      ]),
    );
    drawDegul(frame, {
      ...animateWalk(timeSec, [
        [0.1, 50],
        [1.3, WAITING_X],
      ]),
      ...animateHops(timeSec, [1.8], 34),
      y: PLATFORM_Y,
      size: DEGUL_SIZE,
      facing: animateValue(timeSec, [
        [1.3, 1],
        [1.6, 0.4],
      ]),
      gesture: blendGestures(timeSec, [
        [1.5, 'cheer'],
        [3.2, 'rest'],
        [7.6, 'boast'],
      ]),
    });
    drawDistanceLine(frame, {
      from: { x: WAITING_X, y: getSurfacePoint(BOTTOM.x).y },
      to: { x: WAITING_X, y: PLATFORM_Y + 12 },
      fromSec: 4,
    });
    drawLabel(frame, { text: '높이', tone: 'distance', x: 262, y: 520, fromSec: 4.3 });
    drawBlockCounter(
      frame,
      blendGestures(timeSec, [
        [4.4, 'point'],
        [9.4, 'thumbUp'],
      ]),
    );
    const count = BLOCK_COUNT * getProgress(timeSec, 5.2, 1.6, 'linear');
    drawBlocks(frame, { ...TRAY, amounts: [['potential', count]], fromSec: 4.6 });
    drawSparkles(frame, { x: TRAY.x + 260, y: TRAY.y, atSec: 8.7 });
    drawHeadline(frame, '위치 에너지', { tone: 'potential', fromSec: 4.6 });
  },
};

export const DESCENDING: Chapter = {
  title: '내려가면 빨라져요',
  lines: [
    { speaker: 'degul', text: '데굴데굴, 점점 빨라져요!' },
    { speaker: 'jjirit', text: '위치 에너지가 운동 에너지로 바뀌어요.' },
    { speaker: 'owl', text: '가장 낮은 곳에서 가장 빨라요.' },
    { speaker: 'jjirit', text: '새로 생긴 블록은 없어요.' },
  ],
  sounds: [
    { name: 'roll', atSec: 1.2 },
    { name: 'roll', atSec: 4 },
    { name: 'whoosh', atSec: BOTTOM_SEC - 0.8 },
    { name: 'bell', lineIndex: 3, atSec: 0.3 },
  ],
  stillSec: 5.6,
  draw(frame) {
    const { timeSec } = frame;
    const countSec = frame.getLineStart(3);
    const rollSec =
      BOTTOM_ROLL_SEC * getProgress(timeSec, RELEASE_SEC, BOTTOM_SEC - RELEASE_SEC, 'linear');
    const state = getRollState(rollSec);
    const approach = (RELEASE_X - WAITING_X) * (1 - getProgress(timeSec, 0.3, RELEASE_SEC - 0.3));
    const center = getBallCenter(state.x);
    drawSite(
      frame,
      center,
      blendGestures(timeSec, [
        [BOTTOM_SEC, 'point'],
        [countSec, 'rest'],
      ]),
    );
    // Marks at equal intervals of time spread out as the ball speeds up.
    for (let markSec = 0; markSec < rollSec; markSec += STROBE_INTERVAL_SEC) {
      const mark = getBallCenter(getRollState(markSec).x);
      drawDisc(frame, { ...mark, radius: 14, color: COLORS.surface });
      drawDisc(frame, { ...mark, radius: 10, color: CLAY_COLORS.orange });
    }
    drawBall(
      frame,
      { ...state, x: state.x - approach, rollDistance: state.rollDistance - approach },
      { curl: getProgress(timeSec, 0, 0.4), expression: 'cheer' },
    );
    drawSpeedArrow(frame, state);
    drawBlockCounter(
      frame,
      blendGestures(timeSec, [
        [3, 'point'],
        [BOTTOM_SEC, 'rest'],
        [countSec, 'present'],
      ]),
    );
    drawBlocks(frame, { ...TRAY, amounts: getEnergyAmounts(state) });
    drawFormula(frame, {
      terms: [
        { text: '위치 에너지', tone: 'potential' },
        '→',
        { text: '운동 에너지', tone: 'kinetic' },
      ],
      y: 70,
      fontSize: 52,
      fromSec: 3,
      toSec: countSec,
    });
    drawHeadline(frame, '블록은 그대로 10개', { fromSec: countSec });
    drawLabel(frame, {
      text: '가장 빨라요!',
      tone: 'kinetic',
      x: 620,
      y: 372,
      fromSec: BOTTOM_SEC,
    });
    drawLabel(frame, { ...SPEED_TAG, text: '느린 화면', fromSec: RELEASE_SEC, toSec: BOTTOM_SEC });
    drawLabel(frame, { ...SPEED_TAG, text: '멈춘 화면', fromSec: BOTTOM_SEC });
  },
};
