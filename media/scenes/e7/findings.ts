import {
  animateValue,
  applyCamera,
  blendGestures,
  type Chapter,
  CLAY_COLORS,
  drawBlock,
  drawClay,
  drawGroup,
  drawHeadline,
  drawLabel,
  drawSetting,
  drawShots,
  drawSlowMotionTag,
  drawStepBanner,
  drawStroke,
  type Frame,
  getProgress,
  getPulse,
  getWave,
  listArcPoints,
  mixValues,
} from '../../../scripts/video';
import {
  BOWL,
  drawBowl,
  drawHeldSpoon,
  drawHeldTray,
  drawSalt,
  drawStriking,
  drawWatcher,
  listStrikeSounds,
  SALT,
  type Strike,
  TRAY,
} from './apparatus';

const SOFT_SEC = 4.2;
const HARD_SEC = 7.2;
const CLOSE_UP = { x: 680, y: 392, zoom: 1.16 };
const STRIKES: readonly Strike[] = [
  ...[0.8, 1.8, 2.8].map(atSec => ({ atSec, strength: 0.8 })),
  ...[5.2, 6.2].map(atSec => ({ atSec, strength: 0.25 })),
  ...[7.9, 9, 10.1].map(atSec => ({ atSec, strength: 1 })),
];

function drawCloseUpShot(frame: Frame): void {
  applyCamera(frame, CLOSE_UP);
  drawSetting(frame, 'kitchen');
  drawStriking(frame, STRIKES);
  drawHeadline(frame, '건드리지 않아도 톡톡!', { tone: 'highlight' });
}

function drawComparisonShot(frame: Frame): void {
  const label = { x: BOWL.x, y: 186 };
  drawSetting(frame, 'kitchen');
  drawWatcher(frame, { gesture: blendGestures(frame.timeSec, [[HARD_SEC + 0.8, 'cheer']]) });
  drawStriking(frame, STRIKES);
  drawStepBanner(frame, 5, '약하게, 세게 치며 비교해요', { fromSec: SOFT_SEC });
  drawLabel(frame, { ...label, text: '약하게 → 조금', fromSec: SOFT_SEC + 0.6, toSec: HARD_SEC });
  drawLabel(frame, { ...label, text: '세게 → 높이', tone: 'sound', fromSec: HARD_SEC });
}

export const RESULT: Chapter = {
  title: '결과',
  durationSec: 11,
  lines: [
    { speaker: 'degul', text: '건드리지 않았는데 소금이 튀어요!' },
    { speaker: 'jjirit', text: '약하게 치면 조금 튀어요.', atSec: SOFT_SEC + 0.2 },
    { speaker: 'jjirit', text: '세게 치면 더 높이 튀어요!', atSec: HARD_SEC + 0.2 },
  ],
  sounds: listStrikeSounds(STRIKES),
  draw: frame =>
    drawShots(frame, [
      [0, drawCloseUpShot],
      [SOFT_SEC, drawComparisonShot],
    ]),
};

const SLOW_STRIKE_SEC = 1;
const WAVE = { pixelsPerSec: 80, periodSec: 1.5, amplitude: 13 };
const AIR = {
  right: TRAY.x - TRAY.halfWidth - 24,
  top: 262,
  columnCount: 8,
  rowCount: 6,
  pitch: 28,
  rowPitch: 34,
};
const AIR_PARTICLE = `<g data-clay="gloss 8"><circle r="8" fill="#19B5C8"/></g>`;
const ARRIVAL_SEC = 4.6;
const SLOW_SALT = { ...SALT, gravity: 420 };
const SLOW_IMPULSES = [0, 2, 4].map(index => ({
  atSec: ARRIVAL_SEC + index * WAVE.periodSec,
  height: 100,
}));

/** Returns the displacement of a longitudinal wave at `distance` from the tray. */
function getDisplacement(timeSec: number, distance: number): number {
  const localSec = Math.max(0, timeSec - SLOW_STRIKE_SEC - distance / WAVE.pixelsPerSec);
  return -WAVE.amplitude * getWave(localSec, WAVE.periodSec);
}

/** The particles vibrate in place. Only the pattern travels to the bowl. */
function drawAir(frame: Frame): void {
  for (let column = 0; column < AIR.columnCount; column++) {
    const distance = column * AIR.pitch;
    for (let row = 0; row < AIR.rowCount; row++) {
      drawClay(frame.context, AIR_PARTICLE, {
        x: AIR.right - distance + getDisplacement(frame.timeSec, distance),
        y: AIR.top + row * AIR.rowPitch,
      });
    }
  }
}

function drawFilmRipples(frame: Frame): void {
  const { context, timeSec } = frame;
  const phase = (Math.max(0, timeSec - ARRIVAL_SEC) / WAVE.periodSec) % 1;
  drawGroup(frame, { ...BOWL, opacity: getPulse(phase, 0, 1) }, () => {
    context.scale(1, 0.29);
    for (const radius of [100 * phase, 100 * phase + 100]) {
      drawStroke(frame, {
        points: listArcPoints({ x: 0, y: 0 }, radius, 0, 2 * Math.PI),
        color: CLAY_COLORS.sky,
        width: 16,
      });
    }
  });
}

export const PRINCIPLE: Chapter = {
  title: '원리',
  durationSec: 12.6,
  lines: [
    { speaker: 'owl', text: '쟁반이 떨리면 둘레의 공기도 떨려요.' },
    { speaker: 'owl', text: '그 떨림이 랩에 전해져 소금이 튀어요.' },
    { speaker: 'jjirit', text: '소리가 에너지를 옮긴 거예요!' },
  ],
  sounds: [
    { name: 'clang', atSec: SLOW_STRIKE_SEC },
    { name: 'shake', atSec: ARRIVAL_SEC },
    { name: 'star', lineIndex: 2, atSec: 0.4 },
  ],
  draw(frame) {
    const { timeSec } = frame;
    const verdictSec = frame.getLineStart(2);
    const backswing = animateValue(timeSec, [
      [0.2, 0.9],
      [SLOW_STRIKE_SEC, 0, 'in'],
      [SLOW_STRIKE_SEC + 1, 0.6, 'out'],
    ]);
    drawSetting(frame, 'kitchen');
    drawWatcher(frame, { gesture: blendGestures(timeSec, [[verdictSec, 'cheer']]) });
    drawBowl(frame);
    drawFilmRipples(frame);
    drawAir(frame);
    drawSalt(frame, SLOW_IMPULSES, SLOW_SALT);
    drawHeldTray(frame, TRAY.x, getDisplacement(timeSec, 0));
    drawHeldSpoon(frame, backswing);
    const transfer = getProgress(timeSec, verdictSec + 0.8, 2);
    drawBlock(frame, {
      x: mixValues(TRAY.x - 90, BOWL.x, transfer),
      y: 208,
      kind: 'sound',
      nextKind: 'kinetic',
      changeProgress: getProgress(timeSec, verdictSec + 2.8, 0.5),
      fromSec: verdictSec + 0.4,
    });
    drawSlowMotionTag(frame, { fromSec: 0.3 });
    drawLabel(frame, {
      text: '공기',
      tone: 'sound',
      x: 720,
      y: 196,
      fromSec: 2.2,
      toSec: verdictSec,
    });
    drawHeadline(frame, '쟁반 → 공기', { toSec: ARRIVAL_SEC });
    drawHeadline(frame, '쟁반 → 공기 → 랩 → 소금', { fromSec: ARRIVAL_SEC, toSec: verdictSec });
    drawHeadline(frame, '소리가 에너지를 옮겨요', { tone: 'sound', fromSec: verdictSec });
  },
};
