import {
  animateHops,
  blendGestures,
  type Chapter,
  CLAY_COLORS,
  COLORS,
  drawArt,
  drawArtPart,
  drawDegul,
  drawGlow,
  drawGroundShadow,
  drawJjirit,
  drawLabel,
  drawStroke,
  type Frame,
  getProgress,
} from '../../../scripts/video';
import { drawBlockJourney } from '../shared/blockJourney';
import { drawBelt, drawWaterJet, drawWaterWheel } from '../shared/waterWheel';
import { drawEnergyChain } from './energyChain';
import { drawValley, GROUND_Y } from './valley';

const ART = 'video/t7/dam';
const SPOUT = { x: 440, y: 323 };
const WHEEL = { x: 500, y: 490, radius: 30 };
const ROTOR = { x: 775, y: 522, radius: 16 };
const LAMP = { x: 1021, y: 326 };
const WIRE = [
  { x: 880, y: 524 },
  { x: 930, y: 524 },
  { x: 930, y: 432 },
  { x: 990, y: 432 },
];
const WHEEL_RADIANS_PER_SEC = 1.7;
const SPIN_UP_SEC = 0.7;
const OPEN_SEC = 0.5;
const FALL_SEC = 0.6;
const GENERATE_SEC = 8.6;
const SHINE_SEC = 12.6;
/** Each block's position in the reservoir, and its kind and position after the filament lamp. */
const BLOCKS = [
  { start: { x: 215, y: 350 }, end: { x: 880, y: 236 }, kind: 'light' },
  { start: { x: 145, y: 350 }, end: { x: 1165, y: 236 }, kind: 'thermal' },
  { start: { x: 75, y: 350 }, end: { x: 1190, y: 320 }, kind: 'thermal' },
] as const;

/** Draws the dam and its wheel `flowSec` after the water was released, and returns the wheel's angle. */
export function drawDam(frame: Frame, flowSec: number): number {
  const turningSec = Math.max(0, flowSec - FALL_SEC);
  const rotation =
    WHEEL_RADIANS_PER_SEC * (turningSec - SPIN_UP_SEC * (1 - Math.exp(-turningSec / SPIN_UP_SEC)));
  drawArtPart(frame.context, ART, 'reservoir');
  drawWaterJet(frame, {
    from: { x: 590, y: 440 },
    to: { x: 622, y: 600 },
    width: 22,
    progress: getProgress(flowSec, FALL_SEC, FALL_SEC, 'linear'),
  });
  drawWaterWheel(frame, WHEEL, rotation);
  drawWaterJet(frame, {
    from: SPOUT,
    to: { x: 584, y: 424 },
    width: 34,
    progress: getProgress(flowSec, 0, FALL_SEC, 'linear'),
  });
  drawArtPart(frame.context, ART, 'spout');
  return rotation;
}

function drawGenerator(frame: Frame, wheelRotation: number): void {
  const travel = wheelRotation * WHEEL.radius;
  drawGroundShadow(frame, { x: ROTOR.x, y: GROUND_Y, width: 220 });
  drawStroke(frame, { points: WIRE, color: COLORS.text, width: 13 });
  drawStroke(frame, { points: WIRE, color: CLAY_COLORS.yellow, width: 6 });
  drawArtPart(frame.context, ART, 'generator');
  drawArtPart(frame.context, ART, 'magnet', { ...ROTOR, rotation: travel / ROTOR.radius });
  drawBelt(frame, [WHEEL, ROTOR], travel);
}

function drawLamp(frame: Frame, brightness: number): void {
  drawGlow(frame, { ...LAMP, y: LAMP.y - 24, radius: 200, color: '#FFF29A', opacity: brightness });
  drawGroundShadow(frame, { x: LAMP.x, y: GROUND_Y, width: 120 });
  drawArt(frame.context, 'video/props/lamp-off', { ...LAMP, width: 260 });
  drawArt(frame.context, 'props/bulb', { ...LAMP, width: 260, opacity: brightness });
  drawArtPart(frame.context, ART, 'lamp-post');
}

function drawEnergyFlow(frame: Frame): void {
  BLOCKS.forEach(({ start, end, kind }, index) => {
    const delaySec = 0.4 * index;
    const aboveWheel = { x: 690 - 66 * index, y: 376 - 46 * index };
    const aboveGenerator = { x: 845 - 68 * index, y: 398 };
    drawBlockJourney(frame, [
      [1.4 + delaySec, start, 'potential'],
      [2.2 + delaySec, SPOUT, 'potential'],
      [3 + delaySec, aboveWheel, 'kinetic'],
      [GENERATE_SEC - 1 + delaySec, aboveWheel, 'kinetic'],
      [GENERATE_SEC - 0.3 + delaySec, ROTOR, 'kinetic'],
      [GENERATE_SEC + 0.4 + delaySec, aboveGenerator, 'electrical'],
      [SHINE_SEC - 1.7 + delaySec, aboveGenerator, 'electrical'],
      [SHINE_SEC - 1.1 + delaySec, WIRE[1]!, 'electrical'],
      [SHINE_SEC - 0.7 + delaySec, WIRE[2]!, 'electrical'],
      [SHINE_SEC + delaySec, LAMP, 'electrical'],
      [SHINE_SEC + 0.9 + delaySec, end, kind],
    ]);
  });
}

export const WATER_POWER: Chapter = {
  title: '물로 켜는 전등',
  lines: [
    { speaker: 'jjirit', text: '떨어지는 물이 발전기를 돌려요.' },
    { speaker: 'degul', text: '에너지를 새로 만드나요?' },
    { speaker: 'jjirit', text: '아니요, 운동 에너지를 전기 에너지로 바꿔요.' },
    { speaker: 'jjirit', text: '전선을 타고 가서 빛에너지와 열에너지가 돼요.' },
  ],
  sounds: [
    { name: 'pour', atSec: OPEN_SEC },
    { name: 'splash', atSec: OPEN_SEC + FALL_SEC },
    { name: 'zap', atSec: GENERATE_SEC },
    { name: 'sparkle', atSec: SHINE_SEC + 0.3 },
  ],
  stillSec: 10.4,
  draw(frame) {
    const { timeSec } = frame;
    const doubtSec = frame.getLineStart(1);
    drawValley(frame);
    drawGenerator(frame, drawDam(frame, timeSec - OPEN_SEC));
    drawLamp(frame, getProgress(timeSec, OPEN_SEC + FALL_SEC, 2 * SPIN_UP_SEC));
    drawJjirit(frame, {
      x: 80,
      y: 312,
      size: 140,
      hasShadow: false,
      facing: 0.6,
      target: ROTOR,
      gesture: blendGestures(timeSec, [
        [1.5, 'point'],
        [doubtSec, 'rest'],
        [7, 'point'],
        [SHINE_SEC + 1, 'cheer'],
      ]),
    });
    drawDegul(frame, {
      ...animateHops(timeSec, [SHINE_SEC + 2.2], 36),
      x: 1170,
      y: GROUND_Y + 8,
      size: 200,
      facing: -0.5,
      lookAt: timeSec < SHINE_SEC ? ROTOR : LAMP,
      gesture: blendGestures(timeSec, [
        [doubtSec, 'think'],
        [GENERATE_SEC, 'rest'],
        [SHINE_SEC + 1.8, 'cheer'],
      ]),
    });
    drawEnergyFlow(frame);
    drawLabel(frame, { text: '발전기', x: ROTOR.x, y: 640, fromSec: 2 });
    drawEnergyChain(frame, [
      [0.3, '위치', 'potential'],
      [2.4, '운동', 'kinetic'],
      [GENERATE_SEC, '전기', 'electrical'],
      [SHINE_SEC + 0.2, '빛', 'light'],
      [SHINE_SEC + 0.8, '열', 'thermal', '+'],
    ]);
  },
};
