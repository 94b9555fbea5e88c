import range from 'lodash-es/range';
import {
  animateFields,
  type Chapter,
  CLAY_COLORS,
  COLORS,
  drawAdult,
  drawArtPart,
  drawDegul,
  drawGroup,
  drawHand,
  drawLabel,
  drawSetting,
  drawShots,
  drawStepBanner,
  drawStroke,
  drawTimer,
  type Frame,
  getProgress,
  GROUND_LEVELS,
  mixPoints,
  mixValues,
  offsetPoint,
} from '../../../scripts/video';
import {
  ART,
  drawJar,
  drawMeasurement,
  drawTableTop,
  FIRST_READING_SEC,
  getShakingPose,
  HELD_JAR,
  JAR_SCALE,
  JARS,
  SAND_COLOR,
  SECOND_READING_SEC,
  SHAKEN_JAR,
  STARTING_LEVEL,
  TABLE_Y,
} from './jars';

const POUR_TIMES = [0.7, 3];
const POUR_SEC = 1.2;
const SPOUT_Y = 300;
const NOTEPAD = { x: 180, y: 560 };
const LID_SEC = 1;
const TAPE_SEC = 1.7;
const SOCK_SEC = 3.6;
const FLOOR_Y = GROUND_LEVELS.playroom + 16;
const SWAP_SEC = 4.2;

export const FILLING: Chapter = {
  title: '모래 담기',
  lines: [{ speaker: 'degul', text: '두 통에 모래를 100 mL씩 담아요.' }],
  durationSec: 5.2,
  sounds: POUR_TIMES.map(atSec => ({ name: 'shake', atSec })),
  draw(frame) {
    const { context, timeSec } = frame;
    const scoop = animateFields(
      timeSec,
      JARS.flatMap(({ x }, index) => {
        const pourSec = POUR_TIMES[index]!;
        return [
          [pourSec - 0.4, { x, y: SPOUT_Y - 70, rotation: 0 }],
          [pourSec, { x, y: SPOUT_Y, rotation: -0.9 }],
          [pourSec + POUR_SEC, { x, y: SPOUT_Y, rotation: -1.15 }],
        ] as const;
      }),
    );
    drawTableTop(frame);
    JARS.forEach((jar, index) => {
      const fill = getProgress(timeSec, POUR_TIMES[index]!, POUR_SEC, 'linear');
      drawJar(frame, { ...jar, fill });
      if (fill > 0 && fill < 1) {
        const stream = [
          { x: jar.x, y: SPOUT_Y },
          { x: jar.x - 6, y: TABLE_Y - 10 - 116 * fill },
        ];
        drawStroke(frame, { points: stream, color: SAND_COLOR, width: 20 });
        drawStroke(frame, {
          points: stream,
          color: CLAY_COLORS.woodShade,
          width: 6,
          dash: [1, 24],
          dashOffset: -500 * timeSec,
        });
      }
      drawLabel(frame, {
        text: '100 mL',
        tone: 'highlight',
        x: jar.x + (index === 0 ? -240 : 240),
        y: 500,
        fromSec: POUR_TIMES[index]! + 0.6,
      });
    });
    drawArtPart(context, ART, 'scoop', scoop);
    drawHand(context, {
      ...offsetPoint(scoop, { x: 166, y: 26 }, scoop.rotation),
      shape: 'grip',
      size: 120,
      armAngle: 0.1,
    });
    drawStepBanner(frame, 1, '모래를 똑같이 담아요');
  },
};

/** Degul's hand writes one line on the notepad after each reading. */
function drawNoteTaking(frame: Frame): void {
  const { context, timeSec } = frame;
  const getPenPoint = (rowIndex: number, progress: number) => ({
    x: NOTEPAD.x - 50 + 100 * progress,
    y: NOTEPAD.y - 18 + 28 * rowIndex + 6 * Math.sin(22 * progress),
  });
  const [first, second] = [FIRST_READING_SEC, SECOND_READING_SEC].map(atSec =>
    getProgress(timeSec, atSec, 0.9, 'linear'),
  ) as [number, number];
  drawArtPart(context, ART, 'notepad', NOTEPAD);
  [first, second].forEach((progress, rowIndex) => {
    const points = range(0, progress, 0.02).map(step => getPenPoint(rowIndex, step));
    drawStroke(frame, { points, color: COLORS.text, width: 4 });
  });
  const pen = mixPoints(
    getPenPoint(0, first),
    getPenPoint(1, second),
    getProgress(timeSec, 3.2, 0.6),
  );
  drawArtPart(context, ART, 'pencil', { ...pen, rotation: -1.9 });
  drawHand(context, {
    x: pen.x - 22,
    y: pen.y - 70,
    shape: 'grip',
    size: 100,
    armAngle: Math.PI + 0.2,
  });
}

export const MEASURING: Chapter = {
  title: '처음 온도 재기',
  lines: [{ speaker: 'degul', text: '어른이 잰 두 통의 온도를 적어 둬요.' }],
  durationSec: 5.6,
  sounds: [FIRST_READING_SEC, SECOND_READING_SEC].map(atSec => ({ name: 'clink', atSec })),
  draw(frame) {
    drawTableTop(frame);
    drawMeasurement(frame, [STARTING_LEVEL, STARTING_LEVEL]);
    drawNoteTaking(frame);
    drawStepBanner(frame, 2, '온도는 어른이 재요');
  },
};

export const SEALING: Chapter = {
  title: '닫고 양말에 넣기',
  lines: [{ speaker: 'adult', text: '뚜껑을 닫아 테이프로 붙이고, 양말에 넣어요.' }],
  durationSec: 6,
  sounds: [
    { name: 'place', atSec: LID_SEC },
    { name: 'slide', atSec: TAPE_SEC },
    { name: 'place', atSec: SOCK_SEC + 1.2 },
  ],
  draw(frame) {
    const { context, timeSec } = frame;
    const lidLift = 90 * (1 - getProgress(timeSec, 0.2, LID_SEC - 0.2));
    const taping = getProgress(timeSec, TAPE_SEC, 1);
    const covering = getProgress(timeSec, SOCK_SEC, 1.2);
    drawTableTop(frame);
    JARS.forEach((jar, index) => {
      const side = index === 0 ? -1 : 1;
      const sockHeight = mixValues(0.16, 1, covering);
      const hand = animateFields(timeSec, [
        [LID_SEC + 0.2, { x: 70, y: -186 - lidLift }],
        [TAPE_SEC, { x: -60, y: -168 }],
        [TAPE_SEC + 1, { x: 80, y: -168 }],
        [SOCK_SEC - 0.5, { x: 100, y: -168 }],
        [SOCK_SEC, { x: 104, y: -32 }],
        [SOCK_SEC + 1.2, { x: 104, y: -202 }],
      ]);
      drawJar(frame, jar);
      drawGroup(frame, { ...jar, scale: JAR_SCALE }, () => {
        drawArtPart(context, ART, 'lid', { y: -lidLift });
        drawGroup(frame, { x: -76 * side * (1 - taping), opacity: Math.ceil(taping) }, () => {
          context.scale(Math.max(0.01, taping), 1);
          drawArtPart(context, ART, 'tape');
        });
        context.scale(1, sockHeight);
        drawArtPart(context, ART, jar.sockId, { flipX: side > 0 });
      });
      drawHand(context, {
        x: jar.x + side * hand.x * JAR_SCALE,
        y: jar.y + hand.y * JAR_SCALE,
        owner: 'scientist',
        shape: 'pinch',
        size: 120,
        armAngle: side < 0 ? Math.PI + 0.25 : -0.25,
      });
    });
    drawStepBanner(frame, 3, '뚜껑을 닫고 테이프로 붙여요', { toSec: SOCK_SEC - 0.3 });
    drawStepBanner(frame, 4, '양말에 하나씩 넣어요', { fromSec: SOCK_SEC - 0.3 });
  },
};

/** One person shakes the coral jar while the other only holds the mint jar. */
function drawTurn(frame: Frame, isDegulShaking: boolean): void {
  const [degulJar, adultJar] = isDegulShaking ? [SHAKEN_JAR, HELD_JAR] : [HELD_JAR, SHAKEN_JAR];
  const [shakerX, holderX] = isDegulShaking ? [490, 1000] : [1000, 490];
  drawSetting(frame, 'playroom');
  drawDegul(frame, {
    x: 290,
    y: FLOOR_Y,
    size: 320,
    expression: isDegulShaking ? 'strain' : 'happy',
    sweat: isDegulShaking ? 1 : 0,
    ...getShakingPose(
      frame,
      degulJar.sockId,
      { x: 490, y: 462, facing: 0.8 },
      isDegulShaking ? 1 : 0,
    ),
  });
  drawAdult(frame, {
    x: 1000,
    y: FLOOR_Y,
    expression: isDegulShaking ? 'happy' : 'focus',
    ...getShakingPose(
      frame,
      adultJar.sockId,
      { x: 900, y: 372, facing: -0.8 },
      isDegulShaking ? 0 : 0.9,
    ),
  });
  drawLabel(frame, { text: '세게 흔들기', tone: 'thermal', x: shakerX, y: 650 });
  drawLabel(frame, { text: '들고만 있기', tone: 'success', x: holderX, y: 650 });
}

export const SHAKING: Chapter = {
  title: '5분 동안 흔들기',
  lines: [
    { speaker: 'adult', text: '한 통은 번갈아 5분 동안 세게 흔들어요.' },
    { speaker: 'degul', text: '다른 통은 가만히 들고만 있어요.' },
  ],
  durationSec: 8.4,
  sounds: [
    ...range(0.2, 7.4, 0.9).map(atSec => ({ name: 'shake' as const, atSec })),
    { name: 'bell', atSec: 7.6 },
  ],
  draw(frame) {
    const progress = getProgress(frame.timeSec, 0.2, 7.4, 'linear');
    drawShots(frame, [
      [0, shot => drawTurn(shot, true)],
      [SWAP_SEC, shot => drawTurn(shot, false)],
    ]);
    drawTimer(frame, { text: `${Math.floor(5 * progress)}분`, progress, x: 690, y: 270 });
    drawStepBanner(frame, 5, '한 통만 5분 동안 흔들어요');
  },
};
