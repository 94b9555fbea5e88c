import {
  animateFields,
  blendGestures,
  type Chapter,
  drawBlock,
  drawFormula,
  drawGlow,
  drawHeadline,
  drawJjirit,
  drawLabel,
  drawStepBanner,
  drawStroke,
  ENERGY_COLORS,
  type Frame,
  getProgress,
  mixValues,
  offsetPoint,
} from '../../../scripts/video';
import {
  type Cup,
  CUPS,
  drawCup,
  drawReflection,
  drawSunbeams,
  drawSunlight,
  drawSunroom,
  LIGHT_COLOR,
  SUNBEAM,
  TABLE_Y,
} from './apparatus';
import {
  DIP_SECS,
  drawMeasurement,
  drawStartLevel,
  END_LEVELS,
  READING_SEC,
  START_LEVEL,
} from './measuring';

const VERDICT_SEC = DIP_SECS[1]! + READING_SEC;

export const RESULT: Chapter = {
  title: '결과',
  lines: [
    { speaker: 'adult', text: '덮개를 열고 다시 재 볼게요.' },
    { speaker: 'jjirit', text: '검은 컵의 물이 조금 더 따뜻해요!', atSec: VERDICT_SEC - 0.7 },
  ],
  sounds: [
    { name: 'rise', atSec: DIP_SECS[0]! },
    { name: 'correct', atSec: VERDICT_SEC },
  ],
  draw(frame) {
    drawMeasurement(frame, START_LEVEL, END_LEVELS);
    drawStartLevel(frame);
    drawLabel(frame, {
      text: '차이는 몇 도밖에 안 돼요',
      x: 640,
      y: 220,
      fromSec: VERDICT_SEC + 0.5,
    });
    drawStepBanner(frame, 5, '40분 뒤에 다시 재요', { toSec: VERDICT_SEC });
    drawHeadline(frame, '검은 컵의 물이 더 따뜻해요!', { tone: 'thermal', fromSec: VERDICT_SEC });
  },
};

const LIGHT = { startSec: 0.6, intervalSec: 1.2, flightSec: 1, absorptionSec: 0.8 };
const BLOCK_SIZE = 62;
const LIGHT_BLOCK_SIZE = 76;
const TRAIL_DELAYS_SEC = [0, 0.1, 0.2, 0.3, 0.4, 0.5, 0.6];
const LID_HIT = { x: 0, y: -280 };
/** For each block of light, the slot in the water that it ends in, or null if it is reflected. */
const ABSORPTION_SLOTS = {
  black: [{ x: -32, y: -48 }, { x: 32, y: -48 }, null, { x: 0, y: -108 }],
  white: [null, null, { x: 0, y: -48 }, null],
};
const WARMING_SEC = 4.4;

function drawLightBlocks(frame: Frame, cup: Cup, startSec: number): void {
  const { timeSec } = frame;
  const hit = offsetPoint(cup, LID_HIT);
  ABSORPTION_SLOTS[cup.paper].forEach((slot, index) => {
    const fromSec = startSec + index * LIGHT.intervalSec;
    const hitSec = fromSec + LIGHT.flightSec;
    const endSec = hitSec + (slot ? LIGHT.absorptionSec : LIGHT.flightSec);
    const getPosition = (atSec: number) =>
      animateFields(atSec, [
        [fromSec, offsetPoint(hit, { x: -SUNBEAM.x, y: -SUNBEAM.y })],
        [hitSec, hit, 'linear'],
        slot
          ? [endSec, offsetPoint(cup, slot), 'out']
          : [endSec, offsetPoint(hit, { x: SUNBEAM.x, y: -SUNBEAM.y }), 'linear'],
      ]);
    const position = getPosition(timeSec);
    const trail = TRAIL_DELAYS_SEC.map(delaySec => getPosition(timeSec - delaySec));
    if (timeSec > fromSec && timeSec < (slot ? hitSec : endSec - 0.1)) {
      drawStroke(frame, { points: trail, color: LIGHT_COLOR, width: 18 });
    }
    // The paper absorbs the light, so a block converts at the lid and then enters the water.
    const changeProgress = slot ? getProgress(timeSec, hitSec - 0.1, 0.3) : 0;
    drawBlock(frame, {
      ...position,
      kind: 'light',
      nextKind: 'thermal',
      changeProgress,
      size: mixValues(LIGHT_BLOCK_SIZE, BLOCK_SIZE, changeProgress),
      fromSec,
      toSec: slot ? undefined : endSec - 0.2,
    });
  });
}

export const PRINCIPLE: Chapter = {
  title: '원리',
  lines: [
    { speaker: 'jjirit', text: '검은색은 빛을 많이 받아들이고, 흰색은 많이 반사해요.' },
    { speaker: 'jjirit', text: '이렇게 흡수된 빛에너지는 열에너지로 바뀌어요.' },
  ],
  sounds: [
    ...ABSORPTION_SLOTS.black.map(
      (_, index) =>
        ({
          name: 'pop',
          atSec: LIGHT.startSec + LIGHT.flightSec + index * LIGHT.intervalSec,
        }) as const,
    ),
    { name: 'sparkle', lineIndex: 1, atSec: 1 },
  ],
  draw(frame) {
    const { timeSec } = frame;
    const conversionSec = frame.getLineStart(1);
    const warmth = getProgress(timeSec, LIGHT.startSec + LIGHT.flightSec, WARMING_SEC);
    drawSunroom(frame);
    drawSunbeams(frame);
    for (const cup of CUPS) {
      const absorbedCount = ABSORPTION_SLOTS[cup.paper].filter(Boolean).length;
      drawGlow(frame, {
        x: cup.x,
        y: cup.y - 110,
        radius: 110 + 36 * absorbedCount,
        color: ENERGY_COLORS.thermal,
        opacity: 0.22 * absorbedCount * warmth,
      });
      drawCup(frame, cup, { hasLid: true, cutaway: getProgress(timeSec, 0.4, 0.5) });
      drawReflection(
        frame,
        cup,
        ABSORPTION_SLOTS[cup.paper].length - absorbedCount,
        conversionSec + 0.8,
      );
      drawLightBlocks(frame, cup, LIGHT.startSec);
    }
    drawSunlight(frame, conversionSec + 0.8);
    drawJjirit(frame, {
      x: 1130,
      y: TABLE_Y + 20,
      size: 210,
      facing: -0.4,
      gesture: blendGestures(timeSec, [
        [1, 'present'],
        [conversionSec + 2, 'cheer'],
      ]),
    });
    drawLabel(frame, {
      text: '많이 흡수',
      tone: 'thermal',
      x: CUPS[0].x - 220,
      y: 500,
      fromSec: 1.8,
    });
    drawLabel(frame, { text: '많이 반사', tone: 'light', x: 1140, y: 330, fromSec: 3.6 });
    drawHeadline(frame, '빛은 어디로 갈까요?', { toSec: conversionSec + 0.8 });
    drawFormula(frame, {
      terms: [{ text: '빛에너지', tone: 'light' }, '→', { text: '열에너지', tone: 'thermal' }],
      fromSec: conversionSec + 1,
    });
  },
};
