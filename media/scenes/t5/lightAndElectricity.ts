import {
  animateHops,
  animateValue,
  blendGestures,
  type Chapter,
  CLAY_COLORS,
  COLORS,
  DIRECTIONS,
  drawArt,
  drawArtPart,
  drawBadge,
  drawDegul,
  drawDisc,
  drawGroundShadow,
  drawGroup,
  drawLabel,
  drawOwl,
  drawShots,
  drawStroke,
  type Frame,
  getPopScale,
  getProgress,
  getWave,
  offsetPoint,
  type Point,
} from '../../../scripts/video';
import { drawFair, drawFind, drawHuntCard, drawPointingJjirit, GAMES_ART, GROUND_Y } from './fair';

const SUN = { x: 230, y: 120, width: 190 };
const CAR = {
  startX: 500,
  endX: 850,
  wheelOffsets: [-100, 100],
  wheelRadius: 44,
  panelHeight: 232,
};
const SUNSHINE_SEC = 0.9;
const LIGHT_FIND_SEC = 1.5;

const FAN_SHOT_SEC = 4.9;
const FAN = { x: 560, y: GROUND_Y - 290 };
const BUTTON = { x: FAN.x - 106, y: GROUND_Y - 58 };
const OUTLET_X = 800;
const SWITCH_SEC = 5.8;
const FAN_RADIANS_PER_SEC = 8;
const FAN_SPIN_UP_SEC = 1.2;
const ELECTRICITY_FIND_SEC = 6.3;
const ELECTRICITY_FIND = { x: 900, y: 290 };
const RIBBONS = [
  { x: 96, y: -112, color: CLAY_COLORS.coral },
  { x: 146, y: -30, color: CLAY_COLORS.yellow },
  { x: 136, y: 60, color: CLAY_COLORS.violet },
];
const THOUGHT = { x: 240, y: 170 };

function drawSunbeam(frame: Frame, panel: Point, opacity: number): void {
  const { context } = frame;
  drawGroup(frame, { opacity }, () => {
    context.fillStyle = '#FFF3A0A0';
    context.beginPath();
    context.moveTo(SUN.x - 30, SUN.y + 40);
    context.lineTo(SUN.x + 40, SUN.y - 30);
    context.lineTo(panel.x + 128, panel.y - 36);
    context.lineTo(panel.x - 150, panel.y + 36);
    context.fill();
    for (const offset of [-80, 0, 80]) {
      const points = [SUN, { x: panel.x + offset, y: panel.y }];
      drawStroke(frame, {
        points,
        color: CLAY_COLORS.yellow,
        width: 9,
        dash: [34, 40],
        dashOffset: -220 * frame.timeSec,
      });
    }
  });
}

function drawSolarShot(frame: Frame): void {
  const { context, timeSec } = frame;
  const carX = animateValue(timeSec, [
    [SUNSHINE_SEC + 0.3, CAR.startX],
    [SUNSHINE_SEC + 1.1, CAR.startX + 38, 'in'],
    [FAN_SHOT_SEC + 0.4, CAR.endX, 'linear'],
  ]);
  const panel = { x: carX, y: GROUND_Y - CAR.panelHeight };
  drawFair(frame, 'exit');
  drawSunbeam(frame, panel, getProgress(timeSec, SUNSHINE_SEC, 0.4));
  drawArt(context, 'labs/sun', SUN);
  const cloudX = SUN.x + 10 - 290 * getProgress(timeSec, 0.2, 1.3);
  drawArt(context, 'video/props/cloud', { x: cloudX, y: SUN.y + 6, width: 340 });
  drawGroundShadow(frame, { x: carX, y: GROUND_Y, width: 340 });
  drawArtPart(context, GAMES_ART, 'solar-car', { x: carX, y: GROUND_Y });
  for (const offset of CAR.wheelOffsets) {
    const wheel = {
      x: carX + offset,
      y: GROUND_Y - CAR.wheelRadius,
      width: 2 * CAR.wheelRadius + 6,
    };
    drawArt(context, 'video/props/wheel', { ...wheel, rotation: carX / CAR.wheelRadius });
  }
  drawDegul(frame, {
    x: 170,
    y: GROUND_Y,
    size: 250,
    facing: 0.6,
    lookAt: panel,
    ...animateHops(timeSec, [3, 3.9], 40),
    gesture: blendGestures(timeSec, [
      [-1, 'think'],
      [2.4, 'cheer'],
    ]),
  });
  drawPointingJjirit(frame, 1170, panel, LIGHT_FIND_SEC);
  drawFind(frame, { x: 570, y: 226, kind: 'light', fromSec: LIGHT_FIND_SEC });
}

function drawFan(frame: Frame, buttonTravel: number): void {
  const { context, timeSec } = frame;
  const runSec = Math.max(0, timeSec - SWITCH_SEC);
  const airflow = 1 - Math.exp(-runSec / FAN_SPIN_UP_SEC);
  drawGroundShadow(frame, { x: OUTLET_X, y: GROUND_Y, width: 110 });
  drawGroundShadow(frame, { x: FAN.x - 14, y: GROUND_Y, width: 290 });
  drawArtPart(context, GAMES_ART, 'outlet', { x: OUTLET_X, y: GROUND_Y });
  drawArtPart(context, GAMES_ART, 'fan-button', { x: BUTTON.x, y: BUTTON.y + buttonTravel });
  drawArtPart(context, GAMES_ART, 'fan-stand', { x: FAN.x, y: GROUND_Y });
  const rotation = FAN_RADIANS_PER_SEC * (runSec - FAN_SPIN_UP_SEC * airflow);
  drawArtPart(context, GAMES_ART, 'fan-blades', { ...FAN, rotation });
  drawArtPart(context, GAMES_ART, 'fan-guard', FAN);
  RIBBONS.forEach(({ x, y, color }, index) => {
    const points = Array.from({ length: 10 }, (_, step) => {
      const flutter = airflow * 1.4 * step * getWave(timeSec + index / 7 - step / 22, 0.4);
      return offsetPoint(
        { x: FAN.x + x, y: FAN.y + y },
        { x: 10 * step, y: flutter },
        DIRECTIONS.down - 1.7 * airflow,
      );
    });
    drawStroke(frame, { points, color, width: 12 });
  });
}

/** Draws Degul's idea of energy as a sparkling liquid, which the owl crosses out. */
function drawMisconception(frame: Frame): void {
  const scale = getPopScale(frame, { fromSec: frame.getLineStart(2) });
  drawGroup(frame, { ...THOUGHT, scale }, () => {
    drawArt(frame.context, 'video/props/cloud', { x: 0, y: 0, width: 340, height: 230 });
    drawDisc(frame, { x: 20, y: 116, radius: 15, color: COLORS.surface });
    drawArtPart(frame.context, GAMES_ART, 'drop', {
      y: 14,
      rotation: 0.1 * getWave(frame.timeSec, 1.4),
    });
  });
  const fromSec = frame.getLineStart(3) + 1;
  drawBadge(frame, { mark: 'cross', x: THOUGHT.x + 120, y: THOUGHT.y + 30, fromSec });
  drawLabel(frame, { text: '에너지는 물이 아니에요', x: THOUGHT.x + 70, y: 60, fromSec });
}

function drawFanShot(frame: Frame): void {
  const { timeSec } = frame;
  const reach = animateValue(timeSec, [
    [SWITCH_SEC - 0.7, 0],
    [SWITCH_SEC - 0.15, 1],
    [SWITCH_SEC + 0.3, 1],
    [SWITCH_SEC + 0.8, 0],
  ]);
  const buttonTravel = 10 * getProgress(timeSec, SWITCH_SEC - 0.15, 0.15);
  drawFair(frame, 'entrance');
  drawFan(frame, buttonTravel);
  drawDegul(frame, {
    x: 250,
    y: GROUND_Y,
    facing: 0.6,
    crouch: 0.7 * reach,
    lookAt: FAN,
    rightHand: {
      x: BUTTON.x,
      y: BUTTON.y - 20 + buttonTravel,
      shape: 'point',
      rotation: 0.9,
      weight: reach,
    },
    gesture: blendGestures(timeSec, [
      [frame.getLineStart(2), 'think'],
      [frame.getLineStart(3) + 1, 'rest'],
    ]),
  });
  drawOwl(frame, {
    x: 1170,
    y: GROUND_Y - 30,
    size: 220,
    hasWand: false,
    facing: -0.5,
    gesture: blendGestures(timeSec, [[frame.getLineStart(3), 'present']]),
  });
  drawPointingJjirit(frame, 965, ELECTRICITY_FIND, ELECTRICITY_FIND_SEC);
  drawFind(frame, { ...ELECTRICITY_FIND, kind: 'electrical', fromSec: ELECTRICITY_FIND_SEC });
  drawMisconception(frame);
}

export const LIGHT_AND_ELECTRICITY: Chapter = {
  title: '햇빛과 선풍기',
  lines: [
    { speaker: 'jjirit', text: '햇빛의 빛에너지로 장난감이 움직여요.' },
    { speaker: 'jjirit', text: '선풍기는 전기 에너지로 돌아요.', atSec: FAN_SHOT_SEC + 0.3 },
    { speaker: 'degul', text: '전선에 반짝이는 물이 흐르나요?' },
    { speaker: 'owl', text: '에너지는 물 같은 물질이 아니에요.' },
  ],
  sounds: [
    { name: 'star', atSec: LIGHT_FIND_SEC },
    { name: 'roll', atSec: 2.2 },
    { name: 'tap', atSec: SWITCH_SEC },
    { name: 'star', atSec: ELECTRICITY_FIND_SEC },
    { name: 'whoosh', atSec: 7.2 },
    { name: 'bubbles', lineIndex: 2, atSec: 0 },
    { name: 'wrong', lineIndex: 3, atSec: 1 },
  ],
  stillSec: 3.6,
  draw(frame) {
    drawShots(frame, [
      [0, drawSolarShot],
      [FAN_SHOT_SEC, drawFanShot],
    ]);
    drawHuntCard(frame, 2, [LIGHT_FIND_SEC, ELECTRICITY_FIND_SEC]);
  },
};
