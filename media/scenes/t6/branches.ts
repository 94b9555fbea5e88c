import {
  blendGestures,
  type Chapter,
  clampValue,
  DIRECTIONS,
  drawArrow,
  drawArtPart,
  drawBlock,
  drawDegul,
  drawDistanceLine,
  drawDust,
  drawFormula,
  drawGlow,
  drawGroup,
  drawGuideLine,
  drawHeadline,
  drawJjirit,
  drawLabel,
  drawOwl,
  ENERGY_NAMES,
  type Frame,
  FRAME_WIDTH,
  getArcPoint,
  getDegulRadius,
  getProgress,
  getPulse,
  getWave,
  type Sound,
} from '../../../scripts/video';
import { drawUnlessStill } from '../shared/quizStill';
import {
  CENTER_X,
  DURATIONS,
  getBallState,
  HIGH,
  LOW,
  OFFSETS,
  PEG_HEIGHT,
  solveTrial,
  type Trial,
} from './dropTrials';
import { drawPark, GROUND_Y, PROPS_ART } from './park';

const DEGUL_SIZE = 160;
const BALL_DIAMETER = 2 * getDegulRadius(DEGUL_SIZE);
const OWL_SIZE = 170;
/** The time that the owl takes to reach Degul, and to leave him. */
const GRIP_SEC = 0.55;
/** Moves the backdrop's own tall trees out of the frame. */
const BACKDROP_CLOSE_UP = { x: -340, y: -170, scale: 1.53 };
const BLOCK = { size: 56, pitch: 61, heightPerBlock: 75 };

function drawEnergyColumn(frame: Frame, trial: Trial, liftedHeight: number): void {
  const { timeSec } = frame;
  const { side, height, dropSec } = trial;
  const { impactSec } = solveTrial(trial);
  const hasLanded = timeSec >= impactSec;
  const fall = getProgress(timeSec, dropSec, impactSec - dropSec, 'in');
  for (let index = 0; index < height / BLOCK.heightPerBlock; index++) {
    drawBlock(frame, {
      x: CENTER_X + side * OFFSETS.blocks,
      y: GROUND_Y - 4 - (index + 0.5) * BLOCK.pitch,
      size: BLOCK.size * clampValue(liftedHeight / BLOCK.heightPerBlock - index),
      kind: hasLanded ? 'kinetic' : 'potential',
      nextKind: hasLanded ? 'work' : 'kinetic',
      changeProgress: hasLanded ? getProgress(timeSec, impactSec + 0.2, 0.5) : fall,
    });
  }
}

function drawTrial(frame: Frame, trial: Trial): void {
  const { context, timeSec } = frame;
  const { side, height, liftSec } = trial;
  const { impactSec, depth } = solveTrial(trial);
  const pegX = CENTER_X + side * OFFSETS.peg;
  const pegY =
    GROUND_Y - PEG_HEIGHT + depth * getProgress(timeSec, impactSec, DURATIONS.drive, 'out');
  drawArtPart(context, PROPS_ART, 'peg', { x: pegX, y: pegY });
  drawDust(frame, { x: pegX, y: GROUND_Y, atSec: impactSec, radius: 70 });

  const liftedHeight = height * getProgress(timeSec, liftSec, DURATIONS.lift);
  drawUnlessStill(frame, () => drawEnergyColumn(frame, trial, liftedHeight));
  const rulerX = CENTER_X + side * OFFSETS.ruler;
  drawDistanceLine(frame, {
    from: { x: rulerX, y: GROUND_Y },
    to: { x: rulerX, y: GROUND_Y - liftedHeight },
  });
}

function drawOwlAndDegul(frame: Frame): void {
  const { timeSec } = frame;
  const trial = timeSec < HIGH.liftSec - GRIP_SEC ? LOW : HIGH;
  const { perchSec, impactSec } = solveTrial(trial);
  const { x, elevation } = getBallState(timeSec, trial);
  const cheerSec = solveTrial(HIGH).bounceSec + DURATIONS.bounce;
  const grip =
    getProgress(timeSec, trial.liftSec - GRIP_SEC, GRIP_SEC) -
    getProgress(timeSec, perchSec, GRIP_SEC);
  const isOverBranch = Math.abs(x - CENTER_X) > OFFSETS.edge;
  const ball = { x, y: GROUND_Y - elevation - BALL_DIAMETER / 2 };
  drawDegul(frame, {
    x,
    y: GROUND_Y,
    size: DEGUL_SIZE,
    jump: elevation,
    hasShadow: !isOverBranch,
    curl: getProgress(timeSec, LOW.liftSec - 1.4, 0.5) - getProgress(timeSec, cheerSec, 0.4),
    rollDistance:
      timeSec > perchSec
        ? (x - CENTER_X - trial.side * OFFSETS.perch) * ((Math.PI * BALL_DIAMETER) / OFFSETS.perch)
        : 0,
    squash: 0.1 * getPulse(timeSec, impactSec, 0.25),
    gesture: blendGestures(timeSec, [[cheerSec + 0.3, 'cheer']]),
  });
  const hover = { x: CENTER_X - 20, y: 366 + 6 * getWave(timeSec, 1.6) };
  const claws = getArcPoint(hover, { x, y: ball.y - BALL_DIAMETER / 2 + 6 }, grip, 26);
  drawOwl(frame, {
    x: claws.x,
    y: GROUND_Y,
    jump: GROUND_Y - claws.y,
    size: OWL_SIZE,
    fly: 1,
    hasWand: false,
    hasShadow: false,
    lookAt: ball,
  });
  const lifting = { fromSec: trial.liftSec, toSec: trial.liftSec + DURATIONS.lift - 0.3 };
  drawArrow(frame, {
    x: x - trial.side * 90,
    y: ball.y + 30,
    angle: DIRECTIONS.up,
    length: 110,
    ...lifting,
  });
}

export const LIFTING_TO_BRANCHES: Chapter = {
  title: '낮은 가지와 높은 가지',
  lines: [
    { speaker: 'owl', text: '높이를 0으로 정한 곳이 기준면이에요.' },
    { speaker: 'jjirit', text: '들어 올린 일은 위치 에너지로 저장돼요.' },
    { speaker: 'degul', text: '가만히 있어도 에너지가 있어요!' },
    { speaker: 'owl', text: '높을수록 위치 에너지가 커요.', atSec: HIGH.liftSec },
    { speaker: 'degul', text: '말뚝이 더 깊이 박혔어요!', atSec: 18.5 },
  ],
  sounds: [
    { name: 'sparkle', atSec: 0.6 },
    ...[LOW, HIGH].flatMap((trial): Sound[] => [
      { name: 'rise', atSec: trial.liftSec + 0.3 },
      { name: 'fall', atSec: trial.dropSec },
      { name: 'bump', atSec: solveTrial(trial).impactSec },
    ]),
  ],
  stillSec: 16.9,
  draw(frame) {
    const { context, timeSec } = frame;
    drawGroup(frame, BACKDROP_CLOSE_UP, () => drawPark(frame, []));
    drawGlow(frame, { x: CENTER_X, y: 470, radius: 620, color: '#FFF8E6', opacity: 0.7 });
    drawArtPart(context, PROPS_ART, 'soil', { y: GROUND_Y });
    for (const { treeId, side } of [LOW, HIGH]) {
      drawArtPart(context, PROPS_ART, treeId, {
        x: CENTER_X + side * OFFSETS.trunk,
        y: GROUND_Y,
        flipX: side > 0,
      });
    }
    drawGuideLine(frame, {
      from: { x: 0, y: GROUND_Y },
      to: { x: FRAME_WIDTH, y: GROUND_Y },
      fromSec: 0.6,
    });
    drawJjirit(frame, {
      x: 1150,
      y: GROUND_Y,
      size: 150,
      facing: -0.5,
      gesture: blendGestures(timeSec, [
        [frame.getLineStart(1), 'present'],
        [frame.getLineStart(4), 'cheer'],
      ]),
    });
    [LOW, HIGH].forEach(trial => drawTrial(frame, trial));
    drawOwlAndDegul(frame);

    const potential = { text: ENERGY_NAMES.potential, tone: 'potential' } as const;
    drawLabel(frame, { text: '기준면', tone: 'dark', x: 100, y: GROUND_Y, fromSec: 0.8 });
    drawHeadline(frame, '기준면의 높이는 0', { toSec: LOW.liftSec });
    drawFormula(frame, {
      terms: [{ text: '들어 올린 일', tone: 'work' }, '→', potential],
      y: 78,
      fontSize: 54,
      fromSec: LOW.liftSec + 0.3,
      toSec: LOW.dropSec,
    });
    drawLabel(frame, {
      text: '높이',
      tone: 'distance',
      x: 134,
      y: 496,
      fromSec: LOW.liftSec + 1.6,
      toSec: LOW.dropSec,
    });
    drawLabel(frame, {
      ...potential,
      x: 800,
      y: 420,
      fromSec: HIGH.liftSec + 1.4,
      toSec: HIGH.dropSec,
    });
    drawHeadline(frame, '높을수록 일을 많이 할 수 있어요', { fromSec: frame.getLineStart(4) });
    for (const trial of [LOW, HIGH]) {
      const target = {
        x: CENTER_X + trial.side * OFFSETS.peg,
        y: GROUND_Y - PEG_HEIGHT + solveTrial(trial).depth,
      };
      drawLabel(frame, {
        text: trial.result,
        tone: 'highlight',
        x: target.x + trial.side * 50,
        y: 380,
        target,
        fromSec: frame.getLineStart(4) + 0.6,
      });
    }
  },
};
