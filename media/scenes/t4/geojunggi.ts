import {
  blendGestures,
  type Chapter,
  drawDegul,
  drawGroundShadow,
  drawHeadline,
  drawJjirit,
  drawLabel,
  drawOwl,
  drawRope,
  drawSparkles,
  type Frame,
  getProgress,
  listArcPoints,
  offsetPoint,
} from '../../../scripts/video';
import { drawPulley } from './haul';
import { drawForest, drawPart, GROUND_Y } from './treeHouse';

const CENTER_X = 580;
const WHEEL_RADIUS = 26;
const MOVABLE_COUNT = 4;
const FIXED_Y = GROUND_Y - 402;
const MOVABLE_REST_Y = GROUND_Y - 186;
const WINCH = { offset: 260, y: GROUND_Y - 124, crankLength: 50 };
const LIFT = { height: 120, startSec: 0.8, durationSec: 9.6 };
const CHEER_SEC = 10.2;

/** Wheels alternate between fixed (even `index`) and movable, one diameter apart. */
function listWheels(rise: number) {
  return Array.from({ length: 2 * MOVABLE_COUNT + 1 }, (_, index) => {
    const isFixed = index % 2 === 0;
    const stepsFromCenter = index - MOVABLE_COUNT;
    return {
      isFixed,
      x: CENTER_X + 2 * WHEEL_RADIUS * stepsFromCenter,
      y: isFixed ? FIXED_Y : MOVABLE_REST_Y - rise,
      // The rope is still at the centre and gains `rise` with each strand towards a winch.
      travel: (isFixed ? 1 : -1) * stepsFromCenter * rise,
    };
  });
}

/** Each winch takes in the rope of half the strands. */
function getWinch(side: number, rise: number) {
  const center = { x: CENTER_X + side * WINCH.offset, y: WINCH.y };
  const rotation = (-side * MOVABLE_COUNT * rise) / WHEEL_RADIUS;
  return {
    ...center,
    rotation,
    knob: offsetPoint(center, { x: WINCH.crankLength, y: 0 }, rotation),
  };
}

function drawHoist(frame: Frame, rise: number): void {
  const wheels = listWheels(rise);
  const beamY = MOVABLE_REST_Y + 40 - rise;
  drawGroundShadow(frame, { x: CENTER_X, y: GROUND_Y, width: 640, elevation: 100 });
  drawGroundShadow(frame, { x: CENTER_X, y: GROUND_Y, width: 330, elevation: 2 * rise });
  drawPart(frame, 'hoist-frame', { x: CENTER_X, y: GROUND_Y });
  for (const wheel of wheels) {
    drawPulley(frame, wheel.isFixed ? 'fixed' : 'movable', { ...wheel, radius: WHEEL_RADIUS });
  }
  drawPart(frame, 'stone', { x: CENTER_X, y: GROUND_Y - rise });
  drawPart(frame, 'hoist-beam', { x: CENTER_X, y: beamY });
  const outerWheels = wheels.slice(MOVABLE_COUNT + 1);
  const rightHalf = [
    ...listArcPoints({ x: CENTER_X, y: FIXED_Y }, WHEEL_RADIUS, -Math.PI / 2, 0),
    ...outerWheels.flatMap(wheel =>
      listArcPoints(wheel, WHEEL_RADIUS, Math.PI, wheel.isFixed ? 2 * Math.PI : 0),
    ),
    { x: CENTER_X + WINCH.offset - WHEEL_RADIUS, y: WINCH.y },
  ];
  for (const side of [-1, 1]) {
    const points = rightHalf.map(({ x, y }) => ({ x: CENTER_X + side * (x - CENTER_X), y }));
    const sling = [beamY - 10, GROUND_Y - rise - 2].map(y => ({ x: CENTER_X + side * 104, y }));
    drawRope(frame, { points, width: 8 });
    drawRope(frame, { points: sling, width: 12 });
    drawPart(frame, 'crank', getWinch(side, rise));
  }
}

export const GEOJUNGGI: Chapter = {
  title: '거중기와 일의 원리',
  durationSec: 14,
  lines: [
    { speaker: 'owl', text: '조선의 거중기는 도르래 여러 개로 돌을 들었어요.' },
    { speaker: 'degul', text: '힘은 덜 들지만 줄을 한참 감아요!' },
    { speaker: 'owl', text: '도구를 써도 일의 양은 줄지 않아요.' },
  ],
  sounds: [
    { name: 'sparkle', atSec: 0.4 },
    { name: 'roll', atSec: 2.6 },
    { name: 'roll', atSec: 5.2 },
    { name: 'rise', atSec: 7.4 },
    { name: 'celebrate', atSec: CHEER_SEC },
  ],
  stillSec: 7,
  draw(frame) {
    const { timeSec } = frame;
    const takeawaySec = frame.getLineStart(2);
    const rise = LIFT.height * getProgress(timeSec, LIFT.startSec, LIFT.durationSec);
    const left = getWinch(-1, rise);
    const right = getWinch(1, rise);
    const gesture = blendGestures(timeSec, [[CHEER_SEC, 'cheer']]);
    drawForest(frame);
    drawHoist(frame, rise);
    drawDegul(frame, {
      x: left.x - 160,
      y: GROUND_Y,
      size: 230,
      facing: 0.7,
      lean: 0.08 * Math.cos(left.rotation),
      rightHand: left.knob,
      gesture,
    });
    drawJjirit(frame, {
      x: right.x + 134,
      y: GROUND_Y,
      size: 200,
      facing: -0.7,
      lean: 0.08 * Math.cos(right.rotation),
      leftHand: right.knob,
      gesture,
    });
    drawOwl(frame, {
      x: 1176,
      y: GROUND_Y,
      size: 210,
      facing: -0.5,
      hasWand: false,
      gesture: blendGestures(timeSec, [[CHEER_SEC, 'cheer']]),
    });
    const tradeOff = { fromSec: frame.getLineStart(1), toSec: takeawaySec + 1 };
    drawLabel(frame, { text: '작은 힘', tone: 'force', x: 150, y: 300, ...tradeOff });
    drawLabel(frame, {
      text: '아주 긴 줄',
      tone: 'distance',
      x: 1040,
      y: 280,
      target: { x: right.x - WHEEL_RADIUS, y: 320 },
      ...tradeOff,
    });
    drawHeadline(frame, '거중기', { toSec: takeawaySec, tone: 'highlight' });
    drawHeadline(frame, '도구를 써도 일의 양은 줄지 않아요', {
      fromSec: takeawaySec,
      tone: 'work',
    });
    drawSparkles(frame, { x: CENTER_X, y: GROUND_Y - rise - 56, atSec: CHEER_SEC, radius: 220 });
  },
};
