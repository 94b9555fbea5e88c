import sumBy from 'lodash-es/sumBy';
import {
  animateFields,
  type Chapter,
  drawHand,
  drawHeadline,
  drawLabel,
  drawStepBanner,
  drawTag,
  type Frame,
  getProgress,
  offsetPoint,
  type Point,
} from '../../../scripts/video';
import { BARE, drawBag, drawIce, drawPart, drawPlates, MELTED, WRAPPED } from './apparatus';

/** The numbers of scoops are an example in the ratio of `MELTED`, not a measurement. */
const SAMPLES = [
  {
    name: '그냥 둔 얼음',
    bag: BARE,
    melted: MELTED.bare,
    scoopSecs: [0.8, 2.1, 3.4],
    tone: 'plain',
  },
  {
    name: '이불 덮은 얼음',
    bag: WRAPPED,
    melted: MELTED.wrapped,
    scoopSecs: [4.7],
    tone: 'highlight',
  },
] as const;
const SCOOP = { entrySec: 0.4, fillSec: 0.3, exitSec: 0.6 };
const VERDICT_SEC = 5.6;

/** The spoon enters by the bag's opening, starts to fill at `scoopSec` and leaves. */
function drawScoop(frame: Frame, bag: Point, scoopSec: number): void {
  const { timeSec } = frame;
  const dipped = offsetPoint(bag, { x: 66, y: -20 });
  const outside = { x: dipped.x, y: -60 };
  const startSec = scoopSec - SCOOP.entrySec;
  const fullSec = scoopSec + SCOOP.fillSec;
  const endSec = fullSec + SCOOP.exitSec;
  if (timeSec < startSec || timeSec > endSec) {
    return;
  }
  const bowl = animateFields(timeSec, [
    [startSec, outside],
    [scoopSec, dipped, 'out'],
    [fullSec, dipped],
    [endSec, outside, 'in'],
  ]);
  drawPart(frame, 'spoon', bowl);
  drawPart(frame, 'spoonful', { ...bowl, scale: getProgress(timeSec, scoopSec, SCOOP.fillSec) });
  drawHand(frame.context, {
    x: bowl.x,
    y: bowl.y - 170,
    shape: 'pinch',
    size: 120,
    armAngle: -0.7,
  });
}

function drawSample(frame: Frame, sample: (typeof SAMPLES)[number]): void {
  const { name, bag, melted, scoopSecs, tone } = sample;
  const scooped = sumBy(scoopSecs, scoopSec => getProgress(frame.timeSec, scoopSec, SCOOP.fillSec));
  drawBag(frame, bag, () => {
    drawIce(frame, bag, melted, melted * (1 - scooped / scoopSecs.length));
    scoopSecs.forEach(scoopSec => drawScoop(frame, bag, scoopSec));
  });
  drawLabel(frame, {
    text: `녹은 물 ${Math.max(1, Math.floor(scooped))}숟가락`,
    tone,
    x: bag.x,
    y: 596,
    fromSec: scoopSecs[0] + SCOOP.fillSec,
  });
  drawLabel(frame, { text: name, tone, x: bag.x, y: 210, fromSec: VERDICT_SEC });
}

export const RESULT: Chapter = {
  title: '결과',
  lines: [
    { speaker: 'degul', text: '지퍼 백을 열고, 녹은 물이 몇 숟가락인지 세어요.' },
    { speaker: 'degul', text: '이불 덮은 얼음이 더 천천히 녹았어요!', atSec: VERDICT_SEC - 0.1 },
  ],
  sounds: [
    ...SAMPLES.flatMap(({ scoopSecs }) =>
      scoopSecs.map(atSec => ({ name: 'splash', atSec }) as const),
    ),
    { name: 'correct', atSec: VERDICT_SEC },
  ],
  draw(frame) {
    drawPlates(frame);
    SAMPLES.forEach(sample => drawSample(frame, sample));
    drawTag(frame, '물의 양은\n집마다 달라요', { toSec: VERDICT_SEC - 0.3 });
    drawStepBanner(frame, 5, '녹은 물을 떠서 세어요', { toSec: VERDICT_SEC });
    drawHeadline(frame, '이불을 덮으면 천천히 녹아요', { fromSec: VERDICT_SEC });
  },
};
