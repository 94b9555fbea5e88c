import {
  animateFields,
  animateValue,
  applyCamera,
  blendGestures,
  type Chapter,
  COLORS,
  drawArtPart,
  drawBlocks,
  drawDegul,
  drawDisc,
  drawFormula,
  drawGuideLine,
  drawHand,
  drawHeadline,
  drawLabel,
  drawShots,
  drawSlowMotionTag,
  drawTag,
  type Frame,
  getProgress,
  getWave,
} from '../../../scripts/video';
import {
  ART,
  drawHangingSock,
  drawRoom,
  drawStartLevel,
  drawSwing,
  getEnergyFractions,
  getSockPosition,
  getSwingState,
  PIVOT,
  RELEASE_ANGLE,
  RETURN_TIMES,
  START_Y,
  WATCHER,
} from './pendulum';

const CLOSE_SHOT = { x: 660, y: 358, zoom: 1.25 };
const FIRST_RETURN_SEC = 2.2;
const RESUME_SEC = 3.6;
const LEVEL_LABEL_X = 1040;
const BLOCK_COUNT = 10;
const HEAT_SEC = 5;
const SETTLED_SEC = 9.8;
const REMOVE_SEC = 11.2;

/** Marks every peak up to `swingSec`, and draws a level line through the latest one. */
function drawReturnLevels(frame: Frame, swingSec: number): void {
  const peaks = RETURN_TIMES.filter(returnSec => returnSec <= swingSec).map(returnSec =>
    getSockPosition(getSwingState(returnSec).angle),
  );
  const latestPeak = peaks.at(-1);
  if (!latestPeak) {
    return;
  }
  const { y } = latestPeak;
  const fromSec = FIRST_RETURN_SEC;
  drawGuideLine(frame, { from: latestPeak, to: { x: 985, y }, color: COLORS.distance, fromSec });
  for (const peak of peaks) {
    drawDisc(frame, { ...peak, radius: 12, color: COLORS.surface });
    drawDisc(frame, { ...peak, radius: 9, color: COLORS.distance });
  }
  drawLabel(frame, { text: '돌아온 높이', tone: 'distance', x: LEVEL_LABEL_X, y: y + 42, fromSec });
}

export const RESULT: Chapter = {
  title: '결과',
  lines: [
    { speaker: 'degul', text: '처음보다 조금 낮게 올라가요.' },
    { speaker: 'degul', text: '돌아올 때마다 점점 낮아져요.', atSec: RESUME_SEC + 0.6 },
  ],
  durationSec: 8.6,
  sounds: [
    { name: 'whoosh', atSec: 0.5 },
    { name: 'correct', atSec: FIRST_RETURN_SEC },
    ...RETURN_TIMES.slice(1, 4).map(returnSec => ({
      name: 'tap' as const,
      atSec: RESUME_SEC + returnSec - RETURN_TIMES[0]!,
    })),
  ],
  draw(frame) {
    const { timeSec } = frame;
    const swingSec =
      RETURN_TIMES[0]! * getProgress(timeSec, 0.4, FIRST_RETURN_SEC - 0.4, 'linear') +
      Math.max(0, timeSec - RESUME_SEC);
    applyCamera(frame, CLOSE_SHOT);
    drawRoom(frame);
    drawArtPart(frame.context, ART, 'tied-sock', {
      ...getSockPosition(RELEASE_ANGLE),
      rotation: RELEASE_ANGLE,
      scale: 1.1,
      opacity: 0.35,
    });
    drawSwing(frame, getSwingState(swingSec).angle);
    drawStartLevel(frame);
    drawReturnLevels(frame, swingSec);
    drawLabel(frame, { text: '처음 높이', x: LEVEL_LABEL_X, y: START_Y - 40 });
    drawTag(frame, '멈춘 화면', { fromSec: FIRST_RETURN_SEC, toSec: RESUME_SEC + 0.2 });
    drawHeadline(frame, '처음보다 조금 낮아요', { toSec: RESUME_SEC + 0.6 });
    drawHeadline(frame, '점점 낮아져요', { tone: 'highlight', fromSec: RESUME_SEC + 0.6 });
  },
};

function drawEnergyExchange(frame: Frame): void {
  const { timeSec } = frame;
  const state = getSwingState(
    animateValue(timeSec, [
      [0.5, 0],
      [HEAT_SEC, RETURN_TIMES[0]! / 2, 'linear'],
      [SETTLED_SEC + 1, 6.5, 'linear'],
    ]),
  );
  const { potential, kinetic } = getEnergyFractions(state);
  drawRoom(frame);
  drawStartLevel(frame);
  drawSwing(frame, state.angle);
  drawDegul(frame, { ...WATCHER, lookAt: getSockPosition(state.angle) });
  drawBlocks(frame, {
    x: 1140,
    y: 400,
    slotCount: BLOCK_COUNT,
    columnCount: 2,
    amounts: [
      ['potential', BLOCK_COUNT * potential],
      ['kinetic', BLOCK_COUNT * kinetic],
      ['thermal', BLOCK_COUNT * (1 - potential - kinetic)],
    ],
  });
  drawFormula(frame, {
    terms: [
      { text: '위치 에너지', tone: 'potential' },
      '↔',
      { text: '운동 에너지', tone: 'kinetic' },
    ],
    y: 74,
    fontSize: 54,
    fromSec: 0.2,
    toSec: HEAT_SEC,
  });
  drawSlowMotionTag(frame, { toSec: HEAT_SEC });
  drawHeadline(frame, '일부는 열에너지로', {
    tone: 'thermal',
    fromSec: HEAT_SEC,
    toSec: SETTLED_SEC,
  });
}

function drawRemoval(frame: Frame): void {
  const { context, timeSec } = frame;
  const top = animateFields(timeSec, [
    [REMOVE_SEC, PIVOT],
    [REMOVE_SEC + 1.8, { x: 1460, y: 186 }],
  ]);
  const reach = 700 * (1 - getProgress(timeSec, SETTLED_SEC + 0.2, 0.9));
  drawRoom(frame);
  drawHangingSock(frame, 0.08 * getWave(Math.max(0, timeSec - REMOVE_SEC), 1.4), top);
  drawArtPart(context, ART, 'tape', top);
  drawHand(context, {
    x: top.x + 30 + reach,
    y: top.y - 20,
    owner: 'scientist',
    size: 100,
    shape: 'pinch',
    armAngle: 0.1,
  });
  drawDegul(frame, { ...WATCHER, gesture: blendGestures(timeSec, [[REMOVE_SEC + 0.4, 'wave']]) });
  drawHeadline(frame, '끝나면 바로 떼어 내요', { fromSec: SETTLED_SEC });
}

export const PRINCIPLE: Chapter = {
  title: '원리',
  lines: [
    { speaker: 'adult', text: '위치 에너지와 운동 에너지가 서로 바뀌어요.' },
    { speaker: 'adult', text: '공기의 저항과 마찰로 일부는 열에너지가 돼요.' },
    { speaker: 'adult', text: '끝나면 그네는 어른이 떼어 내요.' },
  ],
  sounds: [
    { name: 'pop', atSec: 0.3 },
    { name: 'bell', atSec: HEAT_SEC },
    { name: 'snip', atSec: REMOVE_SEC },
  ],
  draw(frame) {
    drawShots(frame, [
      [0, drawEnergyExchange],
      [SETTLED_SEC, drawRemoval],
    ]);
  },
};
