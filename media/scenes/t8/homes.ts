import {
  blendGestures,
  type Chapter,
  drawArt,
  drawArtPart,
  drawBlocks,
  drawDegul,
  drawGlow,
  drawGroundShadow,
  drawGroup,
  drawHeadline,
  drawJjirit,
  drawLabel,
  drawOwl,
  drawShots,
  type Frame,
  FRAME_WIDTH,
  getProgress,
  getWave,
  mixValues,
  type Point,
  selectStep,
} from '../../../scripts/video';
import { drawBlockJourney } from '../shared/blockJourney';
import { drawVillage, GROUND_Y, HOMES_ART } from './village';

const LIGHT_COLOR = '#FFF2A6';
const INSULATION_SEC = 5.4;
const BLANKET_SEC = 10.4;
const LAMP_Y = 372;
/** Both lamps give one block of light. */
const LAMPS = [
  { x: 330, name: '옛날 전구', art: 'props/bulb', width: 250, blockCount: 7 },
  { x: 950, name: 'LED 전등', art: 'labs/led', width: 226, blockCount: 2 },
];
const THIN_HOUSE = { x: 350, y: GROUND_Y - 10 };
const PADDED_HOUSE = { x: 930, y: GROUND_Y - 10 };

function drawLamps(frame: Frame): void {
  const { context, timeSec } = frame;
  const progress = getProgress(timeSec, 1.6, 1.6, 'linear');
  drawVillage(frame);
  for (const { x, name, art, width, blockCount } of LAMPS) {
    const light = Math.min(1, blockCount * progress);
    drawGlow(frame, { x, y: LAMP_Y - 20, radius: 210, color: LIGHT_COLOR });
    drawGroundShadow(frame, { x, y: GROUND_Y, width: 380 });
    drawArt(context, art, { x, y: LAMP_Y, width });
    drawArtPart(context, HOMES_ART, 'bench', { x, y: GROUND_Y });
    drawBlocks(frame, {
      x,
      y: 196,
      size: 58,
      slotCount: blockCount,
      amounts: [
        ['light', light],
        ['thermal', blockCount * progress - light],
        ['electrical', blockCount * (1 - progress)],
      ],
    });
    drawLabel(frame, { text: name, x, y: 584, toSec: INSULATION_SEC });
  }
  drawJjirit(frame, {
    x: 650,
    y: GROUND_Y,
    size: 200,
    facing: 0.5,
    target: { x: 950, y: LAMP_Y },
    gesture: blendGestures(timeSec, [
      [0.3, 'point'],
      [3.4, 'thumbUp'],
    ]),
  });
  drawHeadline(frame, '밝기는 같고, 에너지는 적게', { toSec: INSULATION_SEC });
}

/** Draws five thermal blocks, which leave through the walls one every `intervalSec`. */
function drawEscapingHeat(frame: Frame, house: Point, intervalSec: number): void {
  const outward = Math.sign(house.x - FRAME_WIDTH / 2);
  [2, 1, 0, -1, -2].forEach((column, index) => {
    const departSec = INSULATION_SEC + 0.4 + intervalSec * (index + 1);
    const inside = {
      x: house.x + 54 * outward * column,
      y: 316 + 6 * getWave(frame.timeSec + index, 2),
    };
    const outside = { x: house.x + outward * (262 + 40 * (index % 2)), y: 420 - 62 * index };
    drawBlockJourney(
      frame,
      [
        [departSec, inside, 'thermal'],
        [departSec + intervalSec / 2 + 0.9, outside, 'thermal'],
      ],
      { size: 52 },
    );
  });
}

function drawHouses(frame: Frame): void {
  const { context, timeSec } = frame;
  const chill = getProgress(timeSec, INSULATION_SEC + 1, 3);
  const cover = getProgress(timeSec, BLANKET_SEC + 0.2, 0.7);
  drawVillage(frame);
  for (const house of [THIN_HOUSE, PADDED_HOUSE]) {
    drawGroundShadow(frame, { x: house.x, y: GROUND_Y + 10, width: 480 });
    drawArtPart(context, HOMES_ART, 'warm-room', house);
  }
  drawArtPart(context, HOMES_ART, 'cold-room', { ...THIN_HOUSE, opacity: chill });
  drawArtPart(context, HOMES_ART, 'padding', PADDED_HOUSE);
  [THIN_HOUSE, PADDED_HOUSE].forEach(house => drawArtPart(context, HOMES_ART, 'house', house));
  drawOwl(frame, {
    ...PADDED_HOUSE,
    y: PADDED_HOUSE.y - 4,
    size: 220,
    hasWand: false,
    gesture: blendGestures(timeSec, [
      [INSULATION_SEC + 0.5, 'present'],
      [BLANKET_SEC, 'rest'],
    ]),
  });
  const blanketHeight = mixValues(0.35, 1.25, cover);
  const grip = {
    y: THIN_HOUSE.y - 86 * blanketHeight - 10,
    weight: getProgress(timeSec, BLANKET_SEC - 0.2, 0.4),
  };
  drawDegul(frame, {
    x: THIN_HOUSE.x + 4 * chill * (1 - cover) * getWave(timeSec, 0.14),
    y: THIN_HOUSE.y - 4,
    size: 240,
    crouch: 0.2,
    expression: selectStep(timeSec, [
      [0, 'happy'],
      [INSULATION_SEC + 2, 'worried'],
      [BLANKET_SEC + 0.8, 'happy'],
    ]),
    leftHand: { ...grip, x: THIN_HOUSE.x - 104 },
    rightHand: { ...grip, x: THIN_HOUSE.x + 104 },
    drawHeld: () =>
      drawGroup(frame, THIN_HOUSE, () => {
        context.scale(1.2, blanketHeight);
        drawArtPart(context, HOMES_ART, 'blanket');
      }),
  });
  drawEscapingHeat(frame, THIN_HOUSE, 0.6);
  drawEscapingHeat(frame, PADDED_HOUSE, 3);
  drawLabel(frame, {
    text: '단열재',
    x: 1150,
    y: 190,
    target: { x: 1000, y: 266 },
    fromSec: INSULATION_SEC + 1,
    toSec: BLANKET_SEC,
  });
  drawHeadline(frame, '열의 이동을 늦추는 단열', {
    fromSec: INSULATION_SEC + 0.2,
    toSec: BLANKET_SEC,
  });
  drawHeadline(frame, '이불은 열을 내지 않아요', { fromSec: BLANKET_SEC });
}

export const SAVING_AT_HOME: Chapter = {
  title: '똑똑하게 아끼기',
  lines: [
    { speaker: 'jjirit', text: 'LED는 전기 에너지를 덜 써도 똑같이 밝아요.' },
    { speaker: 'owl', text: '벽을 감싸 열의 이동을 늦추는 게 단열이에요.', atSec: INSULATION_SEC },
    { speaker: 'degul', text: '이불도 몸의 열이 천천히 빠져나가게 해 줘요!', atSec: BLANKET_SEC },
  ],
  sounds: [
    { name: 'zap', atSec: 1.6 },
    { name: 'correct', atSec: 3.4 },
    { name: 'whoosh', atSec: INSULATION_SEC + 1.2 },
    { name: 'slide', atSec: BLANKET_SEC + 0.2 },
  ],
  stillSec: 12,
  draw(frame) {
    drawShots(frame, [
      [0, drawLamps],
      [INSULATION_SEC, drawHouses],
    ]);
  },
};
