import {
  animateValue,
  blendGestures,
  type Chapter,
  CLAY_COLORS,
  drawAdult,
  drawArtPart,
  drawDegul,
  drawMaterials,
  drawPrediction,
  drawQuestionMark,
  drawSafetyCard,
  drawSetting,
  drawStroke,
  type Frame,
} from '../../../scripts/video';
import { createPartPicture, GOGGLES, TAPE } from '../shared/safetyGear';
import { drawScissors } from './crafting';
import { CUP, drawFrogOnCup, FULL_PRESS, getPressedHeight, PROPS } from './frog';
import { drawPressing, FLOOR_Y } from './jumping';

export const SAFETY: Chapter = {
  title: '안전 약속',
  lines: [
    { speaker: 'adult', text: '가위질은 어른이 해요.' },
    { speaker: 'degul', text: '보안경을 쓰고, 컵 위로 얼굴을 내밀지 않아요.' },
  ],
  sounds: [
    { name: 'snip', atSec: 1 },
    { name: 'pop', lineIndex: 1, atSec: 0 },
  ],
  draw(frame) {
    const { timeSec } = frame;
    const gogglesSec = frame.getLineStart(1);
    drawSetting(frame, 'playroom');
    drawAdult(frame, {
      x: 330,
      y: FLOOR_Y - 14,
      facing: 0.3,
      hasGoggles: true,
      gesture: blendGestures(timeSec, [
        [0.4, 'wave'],
        [gogglesSec, 'rest'],
      ]),
    });
    drawDegul(frame, {
      x: 130,
      y: FLOOR_Y - 10,
      size: 200,
      facing: 0.3,
      hasGoggles: true,
      gesture: blendGestures(timeSec, [[gogglesSec, 'thumbUp']]),
    });
    drawSafetyCard(frame, {
      adultRole: 'required',
      rules: [
        { text: '가위질은 어른이 해요', mark: 'tick', fromSec: 0.5 },
        { text: '모두 보안경을 써요', mark: 'tick', fromSec: gogglesSec - 0.6 },
        { text: '컵 위로 얼굴 내밀지 마요', mark: 'prohibition', fromSec: gogglesSec + 0.6 },
        { text: '고무 알레르기면 손대지 마요', mark: 'prohibition', fromSec: gogglesSec + 1.8 },
      ],
    });
  },
};

function drawTwoCups({ context }: Frame): void {
  drawArtPart(context, PROPS, 'base-cup', { x: -44, y: -70, scale: 0.75, rotation: Math.PI });
  drawArtPart(context, PROPS, 'frog', { x: 44, y: 90, scale: 0.75 });
}

export const MATERIALS: Chapter = {
  title: '준비물',
  durationSec: 5,
  lines: [{ speaker: 'adult', text: '종이컵과 고무줄이 두 개씩 필요해요.' }],
  sounds: [{ name: 'pop', atSec: 0.3 }],
  draw(frame) {
    drawSetting(frame, 'kitchen');
    drawMaterials(frame, [
      { name: '종이컵', quantity: '2개', picture: drawTwoCups },
      { name: '고무줄', quantity: '2개', picture: createPartPicture(PROPS, 'bands') },
      { name: '가위', quantity: '1개', picture: tile => drawScissors(tile, { rotation: 0.7 }, 1) },
      TAPE,
      GOGGLES,
    ]);
  },
};

/** The frog is too small for a thumbnail in the shots that hold a whole jump. */
function drawThumbnail(frame: Frame): void {
  const cup = { x: 800, y: 660, scale: 1.3, height: 270 };
  drawSetting(frame, 'playroom');
  drawFrogOnCup(frame, cup);
  for (const side of [-1, 0, 1]) {
    const x = cup.x + side * 48;
    drawStroke(frame, {
      points: [
        { x, y: 336 },
        { x, y: 412 - 24 * Math.abs(side) },
      ],
      color: CLAY_COLORS.blue,
      width: 8,
    });
  }
  drawDegul(frame, {
    x: 420,
    y: cup.y,
    size: 330,
    facing: 0.5,
    hasGoggles: true,
    gesture: 'cheer',
  });
}

export const PREDICTION: Chapter = {
  title: '예상하기',
  lines: [{ speaker: 'adult', text: '깊이 누르면 얼마나 높이 뛸까요?', isPrediction: true }],
  stillSec: 0,
  draw(frame) {
    if (frame.isStill) {
      drawThumbnail(frame);
      return;
    }
    const height = animateValue(frame.timeSec, [
      [0.7, CUP.height],
      [2, getPressedHeight(FULL_PRESS)],
    ]);
    drawPressing(frame, { height, grip: 1, scale: 0.92, expression: 'think' });
    drawQuestionMark(frame, { x: 760, y: 350, fromSec: 2.2 });
    drawPrediction(frame, {
      question: '깊이 누르면 얼마나 높이 뛸까요?',
      choices: ['더 낮게 뛰어요', '똑같이 뛰어요', '더 높이 뛰어요'],
    });
  },
};
