import {
  type Chapter,
  drawGroup,
  drawHand,
  drawJjirit,
  drawLabel,
  drawStepBanner,
  drawTag,
  drawTimer,
  type Frame,
  getProgress,
  mixValues,
} from '../../../scripts/video';
import { drawPlacement } from '../shared/placement';
import {
  type Cup,
  CUP,
  CUPS,
  drawBareCup,
  drawCup,
  drawCupShadow,
  drawPart,
  drawSunbeams,
  drawSunlight,
  drawSunroom,
  fillPolygon,
  TABLE_Y,
} from './apparatus';
import { DIP_SECS, drawMeasurement, drawStartLevel, READING_SEC, START_LEVEL } from './measuring';

const WRAP = { startSec: 0.5, durationSec: 2, startAngle: 0.5 };
const TAPE_SEC = 3.4;

/** The paper's free end follows the involute of the cup, seen from the side. */
function drawWrapping(frame: Frame, cup: Cup): void {
  const { context, timeSec } = frame;
  const angle = mixValues(
    WRAP.startAngle,
    Math.PI,
    getProgress(timeSec, WRAP.startSec, WRAP.durationSec),
  );
  const contactX = -Math.cos(angle);
  const endX = contactX + (Math.PI - angle) * Math.sin(angle);
  const getEdge = (x: number) => [
    { x: x * CUP.topRadius, y: 8 - CUP.height + 20 * Math.sin(angle) },
    { x: x * CUP.bottomRadius, y: 17 * Math.sin(angle) - 8 },
  ];
  const release = getProgress(timeSec, WRAP.startSec + WRAP.durationSec, 0.6, 'in');
  drawCupShadow(frame, cup);
  drawGroup(frame, cup, () => {
    drawBareCup(frame, {});
    context.save();
    context.beginPath();
    context.rect(
      -2 * CUP.topRadius,
      -CUP.height,
      (2 + contactX) * CUP.topRadius + 4,
      2 * CUP.height,
    );
    context.clip();
    drawPart(frame, `${cup.paper}-sleeve`);
    context.restore();
    fillPolygon(frame, [...getEdge(contactX), ...getEdge(endX).reverse()], cup.paperColor);
    drawHand(context, {
      x: endX * CUP.topRadius - 8,
      y: -190 - 700 * release,
      shape: 'pinch',
      size: 120,
      armAngle: -1.1,
    });
  });
}

export const WRAPPING: Chapter = {
  title: '종이로 감싸기',
  lines: [
    { speaker: 'degul', text: '컵을 종이로 감싸 붙여요.' },
    { speaker: 'degul', text: '덮을 종이는 남겨 둬요.' },
  ],
  sounds: [
    { name: 'slide', atSec: WRAP.startSec },
    { name: 'place', atSec: TAPE_SEC },
  ],
  draw(frame) {
    drawSunroom(frame);
    for (const cup of CUPS) {
      const spareX = cup.x + cup.side * 270;
      drawPart(frame, `${cup.paper}-lid`, { x: spareX, y: TABLE_Y + 200 });
      drawLabel(frame, {
        text: '덮개',
        x: spareX,
        y: TABLE_Y - 120,
        fromSec: frame.getLineStart(1) + 0.6,
      });
    }
    for (const cup of [...CUPS].reverse()) {
      drawWrapping(frame, cup);
      const placement = {
        target: { x: cup.x + 66, y: cup.y - 120 },
        grip: { x: 20, y: 0 },
        atSec: TAPE_SEC,
        hand: { size: 120, armAngle: -1.1 },
      };
      drawPlacement(frame, placement, position => drawPart(frame, 'tape', position));
    }
    drawStepBanner(frame, 1, '컵을 종이로 감싸요');
  },
};

export const MEASURING: Chapter = {
  title: '처음 온도 재기',
  lines: [
    { speaker: 'degul', text: '어른이 온도를 재면 적어 둬요.' },
    { speaker: 'jjirit', text: '처음엔 둘이 같아요.' },
  ],
  durationSec: 6.75,
  sounds: DIP_SECS.map(dipSec => ({ name: 'tick', atSec: dipSec + READING_SEC })),
  draw(frame) {
    drawMeasurement(frame, 0, [START_LEVEL, START_LEVEL]);
    drawStartLevel(frame, DIP_SECS[1]! + READING_SEC);
    drawStepBanner(frame, 3, '어른이 온도를 재요');
  },
};

const LID_SECS = [1, 1.8];
const WAIT = { startSec: 3.2, durationSec: 3.6, minutes: 40 };

export const WAITING: Chapter = {
  title: '햇빛에 두기',
  lines: [
    { speaker: 'degul', text: '같은 색 종이로 덮어요.' },
    { speaker: 'jjirit', text: '햇빛에 나란히 두고 40분 기다려요.' },
  ],
  durationSec: 7.5,
  sounds: [
    ...LID_SECS.map(atSec => ({ name: 'place', atSec }) as const),
    ...[0, 1, 2, 3].map(index => ({ name: 'tick', atSec: WAIT.startSec + 0.9 * index }) as const),
    { name: 'bell', atSec: WAIT.startSec + WAIT.durationSec },
  ],
  draw(frame) {
    const progress = getProgress(frame.timeSec, WAIT.startSec, WAIT.durationSec, 'linear');
    drawSunroom(frame);
    drawSunbeams(frame, getProgress(frame.timeSec, frame.getLineStart(1), 0.5));
    drawJjirit(frame, {
      x: 1120,
      y: TABLE_Y + 10,
      facing: -0.4,
      lookAt: CUPS[0],
      gesture: { cheer: getProgress(frame.timeSec, WAIT.startSec + WAIT.durationSec, 0.3) },
    });
    CUPS.forEach(cup => drawCup(frame, cup));
    CUPS.forEach((cup, index) => {
      const placement = {
        target: cup,
        grip: { x: 120, y: -240 },
        atSec: LID_SECS[index]!,
        hand: { size: 120, armAngle: -0.9 },
      };
      drawPlacement(frame, placement, position => drawPart(frame, `${cup.paper}-lid`, position));
    });
    drawSunlight(frame, frame.getLineStart(1));
    drawTimer(frame, {
      x: 140,
      y: 500,
      progress,
      text: `${5 * Math.floor((WAIT.minutes * progress) / 5)}분`,
      fromSec: WAIT.startSec - 0.4,
    });
    drawTag(frame, '빠른 화면', { fromSec: WAIT.startSec });
    drawStepBanner(frame, 4, '덮어서 햇빛에 40분 둬요');
  },
};
