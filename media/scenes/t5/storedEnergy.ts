import {
  applyCamera,
  blendGestures,
  type BlockKind,
  type Chapter,
  drawBlock,
  drawJjirit,
  drawLabel,
  drawPrediction,
  drawShots,
  drawSparkles,
  ENERGY_NAMES,
  type EnergyKind,
  type Frame,
  getProgress,
  type Point,
  type Shot,
  type Sound,
} from '../../../scripts/video';
import {
  BITE_COUNT,
  BITE_INTERVAL_SEC,
  drawRiceBallExhibit,
  drawRockExhibit,
  drawSpringExhibit,
  EXHIBIT_XS,
  NEVER_SEC,
  RICE_BALL_LIFT_SEC,
  ROCK_FALL_SEC,
} from './exhibits';
import { drawFair, drawHoveringOwl, drawHuntCard, GROUND_Y } from './fair';

const SHOT_TIMES = { rock: 7.7, spring: 11.7, riceBall: 15.6 };
const FIND_DELAY_SEC = 0.6;
const RELEASE_TIMES = { rock: 10.2, spring: 14, riceBall: 17.3 };
const CLOSE_UP = { y: 400, zoom: 1.5 };

interface CloseUp {
  name: keyof typeof SHOT_TIMES;
  kind: EnergyKind;
  /** What the stored energy becomes, `conversionSec` after the release. */
  nextKind: BlockKind;
  conversionSec: number;
  cameraX: number;
  jjiritX: number;
  blockPosition: Point;
  drawExhibit(frame: Frame, releaseSec: number): void;
}

const CLOSE_UPS: readonly CloseUp[] = [
  {
    name: 'rock',
    kind: 'potential',
    nextKind: 'work',
    conversionSec: ROCK_FALL_SEC,
    cameraX: 430,
    jjiritX: 640,
    blockPosition: { x: 390, y: 310 },
    drawExhibit: drawRockExhibit,
  },
  {
    name: 'spring',
    kind: 'elastic',
    nextKind: 'kinetic',
    conversionSec: 0.1,
    cameraX: 740,
    jjiritX: 1000,
    blockPosition: { x: 760, y: 340 },
    drawExhibit: drawSpringExhibit,
  },
  {
    name: 'riceBall',
    kind: 'chemical',
    nextKind: 'kinetic',
    conversionSec: 1.8,
    cameraX: 850,
    jjiritX: 610,
    blockPosition: { x: 860, y: 290 },
    drawExhibit: drawRiceBallExhibit,
  },
];

function drawQuestionShot(frame: Frame): void {
  drawFair(frame, 'middle');
  drawHoveringOwl(frame);
  drawRockExhibit(frame, NEVER_SEC);
  drawSpringExhibit(frame, NEVER_SEC);
  drawRiceBallExhibit(frame, NEVER_SEC, { gesture: 'think' });
  drawPrediction(frame, {
    question: '가만히 있어도 에너지가 있을까요?',
    choices: ['있어요', '없어요'],
    toSec: SHOT_TIMES.rock,
  });
}

function drawCloseUp(frame: Frame, closeUp: CloseUp): void {
  const { name, kind, nextKind, cameraX, jjiritX, blockPosition, drawExhibit } = closeUp;
  const { timeSec } = frame;
  const fromSec = SHOT_TIMES[name] + FIND_DELAY_SEC;
  const toSec = RELEASE_TIMES[name] + closeUp.conversionSec;
  const side = Math.sign(jjiritX - EXHIBIT_XS[name]);
  applyCamera(frame, { ...CLOSE_UP, x: cameraX });
  drawFair(frame, 'middle');
  drawExhibit(frame, RELEASE_TIMES[name]);
  drawJjirit(frame, {
    x: jjiritX,
    y: GROUND_Y,
    size: 170,
    facing: -0.5 * side,
    target: blockPosition,
    gesture: blendGestures(timeSec, [
      [fromSec - 0.3, 'point'],
      [RELEASE_TIMES[name] + 0.5, 'cheer'],
    ]),
  });
  drawSparkles(frame, { ...blockPosition, atSec: fromSec, radius: 90 });
  drawBlock(frame, {
    ...blockPosition,
    kind,
    nextKind,
    fromSec,
    changeProgress: getProgress(timeSec, toSec, 0.4),
  });
  const label = { x: blockPosition.x + side * 150, y: blockPosition.y };
  drawLabel(frame, { ...label, text: ENERGY_NAMES[kind], tone: kind, fromSec, toSec: toSec + 0.2 });
}

const FIND_TIMES = Object.values(SHOT_TIMES).map(shotSec => shotSec + FIND_DELAY_SEC);

export const STORED_ENERGY: Chapter = {
  title: '가만히 있는 것들',
  durationSec: 20.2,
  lines: [
    { speaker: 'owl', text: '가만히 있는 것에도 에너지가 있을까요?', isPrediction: true },
    { speaker: 'jjirit', text: '높은 곳의 돌에는 위치 에너지!', atSec: SHOT_TIMES.rock + 0.2 },
    { speaker: 'jjirit', text: '눌린 용수철에는 탄성 에너지!', atSec: SHOT_TIMES.spring + 0.2 },
    {
      speaker: 'jjirit',
      text: '주먹밥에는 화학 에너지가 있어요.',
      atSec: SHOT_TIMES.riceBall + 0.2,
    },
  ],
  sounds: [
    ...FIND_TIMES.map((atSec): Sound => ({ name: 'star', atSec })),
    { name: 'bump', atSec: RELEASE_TIMES.rock + ROCK_FALL_SEC },
    { name: 'spring', atSec: RELEASE_TIMES.spring },
    ...Array.from({ length: BITE_COUNT }, (_, index): Sound => ({
      name: 'pop',
      atSec: RELEASE_TIMES.riceBall + RICE_BALL_LIFT_SEC + index * BITE_INTERVAL_SEC,
    })),
  ],
  stillSec: 5,
  draw(frame) {
    const closeUpShots = CLOSE_UPS.map((closeUp): Shot => [
      SHOT_TIMES[closeUp.name],
      shotFrame => drawCloseUp(shotFrame, closeUp),
    ]);
    drawShots(frame, [[0, drawQuestionShot], ...closeUpShots]);
    drawHuntCard(frame, 5, FIND_TIMES, { fromSec: SHOT_TIMES.rock });
  },
};
