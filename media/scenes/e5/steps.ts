import {
  animateFields,
  applyCamera,
  type Camera,
  type Chapter,
  drawGuideLine,
  drawHand,
  drawLabel,
  drawSetting,
  drawShots,
  drawStepBanner,
  type Frame,
  getProgress,
  offsetPoint,
  type Point,
} from '../../../scripts/video';
import {
  drawBoard,
  drawBooks,
  drawPull,
  drawRamp,
  GENTLE,
  getSlope,
  type Pull,
  type Route,
  STACK_TOP,
  STEEP,
  STRAIGHT,
} from './apparatus';

export const STRAIGHT_UP: Chapter = {
  title: '곧장 위로',
  durationSec: 6.5,
  lines: [{ speaker: 'degul', text: '위로 천천히 들면서 고무줄 길이를 재요.' }],
  sounds: [
    { name: 'strain', atSec: 1.9 },
    { name: 'rise', atSec: 3.4 },
  ],
  draw(frame) {
    applyCamera(
      frame,
      animateFields(frame.timeSec, [
        [3, { x: 800, y: 376, zoom: 1.35 }],
        [5.6, { x: 800, y: 280, zoom: 1.3 }],
      ]),
    );
    drawSetting(frame, 'playroom');
    drawBooks(frame);
    drawGuideLine(frame, { from: STACK_TOP, to: { x: 710, y: STACK_TOP.y } });
    const { band } = drawPull(frame, { route: STRAIGHT, startSec: 2.8, durationSec: 3.2 });
    drawLabel(frame, {
      text: '많이 늘어나요',
      tone: 'force',
      x: 1060,
      y: 340,
      target: band,
      fromSec: 2.6,
    });
    drawStepBanner(frame, 3, '곧장 들어요', { fromSec: 0, toSec: 2.7 });
  },
};

/** Draws a hand that lays the board against the books, where it is taped. */
function drawLayingShot(frame: Frame, route: Route, landSec: number): void {
  const slope = getSlope(route);
  const lift = 0.45 * (1 - getProgress(frame.timeSec, 0.2, landSec - 0.2));
  const rotation = slope.rotation - lift;
  const leave = getProgress(frame.timeSec, landSec + 0.6, 0.6, 'in');
  const top = offsetPoint(slope, { x: slope.length - 10 + 500 * leave, y: 0 }, rotation);
  drawBooks(frame);
  if (lift > 0) {
    drawBoard(frame, slope.length, { ...slope, rotation });
  } else {
    drawRamp(frame, route, frame.timeSec > landSec + 0.3);
  }
  drawHand(frame.context, { ...top, shape: 'pinch', size: 100 });
}

interface RampTrial extends Pull {
  camera: Camera;
  stepNumber: number;
  /** When the board is in place and the truck appears on it. */
  truckSec: number;
  verdict: string;
  verdictPosition: Point;
}

function drawRampTrial(frame: Frame, trial: RampTrial): void {
  const { route, camera, stepNumber, truckSec, startSec, verdict } = trial;
  const drawRoom = () => {
    applyCamera(frame, camera);
    drawSetting(frame, 'playroom');
  };
  drawShots(frame, [
    [
      0,
      shot => {
        drawRoom();
        drawLayingShot(shot, route, truckSec / 2);
        drawLabel(shot, {
          text: `${route.lengthCm} cm`,
          tone: 'distance',
          x: 770,
          y: 580,
          fromSec: 0.4,
        });
      },
    ],
    [
      truckSec,
      shot => {
        drawRoom();
        drawBooks(shot);
        drawRamp(shot, route);
        const { band } = drawPull(shot, trial);
        drawLabel(shot, {
          text: verdict,
          tone: 'force',
          ...trial.verdictPosition,
          target: band,
          fromSec: startSec + 1,
        });
      },
    ],
  ]);
  drawStepBanner(frame, stepNumber, `${route.lengthCm} cm 빗면에서 재요`, {
    toSec: startSec + 1.8,
  });
}

const STEEP_TRIAL: RampTrial = {
  route: STEEP,
  camera: { x: 730, y: 390, zoom: 1.35 },
  stepNumber: 4,
  truckSec: 3.4,
  startSec: 4,
  durationSec: 3.8,
  verdict: '덜 늘어나요',
  verdictPosition: { x: 1010, y: 540 },
};

export const STEEP_RAMP: Chapter = {
  title: '짧고 가파른 길',
  durationSec: 8,
  lines: [
    { speaker: 'degul', text: '30 cm 골판지를 책에 걸쳐 붙여요.' },
    { speaker: 'degul', text: '빗면과 나란히 끌면서 재요.' },
  ],
  sounds: [
    { name: 'place', atSec: STEEP_TRIAL.truckSec / 2 },
    { name: 'roll', atSec: STEEP_TRIAL.startSec + 0.8 },
  ],
  stillSec: 5.8,
  draw: frame => drawRampTrial(frame, STEEP_TRIAL),
};

const GENTLE_TRIAL: RampTrial = {
  route: GENTLE,
  camera: { x: 620, y: 410, zoom: 1.16 },
  stepNumber: 5,
  truckSec: 2.2,
  startSec: 2.6,
  durationSec: 5.2,
  verdict: '조금만 늘어나요',
  verdictPosition: { x: 700, y: 600 },
};

export const GENTLE_RAMP: Chapter = {
  title: '길고 완만한 길',
  durationSec: 7.9,
  lines: [{ speaker: 'degul', text: '60 cm 골판지로 바꿔서 똑같이 재요.' }],
  sounds: [
    { name: 'place', atSec: GENTLE_TRIAL.truckSec / 2 },
    { name: 'roll', atSec: GENTLE_TRIAL.startSec + 0.8 },
    { name: 'roll', atSec: GENTLE_TRIAL.startSec + 2.8 },
  ],
  draw: frame => drawRampTrial(frame, GENTLE_TRIAL),
};
