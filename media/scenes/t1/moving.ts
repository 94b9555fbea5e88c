import {
  animateHops,
  animateValue,
  animateWalk,
  applyCamera,
  blendGestures,
  type Chapter,
  type DegulPose,
  DIRECTIONS,
  drawArrow,
  drawArt,
  drawConfetti,
  drawDegul,
  drawDistanceLine,
  drawFormula,
  drawGroundShadow,
  drawHeadline,
  drawJjirit,
  drawLabel,
  drawOwl,
  drawSetting,
  drawShots,
  type Frame,
  getProgress,
  GROUND_LEVELS,
} from '../../../scripts/video';
import { drawCrate } from '../shared/props';

const GROUND_Y = GROUND_LEVELS.stage;
const WHEEL_RADIUS = 36;
const WHEEL_OFFSETS = [104, 222];
const HANDLE_HEIGHT = 138;
const PUSHER_OFFSET = 186;
const CRATE = { x: 640, size: 120 };
const CRATE_REST_Y = GROUND_Y - CRATE.size / 2;
const LIFT_HEIGHT = 160;
const LIFT_SHOT_SEC = 6.8;
const LIFT_SEC = 7.9;

/** `x` is the position of the handle. */
function drawCart(frame: Frame, x: number): void {
  const { context } = frame;
  drawGroundShadow(frame, { x: x + 160, y: GROUND_Y, width: 250 });
  drawArt(context, 'video/t1/cart', {
    x: x - 14,
    y: GROUND_Y - 220,
    width: 300,
    anchor: 'topLeft',
  });
  for (const offset of WHEEL_OFFSETS) {
    const wheel = { x: x + offset, y: GROUND_Y - WHEEL_RADIUS, width: 2 * WHEEL_RADIUS + 6 };
    drawArt(context, 'video/props/wheel', { ...wheel, rotation: x / WHEEL_RADIUS });
  }
}

interface CartPush {
  fromX: number;
  toX: number;
  startSec: number;
  endSec: number;
}

/** Draws Degul pushing the cart, with the force and the distance. Returns the x of the handle. */
function drawCartPush(frame: Frame, push: CartPush, pose: Partial<DegulPose> = {}): number {
  const { fromX, toX, startSec, endSec } = push;
  const walk = animateWalk(frame.timeSec, [
    [startSec, fromX - PUSHER_OFFSET],
    [endSec, toX - PUSHER_OFFSET],
  ]);
  const handle = { x: walk.x + PUSHER_OFFSET, y: GROUND_Y - HANDLE_HEIGHT };
  drawDistanceLine(frame, {
    from: { x: fromX, y: GROUND_Y + 18 },
    to: { x: handle.x, y: GROUND_Y + 18 },
  });
  drawCart(frame, handle.x);
  drawDegul(frame, { ...walk, y: GROUND_Y, facing: 1, gesture: 'push', target: handle, ...pose });
  const timing = { fromSec: startSec, toSec: endSec + 0.2 };
  drawArrow(frame, {
    x: handle.x + 70,
    y: handle.y + 30,
    angle: DIRECTIONS.right,
    length: 190,
    ...timing,
  });
  return handle.x;
}

function drawCartShot(frame: Frame): void {
  const verdictSec = frame.getLineStart(1);
  drawSetting(frame, 'stage');
  drawJjirit(frame, {
    x: 1130,
    y: GROUND_Y + 10,
    size: 190,
    facing: -0.5,
    gesture: blendGestures(frame.timeSec, [[verdictSec, 'cheer']]),
  });
  const handleX = drawCartPush(frame, {
    fromX: 340,
    toX: 700,
    startSec: 0.4,
    endSec: LIFT_SHOT_SEC,
  });
  drawLabel(frame, { text: '미는 힘', tone: 'force', x: handleX + 160, y: 290, fromSec: 0.7 });
  drawLabel(frame, { text: '움직인 거리', tone: 'distance', x: 170, y: 592, fromSec: 3.2 });
  drawHeadline(frame, '방향이 같으니 일을 했어요', { fromSec: verdictSec, tone: 'work' });
}

function drawLiftShot(frame: Frame): void {
  const { timeSec } = frame;
  const verdictSec = frame.getLineStart(3);
  const rise = getProgress(timeSec, LIFT_SEC, 3);
  const crate = { ...CRATE, y: CRATE_REST_Y - LIFT_HEIGHT * rise };
  applyCamera(frame, { x: 700, y: 340, zoom: 1.2 });
  drawSetting(frame, 'stage');
  drawGroundShadow(frame, {
    x: CRATE.x,
    y: GROUND_Y,
    width: CRATE.size,
    elevation: LIFT_HEIGHT * rise,
  });
  drawDegul(frame, {
    x: 452,
    y: GROUND_Y,
    facing: 0.8,
    crouch: 1 - rise,
    lean: 0.2 * (1 - rise) - 0.06,
    gesture: 'lift',
    target: { x: crate.x, y: crate.y + 44 },
    gripWidth: CRATE.size,
    lookAt: crate,
    expression: rise < 1 ? 'focus' : 'happy',
    drawHeld: () => drawCrate(frame, crate),
  });
  drawArrow(frame, {
    x: crate.x,
    y: crate.y,
    angle: DIRECTIONS.up,
    length: 150,
    fromSec: LIFT_SEC - 0.3,
  });
  drawDistanceLine(frame, {
    from: { x: 752, y: GROUND_Y },
    to: { x: 752, y: GROUND_Y - LIFT_HEIGHT * rise },
  });
  drawJjirit(frame, {
    x: 1110,
    y: GROUND_Y,
    size: 170,
    facing: -0.5,
    gesture: blendGestures(timeSec, [[verdictSec, 'cheer']]),
  });
  drawLabel(frame, { text: '드는 힘', tone: 'force', x: 800, y: crate.y - 90, fromSec: LIFT_SEC });
  drawLabel(frame, {
    text: '움직인 거리',
    tone: 'distance',
    x: 890,
    y: 500,
    fromSec: LIFT_SEC + 1.6,
  });
  drawHeadline(frame, '이번에도 방향이 같아요', { fromSec: verdictSec, tone: 'work' });
}

export const MOVING_THINGS: Chapter = {
  title: '힘의 방향으로 움직이면',
  lines: [
    { speaker: 'degul', text: '수레를 미니까 앞으로 가요!' },
    { speaker: 'jjirit', text: '미는 힘이 수레에 일을 했어요.' },
    { speaker: 'degul', text: '상자를 드니까 위로 올라가요!', atSec: LIFT_SHOT_SEC + 0.4 },
    { speaker: 'jjirit', text: '드는 힘도 상자에 일을 했어요.' },
  ],
  sounds: [
    { name: 'roll', atSec: 1.4 },
    { name: 'correct', lineIndex: 1, atSec: 0 },
    { name: 'roll', atSec: 4 },
    { name: 'rise', atSec: LIFT_SEC + 0.6 },
    { name: 'correct', lineIndex: 3, atSec: 0 },
  ],
  stillSec: LIFT_SEC + 2,
  draw: frame =>
    drawShots(frame, [
      [0, drawCartShot],
      [LIFT_SHOT_SEC, drawLiftShot],
    ]),
};

const FINAL_PUSH: CartPush = { fromX: 350, toX: 630, startSec: 0.6, endSec: 8.6 };
const CHEER_SEC = 9.2;

export const SUMMARY: Chapter = {
  title: '과학에서 말하는 일',
  durationSec: 13,
  lines: [
    { speaker: 'owl', text: '힘을 주어 그 방향으로 움직이면 일을 한 거예요.' },
    { speaker: 'owl', text: '화살표는 힘, 점선은 움직인 거리예요.' },
    { speaker: 'degul', text: '이번에는 나도 일을 했어요!' },
  ],
  sounds: [
    { name: 'sparkle', atSec: 0.5 },
    { name: 'roll', atSec: 3.4 },
    { name: 'celebrate', atSec: CHEER_SEC },
  ],
  stillSec: 7,
  draw(frame) {
    const { timeSec } = frame;
    drawSetting(frame, 'stage');
    const handleX = drawCartPush(frame, FINAL_PUSH, {
      ...animateHops(timeSec, [CHEER_SEC + 0.4, CHEER_SEC + 1.3]),
      facing: animateValue(timeSec, [
        [FINAL_PUSH.endSec, 1],
        [CHEER_SEC, 0.1],
      ]),
      gesture: blendGestures(timeSec, [
        [-1, 'push'],
        [FINAL_PUSH.endSec + 0.1, 'cheer'],
      ]),
    });
    drawOwl(frame, {
      x: 1120,
      y: GROUND_Y,
      size: 240,
      facing: -0.5,
      target: { x: 800, y: 300 },
      gesture: blendGestures(timeSec, [
        [0.3, 'point'],
        [CHEER_SEC, 'cheer'],
      ]),
    });
    const hint = { fromSec: frame.getLineStart(1), toSec: FINAL_PUSH.endSec + 0.2 };
    drawLabel(frame, { text: '힘의 방향', tone: 'force', x: handleX + 160, y: 290, ...hint });
    drawLabel(frame, { text: '움직인 거리', tone: 'distance', x: 164, y: 592, ...hint });
    drawFormula(frame, {
      terms: [
        { text: '힘의 방향으로', tone: 'force' },
        { text: '움직이면', tone: 'distance' },
        '→',
        { text: '일', tone: 'work' },
      ],
      fromSec: 0.5,
    });
    drawConfetti(frame, CHEER_SEC);
  },
};
