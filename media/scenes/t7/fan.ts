import {
  animateHops,
  blendGestures,
  type Chapter,
  CLAY_COLORS,
  COLORS,
  drawArt,
  drawArtPart,
  drawDegul,
  drawGroundShadow,
  drawHeadline,
  drawOwl,
  drawSparkles,
  drawStroke,
  type Frame,
  getPulse,
  getWave,
} from '../../../scripts/video';
import { drawBlockJourney } from '../shared/blockJourney';
import { drawEnergyChain } from './energyChain';
import { drawValley, GROUND_Y } from './valley';

const ART = 'video/t7/farm';
const FAN = { x: 660, y: 378 };
const BATTERY = { x: 380, y: GROUND_Y };
const CABLE = [
  { x: 484, y: 586 },
  { x: 524, y: 588 },
  { x: 548, y: 610 },
  { x: 590, y: 612 },
];
const RETURN_CABLE = [
  { x: 290, y: 586 },
  { x: 266, y: 600 },
  { x: 276, y: 638 },
  { x: 560, y: 638 },
  { x: 590, y: 620 },
];
const ROTOR_RADIANS_PER_SEC = 11;
const NAMING_SEC = 4.5;
const OUTPUT_SEC = 8.2;
const OUTPUTS = [
  { kind: 'kinetic', end: { x: 900, y: 330 } },
  { kind: 'sound', end: { x: 840, y: 226 } },
  { kind: 'thermal', end: { x: 486, y: 236 } },
] as const;

function drawFan(frame: Frame): void {
  const { context, timeSec } = frame;
  drawGroundShadow(frame, { x: FAN.x, y: GROUND_Y, width: 230 });
  drawGroundShadow(frame, { ...BATTERY, width: 210 });
  drawStroke(frame, { points: CABLE, color: CLAY_COLORS.coral, width: 10 });
  drawStroke(frame, { points: RETURN_CABLE, color: COLORS.text, width: 10 });
  drawArtPart(context, ART, 'battery', BATTERY);
  drawArtPart(context, ART, 'fan-body', FAN);
  drawArtPart(context, ART, 'fan-rotor', { ...FAN, rotation: ROTOR_RADIANS_PER_SEC * timeSec });
  drawArtPart(context, ART, 'fan-guard', FAN);
  [0, 1, 2].forEach(index => {
    const age = (timeSec + index / 3) % 1;
    drawArt(context, 'labs/wind', {
      x: FAN.x + 170 + 110 * age,
      y: 380 + 46 * index,
      width: 100,
      opacity: getPulse(age, 0, 1),
    });
  });
}

export const SUMMARY: Chapter = {
  title: '모습을 바꾸는 에너지',
  lines: [
    { speaker: 'owl', text: '에너지는 다른 모습으로 바뀔 수 있어요.' },
    { speaker: 'owl', text: '이것을 에너지 전환이라고 해요.' },
    { speaker: 'degul', text: '선풍기에서는 바람, 소리, 열이 함께 나와요!' },
  ],
  durationSec: 13,
  sounds: [
    { name: 'whoosh', atSec: 0.3 },
    { name: 'zap', atSec: 2 },
    { name: 'bell', atSec: NAMING_SEC + 0.4 },
    { name: 'celebrate', atSec: 10.8 },
  ],
  stillSec: 6.5,
  draw(frame) {
    const { timeSec } = frame;
    drawValley(frame);
    drawFan(frame);
    drawOwl(frame, {
      x: 130,
      y: GROUND_Y,
      size: 250,
      hasWand: false,
      facing: 0.5,
      target: FAN,
      gesture: blendGestures(timeSec, [
        [0.4, 'point'],
        [NAMING_SEC, 'present'],
        [OUTPUT_SEC, 'rest'],
        [10.8, 'cheer'],
      ]),
    });
    drawDegul(frame, {
      ...animateHops(timeSec, [11, 11.9]),
      x: 1090,
      y: GROUND_Y,
      size: 260,
      facing: -0.5,
      lean: 0.08 + 0.03 * getWave(timeSec, 1.2),
      gesture: blendGestures(timeSec, [
        [1, 'boast'],
        [NAMING_SEC, 'rest'],
        [OUTPUT_SEC, 'present'],
        [10.8, 'cheer'],
      ]),
    });
    OUTPUTS.forEach(({ kind, end }, index) => {
      const delaySec = 0.6 * index;
      const stored = { x: BATTERY.x + 66 * (1 - index), y: 496 };
      const flowing = { x: 750 - 90 * index, y: 566 };
      drawBlockJourney(frame, [
        [1.6 + delaySec, stored, 'chemical'],
        [2.8 + delaySec, flowing, 'electrical'],
        [OUTPUT_SEC - 0.6 + delaySec, flowing, 'electrical'],
        [OUTPUT_SEC + delaySec, FAN, 'electrical'],
        [OUTPUT_SEC + 0.9 + delaySec, end, kind],
      ]);
    });
    drawEnergyChain(
      frame,
      [
        [0.3, '화학', 'chemical'],
        [2, '전기', 'electrical'],
      ],
      NAMING_SEC + 0.3,
    );
    drawHeadline(frame, '에너지 전환', {
      tone: 'highlight',
      fromSec: NAMING_SEC + 0.3,
      toSec: OUTPUT_SEC,
    });
    drawEnergyChain(frame, [
      [OUTPUT_SEC, '전기', 'electrical'],
      [OUTPUT_SEC + 0.4, '운동', 'kinetic'],
      [OUTPUT_SEC + 1, '소리', 'sound', '+'],
      [OUTPUT_SEC + 1.6, '열', 'thermal', '+'],
    ]);
    drawSparkles(frame, { x: 1090, y: 400, atSec: 11, radius: 170 });
  },
};
