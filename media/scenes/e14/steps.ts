import {
  animateFields,
  type Chapter,
  drawHand,
  drawLabel,
  drawStepBanner,
  drawStroke,
  drawTag,
  drawTimer,
  type Frame,
  getProgress,
  offsetPoint,
  type Point,
} from '../../../scripts/video';
import { drawPlacement } from '../shared/placement';
import {
  BARE,
  drawBag,
  drawBaggedIce,
  drawHeatIntoBare,
  drawHeatIntoWrapped,
  drawIce,
  drawPlates,
  drawTablecloth,
  MELTED,
  WRAPPED,
} from './apparatus';
import { drawBundle, drawTowel, FOLD_START_SECS, WRAP_DURATION_SEC } from './towel';

const ICE_SECS = [1.1, 1.7];
const ZIP = { startSec: 2.9, durationSec: 1, halfWidth: 112, offsetY: -112, color: '#7A55E0' };

function drawZipping(frame: Frame, bag: Point): void {
  const { timeSec } = frame;
  const [start, end] = [-1, 1].map(side =>
    offsetPoint(bag, { x: side * ZIP.halfWidth, y: ZIP.offsetY }),
  ) as [Point, Point];
  const endSec = ZIP.startSec + ZIP.durationSec;
  const seal = animateFields(timeSec, [
    [ZIP.startSec, start],
    [endSec, end],
  ]);
  const clearance =
    1 -
    getProgress(timeSec, ZIP.startSec - 0.5, 0.5, 'out') +
    getProgress(timeSec, endSec, 0.5, 'in');
  if (timeSec > ZIP.startSec) {
    drawStroke(frame, { points: [start, seal], color: ZIP.color, width: 16 });
  }
  drawHand(frame.context, {
    x: seal.x,
    y: seal.y - 420 * clearance,
    shape: 'pinch',
    size: 120,
    armAngle: -1.1,
  });
}

export const BAGGING: Chapter = {
  title: '지퍼 백에 넣기',
  lines: [{ speaker: 'degul', text: '얼음을 지퍼 백에 하나씩 넣고 잠가요.' }],
  sounds: [
    ...ICE_SECS.map(atSec => ({ name: 'clink', atSec }) as const),
    { name: 'slide', atSec: ZIP.startSec },
  ],
  draw(frame) {
    drawTablecloth(frame);
    [BARE, WRAPPED].forEach((bag, index) => {
      const placement = {
        target: bag,
        atSec: ICE_SECS[index]!,
        away: { x: 0, y: -560 },
        grip: { x: 0, y: -40 },
        hand: { size: 120, armAngle: -1.45 },
      };
      drawBag(frame, bag, () =>
        drawPlacement(frame, placement, position => drawIce(frame, position, 0)),
      );
      drawZipping(frame, bag);
    });
    drawStepBanner(frame, 1, '얼음을 하나씩 넣고 잠가요');
  },
};

const WRAP_SEC = 0.3;

export const WRAPPING: Chapter = {
  title: '이불 덮기',
  lines: [{ speaker: 'degul', text: '하나만 수건으로 꼭 감싸요.' }],
  durationSec: 5,
  stillSec: 1.3,
  sounds: FOLD_START_SECS.map(atSec => ({ name: 'whoosh', atSec: WRAP_SEC + atSec })),
  draw(frame) {
    drawTablecloth(frame);
    drawBaggedIce(frame, { ...BARE, x: 260 });
    drawTowel(frame, { ...WRAPPED, x: 780 }, frame.timeSec - WRAP_SEC);
    drawStepBanner(frame, 2, '하나만 수건으로 감싸요');
  },
};

const PLATE_SECS = [1, 1.8];
const WAIT = { startSec: 3.8, durationSec: 4.2, minutes: 30 };
const FROM_FRONT = {
  away: { x: 0, y: 520 },
  grip: { x: 60, y: 132 },
  hand: { size: 130, armAngle: 1.1 },
};

export const WAITING: Chapter = {
  title: '30분 기다리기',
  lines: [
    { speaker: 'degul', text: '접시에 올려 나란히 둬요.' },
    { speaker: 'jjirit', text: '30분 동안 방 안의 열이 얼음으로 들어가요.' },
  ],
  durationSec: 8.5,
  sounds: [
    ...PLATE_SECS.map(atSec => ({ name: 'place', atSec }) as const),
    ...[0, 1, 2, 3].map(index => ({ name: 'tick', atSec: WAIT.startSec + index }) as const),
    { name: 'bell', atSec: WAIT.startSec + WAIT.durationSec },
  ],
  draw(frame) {
    const progress = getProgress(frame.timeSec, WAIT.startSec, WAIT.durationSec, 'linear');
    const heatSec = frame.getLineStart(1);
    drawPlates(frame);
    drawPlacement(frame, { ...FROM_FRONT, target: BARE, atSec: PLATE_SECS[0]! }, position =>
      drawBaggedIce(frame, position, MELTED.bare * progress),
    );
    drawPlacement(frame, { ...FROM_FRONT, target: WRAPPED, atSec: PLATE_SECS[1]! }, position =>
      drawBundle(frame, position),
    );
    drawHeatIntoBare(frame, BARE, heatSec);
    drawHeatIntoWrapped(frame, WRAPPED, heatSec);
    drawLabel(frame, { text: '열', tone: 'thermal', x: 96, y: 424, fromSec: heatSec });
    drawTimer(frame, {
      x: 640,
      y: 240,
      progress,
      text: `${5 * Math.floor((WAIT.minutes * progress) / 5)}분`,
      fromSec: heatSec,
    });
    drawTag(frame, '빠른 화면', { fromSec: WAIT.startSec });
    drawStepBanner(frame, 3, '같은 곳에 30분 둬요');
  },
};

const UNWRAP_SPEED = 1.4;
const UNWRAP_END_SEC = WRAP_SEC + WRAP_DURATION_SEC / UNWRAP_SPEED;

export const UNWRAPPING: Chapter = {
  title: '수건 풀기',
  lines: [{ speaker: 'degul', text: '수건을 풀고 얼음의 크기를 살펴봐요.' }],
  durationSec: 5.25,
  sounds: [
    { name: 'whoosh', atSec: 0.7 },
    { name: 'sparkle', atSec: UNWRAP_END_SEC - 0.4 },
  ],
  draw(frame) {
    const fromSec = UNWRAP_END_SEC - 0.4;
    drawPlates(frame);
    drawBaggedIce(frame, BARE, MELTED.bare);
    drawTowel(frame, WRAPPED, (UNWRAP_END_SEC - frame.timeSec) * UNWRAP_SPEED, MELTED.wrapped);
    drawLabel(frame, { text: '작아졌어요', x: BARE.x, y: 226, fromSec });
    drawLabel(frame, { text: '아직 커요!', tone: 'highlight', x: WRAPPED.x, y: 226, fromSec });
    drawStepBanner(frame, 4, '수건을 풀고 살펴봐요');
  },
};
