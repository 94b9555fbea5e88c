import {
  animateValue,
  animateWalk,
  blendGestures,
  type Chapter,
  CLAY_COLORS,
  DIRECTIONS,
  drawAdult,
  drawArrow,
  drawArtPart,
  drawDegul,
  drawHeadline,
  drawLabel,
  drawMaterials,
  drawPrediction,
  drawQuestionMark,
  drawSafetyCard,
  drawSetting,
  drawShots,
  type Frame,
  type Material,
} from '../../../scripts/video';
import { createPartPicture, drawForbiddenItems, GOGGLES, TAPE } from '../shared/safetyGear';
import {
  CLOSE_PAD,
  drawCloseField,
  drawPadShadow,
  drawSafetyLine,
  getStandingRocket,
  SAFE_ADULT,
  SAFE_DEGUL,
  WIDE_PAD,
} from './field';
import { drawRocket, PROPS } from './rocket';

const DISTANCE_SHOT_SEC = 5.4;
const SECOND_PAGE_SEC = 4.3;
const FORBIDDEN_PAGE_SEC = 6.7;

function drawRules(frame: Frame): void {
  drawSetting(frame, 'field');
  drawAdult(frame, {
    ...SAFE_ADULT,
    x: 360,
    size: 450,
    facing: 0.3,
    gesture: blendGestures(frame.timeSec, [[0.3, 'present']]),
  });
  drawDegul(frame, {
    ...SAFE_DEGUL,
    x: 140,
    gesture: blendGestures(frame.timeSec, [[2.6, 'thumbUp']]),
  });
  drawSafetyCard(frame, {
    adultRole: 'performs',
    rules: [
      { text: '도로, 차, 전깃줄은 멀리', mark: 'tick', fromSec: 0.5 },
      { text: '모두 보안경을 써요', mark: 'tick', fromSec: 1.1 },
      { text: '눈에 튀면 15분 씻어요', mark: 'tick', fromSec: 1.7 },
      { text: '병 위로 숙이면 안 돼요', mark: 'prohibition', fromSec: 2.3 },
    ],
  });
}

function drawDistance(frame: Frame): void {
  const { timeSec } = frame;
  const rocket = getStandingRocket(WIDE_PAD);
  const arrivalSec = DISTANCE_SHOT_SEC + 1.3;
  drawSetting(frame, 'field');
  drawPadShadow(frame, WIDE_PAD);
  drawRocket(frame, { ...rocket, fill: 0, hasCork: false });
  drawAdult(frame, { ...SAFE_ADULT, x: 1170, facing: -0.5, gesture: 'wave' });
  drawDegul(frame, {
    ...SAFE_DEGUL,
    ...animateWalk(timeSec, [
      [DISTANCE_SHOT_SEC, 340],
      [arrivalSec, 200],
    ]),
    facing: animateValue(timeSec, [
      [arrivalSec, -1],
      [arrivalSec + 0.3, 0.5],
    ]),
    gesture: blendGestures(timeSec, [[arrivalSec + 0.3, 'wave']]),
  });
  drawSafetyLine(frame, DISTANCE_SHOT_SEC + 0.2);
  drawHeadline(frame, '어린이는 끝까지 멀리서 봐요', { fromSec: DISTANCE_SHOT_SEC });
}

export const SAFETY: Chapter = {
  title: '안전 약속',
  lines: [
    { speaker: 'adult', text: '로켓은 넓은 바깥에서 어른만 다뤄요.' },
    { speaker: 'degul', text: '보안경을 쓰고 10 m 떨어져요.' },
  ],
  durationSec: 8.4,
  sounds: [{ name: 'steps', atSec: DISTANCE_SHOT_SEC }],
  draw: frame =>
    drawShots(frame, [
      [0, drawRules],
      [DISTANCE_SHOT_SEC, drawDistance],
    ]),
};

function drawPencils({ context }: Frame): void {
  ['pencil-yellow', 'pencil-coral', 'pencil-violet'].forEach((id, index) =>
    drawArtPart(context, PROPS, id, { x: 34 * (index - 1), scale: 0.85, rotation: 0.12 * index }),
  );
}

const ROCKET_MATERIALS: Material[] = [
  {
    name: '탄산음료 페트병',
    quantity: '500 mL',
    picture: frame => drawRocket(frame, { scale: 0.64, legProgress: 0, tapeProgress: 0 }),
  },
  { name: '일반 식초', quantity: '100 mL', picture: createPartPicture(PROPS, 'vinegar') },
  { name: '베이킹 소다', quantity: '5 g', picture: createPartPicture(PROPS, 'soda') },
  { name: '휴지', quantity: '1장', picture: createPartPicture(PROPS, 'tissue') },
  {
    name: '코르크 마개',
    quantity: '1개',
    picture: createPartPicture(PROPS, 'cork', { scale: 2.6 }),
  },
  { name: '안 깎은 연필', quantity: '3자루', picture: drawPencils },
];
const OTHER_MATERIALS: Material[] = [
  TAPE,
  GOGGLES,
  { name: '씻을 물', quantity: '1 L', picture: createPartPicture(PROPS, 'water') },
  { name: '긴 막대', quantity: '1개', picture: createPartPicture(PROPS, 'stick-icon') },
];
const FORBIDDEN_ITEMS = [
  { name: '돌려 닫는 뚜껑', picture: createPartPicture(PROPS, 'screw-cap') },
  { name: '유리병, 흠 난 병', picture: createPartPicture(PROPS, 'glass-bottle') },
  { name: '빙초산', picture: createPartPicture(PROPS, 'strong-vinegar') },
  { name: '2배, 3배 식초', picture: createPartPicture(PROPS, 'double-vinegar') },
  { name: '과탄산소다', picture: createPartPicture(PROPS, 'percarbonate') },
  { name: '락스', picture: createPartPicture(PROPS, 'bleach') },
];

export const MATERIALS: Chapter = {
  title: '준비물',
  durationSec: 10.9,
  lines: [
    { speaker: 'adult', text: '재료의 양은 절대 늘리지 않아요.' },
    { speaker: 'adult', text: '씻을 물도 챙겨요.', atSec: SECOND_PAGE_SEC },
    { speaker: 'adult', text: '돌려 닫는 뚜껑은 절대 안 돼요!', atSec: FORBIDDEN_PAGE_SEC },
  ],
  sounds: [
    { name: 'pop', atSec: 0.3 },
    { name: 'pop', atSec: SECOND_PAGE_SEC },
    { name: 'wrong', atSec: FORBIDDEN_PAGE_SEC },
  ],
  draw(frame) {
    drawSetting(frame, 'field');
    drawMaterials(frame, ROCKET_MATERIALS, { toSec: SECOND_PAGE_SEC, staggerSec: 0.15 });
    drawMaterials(frame, OTHER_MATERIALS, {
      fromSec: SECOND_PAGE_SEC,
      toSec: FORBIDDEN_PAGE_SEC,
      staggerSec: 0.08,
    });
    drawForbiddenItems(frame, FORBIDDEN_ITEMS, FORBIDDEN_PAGE_SEC);
  },
};

/** The rocket is empty here, so that the adult can stand next to it. */
export const PREDICTION: Chapter = {
  title: '예상하기',
  lines: [
    {
      speaker: 'adult',
      text: '식초가 아래로 뿜어져 나오면 병은 어느 쪽으로 갈까요?',
      isPrediction: true,
    },
  ],
  draw(frame) {
    const pad = { ...CLOSE_PAD, scale: 0.98 };
    const rocket = { ...getStandingRocket(pad), fill: 0, hasCork: false };
    drawCloseField(frame);
    drawPadShadow(frame, pad);
    drawRocket(frame, rocket);
    drawAdult(frame, {
      ...SAFE_ADULT,
      x: 420,
      y: 630,
      size: 470,
      kneel: 1,
      facing: 0.6,
      target: rocket,
      lookAt: rocket,
      gesture: blendGestures(frame.timeSec, [
        [0.5, 'point'],
        [5.8, 'think'],
      ]),
    });
    drawArrow(frame, {
      x: pad.x,
      y: 566,
      angle: DIRECTIONS.down,
      length: 100,
      color: CLAY_COLORS.blue,
      fromSec: 1.2,
    });
    drawLabel(frame, { text: '식초', tone: 'distance', x: pad.x + 180, y: 590, fromSec: 1.2 });
    drawQuestionMark(frame, { x: pad.x + 150, y: 340, fromSec: 3.4 });
    drawPrediction(frame, {
      question: '병은 어느 쪽으로 갈까요?',
      choices: ['위로 솟아요', '아래로 눌려요', '그대로 있어요'],
    });
  },
};
