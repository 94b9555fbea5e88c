import {
  animateFields,
  blendGestures,
  type Chapter,
  COLORS,
  drawArtPart,
  drawBlock,
  drawBlockTray,
  drawDegul,
  drawDisc,
  drawGlow,
  drawGroup,
  drawHeadline,
  drawJjirit,
  drawLabel,
  drawOwl,
  drawText,
  ENERGY_COLORS,
  type Frame,
  getPopScale,
  getProgress,
  getPulse,
  getSlotPosition,
  selectStep,
} from '../../../scripts/video';
import { DEGUL_SIZE, OWL, STOP_X, TRAY } from './rolling';
import { drawVillage, GROUND_Y, MACHINES_ART } from './village';

const WARMTH_COLOR = '#FF9A5C';
const COUNT_SEC = 8.2;
const COUNT_INTERVAL_SEC = 0.16;
/** Where and when the search finds each block: in the ground, in the ball and in the air. */
const FINDS = [
  ...[250, 360, 470, 580, 690].map((x, index) => ({
    x,
    y: GROUND_Y - 6,
    atSec: 0.6 + 0.33 * index,
  })),
  { x: STOP_X - 112, y: 452, atSec: 2.5 },
  { x: STOP_X + 112, y: 452, atSec: 2.7 },
  { x: 690, y: 340, atSec: 3.4 },
  { x: 570, y: 390, atSec: 3.8 },
  { x: 450, y: 330, atSec: 4.2 },
];

function drawSearcher(frame: Frame): void {
  const { timeSec } = frame;
  const path = animateFields(timeSec, [
    [0.3, { x: 110, jump: 0, lensAngle: 0.9 }],
    [2.2, { x: 580, jump: 0, lensAngle: 0.9 }, 'linear'],
    [2.7, { x: 590, jump: 0, lensAngle: 0 }],
    [3.3, { x: 480, jump: 70, lensAngle: -0.6 }],
    [4.3, { x: 240, jump: 70, lensAngle: -0.6 }],
    [5.2, { x: 120, jump: 0, lensAngle: -0.9 }],
  ]);
  drawJjirit(frame, {
    x: path.x,
    y: GROUND_Y - 30,
    jump: path.jump,
    facing: 0.7,
    rightHand: { x: path.x + 116, y: GROUND_Y - 130 - path.jump },
    drawHeld: ({ rightHand }) =>
      drawArtPart(frame.context, MACHINES_ART, 'magnifier', {
        ...rightHand,
        rotation: path.lensAngle,
      }),
  });
}

export const FINDING_THE_BLOCKS: Chapter = {
  title: '블록을 찾아라',
  lines: [
    { speaker: 'jjirit', text: '찾았다! 바닥도 공도 공기도 조금 따뜻해요.' },
    { speaker: 'jjirit', text: '열에너지로 바뀌어 흩어진 거예요.' },
    { speaker: 'degul', text: '모두 세면 10개, 처음과 같아요!' },
  ],
  durationSec: 12.8,
  sounds: [
    ...FINDS.map(({ atSec }) => ({ name: 'pop' as const, atSec })),
    { name: 'rise', atSec: COUNT_SEC },
    { name: 'correct', atSec: 10.4 },
  ],
  stillSec: 7,
  draw(frame) {
    const { timeSec } = frame;
    const spreadSec = frame.getLineStart(1);
    drawVillage(frame);
    FINDS.forEach(({ atSec, ...find }) =>
      drawGlow(frame, {
        ...find,
        radius: 84,
        color: WARMTH_COLOR,
        opacity: 0.8 * getProgress(timeSec, atSec, 0.4),
      }),
    );
    drawDegul(frame, {
      x: STOP_X,
      y: GROUND_Y,
      size: DEGUL_SIZE,
      facing: -0.4,
      gesture: blendGestures(timeSec, [[10.3, 'cheer']]),
      expression: selectStep(timeSec, [
        [0, 'think'],
        [2.4, 'surprised'],
        [spreadSec + 1, 'happy'],
      ]),
    });
    drawOwl(frame, { ...OWL, gesture: blendGestures(timeSec, [[10.4, 'cheer']]) });
    drawSearcher(frame);
    drawBlockTray(frame, TRAY);
    // The blocks stay where they were found; the tray only tallies them.
    FINDS.forEach(({ atSec, ...find }, index) => {
      const tallySec = COUNT_SEC + COUNT_INTERVAL_SEC * index;
      const size = TRAY.size * (1 + 0.35 * getPulse(timeSec, tallySec, 0.3));
      drawBlock(frame, { ...find, kind: 'thermal', size, fromSec: atSec });
      drawGroup(
        frame,
        { ...getSlotPosition(TRAY, index), scale: getPopScale(frame, { fromSec: tallySec }) },
        () => {
          drawDisc(frame, { x: 0, y: 0, radius: 32, color: ENERGY_COLORS.thermal });
          drawText(frame, { text: `${index + 1}`, color: COLORS.textInverse });
        },
      );
    });
    drawLabel(frame, { text: '바닥', x: 470, y: 520, fromSec: spreadSec, toSec: COUNT_SEC });
    drawLabel(frame, {
      text: '공',
      x: STOP_X + 190,
      y: 304,
      target: { x: STOP_X + 80, y: 430 },
      fromSec: spreadSec + 0.2,
      toSec: COUNT_SEC,
    });
    drawLabel(frame, { text: '공기', x: 570, y: 302, fromSec: spreadSec + 0.4, toSec: COUNT_SEC });
    drawHeadline(frame, '아주 조금 따뜻해요', { toSec: spreadSec });
    drawHeadline(frame, '열에너지로 흩어졌어요', {
      tone: 'thermal',
      fromSec: spreadSec,
      toSec: COUNT_SEC + 1.4,
    });
    drawHeadline(frame, '전체 양은 그대로!', { tone: 'highlight', fromSec: COUNT_SEC + 1.4 });
  },
};
