import {
  animateValue,
  blendGestures,
  type Chapter,
  CLAY_COLORS,
  type DegulPose,
  DIRECTIONS,
  drawArrow,
  drawDegul,
  drawDistanceLine,
  drawDust,
  drawGroundShadow,
  drawHeadline,
  drawLabel,
  drawOwl,
  drawPrediction,
  type Frame,
  getProgress,
  getPulse,
  selectStep,
} from '../../../scripts/video';
import { simulateBalance } from '../shared/balance';
import {
  drawPart,
  drawPlank,
  drawPlankShadow,
  drawPlayground,
  getPlankPoint,
  GROUND_Y,
  type Lever,
  PLANK_THICKNESS,
} from './lever';

const PIVOT = { x: 640, y: GROUND_Y - 114 };
const HALF_LENGTH = 520;
const SEAT_OFFSET = 400;
const BUMPER = { offset: 470, height: 30 };
const MAX_ANGLE = Math.asin((GROUND_Y - PIVOT.y - BUMPER.height) / BUMPER.offset);
/** In multiples of Degul's weight. */
const OWL_WEIGHT = 2;
const BALANCED_OFFSET = SEAT_OFFSET / OWL_WEIGHT;
/** Degul sits astride the plank, so the legs hang below it. */
const RIDER_LEG_LENGTH = 60;
const HANDLE_OFFSET = 160 - SEAT_OFFSET;
const OWL_SIZE = 290;
const LANDING_SEC = 2.9;
const IMPACT_SEC = LANDING_SEC + 0.5;
const WALK = { startSec: 0.7, endSec: 3.3 };
const LEVEL_SEC = 4.2;

/** The torque is 1 when Degul's weight is unbalanced by a sixth. */
function getNetTorque(owlOffset: number): number {
  return (6 * (OWL_WEIGHT * owlOffset - SEAT_OFFSET)) / SEAT_OFFSET;
}

function getOwlOffset(timeSec: number): number {
  return animateValue(timeSec, [
    [WALK.startSec, SEAT_OFFSET],
    [WALK.endSec, BALANCED_OFFSET],
  ]);
}

const getTippingAngle = simulateBalance({
  getTorque: timeSec => (timeSec < LANDING_SEC ? getNetTorque(0) : getNetTorque(SEAT_OFFSET) / 2),
  maxAngle: MAX_ANGLE,
  startAngle: -MAX_ANGLE,
});

const getBalancingAngle = simulateBalance({
  getTorque: timeSec => getNetTorque(getOwlOffset(timeSec)),
  maxAngle: MAX_ANGLE,
  startAngle: MAX_ANGLE,
});

function drawSeesaw(frame: Frame, angle: number): Lever {
  const lever = { pivot: PIVOT, leftLength: HALF_LENGTH, rightLength: HALF_LENGTH, angle };
  drawPlayground(frame);
  drawPlankShadow(frame, lever);
  drawGroundShadow(frame, { x: PIVOT.x, y: GROUND_Y, width: 210 });
  for (const side of [-1, 1]) {
    drawPart(frame, 'bumper', { x: PIVOT.x + side * BUMPER.offset, y: GROUND_Y });
  }
  drawPart(frame, 'handle', getPlankPoint(lever, HANDLE_OFFSET));
  drawPlank(frame, lever, CLAY_COLORS.mint);
  drawPart(frame, 'seesaw-stand', PIVOT);
  drawPart(frame, 'axle', PIVOT);
  return lever;
}

function drawRider(frame: Frame, lever: Lever, pose: Partial<DegulPose>): void {
  const { x, y } = getPlankPoint(lever, HANDLE_OFFSET, 68);
  const feet = getPlankPoint(lever, -SEAT_OFFSET, -RIDER_LEG_LENGTH);
  drawDegul(frame, {
    ...feet,
    size: 250,
    facing: 0.5,
    hasShadow: false,
    rightHand: { x, y },
    ...pose,
  });
}

export const TIPPING: Chapter = {
  title: '기우뚱 시소',
  lines: [
    { speaker: 'degul', text: '놀이터의 시소도 지레래요!' },
    { speaker: 'degul', text: '으앗! 늘 무거운 쪽만 내려가요?' },
    { speaker: 'owl', text: '앉는 자리에 따라 달라요.' },
    { speaker: 'owl', text: '내가 어디로 가야 수평이 될까요?', isPrediction: true },
  ],
  sounds: [
    { name: 'whoosh', atSec: 1.4 },
    { name: 'bump', atSec: IMPACT_SEC },
    { name: 'spring', atSec: IMPACT_SEC + 0.1 },
  ],
  stillSec: 5.5,
  draw(frame) {
    const { timeSec } = frame;
    const questionSec = frame.getLineStart(3);
    const lever = drawSeesaw(frame, getTippingAngle(timeSec));
    const seat = getPlankPoint(lever, SEAT_OFFSET);
    const flight = 1 - getProgress(timeSec, 0.6, LANDING_SEC - 0.6, 'out');
    drawRider(frame, lever, {
      jump: 46 * getPulse(timeSec, IMPACT_SEC, 0.45),
      gesture: blendGestures(timeSec, [
        [0.2, 'cheer'],
        [2, 'rest'],
        [LANDING_SEC + 0.2, 'startle'],
        [5, 'rest'],
      ]),
      expression: selectStep(timeSec, [
        [0, 'happy'],
        [LANDING_SEC + 0.1, 'surprised'],
        [5, 'worried'],
        [questionSec, 'think'],
      ]),
    });
    drawOwl(frame, {
      x: seat.x + 420 * flight,
      y: seat.y - 110 * Math.sqrt(flight),
      rotation: lever.angle * (1 - Math.sqrt(flight)),
      size: OWL_SIZE,
      facing: -0.4,
      fly: 1 - getProgress(timeSec, LANDING_SEC - 0.2, 0.3),
      squash: 0.1 * getPulse(timeSec, IMPACT_SEC, 0.25),
      hasShadow: flight === 0,
      hasWand: false,
      gesture: blendGestures(timeSec, [
        [frame.getLineStart(2), 'present'],
        [questionSec + 1, 'think'],
      ]),
    });
    drawDust(frame, { x: PIVOT.x + BUMPER.offset, y: GROUND_Y, atSec: IMPACT_SEC, radius: 110 });
    const weights = { fromSec: IMPACT_SEC + 0.8, toSec: questionSec };
    drawLabel(frame, { text: '가벼워요', x: 490, y: 250, ...weights });
    drawLabel(frame, { text: '무거워요', x: 1080, y: 196, ...weights });
    for (const side of [-1, 1]) {
      drawDistanceLine(frame, {
        from: getPlankPoint(lever, SEAT_OFFSET + side * 115, 60),
        to: getPlankPoint(lever, SEAT_OFFSET + side * 215, 60),
        fromSec: questionSec + 0.6,
      });
    }
    drawHeadline(frame, '시소도 지레예요', { toSec: frame.getLineStart(2) });
    drawPrediction(frame, {
      question: '부엉 박사는 어디로 가야 할까요?',
      choices: ['가운데 쪽', '바깥쪽'],
    });
  },
};

export const BALANCING: Chapter = {
  title: '받침점, 힘점, 작용점',
  lines: [
    { speaker: 'owl', text: '무거운 쪽이 받침점에 가까이 가면 수평이 돼요.' },
    { speaker: 'owl', text: '막대를 받치는 곳이 받침점이에요.' },
    { speaker: 'degul', text: '내가 힘을 주는 곳은 힘점!' },
    { speaker: 'owl', text: '물체에 힘이 전해지는 곳은 작용점이에요.' },
  ],
  sounds: [
    { name: 'steps', atSec: WALK.startSec + 0.3 },
    { name: 'correct', atSec: LEVEL_SEC },
    { name: 'pop', lineIndex: 1, atSec: 0.3 },
    { name: 'pop', lineIndex: 2, atSec: 0.3 },
    { name: 'pop', lineIndex: 3, atSec: 0.3 },
  ],
  stillSec: 8,
  draw(frame) {
    const { timeSec } = frame;
    const [fulcrumSec, effortSec, loadSec] = [1, 2, 3].map(
      index => frame.getLineStart(index) + 0.3,
    );
    const lever = drawSeesaw(frame, getBalancingAngle(timeSec));
    const getPoint = (offset: number) => getPlankPoint(lever, offset, -PLANK_THICKNESS / 2);
    drawRider(frame, lever, {
      gesture: blendGestures(timeSec, [
        [LEVEL_SEC, 'cheer'],
        [LEVEL_SEC + 1.8, 'rest'],
      ]),
    });
    drawOwl(frame, {
      ...getPlankPoint(lever, getOwlOffset(timeSec)),
      walk: {
        fromX: getPlankPoint(lever, SEAT_OFFSET).x,
        toX: getPlankPoint(lever, BALANCED_OFFSET).x,
      },
      size: OWL_SIZE,
      facing: -0.5,
      target: PIVOT,
      gesture: blendGestures(timeSec, [
        [frame.getLineStart(1), 'point'],
        [frame.getLineStart(2), 'rest'],
        [frame.getLineStart(3), 'present'],
      ]),
    });
    const effort = getPoint(-SEAT_OFFSET);
    const load = getPoint(BALANCED_OFFSET);
    drawArrow(frame, { ...effort, angle: DIRECTIONS.down, length: 64, fromSec: effortSec });
    drawArrow(frame, {
      ...load,
      angle: DIRECTIONS.up,
      length: 64 * OWL_WEIGHT,
      fromSec: loadSec,
    });
    const y = 590;
    drawLabel(frame, {
      text: '받침점',
      tone: 'highlight',
      x: PIVOT.x,
      y,
      target: PIVOT,
      fromSec: fulcrumSec,
    });
    drawLabel(frame, { text: '힘점', tone: 'force', x: effort.x, y, fromSec: effortSec });
    drawLabel(frame, {
      text: '작용점',
      tone: 'success',
      x: 850,
      y,
      target: load,
      fromSec: loadSec,
    });
    drawHeadline(frame, '무거운 쪽이 받침점 가까이!', { toSec: LEVEL_SEC });
    drawHeadline(frame, '기울지 않으면 수평', { fromSec: LEVEL_SEC, toSec: 7, tone: 'success' });
    drawHeadline(frame, '지레의 세 점', { fromSec: 7 });
  },
};
