import {
  animateWalk,
  applyCamera,
  blendGestures,
  type Chapter,
  DIRECTIONS,
  drawDegul,
  drawDistanceLine,
  drawHeadline,
  drawLabel,
  getProgress,
  selectStep,
} from '../../../scripts/video';
import { drawUnitArrow } from '../shared/unitArrow';
import { DECK, drawForceLabel, drawJar, drawTreeHouse, GROUND_Y, JAR, METRE } from './treeHouse';

const GRIP_SEC = 3.1;
const LIFT_SEC = 4;
const STEP_SEC = 7.6;
const RELEASE_SEC = 9;
const LIFTER_OFFSET = 150;
const RESTING_X = DECK.x + JAR.width / 2;
const SHOT = { x: 860, y: 374, zoom: 1.36 };

export const LIFTING_STRAIGHT: Chapter = {
  title: '곧장 들어 올리기',
  durationSec: 11,
  lines: [
    { speaker: 'degul', text: '꿀단지를 나무 위 집에 올릴래요.' },
    { speaker: 'degul', text: '영차! 힘 화살표가 네 칸이에요.' },
    { speaker: 'owl', text: '곧장 들면 무게만큼 힘이 들어요.' },
  ],
  sounds: [
    { name: 'steps', atSec: 0.5 },
    { name: 'strain', atSec: LIFT_SEC },
    { name: 'strain', atSec: LIFT_SEC + 1.6 },
    { name: 'place', atSec: RELEASE_SEC - 0.1 },
  ],
  stillSec: 5.8,
  draw(frame) {
    const { timeSec } = frame;
    const lift = getProgress(timeSec, LIFT_SEC, 3.2);
    const walk = animateWalk(timeSec, [
      [0.2, 470],
      [GRIP_SEC - 0.3, JAR.x - LIFTER_OFFSET],
      [STEP_SEC, JAR.x - LIFTER_OFFSET],
      [RELEASE_SEC - 0.1, RESTING_X - LIFTER_OFFSET],
    ]);
    const jar = { x: Math.max(JAR.x, walk.x + LIFTER_OFFSET), y: GROUND_Y - METRE * lift };
    applyCamera(frame, SHOT);
    drawTreeHouse(frame, {
      lookAt: jar,
      gesture: blendGestures(timeSec, [
        [0.4, 'wave'],
        [2.6, 'rest'],
      ]),
    });
    drawDistanceLine(frame, {
      from: { x: 1010, y: GROUND_Y },
      to: { x: 1010, y: jar.y },
    });
    drawDegul(frame, {
      ...walk,
      y: GROUND_Y,
      size: 240,
      facing: 0.8,
      crouch: getProgress(timeSec, GRIP_SEC, 0.5) * (1 - lift),
      gesture: blendGestures(timeSec, [
        [GRIP_SEC, 'lift'],
        [RELEASE_SEC, 'rest'],
      ]),
      target: { x: jar.x, y: jar.y - 26 },
      gripWidth: JAR.width - 10,
      sweat: getProgress(timeSec, LIFT_SEC, 0.5),
      expression: selectStep(timeSec, [
        [0, 'happy'],
        [LIFT_SEC, 'strain'],
        [RELEASE_SEC, 'tired'],
      ]),
      drawHeld: () => drawJar(frame, jar.x, METRE * lift),
    });
    const effort = { fromSec: LIFT_SEC, toSec: RELEASE_SEC };
    drawUnitArrow(frame, {
      x: jar.x,
      y: jar.y - 62,
      angle: DIRECTIONS.up,
      unitCount: JAR.weightUnits,
      ...effort,
    });
    drawForceLabel(frame, JAR.weightUnits, { x: 770, y: 290, ...effort });
    drawLabel(frame, { text: '1 m', tone: 'distance', x: 1100, y: 520, fromSec: LIFT_SEC + 2 });
    drawHeadline(frame, '꿀단지를 1 m 위로!', { toSec: LIFT_SEC - 0.4 });
    drawLabel(frame, { text: '드는 힘 = 무게', x: 620, y: 190, fromSec: frame.getLineStart(2) });
  },
};
