import {
  blendGestures,
  type Chapter,
  drawAdult,
  drawDegul,
  drawGroup,
  drawHeadline,
  drawLabel,
  drawMaterials,
  drawPrediction,
  drawSafetyCard,
  type Frame,
  getProgress,
  getWave,
} from '../../../scripts/video';
import { drawPlacedChoices } from '../shared/placedChoices';
import {
  BARE,
  drawBag,
  drawBaggedIce,
  drawPart,
  drawTablecloth,
  drawWinterRoom,
  ROOM_FLOOR_Y,
  WRAPPED,
} from './apparatus';
import { drawBundle } from './towel';

const SPILL = { x: 600, y: ROOM_FLOOR_Y + 6 };
const WIPE_DURATION_SEC = 2.2;

export const SAFETY: Chapter = {
  title: '안전 약속',
  lines: [
    { speaker: 'degul', text: '먼저 어른에게 알려요.' },
    { speaker: 'adult', text: '얼음은 입에 넣지 않고, 흘린 물은 바로 닦아요.' },
    { speaker: 'adult', text: '소금, 드라이아이스는 안 돼요.' },
  ],
  sounds: [
    { name: 'pop', lineIndex: 1, atSec: 0 },
    { name: 'slide', lineIndex: 1, atSec: 2.3 },
    { name: 'pop', lineIndex: 2, atSec: 0 },
  ],
  draw(frame) {
    const { timeSec } = frame;
    const ruleSec = frame.getLineStart(1);
    const wipeSec = ruleSec + 2.3;
    const wiped = getProgress(timeSec, wipeSec, WIPE_DURATION_SEC, 'linear');
    const stoop =
      getProgress(timeSec, wipeSec - 0.5, 0.5) -
      getProgress(timeSec, wipeSec + WIPE_DURATION_SEC, 0.5);
    const rag = { x: SPILL.x - 56 + 36 * getWave(wiped, 1 / 3), y: SPILL.y - 8 };
    drawWinterRoom(frame);
    drawAdult(frame, {
      x: 140,
      y: ROOM_FLOOR_Y - 20,
      variant: 'helper',
      facing: 0.4,
      gesture: blendGestures(timeSec, [
        [1.4, 'wave'],
        [ruleSec, 'rest'],
        [wipeSec + WIPE_DURATION_SEC, 'thumbUp'],
      ]),
    });
    drawPart(frame, 'spill', { ...SPILL, scale: 1 - wiped });
    drawPart(frame, 'rag', rag);
    drawDegul(frame, {
      x: 390,
      y: ROOM_FLOOR_Y + 6,
      size: 260,
      facing: 0.4,
      crouch: 0.7 * stoop,
      lean: 0.2 * stoop,
      rightHand: { x: rag.x, y: rag.y - 16, shape: 'press', weight: stoop },
    });
    drawSafetyCard(frame, {
      adultRole: 'none',
      rules: [
        { text: '얼음을 입에 넣지 않아요', mark: 'prohibition', fromSec: ruleSec },
        { text: '흘린 물은 바로 닦아요', mark: 'tick', fromSec: wipeSec },
        { text: '소금, 드라이아이스 금지', mark: 'prohibition', fromSec: frame.getLineStart(2) },
      ],
    });
  },
};

const ORIGIN = { x: 0, y: 0 };

function drawPair(frame: Frame, scale: number, drawItem: () => void): void {
  [-1, 1].forEach(side => drawGroup(frame, { x: 46 * side, y: 18 * side, scale }, drawItem));
}

export const MATERIALS: Chapter = {
  title: '준비물',
  lines: [{ speaker: 'degul', text: '얼음, 지퍼 백, 수건, 접시, 찻숟가락이 필요해요.' }],
  durationSec: 5.75,
  sounds: [0.3, 1, 1.7, 2.4, 3.1].map(atSec => ({ name: 'pop', atSec })),
  draw(frame) {
    drawTablecloth(frame);
    drawMaterials(
      frame,
      [
        {
          name: '같은 크기 얼음',
          quantity: '2개',
          picture: () => drawPair(frame, 0.75, () => drawPart(frame, 'ice')),
        },
        {
          name: '지퍼 백',
          quantity: '2장',
          picture: () => drawPair(frame, 0.55, () => drawBag(frame, ORIGIN)),
        },
        {
          name: '두꺼운 수건',
          quantity: '1장',
          picture: () =>
            drawPart(frame, 'side-flap', { x: 0, y: -60, rotation: Math.PI / 2, scale: 0.68 }),
        },
        {
          name: '접시',
          quantity: '2개',
          picture: () => drawPair(frame, 0.32, () => drawPart(frame, 'plate')),
        },
        {
          name: '찻숟가락',
          quantity: '1개',
          picture: () => drawPart(frame, 'spoon', { x: -56, y: 56, rotation: 0.8 }),
        },
      ],
      { staggerSec: 0.7 },
    );
  },
};

const QUESTION = '이불을 덮은 얼음이 더 빨리 녹을까요?';
const PEEK_SEC = 1.2;
/** Moves the plates to the left, which leaves the right for the choices. */
const PLATES_PLACEMENT = { x: -76, y: 60, scale: 0.76 };
const CHOICES = ['더 빨리 녹아요', '똑같이 녹아요', '더 천천히 녹아요'];

export const PREDICTION: Chapter = {
  title: '예상하기',
  lines: [
    { speaker: 'degul', text: '수건이 이불이에요.' },
    { speaker: 'owl', text: QUESTION, isPrediction: true },
  ],
  draw(frame) {
    drawTablecloth(frame);
    drawGroup(frame, PLATES_PLACEMENT, () => {
      [BARE, WRAPPED].forEach(position => drawPart(frame, 'plate', position));
      drawBaggedIce(frame, BARE);
      drawBundle(frame, WRAPPED, getProgress(frame.timeSec, PEEK_SEC, 0.6));
    });
    drawLabel(frame, { text: '그냥 둔 얼음', x: 212, y: 570, fromSec: 0.4 });
    drawLabel(frame, { text: '이불 덮은 얼음', x: 608, y: 570, fromSec: 0.4 });
    drawHeadline(frame, '수건 이불 속에 얼음이 있어요', { toSec: frame.getLineStart(1) - 0.1 });
    drawPlacedChoices(
      frame,
      CHOICES.map((text, index) => ({ text, x: 1030, y: 260 + 112 * index })),
    );
    drawPrediction(frame, { question: QUESTION, choices: [] });
  },
};
