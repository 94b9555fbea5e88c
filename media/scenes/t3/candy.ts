import {
  animateFields,
  animateValue,
  animateWalk,
  applyCamera,
  blendGestures,
  type Chapter,
  clampValue,
  COLORS,
  drawArt,
  drawDegul,
  drawGroundShadow,
  drawHeadline,
  drawJjirit,
  drawLabel,
  drawOwl,
  drawShots,
  drawStroke,
  type Frame,
  getProgress,
  getPulse,
  mixValues,
  type Point,
  selectStep,
  WIDE_SHOT,
} from '../../../scripts/video';
import {
  drawLever,
  drawPart,
  drawPlayground,
  drawPressArrow,
  getPlankPoint,
  getPressingHands,
  GROUND_Y,
  type Lever,
} from './lever';

const PIVOT = { x: 430, y: GROUND_Y - 104 };
const CUP_ARM = 320;
const HAND_ARM = 118;
const LEFT_LENGTH = 360;
const LAUNCH_ANGLE = Math.PI / 4;
/** The short end meets the ground at `LAUNCH_ANGLE`, which releases the candy. */
const RIGHT_LENGTH = (GROUND_Y - PIVOT.y) / Math.sin(LAUNCH_ANGLE);
const REST_ANGLE = -Math.asin((GROUND_Y - PIVOT.y) / LEFT_LENGTH);
const CANDY_HEIGHT = 34;
const CANDY_WIDTH = 96;
const SWING = { startSec: 5.2, durationSec: 2 };
const RELEASE_SEC = SWING.startSec + SWING.durationSec;
/** In px/s², scaled for slow motion. */
const THROW_GRAVITY = 205;
const BASKET_Y = GROUND_Y - 84;
const ANGLES_SHOT_SEC = 10.75;
const CLOSE_SHOT = { x: 440, y: 420, zoom: 1.5 };

interface Launch extends Point {
  speed: number;
  /** Radians above the horizontal. */
  elevation: number;
  gravity: number;
}

function getFlightPoint({ x, y, speed, elevation, gravity }: Launch, flightSec: number): Point {
  return {
    x: x + speed * Math.cos(elevation) * flightSec,
    y: y - speed * Math.sin(elevation) * flightSec + (gravity * flightSec ** 2) / 2,
  };
}

function getFlightDuration({ y, speed, elevation, gravity }: Launch, landingY: number): number {
  const upwardSpeed = speed * Math.sin(elevation);
  return (upwardSpeed + Math.sqrt(upwardSpeed ** 2 + 2 * gravity * (landingY - y))) / gravity;
}

/** Draws the candy and its dotted trail after `flightSec` of flight. */
function drawFlight(frame: Frame, launch: Launch, flightSec: number, color: string): void {
  const points = Array.from({ length: 41 }, (_, index) =>
    getFlightPoint(launch, (flightSec * index) / 40),
  );
  const candy = getFlightPoint(launch, flightSec);
  drawStroke(frame, { points, color: COLORS.surface, width: 19, dash: [0.1, 27] });
  drawStroke(frame, { points, color, width: 12, dash: [0.1, 27] });
  drawGroundShadow(frame, { x: candy.x, y: GROUND_Y, width: 70, elevation: GROUND_Y - candy.y });
  drawArt(frame.context, 'props/candy', {
    ...candy,
    width: CANDY_WIDTH,
    rotation: LAUNCH_ANGLE + (candy.x - launch.x) / 130,
  });
}

function getCatapult(swing: number): Lever {
  const angle = mixValues(REST_ANGLE, LAUNCH_ANGLE, swing);
  return { pivot: PIVOT, leftLength: LEFT_LENGTH, rightLength: RIGHT_LENGTH, angle };
}

/** The swing accelerates uniformly, so it ends at twice its mean angular speed. */
const THROW: Launch = {
  ...getPlankPoint(getCatapult(1), -CUP_ARM, CANDY_HEIGHT),
  speed: (CUP_ARM * 2 * (LAUNCH_ANGLE - REST_ANGLE)) / SWING.durationSec,
  elevation: Math.PI / 2 - LAUNCH_ANGLE,
  gravity: THROW_GRAVITY,
};
const THROW_DURATION_SEC = getFlightDuration(THROW, BASKET_Y);
const BASKET_X = getFlightPoint(THROW, THROW_DURATION_SEC).x;

function drawCatapultShot(frame: Frame): void {
  const { timeSec } = frame;
  const effortSec = frame.getLineStart(1);
  const lever = getCatapult(getProgress(timeSec, SWING.startSec, SWING.durationSec, 'in'));
  const swing = (lever.angle - REST_ANGLE) / (LAUNCH_ANGLE - REST_ANGLE);
  const hands = getPlankPoint(lever, HAND_ARM);
  const flightSec = clampValue(timeSec - RELEASE_SEC, 0, THROW_DURATION_SEC);
  applyCamera(
    frame,
    animateFields(timeSec, [
      [SWING.startSec + 0.4, CLOSE_SHOT],
      [RELEASE_SEC - 0.4, WIDE_SHOT],
    ]),
  );
  drawPlayground(frame);
  const cup = getPlankPoint(lever, -CUP_ARM);
  const candy = getPlankPoint(lever, -CUP_ARM, CANDY_HEIGHT);
  drawDegul(frame, {
    ...animateWalk(timeSec, [
      [0.2, 900],
      [2, 690],
    ]),
    ...getPressingHands(lever, HAND_ARM, getProgress(timeSec, 2.2, 0.5)),
    y: GROUND_Y,
    size: 240,
    facing: -0.8,
    crouch: swing,
    lean: -0.2 * swing,
    sweat: getPulse(timeSec, effortSec, RELEASE_SEC - effortSec),
    lookAt: flightSec > 0 ? getFlightPoint(THROW, flightSec) : candy,
    expression: selectStep(timeSec, [
      [0, 'happy'],
      [effortSec, 'strain'],
      [RELEASE_SEC, 'surprised'],
      [RELEASE_SEC + 2, 'cheer'],
    ]),
    drawHeld: () => drawLever(frame, lever),
  });
  if (flightSec > 0) {
    drawFlight(frame, THROW, flightSec, COLORS.distance);
  } else {
    drawArt(frame.context, 'props/candy', { ...candy, width: CANDY_WIDTH });
  }
  drawPart(frame, 'cup', cup);
  drawGroundShadow(frame, { x: BASKET_X, y: GROUND_Y, width: 160 });
  drawPart(frame, 'basket', { x: BASKET_X, y: GROUND_Y });
  drawJjirit(frame, {
    x: 1170,
    y: GROUND_Y,
    jump: 150,
    size: 160,
    facing: -0.5,
    gesture: blendGestures(timeSec, [[RELEASE_SEC + 1, 'cheer']]),
  });
  const effort = { fromSec: effortSec, toSec: RELEASE_SEC };
  drawPressArrow(frame, hands, CUP_ARM / HAND_ARM, effort);
  drawLabel(frame, { text: '큰 힘', tone: 'force', x: 670, y: 300, ...effort });
  drawLabel(frame, {
    text: '받침점',
    tone: 'highlight',
    x: 300,
    y: 370,
    target: PIVOT,
    fromSec: 1,
    toSec: effortSec,
  });
  drawLabel(frame, {
    text: '긴 쪽 끝이 빨라요',
    tone: 'distance',
    x: 550,
    y: 310,
    fromSec: RELEASE_SEC + 0.6,
  });
  drawHeadline(frame, '받침점을 손 가까이!', { toSec: effortSec, tone: 'highlight' });
  // The usual left-edge position of this tag is in the path of the cup.
  drawLabel(frame, { text: '느린 화면', tone: 'dark', x: 1130, y: 70, fromSec: effortSec });
}

const CANNON = { x: 250, y: GROUND_Y - 30, speed: 1020, gravity: 1200 };
const SHOTS = [
  { degrees: 65, fireSec: ANGLES_SHOT_SEC + 0.5, color: COLORS.work },
  { degrees: 15, fireSec: ANGLES_SHOT_SEC + 1.5, color: COLORS.successFill },
  { degrees: 45, fireSec: ANGLES_SHOT_SEC + 2.5, color: COLORS.distance },
].map(shot => ({ ...shot, elevation: (shot.degrees * Math.PI) / 180 }));

function drawAnglesShot(frame: Frame): void {
  const { timeSec } = frame;
  const aim = SHOTS.flatMap(({ fireSec, elevation }) => [
    [fireSec - 0.2, -elevation] as const,
    [fireSec + 0.3, -elevation] as const,
  ]);
  drawPlayground(frame);
  const firedShots = SHOTS.filter(shot => timeSec > shot.fireSec);
  for (const { degrees, elevation, fireSec, color } of firedShots) {
    const launch = { ...CANNON, elevation };
    const durationSec = getFlightDuration(launch, CANNON.y);
    drawFlight(frame, launch, Math.min(timeSec - fireSec, durationSec), color);
    drawLabel(frame, {
      text: `${degrees}°`,
      tone: elevation === LAUNCH_ANGLE ? 'distance' : 'plain',
      x: getFlightPoint(launch, durationSec).x + 30,
      y: CANNON.y - 84,
      fromSec: fireSec + durationSec,
    });
  }
  drawGroundShadow(frame, { x: CANNON.x, y: GROUND_Y, width: 130 });
  drawPart(frame, 'barrel', { ...CANNON, y: CANNON.y - 12, rotation: animateValue(timeSec, aim) });
  drawArt(frame.context, 'video/props/wheel', { ...CANNON, width: 68 });
  drawOwl(frame, { x: 104, y: GROUND_Y, size: 220, facing: 0.5, gesture: 'present' });
  drawHeadline(frame, '같은 속력으로 던지면?', { fromSec: ANGLES_SHOT_SEC + 0.2 });
  drawLabel(frame, {
    text: '평평한 땅,\n공기 저항 없이',
    tone: 'dark',
    x: 1090,
    y: 230,
    fromSec: ANGLES_SHOT_SEC + 0.5,
  });
}

export const THROWING_CANDY: Chapter = {
  title: '사탕을 던지는 지레',
  durationSec: 16.5,
  lines: [
    { speaker: 'owl', text: '이번엔 받침점을 손 가까이에 둬요.' },
    { speaker: 'degul', text: '영차! 필요한 힘이 커져요.' },
    { speaker: 'jjirit', text: '대신 긴 쪽 끝이 빠르게 움직여요!' },
    {
      speaker: 'owl',
      text: '속력이 같으면 45°일 때 가장 멀리 가요.',
      atSec: ANGLES_SHOT_SEC + 0.25,
    },
  ],
  sounds: [
    { name: 'strain', atSec: SWING.startSec - 0.4 },
    { name: 'launch', atSec: RELEASE_SEC },
    { name: 'place', atSec: RELEASE_SEC + THROW_DURATION_SEC },
    ...SHOTS.map(({ fireSec }) => ({ name: 'pop' as const, atSec: fireSec })),
    { name: 'star', atSec: ANGLES_SHOT_SEC + 3.7 },
  ],
  stillSec: RELEASE_SEC + 2.2,
  draw: frame =>
    drawShots(frame, [
      [0, drawCatapultShot],
      [ANGLES_SHOT_SEC, drawAnglesShot],
    ]),
};
