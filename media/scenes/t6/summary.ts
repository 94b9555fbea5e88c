import {
  animateValue,
  animateWalk,
  blendGestures,
  type Chapter,
  COLORS,
  drawArtGroup,
  drawBlocks,
  drawConfetti,
  drawDegul,
  drawDisc,
  drawFormula,
  drawJjirit,
  drawOwl,
  ENERGY_NAMES,
  type Frame,
  getProgress,
  getWave,
  mixValues,
} from '../../../scripts/video';
import { drawUnlessStill } from '../shared/quizStill';
import { drawPark, GROUND_Y } from './park';

const DEGUL_SIZE = 230;
const ROLL = { startSec: 0.2, durationSec: 3.2, fromX: 130, toX: 1460 };
const CLIMB = { startSec: 3.2, durationSec: 2.2, height: 190 };
const OWL = { startX: 640, endX: 1140, y: 556 };
const BIRD = { startSec: 5.8, y: 300, pixelsPerSec: 120, width: 230 };
const WING_ANCHOR = { x: 0.55, y: 0.52 };
const RETURN_SEC = 6;
const CHEER_SEC = 8.6;
const BLOCK_COUNT = 4;

function drawBird(frame: Frame): void {
  const { context, timeSec } = frame;
  const x =
    -BIRD.width / 2 +
    BIRD.pixelsPerSec * (timeSec - BIRD.startSec) +
    300 * getProgress(timeSec, BIRD.startSec, 1.2, 'out');
  const flap = getWave(timeSec, 0.45);
  const placement = {
    x,
    y: BIRD.y + 6 * flap,
    width: BIRD.width,
    anchor: WING_ANCHOR,
    flipX: true,
  };
  drawArtGroup(context, 'props/bird', 'tail', placement);
  drawArtGroup(context, 'props/bird', 'beak', placement);
  drawArtGroup(context, 'props/bird', 'body', placement);
  drawArtGroup(context, 'props/bird', 'wing', { ...placement, rotation: 0.5 * flap - 0.5 });
  drawDisc(frame, { x: x + 50, y: placement.y - 13, radius: 10, color: COLORS.text });
  drawDisc(frame, { x: x + 47, y: placement.y - 17, radius: 4, color: COLORS.surface });
  drawUnlessStill(frame, () =>
    drawBlocks(frame, {
      x: x - 220,
      y: BIRD.y,
      slotCount: 2,
      amounts: [
        ['kinetic', 1],
        ['potential', 1],
      ],
    }),
  );
}

/** A constant force accelerates Degul, so his kinetic energy grows with the distance. */
function drawSpeedingDegul(frame: Frame): void {
  const progress = getProgress(frame.timeSec, ROLL.startSec, ROLL.durationSec, 'in');
  const x = mixValues(ROLL.fromX, ROLL.toX, progress);
  drawDegul(frame, {
    x,
    y: GROUND_Y,
    size: DEGUL_SIZE,
    curl: 1,
    rollDistance: x - ROLL.fromX,
    expression: 'cheer',
  });
  drawBlocks(frame, {
    x: x + 30,
    y: 340,
    size: 62,
    slotCount: BLOCK_COUNT,
    amounts: [['kinetic', BLOCK_COUNT * progress]],
  });
}

export const SUMMARY: Chapter = {
  title: '빠를수록, 높을수록',
  durationSec: 10.4,
  lines: [
    { speaker: 'owl', text: '빠를수록 운동 에너지가, 높을수록 위치 에너지가 커요.' },
    { speaker: 'jjirit', text: '하늘을 나는 새는 둘 다 가졌어요!' },
  ],
  sounds: [
    { name: 'roll', atSec: 0.8 },
    { name: 'whoosh', atSec: 2.4 },
    { name: 'rise', atSec: CLIMB.startSec + 0.4 },
    { name: 'celebrate', atSec: CHEER_SEC },
  ],
  stillSec: 8.4,
  draw(frame) {
    const { timeSec } = frame;
    const climb = getProgress(timeSec, CLIMB.startSec, CLIMB.durationSec);
    const cheering = blendGestures(timeSec, [
      [RETURN_SEC + 1.4, 'wave'],
      [CHEER_SEC, 'cheer'],
    ]);
    const jjiritX = animateValue(timeSec, [
      [RETURN_SEC, -130],
      [RETURN_SEC + 1.4, 330],
    ]);
    drawPark(frame, [GROUND_Y]);
    const owlX = mixValues(OWL.startX, OWL.endX, getProgress(timeSec, RETURN_SEC - 0.2, 1.6));
    drawOwl(frame, {
      x: owlX,
      y: OWL.y,
      size: 200,
      facing: -0.3,
      hasWand: false,
      fly: getProgress(timeSec, CLIMB.startSec - 0.4, 0.4),
      jump: CLIMB.height * climb,
    });
    drawBlocks(frame, {
      x: OWL.startX - 190,
      y: 400,
      size: 62,
      slotCount: BLOCK_COUNT,
      columnCount: 1,
      amounts: [['potential', BLOCK_COUNT * climb]],
      fromSec: CLIMB.startSec - 0.2,
      toSec: RETURN_SEC + 0.2,
    });
    drawSpeedingDegul(frame);
    drawJjirit(frame, { x: jjiritX, y: GROUND_Y, size: 190, facing: 0.5, gesture: cheering });
    drawDegul(frame, {
      ...animateWalk(timeSec, [
        [RETURN_SEC - 0.4, 1400],
        [CHEER_SEC - 0.4, 900],
      ]),
      y: GROUND_Y,
      size: 210,
      facing: -0.8,
      gesture: blendGestures(timeSec, [[CHEER_SEC - 0.4, 'cheer']]),
    });
    drawBird(frame);
    const kinetic = { text: ENERGY_NAMES.kinetic, tone: 'kinetic' } as const;
    const potential = { text: ENERGY_NAMES.potential, tone: 'potential' } as const;
    drawFormula(frame, {
      terms: ['빠를수록', { ...kinetic, text: '운동 에너지가' }, '커요'],
      fromSec: 0.3,
      toSec: CLIMB.startSec,
    });
    drawFormula(frame, {
      terms: ['높을수록', { ...potential, text: '위치 에너지가' }, '커요'],
      fromSec: CLIMB.startSec,
      toSec: RETURN_SEC + 0.2,
    });
    drawFormula(frame, { terms: [kinetic, '+', potential], fromSec: RETURN_SEC + 0.2 });
    drawConfetti(frame, CHEER_SEC);
  },
};
