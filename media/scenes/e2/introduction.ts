import {
  blendGestures,
  type Chapter,
  drawAdult,
  drawDegul,
  drawHeadline,
  drawMaterials,
  drawPrediction,
  drawSafetyCard,
  type Frame,
  getProgress,
} from '../../../scripts/video';
import { drawPlacedChoices } from '../shared/placedChoices';
import { drawBag, drawPart, drawRaisedBag, drawStudy, FLOOR_Y, getHandle } from './apparatus';
import { drawComparison, LANES, PREDICTION_INSET } from './comparison';

export const SAFETY: Chapter = {
  title: '안전 약속',
  lines: [
    { speaker: 'degul', text: '먼저 어른에게 알려요.' },
    { speaker: 'adult', text: '가방은 꼭 잡고, 의자에 올라서지 않아요.' },
  ],
  sounds: [
    { name: 'pop', lineIndex: 1, atSec: 0 },
    { name: 'pop', lineIndex: 1, atSec: 1.7 },
  ],
  draw(frame) {
    const { timeSec } = frame;
    const ruleSec = frame.getLineStart(1);
    const bagX = 524;
    const level = 0.25 * getProgress(timeSec, ruleSec + 0.5, 1);
    drawStudy(frame);
    drawAdult(frame, {
      x: 116,
      y: FLOOR_Y - 6,
      facing: 0.4,
      gesture: blendGestures(timeSec, [
        [1.6, 'wave'],
        [ruleSec + 2, 'rest'],
      ]),
    });
    drawDegul(frame, {
      x: 320,
      y: FLOOR_Y + 10,
      size: 280,
      facing: 0.3,
      rightHand: { ...getHandle(bagX, level), weight: getProgress(timeSec, ruleSec, 0.4) },
      drawHeld: () => drawRaisedBag(frame, 2, bagX, level),
    });
    drawSafetyCard(frame, {
      adultRole: 'none',
      rules: [
        { text: '가방을 꼭 잡아요', mark: 'tick', fromSec: ruleSec },
        { text: '의자에 올라서지 않아요', mark: 'prohibition', fromSec: ruleSec + 1.7 },
      ],
    });
  },
};

function drawTapeMeasure(frame: Frame): void {
  drawPart(frame, 'tape-blade', { x: -50, y: 46, rotation: Math.PI / 2, scale: 0.5 });
  drawPart(frame, 'tape-case', { x: -40, y: 60, scale: 1.7 });
}

export const MATERIALS: Chapter = {
  title: '준비물',
  lines: [{ speaker: 'degul', text: '가득 찬 물병, 천 가방, 줄자, 스티커가 필요해요.' }],
  sounds: [0.3, 1.1, 1.9, 2.7].map(atSec => ({ name: 'pop', atSec })),
  draw(frame) {
    drawStudy(frame);
    drawMaterials(
      frame,
      [
        {
          name: '500 mL 물',
          quantity: '2병',
          picture: () =>
            [-44, 44].forEach(x => drawPart(frame, 'bottle', { x, y: 92, scale: 1.25 })),
        },
        { name: '천 가방', quantity: '1개', picture: () => drawBag(frame, 0, { y: 92 }) },
        { name: '줄자', quantity: '1개', picture: drawTapeMeasure },
        {
          name: '스티커',
          quantity: '2장',
          picture: () =>
            [-1, 1].forEach(side =>
              drawPart(frame, 'sticker', { x: 50 * side, y: 24 * side, scale: 1.8 }),
            ),
        },
      ],
      { staggerSec: 0.8 },
    );
  },
};

const CHOICES_Y = 596;
const CONDITION = '두 병을 50 cm 들 때와 한 병을 1 m 들 때,';
const QUESTION = '어느 쪽이 일을 더 많이 할까요?';

export const PREDICTION: Chapter = {
  title: '예상하기',
  lines: [
    { speaker: 'owl', text: CONDITION },
    { speaker: 'owl', text: QUESTION, isPrediction: true },
  ],
  sounds: [{ name: 'rise', atSec: 1 }],
  draw(frame) {
    drawComparison(frame, PREDICTION_INSET);
    drawPlacedChoices(frame, [
      { text: LANES[0]!.name, x: 270, y: CHOICES_Y, fromSec: 0.3 },
      { text: LANES[1]!.name, x: 1000, y: CHOICES_Y, fromSec: 2.8 },
      { text: '둘이 같아요', x: 640, y: CHOICES_Y },
    ]);
    drawHeadline(frame, '두 가지 방법으로 들어요', { toSec: frame.getLineStart(1) - 0.2 });
    drawPrediction(frame, { question: `${CONDITION}\n${QUESTION}`, choices: [] });
  },
};
