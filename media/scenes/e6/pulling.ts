import {
  type Chapter,
  drawArrow,
  drawHeadline,
  drawLabel,
  drawShots,
  drawSparkles,
  drawStepBanner,
  drawTag,
  type Frame,
  getProgress,
  getWave,
  selectStep,
} from '../../../scripts/video';
import { drawLevelling } from './frontView';
import { drawGap, drawTug, RESTING_TUG } from './sideView';
import { getHandlePoint, listRopePoints, START_GAP_METERS, STOP_GAP_METERS } from './tackle';
import { createTopTackle, drawThreading, TOP_VIEW } from './topView';

const GAP_SHOT_SEC = 3.8;
const THREAD_SHOT_SEC = 7.7;
const TRY_SEC = 1.2;
const GIVE_UP_SEC = 4.8;
const WINDING = { startSec: 0.4, durationSec: 4.4 };
/** The times at which the rope passes round the right handle during `WINDING`. */
const TURN_TIMES = [1.1, 2.5, 3.9];
const PULL = { startSec: 0.6, endSec: 7 };

function drawHolding(frame: Frame): void {
  drawLevelling(frame);
  drawStepBanner(frame, 1, '막대를 눕혀 허리 높이로 들기');
}

function drawFacing(frame: Frame): void {
  const tackle = drawTug(frame, { ...RESTING_TUG, turnCount: 0 });
  drawGap(frame, tackle, '1 m', { fromSec: GAP_SHOT_SEC + 0.5 });
  drawStepBanner(frame, 2, '마주 서서 막대를 나란히', { fromSec: GAP_SHOT_SEC });
}

function drawFirstTurn(frame: Frame): void {
  const knot = getHandlePoint(createTopTackle(1), -1, TOP_VIEW.ropeDepths[0]);
  drawThreading(frame, 1, getProgress(frame.timeSec, THREAD_SHOT_SEC + 1.2, 2.2));
  drawLabel(frame, {
    text: '단단히 묶어요',
    tone: 'highlight',
    x: 250,
    y: 330,
    target: knot,
    fromSec: THREAD_SHOT_SEC + 0.3,
  });
  drawTag(frame, '위에서 본 모습', { fromSec: THREAD_SHOT_SEC });
  drawStepBanner(frame, 3, '줄을 묶고 한 번 걸기', { fromSec: THREAD_SHOT_SEC });
}

export const ONE_TURN: Chapter = {
  title: '한 번 걸기',
  lines: [
    { speaker: 'adult', text: '막대를 눕혀 허리 높이로 들어요.' },
    { speaker: 'adult', text: '막대 사이를 1 m로 벌려요.', atSec: GAP_SHOT_SEC },
    { speaker: 'adult', text: '줄을 한쪽에 묶고 맞은편에 걸어요.', atSec: THREAD_SHOT_SEC },
  ],
  sounds: [{ name: 'whoosh', atSec: THREAD_SHOT_SEC + 1.6 }],
  draw: frame =>
    drawShots(frame, [
      [0, drawHolding],
      [GAP_SHOT_SEC, drawFacing],
      [THREAD_SHOT_SEC, drawFirstTurn],
    ]),
};

export const FIRST_PULL: Chapter = {
  title: '당겨 보기',
  lines: [
    { speaker: 'adult', text: '버틸게요. 천천히 당겨요.' },
    { speaker: 'degul', text: '끄응, 꿈쩍도 안 해요!' },
  ],
  sounds: [{ name: 'strain', atSec: TRY_SEC + 0.6 }],
  draw(frame) {
    const { timeSec } = frame;
    const effort = getProgress(timeSec, TRY_SEC, 0.8) - getProgress(timeSec, GIVE_UP_SEC, 0.6);
    drawTug(frame, {
      ...RESTING_TUG,
      turnCount: 1,
      effort: effort * (1.2 + 0.12 * getWave(timeSec, 0.2)),
      degulExpression: selectStep(timeSec, [
        [0, 'focus'],
        [TRY_SEC + 0.5, 'strain'],
        [GIVE_UP_SEC, 'tired'],
      ]),
    });
    drawArrow(frame, {
      x: 440,
      y: 424,
      angle: 2.98,
      length: 100,
      thickness: 24,
      fromSec: TRY_SEC + 0.5,
      toSec: GIVE_UP_SEC,
    });
    drawLabel(frame, {
      text: '그대로!',
      tone: 'highlight',
      x: 790,
      y: 530,
      fromSec: frame.getLineStart(1),
    });
    drawStepBanner(frame, 4, '줄 끝을 천천히 당기기');
  },
};

export const THREE_TURNS: Chapter = {
  title: '세 번 감기',
  durationSec: 6.4,
  lines: [{ speaker: 'adult', text: '이번에는 줄이 겹치지 않게 세 번 감아요.' }],
  sounds: TURN_TIMES.map(atSec => ({ name: 'pop', atSec })),
  draw(frame) {
    const { startSec, durationSec } = WINDING;
    const turns = listRopePoints(createTopTackle(3)).filter((_, index) => index % 2 === 1);
    drawThreading(frame, 3, getProgress(frame.timeSec, startSec, durationSec, 'linear'));
    turns.forEach((turn, index) => {
      drawLabel(frame, {
        text: `${index + 1}번`,
        tone: 'highlight',
        x: turn.x + 100,
        y: turn.y,
        fromSec: TURN_TIMES[index],
      });
    });
    drawStepBanner(frame, 5, '겹치지 않게 세 번 감기');
  },
};

export const RESULT: Chapter = {
  title: '결과: 끌려와요',
  lines: [
    { speaker: 'degul', text: '영차, 영차!', atSec: PULL.startSec },
    { speaker: 'degul', text: '우아, 어른 둘이 끌려와요!', atSec: 3 },
    { speaker: 'adult', text: '20 cm에서 멈춰요!', atSec: PULL.endSec - 0.6 },
  ],
  sounds: [
    { name: 'slide', atSec: 1.4 },
    { name: 'steps', atSec: 3 },
    { name: 'slide', atSec: 4.6 },
    { name: 'celebrate', atSec: PULL.endSec },
  ],
  draw(frame) {
    const { timeSec } = frame;
    const tackle = drawTug(frame, {
      turnCount: 3,
      gapKeyframes: [
        [PULL.startSec, START_GAP_METERS],
        [PULL.endSec, STOP_GAP_METERS, 'linear'],
      ],
      effort: getProgress(timeSec, 0.2, 0.6) - getProgress(timeSec, PULL.endSec, 0.6),
      degulExpression: selectStep(timeSec, [
        [0, 'focus'],
        [2, 'happy'],
        [PULL.endSec, 'cheer'],
      ]),
      adultExpression: selectStep(timeSec, [
        [0, 'focus'],
        [1.6, 'surprised'],
        [PULL.endSec - 0.6, 'happy'],
      ]),
    });
    drawGap(frame, tackle, '20 cm', { fromSec: PULL.endSec - 0.3 });
    drawSparkles(frame, { x: 230, y: 400, atSec: PULL.endSec, radius: 170 });
    drawStepBanner(frame, 6, '다시 천천히 당기기', { toSec: 3 });
    drawHeadline(frame, '끌어당길 수 있어요!', {
      tone: 'success',
      fromSec: 3,
      toSec: PULL.endSec - 0.5,
    });
    drawHeadline(frame, '멈춰요! 손가락 조심', { tone: 'danger', fromSec: PULL.endSec - 0.5 });
  },
};
