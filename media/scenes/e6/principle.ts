import {
  animateHops,
  animateWalk,
  type Chapter,
  drawAdult,
  drawArrow,
  drawArtPart,
  drawDegul,
  drawHeadline,
  drawLabel,
  drawRope,
  drawSetting,
  drawShots,
  type Frame,
  getProgress,
  getWave,
  GROUND_LEVELS,
  listArcPoints,
  mixValues,
  offsetPoint,
  type Point,
} from '../../../scripts/video';
import {
  PROPS,
  getPulledLength,
  listRopePoints,
  START_GAP_METERS,
  STOP_GAP_METERS,
  truncatePath,
} from './tackle';
import { createTopTackle, drawFromAbove, drawRopeHand, TOP_VIEW } from './topView';

const STRANDS_SEC = 3.4;
const STRAND_INTERVAL_SEC = 0.3;
const CLOSING = { startSec: 8.4, durationSec: 4 };
const TIDY_SHOT_SEC = 15.2;
const HAND_FORCE_LENGTH = 130;
/** Friction leaves each strand this fraction of the tension of the one before it. */
const TENSION_PER_TURN = 0.88;
const PULLED_ROPE_ROWS = { left: 50, right: 420, top: 500, pitch: -32, count: 9 };

/** The path along which the pulled rope is laid out, so that its length can be seen. */
function listPulledRopePath(start: Point): Point[] {
  const { left, right, top, pitch, count } = PULLED_ROPE_ROWS;
  const radius = Math.abs(pitch) / 2;
  const bends = Array.from({ length: count }, (_, index) => {
    const isLeft = index % 2 === 0;
    const center = { x: isLeft ? left : right, y: top + (index + 0.5) * pitch };
    return listArcPoints(center, radius, Math.PI / 2, isLeft ? 1.5 * Math.PI : -Math.PI / 2);
  });
  return [start, ...bends.flat()];
}

function drawStrandForces(frame: Frame, points: readonly Point[]): void {
  const strandCount = points.length - 1;
  for (let index = 0; index < strandCount; index++) {
    const isOutbound = index % 2 === 0;
    const turn = points[isOutbound ? index + 1 : index]!;
    const other = points[isOutbound ? index : index + 1]!;
    const angle = Math.atan2(other.y - turn.y, other.x - turn.x);
    drawArrow(frame, {
      ...offsetPoint(turn, { x: 210, y: 0 }, angle),
      angle,
      length: HAND_FORCE_LENGTH * TENSION_PER_TURN ** (strandCount - 1 - index),
      thickness: 15,
      fromSec: STRANDS_SEC + index * STRAND_INTERVAL_SEC,
      toSec: CLOSING.startSec,
    });
  }
}

function drawExplanation(frame: Frame): void {
  const closing = getProgress(frame.timeSec, CLOSING.startSec, CLOSING.durationSec);
  const tackle = createTopTackle(3, mixValues(START_GAP_METERS, STOP_GAP_METERS, closing));
  const points = listRopePoints(tackle);
  const pulledLength = getPulledLength(tackle);
  const verdictSec = frame.getLineStart(3);
  drawFromAbove(frame, tackle);
  drawRope(frame, {
    points: truncatePath(listPulledRopePath(tackle.hand), pulledLength),
    width: TOP_VIEW.ropeWidth,
    travel: pulledLength,
  });
  drawRopeHand(frame, { ...tackle.hand, x: tackle.hand.x + 36 * getWave(pulledLength, 420) }, 2.75);
  drawStrandForces(frame, points);
  drawLabel(frame, {
    text: '도르래 역할',
    tone: 'highlight',
    x: 1136,
    y: 300,
    target: points[3]!,
    fromSec: 0.6,
    toSec: STRANDS_SEC,
  });
  drawLabel(frame, {
    text: '힘이 덜 들어요',
    tone: 'force',
    x: 250,
    y: 390,
    fromSec: STRANDS_SEC + 2.2,
    toSec: CLOSING.startSec,
  });
  drawLabel(frame, {
    text: '막대는 조금',
    tone: 'distance',
    x: 1070,
    y: 400,
    fromSec: CLOSING.startSec + 2.4,
  });
  drawLabel(frame, {
    text: '줄은 길게',
    tone: 'distance',
    x: 230,
    y: 296,
    fromSec: CLOSING.startSec + 2.4,
  });
  drawHeadline(frame, '막대가 도르래가 돼요', { toSec: STRANDS_SEC });
  drawHeadline(frame, '여러 가닥이 함께 당겨요', { fromSec: STRANDS_SEC, toSec: CLOSING.startSec });
  drawHeadline(frame, '대신 줄은 길게 당겨요', { fromSec: CLOSING.startSec, toSec: verdictSec });
  drawHeadline(frame, '일의 양은 줄지 않아요', { tone: 'work', fromSec: verdictSec });
}

function drawTidying(frame: Frame): void {
  const { timeSec } = frame;
  const y = GROUND_LEVELS.stage;
  const walk = animateWalk(timeSec, [
    [TIDY_SHOT_SEC, 640],
    [TIDY_SHOT_SEC + 2.6, 960],
  ]);
  const coil = { x: walk.x + 110, y: y - 220 };
  drawSetting(frame, 'stage');
  drawDegul(frame, {
    x: 330,
    y,
    facing: 0.4,
    gesture: 'cheer',
    ...animateHops(timeSec, [TIDY_SHOT_SEC + 0.7, TIDY_SHOT_SEC + 1.7]),
  });
  drawAdult(frame, {
    ...walk,
    y,
    size: 440,
    facing: 1,
    hasGloves: true,
    rightHand: coil,
    drawHeld: () =>
      drawArtPart(frame.context, PROPS, 'rope', {
        x: coil.x,
        y: coil.y + 56,
        scale: 0.8,
        rotation: Math.PI / 2,
      }),
  });
  drawHeadline(frame, '줄은 어른이 바로 치워요', { fromSec: TIDY_SHOT_SEC });
}

export const PRINCIPLE: Chapter = {
  title: '원리: 여러 가닥의 힘',
  lines: [
    { speaker: 'adult', text: '막대가 도르래 역할을 해요.' },
    { speaker: 'adult', text: '여러 가닥이 함께 당겨서 힘이 덜 들어요.', atSec: STRANDS_SEC },
    { speaker: 'degul', text: '대신 줄을 아주 길게 당겼어요.', atSec: CLOSING.startSec },
    { speaker: 'adult', text: '그래서 일의 양은 줄지 않아요.' },
    { speaker: 'adult', text: '끝나면 줄은 바로 치워요.', atSec: TIDY_SHOT_SEC },
  ],
  sounds: [
    { name: 'pop', atSec: STRANDS_SEC },
    { name: 'slide', atSec: CLOSING.startSec + 1 },
    { name: 'bell', lineIndex: 3, atSec: 0 },
  ],
  draw: frame =>
    drawShots(frame, [
      [0, drawExplanation],
      [TIDY_SHOT_SEC, drawTidying],
    ]),
};
