import {
  animateValue,
  blendGestures,
  type Chapter,
  drawArt,
  drawArtPart,
  drawDegul,
  drawGroundShadow,
  drawGroup,
  drawMaterials,
  drawOwl,
  drawPrediction,
  drawQuestionMark,
  drawSafetyCard,
  getProgress,
  type Material,
  mixValues,
} from '../../../scripts/video';
import { createPartPicture } from '../shared/safetyGear';
import {
  drawBooks,
  drawCup,
  drawHeightGuide,
  drawHeightRuler,
  drawMarble,
  drawPinchingHand,
  drawRoom,
  drawSlide,
  drawStandingCup,
  getMarbleGrip,
  PROPS_ART,
} from './apparatus';
import { BOOKS, FLOOR_Y, getReleaseDistance, getTrackPoint } from './marbleRun';

const STRAY_MARBLE = { startX: -40, restX: 300, scale: 0.8, radius: 25 };
const STRAY_SEC = 6.6;
const PICK_UP_SEC = 9.6;

export const SAFETY: Chapter = {
  title: '안전 약속',
  lines: [
    { speaker: 'owl', text: '시작하기 전에 어른에게 알려요.' },
    { speaker: 'owl', text: '구슬은 입에 넣지 말고 동생에게서 멀리 둬요.' },
    { speaker: 'owl', text: '굴러간 구슬은 바로 주워요.' },
  ],
  sounds: [
    { name: 'pop', atSec: 1 },
    { name: 'roll', atSec: STRAY_SEC },
    { name: 'correct', atSec: PICK_UP_SEC + 0.6 },
  ],
  draw(frame) {
    const { timeSec } = frame;
    const floorY = FLOOR_Y + 16;
    const rolledX = mixValues(
      STRAY_MARBLE.startX,
      STRAY_MARBLE.restX,
      getProgress(timeSec, STRAY_SEC, 2.2, 'out'),
    );
    const reach = getProgress(timeSec, PICK_UP_SEC - 0.7, 0.6);
    const lift = getProgress(timeSec, PICK_UP_SEC, 0.8);
    const marble = { x: rolledX - 20 * lift, y: floorY - STRAY_MARBLE.radius - 130 * lift };
    drawRoom(frame);
    drawOwl(frame, {
      x: 115,
      y: FLOOR_Y - 50,
      size: 230,
      facing: 0.4,
      gesture: blendGestures(timeSec, [
        [0.2, 'present'],
        [PICK_UP_SEC + 0.6, 'cheer'],
      ]),
    });
    drawGroundShadow(frame, { x: marble.x, y: floorY, width: 50, elevation: 600 * lift });
    drawDegul(frame, {
      x: 450,
      y: floorY,
      facing: -0.4,
      crouch: reach - lift,
      lookAt: timeSec > STRAY_SEC ? marble : undefined,
      gesture: blendGestures(timeSec, [
        [0.4, 'wave'],
        [3.8, 'boast'],
        [STRAY_SEC + 1, 'startle'],
        [PICK_UP_SEC - 0.8, 'rest'],
      ]),
      leftHand: { x: marble.x + 10, y: marble.y - 6, shape: 'pinch', weight: reach },
      drawHeld: () =>
        drawArtPart(frame.context, PROPS_ART, 'marble', {
          ...marble,
          scale: STRAY_MARBLE.scale,
          rotation: rolledX / STRAY_MARBLE.radius,
        }),
    });
    drawSafetyCard(frame, {
      adultRole: 'none',
      rules: [
        { text: '구슬을 입에 넣지 않아요', mark: 'prohibition', fromSec: 1 },
        { text: '구슬은 동생에게서 멀리', mark: 'tick', fromSec: 1.6 },
        { text: '굴러가면 바로 주워요', mark: 'tick', fromSec: 2.2 },
      ],
    });
  },
};

const MATERIAL_LIST: readonly Material[] = [
  {
    name: '큰 구슬 (25 mm)',
    quantity: '1개',
    picture: createPartPicture(PROPS_ART, 'marble', { scale: 2.2 }),
  },
  {
    name: '접은 골판지',
    quantity: '50 cm',
    picture: createPartPicture(PROPS_ART, 'fold', { y: 16, scale: 1.15 }),
  },
  {
    name: '쌓은 책',
    quantity: '10 cm',
    picture: frame =>
      drawGroup(frame, { scale: 0.75 }, () =>
        drawGroup(frame, { x: 70 - BOOKS.rightX, y: 120 - FLOOR_Y }, () => drawBooks(frame)),
      ),
  },
  {
    name: '종이컵',
    quantity: '1개',
    picture: frame => drawCup(frame, { x: 0, y: 86, scale: 1.1 }, false),
  },
  {
    name: '자',
    quantity: '1개',
    picture: ({ context }) =>
      drawArt(context, 'props/ruler', { x: 0, y: 0, width: 230, height: 60, rotation: -0.6 }),
  },
];

export const MATERIALS: Chapter = {
  title: '준비물',
  durationSec: 6,
  lines: [{ speaker: 'jjirit', text: '구슬, 골판지, 책, 종이컵, 자를 준비해요.' }],
  sounds: MATERIAL_LIST.map((_, index) => ({ name: 'pop', atSec: 0.3 + 0.5 * index })),
  draw(frame) {
    drawRoom(frame);
    drawMaterials(frame, MATERIAL_LIST, { staggerSec: 0.5 });
  },
};

const QUESTION = '두 배 높은 곳에서 놓으면 컵은 얼마나 밀릴까요?';

export const PREDICTION: Chapter = {
  title: '예상하기',
  lines: [{ speaker: 'owl', text: QUESTION, isPrediction: true }],
  draw(frame) {
    const heightCm = animateValue(frame.timeSec, [
      [0.8, 3],
      [2, 6],
    ]);
    const distance = getReleaseDistance(heightCm);
    const marble = getTrackPoint(distance);
    drawRoom(frame);
    drawSlide(frame, () => {
      drawMarble(frame, getReleaseDistance(3), 0.4);
      drawMarble(frame, distance);
    });
    drawHeightRuler(frame);
    [3, heightCm].forEach(guideCm => drawHeightGuide(frame, guideCm));
    drawStandingCup(frame, 0);
    drawPinchingHand(frame, getMarbleGrip(heightCm));
    drawOwl(frame, {
      x: 1120,
      y: FLOOR_Y + 10,
      size: 250,
      facing: -0.5,
      lookAt: marble,
      gesture: blendGestures(frame.timeSec, [
        [0.3, 'present'],
        [5, 'think'],
      ]),
    });
    drawQuestionMark(frame, { x: 900, y: 356, fromSec: 3 });
    drawPrediction(frame, {
      question: QUESTION,
      choices: ['똑같이 밀려요', '두 배쯤 밀려요', '네 배쯤 밀려요'],
    });
  },
};
