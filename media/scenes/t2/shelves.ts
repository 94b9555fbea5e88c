import {
  animateFields,
  applyCamera,
  blendGestures,
  type Chapter,
  DIRECTIONS,
  drawArrow,
  drawArt,
  drawDegul,
  drawDistanceLine,
  drawFormula,
  drawGroundShadow,
  drawHeadline,
  drawJjirit,
  drawLabel,
  drawOwl,
  drawPrediction,
  drawRuler,
  drawSetting,
  drawSparkles,
  type FormulaTerm,
  type Frame,
  getSlotPosition,
  WIDE_SHOT,
} from '../../../scripts/video';
import {
  drawDegulLift,
  drawEarnedBlocks,
  drawJjiritLift,
  getShelvedTime,
  GROUND_Y,
  type Lift,
  listLiftSounds,
  PIXELS_PER_METER,
} from './lift';

const STAND = { x: 660, y: GROUND_Y, width: 240 };
const TRAY = { x: 1092, y: 312, slotCount: 4, columnCount: 2, size: 88 };
const LOWER_SHELF_SHOT = { x: 690, y: 380, zoom: 1.12 };
const AT_STAND = { x: 474, direction: 1 } as const;

const ONE_APPLE: Lift = { ...AT_STAND, appleCount: 1, meters: 1, startSec: 3.8, durationSec: 3 };
const TWO_APPLES: Lift = { ...AT_STAND, appleCount: 2, meters: 1, startSec: 2.2, durationSec: 3.6 };
const ONE_HIGH: Lift = { ...AT_STAND, appleCount: 1, meters: 2, startSec: 10.8, durationSec: 1.9 };
const TWO_HIGH: Lift = { ...AT_STAND, appleCount: 2, meters: 2, startSec: 1.2, durationSec: 3 };

function drawShelves(frame: Frame): void {
  drawSetting(frame, 'orchard');
  drawGroundShadow(frame, { x: 790, y: GROUND_Y, width: 260 });
  drawArt(frame.context, 'video/t2/stand', { ...STAND, anchor: 'bottom' });
  drawRuler(frame, {
    x: 912,
    y: GROUND_Y,
    length: 2 * PIXELS_PER_METER,
    marks: ['', '1 m', '2 m'],
    isVertical: true,
  });
}

/** Jjirit stands under the tray and points at the blocks that `lift` earns. */
function drawCounter(frame: Frame, lift: Lift): void {
  const gesture = blendGestures(frame.timeSec, [[getShelvedTime(lift) + 0.4, 'point']]);
  drawJjirit(frame, {
    x: 1120,
    y: GROUND_Y + 14,
    size: 170,
    facing: -0.4,
    gesture,
    target: { x: 1000, y: 380 },
  });
}

/** Degul watches from under the tray while Jjirit lifts. */
function drawWatcher(frame: Frame, lift: Lift): void {
  const { timeSec } = frame;
  const surpriseSec = getShelvedTime(lift) + 0.8;
  const gesture = blendGestures(timeSec, [
    [0.3, 'present'],
    [lift.startSec / 3, 'think'],
    [surpriseSec, 'startle'],
    [surpriseSec + 2, 'rest'],
  ]);
  drawDegul(frame, { x: 1092, y: GROUND_Y + 14, size: 176, facing: -0.5, gesture });
}

function drawTeacher(frame: Frame, speaksSec: number): void {
  const gesture = blendGestures(frame.timeSec, [
    [speaksSec, 'think'],
    [speaksSec + 4.5, 'rest'],
  ]);
  drawOwl(frame, { x: 110, y: GROUND_Y, size: 220, facing: 0.5, hasWand: false, gesture });
}

function drawConclusion(frame: Frame, cause: FormulaTerm[], result: string, fromSec: number): void {
  drawFormula(frame, {
    terms: [...cause, '→', { text: result, tone: 'work' }],
    y: 82,
    fontSize: 54,
    fromSec,
  });
}

export const ONE_BLOCK: Chapter = {
  title: '사과 한 개를 1 m',
  lines: [
    { speaker: 'degul', text: '사과를 선반에 올려 볼게요.' },
    { speaker: 'jjirit', text: '작은 사과 한 개를 1 m 들어 올려요.' },
    { speaker: 'jjirit', text: '드는 힘이 한 일을 블록 한 개로 나타내요.' },
    { speaker: 'jjirit', text: '일의 단위를 줄이라고 불러요.' },
  ],
  sounds: [...listLiftSounds(ONE_APPLE), { name: 'pop', lineIndex: 3, atSec: 0.2 }],
  stillSec: 6.2,
  draw(frame) {
    const unitSec = frame.getLineStart(3) + 0.2;
    applyCamera(
      frame,
      animateFields(frame.timeSec, [
        [2, WIDE_SHOT],
        [3, LOWER_SHELF_SHOT],
      ]),
    );
    drawShelves(frame);
    drawCounter(frame, ONE_APPLE);
    drawDegulLift(frame, ONE_APPLE);
    drawEarnedBlocks(frame, ONE_APPLE, TRAY);
    drawHeadline(frame, '일의 양을 세어 봐요', { toSec: 3.4 });
    drawHeadline(frame, '사과 1개를 1 m 위로', { fromSec: 3.4, toSec: unitSec });
    drawLabel(frame, {
      text: '드는 힘 약 1 N',
      tone: 'force',
      x: 340,
      y: 250,
      fromSec: 4,
      toSec: 7.2,
    });
    drawFormula(frame, {
      terms: ['블록 1개', '=', { text: '약 1줄(J)', tone: 'work' }],
      fromSec: unitSec,
    });
  },
};

export const DOUBLE_FORCE: Chapter = {
  title: '힘이 두 배이면',
  durationSec: 11.5,
  lines: [
    { speaker: 'degul', text: '이번에는 두 개! 힘이 두 배로 들어요.' },
    { speaker: 'jjirit', text: '올린 높이는 똑같이 1 m예요.' },
    { speaker: 'jjirit', text: '힘이 두 배라서 일도 두 배예요.' },
  ],
  sounds: listLiftSounds(TWO_APPLES),
  stillSec: 5.2,
  draw(frame) {
    const conclusionSec = frame.getLineStart(2);
    applyCamera(frame, LOWER_SHELF_SHOT);
    drawShelves(frame);
    drawCounter(frame, TWO_APPLES);
    drawDegulLift(frame, TWO_APPLES);
    drawEarnedBlocks(frame, TWO_APPLES, TRAY);
    drawHeadline(frame, '사과 2개를 1 m 위로', { toSec: conclusionSec });
    drawLabel(frame, { text: '힘 2배', tone: 'force', x: 340, y: 290, fromSec: 2.2, toSec: 6 });
    drawConclusion(frame, [{ text: '힘 2배', tone: 'force' }], '일 2배', conclusionSec);
  },
};

export const DOUBLE_DISTANCE: Chapter = {
  title: '거리가 두 배이면',
  durationSec: 16.25,
  lines: [
    { speaker: 'degul', text: '일의 양은 무게만 보면 되죠?' },
    { speaker: 'owl', text: '한 개를 2 m 올리면 블록은 몇 개일까요?', isPrediction: true },
    { speaker: 'jjirit', text: '거리가 두 배라서 일도 두 배예요!', atSec: 12.75 },
  ],
  sounds: listLiftSounds(ONE_HIGH),
  stillSec: 12.4,
  draw(frame) {
    const questionSec = frame.getLineStart(1);
    drawShelves(frame);
    drawTeacher(frame, questionSec);
    drawWatcher(frame, ONE_HIGH);
    drawJjiritLift(frame, ONE_HIGH);
    drawEarnedBlocks(frame, ONE_HIGH, TRAY);
    drawHeadline(frame, '사과 1개를 2 m 위로', { toSec: questionSec });
    drawPrediction(frame, { question: '1개를 2 m 올리면 블록은?', choices: ['1개', '2개', '4개'] });
    drawConclusion(
      frame,
      [{ text: '거리 2배', tone: 'distance' }],
      '일 2배',
      getShelvedTime(ONE_HIGH) + 0.3,
    );
  },
};

export const BOTH_DOUBLED: Chapter = {
  title: '힘도 거리도 두 배이면',
  lines: [
    { speaker: 'jjirit', text: '이번에는 두 개를 2 m 올려요.' },
    { speaker: 'degul', text: '우아, 블록이 네 개나 돼요!', atSec: 5.8 },
    { speaker: 'owl', text: '힘도 두 배, 거리도 두 배라서 일은 네 배예요.' },
  ],
  sounds: [...listLiftSounds(TWO_HIGH), { name: 'correct', lineIndex: 2, atSec: 0 }],
  stillSec: 3.4,
  draw(frame) {
    const conclusionSec = frame.getLineStart(2);
    drawShelves(frame);
    drawTeacher(frame, conclusionSec);
    drawWatcher(frame, TWO_HIGH);
    drawJjiritLift(frame, TWO_HIGH);
    drawEarnedBlocks(frame, TWO_HIGH, TRAY);
    drawSparkles(frame, { ...TRAY, atSec: 6.4, radius: 190 });
    drawHeadline(frame, '사과 2개를 2 m 위로', { toSec: 3 });

    // The sides of the rectangle of blocks: one force unit a column, one metre a row.
    const { x, y } = TRAY;
    for (const columnIndex of [0, 1]) {
      const tail = { x: getSlotPosition(TRAY, columnIndex).x, y: y - 118 };
      drawArrow(frame, { ...tail, angle: DIRECTIONS.up, length: 64, fromSec: conclusionSec });
    }
    drawDistanceLine(frame, {
      from: { x: x - 138, y: y + 92 },
      to: { x: x - 138, y: y - 92 },
      fromSec: conclusionSec + 1,
    });
    drawConclusion(
      frame,
      [
        { text: '힘 2배', tone: 'force' },
        { text: '거리 2배', tone: 'distance' },
      ],
      '일 4배',
      conclusionSec,
    );
  },
};
