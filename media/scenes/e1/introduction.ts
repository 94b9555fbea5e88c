import {
  animateWalk,
  blendGestures,
  type Chapter,
  drawAdult,
  drawArt,
  drawDegul,
  drawMaterials,
  drawPrediction,
  drawSafetyCard,
} from '../../../scripts/video';
import { BOOKS, drawBox, drawHallway, drawPart, FLOOR_Y } from './apparatus';
import { drawTrials } from './trials';

export const SAFETY: Chapter = {
  title: '안전 약속',
  lines: [
    { speaker: 'degul', text: '시작하기 전에 어른에게 알려요.' },
    { speaker: 'adult', text: '양말은 벗고, 상자는 두 손으로 들어요.' },
    { speaker: 'adult', text: '유리, 문, 가구는 밀지 않아요.' },
  ],
  sounds: [
    { name: 'steps', atSec: 0.3 },
    { name: 'pop', lineIndex: 1, atSec: 0 },
    { name: 'pop', lineIndex: 1, atSec: 1.6 },
    { name: 'pop', lineIndex: 2, atSec: 0 },
  ],
  draw(frame) {
    const { timeSec } = frame;
    const ruleSec = frame.getLineStart(1);
    const walk = animateWalk(timeSec, [
      [0, -40],
      [1.6, 160],
    ]);
    const box = { x: walk.x + 168, y: FLOOR_Y - 16, scale: 0.66 };
    drawHallway(frame);
    drawAdult(frame, {
      x: 512,
      y: FLOOR_Y + 40,
      variant: 'helper',
      facing: -0.4,
      gesture: blendGestures(timeSec, [
        [1.8, 'wave'],
        [ruleSec, 'rest'],
      ]),
    });
    drawDegul(frame, {
      ...walk,
      y: FLOOR_Y + 50,
      size: 255,
      facing: 0.5,
      leftHand: { x: box.x - 54, y: box.y, shape: 'hold' },
      rightHand: { x: box.x + 40, y: box.y, shape: 'hold' },
      drawHeld: () => drawBox(frame, box),
    });
    drawSafetyCard(frame, {
      adultRole: 'none',
      rules: [
        { text: '미끄러운 양말은 벗어요', mark: 'tick', fromSec: ruleSec },
        { text: '상자는 두 손으로 들어요', mark: 'tick', fromSec: ruleSec + 1.6 },
        { text: '유리, 문, 가구 밀기 금지', mark: 'prohibition', fromSec: frame.getLineStart(2) },
      ],
    });
  },
};

export const MATERIALS: Chapter = {
  title: '준비물',
  lines: [{ speaker: 'degul', text: '튼튼한 벽, 신발 상자, 책, 테이프, 자가 필요해요.' }],
  durationSec: 6,
  sounds: [0.3, 1, 1.7, 2.4, 3.1].map(atSec => ({ name: 'pop', atSec })),
  draw(frame) {
    const drawEmptyBox = () =>
      ['box-inside', 'box-front'].forEach(groupId =>
        drawPart(frame, groupId, { y: 60, scale: 0.85 }),
      );
    const drawBooks = () =>
      BOOKS.forEach(({ groupId, x, rotation }) =>
        drawPart(frame, groupId, { x, y: 80, rotation, scale: 1.15 }),
      );
    drawHallway(frame);
    drawMaterials(
      frame,
      [
        {
          name: '튼튼한 벽',
          quantity: '1곳',
          picture: () => drawPart(frame, 'wall-sample', { x: -102, y: 84, scale: 0.85 }),
        },
        { name: '신발 상자', quantity: '1개', picture: drawEmptyBox },
        { name: '책', quantity: '2권', picture: drawBooks },
        { name: '테이프', quantity: '2조각', picture: () => drawPart(frame, 'tape-roll') },
        {
          name: '자',
          quantity: '1개',
          picture: () =>
            drawArt(frame.context, 'props/ruler', { x: 0, y: 0, width: 240, rotation: -0.6 }),
        },
      ],
      { staggerSec: 0.7 },
    );
  },
};

const QUESTION = '셋 중 물체에 일을 한 것은 언제일까요?';

export const PREDICTION: Chapter = {
  title: '예상하기',
  lines: [
    { speaker: 'degul', text: '벽 밀기, 상자 밀기, 들고 있기!' },
    { speaker: 'owl', text: QUESTION, isPrediction: true },
  ],
  sounds: [0, 1, 2].map(atSec => ({ name: 'pop', atSec })),
  draw(frame) {
    // The labelled insets are the choices.
    drawTrials(frame, frame.getLineStart(1), 1);
    drawPrediction(frame, { question: QUESTION, choices: [] });
  },
};
