import {
  animateWalk,
  blendGestures,
  type Chapter,
  DIRECTIONS,
  drawArrow,
  drawDegul,
  drawDistanceLine,
  drawFormula,
  drawHeadline,
  drawLabel,
  drawOwl,
  drawSetting,
  GROUND_LEVELS,
  selectStep,
} from '../../../scripts/video';
import { drawCrate } from '../shared/props';

const GROUND_Y = GROUND_LEVELS.stage;
const DEGUL_SIZE = 230;
const CRATE_SIZE = 104;
const CRATE_Y = GROUND_Y - DEGUL_SIZE - CRATE_SIZE / 2 + 6;
const START_X = 170;
const END_X = 1130;
const DURATION_SEC = 16;

export const CARRYING_THE_CRATE: Chapter = {
  title: '상자를 이고 걸으면',
  durationSec: DURATION_SEC,
  lines: [
    { speaker: 'degul', text: '상자를 머리에 이고 같은 빠르기로 걸어요.' },
    { speaker: 'degul', text: '받치는 힘은 위쪽인데 상자는 옆으로 가요.' },
    { speaker: 'owl', text: '높이는 그대로지요?' },
    { speaker: 'owl', text: '그래서 받치는 힘이 한 일은 0이에요.' },
  ],
  sounds: [
    { name: 'steps', atSec: 0.4 },
    { name: 'pop', lineIndex: 1, atSec: 0 },
    { name: 'pop', lineIndex: 1, atSec: 2.4 },
    { name: 'whoosh', lineIndex: 2, atSec: -0.8 },
    { name: 'bell', lineIndex: 3, atSec: 0.3 },
  ],
  // Before the force arrow appears, because the quiz asks for its direction.
  stillSec: 4.4,
  draw(frame) {
    const { timeSec } = frame;
    const forceSec = frame.getLineStart(1);
    const owlSec = frame.getLineStart(2);
    const verdictSec = frame.getLineStart(3) + 0.3;
    // The walk spans the whole chapter, because starting or stopping needs a sideways force.
    const walk = animateWalk(timeSec, [
      [0, START_X],
      [DURATION_SEC, END_X, 'linear'],
    ]);
    const crate = { x: walk.x, y: CRATE_Y, size: CRATE_SIZE };
    drawSetting(frame, 'stage');
    drawCrate(frame, { ...crate, x: START_X, opacity: 0.4 });
    drawDistanceLine(frame, {
      from: { x: START_X, y: CRATE_Y },
      to: { x: Math.max(START_X, crate.x - 92), y: CRATE_Y },
    });
    drawOwl(frame, {
      ...animateWalk(timeSec, [
        [owlSec - 1.4, -150],
        [owlSec, 230, 'out'],
      ]),
      y: GROUND_Y,
      size: 220,
      facing: 0.5,
      target: crate,
      gesture: blendGestures(timeSec, [
        [owlSec, 'point'],
        [verdictSec, 'present'],
      ]),
    });
    drawDegul(frame, {
      ...walk,
      y: GROUND_Y,
      size: DEGUL_SIZE,
      facing: 0.7,
      gesture: 'carry',
      expression: selectStep(timeSec, [
        [0, 'happy'],
        [verdictSec + 1.4, 'surprised'],
      ]),
      drawHeld: () => drawCrate(frame, crate),
    });
    drawArrow(frame, {
      x: crate.x,
      y: crate.y + 20,
      angle: DIRECTIONS.up,
      length: 140,
      fromSec: forceSec,
    });
    drawLabel(frame, {
      text: '받치는 힘',
      tone: 'force',
      x: crate.x + 180,
      y: 190,
      fromSec: forceSec,
      toSec: verdictSec,
    });
    drawLabel(frame, { text: '옆으로', tone: 'distance', x: 340, y: 222, fromSec: forceSec + 2.4 });
    drawHeadline(frame, '평평한 길, 같은 빠르기', { toSec: owlSec });
    drawHeadline(frame, '위로는 움직이지 않았어요', { fromSec: owlSec, toSec: verdictSec });
    drawFormula(frame, {
      terms: ['받치는 힘이 한', { text: '일', tone: 'work' }, '= 0'],
      fromSec: verdictSec,
    });
  },
};
