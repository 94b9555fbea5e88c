import {
  applyCamera,
  blendGestures,
  type Chapter,
  CLAY_COLORS,
  drawBlocks,
  drawDust,
  drawGroup,
  drawHeadline,
  drawJjirit,
  drawLabel,
  drawPanel,
  drawPill,
  drawShots,
  drawStroke,
  drawText,
  type Frame,
  getPopScale,
  getProgress,
} from '../../../scripts/video';
import { METHODS } from './methodModels';
import { type Climb, drawClimb, STEEP_SHOT } from './ramps';
import { drawForest, drawTreeHouse, JAR } from './treeHouse';

const WORK_BLOCK_COUNT = 4;
const CARD = { firstX: 169, pitch: 314, y: 388, width: 302, height: 484 };
const FRICTION_SHOT_SEC = 7.3;
const FRICTION_CLIMB: Climb = {
  metres: 2,
  startSec: FRICTION_SHOT_SEC + 0.4,
  durationSec: 7,
  frictionUnits: 0.5,
};

function drawCardsShot(frame: Frame): void {
  const { timeSec } = frame;
  const verdictSec = frame.getLineStart(1);
  drawForest(frame);
  METHODS.forEach(({ name, metres, drawModel }, index) => {
    // Every hand moves at the same speed, so a longer path takes longer.
    const progress = getProgress(timeSec, 0.7, metres, 'linear');
    const scale = getPopScale(frame, { fromSec: 0.12 * index });
    drawGroup(frame, { x: CARD.firstX + index * CARD.pitch, y: CARD.y, scale }, () => {
      drawPanel(frame, { width: CARD.width, height: CARD.height });
      drawText(frame, { text: name, y: -202 });
      const ground = [-136, 136].map(x => ({ x, y: 60 }));
      drawStroke(frame, { points: ground, color: CLAY_COLORS.green, width: 8 });
      drawGroup(frame, { y: 56 }, () => drawModel(frame, progress));
      drawPill(frame, { text: `${JAR.weightUnits / metres}칸`, tone: 'force', x: -76, y: 112 });
      drawPill(frame, { text: `${metres} m`, tone: 'distance', x: 70, y: 112 });
      const amounts = [['work', WORK_BLOCK_COUNT * progress]] as const;
      drawBlocks(frame, { x: 0, y: 198, size: 52, slotCount: WORK_BLOCK_COUNT, amounts });
    });
  });
  drawJjirit(frame, {
    x: 1180,
    y: 158,
    size: 130,
    hasShadow: false,
    facing: -0.5,
    target: { x: 900, y: 420 },
    gesture: blendGestures(timeSec, [
      [0.3, 'point'],
      [verdictSec + 0.8, 'cheer'],
    ]),
  });
  drawHeadline(frame, '일의 양을 비교해요', { toSec: verdictSec + 0.6 });
  drawHeadline(frame, '똑같이 40 J (블록 1개는 10 J)', { fromSec: verdictSec + 0.6, tone: 'work' });
}

function drawFrictionShot(frame: Frame): void {
  const { metres, startSec, frictionUnits = 0 } = FRICTION_CLIMB;
  const blockCount = WORK_BLOCK_COUNT + frictionUnits * metres;
  applyCamera(frame, STEEP_SHOT);
  drawTreeHouse(frame);
  const jar = drawClimb(frame, FRICTION_CLIMB, { expression: 'strain', sweat: 1 });
  for (let index = 1; index < 9; index++) {
    drawDust(frame, { x: jar.x - 20, y: jar.y + 8, atSec: startSec + 0.7 * index, radius: 50 });
  }
  if (!frame.isStill) {
    const amounts = [['work', blockCount * jar.climbed]] as const;
    drawBlocks(frame, { x: 520, y: 262, size: 56, slotCount: blockCount, amounts });
  }
  drawLabel(frame, {
    text: '마찰',
    tone: 'thermal',
    x: 1060,
    y: 530,
    target: jar,
    fromSec: startSec + 1,
  });
  drawLabel(frame, {
    text: '일이 조금 더!',
    tone: 'work',
    x: 520,
    y: 176,
    fromSec: frame.getLineStart(3) + 0.8,
  });
}

export const COMPARING_WORK: Chapter = {
  title: '일의 양 비교하기',
  lines: [
    { speaker: 'jjirit', text: '힘이 덜 들면 그만큼 길게 움직여요.' },
    { speaker: 'jjirit', text: '그래서 일의 양은 모두 같아요.' },
    {
      speaker: 'owl',
      text: '바닥에 쓸리면 마찰이 움직임을 방해해요.',
      atSec: FRICTION_SHOT_SEC + 0.2,
    },
    { speaker: 'owl', text: '그러면 일을 조금 더 해야 해요.' },
  ],
  sounds: [
    { name: 'pop', atSec: 1.7 },
    { name: 'pop', atSec: 2.7 },
    { name: 'correct', atSec: 4.7 },
    { name: 'slide', atSec: 9 },
    { name: 'slide', atSec: 11.2 },
    { name: 'place', atSec: 14.5 },
  ],
  // The friction shot, because the cards would answer the quiz questions.
  stillSec: FRICTION_SHOT_SEC + 3.6,
  draw: frame =>
    drawShots(frame, [
      [0, drawCardsShot],
      [FRICTION_SHOT_SEC, drawFrictionShot],
    ]),
};
