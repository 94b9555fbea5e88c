import {
  blendGestures,
  type Chapter,
  drawArtPart,
  drawDegul,
  drawGroup,
  drawMaterials,
  drawOwl,
  drawPanel,
  drawPrediction,
  drawQuestionMark,
  drawSafetyCard,
  drawSetting,
  getPopScale,
  type Material,
} from '../../../scripts/video';
import { createPartPicture } from '../shared/safetyGear';
import { BOWL, drawStriking, drawWatcher, PROPS_ART, TABLE_Y } from './apparatus';

/** Keeps the tray below the prediction card. */
const PREDICTION_PLACEMENT = { x: 84, y: 124, scale: 0.82 };
const HAZARD = { x: 420, y: 190 };
const RULES = [
  { text: '귀 옆에서 치지 않아요', partId: 'flat-tray', fromSec: 3.75 },
  { text: '랩을 얼굴에 대지 않아요', partId: 'film-box', fromSec: 5.6 },
  { text: '톱날을 만지지 않아요', partId: 'film-box', fromSec: 8 },
  { text: '눈을 비비지 않아요', partId: 'salt-jar', fromSec: 11.5 },
];

export const SAFETY: Chapter = {
  title: '안전 약속',
  lines: [
    { speaker: 'owl', text: '시작하기 전에 어른에게 알려요.' },
    { speaker: 'owl', text: '쟁반은 귀에서 멀리, 랩은 얼굴에서 멀리!' },
    { speaker: 'owl', text: '랩 상자의 톱날은 만지지 않아요.' },
    { speaker: 'owl', text: '소금 묻은 손으로 눈을 비비지 않아요.' },
  ],
  sounds: RULES.map(({ fromSec }) => ({ name: 'pop', atSec: fromSec })),
  draw(frame) {
    const { timeSec } = frame;
    const firstRuleSec = frame.getLineStart(1);
    drawSetting(frame, 'kitchen');
    drawOwl(frame, {
      x: 115,
      y: TABLE_Y,
      size: 230,
      facing: 0.4,
      target: HAZARD,
      gesture: blendGestures(timeSec, [
        [0.2, 'present'],
        [firstRuleSec, 'point'],
      ]),
    });
    drawDegul(frame, {
      x: 430,
      y: TABLE_Y,
      size: 250,
      facing: -0.2,
      lookAt: timeSec > firstRuleSec ? HAZARD : undefined,
      gesture: blendGestures(timeSec, [
        [0.4, 'wave'],
        [firstRuleSec, 'startle'],
        [5.6, 'think'],
        [13.4, 'thumbUp'],
      ]),
    });
    RULES.forEach(({ partId, fromSec }, index) => {
      drawGroup(
        frame,
        { ...HAZARD, scale: getPopScale(frame, { fromSec, toSec: RULES[index + 1]?.fromSec }) },
        () => {
          drawPanel(frame, { width: 240, height: 210, radius: 60 });
          drawArtPart(frame.context, PROPS_ART, partId);
        },
      );
    });
    drawSafetyCard(frame, {
      adultRole: 'none',
      rules: RULES.map(({ text }, index) => ({
        text,
        mark: 'prohibition',
        fromSec: 0.8 + 0.5 * index,
      })),
    });
  },
};

const MATERIAL_LIST: readonly Material[] = [
  {
    name: '플라스틱 그릇',
    quantity: '1개',
    picture: createPartPicture(PROPS_ART, 'bowl', { y: -24, scale: 0.48 }),
  },
  { name: '비닐 랩', quantity: '30 cm', picture: createPartPicture(PROPS_ART, 'film-box') },
  { name: '소금 (찻숟가락)', quantity: '1/2', picture: createPartPicture(PROPS_ART, 'salt-jar') },
  { name: '쇠 쟁반', quantity: '1개', picture: createPartPicture(PROPS_ART, 'flat-tray') },
  {
    name: '나무 숟가락',
    quantity: '1개',
    picture: createPartPicture(PROPS_ART, 'wooden-spoon', {
      x: -46,
      y: 50,
      rotation: 0.75,
      scale: 0.75,
    }),
  },
];

export const MATERIALS: Chapter = {
  title: '준비물',
  durationSec: 6.4,
  lines: [{ speaker: 'jjirit', text: '그릇, 랩, 소금, 쇠 쟁반, 나무 숟가락을 준비해요.' }],
  sounds: MATERIAL_LIST.map((_, index) => ({ name: 'pop', atSec: 0.3 + 0.5 * index })),
  draw(frame) {
    drawSetting(frame, 'kitchen');
    drawMaterials(frame, MATERIAL_LIST, { staggerSec: 0.5 });
  },
};

export const PREDICTION: Chapter = {
  title: '예상하기',
  lines: [
    { speaker: 'owl', text: '그릇을 건드리지 않아도 소금이 움직일까요?', isPrediction: true },
  ],
  draw(frame) {
    drawSetting(frame, 'kitchen');
    drawWatcher(frame, { gesture: 'think' });
    drawGroup(frame, PREDICTION_PLACEMENT, () => drawStriking(frame, []));
    drawQuestionMark(frame, { x: BOWL.x, y: 330, fromSec: 2 });
    drawPrediction(frame, {
      question: '그릇을 건드리지 않아도 소금이 움직일까요?',
      choices: ['가만히 있어요', '톡톡 튀어요'],
    });
  },
};
