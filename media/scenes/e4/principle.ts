import {
  type Chapter,
  COLORS,
  drawArtPart,
  drawGroup,
  drawHeadline,
  drawLabel,
  drawStroke,
  drawTag,
  type Frame,
  getProgress,
  type Point,
} from '../../../scripts/video';
import {
  drawEffort,
  drawLever,
  drawPressingHand,
  FULCRUM,
  getSpoonPoint,
  OPENING_ANGLE,
  PROPS,
  SPOON,
} from './lever';

const POINTS_SEC = 3;
const POINT_INTERVAL_SEC = 0.7;
const DISTANCE_SEC = 6.7;
const MIDDLE_FORCE_SEC = DISTANCE_SEC + 1;
const END_FORCE_SEC = DISTANCE_SEC + 1.6;
const REPLAY_SEC = 10.8;
const REPLAY_DURATION_SEC = 1.8;
const LEVER_POINTS = [
  { text: '받침점', tone: 'success', x: 690, y: 440, target: FULCRUM },
  { text: '힘점', tone: 'force', x: 930, y: 400, target: getSpoonPoint(SPOON.end) },
  { text: '작용점', tone: 'work', x: 330, y: 200, target: getSpoonPoint(SPOON.tip) },
] as const;

/** Draws the path that the spoon's `point` has travelled. */
function drawTravel(frame: Frame, point: Point, angle: number): void {
  const from = getSpoonPoint(point);
  const to = getSpoonPoint(point, angle);
  drawStroke(frame, { points: [from, to], color: COLORS.surface, width: 20 });
  drawStroke(frame, { points: [from, to], color: COLORS.distance, width: 13, dash: [0.1, 17] });
}

function drawLeverPoints(frame: Frame): void {
  LEVER_POINTS.forEach((point, index) =>
    drawLabel(frame, {
      ...point,
      fromSec: POINTS_SEC + index * POINT_INTERVAL_SEC,
      toSec: MIDDLE_FORCE_SEC,
    }),
  );
}

/** Compares the two points by their distance from the fulcrum, and then by their travel. */
function drawComparisonLabels(frame: Frame, middle: Point, end: Point): void {
  const toSec = REPLAY_SEC;
  const travel = { tone: 'distance', fromSec: REPLAY_SEC + 1 } as const;
  drawLabel(frame, { text: '가까이', x: middle.x, y: 570, fromSec: MIDDLE_FORCE_SEC, toSec });
  drawLabel(frame, { text: '멀리', x: end.x, y: 450, fromSec: END_FORCE_SEC, toSec });
  drawLabel(frame, { ...travel, text: '조금', x: middle.x, y: 200 });
  drawLabel(frame, { ...travel, text: '많이', x: end.x - 10, y: 190 });
}

export const PRINCIPLE: Chapter = {
  title: '원리: 숟가락 지레',
  lines: [
    { speaker: 'adult', text: '숟가락이 지레가 됐어요.' },
    { speaker: 'degul', text: '받침점, 힘점, 작용점을 찾았어요!' },
    { speaker: 'adult', text: '받침점에서 멀수록 힘이 덜 들어요.' },
    { speaker: 'adult', text: '대신 손이 더 많이 움직여요.' },
    { speaker: 'adult', text: '그래서 일의 양은 줄지 않아요.' },
  ],
  sounds: [
    ...LEVER_POINTS.map((_, index) => ({
      name: 'pop' as const,
      atSec: POINTS_SEC + index * POINT_INTERVAL_SEC,
    })),
    { name: 'bell', lineIndex: 4, atSec: 0 },
  ],
  draw(frame) {
    const { timeSec } = frame;
    const verdictSec = frame.getLineStart(4);
    const rocking = 0.6 * (getProgress(timeSec, 0.5, 1) - getProgress(timeSec, 1.7, 1));
    const angle = OPENING_ANGLE * (rocking + getProgress(timeSec, REPLAY_SEC, REPLAY_DURATION_SEC));
    const end = getSpoonPoint(SPOON.end, angle);
    const middle = getSpoonPoint(SPOON.middle, angle);
    const isReplaying = timeSec > REPLAY_SEC;
    drawLever(frame, angle);
    drawGroup(frame, { ...FULCRUM, opacity: isReplaying ? 0.35 : 0 }, () =>
      drawArtPart(frame.context, PROPS, 'spoon'),
    );
    drawPressingHand(frame, end);
    drawLeverPoints(frame);
    drawEffort(frame, SPOON.middle, angle, { fromSec: MIDDLE_FORCE_SEC });
    drawEffort(frame, SPOON.end, angle, { fromSec: END_FORCE_SEC });
    if (isReplaying) {
      drawTravel(frame, SPOON.middle, angle);
      drawTravel(frame, SPOON.end, angle);
    }
    drawComparisonLabels(frame, middle, end);
    drawTag(frame, '열기 전 모습', { toSec: POINTS_SEC });
    drawHeadline(frame, '숟가락은 지레예요', { toSec: DISTANCE_SEC });
    drawHeadline(frame, '받침점에서 멀면 작은 힘', {
      fromSec: DISTANCE_SEC,
      toSec: REPLAY_SEC - 0.3,
    });
    drawHeadline(frame, '대신 더 많이 움직여요', { fromSec: REPLAY_SEC - 0.3, toSec: verdictSec });
    drawHeadline(frame, '일의 양은 줄지 않아요', { tone: 'work', fromSec: verdictSec });
  },
};
