import {
  animateHops,
  animateValue,
  animateWalk,
  blendGestures,
  type Chapter,
  COLORS,
  drawArt,
  drawArtPart,
  drawConfetti,
  drawDegul,
  drawGlow,
  drawGroundShadow,
  drawGroup,
  drawHeadline,
  drawOwl,
  type Frame,
  getProgress,
  mixValues,
  type Point,
} from '../../../scripts/video';
import { drawBlockJourney } from '../shared/blockJourney';
import { drawVillage, GROUND_Y, HOMES_ART } from './village';

const HOME = { x: 640, y: GROUND_Y - 6 };
const SWITCH = { x: 672, y: 450 };
const SPARE_LAMP = { x: 900, y: 316 };
/** Relative to `HOME`. */
const SPARE_ROOM_CORNERS = [
  { x: 78, y: 0 },
  { x: 78, y: -424 },
  { x: 480, y: -340 },
  { x: 480, y: 0 },
];
const SWITCH_SEC = 8.6;

function drawCeilingLamp(frame: Frame, lamp: Point, brightness: number): void {
  const placement = { ...lamp, width: 130, rotation: Math.PI };
  drawGlow(frame, {
    x: lamp.x,
    y: lamp.y + 16,
    radius: 120,
    color: '#FFFFFF',
    opacity: brightness,
  });
  drawArt(frame.context, 'video/props/lamp-off', placement);
  drawArt(frame.context, 'props/bulb', { ...placement, opacity: brightness });
}

function drawSpareRoom(frame: Frame): void {
  const darkness = getProgress(frame.timeSec, SWITCH_SEC, 0.2);
  drawCeilingLamp(frame, SPARE_LAMP, 1 - darkness);
  drawGroup(frame, { ...HOME, opacity: 0.62 * darkness }, () => {
    const { context } = frame;
    context.fillStyle = COLORS.text;
    context.beginPath();
    SPARE_ROOM_CORNERS.forEach(({ x, y }) => context.lineTo(x, y));
    context.fill();
  });
}

export const SUMMARY: Chapter = {
  title: '그래서 아껴 써요',
  lines: [
    { speaker: 'owl', text: '에너지는 사라지지 않지만, 쓰기 어려워져요.' },
    { speaker: 'owl', text: '그래서 아껴 써요.' },
    { speaker: 'degul', text: '빈방의 불을 끄는 것도 절약이에요!' },
  ],
  durationSec: 12.6,
  sounds: [
    { name: 'steps', atSec: 6.8 },
    { name: 'tap', atSec: SWITCH_SEC },
    { name: 'celebrate', atSec: SWITCH_SEC + 1.2 },
  ],
  stillSec: 8,
  draw(frame) {
    const { context, timeSec } = frame;
    const savingSec = frame.getLineStart(1);
    const cheerSec = SWITCH_SEC + 1.2;
    const knob = {
      x: SWITCH.x,
      y: SWITCH.y + mixValues(-13, 13, getProgress(timeSec, SWITCH_SEC - 0.1, 0.2)),
    };
    const reach = animateValue(timeSec, [
      [7.6, 0],
      [8, 1],
      [SWITCH_SEC + 0.4, 1],
      [SWITCH_SEC + 0.8, 0],
    ]);
    const floorY = HOME.y - 4;
    drawVillage(frame);
    drawGroundShadow(frame, { x: HOME.x, y: GROUND_Y + 14, width: 1050 });
    drawArtPart(context, HOMES_ART, 'big-rooms', HOME);
    drawCeilingLamp(frame, { x: 410, y: 292 }, 1);
    drawSpareRoom(frame);
    drawArtPart(context, HOMES_ART, 'big-house', HOME);
    drawArtPart(context, HOMES_ART, 'switch-plate', SWITCH);
    drawArtPart(context, HOMES_ART, 'switch-knob', knob);
    drawOwl(frame, {
      x: 266,
      y: floorY,
      size: 210,
      hasWand: false,
      facing: 0.5,
      target: SPARE_LAMP,
      gesture: blendGestures(timeSec, [
        [0.4, 'present'],
        [savingSec, 'rest'],
        [cheerSec, 'cheer'],
      ]),
    });
    drawDegul(frame, {
      ...animateWalk(timeSec, [
        [6.8, 470],
        [7.6, 520],
      ]),
      ...animateHops(timeSec, [cheerSec + 0.3, cheerSec + 1.2], 36),
      y: floorY,
      size: 230,
      facing: animateValue(timeSec, [
        [SWITCH_SEC + 0.8, 1],
        [cheerSec, 0],
      ]),
      rightHand: { ...knob, shape: 'point', weight: reach },
      gesture: blendGestures(timeSec, [
        [2, 'think'],
        [savingSec + 1, 'rest'],
        [cheerSec, 'cheer'],
      ]),
    });
    for (let index = 0; index < 6; index++) {
      const departSec = 0.4 + 1.4 * index;
      drawBlockJourney(
        frame,
        [
          [departSec, { x: SPARE_LAMP.x, y: 230 }, 'electrical'],
          [departSec + 0.6, SPARE_LAMP, 'electrical'],
          [departSec + 1.3, { x: 1010, y: 420 }, 'light'],
          [departSec + 3, { x: 1180 + 56 * (index % 2), y: 130 + 62 * index }, 'thermal'],
        ],
        { size: 52, fromSec: departSec },
      );
    }
    drawHeadline(frame, '사라지지 않지만 쓰기 어려워요', { toSec: savingSec });
    drawHeadline(frame, '아껴 써요, 에너지 절약!', { tone: 'highlight', fromSec: savingSec });
    drawConfetti(frame, cheerSec);
  },
};
