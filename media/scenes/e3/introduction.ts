import {
  animateValue,
  animateWalk,
  blendGestures,
  type Chapter,
  drawAdult,
  drawDegul,
  drawGroundShadow,
  drawGroup,
  drawHand,
  drawLabel,
  drawMaterials,
  drawPrediction,
  drawQuestionMark,
  drawSafetyCard,
  drawSetting,
  type Frame,
  GROUND_LEVELS,
} from '../../../scripts/video';
import {
  drawCoins,
  drawDistance,
  drawPart,
  drawSeesaw,
  drawTable,
  getRulerPoint,
  MAX_ANGLE,
  PIVOT,
  SINGLE_COIN,
  SINGLE_COIN_CM,
} from './apparatus';

const FLOOR_Y = GROUND_LEVELS.playroom;

export const SAFETY: Chapter = {
  title: '안전 약속',
  lines: [
    { speaker: 'degul', text: '시작하기 전에 어른에게 알려요.' },
    { speaker: 'adult', text: '동전은 입에 넣거나 튕기지 않아요.' },
    { speaker: 'adult', text: '어린 동생에게서 멀리 둬요.' },
  ],
  sounds: [
    { name: 'steps', atSec: 0.3 },
    { name: 'pop', lineIndex: 1, atSec: 0 },
    { name: 'pop', lineIndex: 1, atSec: 1.8 },
    { name: 'pop', lineIndex: 2, atSec: 0 },
  ],
  draw(frame) {
    const { timeSec } = frame;
    const ruleSec = frame.getLineStart(1);
    const walk = animateWalk(timeSec, [
      [0, -60],
      [1.8, 156],
    ]);
    drawSetting(frame, 'playroom');
    drawAdult(frame, {
      x: 470,
      y: FLOOR_Y,
      variant: 'helper',
      facing: -0.4,
      gesture: blendGestures(timeSec, [
        [1.8, 'thumbUp'],
        [ruleSec, 'present'],
        [9, 'thumbUp'],
      ]),
    });
    drawDegul(frame, {
      ...walk,
      y: FLOOR_Y,
      size: 240,
      facing: 0.6,
      rightHand: { x: walk.x + 165, y: FLOOR_Y - 96, shape: 'hold' },
      drawHeld: ({ rightHand }) =>
        drawGroup(frame, { ...rightHand, scale: 0.75 }, () => {
          [-36, 36].forEach(x => drawCoins(frame, 2, { x, y: -30, scale: 0.9 }));
          drawPart(frame, 'dish');
        }),
    });
    drawSafetyCard(frame, {
      adultRole: 'none',
      rules: [
        { text: '동전을 입에 넣지 않아요', mark: 'prohibition', fromSec: ruleSec },
        { text: '자로 튕기지 않아요', mark: 'prohibition', fromSec: ruleSec + 1.8 },
        { text: '동생에게서 멀리 둬요', mark: 'tick', fromSec: frame.getLineStart(2) },
      ],
    });
  },
};

function drawFourCoins(frame: Frame): void {
  for (const y of [-26, 50]) {
    [-50, 50].forEach(x => drawCoins(frame, 1, { x, y, scale: 1.05 }));
  }
}

export const MATERIALS: Chapter = {
  title: '준비물',
  lines: [{ speaker: 'degul', text: '단단한 자, 육각 연필, 동전 네 개, 테이프가 필요해요.' }],
  sounds: [0.3, 1.3, 2.3, 3.3].map(atSec => ({ name: 'pop', atSec })),
  draw(frame) {
    drawTable(frame);
    drawMaterials(
      frame,
      [
        {
          name: '단단한 자',
          quantity: '30 cm 1개',
          picture: () => drawPart(frame, 'ruler', { scale: 0.26, rotation: -0.55 }),
        },
        {
          name: '안 깎은 연필',
          quantity: '육각 1자루',
          picture: () => drawPart(frame, 'whole-pencil', { rotation: -0.55 }),
        },
        { name: '100원 동전', quantity: '4개', picture: drawFourCoins },
        { name: '테이프', quantity: '2조각', picture: () => drawPart(frame, 'tape-roll') },
      ],
      { staggerSec: 1 },
    );
  },
};

const QUESTION = '동전 두 개는 어디에 놓아야 수평이 될까요?';
const CANDIDATE_CM = [7, 12, 14];
const HOVER_HEIGHT = 34;

export const PREDICTION: Chapter = {
  title: '예상하기',
  lines: [
    { speaker: 'owl', text: '동전 한 개가 12 cm 거리에 있어요.' },
    { speaker: 'owl', text: QUESTION, isPrediction: true },
  ],
  draw(frame) {
    const { timeSec } = frame;
    const questionSec = frame.getLineStart(1);
    const route = [0, 1, 2, 0, 1].map(
      (index, order) => [questionSec + 1 + 1.5 * order, CANDIDATE_CM[index]!] as const,
    );
    const hover = getRulerPoint(animateValue(timeSec, route), -MAX_ANGLE);
    const coins = { x: hover.x, y: hover.y - HOVER_HEIGHT };
    drawTable(frame);
    drawSeesaw(frame, -MAX_ANGLE, [SINGLE_COIN]);
    drawDistance(frame, SINGLE_COIN_CM, { fromSec: 0.6 });
    drawGroundShadow(frame, { x: hover.x, y: hover.y + 10, width: 80 });
    drawCoins(frame, 2, coins);
    drawHand(frame.context, { x: coins.x + 36, y: coins.y - 14, shape: 'pinch', armAngle: -0.1 });
    drawLabel(frame, {
      text: '받침점',
      tone: 'highlight',
      x: PIVOT.x,
      y: 270,
      target: { x: PIVOT.x, y: PIVOT.y - 44 },
      fromSec: 0.4,
      toSec: questionSec,
    });
    drawQuestionMark(frame, { x: coins.x - 110, y: 384, fromSec: 1.5 });
    drawPrediction(frame, {
      question: QUESTION,
      choices: ['받침점에\n더 가까이', '한 개와\n같은 거리에', '받침점에서\n더 멀리'],
      choicesY: 232,
    });
  },
};
