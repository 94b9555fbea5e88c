import {
  animateFields,
  animateValue,
  animateWalk,
  blendGestures,
  type Chapter,
  CLAY_COLORS,
  COLORS,
  DIRECTIONS,
  drawArrow,
  drawArt,
  drawArtPart,
  drawBackground,
  drawDegul,
  drawGlow,
  drawHeadline,
  drawLabel,
  drawOwl,
  drawQuestionMark,
  drawShots,
  drawStroke,
  type Frame,
  getNoise,
  getProgress,
  getWave,
  mixPoints,
  mixValues,
  type Point,
} from '../../../scripts/video';
import { drawBlockJourney } from '../shared/blockJourney';
import { drawDam } from './dam';
import { drawEnergyChain } from './energyChain';
import { GROUND_Y } from './valley';

const ART = 'video/t7/farm';
const VAPOR_SEC = 2.6;
const RAIN_SEC = 5.2;
const FARM_SEC = 7;
const EAT_SEC = 11.3;
const RUN_SEC = 12.8;
const STOP_SEC = 15.3;
const RIVER = { x: 760, y: 545 };
const RESERVOIR_Y = 300;
const PADDY = { x: 280, y: 606 };
const PLANT_OFFSETS = [-150, -10, 130];
const RICE_EARS = PLANT_OFFSETS.map(offset => ({ x: PADDY.x + offset + 30, y: 330 }));
const FARM_SUN = { x: 116, y: 140 };
const EATER_X = 700;
const FINISH_X = 1130;

function drawSun(frame: Frame, sun: Point, targets: readonly Point[], fromSec: number): void {
  const growth = getProgress(frame.timeSec, fromSec, 0.6);
  drawGlow(frame, { ...sun, radius: 190, color: '#FFF6B8' });
  for (const target of targets) {
    const points = [sun, mixPoints(sun, target, growth)];
    drawStroke(frame, {
      points,
      color: CLAY_COLORS.yellow,
      width: 11,
      dash: [30, 26],
      dashOffset: -90 * frame.timeSec,
    });
  }
  drawArt(frame.context, 'labs/sun', {
    ...sun,
    width: 210,
    rotation: 0.08 * getWave(frame.timeSec, 3),
  });
}

function drawRain(frame: Frame, cloud: Point): void {
  for (let index = 0; index < 12; index++) {
    const elapsedSec = frame.timeSec - RAIN_SEC - 0.5 * getNoise(index);
    const x = cloud.x - 100 + 18 * index;
    const y = mixValues(cloud.y + 30, RESERVOIR_Y, (2 * elapsedSec) % 1);
    if (elapsedSec > 0) {
      drawStroke(frame, {
        points: [
          { x, y },
          { x, y: y + 16 },
        ],
        color: COLORS.distance,
        width: 8,
      });
    }
  }
}

function drawWaterCycle(frame: Frame): void {
  const { timeSec } = frame;
  const cloud = animateFields(timeSec, [
    [VAPOR_SEC + 0.4, { x: RIVER.x - 20, y: 240, width: 0 }],
    [VAPOR_SEC + 1.4, { x: RIVER.x - 20, y: 230, width: 300 }],
    [RAIN_SEC, { x: 145, y: 140, width: 300 }],
  ]);
  drawBackground(frame, 'video/t7/valley');
  drawDam(frame, timeSec + FARM_SEC);
  drawSun(
    frame,
    { x: 1120, y: 170 },
    [
      { x: RIVER.x + 20, y: RIVER.y },
      { x: RIVER.x + 70, y: RIVER.y },
    ],
    VAPOR_SEC - 0.4,
  );
  // Vapour is invisible, so arrows stand for it.
  [-70, 0].forEach((offset, index) =>
    drawArrow(frame, {
      x: RIVER.x + offset,
      y: RIVER.y - 20 - 14 * getWave(timeSec + index / 2, 1.2),
      angle: DIRECTIONS.up,
      length: 190,
      color: CLAY_COLORS.sky,
      fromSec: VAPOR_SEC + 0.2 * index,
    }),
  );
  drawRain(frame, cloud);
  drawArt(frame.context, 'video/props/cloud', cloud);
  drawDegul(frame, {
    x: 985,
    y: GROUND_Y + 16,
    size: 190,
    facing: -0.5,
    lookAt: cloud,
    gesture: blendGestures(timeSec, [
      [0.3, 'think'],
      [VAPOR_SEC + 1, 'rest'],
      [RAIN_SEC, 'cheer'],
    ]),
  });
  drawOwl(frame, {
    x: 1186,
    y: GROUND_Y + 16,
    size: 200,
    facing: -0.4,
    hasWand: false,
    lookAt: cloud,
    gesture: blendGestures(timeSec, [
      [VAPOR_SEC, 'wave'],
      [RAIN_SEC, 'rest'],
    ]),
  });
  drawQuestionMark(frame, { x: 150, y: 220, fromSec: 0.5, toSec: VAPOR_SEC + 1 });
  drawLabel(frame, { text: '증발', x: RIVER.x - 40, y: 600, fromSec: VAPOR_SEC + 0.4 });
  drawHeadline(frame, '거꾸로 따라가 봐요', { toSec: VAPOR_SEC });
  drawHeadline(frame, '태양이 물을 올렸어요', {
    tone: 'highlight',
    fromSec: VAPOR_SEC,
    toSec: FARM_SEC,
  });
}

/** One block is kinetic while Degul runs, and turns thermal when the run stops. */
function drawFoodEnergy(frame: Frame): void {
  RICE_EARS.forEach((ear, index) => {
    const departSec = FARM_SEC + 0.4 + 0.3 * index;
    const aboveEater = { x: EATER_X + 68 * (index - 1), y: 300 };
    const aboveFinish = { ...aboveEater, x: aboveEater.x + FINISH_X - EATER_X };
    drawBlockJourney(
      frame,
      [
        [departSec, FARM_SUN, 'light'],
        [departSec + 1.4, ear, 'light'],
        [departSec + 2, ear, 'chemical'],
        [EAT_SEC - 0.2, ear, 'chemical'],
        [EAT_SEC + 0.8, aboveEater, 'chemical'],
        [RUN_SEC, aboveEater, 'chemical'],
        [STOP_SEC, aboveFinish, index === 0 ? 'kinetic' : 'thermal'],
        [STOP_SEC + 0.4, aboveFinish, 'thermal'],
      ],
      { fromSec: departSec },
    );
  });
}

function drawFarm(frame: Frame): void {
  const { timeSec, context } = frame;
  const run = animateWalk(timeSec, [
    [RUN_SEC, EATER_X],
    [STOP_SEC, FINISH_X],
  ]);
  drawBackground(frame, 'video/t7/valley');
  drawSun(frame, FARM_SUN, RICE_EARS, FARM_SEC + 0.2);
  drawArtPart(context, ART, 'paddy', PADDY);
  PLANT_OFFSETS.forEach((offset, index) => {
    const growth = getProgress(timeSec, FARM_SEC + 0.4 + 0.3 * index, 1.6);
    const plant = {
      x: PADDY.x + offset,
      y: PADDY.y,
      scale: mixValues(0.4, 1, growth),
      rotation: 0.04 * getWave(timeSec + index, 2.6),
    };
    drawArtPart(context, ART, 'rice-plant', plant);
    drawArtPart(context, ART, 'rice-ear', { ...plant, opacity: growth });
  });
  const riceBall = animateFields(timeSec, [
    [EAT_SEC - 0.4, { x: EATER_X - 150, y: 500 }],
    [EAT_SEC, { x: EATER_X - 50, y: 520 }],
  ]);
  const remainder = 1 - Math.ceil(3 * getProgress(timeSec, EAT_SEC + 0.2, 1.2, 'linear')) / 3;
  drawDegul(frame, {
    x: run.x,
    walk: run.walk && { ...run.walk, isRunning: true },
    y: GROUND_Y,
    size: 260,
    facing: animateValue(timeSec, [
      [RUN_SEC - 0.3, -0.4],
      [RUN_SEC, 1],
      [STOP_SEC, 1],
      [STOP_SEC + 0.3, 0],
    ]),
    isTalking: timeSec > EAT_SEC && remainder > 0,
    leftHand: {
      x: riceBall.x,
      y: riceBall.y + 40,
      shape: 'hold',
      weight: 1 - getProgress(timeSec, RUN_SEC - 0.4, 0.3),
    },
    gesture: blendGestures(timeSec, [[STOP_SEC + 0.3, 'cheer']]),
    sweat: getProgress(timeSec, RUN_SEC + 0.6, 0.5),
    drawHeld: () =>
      drawArt(context, 'labs/rice-ball', { ...riceBall, width: 110 * Math.sqrt(remainder) }),
  });
  drawFoodEnergy(frame);
  drawEnergyChain(frame, [
    [FARM_SEC + 0.3, '빛', 'light'],
    [FARM_SEC + 2, '화학', 'chemical'],
    [RUN_SEC + 0.2, '운동', 'kinetic'],
    [RUN_SEC + 1.2, '열', 'thermal', '+'],
  ]);
}

export const BACK_TO_THE_SUN: Chapter = {
  title: '거꾸로 따라가면',
  lines: [
    { speaker: 'degul', text: '물은 누가 올려놓았죠?' },
    { speaker: 'owl', text: '태양이 증발시킨 물이 비로 내렸어요.' },
    { speaker: 'owl', text: '벼는 햇빛을 화학 에너지로 저장해요.', atSec: FARM_SEC },
    { speaker: 'jjirit', text: '밥의 에너지는 운동 에너지와 열에너지가 돼요.' },
  ],
  sounds: [
    { name: 'rise', atSec: VAPOR_SEC },
    { name: 'pour', atSec: RAIN_SEC },
    { name: 'sparkle', atSec: FARM_SEC + 1.8 },
    { name: 'pop', atSec: EAT_SEC + 0.2 },
    { name: 'steps', atSec: RUN_SEC },
  ],
  durationSec: 16.5,
  stillSec: 10.4,
  draw(frame) {
    drawShots(frame, [
      [0, drawWaterCycle],
      [FARM_SEC, drawFarm],
    ]);
  },
};
