import {
  animateValue,
  applyCamera,
  type Chapter,
  DIRECTIONS,
  drawArrow,
  drawBlocks,
  drawFormula,
  drawGroup,
  drawHand,
  drawJjirit,
  drawLabel,
  drawSetting,
  drawShots,
  drawSparkles,
  type Frame,
  getProgress,
  type Point,
  WIDE_SHOT,
} from '../../../scripts/video';
import {
  CUP,
  drawFrogOnCup,
  FULL_JUMP,
  FULL_PRESS,
  getEnergyFractions,
  getJumpHeight,
  getPressedHeight,
  HALF_PRESS,
} from './frog';
import { drawPlaybackTags, FLOOR_Y, JUMP_SCALE } from './jumping';

/** A half press stores a quarter of the energy, which is one block. */
const BLOCKS = { x: 1000, y: 330, slotCount: 4, size: 80 };
const CUTAWAY = { x: 520, y: FLOOR_Y, scale: 1.28 };
const HALF_PRESS_SEC = 1.2;
const FULL_PRESS_SEC = 4.6;
const FLIGHT_SHOT_SEC = 8.9;
const RELEASE_SEC = 9.6;
const TAKE_OFF_SEC = 12;
const APEX_SEC = 15.4;
const TAKE_OFF_FRACTION =
  FULL_JUMP.heights.findIndex(height => height >= CUP.height) / FULL_JUMP.heights.length;

function drawGuide(frame: Frame): void {
  drawJjirit(frame, {
    x: BLOCKS.x + 20,
    y: FLOOR_Y + 30,
    size: 190,
    facing: -0.5,
    hasGoggles: true,
    gesture: 'present',
  });
}

/** Draws the hand on the side of the frog; `release` from 0 to 1 withdraws it. */
function drawGrip({ context }: Frame, height: number, release: number): Point {
  const hand = {
    x: CUTAWAY.x - CUP.rimRadius * CUTAWAY.scale - 10 - 520 * release,
    y: FLOOR_Y - height * CUTAWAY.scale - 60,
  };
  drawHand(context, {
    ...hand,
    shape: release > 0 ? 'open' : 'grip',
    size: 120,
    armAngle: Math.PI + 0.15,
  });
  return hand;
}

function drawStretching(frame: Frame): void {
  const { timeSec } = frame;
  const press = animateValue(timeSec, [
    [HALF_PRESS_SEC, 0],
    [HALF_PRESS_SEC + 1.6, HALF_PRESS],
    [FULL_PRESS_SEC, HALF_PRESS],
    [FULL_PRESS_SEC + 2.4, FULL_PRESS],
  ]);
  const height = getPressedHeight(press);
  drawSetting(frame, 'playroom');
  drawFrogOnCup(frame, { ...CUTAWAY, height, cutaway: getProgress(timeSec, 0.4, 0.6) });
  const hand = drawGrip(frame, height, 0);
  drawArrow(frame, {
    x: hand.x - 90,
    y: hand.y - 80 - 150 * press,
    angle: DIRECTIONS.down,
    length: 150 * press,
  });
  drawLabel(frame, {
    text: '고무줄',
    tone: 'highlight',
    x: 760,
    y: 480,
    target: {
      x: CUTAWAY.x + CUP.baseRadius * CUTAWAY.scale,
      y: FLOOR_Y - CUP.height * CUTAWAY.scale,
    },
    fromSec: 1,
  });
  drawBlocks(frame, {
    ...BLOCKS,
    amounts: [['elastic', BLOCKS.slotCount * getEnergyFractions(height).elastic]],
    fromSec: HALF_PRESS_SEC,
  });
  drawGuide(frame);
  drawFormula(frame, {
    terms: [{ text: '손이 한 일', tone: 'work' }, '→', { text: '탄성 에너지', tone: 'elastic' }],
    y: 80,
    fontSize: 54,
    fromSec: 0.3,
  });
}

function drawRising(frame: Frame): void {
  // The push lasts a sixth of the rise, so it is slowed down more.
  const fraction = animateValue(frame.timeSec, [
    [RELEASE_SEC, 0],
    [TAKE_OFF_SEC, TAKE_OFF_FRACTION, 'linear'],
    [APEX_SEC, 1, 'linear'],
  ]);
  const height = getJumpHeight(FULL_JUMP, fraction * FULL_JUMP.apexSec);
  const { elastic, potential } = getEnergyFractions(height);
  const { slotCount } = BLOCKS;
  const zoom = animateValue(frame.timeSec, [
    [TAKE_OFF_SEC - 1, CUTAWAY.scale / JUMP_SCALE],
    [TAKE_OFF_SEC + 1.4, 1],
  ]);
  const release = getProgress(frame.timeSec, RELEASE_SEC - 0.1, 0.8, 'out');
  drawGroup(frame, {}, () => {
    // The cup stays at the same point of the screen while the camera pulls back.
    applyCamera(frame, {
      x: CUTAWAY.x + (WIDE_SHOT.x - CUTAWAY.x) / zoom,
      y: CUTAWAY.y + (WIDE_SHOT.y - CUTAWAY.y) / zoom,
      zoom,
    });
    drawSetting(frame, 'playroom');
    drawFrogOnCup(frame, {
      ...CUTAWAY,
      scale: JUMP_SCALE,
      height,
      cutaway: 1 - getProgress(frame.timeSec, TAKE_OFF_SEC, 0.5),
    });
  });
  drawGrip(frame, getPressedHeight(FULL_PRESS), release);
  drawBlocks(frame, {
    ...BLOCKS,
    amounts: [
      ['potential', slotCount * potential],
      ['kinetic', slotCount * Math.max(0, 1 - elastic - potential)],
      ['elastic', slotCount * elastic],
    ],
  });
  drawGuide(frame);
  drawSparkles(frame, { x: CUTAWAY.x, y: 230, atSec: APEX_SEC });
  drawPlaybackTags(frame, FLIGHT_SHOT_SEC, APEX_SEC);
  drawFormula(frame, {
    terms: [
      { text: '탄성 에너지', tone: 'elastic' },
      '→',
      { text: '운동 에너지', tone: 'kinetic' },
      '→',
      { text: '위치 에너지', tone: 'potential' },
    ],
    y: 76,
    fontSize: 52,
    fromSec: FLIGHT_SHOT_SEC,
  });
}

export const PRINCIPLE: Chapter = {
  title: '원리: 탄성 에너지',
  durationSec: 17.6,
  lines: [
    { speaker: 'jjirit', text: '손이 고무줄을 늘이는 일을 해요.' },
    { speaker: 'jjirit', text: '깊이 누를수록 탄성 에너지가 많이 저장돼요.' },
    { speaker: 'jjirit', text: '놓으면 운동 에너지로 바뀌어요.', atSec: FLIGHT_SHOT_SEC + 0.2 },
    { speaker: 'jjirit', text: '올라가면서 위치 에너지가 돼요.' },
  ],
  sounds: [
    { name: 'strain', atSec: FULL_PRESS_SEC },
    { name: 'spring', atSec: RELEASE_SEC },
    { name: 'rise', atSec: TAKE_OFF_SEC },
    { name: 'sparkle', atSec: APEX_SEC },
  ],
  draw: frame =>
    drawShots(frame, [
      [0, drawStretching],
      [FLIGHT_SHOT_SEC, drawRising],
    ]),
};
