import {
  animateValue,
  animateWalk,
  applyCamera,
  blendGestures,
  type Chapter,
  drawAdult,
  drawArtPart,
  drawDegul,
  drawGroundShadow,
  drawHeadline,
  drawLabel,
  drawMaterials,
  drawPrediction,
  drawQuestionMark,
  drawSafetyCard,
  drawSetting,
  drawShots,
  type Frame,
  GROUND_LEVELS,
  mixPoints,
  type Point,
} from '../../../scripts/video';
import {
  createPartPicture,
  drawForbiddenItems,
  drawSafeDistance,
  GLOVES_PICTURE,
  GOGGLES,
} from '../shared/safetyGear';
import { BOTTLE_HEIGHT, drawLever, drawPressingHand, getSpoonPoint, PROPS, SPOON } from './lever';

const GROUND_Y = GROUND_LEVELS.playroom;
const ADULT = { y: GROUND_Y, hasGoggles: true, hasGloves: true };
const DEGUL = { y: GROUND_Y, size: 230, hasGoggles: true };
const TABLE = { x: 900, y: GROUND_Y - 124 };
const ROOM_BOTTLE_SCALE = 0.42;
const DISTANCE_SHOT_SEC = 5.4;
const FORBIDDEN_SEC = 5.8;
const THUMBNAIL_CAMERA = { x: 640, y: 380, zoom: 1.3 };
/** The hand rests here, between the middle (0) and the end (1), so that it suggests neither. */
const NEUTRAL_HAND_POSITION = 0.5;

function drawCappedBottle(frame: Frame, base: Point, scale: number): void {
  const neck = { x: base.x, y: base.y - BOTTLE_HEIGHT * scale, scale };
  drawArtPart(frame.context, PROPS, 'bottle', neck);
  drawArtPart(frame.context, PROPS, 'cap', neck);
}

function drawRules(frame: Frame): void {
  drawSetting(frame, 'playroom');
  drawAdult(frame, {
    ...ADULT,
    x: 370,
    facing: 0.3,
    gesture: blendGestures(frame.timeSec, [
      [0.4, 'wave'],
      [2.6, 'present'],
    ]),
  });
  drawDegul(frame, { ...DEGUL, x: 150, size: 200, facing: 0.4, lookAt: { x: 900, y: 300 } });
  drawSafetyCard(frame, {
    adultRole: 'performs',
    rules: [
      { text: '보안경 쓰고 장갑을 껴요', mark: 'tick', fromSec: 0.5 },
      { text: '병이 깨지면 음료는 버려요', mark: 'tick', fromSec: 1.1 },
      { text: '병을 흔들면 안 돼요', mark: 'prohibition', fromSec: 1.7 },
      { text: '유리 조각은 만지지 마요', mark: 'prohibition', fromSec: 2.3 },
    ],
  });
}

function drawDistance(frame: Frame): void {
  const { timeSec } = frame;
  const arrivalSec = DISTANCE_SHOT_SEC + 1.5;
  drawSetting(frame, 'playroom');
  drawAdult(frame, {
    ...ADULT,
    x: 1110,
    facing: -0.5,
    gesture: blendGestures(timeSec, [[arrivalSec, 'thumbUp']]),
  });
  drawGroundShadow(frame, { x: TABLE.x, y: GROUND_Y + 6, width: 300 });
  drawArtPart(frame.context, PROPS, 'table', TABLE);
  drawArtPart(frame.context, PROPS, 'towel', {
    x: TABLE.x - 30,
    y: TABLE.y - 8,
    scale: ROOM_BOTTLE_SCALE,
  });
  drawCappedBottle(frame, { x: TABLE.x - 30, y: TABLE.y - 6 }, ROOM_BOTTLE_SCALE);
  drawDegul(frame, {
    ...DEGUL,
    ...animateWalk(timeSec, [
      [DISTANCE_SHOT_SEC, 310],
      [arrivalSec, 180],
    ]),
    facing: animateValue(timeSec, [
      [arrivalSec, -1],
      [arrivalSec + 0.3, 0.5],
    ]),
    gesture: blendGestures(timeSec, [[arrivalSec + 0.3, 'wave']]),
  });
  drawSafeDistance(frame, {
    x: 420,
    y: GROUND_Y + 6,
    hazardX: TABLE.x - 140,
    text: '2 m',
    fromSec: arrivalSec - 0.6,
  });
  drawHeadline(frame, '어린이는 떨어져서 봐요', { fromSec: DISTANCE_SHOT_SEC });
}

const FORBIDDEN_ITEMS = [
  { name: '치아', picture: createPartPicture(PROPS, 'tooth') },
  { name: '칼', picture: createPartPicture(PROPS, 'knife') },
  { name: '라이터', picture: createPartPicture(PROPS, 'lighter') },
  { name: '식탁 모서리', picture: createPartPicture(PROPS, 'table', { y: -36, scale: 0.7 }) },
];

export const SAFETY: Chapter = {
  title: '안전 약속',
  lines: [
    { speaker: 'adult', text: '병뚜껑은 날아갈 수 있어서 어른만 따요.' },
    { speaker: 'degul', text: '나는 보안경을 쓰고 2 m 떨어져요.', atSec: DISTANCE_SHOT_SEC },
  ],
  sounds: [{ name: 'steps', atSec: DISTANCE_SHOT_SEC }],
  draw: frame =>
    drawShots(frame, [
      [0, drawRules],
      [DISTANCE_SHOT_SEC, drawDistance],
    ]),
};

export const MATERIALS: Chapter = {
  title: '준비물',
  lines: [
    { speaker: 'adult', text: '차가운 유리병 음료와 튼튼한 쇠숟가락을 준비해요.' },
    { speaker: 'adult', text: '치아나 칼로는 절대 따지 않아요.', atSec: FORBIDDEN_SEC },
  ],
  sounds: [
    { name: 'pop', atSec: 0.3 },
    { name: 'wrong', atSec: FORBIDDEN_SEC },
  ],
  draw(frame) {
    drawSetting(frame, 'kitchen');
    drawMaterials(
      frame,
      [
        {
          name: '유리병 탄산음료',
          quantity: '1병',
          picture: tile => drawCappedBottle(tile, { x: 0, y: 98 }, 0.56),
        },
        {
          name: '쇠숟가락',
          quantity: '1개',
          picture: createPartPicture(PROPS, 'spoon', { x: -50, y: 74, scale: 0.5, rotation: -0.7 }),
        },
        { name: '작업용 장갑', quantity: '1켤레', picture: GLOVES_PICTURE },
        {
          name: '수건',
          quantity: '1장',
          picture: createPartPicture(PROPS, 'towel', { y: 20, scale: 0.7, rotation: -0.3 }),
        },
        GOGGLES,
      ],
      { toSec: FORBIDDEN_SEC },
    );
    drawForbiddenItems(frame, FORBIDDEN_ITEMS, FORBIDDEN_SEC);
  },
};

function drawThumbnail(frame: Frame): void {
  const handlePoint = mixPoints(SPOON.middle, SPOON.end, NEUTRAL_HAND_POSITION);
  applyCamera(frame, THUMBNAIL_CAMERA);
  drawLever(frame, 0);
  drawPressingHand(frame, getSpoonPoint(handlePoint));
  drawQuestionMark(frame, { x: 860, y: 480 });
}

export const PREDICTION: Chapter = {
  title: '예상하기',
  lines: [
    {
      speaker: 'adult',
      text: '숟가락의 끝과 가운데 중 어디를 누르면 힘이 덜 들까요?',
      isPrediction: true,
    },
  ],
  stillSec: 0,
  draw(frame) {
    if (frame.isStill) {
      drawThumbnail(frame);
      return;
    }
    const middle = getSpoonPoint(SPOON.middle);
    const end = getSpoonPoint(SPOON.end);
    const handPosition = animateValue(frame.timeSec, [
      [0.6, NEUTRAL_HAND_POSITION],
      [1.2, 1],
      [1.7, 1],
      [2.5, 0],
      [3.2, 0],
      [3.9, NEUTRAL_HAND_POSITION],
    ]);
    drawLever(frame, 0, { reaction: { expression: 'think' } });
    drawPressingHand(frame, mixPoints(middle, end, handPosition));
    drawQuestionMark(frame, { x: 1200, y: 196, fromSec: 4 });
    drawLabel(frame, {
      text: '끝',
      tone: 'highlight',
      x: end.x + 30,
      y: 420,
      target: end,
      fromSec: 1.2,
    });
    drawLabel(frame, {
      text: '가운데',
      tone: 'highlight',
      x: middle.x,
      y: 420,
      target: middle,
      fromSec: 2.2,
    });
    drawPrediction(frame, { question: '어디를 누르면 힘이 덜 들까요?', choices: [] });
  },
};
