import {
  type Chapter,
  drawArrow,
  drawConfetti,
  drawGroup,
  drawGuideLine,
  drawHeadline,
  drawLabel,
  drawPanel,
  drawSetting,
  drawText,
  getProgress,
  mixValues,
  offsetPoint,
} from '../../../scripts/video';
import {
  drawBands,
  drawBooks,
  drawPull,
  drawRamp,
  drawRouteLine,
  drawTruck,
  FLOOR_Y,
  GENTLE,
  getSlope,
  RELAXED_BAND_LENGTH,
  ROUTES,
  STACK_TOP,
  STEEP,
  TRUCK,
} from './apparatus';

const ROW = { firstY: 226, pitch: 152, nameX: 84, bandX: 630, bandScale: 2.4 };
const VERDICT_SEC = 2.4;

export const RESULT: Chapter = {
  title: '결과',
  durationSec: 5.25,
  lines: [{ speaker: 'degul', text: '길고 완만한 길에서 가장 적게 늘어났어요!' }],
  sounds: [
    { name: 'spring', atSec: 0.5 },
    { name: 'correct', atSec: VERDICT_SEC },
  ],
  draw(frame) {
    const relaxedX = ROW.bandX + RELAXED_BAND_LENGTH * ROW.bandScale;
    drawSetting(frame, 'playroom');
    drawPanel(frame, { x: 640, y: 382, width: 1180, height: 476, radius: 44 });
    drawGuideLine(frame, { from: { x: relaxedX, y: 170 }, to: { x: relaxedX, y: 600 } });
    ROUTES.forEach(({ name, bandLength }, index) => {
      const y = ROW.firstY + index * ROW.pitch;
      const stretch = getProgress(frame.timeSec, 0.4 + 0.5 * index, 0.9);
      const length = mixValues(RELAXED_BAND_LENGTH, bandLength, stretch);
      drawText(frame, { text: name, x: ROW.nameX, y, align: 'left' });
      drawGroup(frame, { y: y + TRUCK.hitchHeight }, () =>
        drawTruck(frame, ROW.bandX - TRUCK.halfLength),
      );
      drawGroup(frame, { x: ROW.bandX, y, scale: ROW.bandScale }, () =>
        drawBands(frame, { x: 0, y: 0 }, length),
      );
    });
    const lastY = ROW.firstY + 2 * ROW.pitch;
    drawLabel(frame, {
      text: '처음 길이',
      x: relaxedX,
      y: ROW.firstY + ROW.pitch / 2,
      tone: 'dark',
      fromSec: 1.6,
    });
    drawLabel(frame, {
      text: '가장 적게!',
      tone: 'success',
      x: 1070,
      y: lastY,
      fromSec: VERDICT_SEC,
    });
    drawHeadline(frame, '결과: 고무줄 길이 비교', { toSec: VERDICT_SEC });
    drawHeadline(frame, '적게 늘어나면 힘이 덜 든 거예요', { fromSec: VERDICT_SEC });
  },
};

const CHEER_SEC = 6.8;
const MODEL_SCALE = 0.72;
const ARROW_LENGTH_PER_WEIGHT = 400;
/** Both trucks move at about the same speed. `x` shifts a model along the floor. */
const MODELS = [
  { route: GENTLE, x: -36, durationSec: 6.4, force: '작은 힘', path: '긴 길' },
  { route: STEEP, x: 436, durationSec: 2.6, force: '큰 힘', path: '짧은 길' },
];

export const PRINCIPLE: Chapter = {
  title: '원리',
  durationSec: 8.5,
  lines: [
    { speaker: 'owl', text: '빗면이 완만할수록 힘이 덜 들어요.' },
    { speaker: 'owl', text: '대신 멀리 가니까 일의 양은 줄지 않아요.' },
  ],
  sounds: [
    { name: 'roll', atSec: 1 },
    { name: 'roll', atSec: 3.8 },
    { name: 'celebrate', atSec: CHEER_SEC },
  ],
  draw(frame) {
    const pathSec = frame.getLineStart(1);
    drawSetting(frame, 'playroom');
    for (const { route, x, durationSec, force, path } of MODELS) {
      const slope = getSlope(route);
      const placement = { x, y: FLOOR_Y * (1 - MODEL_SCALE) - 50, scale: MODEL_SCALE };
      const middleX = x + (MODEL_SCALE * (slope.x + STACK_TOP.x)) / 2;
      drawGroup(frame, placement, () => {
        drawBooks(frame);
        drawRamp(frame, route);
        const { truck, progress } = drawPull(frame, {
          route,
          startSec: 0.6,
          durationSec,
          hasRuler: false,
        });
        drawLabel(frame, {
          text: force,
          tone: 'force',
          ...offsetPoint(truck, { x: -50, y: -240 }),
          fromSec: 0.8,
        });
        drawRouteLine(frame, route, progress, 40);
        // Without friction, the pull is the weight times the sine of the slope.
        drawArrow(frame, {
          ...offsetPoint(truck, { x: -40, y: -90 }, slope.rotation),
          angle: slope.rotation,
          length: -ARROW_LENGTH_PER_WEIGHT * Math.sin(slope.rotation),
          thickness: 40,
          fromSec: 0.4,
        });
      });
      drawLabel(frame, {
        text: path,
        tone: 'distance',
        x: middleX + 110,
        y: 604,
        fromSec: pathSec,
      });
    }
    drawHeadline(frame, '완만하면 힘이 덜 들어요', { toSec: pathSec + 1.6 });
    drawHeadline(frame, '일의 양은 줄지 않아요', { fromSec: pathSec + 1.6, tone: 'work' });
    drawConfetti(frame, CHEER_SEC);
  },
};
