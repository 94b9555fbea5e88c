import {
  animateHops,
  blendGestures,
  type Chapter,
  drawAdult,
  drawDegul,
  drawDistanceLine,
  drawDust,
  drawHeadline,
  drawLabel,
  drawQuestionMark,
  drawSetting,
  drawShots,
  drawSparkles,
  type Frame,
  getProgress,
  getWave,
} from '../../../scripts/video';
import {
  CLOSE_PAD,
  drawCloseField,
  drawPadShadow,
  drawSafetyLine,
  getStandingRocket,
  SAFE_ADULT,
  SAFE_DEGUL,
  WIDE_PAD,
} from './field';
import { drawFlight, LANDING_TIME } from './flight';
import { drawRocket } from './rocket';

const LAUNCH_SEC = 2.9;
const WIDE_SHOT_SEC = 3.7;
const FLIGHT_TIME_PER_SEC = 1.4;
/** The wide shot repeats the end of the thrust, so that the cut does not hide the climb. */
const WIDE_LAUNCH_SEC = 3.4;
const LANDING_SEC = WIDE_LAUNCH_SEC + LANDING_TIME / FLIGHT_TIME_PER_SEC;
const CHEER_SEC = 4.6;

function drawFizzing(frame: Frame): void {
  const rocket = getStandingRocket(CLOSE_PAD);
  const fizz = getProgress(frame.timeSec, -0.6, 3, 'linear');
  drawCloseField(frame);
  if (frame.timeSec < LAUNCH_SEC) {
    drawPadShadow(frame, CLOSE_PAD);
    drawRocket(frame, { ...rocket, fizz, x: rocket.x + 1.5 * fizz * getWave(frame.timeSec, 0.13) });
  } else {
    drawFlight(frame, CLOSE_PAD, (frame.timeSec - LAUNCH_SEC) * FLIGHT_TIME_PER_SEC);
  }
  drawLabel(frame, {
    text: '식초와 베이킹 소다',
    tone: 'highlight',
    x: 420,
    y: 460,
    target: { x: rocket.x - 10, y: 460 },
    fromSec: 0.3,
    toSec: LAUNCH_SEC,
  });
  drawLabel(frame, {
    text: '이산화 탄소',
    tone: 'highlight',
    x: 480,
    y: 260,
    target: { x: rocket.x - 10, y: 260 },
    fromSec: 0.6,
    toSec: LAUNCH_SEC,
  });
  drawHeadline(frame, '우리 로켓 속에 기체가 생겨요', { toSec: LAUNCH_SEC });
}

function drawLaunch(frame: Frame): void {
  const { timeSec } = frame;
  const gesture = blendGestures(timeSec, [
    [LAUNCH_SEC, 'startle'],
    [CHEER_SEC, 'cheer'],
  ]);
  drawSetting(frame, 'field');
  const lookAt = drawFlight(frame, WIDE_PAD, (timeSec - WIDE_LAUNCH_SEC) * FLIGHT_TIME_PER_SEC);
  drawDust(frame, { x: lookAt.x, y: WIDE_PAD.y, atSec: LANDING_SEC });
  drawAdult(frame, { ...SAFE_ADULT, facing: 0.4, gesture, lookAt });
  drawDegul(frame, {
    ...SAFE_DEGUL,
    ...animateHops(timeSec, [CHEER_SEC + 0.2, CHEER_SEC + 1.2]),
    gesture,
    lookAt,
  });
  drawSafetyLine(frame, WIDE_SHOT_SEC + 0.2);
  drawSparkles(frame, { x: 220, y: 260, atSec: CHEER_SEC, radius: 200 });
  drawHeadline(frame, '위로 솟아요!', { tone: 'success', fromSec: WIDE_SHOT_SEC + 0.2 });
}

/** Shows the set-up before the launch, because the flight would answer the prediction. */
function drawThumbnail(frame: Frame): void {
  const pad = { x: 900, y: 650, scale: 1.45 };
  const audience = { y: 450, facing: 0.4, gesture: 'wave' } as const;
  drawCloseField(frame);
  drawAdult(frame, { ...SAFE_ADULT, ...audience, x: 300, size: 230 });
  drawDegul(frame, { ...SAFE_DEGUL, ...audience, x: 180, size: 124 });
  drawDistanceLine(frame, { from: { x: 350, y: 480 }, to: { x: 740, y: 630 } });
  drawLabel(frame, { text: '10 m', tone: 'distance', x: 590, y: 480, isInStill: true });
  drawPadShadow(frame, pad);
  drawRocket(frame, { ...getStandingRocket(pad), fizz: 1 });
  drawQuestionMark(frame, { x: 1090, y: 220 });
}

export const RESULT: Chapter = {
  title: '결과: 발사!',
  durationSec: 7.5,
  lines: [
    { speaker: 'degul', text: '우리 로켓은 잘 날까요?' },
    { speaker: 'degul', text: '우아, 병이 위로 솟았어요!', atSec: WIDE_SHOT_SEC },
  ],
  sounds: [
    { name: 'bubbles', atSec: 0.2 },
    { name: 'fizz', atSec: 1.8 },
    { name: 'pop', atSec: LAUNCH_SEC },
    { name: 'launch', atSec: LAUNCH_SEC },
    { name: 'celebrate', atSec: CHEER_SEC },
    { name: 'bump', atSec: LANDING_SEC },
  ],
  stillSec: LAUNCH_SEC,
  draw(frame) {
    if (frame.isStill) {
      drawThumbnail(frame);
    } else {
      drawShots(frame, [
        [0, drawFizzing],
        [WIDE_SHOT_SEC, drawLaunch],
      ]);
    }
  },
};
