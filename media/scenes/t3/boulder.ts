import {
  animateFields,
  animateValue,
  applyCamera,
  blendGestures,
  type Chapter,
  CLAY_COLORS,
  COLORS,
  DIRECTIONS,
  drawBlocks,
  drawConfetti,
  drawFormula,
  drawGroup,
  drawHeadline,
  drawJjirit,
  drawLabel,
  drawOwl,
  drawSlowMotionTag,
  drawSparkles,
  type Frame,
  getProgress,
  getWave,
  mixValues,
  selectStep,
  WIDE_SHOT,
} from '../../../scripts/video';
import { drawUnitArrow } from '../shared/unitArrow';
import {
  AT_REST,
  BOULDER_WEIGHT_UNITS,
  type BoulderLever,
  drawBoulderLever,
  drawTravel,
  FROM_END,
  getBoulderLever,
  OWL,
  PRESSED,
} from './boulderLever';
import { drawPlank, drawPlayground, drawPressArrow, GROUND_Y } from './lever';

const GIVE_UP_SEC = 4.2;
const SLIDE_SEC = 5.6;
const GRIP_SEC = 8.3;
const LIFT_SEC = 10.4;

export const LIFTING_THE_BOULDER: Chapter = {
  title: '바위를 드는 지레',
  lines: [
    { speaker: 'degul', text: '막대와 받침점으로 만든 지레예요. 끙!' },
    { speaker: 'jjirit', text: '받침점을 바위 가까이로 옮겨요.', atSec: 4.5 },
    { speaker: 'owl', text: '받침점에서 먼 곳을 누르면 힘이 덜 들어요.' },
    { speaker: 'degul', text: '우아, 바위가 들렸어요!' },
  ],
  sounds: [
    { name: 'strain', atSec: 1.2 },
    { name: 'strain', atSec: 2.8 },
    { name: 'slide', atSec: SLIDE_SEC + 0.3 },
    { name: 'rise', atSec: LIFT_SEC + 0.4 },
    { name: 'star', lineIndex: 3, atSec: 0 },
  ],
  stillSec: 12,
  draw(frame) {
    const { timeSec } = frame;
    const slide = getProgress(timeSec, SLIDE_SEC, 2);
    const lever = getBoulderLever(
      getProgress(timeSec, LIFT_SEC, 2.2),
      mixValues(FROM_END.middleFulcrum, FROM_END.nearFulcrum, slide),
    );
    const strain = 1 - getProgress(timeSec, GIVE_UP_SEC, 0.4);
    const retreat = 1 - getProgress(timeSec, 4.2, 1) + getProgress(timeSec, GRIP_SEC - 0.3, 1);
    drawPlayground(frame);
    drawBoulderLever(
      frame,
      lever,
      {
        lean: strain * (0.06 + 0.015 * getWave(timeSec, 0.13)),
        sweat: strain,
        expression: selectStep(timeSec, [
          [0, 'strain'],
          [GIVE_UP_SEC, 'tired'],
          [SLIDE_SEC + 1, 'happy'],
          [frame.getLineStart(3), 'cheer'],
        ]),
      },
      strain + getProgress(timeSec, GRIP_SEC, 0.5),
    );
    const floorY = GROUND_Y + 44;
    drawJjirit(frame, {
      x: mixValues(lever.pivot.x - 130, 730, retreat),
      y: floorY,
      jump: 270 * retreat,
      size: 160,
      facing: 0.8,
      target: { x: lever.pivot.x - 34, y: lever.pivot.y + 44 },
      gesture: blendGestures(timeSec, [
        [SLIDE_SEC - 0.5, 'push'],
        [GRIP_SEC - 0.6, 'rest'],
        [frame.getLineStart(3), 'cheer'],
      ]),
    });
    drawOwl(frame, { ...OWL, lookAt: lever.effort });
    drawPressArrow(frame, lever.effort, lever.effortUnits, { fromSec: 0.6 });
    const label = { tone: 'force', x: 480, y: lever.effort.y - 110 } as const;
    drawLabel(frame, { ...label, text: '큰 힘', fromSec: 0.8, toSec: GIVE_UP_SEC + 0.4 });
    drawLabel(frame, { ...label, text: '필요한 힘', fromSec: GIVE_UP_SEC + 0.4, toSec: GRIP_SEC });
    drawLabel(frame, { ...label, text: '작은 힘', fromSec: GRIP_SEC });
    drawSparkles(frame, { x: PRESSED.load.x, y: 340, atSec: frame.getLineStart(3), radius: 170 });
    drawHeadline(frame, '받침점이 한가운데 있으면?', { toSec: 4.5 });
    drawHeadline(frame, '받침점을 바위 가까이!', { fromSec: 4.5, tone: 'highlight' });
  },
};

/** Shades the sector that each arm has swept. */
function drawSweptSectors({ context }: Frame, lever: BoulderLever): void {
  const { x, y } = lever.pivot;
  context.fillStyle = `${CLAY_COLORS.blue}88`;
  for (const [radius, turn] of [
    [lever.leftLength, Math.PI],
    [lever.rightLength, 0],
  ] as const) {
    context.beginPath();
    context.moveTo(x, y);
    context.arc(x, y, radius, turn + lever.angle, turn + AT_REST.angle);
    context.fill();
  }
}

const HANDS_SHOT = { x: 400, y: 420, zoom: 1.6 };
const BOULDER_SHOT = { x: 880, y: 420, zoom: 1.6 };

export const REPLAY: Chapter = {
  title: '손은 많이, 바위는 조금',
  lines: [
    { speaker: 'owl', text: '느리게 다시 볼까요?' },
    { speaker: 'degul', text: '내 손은 이만큼 많이 내려가요.' },
    { speaker: 'jjirit', text: '바위는 조금만 올라가요.' },
    { speaker: 'owl', text: '힘이 덜 드는 대신 손이 움직이는 거리가 길어요.' },
  ],
  sounds: [
    { name: 'fall', atSec: 2.6 },
    { name: 'rise', atSec: 6.4 },
    { name: 'bell', lineIndex: 3, atSec: 0.2 },
  ],
  stillSec: 12,
  draw(frame) {
    const { timeSec } = frame;
    const boulderSec = frame.getLineStart(2);
    const verdictSec = frame.getLineStart(3);
    const lever = getBoulderLever(
      animateValue(timeSec, [
        [1.2, 0],
        [5, 1],
        [boulderSec - 0.5, 1],
        [boulderSec + 0.2, 0],
        [verdictSec, 1],
      ]),
    );
    applyCamera(
      frame,
      animateFields(timeSec, [
        [1, WIDE_SHOT],
        [1.8, HANDS_SHOT],
        [boulderSec - 0.5, HANDS_SHOT],
        [boulderSec + 0.2, BOULDER_SHOT],
        [verdictSec, BOULDER_SHOT],
        [verdictSec + 0.7, WIDE_SHOT],
      ]),
    );
    drawPlayground(frame);
    drawSweptSectors(frame, lever);
    drawGroup(frame, { opacity: 0.55 }, () => drawPlank(frame, AT_REST, COLORS.surface));
    drawBoulderLever(frame, lever, {});
    drawTravel(frame, lever);
    drawOwl(frame, {
      ...OWL,
      target: lever.load,
      gesture: blendGestures(timeSec, [[verdictSec, 'present']]),
    });
    const hands = { text: '손은 많이', tone: 'distance', x: 490, y: 296 } as const;
    const boulder = { text: '바위는 조금', tone: 'distance', x: 966, y: 260 } as const;
    drawLabel(frame, { ...hands, fromSec: 2.6, toSec: boulderSec - 0.4 });
    drawLabel(frame, { ...hands, fromSec: verdictSec + 0.7 });
    drawLabel(frame, { ...boulder, fromSec: boulderSec + 0.5 });
    drawSlowMotionTag(frame, { fromSec: 0.3, toSec: verdictSec });
    drawFormula(frame, {
      terms: [{ text: '작은 힘', tone: 'force' }, '대신', { text: '긴 거리', tone: 'distance' }],
      fromSec: verdictSec + 0.5,
    });
  },
};

const CHEER_SEC = 7.4;

export const SUMMARY: Chapter = {
  title: '일의 양은 그대로',
  lines: [
    { speaker: 'degul', text: '그럼 지레를 쓰면 일도 줄어요?' },
    { speaker: 'jjirit', text: '아니요, 일의 양은 줄지 않아요.' },
    { speaker: 'owl', text: '힘이 덜 들면 그만큼 더 많이 움직여야 해요.' },
  ],
  sounds: [
    { name: 'pop', atSec: 3.3 },
    { name: 'pop', atSec: 4.4 },
    { name: 'correct', atSec: 5.5 },
    { name: 'celebrate', atSec: CHEER_SEC + 1.6 },
  ],
  // Before the blocks appear, because the quiz asks whether the work is equal.
  stillSec: 0.7,
  draw(frame) {
    const { timeSec } = frame;
    const takeawaySec = frame.getLineStart(2);
    const lever = getBoulderLever(getProgress(timeSec, 2, 3.6));
    const work = { y: 232, slotCount: 3, amounts: [['work', 3 * lever.press]] } as const;
    drawPlayground(frame);
    drawBoulderLever(frame, lever, {
      expression: selectStep(timeSec, [
        [0, 'think'],
        [2, 'focus'],
        [5.5, 'surprised'],
        [CHEER_SEC, 'cheer'],
      ]),
    });
    drawTravel(frame, lever);
    drawPressArrow(frame, lever.effort, lever.effortUnits, { fromSec: 1.6 });
    drawUnitArrow(frame, {
      x: lever.load.x,
      y: lever.load.y,
      angle: DIRECTIONS.up,
      unitCount: BOULDER_WEIGHT_UNITS,
      fromSec: 1.6,
    });
    drawBlocks(frame, { ...work, x: 470, fromSec: 0.8 });
    drawBlocks(frame, { ...work, x: 900, fromSec: 1 });
    drawJjirit(frame, {
      x: 685,
      y: GROUND_Y,
      jump: 140,
      size: 160,
      hasShadow: false,
      gesture: blendGestures(timeSec, [[5.5, 'cheer']]),
    });
    drawOwl(frame, { ...OWL, gesture: blendGestures(timeSec, [[takeawaySec, 'present']]) });
    const titles = { y: 126, fromSec: 0.8, toSec: takeawaySec };
    drawLabel(frame, { text: '손이 한 일', x: 470, ...titles });
    drawLabel(frame, { text: '바위가 받은 일', x: 900, ...titles });
    drawLabel(frame, { text: '=', tone: 'work', x: 685, y: 226, fromSec: 5.5 });
    drawFormula(frame, {
      terms: [
        { text: '힘이 덜 들면', tone: 'force' },
        '→',
        { text: '더 많이 움직여요', tone: 'distance' },
      ],
      fromSec: takeawaySec,
    });
    drawConfetti(frame, CHEER_SEC + 1.6);
  },
};
