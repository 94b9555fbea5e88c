import {
  blendGestures,
  type Chapter,
  clampValue,
  CLAY_COLORS,
  DIRECTIONS,
  drawArrow,
  drawArtPart,
  drawBlocks,
  drawClay,
  drawDegul,
  drawDisc,
  drawGroundShadow,
  drawGroup,
  drawJjirit,
  drawLabel,
  drawOwl,
  ENERGY_NAMES,
  type Frame,
  getNoise,
  getPopScale,
  getProgress,
  getWave,
  mixValues,
  offsetPoint,
  type Point,
  selectStep,
} from '../../../scripts/video';
import { drawUnlessStill } from '../shared/quizStill';
import { drawFair, drawHuntCard, GROUND_Y } from './fair';

const BALLOON_ART = 'video/t5/balloon';
const BALLOON_X = 480;
/** Heights above the bottom of the basket. */
const HEIGHTS = { burner: 174, mouth: 208, window: 400 };
const WINDOW_RADIUS = 108;
const OUTSIDE_WINDOW = { x: 980, y: 316 };
const PARTICLE_COUNTS = { cold: 18, hot: 10 };
const PARTICLE_COLORS = { cold: CLAY_COLORS.blue, hot: CLAY_COLORS.coral };
const BLOCK_COUNTS = { cold: 2, hot: 4 };
const FIND_SEC = 1.4;
const BURN_SEC = 4;
const HEATING_SEC = 2.6;
const LIFT_OFF_SEC = 8.4;
const CLIMB = { durationSec: 4.4, height: 140, cameraShare: 0.8 };

/** Draws a magnified view of air. Warmer air has faster particles, and fewer in the same volume. */
function drawAirWindow(frame: Frame, center: Point, isHeated: boolean): void {
  const { context, timeSec } = frame;
  const warmth = isHeated ? getProgress(timeSec, BURN_SEC, HEATING_SEC) : 0;
  const heatedSec = isHeated ? Math.max(0, timeSec - BURN_SEC - HEATING_SEC / 3) : 0;
  const phase = 1.6 * timeSec + 3.2 * heatedSec;
  const visibleCount = mixValues(PARTICLE_COUNTS.cold, PARTICLE_COUNTS.hot, warmth);
  drawGroup(frame, { ...center, scale: getPopScale(frame, { fromSec: 0.4 }) }, () => {
    drawClay(
      context,
      `<g data-clay="gloss 8"><circle r="${WINDOW_RADIUS + 10}" fill="#FFFFFF"/></g>`,
    );
    drawDisc(frame, { x: 0, y: 0, radius: WINDOW_RADIUS, color: '#DDF1FF' });
    drawGroup(frame, { opacity: warmth }, () =>
      drawDisc(frame, { x: 0, y: 0, radius: WINDOW_RADIUS, color: '#FFE3C2' }),
    );
    for (let index = 0; index < PARTICLE_COUNTS.cold; index++) {
      const ringRadius = 84 * Math.sqrt((index + 0.5) / PARTICLE_COUNTS.cold);
      const home = offsetPoint({ x: 0, y: 0 }, { x: ringRadius, y: 0 }, index * 2.4);
      const color = warmth > getNoise(index) ? PARTICLE_COLORS.hot : PARTICLE_COLORS.cold;
      drawClay(context, `<g data-clay="gloss 11"><circle r="11" fill="${color}"/></g>`, {
        x: home.x + 10 * Math.sin(phase * (1 + getNoise(index)) + index),
        y: home.y + 10 * Math.cos(phase * (2 - getNoise(index)) + 2 * index),
        scale: clampValue(visibleCount - ((index * 5) % PARTICLE_COUNTS.cold)),
      });
    }
  });
}

function drawThermalBlocks(frame: Frame, position: Point, slotCount: number, amount: number): void {
  drawUnlessStill(frame, () =>
    drawBlocks(frame, {
      ...position,
      slotCount,
      columnCount: 1,
      size: 58,
      amounts: [['thermal', amount]],
      fromSec: FIND_SEC,
    }),
  );
}

function drawBalloon(frame: Frame, altitude: number): void {
  const { context, timeSec } = frame;
  const base = { x: BALLOON_X, y: GROUND_Y + 14 - altitude };
  const flameScale =
    0.3 + (0.7 + 0.08 * getWave(timeSec, 0.17)) * getProgress(timeSec, BURN_SEC, 0.3);
  const window = { x: base.x, y: base.y - HEIGHTS.window };
  const warmth = getProgress(timeSec, BURN_SEC, HEATING_SEC);
  drawGroundShadow(frame, { x: base.x, y: GROUND_Y + 14, width: 200, elevation: altitude });
  drawArtPart(context, BALLOON_ART, 'rigging', base);
  drawDegul(frame, {
    x: base.x,
    y: base.y - 16,
    size: 140,
    hasShadow: false,
    gesture: blendGestures(timeSec, [[LIFT_OFF_SEC + 0.8, 'wave']]),
    expression: selectStep(timeSec, [
      [0, 'happy'],
      [BURN_SEC, 'surprised'],
      [LIFT_OFF_SEC, 'cheer'],
    ]),
  });
  drawArtPart(context, BALLOON_ART, 'basket', base);
  drawArtPart(context, BALLOON_ART, 'envelope', { x: base.x, y: base.y - HEIGHTS.mouth });
  drawArtPart(context, BALLOON_ART, 'flame', {
    x: base.x,
    y: base.y - HEIGHTS.burner,
    scale: flameScale,
  });
  drawAirWindow(frame, window, true);
  drawThermalBlocks(
    frame,
    { x: base.x - 250, y: window.y + 20 },
    BLOCK_COUNTS.hot,
    mixValues(BLOCK_COUNTS.cold, BLOCK_COUNTS.hot, warmth),
  );
  drawLabel(frame, {
    text: ENERGY_NAMES.thermal,
    tone: 'thermal',
    x: 150,
    y: window.y + 200,
    fromSec: FIND_SEC,
  });
  for (const side of [-1, 1]) {
    drawArrow(frame, {
      x: base.x + side * 136,
      y: base.y - 140,
      angle: DIRECTIONS.up,
      length: 150,
      fromSec: LIFT_OFF_SEC - 0.3,
    });
  }
  drawLabel(frame, {
    text: '찬 공기가 미는 힘',
    tone: 'force',
    x: base.x + 320,
    y: base.y - 96,
    fromSec: LIFT_OFF_SEC,
  });
}

export const HEATING_THE_BALLOON: Chapter = {
  title: '떠오르는 열기구',
  lines: [
    { speaker: 'owl', text: '찬 공기에도 열에너지가 있어요.' },
    { speaker: 'jjirit', text: '공기를 데우면 열에너지가 커져요.' },
    { speaker: 'owl', text: '그러면 바깥의 찬 공기가 열기구를 밀어 올려요.' },
  ],
  sounds: [
    { name: 'star', atSec: FIND_SEC },
    { name: 'burner', atSec: BURN_SEC },
    { name: 'burner', atSec: BURN_SEC + 1.8 },
    { name: 'rise', atSec: LIFT_OFF_SEC + 0.6 },
  ],
  stillSec: 11.6,
  draw(frame) {
    const { timeSec } = frame;
    const altitude = CLIMB.height * getProgress(timeSec, LIFT_OFF_SEC, CLIMB.durationSec);
    const watching = { lookAt: { x: BALLOON_X, y: 250 }, y: GROUND_Y + 10, size: 170 };
    drawGroup(frame, { y: CLIMB.cameraShare * altitude }, () => {
      drawFair(frame, 'entrance');
      drawOwl(frame, { ...watching, x: 1170, facing: -0.5, hasWand: false, gesture: 'present' });
      drawJjirit(frame, {
        ...watching,
        x: 250,
        size: 140,
        facing: 0.5,
        gesture: blendGestures(timeSec, [
          [BURN_SEC, 'present'],
          [LIFT_OFF_SEC, 'rest'],
        ]),
      });
      drawBalloon(frame, altitude);
    });
    drawAirWindow(frame, OUTSIDE_WINDOW, false);
    drawThermalBlocks(
      frame,
      { x: OUTSIDE_WINDOW.x + 176, y: OUTSIDE_WINDOW.y },
      BLOCK_COUNTS.cold,
      BLOCK_COUNTS.cold,
    );
    drawLabel(frame, { text: '바깥의 찬 공기', x: OUTSIDE_WINDOW.x + 30, y: 164, fromSec: 0.5 });
    drawHuntCard(frame, 4, [FIND_SEC]);
  },
};
