import {
  applyCamera,
  blendGestures,
  type Chapter,
  drawDistanceLine,
  drawGroup,
  drawGuideLine,
  drawLabel,
  drawPrediction,
  getProgress,
  selectStep,
  WIDE_SHOT,
} from '../../../scripts/video';
import { drawHaul, FIXED_Y, type Haul, PULLEY_RADIUS } from './haul';
import { drawForceLabel, drawTreeHouse, JAR } from './treeHouse';

const SHOT = { x: 780, y: 366, zoom: 1.3 };
const WHEEL_SHOT = { x: 800, y: 212, zoom: 2.2 };
const FIXED_HAUL: Haul = { strandCount: 1, startSec: 11.5, durationSec: 4.6 };

export const FIXED_PULLEY: Chapter = {
  title: '고정 도르래',
  lines: [
    { speaker: 'owl', text: '바퀴에 줄을 건 도르래예요.' },
    { speaker: 'owl', text: '한자리에 붙은 고정 도르래는 힘이 몇 칸 들까요?', isPrediction: true },
    { speaker: 'degul', text: '줄을 아래로 당겨요. 그대로 네 칸!' },
    { speaker: 'owl', text: '고정 도르래는 힘의 방향만 바꿔요.' },
  ],
  sounds: [
    { name: 'pop', atSec: 0.6 },
    { name: 'strain', atSec: FIXED_HAUL.startSec + 0.2 },
    { name: 'rise', atSec: FIXED_HAUL.startSec + 1.8 },
    { name: 'bell', lineIndex: 3, atSec: 0.2 },
  ],
  // Before the force arrow appears, because the quiz asks for its direction and size.
  stillSec: FIXED_HAUL.startSec - 0.1,
  draw(frame) {
    const { timeSec } = frame;
    const { startSec } = FIXED_HAUL;
    const questionSec = frame.getLineStart(1);
    applyCamera(
      frame,
      selectStep(timeSec, [
        [0, WHEEL_SHOT],
        [questionSec, WIDE_SHOT],
        [frame.getLineStart(2), SHOT],
      ]),
    );
    drawTreeHouse(frame, {
      target: { x: JAR.x, y: FIXED_Y },
      gesture: blendGestures(timeSec, [
        [questionSec, 'point'],
        [8, 'think'],
        [startSec, 'rest'],
      ]),
    });
    const { fixed } = drawHaul(frame, FIXED_HAUL, {
      sweat: getProgress(timeSec, startSec + 0.5, 0.5),
      expression: selectStep(timeSec, [
        [0, 'happy'],
        [questionSec + 2, 'think'],
        [startSec, 'strain'],
        [startSec + FIXED_HAUL.durationSec, 'surprised'],
      ]),
    });
    const name = { tone: 'highlight', target: fixed } as const;
    drawLabel(frame, {
      ...name,
      text: '도르래',
      x: 670,
      y: 230,
      fromSec: 0.6,
      toSec: questionSec,
    });
    drawLabel(frame, {
      ...name,
      text: '고정 도르래',
      x: 560,
      y: FIXED_Y - 20,
      fromSec: startSec + 0.5,
    });
    drawForceLabel(frame, JAR.weightUnits, { x: 670, y: 300, fromSec: startSec + 0.6 });
    drawLabel(frame, { text: '방향만\n바뀌어요', x: 430, y: 420, fromSec: frame.getLineStart(3) });
    drawPrediction(frame, { question: '고정 도르래는 힘이 몇 칸?', choices: ['2칸', '4칸'] });
  },
};

const ROPE_MEASURE_X = 440;
const MOVABLE_HAUL: Haul = { strandCount: 2, startSec: 0.9, durationSec: 8.6 };

export const MOVABLE_PULLEY: Chapter = {
  title: '움직도르래',
  durationSec: 12.5,
  lines: [
    { speaker: 'owl', text: '움직도르래는 짐과 함께 움직여요.' },
    { speaker: 'owl', text: '두 가닥이 나눠 들어서 힘이 절반쯤 들어요.' },
    { speaker: 'degul', text: '대신 줄을 두 배 길게 당겨요.' },
  ],
  sounds: [
    { name: 'rise', atSec: 2 },
    { name: 'pop', lineIndex: 1, atSec: 0.2 },
    { name: 'rise', atSec: 6 },
    { name: 'correct', atSec: 9.4 },
  ],
  stillSec: 5,
  draw(frame) {
    const strandSec = frame.getLineStart(1);
    const ropeSec = frame.getLineStart(2);
    applyCamera(frame, SHOT);
    drawTreeHouse(frame, {
      gesture: blendGestures(frame.timeSec, [
        [0.4, 'present'],
        [ropeSec, 'rest'],
      ]),
    });
    const { movable, ribbon } = drawHaul(frame, MOVABLE_HAUL, {});
    [-1, 1].forEach((side, index) =>
      drawLabel(frame, {
        text: `${index + 1}`,
        x: movable.x + side * PULLEY_RADIUS,
        y: Math.max(FIXED_Y + 60, movable.y - 80),
        fromSec: strandSec + 0.4 * index,
        toSec: strandSec + 2.2,
      }),
    );
    drawGroup(frame, { opacity: getProgress(frame.timeSec, strandSec, 0.4) }, () => {
      const level = { x: ROPE_MEASURE_X, y: ribbon.y };
      drawGuideLine(frame, {
        from: { x: ROPE_MEASURE_X, y: FIXED_Y },
        to: { x: ribbon.x, y: FIXED_Y },
      });
      drawDistanceLine(frame, { from: { x: ROPE_MEASURE_X, y: FIXED_Y }, to: level });
    });
    drawLabel(frame, {
      text: '움직도르래',
      tone: 'highlight',
      x: 1130,
      y: 490,
      target: movable,
      fromSec: 0.5,
      toSec: strandSec + 2,
    });
    drawForceLabel(frame, JAR.weightUnits / 2, { x: 624, y: 340, fromSec: strandSec + 1.6 });
    drawLabel(frame, {
      text: '마찰과\n도르래 무게는\n빼고 생각해요',
      tone: 'dark',
      x: 500,
      y: 220,
      fromSec: 0.6,
      toSec: strandSec,
    });
    drawLabel(frame, { text: '줄은 2 m', tone: 'distance', x: 580, y: 254, fromSec: ropeSec });
    drawLabel(frame, {
      text: '짐은 1 m',
      tone: 'distance',
      x: 1130,
      y: 510,
      fromSec: ropeSec + 0.6,
    });
  },
};
