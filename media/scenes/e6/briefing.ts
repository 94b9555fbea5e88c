import {
  animateHops,
  blendGestures,
  type Chapter,
  drawAdult,
  drawDegul,
  drawMaterials,
  drawPrediction,
  drawQuestionMark,
  drawSafetyCard,
  drawSetting,
  GROUND_LEVELS,
} from '../../../scripts/video';
import { createPartPicture, GLOVES_PICTURE } from '../shared/safetyGear';
import { drawTug, RESTING_TUG } from './sideView';
import { PROPS } from './tackle';

const GROUND_Y = GROUND_LEVELS.stage + 24;

export const SAFETY: Chapter = {
  title: '안전 약속',
  lines: [
    { speaker: 'adult', text: '장갑을 끼고 어른 두 명과 함께 해요.' },
    { speaker: 'adult', text: '줄을 목이나 몸에 절대 감지 않아요.' },
  ],
  sounds: [
    { name: 'pop', atSec: 0.5 },
    { name: 'wrong', lineIndex: 1, atSec: 0 },
  ],
  draw(frame) {
    const { timeSec } = frame;
    const warningSec = frame.getLineStart(1);
    const adult = { y: GROUND_Y - 20, size: 420, hasGloves: true };
    drawSetting(frame, 'stage');
    drawAdult(frame, {
      ...adult,
      x: 100,
      variant: 'helper',
      isTalking: false,
      facing: 0.2,
      gesture: blendGestures(timeSec, [
        [0.6, 'wave'],
        [warningSec, 'rest'],
      ]),
    });
    drawAdult(frame, {
      ...adult,
      x: 410,
      facing: 0.3,
      gesture: blendGestures(timeSec, [
        [0.4, 'wave'],
        [warningSec, 'present'],
      ]),
    });
    drawDegul(frame, { x: 256, y: GROUND_Y, size: 190, ...animateHops(timeSec, [1.4], 40) });
    drawSafetyCard(frame, {
      adultRole: 'required',
      rules: [
        { text: '모두 장갑을 껴요', mark: 'tick', fromSec: 0.5 },
        { text: '막대 사이 20 cm면 멈춰요', mark: 'tick', fromSec: 1.7 },
        { text: '줄을 목, 몸에 감지 마요', mark: 'prohibition', fromSec: warningSec },
        { text: '확 당기거나 놓지 마요', mark: 'prohibition', fromSec: warningSec + 1 },
      ],
    });
  },
};

export const MATERIALS: Chapter = {
  title: '준비물',
  lines: [{ speaker: 'adult', text: '매끈하고 튼튼한 막대와 줄을 준비해요.' }],
  sounds: [{ name: 'pop', atSec: 0.3 }],
  draw(frame) {
    drawSetting(frame, 'stage');
    drawMaterials(frame, [
      {
        name: '빗자루 막대',
        quantity: '2개',
        picture: createPartPicture(PROPS, 'brooms', { scale: 0.92 }),
      },
      { name: '매끈한 줄', quantity: '8 m', picture: createPartPicture(PROPS, 'rope') },
      { name: '장갑', quantity: '3켤레', picture: GLOVES_PICTURE },
    ]);
  },
};

export const PREDICTION: Chapter = {
  title: '예상하기',
  lines: [
    {
      speaker: 'adult',
      text: '줄을 여러 번 감으면 어른 둘을 끌어당길 수 있을까요?',
      isPrediction: true,
    },
  ],
  stillSec: 2.4,
  draw(frame) {
    drawTug(frame, { ...RESTING_TUG, degulExpression: 'think' });
    drawQuestionMark(frame, { x: 240, y: 290, fromSec: 1.5 });
    drawPrediction(frame, {
      question: '어른 둘을 끌어당길 수 있을까요?',
      choices: ['끌어당길 수 있어요', '꿈쩍도 안 해요'],
      choicesY: 600,
    });
  },
};
