import {
  blendGestures,
  type Chapter,
  type ClayPlacement,
  drawAdult,
  drawArtPart,
  drawBadge,
  drawDegul,
  drawMaterials,
  drawPrediction,
  drawQuestionMark,
  drawSafetyCard,
  drawSetting,
  drawStroke,
  type Frame,
  getPopScale,
  getWave,
  GROUND_LEVELS,
  offsetPoint,
} from '../../../scripts/video';
import {
  ART,
  drawHolder,
  drawRoom,
  drawStartLevel,
  getSockPosition,
  RELEASE_ANGLE,
  START_Y,
  STRING_COLOR,
} from './pendulum';

const STONE_SEC = 7;

function createPicture(...parts: [groupId: string, placement: ClayPlacement][]) {
  return ({ context }: Frame) =>
    parts.forEach(([groupId, placement]) => drawArtPart(context, ART, groupId, placement));
}

export const SAFETY: Chapter = {
  title: '안전 약속',
  lines: [
    { speaker: 'adult', text: '어른과 함께 해요.' },
    { speaker: 'adult', text: '실은 목에, 양말은 얼굴에 가까이 대지 않아요.' },
    { speaker: 'adult', text: '딱딱한 것은 넣지 않아요.' },
  ],
  sounds: [
    { name: 'pop', atSec: 2.3 },
    { name: 'pop', atSec: 4 },
    { name: 'wrong', atSec: STONE_SEC + 0.3 },
  ],
  draw(frame) {
    const { context, timeSec } = frame;
    const floorY = GROUND_LEVELS.playroom;
    drawSetting(frame, 'playroom');
    drawAdult(frame, {
      x: 420,
      y: floorY,
      facing: -0.3,
      rightHand: { x: 560, y: 360 },
      gesture: blendGestures(timeSec, [
        [0.3, 'wave'],
        [2.2, 'rest'],
        [STONE_SEC, 'present'],
      ]),
      drawHeld: ({ rightHand }) => {
        const rotation = 0.14 * getWave(timeSec, 1.1);
        const sock = offsetPoint(rightHand, { x: 0, y: 180 }, rotation);
        drawStroke(frame, { points: [rightHand, sock], color: STRING_COLOR, width: 5 });
        drawArtPart(context, ART, 'tied-sock', { ...sock, rotation, scale: 0.75 });
      },
    });
    drawDegul(frame, {
      x: 150,
      y: floorY,
      size: 250,
      facing: 0.5,
      gesture: blendGestures(timeSec, [
        [0.5, 'wave'],
        [2.2, 'rest'],
        [5, 'thumbUp'],
        [STONE_SEC, 'startle'],
      ]),
    });
    drawArtPart(context, ART, 'stone', {
      x: 860,
      y: 620,
      scale: 1.2 * getPopScale(frame, { fromSec: STONE_SEC }),
    });
    drawBadge(frame, { mark: 'cross', x: 960, y: 570, fromSec: STONE_SEC + 0.3 });
    drawSafetyCard(frame, {
      adultRole: 'required',
      rules: [
        { text: '실을 목에 대지 마요', mark: 'prohibition', fromSec: 2.3 },
        { text: '얼굴 가까이 대지 마요', mark: 'prohibition', fromSec: 4 },
        { text: '돌이나 쇠는 안 돼요', mark: 'prohibition', fromSec: STONE_SEC },
      ],
    });
  },
};

export const MATERIALS: Chapter = {
  title: '준비물',
  lines: [
    { speaker: 'degul', text: '양말, 쌀 100 g, 실 50 cm를 준비해요.' },
    { speaker: 'degul', text: '테이프, 탁자, 자도 필요해요.' },
  ],
  sounds: [0.3, 1.3, 2.3, 3.3, 4.3, 5.3].map(atSec => ({ name: 'pop', atSec })),
  draw(frame) {
    drawSetting(frame, 'playroom');
    drawMaterials(
      frame,
      [
        { name: '양말', quantity: '1짝', picture: createPicture(['flat-sock', {}]) },
        {
          name: '쌀',
          quantity: '100 g',
          picture: createPicture(
            ['rice-heap', { y: 20 }],
            ['rice-cup', { y: 20 }],
            ['rice-fill', { y: 20 }],
          ),
        },
        { name: '실', quantity: '50 cm', picture: createPicture(['string', {}]) },
        { name: '튼튼한 테이프', quantity: '1개', picture: createPicture(['tape-roll', {}]) },
        {
          name: '탁자',
          quantity: '1개',
          picture: createPicture(['table', { y: -50, scale: 0.28 }]),
        },
        {
          name: '자',
          quantity: '1개',
          picture: createPicture(['ruler', { x: -80, y: 76, rotation: 0.8, scale: 0.85 }]),
        },
      ],
      { staggerSec: 1 },
    );
  },
};

export const PREDICTION: Chapter = {
  title: '예상하기',
  lines: [
    { speaker: 'degul', text: '여기서 양말을 놓을 거예요.' },
    { speaker: 'adult', text: '양말은 처음보다 더 높이 올라갈까요?', isPrediction: true },
  ],
  draw(frame) {
    const farSide = getSockPosition(-RELEASE_ANGLE);
    drawRoom(frame);
    drawStartLevel(frame, { fromSec: 0.5 });
    drawQuestionMark(frame, { x: farSide.x, y: START_Y - 10, fromSec: 1.2 });
    drawHolder(frame, RELEASE_ANGLE);
    drawPrediction(frame, {
      question: '양말은 처음보다 더 높이 올라갈까요?',
      choices: ['더 높이', '조금 낮게', '똑같이'],
      choicesY: 590,
    });
  },
};
