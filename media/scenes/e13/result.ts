import {
  type Chapter,
  CLAY_COLORS,
  drawArtPart,
  drawBlock,
  drawDisc,
  drawFlyingBlock,
  drawFormula,
  drawGlow,
  drawGroundShadow,
  drawGroup,
  drawHand,
  drawHeadline,
  drawLabel,
  drawSetting,
  drawShots,
  drawSparkles,
  drawStroke,
  type Frame,
  getNoise,
  getProgress,
  getWave,
  type Visibility,
} from '../../../scripts/video';
import {
  ART,
  drawJar,
  drawMeasurement,
  drawTableTop,
  FIRST_READING_SEC,
  HELD_JAR,
  JARS,
  SECOND_READING_SEC,
  SHAKEN_JAR,
  STARTING_LEVEL,
} from './jars';

const WARMER_LEVEL = 0.8;
const WARM_GLOW = { x: SHAKEN_JAR.x, y: 530, radius: 210, color: '#FF9A5C' };
const LENS = { x: 850, y: 400, radius: 220 };
const GRAIN_PITCH = 74;
const GRAIN_ROW_COUNT = 7;
const STROKE_PERIOD_SEC = 0.9;
const HEAT_SEC = 4;
const COMPARISON_SEC = 8.25;

function drawJarNames(frame: Frame, visibility: Visibility = {}): void {
  drawLabel(frame, { text: '흔든 통', tone: 'thermal', x: SHAKEN_JAR.x, y: 636, ...visibility });
  drawLabel(frame, {
    text: '들고만 있던 통',
    tone: 'success',
    x: HELD_JAR.x,
    y: 636,
    ...visibility,
  });
}

function drawReadings(frame: Frame): void {
  drawLabel(frame, {
    text: '1~2도쯤\n올라요',
    tone: 'highlight',
    x: 180,
    y: 470,
    fromSec: FIRST_READING_SEC,
  });
  drawLabel(frame, { text: '거의\n그대로', x: 1090, y: 470, fromSec: SECOND_READING_SEC });
}

export const RESULT: Chapter = {
  title: '결과',
  lines: [
    { speaker: 'adult', text: '어른이 바로 열어 다시 재요.' },
    { speaker: 'degul', text: '흔든 모래가 조금 따뜻해졌어요!', atSec: SECOND_READING_SEC - 0.4 },
  ],
  durationSec: 8,
  sounds: [
    { name: 'rise', atSec: FIRST_READING_SEC - 0.6 },
    { name: 'clink', atSec: SECOND_READING_SEC },
    { name: 'correct', atSec: SECOND_READING_SEC + 1 },
  ],
  draw(frame) {
    drawTableTop(frame);
    drawGlow(frame, {
      ...WARM_GLOW,
      opacity: getProgress(frame.timeSec, FIRST_READING_SEC - 0.6, 0.8),
    });
    drawMeasurement(frame, [WARMER_LEVEL, STARTING_LEVEL]);
    drawSparkles(frame, { x: SHAKEN_JAR.x, y: 470, atSec: SECOND_READING_SEC + 1, radius: 190 });
    drawJarNames(frame);
    drawReadings(frame);
    drawHeadline(frame, '바로 다시 재요', { toSec: SECOND_READING_SEC });
    drawHeadline(frame, '조금 따뜻해져요', { tone: 'highlight', fromSec: SECOND_READING_SEC });
  },
};

/** Neighbouring rows of grains slide in opposite directions and ride over each other. */
function drawGrains(frame: Frame): void {
  const { context, timeSec } = frame;
  const stroke = getWave(timeSec, STROKE_PERIOD_SEC);
  const middle = (GRAIN_ROW_COUNT - 1) / 2;
  drawDisc(frame, { ...LENS, radius: LENS.radius + 16, color: CLAY_COLORS.violet });
  drawDisc(frame, { ...LENS, color: CLAY_COLORS.cream });
  drawGroup(frame, { x: LENS.x, y: LENS.y }, () => {
    context.beginPath();
    context.arc(0, 0, LENS.radius, 0, 2 * Math.PI);
    context.clip();
    drawGlow(frame, {
      x: 0,
      y: 0,
      radius: 2 * LENS.radius,
      color: '#FF6B3C',
      opacity: getProgress(timeSec, 2, 5),
    });
    for (let index = 0; index < GRAIN_ROW_COUNT ** 2; index++) {
      const row = Math.floor(index / GRAIN_ROW_COUNT) - middle;
      const slide = (row % 2 === 0 ? 1 : -1) * stroke;
      drawArtPart(context, ART, `grain-${Math.floor(3 * getNoise(index))}`, {
        x: GRAIN_PITCH * ((index % GRAIN_ROW_COUNT) - middle + Math.abs(row % 2) / 2) + 22 * slide,
        y:
          row * (58 + 6 * Math.abs(stroke)) +
          9 * getWave(timeSec + getNoise(index) / 8, STROKE_PERIOD_SEC),
        rotation: 0.4 * slide * getNoise(index + 1),
        scale: 1.08,
      });
    }
  });
}

function drawRubbing(frame: Frame): void {
  const { context, timeSec } = frame;
  const jar = { x: 340, y: 540 + 40 * getWave(timeSec, STROKE_PERIOD_SEC) };
  drawSetting(frame, 'kitchen');
  drawGroundShadow(frame, { x: jar.x, y: 630, width: 240, elevation: 630 - jar.y });
  drawStroke(frame, {
    points: [{ x: jar.x + 40, y: jar.y - 60 }, LENS],
    color: CLAY_COLORS.violet,
    width: 10,
  });
  drawJar(frame, {
    ...jar,
    isSealed: true,
    fill: 1.15 + 0.15 * getWave(timeSec + STROKE_PERIOD_SEC / 2, STROKE_PERIOD_SEC),
  });
  drawHand(context, { x: jar.x - 106, y: jar.y - 130, shape: 'grip', armAngle: Math.PI - 0.1 });
  drawGrains(frame);
  [-1, 0, 1].forEach((column, index) => {
    const departSec = HEAT_SEC + 0.5 + 0.6 * index;
    drawFlyingBlock(frame, {
      kind: 'work',
      nextKind: 'thermal',
      from: { x: jar.x + 80 * column, y: 180 },
      to: { x: LENS.x + 104 * column, y: LENS.y + 50 * Math.abs(column) },
      departSec,
      flightSec: 1,
      fromSec: HEAT_SEC,
    });
  });
  drawHeadline(frame, '모래알이 부딪치고 비벼져요', { toSec: HEAT_SEC });
  drawFormula(frame, {
    terms: ['모래에 한', { text: '일', tone: 'work' }, '→', { text: '열에너지', tone: 'thermal' }],
    y: 74,
    fontSize: 54,
    fromSec: HEAT_SEC,
    toSec: COMPARISON_SEC,
  });
}

function drawComparison(frame: Frame): void {
  const { timeSec } = frame;
  drawTableTop(frame);
  drawGlow(frame, WARM_GLOW);
  JARS.forEach((jar, index) => {
    const side = index === 0 ? -1 : 1;
    const reach = 130 + 500 * (1 - getProgress(timeSec, COMPARISON_SEC + 0.2, 0.7));
    drawJar(frame, jar);
    drawHand(frame.context, {
      x: jar.x + side * (reach - 24),
      y: 410,
      shape: 'grip',
      size: 120,
      armAngle: side < 0 ? Math.PI + 0.5 : -0.5,
    });
  });
  [-1, 0, 1].forEach(column =>
    drawBlock(frame, { kind: 'thermal', size: 60, x: SHAKEN_JAR.x + 68 * column, y: 540 }),
  );
  drawJarNames(frame, { fromSec: COMPARISON_SEC + 0.3 });
  drawHeadline(frame, '손이 데운 게 아니에요', { fromSec: COMPARISON_SEC });
}

export const PRINCIPLE: Chapter = {
  title: '원리',
  lines: [
    { speaker: 'adult', text: '모래알이 서로 부딪치고 비벼져요.' },
    { speaker: 'adult', text: '모래에 한 일이 열에너지로 바뀌었어요.' },
    { speaker: 'degul', text: '손이 데웠다면 두 통 다 따뜻했겠죠!' },
  ],
  sounds: [
    { name: 'shake', atSec: 0.3 },
    { name: 'shake', atSec: 2.1 },
    { name: 'sparkle', atSec: HEAT_SEC + 1.4 },
    { name: 'bell', atSec: COMPARISON_SEC + 1 },
  ],
  draw(frame) {
    drawShots(frame, [
      [0, drawRubbing],
      [COMPARISON_SEC, drawComparison],
    ]);
  },
};
