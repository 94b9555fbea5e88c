import {
  blendGestures,
  type Chapter,
  DIRECTIONS,
  drawAdult,
  drawArtPart,
  drawDegul,
  drawGroundShadow,
  drawGroup,
  drawHeadline,
  drawMaterials,
  drawPrediction,
  drawQuestionMark,
  drawSafetyCard,
  drawSetting,
  type Frame,
  getProgress,
  getWave,
  type Material,
  mixValues,
} from '../../../scripts/video';
import {
  BOOK,
  drawBoard,
  drawBooks,
  drawHitchedTruck,
  drawLoop,
  drawPart,
  drawRamp,
  drawRouteLine,
  drawTruck,
  FLOOR_Y,
  GENTLE,
  RELAXED_BAND_LENGTH,
  ROUTES,
  STACK_TOP,
  STEEP,
  STRAIGHT,
} from './apparatus';

export const SAFETY: Chapter = {
  title: '안전 약속',
  lines: [
    { speaker: 'degul', text: '어른에게 알리고 바닥에서 해요.' },
    { speaker: 'adult', text: '고무줄은 얼굴에서 멀리해요.' },
    { speaker: 'adult', text: '고무 알레르기가 있으면 만지지 않아요.' },
  ],
  sounds: [
    { name: 'roll', atSec: 0.4 },
    { name: 'pop', atSec: 1.8 },
    { name: 'pop', lineIndex: 1, atSec: 0 },
    { name: 'pop', lineIndex: 2, atSec: 0 },
  ],
  draw(frame) {
    const { timeSec } = frame;
    const bandSec = frame.getLineStart(1);
    const truckX = mixValues(600, 900, getProgress(timeSec, 0.4, 2.4, 'out'));
    drawSetting(frame, 'playroom');
    drawAdult(frame, {
      x: 450,
      y: FLOOR_Y - 30,
      variant: 'helper',
      facing: -0.4,
      gesture: blendGestures(timeSec, [
        [1.6, 'thumbUp'],
        [bandSec, 'present'],
        [9.6, 'thumbUp'],
      ]),
    });
    drawGroundShadow(frame, { x: truckX, y: FLOOR_Y + 10, width: 170 });
    drawGroup(frame, { y: FLOOR_Y + 10 }, () => drawTruck(frame, truckX));
    drawDegul(frame, {
      x: 150,
      y: FLOOR_Y,
      size: 240,
      facing: 0.6,
      rightHand: {
        x: 330,
        y: FLOOR_Y - 130,
        shape: 'pinch',
        weight: getProgress(timeSec, bandSec, 0.6),
      },
      drawHeld: ({ rightHand }) =>
        drawGroup(
          frame,
          { ...rightHand, rotation: DIRECTIONS.down + 0.1 * getWave(timeSec, 1.4) },
          () => drawLoop(frame, { x: 28, y: 0 }, 56),
        ),
    });
    drawSafetyCard(frame, {
      adultRole: 'none',
      rules: [
        { text: '바닥에서 실험해요', mark: 'tick', fromSec: 1.8 },
        { text: '고무줄은 얼굴에서 멀리', mark: 'tick', fromSec: bandSec },
        { text: '알레르기면 만지지 않기', mark: 'prohibition', fromSec: frame.getLineStart(2) },
      ],
    });
  },
};

function drawSheet(frame: Frame, lengthCm: number): void {
  const width = 4 * lengthCm;
  drawBoard(frame, width, { x: -width / 2, y: 34 + width / 10, rotation: -0.2 }, 70);
}

const MATERIAL_LIST: Material[] = [
  {
    name: '짐 실은 차',
    quantity: '약 200 g',
    picture: frame => drawGroup(frame, { y: 60, scale: 1.1 }, () => drawTruck(frame, 0)),
  },
  ...[STEEP, GENTLE].map(({ lengthCm }) => ({
    name: '골판지 1장',
    quantity: `${lengthCm} cm`,
    picture: (frame: Frame) => drawSheet(frame, lengthCm),
  })),
  {
    name: '책 여러 권',
    quantity: '15 cm',
    picture: frame =>
      drawGroup(frame, { x: -91, y: 70, scale: 0.7 }, () => {
        for (let index = 0; index < BOOK.count; index++) {
          drawPart(frame, `book-${index + 1}`, { y: -index * BOOK.thickness });
        }
      }),
  },
  {
    name: '가는 고무줄',
    quantity: '2개',
    picture: frame =>
      drawGroup(frame, { scale: 2.4, rotation: -0.4 }, () =>
        [-18, 18].forEach(y => drawLoop(frame, { x: 0, y }, 50)),
      ),
  },
  {
    name: '자',
    quantity: '1개',
    picture: frame => drawPart(frame, 'ruler', { x: -76, y: 74, rotation: -0.6, scale: 0.85 }),
  },
  {
    name: '테이프',
    quantity: '1개',
    picture: frame => drawArtPart(frame.context, 'video/e3/parts', 'tape-roll'),
  },
];

const FIRST_PAGE_COUNT = 4;
const SECOND_PAGE_SEC = 4;

export const MATERIALS: Chapter = {
  title: '준비물',
  durationSec: 7.1,
  lines: [
    { speaker: 'degul', text: '차와 골판지, 책이 필요해요.' },
    { speaker: 'degul', text: '고무줄, 자, 테이프도 챙겨요.', atSec: SECOND_PAGE_SEC },
  ],
  sounds: [0.3, SECOND_PAGE_SEC].map(atSec => ({ name: 'pop', atSec })),
  draw(frame) {
    drawSetting(frame, 'playroom');
    drawMaterials(frame, MATERIAL_LIST.slice(0, FIRST_PAGE_COUNT), { toSec: SECOND_PAGE_SEC });
    drawMaterials(frame, MATERIAL_LIST.slice(FIRST_PAGE_COUNT), { fromSec: SECOND_PAGE_SEC });
  },
};

const QUESTION = '고무줄이 가장 적게 늘어나는 길은 어디일까요?';

export const PREDICTION: Chapter = {
  title: '예상하기',
  lines: [
    { speaker: 'owl', text: '고무줄로 차를 끌어 올려요.' },
    { speaker: 'owl', text: QUESTION, isPrediction: true },
  ],
  draw(frame) {
    const { timeSec } = frame;
    const questionSec = frame.getLineStart(1);
    drawSetting(frame, 'playroom');
    drawBooks(frame);
    drawRamp(frame, GENTLE);
    drawRamp(frame, STEEP);
    ROUTES.forEach((route, index) => {
      const growth = getProgress(timeSec, 0.8 + 1.1 * index, 1);
      // The lines stop short of the top, where their arrowheads would overlap.
      const [fraction, gap] = route === STRAIGHT ? [0.72, -30] : [0.86, -10];
      drawRouteLine(frame, route, growth * fraction, gap);
    });
    drawGroup(frame, { x: STACK_TOP.x + 140, y: STACK_TOP.y }, () =>
      drawHitchedTruck(frame, 0, RELAXED_BAND_LENGTH),
    );
    drawDegul(frame, {
      x: 150,
      y: FLOOR_Y - 70,
      size: 230,
      facing: 0.5,
      gesture: blendGestures(timeSec, [[1, 'think']]),
    });
    drawQuestionMark(frame, { x: 310, y: 340, fromSec: questionSec });
    drawHeadline(frame, '책 위로 가는 세 가지 길', { toSec: questionSec });
    drawPrediction(frame, { question: QUESTION, choices: ROUTES.map(({ name }) => name) });
  },
};
