import {
  blendGestures,
  type Chapter,
  drawArtPart,
  drawDistanceLine,
  drawGroundShadow,
  drawGroup,
  drawHand,
  drawJjirit,
  drawLabel,
  drawPanel,
  drawShots,
  drawStepBanner,
  type Frame,
  getPopScale,
  getProgress,
  mixPoints,
  mixValues,
  offsetPoint,
} from '../../../scripts/video';
import {
  drawBooks,
  drawCup,
  drawGutter,
  drawPinchingHand,
  drawRoom,
  drawSlide,
  HAND_SIZE,
  PROPS_ART,
} from './apparatus';
import { BOOKS, CUP, FLOOR_Y, FOOT, PIXELS_PER_CM, SLOPE_ANGLE } from './marbleRun';

const LOWER_SEC = 0.6;
const TEAR_SHOT_SEC = 4.75;
const TEAR_SEC = 5.5;
const PLACE_SHOT_SEC = 7.8;
const PLACE_SEC = 9.4;
const BIG_CUP = { x: 680, y: FLOOR_Y, scale: 2.5 };

function drawSlopeShot(frame: Frame): void {
  const { context, timeSec } = frame;
  const rotation = mixValues(0.75, SLOPE_ANGLE, getProgress(timeSec, LOWER_SEC, 1.5));
  const grip = offsetPoint(FOOT, { x: -400, y: -16 }, rotation);
  const top = { x: 110, y: FLOOR_Y - BOOKS.heightCm * PIXELS_PER_CM };
  drawRoom(frame);
  drawBooks(frame);
  drawGutter(frame, FOOT, rotation);
  drawPinchingHand(frame, grip, getProgress(timeSec, 2.2, 0.9));
  drawDistanceLine(frame, { from: { x: top.x, y: FLOOR_Y }, to: top, fromSec: 1.8 });
  drawLabel(frame, { text: '10 cm', tone: 'distance', x: top.x, y: top.y - 100, fromSec: 2 });
  drawGroup(frame, { x: 780, y: 300, scale: getPopScale(frame, { fromSec: 2.8 }) }, () => {
    drawPanel(frame, { width: 260, height: 190, radius: 50 });
    drawArtPart(context, PROPS_ART, 'fold', { x: -6, y: 14 });
  });
  drawJjirit(frame, {
    x: 1060,
    y: FLOOR_Y,
    facing: -0.5,
    lookAt: grip,
    gesture: blendGestures(timeSec, [[2.6, 'thumbUp']]),
  });
  drawStepBanner(frame, 1, '골판지를 접어 책에 걸쳐요');
}

function drawTearShot(frame: Frame): void {
  const { context, timeSec } = frame;
  const tear = getProgress(timeSec, TEAR_SEC, 1.1);
  const piece = {
    x: BIG_CUP.x - 46 * BIG_CUP.scale - 210 * tear,
    y: BIG_CUP.y - 36 * BIG_CUP.scale - 70 * tear,
  };
  drawRoom(frame);
  drawGroundShadow(frame, { ...BIG_CUP, width: 420 });
  drawCup(frame, BIG_CUP, tear > 0);
  drawArtPart(context, PROPS_ART, 'torn-piece', {
    ...piece,
    scale: BIG_CUP.scale,
    rotation: -0.5 * tear,
    opacity: 20 * tear,
  });
  drawHand(context, {
    x: piece.x - 40,
    y: piece.y + 30,
    shape: 'pinch',
    size: 170,
    armAngle: Math.PI + 0.2,
  });
  drawHand(context, {
    x: BIG_CUP.x + 140,
    y: BIG_CUP.y - 170,
    shape: 'grip',
    size: 170,
    armAngle: -0.1,
  });
  drawLabel(frame, {
    text: '구슬보다 크게',
    x: 300,
    y: 250,
    target: { x: BIG_CUP.x - 110, y: BIG_CUP.y - 130 },
    fromSec: TEAR_SEC + 0.3,
  });
  drawStepBanner(frame, 2, '컵을 찢어 문을 내요', { fromSec: TEAR_SHOT_SEC });
}

function drawPlacementShot(frame: Frame): void {
  const { context, timeSec } = frame;
  const descent = getProgress(timeSec, PLACE_SHOT_SEC + 0.2, PLACE_SEC - PLACE_SHOT_SEC - 0.2);
  const cup = mixPoints({ x: 1000, y: 380 }, { x: CUP.startX, y: FLOOR_Y }, descent);
  const retreat = getProgress(timeSec, PLACE_SEC + 0.3, 0.7, 'in');
  drawRoom(frame);
  drawSlide(frame);
  drawGroundShadow(frame, { x: cup.x, y: FLOOR_Y, width: 170, elevation: FLOOR_Y - cup.y });
  drawCup(frame, cup);
  drawHand(context, {
    x: cup.x + 52 + 500 * retreat,
    y: cup.y - 96,
    shape: 'grip',
    size: HAND_SIZE,
    armAngle: -0.25,
  });
  drawLabel(frame, {
    text: '문',
    tone: 'highlight',
    x: 690,
    y: 400,
    target: { x: CUP.startX - 44, y: FLOOR_Y - 44 },
    fromSec: PLACE_SEC,
  });
  drawStepBanner(frame, 3, '매끈한 바닥에 엎어 놓아요', { fromSec: PLACE_SHOT_SEC });
}

export const BUILDING_THE_SLIDE: Chapter = {
  title: '미끄럼틀 만들기',
  lines: [
    { speaker: 'degul', text: '접은 골판지를 10 cm 높이에 걸쳐요.' },
    { speaker: 'degul', text: '컵 가장자리를 찢어 문을 내요.', atSec: TEAR_SHOT_SEC },
    { speaker: 'degul', text: '문이 미끄럼틀을 보게 엎어요.' },
  ],
  sounds: [
    { name: 'place', atSec: LOWER_SEC + 1.5 },
    { name: 'snip', atSec: TEAR_SEC },
    { name: 'place', atSec: PLACE_SEC },
  ],
  draw: frame =>
    drawShots(frame, [
      [0, drawSlopeShot],
      [TEAR_SHOT_SEC, drawTearShot],
      [PLACE_SHOT_SEC, drawPlacementShot],
    ]),
};
