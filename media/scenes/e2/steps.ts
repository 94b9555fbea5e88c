import {
  animateValue,
  applyCamera,
  type Chapter,
  drawDegul,
  drawGroundShadow,
  drawGroup,
  drawLabel,
  drawSparkles,
  drawStepBanner,
  type Frame,
  FRAME_WIDTH,
} from '../../../scripts/video';
import { drawPlacement } from '../shared/placement';
import {
  BLOCK_PITCH,
  drawPart,
  drawStudy,
  drawWorkBlocks,
  FLOOR_Y,
  getLevelY,
  HEAVY,
  HIGH,
  LEVEL_NAMES,
  type Lift,
  UNIT,
} from './apparatus';
import {
  BLOCK_X,
  DEGUL,
  drawLift,
  getArrivalSec,
  getLevel,
  LEVEL_END_X,
  LIFT_SEC,
} from './lifting';

const STILL_SCALE = 1.25;
/** Enlarges the lift about the floor line and centres it in the thumbnail. */
const STILL_PLACEMENT = { x: 90, y: FLOOR_Y * (1 - STILL_SCALE), scale: STILL_SCALE };
const TAPE_X = 610;
const TAPE_LENGTH = 330;
const TAPE_PULL = { startSec: 0.4, durationSec: 1.3 };
const STICKER_SECS = [2.8, 4.4];

function drawExtendedTape(frame: Frame, length: number): void {
  const { context } = frame;
  drawGroundShadow(frame, { x: TAPE_X, y: FLOOR_Y, width: 110 });
  context.save();
  context.beginPath();
  context.rect(0, 0, FRAME_WIDTH, FLOOR_Y - 10);
  context.clip();
  drawPart(frame, 'tape-blade', { x: TAPE_X, y: FLOOR_Y + TAPE_LENGTH - length });
  context.restore();
  drawPart(frame, 'tape-case', { x: TAPE_X - 16, y: FLOOR_Y });
}

export const MARKING: Chapter = {
  title: '높이 표시하기',
  lines: [{ speaker: 'degul', text: '바닥에서 50 cm, 1 m 높이에 스티커를 붙여요.' }],
  sounds: [
    { name: 'rise', atSec: TAPE_PULL.startSec },
    ...STICKER_SECS.map(atSec => ({ name: 'place', atSec }) as const),
  ],
  draw(frame) {
    const { timeSec } = frame;
    const length = animateValue(timeSec, [
      [TAPE_PULL.startSec, 110],
      [TAPE_PULL.startSec + TAPE_PULL.durationSec, TAPE_LENGTH],
    ]);
    applyCamera(frame, { x: 560, y: 380, zoom: 1.1 });
    drawStudy(frame);
    drawDegul(frame, {
      ...DEGUL,
      lookAt: { x: TAPE_X, y: FLOOR_Y - length },
      rightHand: { x: TAPE_X - 6, y: FLOOR_Y - length, shape: 'pinch' },
      drawHeld: () => drawExtendedTape(frame, length),
    });
    LEVEL_NAMES.forEach((text, index) => {
      const sticker = { x: TAPE_X + 50, y: getLevelY(index + 1) };
      const fromSec = STICKER_SECS[index]!;
      drawPlacement(
        frame,
        {
          target: sticker,
          atSec: fromSec,
          away: { x: 620, y: -60 },
          hand: { size: 110, armAngle: -0.1, owner: 'scientist' },
          grip: { x: 20, y: 0 },
        },
        position => drawPart(frame, 'sticker', position),
      );
      drawLabel(frame, {
        text,
        tone: 'distance',
        x: sticker.x + 130,
        y: sticker.y,
        fromSec: fromSec + 0.5,
      });
    });
    drawStepBanner(frame, 1, '벽에 스티커를 붙여요');
  },
};

function drawCountedLift(frame: Frame, lift: Lift): void {
  const { bottleCount, levelCount } = lift;
  const arrivalSec = getArrivalSec(lift);
  const x = BLOCK_X + ((bottleCount - 1) * BLOCK_PITCH) / 2;
  drawStudy(frame);
  if (frame.isStill) {
    drawGroup(frame, STILL_PLACEMENT, () => drawLift(frame, lift));
    return;
  }
  drawLift(frame, lift);
  drawWorkBlocks(frame, bottleCount, BLOCK_X, getLevel(frame.timeSec, lift));
  drawSparkles(frame, { x, y: getLevelY(levelCount / 2), atSec: arrivalSec, radius: 130 });
  LEVEL_NAMES.forEach((text, index) =>
    drawLabel(frame, { text, tone: 'distance', x: LEVEL_END_X, y: getLevelY(index + 1) }),
  );
  drawLabel(frame, {
    text: `블록 ${bottleCount * levelCount}개`,
    tone: 'work',
    x: BLOCK_X + 60,
    y: getLevelY(levelCount) - 70,
    fromSec: arrivalSec,
  });
}

function createLiftChapter(
  lift: Lift,
  stepNumber: number,
  title: string,
  texts: string[],
): Chapter {
  return {
    title,
    lines: texts.map(text => ({ speaker: 'degul', text })),
    sounds: [
      { name: 'rise', atSec: LIFT_SEC },
      { name: 'star', atSec: getArrivalSec(lift) },
    ],
    draw(frame) {
      drawCountedLift(frame, lift);
      drawStepBanner(frame, stepNumber, title);
    },
  };
}

export const UNIT_LIFT = createLiftChapter(UNIT, 2, '한 병을 50 cm 들기', [
  '한 병을 넣고, 가방 밑을 첫 스티커까지 올려요.',
  '이만큼 한 일을 블록 한 개로 세어요.',
]);

export const HEAVY_LIFT: Chapter = {
  ...createLiftChapter(HEAVY, 3, '두 병을 50 cm 들기', [
    '이번엔 두 병을 들어요. 영차!',
    '한 병에 하나씩, 블록 두 개!',
  ]),
  stillSec: 4.5,
};

export const HIGH_LIFT = createLiftChapter(HIGH, 4, '한 병을 1 m 들기', [
  '다시 한 병만 넣고 1 m 들어요.',
  '50 cm에 하나씩, 블록 두 개!',
]);
