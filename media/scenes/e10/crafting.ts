import {
  animateFields,
  type Chapter,
  COLORS,
  drawArtPart,
  drawGroundShadow,
  drawGroup,
  drawHand,
  drawLabel,
  drawSetting,
  drawStepBanner,
  drawStroke,
  type Frame,
  getArcPoint,
  getPopScale,
  getProgress,
  getPulse,
  type Keyframe,
  mixPoints,
  mixValues,
  offsetPoint,
  type Point,
  type Transform,
} from '../../../scripts/video';
import { BAND_COLORS, PROPS } from './frog';

/** The centre of the cup's mouth. */
const MOUTH = { x: 600, y: 340 };
const RIM = { radiusX: 172, radiusY: 71 };
const SLIT_LENGTH = 34;
/** Clockwise from the near right. Opposite slits are two apart. */
const SLITS = [1, 3, 5, 7].map(eighth => ({
  x: MOUTH.x + RIM.radiusX * Math.cos((eighth * Math.PI) / 4),
  y: MOUTH.y + RIM.radiusY * Math.sin((eighth * Math.PI) / 4),
}));
const CUT_TIMES = [1.1, 2.2, 3.3, 4.4];
const BLADE_LENGTH = 92;
const SCISSORS = { scale: 1.15, rotation: -0.95 };
const BAND_TIMES = [0.4, 2];
const STRETCH_SEC = 1.1;
const TAPE_TIMES = [4, 4.6, 5.2, 5.8];
const ADULT_HAND = { owner: 'scientist', size: 130 } as const;

/** Draws scissors about their pivot, pointing left. `opening` runs from 0 to 1. */
export function drawScissors(frame: Frame, transform: Transform, opening: number): void {
  drawGroup(frame, transform, () => {
    drawArtPart(frame.context, PROPS, 'blade-lower', { rotation: -0.24 * opening });
    drawArtPart(frame.context, PROPS, 'blade-upper', { rotation: 0.24 * opening });
  });
}

function drawSlitCup(frame: Frame, getCutProgress: (slitIndex: number) => number): void {
  drawSetting(frame, 'kitchen');
  drawGroundShadow(frame, { x: MOUTH.x, y: MOUTH.y + 274, width: 300 });
  drawArtPart(frame.context, PROPS, 'open-cup', MOUTH);
  SLITS.forEach(({ x, y }, index) => {
    const progress = getCutProgress(index);
    const points = [
      { x, y: y - 7 },
      { x, y: y + SLIT_LENGTH * progress },
    ];
    drawGroup(frame, { opacity: 4 * progress }, () =>
      drawStroke(frame, { points, color: COLORS.text, width: 6 }),
    );
  });
}

/** Returns keyframes that pause on each slit around the matching entry of `times`. */
function createSlitTour(times: readonly number[], pauseSec: number): Keyframe<Point>[] {
  const offStage = { x: 1000, y: 240 };
  const visits = SLITS.flatMap((slit, index): Keyframe<Point>[] => [
    [times[index]! - pauseSec, slit],
    [times[index]! + pauseSec, slit],
  ]);
  return [[times[0]! - 0.9, offStage], ...visits, [times.at(-1)! + 1, offStage]];
}

export const CUTTING: Chapter = {
  title: '네 곳 자르기',
  durationSec: 6,
  lines: [{ speaker: 'adult', text: '컵 가장자리 네 곳을 1 cm씩 잘라요.' }],
  sounds: CUT_TIMES.map(atSec => ({ name: 'snip', atSec })),
  draw(frame) {
    const { timeSec } = frame;
    const slit = animateFields(timeSec, createSlitTour(CUT_TIMES, 0.25));
    const closing = Math.max(...CUT_TIMES.map(atSec => getPulse(timeSec, atSec - 0.2, 0.4)));
    const { scale, rotation } = SCISSORS;
    const pivot = offsetPoint(
      { x: slit.x, y: slit.y + 24 },
      { x: BLADE_LENGTH * scale, y: 0 },
      rotation,
    );
    drawSlitCup(frame, index => getProgress(timeSec, CUT_TIMES[index]! - 0.15, 0.15));
    drawScissors(frame, { ...pivot, ...SCISSORS }, 1 - closing);
    drawHand(frame.context, {
      ...ADULT_HAND,
      ...offsetPoint(pivot, { x: 96, y: 14 }, rotation),
      shape: 'grip',
      armAngle: -0.1,
    });
    drawLabel(frame, {
      text: '1 cm',
      tone: 'distance',
      x: 940,
      y: 480,
      target: { x: SLITS[0]!.x, y: SLITS[0]!.y + 24 },
      fromSec: CUT_TIMES[0],
    });
    drawLabel(frame, {
      text: '같은 간격',
      tone: 'highlight',
      x: 250,
      y: 460,
      fromSec: CUT_TIMES[2],
    });
    drawStepBanner(frame, 1, '어른이 네 곳 자르기');
  },
};

/** Draws a loop of rubber band from `from` to `to`. */
function drawBand(frame: Frame, from: Point, to: Point, color: string): void {
  for (const bulge of [-7, 7]) {
    const points = [0, 0.1, 0.25, 0.5, 0.75, 0.9, 1].map(progress =>
      getArcPoint(from, to, progress, bulge),
    );
    drawStroke(frame, { points, color, width: 8 });
  }
}

export const BANDING: Chapter = {
  title: '고무줄 걸기',
  durationSec: 7,
  lines: [
    { speaker: 'adult', text: '고무줄을 십자 모양으로 걸어요.' },
    { speaker: 'adult', text: '빠지지 않게 테이프로 붙여요.' },
  ],
  sounds: [
    ...BAND_TIMES.map(atSec => ({ name: 'spring' as const, atSec: atSec + STRETCH_SEC })),
    ...TAPE_TIMES.map(atSec => ({ name: 'tap' as const, atSec })),
  ],
  draw(frame) {
    const { timeSec, context } = frame;
    const [nearRight, nearLeft, farLeft, farRight] = SLITS as [Point, Point, Point, Point];
    const bands = [
      { from: farLeft, to: nearRight },
      { from: nearLeft, to: farRight },
    ];
    const stretches = bands.flatMap(({ from, to }, index): Keyframe<Point>[] => [
      [BAND_TIMES[index]!, mixPoints(from, to, 0.3)],
      [BAND_TIMES[index]! + STRETCH_SEC, to],
    ]);
    const hand = animateFields(timeSec, [
      ...stretches,
      ...createSlitTour(TAPE_TIMES, 0.1).slice(1),
    ]);
    drawSlitCup(frame, () => 1);
    bands.forEach(({ from, to }, index) => {
      const startSec = BAND_TIMES[index]!;
      const end = mixPoints(
        from,
        to,
        mixValues(0.3, 1, getProgress(timeSec, startSec, STRETCH_SEC)),
      );
      drawGroup(frame, { y: 6, opacity: getProgress(timeSec, startSec - 0.2, 0.2) }, () =>
        drawBand(frame, from, end, BAND_COLORS[index]!),
      );
    });
    SLITS.forEach(({ x, y }, index) => {
      const scale = getPopScale(frame, { fromSec: TAPE_TIMES[index]! - 0.1 });
      drawArtPart(context, PROPS, 'tape-strip', {
        x,
        y: y + 24,
        scale,
        rotation: index % 2 === 0 ? -0.35 : 0.35,
      });
    });
    drawHand(context, {
      ...ADULT_HAND,
      x: hand.x,
      y: hand.y + 8,
      shape: timeSec < TAPE_TIMES[0]! - 0.6 ? 'pinch' : 'point',
      armAngle: -0.2,
    });
    drawLabel(frame, {
      text: '개구리처럼 꾸며도 좋아요',
      tone: 'highlight',
      x: 400,
      y: 200,
      fromSec: TAPE_TIMES[1],
    });
    drawStepBanner(frame, 2, '고무줄 2개를 걸고 붙이기');
  },
};
