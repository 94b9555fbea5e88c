import {
  blendGestures,
  type Chapter,
  CLAY_COLORS,
  COLORS,
  DIRECTIONS,
  drawArrow,
  drawArtPart,
  drawDistanceLine,
  drawGroup,
  drawHand,
  drawLabel,
  drawSetting,
  drawStepBanner,
  drawStroke,
  type Frame,
  FRAME_WIDTH,
  getProgress,
  getPulse,
  getWave,
  mixValues,
  offsetPoint,
} from '../../../scripts/video';
import { getGrainRestPosition } from '../shared/hoppingGrains';
import {
  BOWL,
  drawBowl,
  drawSaltGrain,
  drawStriking,
  drawWatcher,
  listStrikeSounds,
  PROPS_ART,
  SALT,
  type Strike,
  TRAY,
} from './apparatus';

const LOWER_SEC = 0.6;
const STRETCH_SEC = 2;
const TUCK_SEC = 3.3;
const SALT_STEP_SEC = 5.2;
const POUR = { startSec: 6.4, durationSec: 2.6, spoonY: 250, fallSec: 0.4 };
/** The spoon sweeps from left to right, so the leftmost grains fall first. */
const GRAIN_POSITIONS = Array.from({ length: SALT.grainCount }, (_, index) =>
  getGrainRestPosition(SALT, index),
);

/** Two hands lower the slack film, pull it tight and press its edge down the bowl. */
function drawFilmStretch(frame: Frame): void {
  const { context, timeSec } = frame;
  const tension = getProgress(timeSec, STRETCH_SEC, 1);
  const tuck = getProgress(timeSec, TUCK_SEC, 0.7);
  const departure = getProgress(timeSec, TUCK_SEC + 1, 0.7, 'in');
  const y = mixValues(220, BOWL.y, getProgress(timeSec, LOWER_SEC, 1.2));
  const halfWidth = mixValues(250, 290, tension) - 66 * tuck;
  const sag = 26 * (1 - tension);
  drawGroup(frame, { x: BOWL.x, y, opacity: 1 - tuck }, () => {
    context.beginPath();
    context.moveTo(30 - halfWidth, -78);
    context.quadraticCurveTo(0, -78 + sag, halfWidth - 30, -78);
    context.lineTo(halfWidth, 80);
    context.quadraticCurveTo(0, 80 + sag, -halfWidth, 80);
    context.closePath();
    context.fillStyle = '#8FD0FF70';
    context.strokeStyle = CLAY_COLORS.blue;
    context.lineWidth = 3;
    context.fill();
    context.stroke();
    for (const wrinkleY of [-36, 0, 36]) {
      const points = Array.from({ length: 24 }, (_, step) => ({
        x: 15 * step - 175,
        y: wrinkleY + 0.3 * sag * getWave(step + wrinkleY, 7),
      }));
      drawGroup(frame, { opacity: 1 - tension }, () =>
        drawStroke(frame, { points, color: COLORS.surface, width: 4 }),
      );
    }
  });
  drawArtPart(context, PROPS_ART, 'film', { ...BOWL, opacity: tuck });
  for (const side of [-1, 1]) {
    const angle = side > 0 ? DIRECTIONS.right : DIRECTIONS.left;
    drawHand(context, {
      x: BOWL.x + side * (halfWidth - 14 + 700 * departure),
      y: y + 46 * tuck - 260 * departure,
      shape: 'pinch',
      size: 120,
      armAngle: angle - side * 0.4,
      opacity: 1 - departure,
    });
    drawArrow(frame, {
      x: BOWL.x + side * 90,
      y: BOWL.y - 120,
      angle,
      length: 150,
      fromSec: STRETCH_SEC,
      toSec: TUCK_SEC + 0.4,
    });
  }
}

function drawSprinkling(frame: Frame): void {
  const { context, timeSec } = frame;
  const pour = getProgress(timeSec, POUR.startSec, POUR.durationSec, 'linear');
  const away =
    1 -
    getProgress(timeSec, SALT_STEP_SEC, 0.9, 'out') +
    getProgress(timeSec, POUR.startSec + POUR.durationSec + 0.3, 0.8, 'in');
  GRAIN_POSITIONS.forEach((position, index) => {
    const share = (position.x - SALT.x + SALT.radiusX) / (2 * SALT.radiusX);
    const fall = getProgress(timeSec, POUR.startSec + POUR.durationSec * share, POUR.fallSec, 'in');
    if (fall > 0) {
      drawSaltGrain(
        frame,
        { x: position.x, y: mixValues(POUR.spoonY + 10, position.y, fall) },
        index,
      );
    }
  });
  const spoon = { x: SALT.x + SALT.radiusX * (2 * pour - 1) + 44 + 1100 * away, y: POUR.spoonY };
  const rotation =
    -0.25 * getProgress(timeSec, POUR.startSec - 0.3, 0.3) +
    0.04 * getPulse(pour, 0, 1) * getWave(timeSec, 0.2);
  drawGroup(frame, { ...spoon, rotation }, () => {
    drawArtPart(context, PROPS_ART, 'teaspoon');
    drawArtPart(context, PROPS_ART, 'salt-heap', { scale: Math.cbrt(1 - pour) });
  });
  drawHand(context, {
    ...offsetPoint(spoon, { x: 150, y: -17 }, rotation),
    shape: 'pinch',
    size: 120,
    armAngle: 0.1,
  });
}

export const COVERING_THE_BOWL: Chapter = {
  title: '랩을 씌우고 소금 뿌리기',
  durationSec: 10.4,
  lines: [
    { speaker: 'degul', text: '그릇에 랩을 주름 없이 팽팽하게 씌워요.' },
    {
      speaker: 'degul',
      text: '랩 위에 소금 반 찻숟가락을 고루 뿌려요.',
      atSec: SALT_STEP_SEC + 0.2,
    },
  ],
  sounds: [
    { name: 'slide', atSec: STRETCH_SEC },
    { name: 'sparkle', atSec: TUCK_SEC + 0.7 },
    { name: 'shake', atSec: POUR.startSec + 0.3 },
    { name: 'shake', atSec: POUR.startSec + 1.5 },
  ],
  draw(frame) {
    drawSetting(frame, 'kitchen');
    drawGroup(frame, { x: FRAME_WIDTH / 2 - BOWL.x }, () => {
      drawBowl(frame, false);
      drawFilmStretch(frame);
      drawSprinkling(frame);
    });
    drawStepBanner(frame, 1, '랩을 팽팽하게 씌워요', { toSec: SALT_STEP_SEC });
    drawStepBanner(frame, 2, '소금을 고루 뿌려요', { fromSec: SALT_STEP_SEC });
  },
};

const STRIKE_STEP_SEC = 5;
const STRIKES: readonly Strike[] = [6.9, 7.9, 8.9].map(atSec => ({ atSec, strength: 0.8 }));

export const STRIKING_THE_TRAY: Chapter = {
  title: '쟁반 치기',
  durationSec: 10,
  lines: [
    { speaker: 'degul', text: '쟁반을 그릇에서 10 cm 띄워 들어요.' },
    {
      speaker: 'degul',
      text: '나무 숟가락으로 치며 소금을 살펴봐요.',
      atSec: STRIKE_STEP_SEC + 0.2,
    },
  ],
  sounds: [{ name: 'pop', atSec: 1.8 }, ...listStrikeSounds(STRIKES)],
  stillSec: 8.24,
  draw(frame) {
    const { timeSec } = frame;
    const trayX = TRAY.x + 480 * (1 - getProgress(timeSec, 0.2, 1.3, 'out'));
    const spoonOffsetX = 640 * (1 - getProgress(timeSec, STRIKE_STEP_SEC, 1, 'out'));
    const gap = {
      from: { x: BOWL.x + BOWL.radius + 14, y: BOWL.y },
      to: { x: TRAY.x - TRAY.halfWidth - 8, y: BOWL.y },
    };
    const measuring = { fromSec: 1.8, toSec: 6.4 };
    drawSetting(frame, 'kitchen');
    drawWatcher(frame, { gesture: blendGestures(timeSec, [[7.2, 'startle']]) });
    drawStriking(frame, STRIKES, spoonOffsetX, trayX);
    drawDistanceLine(frame, { ...gap, ...measuring });
    drawLabel(frame, {
      text: '10 cm',
      tone: 'distance',
      x: mixValues(gap.from.x, gap.to.x, 0.5) - 6,
      y: BOWL.y - 80,
      ...measuring,
    });
    drawStepBanner(frame, 3, '그릇에 닿지 않게 들어요', { toSec: STRIKE_STEP_SEC });
    drawStepBanner(frame, 4, '숟가락으로 쟁반을 쳐요', { fromSec: STRIKE_STEP_SEC });
  },
};
