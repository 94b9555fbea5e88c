import {
  animateValue,
  blendGestures,
  type Chapter,
  COLORS,
  drawArt,
  drawArtPart,
  drawClay,
  drawDegul,
  drawGroundShadow,
  drawShots,
  drawStroke,
  type Frame,
  getProgress,
  getWave,
  mixValues,
  type Sound,
} from '../../../scripts/video';
import { getGrainPosition, type GrainField } from '../shared/hoppingGrains';
import { drawSoundWaves } from '../shared/soundWaves';
import { drawFair, drawFind, drawHuntCard, drawPointingJjirit, GAMES_ART, GROUND_Y } from './fair';

const PINWHEEL = { x: 650, y: GROUND_Y - 300, width: 390 };
const WIND = { startSec: 0.5, speed: 520, streakCount: 6, cycleLength: 1700 };
const PINWHEEL_RADIANS_PER_SEC = 5;
const SPIN_UP_SEC = 0.9;
const MOTION_FIND_SEC = 2.4;

const DRUM_SHOT_SEC = 5.6;
const BIG_DRUM_X = 520;
const RICE: GrainField = {
  x: 900,
  y: GROUND_Y - 153,
  radiusX: 104,
  radiusY: 24,
  grainCount: 26,
  gravity: 2600,
};
const RICE_GRAIN = '<g data-clay="gloss 6"><ellipse rx="12" ry="6.5" fill="#FFFFFF"/></g>';
const STRIKE_TIMES = [6.5, 7.5, 8.5, 9.5, 10.5];
const SOUND_TRAVEL_SEC = 0.3;
const RICE_IMPULSES = STRIKE_TIMES.map(atSec => ({ atSec: atSec + SOUND_TRAVEL_SEC, height: 110 }));
const SOUND_FIND_SEC = 9.2;

/** The blades approach the speed that the wind sets exponentially. */
function getPinwheelAngle(timeSec: number): number {
  const elapsedSec = Math.max(0, timeSec - WIND.startSec - PINWHEEL.x / WIND.speed / 2);
  return (
    PINWHEEL_RADIANS_PER_SEC *
    (elapsedSec - SPIN_UP_SEC * (1 - Math.exp(-elapsedSec / SPIN_UP_SEC)))
  );
}

function drawWind(frame: Frame): void {
  for (let index = 0; index < WIND.streakCount; index++) {
    const travel = WIND.speed * (frame.timeSec - WIND.startSec) + 200 - index * 270;
    const headX = travel % WIND.cycleLength;
    const points = Array.from({ length: 14 }, (_, step) => {
      const x = headX - 18 * step;
      return { x, y: 170 + 46 * ((index * 5) % WIND.streakCount) + 14 * getWave(x, 380) };
    });
    drawStroke(frame, { points, color: '#3D9BFF55', width: 16 });
    drawStroke(frame, { points, color: COLORS.surface, width: 10 });
  }
}

function drawPinwheelShot(frame: Frame): void {
  const { context, timeSec } = frame;
  drawFair(frame, 'middle');
  drawWind(frame);
  drawGroundShadow(frame, { x: PINWHEEL.x, y: GROUND_Y, width: 170 });
  drawArtPart(context, GAMES_ART, 'pinwheel-pole', { x: PINWHEEL.x, y: GROUND_Y });
  drawArt(context, 'labs/pinwheel', { ...PINWHEEL, rotation: getPinwheelAngle(timeSec) });
  drawDegul(frame, {
    x: 1040,
    y: GROUND_Y,
    facing: -0.6,
    lookAt: PINWHEEL,
    lean: 0.08 * getProgress(timeSec, 2, 0.5) + 0.02 * getWave(timeSec, 0.9),
    gesture: blendGestures(timeSec, [
      [1.6, 'startle'],
      [3.4, 'cheer'],
    ]),
  });
  const find = { x: 300, y: 270 };
  drawPointingJjirit(frame, 190, find, MOTION_FIND_SEC);
  drawFind(frame, { ...find, kind: 'kinetic', fromSec: MOTION_FIND_SEC });
}

/** Returns 1 while the mallet touches the drum, and 0 while it is drawn back. */
function getMalletSwing(timeSec: number): number {
  const swings = STRIKE_TIMES.map(atSec =>
    animateValue(timeSec, [
      [atSec - 0.18, 0],
      [atSec, 1, 'in'],
      [atSec + 0.5, 0, 'out'],
    ]),
  );
  return Math.max(...swings);
}

function drawDrumShot(frame: Frame): void {
  const { context, timeSec } = frame;
  const swing = getMalletSwing(timeSec);
  const hand = { x: 322 + 22 * swing, y: GROUND_Y - 130 };
  const malletRotation = mixValues(-0.02, 0.78, swing);
  const shake = 3 * swing ** 4;
  drawFair(frame, 'middle');
  drawGroundShadow(frame, { x: BIG_DRUM_X, y: GROUND_Y, width: 220 });
  drawArtPart(context, GAMES_ART, 'big-drum', { x: BIG_DRUM_X + shake, y: GROUND_Y });
  drawGroundShadow(frame, { x: RICE.x, y: GROUND_Y - 8, width: 300 });
  drawArtPart(context, GAMES_ART, 'small-drum', { x: RICE.x, y: GROUND_Y });
  for (const atSec of STRIKE_TIMES) {
    drawSoundWaves(frame, {
      x: BIG_DRUM_X + 100,
      y: GROUND_Y - 204,
      atSec,
      angle: 0,
      distance: 230,
      travelSec: 1.5 * SOUND_TRAVEL_SEC,
    });
  }
  for (let index = 0; index < RICE.grainCount; index++) {
    const grain = getGrainPosition(timeSec, RICE, RICE_IMPULSES, index);
    drawClay(context, RICE_GRAIN, { ...grain, rotation: index + grain.y / 40 });
  }
  drawDegul(frame, {
    x: 160,
    y: GROUND_Y,
    facing: 0.7,
    lean: 0.06 * swing,
    lookAt: RICE,
    rightHand: { ...hand, rotation: malletRotation - 0.3 },
    drawHeld: () =>
      drawArtPart(context, GAMES_ART, 'mallet', { ...hand, rotation: malletRotation }),
  });
  drawPointingJjirit(frame, 1170, RICE, SOUND_FIND_SEC);
  drawFind(frame, { x: 730, y: 262, kind: 'sound', fromSec: SOUND_FIND_SEC });
}

export const MOTION_AND_SOUND: Chapter = {
  title: '바람과 북소리',
  durationSec: 11.8,
  lines: [
    { speaker: 'jjirit', text: '움직이는 공기, 바람에는 운동 에너지가 있어요.' },
    { speaker: 'degul', text: '둥둥! 북소리에 쌀알이 튀어요!', atSec: DRUM_SHOT_SEC + 0.3 },
    { speaker: 'jjirit', text: '소리 에너지예요!' },
  ],
  sounds: [
    { name: 'whoosh', atSec: WIND.startSec },
    { name: 'star', atSec: MOTION_FIND_SEC },
    { name: 'whoosh', atSec: 3.6 },
    ...STRIKE_TIMES.map((atSec): Sound => ({ name: 'drum', atSec })),
    { name: 'star', atSec: SOUND_FIND_SEC },
  ],
  stillSec: 4,
  draw(frame) {
    drawShots(frame, [
      [0, drawPinwheelShot],
      [DRUM_SHOT_SEC, drawDrumShot],
    ]);
    drawHuntCard(frame, 0, [MOTION_FIND_SEC, SOUND_FIND_SEC]);
  },
};
