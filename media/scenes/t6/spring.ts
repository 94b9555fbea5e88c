import {
  blendGestures,
  type Chapter,
  clampValue,
  DIRECTIONS,
  drawArrow,
  drawArtPart,
  drawBlocks,
  drawDegul,
  drawFormula,
  drawGroundShadow,
  drawJjirit,
  drawSlowMotionTag,
  ENERGY_NAMES,
  type Frame,
  getDegulRadius,
  getProgress,
  getPulse,
  mixValues,
  offsetPoint,
  selectStep,
} from '../../../scripts/video';
import { drawUnlessStill } from '../shared/quizStill';
import { drawCoilSpring } from '../shared/coilSpring';
import { drawPark, GROUND_Y, PROPS_ART } from './park';

const POST_X = 290;
const PLATE = { restX: 760, latchedX: 500, thickness: 26 };
const LATCH = { x: POST_X - 32, y: GROUND_Y - 248, tailLength: 76, openAngle: -0.3 };
const DEGUL_SIZE = 260;
const BALL_RADIUS = getDegulRadius(DEGUL_SIZE);
const PUSHER_OFFSET = 160;
const PUSH_SEC = 0.7;
const LATCH_SEC = 3.8;
const CURL_SEC = 6.2;
const RELEASE_SEC = 7.9;
/** Slow motion. The ball leaves the plate after a quarter period, at its greatest speed. */
const LAUNCH_RADIANS_PER_SEC = 0.85;
const DEPARTURE_SEC = RELEASE_SEC + Math.PI / 2 / LAUNCH_RADIANS_PER_SEC;
const STROKE = PLATE.restX - PLATE.latchedX;
const RINGING = { radiansPerSec: 7, decaySec: 0.7 };
const BLOCK_COUNT = 4;

/** Returns the x of the point at which the plate touches Degul, who carries on after the launch. */
function getContactX(timeSec: number): number {
  if (timeSec < RELEASE_SEC) {
    return PLATE.restX - STROKE * getProgress(timeSec, PUSH_SEC, LATCH_SEC - PUSH_SEC);
  }
  if (timeSec < DEPARTURE_SEC) {
    return PLATE.restX - STROKE * Math.cos(LAUNCH_RADIANS_PER_SEC * (timeSec - RELEASE_SEC));
  }
  return PLATE.restX + STROKE * LAUNCH_RADIANS_PER_SEC * (timeSec - DEPARTURE_SEC);
}

function getPlateX(timeSec: number): number {
  if (timeSec < DEPARTURE_SEC) {
    return getContactX(timeSec);
  }
  const freeSec = timeSec - DEPARTURE_SEC;
  const amplitude = (STROKE * LAUNCH_RADIANS_PER_SEC) / RINGING.radiansPerSec;
  return (
    PLATE.restX +
    amplitude * Math.exp(-freeSec / RINGING.decaySec) * Math.sin(RINGING.radiansPerSec * freeSec)
  );
}

function drawLauncher(frame: Frame, plateX: number): void {
  const { context, timeSec } = frame;
  const closure =
    getProgress(timeSec, LATCH_SEC, 0.25) - getProgress(timeSec, RELEASE_SEC - 0.2, 0.25);
  const rotation = LATCH.openAngle * (1 - closure);
  drawGroundShadow(frame, {
    x: (POST_X + plateX) / 2 - 30,
    y: GROUND_Y,
    width: plateX - POST_X + 130,
  });
  drawCoilSpring(frame, {
    x: POST_X,
    y: GROUND_Y - 110,
    angle: DIRECTIONS.right,
    length: plateX - PLATE.thickness - POST_X,
    radius: 78,
    turnCount: 6,
    wireWidth: 18,
  });
  drawArtPart(context, PROPS_ART, 'spring-post', { x: POST_X, y: GROUND_Y });
  drawArtPart(context, PROPS_ART, 'spring-plate', { x: plateX, y: GROUND_Y });
  drawArtPart(context, PROPS_ART, 'latch', { ...LATCH, rotation });
  drawJjirit(frame, {
    x: 84,
    y: GROUND_Y,
    size: 170,
    jump: 110,
    facing: 0.5,
    rightHand: offsetPoint(LATCH, { x: -LATCH.tailLength, y: 0 }, rotation),
  });
}

export const SQUEEZING_THE_SPRING: Chapter = {
  title: '용수철을 눌렀다 놓으면',
  durationSec: 11.6,
  lines: [
    { speaker: 'jjirit', text: '용수철을 누른 일은 탄성 에너지로 저장돼요.' },
    { speaker: 'degul', text: '기다려도 그대로예요.' },
    { speaker: 'jjirit', text: '펴지면 운동 에너지로 바뀌어요!', atSec: RELEASE_SEC - 0.1 },
  ],
  sounds: [
    { name: 'strain', atSec: PUSH_SEC + 0.6 },
    { name: 'place', atSec: LATCH_SEC + 0.2 },
    { name: 'spring', atSec: RELEASE_SEC },
    { name: 'whoosh', atSec: DEPARTURE_SEC },
  ],
  stillSec: 3.5,
  draw(frame) {
    const { timeSec } = frame;
    const contactX = getContactX(timeSec);
    const contact = { x: contactX, y: GROUND_Y - 120 };
    const curl = getProgress(timeSec, CURL_SEC, 0.8);
    const isPushing = timeSec < LATCH_SEC;
    drawPark(frame, [GROUND_Y]);
    drawLauncher(frame, getPlateX(timeSec));
    drawDegul(frame, {
      x: contactX + mixValues(PUSHER_OFFSET, BALL_RADIUS, curl),
      y: GROUND_Y,
      size: DEGUL_SIZE,
      walk: isPushing
        ? { fromX: PLATE.restX + PUSHER_OFFSET, toX: PLATE.latchedX + PUSHER_OFFSET }
        : undefined,
      facing: -1 + 0.8 * getProgress(timeSec, LATCH_SEC + 0.6, 0.5),
      target: contact,
      gesture: blendGestures(timeSec, [
        [-1, 'push'],
        [LATCH_SEC + 0.3, 'rest'],
      ]),
      expression: selectStep(timeSec, [
        [0, 'focus'],
        [2.2, 'strain'],
        [LATCH_SEC + 0.3, 'happy'],
        [RELEASE_SEC, 'cheer'],
      ]),
      sweat: getPulse(timeSec, 1.6, 3),
      curl,
      rollDistance: contactX - PLATE.latchedX,
    });
    drawArrow(frame, {
      x: contactX - 20,
      y: contact.y + 10,
      angle: DIRECTIONS.left,
      length: 0.55 * (PLATE.restX - contactX),
      toSec: LATCH_SEC + 0.4,
    });

    const elastic = BLOCK_COUNT * clampValue((PLATE.restX - contactX) / STROKE) ** 2;
    const kinetic = timeSec < RELEASE_SEC ? 0 : BLOCK_COUNT - elastic;
    drawUnlessStill(frame, () =>
      drawBlocks(frame, {
        x: 720,
        y: 240,
        slotCount: BLOCK_COUNT,
        amounts: [
          ['elastic', elastic],
          ['kinetic', kinetic],
        ],
      }),
    );
    const elasticTerm = { text: ENERGY_NAMES.elastic, tone: 'elastic' } as const;
    drawFormula(frame, {
      terms: [{ text: '누른 일', tone: 'work' }, '→', elasticTerm],
      fromSec: 1,
      toSec: RELEASE_SEC,
    });
    drawFormula(frame, {
      terms: [elasticTerm, '→', { text: ENERGY_NAMES.kinetic, tone: 'kinetic' }],
      fromSec: RELEASE_SEC,
    });
    drawSlowMotionTag(frame, { fromSec: RELEASE_SEC });
  },
};
