import {
  animateFields,
  animateValue,
  animateWalk,
  blendGestures,
  type Chapter,
  clampValue,
  CLAY_COLORS,
  COLORS,
  drawArtPart,
  drawDegul,
  drawDisc,
  drawDistanceLine,
  drawGroundShadow,
  drawGroup,
  drawGuideLine,
  drawHand,
  drawLabel,
  drawSetting,
  drawSparkles,
  drawStepBanner,
  drawStroke,
  type Frame,
  getNoise,
  getProgress,
  getWave,
  GROUND_LEVELS,
  mixValues,
} from '../../../scripts/video';
import {
  ART,
  drawHangingSock,
  drawHolder,
  drawRoom,
  drawStartLevel,
  FLOOR_Y,
  getGrip,
  getSwingState,
  HOLDER_X,
  PIVOT,
  RELEASE_ANGLE,
  REST_Y,
  START_Y,
  STRING_COLOR,
  WATCHER,
} from './pendulum';

const SOCK = { x: 620, y: 490, scale: 2.2 };
const NECK = { x: SOCK.x, y: SOCK.y - 46 * SOCK.scale };
const POUR_SEC = 0.9;
const POURED_SEC = 2.4;
const TIE_SEC = 3.4;
const TAPE_SEC = 2.6;
const RELEASE_SEC = 7;
const GRAIN_COUNT = 60;
const RULER_X = 850;

function drawRicePour(frame: Frame): void {
  const { context, timeSec } = frame;
  const cup = animateFields(timeSec, [
    [0.2, { x: 900, y: 330, rotation: 0 }],
    [POUR_SEC, { x: 722, y: 200, rotation: -1.75 }],
    [POURED_SEC, { x: 716, y: 196, rotation: -2 }],
    [TIE_SEC - 0.2, { x: 1460, y: 300, rotation: 0 }],
  ]);
  for (let index = 0; index < GRAIN_COUNT; index++) {
    const fall = getProgress(
      timeSec,
      mixValues(POUR_SEC, POURED_SEC - 0.3, index / GRAIN_COUNT),
      0.3,
      'linear',
    );
    if (fall > 0 && fall < 1) {
      const grain = {
        x: mixValues(664, 600 + 44 * getNoise(index), fall),
        y: mixValues(258, 300, fall ** 2),
      };
      drawDisc(frame, { ...grain, radius: 9, color: CLAY_COLORS.woodShade });
      drawDisc(frame, { ...grain, radius: 7, color: COLORS.surface });
    }
  }
  drawArtPart(context, ART, 'rice-heap', {
    ...cup,
    opacity: 1 - getProgress(timeSec, POUR_SEC - 0.2, 0.4),
  });
  drawArtPart(context, ART, 'rice-cup', cup);
  drawArtPart(context, ART, 'rice-fill', {
    ...cup,
    opacity: 1 - getProgress(timeSec, POUR_SEC, POURED_SEC - POUR_SEC),
  });
  drawHand(context, { x: cup.x + 44, y: cup.y, shape: 'grip', armAngle: 0.15, size: 130 });
}

export const FILLING: Chapter = {
  title: '쌀 넣고 묶기',
  lines: [{ speaker: 'degul', text: '양말에 쌀을 넣고 실로 입구를 꼭 묶어요.' }],
  durationSec: 6,
  sounds: [
    { name: 'shake', atSec: POUR_SEC },
    { name: 'pop', atSec: TIE_SEC + 0.7 },
  ],
  draw(frame) {
    const { context, timeSec } = frame;
    const fullness = mixValues(0.72, 1, getProgress(timeSec, POUR_SEC, POURED_SEC - POUR_SEC));
    const tightness = getProgress(timeSec, TIE_SEC + 0.5, 0.25);
    const pull = getProgress(timeSec, TIE_SEC + 0.3, 0.8);
    const leftHand = {
      x: NECK.x - mixValues(52, 230, pull),
      y: NECK.y - 50 * (1 - getProgress(timeSec, TIE_SEC - 0.4, 0.4)),
    };
    const rightHand = {
      x: animateValue(timeSec, [
        [TIE_SEC - 0.5, 1440],
        [TIE_SEC + 0.2, NECK.x + 80],
        [TIE_SEC + 1.1, NECK.x + 280],
      ]),
      y: NECK.y,
    };
    drawSetting(frame, 'kitchen');
    drawGroundShadow(frame, { x: SOCK.x, y: GROUND_LEVELS.kitchen, width: 230 * fullness });
    drawGroup(frame, SOCK, () => {
      context.scale(fullness, 1);
      drawArtPart(context, ART, 'open-sock', { opacity: 1 - tightness ** 2 });
      drawArtPart(context, ART, 'tied-sock', { opacity: tightness });
    });
    drawGroup(frame, { opacity: getProgress(timeSec, TIE_SEC + 0.1, 0.2) }, () =>
      drawStroke(frame, { points: [leftHand, NECK, rightHand], color: STRING_COLOR, width: 10 }),
    );
    drawRicePour(frame);
    drawHand(context, { ...leftHand, shape: 'grip', armAngle: Math.PI - 0.1, size: 130 });
    drawHand(context, { ...rightHand, shape: 'grip', armAngle: 0.15, size: 130 });
    drawSparkles(frame, { ...NECK, atSec: TIE_SEC + 1 });
    drawLabel(frame, { text: '쌀 100 g', tone: 'highlight', x: 900, y: 540, fromSec: POUR_SEC });
    drawStepBanner(frame, 1, '쌀을 넣고 꼭 묶어요');
  },
};

export const HANGING: Chapter = {
  title: '탁자에 매달기',
  lines: [{ speaker: 'adult', text: '어른이 실 끝을 탁자 가장자리에 단단히 붙여요.' }],
  durationSec: 5.6,
  sounds: [{ name: 'place', atSec: TAPE_SEC }],
  draw(frame) {
    const { context, timeSec } = frame;
    const stringTop = animateFields(timeSec, [
      [0, { x: PIVOT.x + 150, y: PIVOT.y + 20 }],
      [1.3, PIVOT],
    ]);
    const tape = animateFields(timeSec, [
      [1.3, { x: -120, y: PIVOT.y + 50 }],
      [TAPE_SEC, PIVOT],
    ]);
    const retreat = 900 * getProgress(timeSec, TAPE_SEC + 1.4, 0.9, 'in');
    const rubbing = 26 * getWave(clampValue(timeSec - TAPE_SEC, 0, 1.2), 0.6);
    const hand = { owner: 'scientist', size: 100 } as const;
    drawRoom(frame);
    drawDegul(frame, {
      ...WATCHER,
      lookAt: PIVOT,
      gesture: blendGestures(timeSec, [[TAPE_SEC + 1.6, 'thumbUp']]),
    });
    drawHangingSock(frame, -0.07 * Math.exp(-timeSec / 2) * getWave(timeSec, 1.4), stringTop);
    drawArtPart(context, ART, 'tape', tape);
    drawHand(context, {
      ...hand,
      x: stringTop.x + 2 + retreat,
      y: stringTop.y + 30,
      shape: retreat > 0 ? 'open' : 'pinch',
      armAngle: 0.1,
    });
    drawHand(context, {
      ...hand,
      x: tape.x - 24 + rubbing - retreat,
      y: tape.y - 24,
      shape: 'point',
      armAngle: Math.PI - 0.08,
    });
    drawLabel(frame, { text: '바닥에\n닿지 않게', x: 860, y: REST_Y - 20, fromSec: TAPE_SEC });
    drawStepBanner(frame, 2, '어른이 탁자에 붙여요');
  },
};

export const RELEASING: Chapter = {
  title: '들었다가 놓기',
  lines: [
    { speaker: 'degul', text: '실을 팽팽하게 당겨 15 cm 높이 들어요.' },
    { speaker: 'adult', text: '밀지 말고 가만히 놓아요.' },
  ],
  durationSec: 9.6,
  stillSec: 3.8,
  sounds: [
    { name: 'rise', atSec: 1 },
    { name: 'bell', atSec: 3.2 },
    { name: 'whoosh', atSec: RELEASE_SEC + 0.1 },
    { name: 'whoosh', atSec: RELEASE_SEC + 1.6 },
  ],
  draw(frame) {
    const { timeSec } = frame;
    const releaseLineSec = frame.getLineStart(1);
    const walk = animateWalk(timeSec, [
      [0.8, 450],
      [3, HOLDER_X],
      [RELEASE_SEC + 0.1, HOLDER_X],
      [RELEASE_SEC + 0.9, WATCHER.x],
    ]);
    const heldAngle = RELEASE_ANGLE * getProgress(timeSec, 0.8, 2.2);
    const isReleased = timeSec > RELEASE_SEC;
    drawRoom(frame);
    drawGroundShadow(frame, { x: RULER_X, y: FLOOR_Y, width: 70 });
    drawArtPart(frame.context, ART, 'ruler', {
      x: RULER_X,
      y: FLOOR_Y,
      opacity: 1 - getProgress(timeSec, releaseLineSec + 0.6, 0.3),
    });
    drawGuideLine(frame, {
      from: { x: 560, y: REST_Y },
      to: { x: 985, y: REST_Y },
      toSec: releaseLineSec + 0.9,
    });
    drawStartLevel(frame, { fromSec: 2.6 });
    drawDistanceLine(frame, {
      from: { x: 930, y: REST_Y },
      to: { x: 930, y: START_Y + 6 },
      fromSec: 2.6,
      toSec: releaseLineSec + 0.9,
    });
    drawHolder(frame, isReleased ? getSwingState(timeSec - RELEASE_SEC).angle : heldAngle, {
      ...walk,
      rightHand: {
        ...getGrip(heldAngle),
        shape: isReleased ? 'open' : 'grip',
        weight: 1 - getProgress(timeSec, RELEASE_SEC + 0.2, 0.5),
      },
    });
    drawLabel(frame, {
      text: '15 cm',
      tone: 'distance',
      x: 1090,
      y: (REST_Y + START_Y) / 2,
      fromSec: 3,
      toSec: releaseLineSec + 0.9,
    });
    drawStepBanner(frame, 3, '15 cm 더 높이 들어요', { toSec: releaseLineSec });
    drawStepBanner(frame, 4, '밀지 말고 놓아요', { fromSec: releaseLineSec });
  },
};
