import {
  CLAY_COLORS,
  COLORS,
  drawArtPart,
  drawDisc,
  drawGroundShadow,
  drawGroup,
  drawHand,
  drawSetting,
  drawStroke,
  type Frame,
  getNoise,
  getProgress,
  getWave,
  listArcPoints,
  mixValues,
  type Point,
  type Transform,
} from '../../../scripts/video';

export const ART = 'video/e13/props';
export const SAND_COLOR = '#F0C277';
const GRAIN_COLOR = '#C98F4A';
/** In the units of the jar's art, whose origin is the centre of its base. */
const SAND_DEPTH = 90;
const JAR_RADIUS = 81;
const GRAIN_COUNT = 44;
const HELD_SCALE = 0.5;
const SHAKE_PERIOD_SEC = 0.34;
const SHAKE_AMPLITUDE = 28;
export const FIRST_READING_SEC = 1.7;
export const SECOND_READING_SEC = 4.3;
const SETTLE_SEC = 1;
const JAR_SWITCH_SEC = 2.6;
const JAR_SWITCH_FADE_SEC = 0.3;
export const STARTING_LEVEL = 0.35;
export const TABLE_Y = 610;
export const JAR_SCALE = 1.35;
export const SHAKEN_JAR = { x: 440, y: TABLE_Y, sockId: 'coral-sock' };
export const HELD_JAR = { x: 840, y: TABLE_Y, sockId: 'mint-sock' };
export const JARS = [SHAKEN_JAR, HELD_JAR];

interface JarOptions extends Transform {
  /** 0 to 1. */
  fill?: number;
  /** False when the caller has drawn the back wall, in order to put something inside. */
  hasBack?: boolean;
  isSealed?: boolean;
}

export function drawJar(
  frame: Frame,
  { fill = 1, hasBack = true, isSealed, ...transform }: JarOptions,
): void {
  const { context } = frame;
  const depth = SAND_DEPTH * fill;
  drawGroup(frame, { scale: JAR_SCALE, ...transform }, () => {
    drawArtPart(context, ART, 'jar-back', { opacity: hasBack ? 1 : 0 });
    context.fillStyle = SAND_COLOR;
    context.beginPath();
    context.roundRect(-JAR_RADIUS, -depth, 2 * JAR_RADIUS, depth, [4, 4, 20, 20]);
    context.fill();
    for (let index = 0; index < GRAIN_COUNT; index++) {
      const height = mixValues(10, SAND_DEPTH - 6, index / GRAIN_COUNT);
      const color = index % 3 === 0 ? CLAY_COLORS.cream : GRAIN_COLOR;
      drawDisc(frame, {
        x: 140 * getNoise(index) - 70,
        y: -height,
        radius: height < depth ? 2.6 : 0,
        color,
      });
    }
    drawArtPart(context, ART, 'jar-front');
    if (isSealed) {
      drawArtPart(context, ART, 'lid');
      drawArtPart(context, ART, 'tape');
    }
  });
}

export function drawTableTop(frame: Frame): void {
  drawSetting(frame, 'kitchen');
  JARS.forEach(jar => drawGroundShadow(frame, { ...jar, width: 250 }));
}

/** The display is a bar with a mark at the starting level, because the experiment has no measured values to show. */
export function drawThermometer(frame: Frame, tip: Transform, level: number): void {
  drawGroup(frame, tip, () => {
    drawArtPart(frame.context, ART, 'thermometer');
    drawStroke(frame, {
      points: [
        { x: 0, y: -222 },
        { x: 0, y: -222 - 50 * level },
      ],
      color: CLAY_COLORS.coral,
      width: 20,
    });
    const markY = -232 - 50 * STARTING_LEVEL;
    drawStroke(frame, {
      points: [
        { x: -20, y: markY },
        { x: 20, y: markY },
      ],
      color: COLORS.text,
      width: 3,
    });
  });
}

/** An adult's hand pushes the probe into the jar at `x`; the bar reaches `level` at `readingSec`. */
function drawReading(frame: Frame, x: number, level: number, readingSec: number): void {
  const settleSec = readingSec - SETTLE_SEC;
  const y = TABLE_Y - mixValues(90, 40, getProgress(frame.timeSec, settleSec - 0.5, 0.5));
  const settling = getProgress(frame.timeSec, settleSec, SETTLE_SEC, 'out');
  drawThermometer(frame, { x, y, scale: 1.14 }, level * settling);
  drawHand(frame.context, {
    x: x + 40,
    y: y - 300,
    owner: 'scientist',
    shape: 'pinch',
    size: 120,
    armAngle: -0.05,
  });
}

/**
 * Draws both open jars while an adult measures each in turn. `levels` are the readings.
 * The thermometer fades from jar to jar, because lifting it out would put it behind the headline.
 */
export function drawMeasurement(frame: Frame, levels: readonly [number, number]): void {
  const { context, timeSec } = frame;
  const fadeOut = getProgress(timeSec, JAR_SWITCH_SEC - JAR_SWITCH_FADE_SEC, JAR_SWITCH_FADE_SEC);
  const fadeIn = getProgress(timeSec, JAR_SWITCH_SEC, JAR_SWITCH_FADE_SEC);
  JARS.forEach(({ x, y }) => drawArtPart(context, ART, 'jar-back', { x, y, scale: JAR_SCALE }));
  drawGroup(frame, { opacity: 1 - fadeOut }, () =>
    drawReading(frame, SHAKEN_JAR.x, levels[0], FIRST_READING_SEC),
  );
  drawGroup(frame, { opacity: fadeIn }, () =>
    drawReading(frame, HELD_JAR.x, levels[1], SECOND_READING_SEC),
  );
  JARS.forEach(jar => drawJar(frame, { ...jar, hasBack: false }));
}

/** Draws a jar in its sock, centred on `center`. */
function drawCoveredJar(frame: Frame, sockId: string, center: Point): void {
  drawGroup(frame, { ...center, scale: HELD_SCALE }, () => {
    drawArtPart(frame.context, ART, 'lid', { y: 70 });
    drawArtPart(frame.context, ART, sockId, { y: 110 });
  });
}

/** Returns the pose fields that shake a jar about `center` by `effort`, from 0 to 1. */
export function getShakingPose(
  frame: Frame,
  sockId: string,
  center: Point & { facing: number },
  effort: number,
) {
  const { facing } = center;
  const stroke = effort * getWave(frame.timeSec, SHAKE_PERIOD_SEC);
  const jar = { x: center.x, y: center.y + SHAKE_AMPLITUDE * stroke };
  const top = { x: jar.x, y: jar.y - 122 * HELD_SCALE, shape: 'press' } as const;
  const bottom = { x: jar.x - 20 * facing, y: jar.y + 116 * HELD_SCALE, shape: 'hold' } as const;
  return {
    facing,
    rightHand: facing > 0 ? top : bottom,
    leftHand: facing > 0 ? bottom : top,
    squash: 0.02 * stroke,
    drawHeld: () => {
      drawCoveredJar(frame, sockId, jar);
      for (const side of [-1, 1]) {
        const arc = listArcPoints(
          center,
          140,
          side * (Math.PI / 2) - 0.35,
          side * (Math.PI / 2) + 0.35,
        );
        drawGroup(frame, { opacity: -side * stroke }, () =>
          drawStroke(frame, { points: arc, color: CLAY_COLORS.orange, width: 9 }),
        );
      }
    },
  };
}
