import {
  applyCamera,
  blendGestures,
  type Chapter,
  drawAdult,
  drawDegul,
  drawGroup,
  drawJjirit,
  drawMaterials,
  drawPrediction,
  drawQuestionMark,
  drawSafetyCard,
  type Frame,
} from '../../../scripts/video';
import { drawPlacedChoices } from '../shared/placedChoices';
import {
  CUPS,
  drawBareCup,
  drawCup,
  drawPart,
  drawSunbeams,
  drawSunlight,
  drawSunroom,
  fillPolygon,
  TABLE_Y,
  WATER_COLOR,
} from './apparatus';

const CAST_Y = 620;

export const SAFETY: Chapter = {
  title: '안전 약속',
  lines: [
    { speaker: 'adult', text: '어른과 함께 해요.' },
    { speaker: 'adult', text: '해를 보지 않고, 돋보기도 쓰지 않아요.' },
    { speaker: 'adult', text: '컵은 창밖에 두지 않아요.' },
    { speaker: 'adult', text: '온도계는 어른이 다뤄요.' },
    { speaker: 'adult', text: '단추 전지는 삼키면 아주 위험해요.' },
  ],
  sounds: [1, 2, 3, 4].map(lineIndex => ({ name: 'pop', lineIndex, atSec: 0 })),
  draw(frame) {
    const sunSec = frame.getLineStart(1);
    const probeSec = frame.getLineStart(3);
    drawSunroom(frame);
    drawDegul(frame, {
      x: 150,
      y: CAST_Y,
      size: 240,
      facing: 0.5,
      gesture: blendGestures(frame.timeSec, [
        [0.5, 'wave'],
        [sunSec, 'rest'],
      ]),
    });
    drawAdult(frame, {
      x: 385,
      y: CAST_Y,
      facing: -0.2,
      rightHand: { x: 510, y: 360 },
      drawHeld: ({ rightHand }) =>
        drawPart(frame, 'thermometer', { x: rightHand.x, y: rightHand.y + 100, scale: 0.5 }),
    });
    drawSafetyCard(frame, {
      adultRole: 'required',
      toSec: probeSec,
      rules: [
        { text: '해를 바라보지 않아요', mark: 'prohibition', fromSec: sunSec },
        { text: '돋보기를 쓰지 않아요', mark: 'prohibition', fromSec: sunSec + 1.6 },
        { text: '창밖, 난간에 두지 않아요', mark: 'prohibition', fromSec: frame.getLineStart(2) },
      ],
    });
    drawSafetyCard(frame, {
      adultRole: 'required',
      fromSec: probeSec,
      rules: [
        { text: '온도계는 어른이 다뤄요', mark: 'tick', fromSec: probeSec },
        { text: '수은 온도계는 안 돼요', mark: 'prohibition', fromSec: probeSec + 1.4 },
        { text: '단추 전지를 꺼내지 않아요', mark: 'prohibition', fromSec: frame.getLineStart(4) },
      ],
    });
  },
};

const FULL_JUG_WATER = [
  { x: 22, y: 50 },
  { x: 156, y: 50 },
  { x: 156, y: 168 },
  { x: 22, y: 168 },
];

function drawFullJug(frame: Frame): void {
  drawGroup(frame, { x: -96, y: -80, scale: 0.95 }, () => {
    fillPolygon(frame, FULL_JUG_WATER, WATER_COLOR);
    drawPart(frame, 'jug');
  });
}

export const MATERIALS: Chapter = {
  title: '준비물',
  lines: [{ speaker: 'jjirit', text: '똑같은 컵, 물, 종이, 테이프, 온도계가 필요해요.' }],
  durationSec: 6,
  sounds: [0.3, 0.9, 1.5, 2.1, 2.7, 3.3].map(atSec => ({ name: 'pop', atSec })),
  draw(frame) {
    drawSunroom(frame);
    drawMaterials(
      frame,
      [
        {
          name: '플라스틱 컵',
          quantity: '2개',
          picture: () => [-62, 62].forEach(x => drawBareCup(frame, { x, y: 70, scale: 0.54 })),
        },
        { name: '실내에 둔 물', quantity: '200 mL', picture: drawFullJug },
        {
          name: '검은 종이',
          quantity: '1장',
          picture: () => drawPart(frame, 'black-sheet', { rotation: -0.12 }),
        },
        {
          name: '흰 종이',
          quantity: '1장',
          picture: () => drawPart(frame, 'white-sheet', { rotation: -0.12 }),
        },
        { name: '테이프', quantity: '1개', picture: () => drawPart(frame, 'tape-roll') },
        {
          name: '디지털 온도계',
          quantity: '1개',
          picture: () =>
            drawPart(frame, 'thermometer', { x: -76, y: 84, rotation: 0.7, scale: 0.66 }),
        },
      ],
      { staggerSec: 0.6 },
    );
  },
};

const STILL_SHOT = { x: 716, y: 400, zoom: 1.14 };
const STILL_THERMOMETER = { x: 800, y: TABLE_Y + 62, rotation: -Math.PI / 2, scale: 0.85 };
const QUESTION = '어느 컵의 물이 더 따뜻해질까요?';

export const PREDICTION: Chapter = {
  title: '예상하기',
  lines: [{ speaker: 'jjirit', text: QUESTION, isPrediction: true }],
  stillSec: 3.1,
  draw(frame) {
    if (frame.isStill) {
      applyCamera(frame, STILL_SHOT);
    }
    drawSunroom(frame);
    drawSunbeams(frame);
    CUPS.forEach(cup => drawCup(frame, cup, { hasLid: true }));
    drawSunlight(frame);
    drawJjirit(frame, {
      x: 1110,
      y: TABLE_Y,
      size: 250,
      facing: -0.4,
      gesture: 'think',
      lookAt: CUPS[0],
    });
    if (frame.isStill) {
      drawPart(frame, 'thermometer', STILL_THERMOMETER);
      return;
    }
    drawQuestionMark(frame, { x: 1190, y: 290, fromSec: 0.8 });
    drawPlacedChoices(frame, [
      { text: '검은 컵', x: CUPS[0].x, y: 480 },
      { text: '흰 컵', x: CUPS[1].x, y: 480 },
      { text: '둘이 같아요', x: 640, y: 592 },
    ]);
    drawPrediction(frame, { question: QUESTION, choices: [] });
  },
};
