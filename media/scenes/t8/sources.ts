import {
  animateWalk,
  blendGestures,
  type Chapter,
  drawArt,
  drawArtGroup,
  drawArtPart,
  drawBlock,
  drawDegul,
  drawGlow,
  drawGroundShadow,
  drawGroup,
  drawHeadline,
  drawJjirit,
  drawLabel,
  drawOwl,
  drawShots,
  type Frame,
  FRAME_WIDTH,
  getProgress,
  getPulse,
  getWave,
  mixValues,
} from '../../../scripts/video';
import { drawBlockJourney } from '../shared/blockJourney';
import { drawVillage, GROUND_Y, MACHINES_ART } from './village';

const FUEL_SEC = 4.4;
const RENEWABLE_SEC = 9;
const NAMING_SEC = 13;
const TANK = { top: 230, bottom: 462, drainDepth: 170 };
const OIL = { left: 810, width: 160, color: '#4A3328' };
const WINDMILL = { x: 430, y: 342, width: 470, anchor: { x: 0.5, y: 190 / 512 } };
const SUN = { x: 1130, y: 250 };
const PANEL = { x: 820, y: 486 };
const SUPPLY_INTERVAL_SEC = 0.9;
const SUPPLY_COUNT = 8;

function drawChase(frame: Frame): void {
  const { timeSec } = frame;
  const chase = animateWalk(timeSec, [
    [0.2, 330],
    [2.4, 640],
  ]);
  const swing = getWave(Math.min(timeSec, 2.8), 1.4);
  drawVillage(frame);
  for (let index = 0; index < 10; index++) {
    const angle = Math.PI * (1.04 + (0.92 * index) / 9);
    const spread =
      mixValues(0.62, 1, getProgress(timeSec, 0, FUEL_SEC, 'out')) * (1 - 0.16 * (index % 2));
    drawBlock(frame, {
      kind: 'thermal',
      size: 60,
      x: 640 + 610 * spread * Math.cos(angle),
      y: 370 + 200 * spread * Math.sin(angle) + 8 * getWave(timeSec + index, 2),
    });
  }
  drawDegul(frame, {
    ...chase,
    y: GROUND_Y,
    size: 250,
    facing: 1,
    expression: timeSec < 2.8 ? 'focus' : 'tired',
    sweat: getProgress(timeSec, 2, 0.5),
    rightHand: { x: chase.x + 150, y: 470 - 24 * swing },
    drawHeld: ({ rightHand }) =>
      drawArtPart(frame.context, MACHINES_ART, 'net', {
        ...rightHand,
        rotation: -0.4 - 0.45 * swing,
      }),
  });
  drawJjirit(frame, {
    x: 1090,
    y: GROUND_Y + 40,
    facing: -0.5,
    size: 170,
    gesture: blendGestures(timeSec, [[2, 'shrug']]),
  });
  drawHeadline(frame, '흩어지면 쓰기 어려워요', { toSec: FUEL_SEC });
}

function drawFossilFuels(frame: Frame): void {
  const { context, timeSec } = frame;
  const drop =
    TANK.drainDepth *
    getProgress(timeSec, FUEL_SEC + 0.6, RENEWABLE_SEC - FUEL_SEC - 0.6, 'linear');
  drawVillage(frame);
  drawGroundShadow(frame, { x: 636, y: GROUND_Y, width: 760 });
  drawArtPart(context, MACHINES_ART, 'fuel-tanks');
  drawGroup(frame, {}, () => {
    context.beginPath();
    context.rect(0, TANK.top, FRAME_WIDTH, TANK.bottom - TANK.top);
    context.clip();
    drawArtPart(context, MACHINES_ART, 'coal', { y: drop });
    context.fillStyle = OIL.color;
    context.fillRect(OIL.left, TANK.top + 24 + drop, OIL.width, TANK.bottom);
  });
  drawArtPart(context, MACHINES_ART, 'tank-rims');
  [0, 1, 2].forEach(index => {
    const age = (timeSec / 1.5 + index / 3) % 1;
    drawGlow(frame, {
      x: 645 + 70 * age ** 2,
      y: 236 - 90 * age,
      radius: 30 + 36 * age,
      color: '#DAD6EA',
      opacity: 1 - age,
    });
  });
  drawArtPart(context, MACHINES_ART, 'stove');
  drawArtPart(context, MACHINES_ART, 'flame', {
    x: 645,
    y: 556,
    scale: 0.92 + 0.07 * getWave(timeSec, 0.4),
    rotation: 0.05 * getWave(timeSec, 0.7),
  });
  drawOwl(frame, {
    x: 130,
    y: GROUND_Y,
    size: 240,
    facing: 0.5,
    target: { x: 390, y: 300 + drop },
    gesture: 'point',
  });
  drawDegul(frame, {
    x: 1130,
    y: GROUND_Y,
    size: 240,
    facing: -0.5,
    gesture: blendGestures(timeSec, [[FUEL_SEC + 2.6, 'startle']]),
  });
  drawLabel(frame, { text: '석탄', x: 390, y: 186, fromSec: FUEL_SEC + 0.3, toSec: RENEWABLE_SEC });
  drawLabel(frame, { text: '석유', x: 890, y: 186, fromSec: FUEL_SEC + 0.8, toSec: RENEWABLE_SEC });
  drawHeadline(frame, '화석 연료는 줄어요', {
    tone: 'chemical',
    fromSec: FUEL_SEC + 0.2,
    toSec: RENEWABLE_SEC,
  });
}

function drawRenewables(frame: Frame): void {
  const { context, timeSec } = frame;
  drawVillage(frame);
  drawGlow(frame, { x: 760, y: -260, radius: 1000, color: '#7FD3FF' });
  drawGlow(frame, { ...SUN, radius: 260, color: '#FFE08A' });
  drawGroundShadow(frame, { x: WINDMILL.x, y: GROUND_Y, width: 220 });
  drawGroundShadow(frame, { x: PANEL.x, y: GROUND_Y, width: 200 });
  for (const groupId of ['tower', 'door', 'tower-window', 'roof']) {
    drawArtGroup(context, 'props/windmill', groupId, WINDMILL);
  }
  drawArtGroup(context, 'props/windmill', 'rotor', { ...WINDMILL, rotation: 1.2 * timeSec });
  drawArt(context, 'labs/solar-panel', { ...PANEL, width: 270 });
  for (let index = 0; index < SUPPLY_COUNT; index++) {
    const departSec = RENEWABLE_SEC + SUPPLY_INTERVAL_SEC * index;
    const gust = getProgress(timeSec, departSec, 1.8, 'linear');
    const windY = 250 + 70 * (index % 2);
    drawArt(context, 'labs/wind', {
      x: mixValues(-160, 260, gust),
      y: windY,
      width: 110,
      opacity: getPulse(gust, 0, 1),
    });
    const visibility = { fromSec: departSec, toSec: departSec + 1.9 };
    drawBlockJourney(
      frame,
      [
        [departSec, { x: -40, y: windY }, 'kinetic'],
        [departSec + 1.9, WINDMILL, 'kinetic'],
      ],
      visibility,
    );
    drawBlockJourney(
      frame,
      [
        [departSec, SUN, 'light'],
        [departSec + 1.9, { x: PANEL.x, y: PANEL.y - 20 }, 'light'],
      ],
      visibility,
    );
  }
  drawArt(context, 'labs/sun', { ...SUN, width: 210, rotation: 0.08 * getWave(timeSec, 3) });
  drawOwl(frame, { x: 140, y: GROUND_Y, size: 220, facing: 0.5, gesture: 'present' });
  drawJjirit(frame, {
    x: 1110,
    y: GROUND_Y,
    size: 190,
    facing: -0.4,
    gesture: blendGestures(timeSec, [[NAMING_SEC, 'cheer']]),
  });
  drawLabel(frame, { text: '바람', x: 120, y: 150, fromSec: RENEWABLE_SEC + 1 });
  drawLabel(frame, { text: '햇빛', x: 890, y: 230, fromSec: RENEWABLE_SEC + 0.4 });
  drawHeadline(frame, '자연이 계속 채워 줘요', { fromSec: RENEWABLE_SEC + 0.2, toSec: NAMING_SEC });
  drawHeadline(frame, '재생 에너지', { tone: 'success', fromSec: NAMING_SEC });
}

export const ENERGY_SOURCES: Chapter = {
  title: '줄어드는 것, 채워지는 것',
  lines: [
    { speaker: 'jjirit', text: '흩어진 열에너지는 다시 쓰기 어려워요.' },
    { speaker: 'owl', text: '석탄, 석유 같은 화석 연료는 쓸수록 줄어요.' },
    { speaker: 'owl', text: '햇빛과 바람은 자연이 계속 채워 줘요.' },
    { speaker: 'jjirit', text: '그래서 재생 에너지라고 해요.' },
  ],
  sounds: [
    { name: 'whoosh', atSec: 0.5 },
    { name: 'whoosh', atSec: 1.9 },
    { name: 'burner', atSec: FUEL_SEC + 0.3 },
    { name: 'whoosh', atSec: RENEWABLE_SEC + 0.3 },
    { name: 'bell', atSec: NAMING_SEC + 0.2 },
  ],
  stillSec: 13.6,
  draw(frame) {
    drawShots(frame, [
      [0, drawChase],
      [FUEL_SEC, drawFossilFuels],
      [RENEWABLE_SEC, drawRenewables],
    ]);
  },
};
