import {
  animateValue,
  type Chapter,
  DIRECTIONS,
  drawArrow,
  drawArt,
  drawBlocks,
  drawFormula,
  drawGroup,
  drawHeadline,
  drawJjirit,
  drawLabel,
  drawSlowMotionTag,
  type Frame,
  FRAME_WIDTH,
  type Point,
} from '../../../scripts/video';
import { CLOSE_PAD, drawCloseField } from './field';
import { APEX_HEIGHT, APEX_TIME, drawFlight, getFlightHeight } from './flight';

const REPLAY_PAD = { ...CLOSE_PAD, scale: 0.84 };
const REPLAY = { launchSec: 0.5, burnoutSec: 7.1, apexSec: 11.3 };
const REACTION_SEC = 4.4;
/** The camera starts to follow the rocket above this height, in pixels. */
const FOLLOW_HEIGHT = 140;
const SKY_COLOR = '#8FD3FC';
const HIGH_SKY_COLOR = '#2F9BF2';
const SKY_OVERLAP = 90;
const SKY_CLOUDS = [
  { x: 1130, y: -130, width: 300 },
  { x: 180, y: -230, width: 260 },
  { x: 1160, y: -350, width: 240 },
  { x: 620, y: -250, width: 330 },
  { x: 1090, y: -560, width: 200 },
];
const BLOCK_COUNT = 6;

/** Continues the background upwards, above y = 0. */
function drawHighSky({ context }: Frame): void {
  const blend = context.createLinearGradient(0, -APEX_HEIGHT, 0, SKY_OVERLAP);
  blend.addColorStop(0, HIGH_SKY_COLOR);
  blend.addColorStop(APEX_HEIGHT / (APEX_HEIGHT + SKY_OVERLAP), SKY_COLOR);
  blend.addColorStop(1, `${SKY_COLOR}00`);
  context.fillStyle = blend;
  context.fillRect(0, -APEX_HEIGHT, FRAME_WIDTH, APEX_HEIGHT + SKY_OVERLAP);
  SKY_CLOUDS.forEach(cloud => drawArt(context, 'video/props/cloud', cloud));
}

function drawThrustArrows(frame: Frame, rocket: Point): void {
  const x = rocket.x - 130;
  const toSec = REPLAY.burnoutSec;
  drawArrow(frame, { x, y: rocket.y - 10, angle: DIRECTIONS.up, length: 140, fromSec: 2.6, toSec });
  drawArrow(frame, {
    x,
    y: rocket.y + 40,
    angle: DIRECTIONS.down,
    length: 140,
    fromSec: 1.4,
    toSec,
  });
  drawLabel(frame, {
    text: '병은 위로',
    tone: 'force',
    x: x - 190,
    y: rocket.y - 60,
    fromSec: 2.6,
    toSec,
  });
  drawLabel(frame, {
    text: '식초는 아래로',
    tone: 'force',
    x: x - 230,
    y: rocket.y + 100,
    fromSec: 1.4,
    toSec,
  });
  drawLabel(frame, {
    text: '눌린 기체',
    tone: 'highlight',
    x: rocket.x + 260,
    y: rocket.y - 70,
    target: { x: rocket.x + 10, y: rocket.y - 70 },
    fromSec: 0.4,
    toSec,
  });
}

export const PRINCIPLE: Chapter = {
  title: '원리: 작용 반작용',
  lines: [
    { speaker: 'adult', text: '눌린 기체가 식초는 아래로, 병은 위로 밀어요.' },
    { speaker: 'adult', text: '작용 반작용이에요.' },
    { speaker: 'jjirit', text: '올라가며 운동 에너지가 위치 에너지로 바뀌어요.' },
  ],
  sounds: [
    { name: 'whoosh', atSec: REPLAY.launchSec },
    { name: 'rise', atSec: REPLAY.burnoutSec },
    { name: 'sparkle', atSec: REPLAY.apexSec },
  ],
  draw(frame) {
    const { timeSec } = frame;
    const { launchSec, burnoutSec, apexSec } = REPLAY;
    const time = animateValue(timeSec, [
      [launchSec, 0],
      [burnoutSec, 1, 'linear'],
      [apexSec, APEX_TIME, 'linear'],
    ]);
    const height = getFlightHeight(time);
    const cameraLift = Math.max(0, height * REPLAY_PAD.scale - FOLLOW_HEIGHT);
    drawGroup(frame, { y: cameraLift }, () => {
      drawCloseField(frame);
      drawHighSky(frame);
      drawThrustArrows(frame, drawFlight(frame, REPLAY_PAD, time));
    });
    const potential = (BLOCK_COUNT * height) / APEX_HEIGHT;
    drawBlocks(frame, {
      x: 380,
      y: 310,
      slotCount: BLOCK_COUNT,
      amounts: [
        ['potential', potential],
        ['kinetic', BLOCK_COUNT - potential],
      ],
      fromSec: burnoutSec,
    });
    drawJjirit(frame, {
      x: animateValue(timeSec, [
        [burnoutSec - 0.3, -200],
        [burnoutSec + 0.4, 380, 'out'],
      ]),
      y: 660,
      facing: 0.5,
      hasGoggles: true,
      hasShadow: false,
      gesture: 'present',
    });
    drawSlowMotionTag(frame);
    drawHeadline(frame, '눌린 기체가 양쪽으로 밀어요', { toSec: REACTION_SEC });
    drawHeadline(frame, '로켓과 식초가 서로 미는 작용 반작용', {
      fromSec: REACTION_SEC,
      toSec: burnoutSec,
    });
    drawFormula(frame, {
      terms: [
        { text: '기체가 한 일', tone: 'work' },
        '→',
        { text: '운동 에너지', tone: 'kinetic' },
        '→',
        { text: '위치 에너지', tone: 'potential' },
      ],
      fontSize: 52,
      y: 76,
      fromSec: burnoutSec,
    });
  },
};
