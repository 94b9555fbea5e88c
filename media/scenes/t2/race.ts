import {
  type Chapter,
  clampValue,
  drawArt,
  drawGroundShadow,
  drawGroup,
  drawHeadline,
  drawLabel,
  drawSetting,
  drawSparkles,
  drawText,
  drawTimer,
  type Frame,
  getPopScale,
} from '../../../scripts/video';
import {
  drawDegulLift,
  drawEarnedBlocks,
  drawJjiritLift,
  GROUND_Y,
  type Lift,
  listLiftSounds,
} from './lift';

const BENCH = { x: 640, y: GROUND_Y, width: 300 };
const RACE_SEC = 3.6;
const SAME_LOAD = { appleCount: 1, meters: 1, startSec: RACE_SEC };
const FAST: Lift = { ...SAME_LOAD, x: 440, direction: 1, durationSec: 1 };
const SLOW: Lift = { ...SAME_LOAD, x: 840, direction: -1, durationSec: 3 };
const SCORE_Y = 250;

/** Draws the stopwatch and the earned block on the lifter's side of the bench. */
function drawScore(frame: Frame, lift: Lift): void {
  const elapsedSec = clampValue(frame.timeSec - lift.startSec, 0, lift.durationSec);
  const text = `${Math.floor(elapsedSec)}초`;
  const timer = { x: BENCH.x - lift.direction * 490, y: SCORE_Y, fromSec: 1.4, isInStill: true };
  drawTimer(frame, { ...timer, text, progress: elapsedSec / SLOW.durationSec });
  drawEarnedBlocks(frame, lift, {
    x: BENCH.x - lift.direction * 100,
    y: SCORE_Y,
    slotCount: 1,
    columnCount: 1,
    size: 88,
  });
}

export const RACE: Chapter = {
  title: '빠르게, 천천히',
  lines: [
    { speaker: 'degul', text: '빨리 올리면 일을 더 많이 할까요?' },
    { speaker: 'jjirit', text: '나는 빠르게, 데굴이는 천천히!' },
    { speaker: 'degul', text: '힘과 거리가 같으니 한 일도 같네요!', atSec: 7.75 },
    { speaker: 'jjirit', text: '같은 일을 빨리 하면 일률이 더 커요.' },
  ],
  sounds: [
    { name: 'bell', atSec: RACE_SEC - 0.3 },
    ...listLiftSounds(FAST),
    ...listLiftSounds(SLOW),
    { name: 'zap', lineIndex: 3, atSec: 0.3 },
  ],
  stillSec: 5.7,
  draw(frame) {
    const equalSec = frame.getLineStart(2) + 0.4;
    const powerSec = frame.getLineStart(3) + 0.3;
    drawSetting(frame, 'orchard');
    drawGroundShadow(frame, BENCH);
    drawArt(frame.context, 'video/t2/bench', { ...BENCH, anchor: 'bottom' });
    drawJjiritLift(frame, FAST);
    drawDegulLift(frame, SLOW);
    drawScore(frame, FAST);
    drawScore(frame, SLOW);
    drawGroup(
      frame,
      { x: BENCH.x, y: SCORE_Y, scale: getPopScale(frame, { fromSec: equalSec }) },
      () => drawText(frame, { text: '=', fontSize: 96 }),
    );
    drawSparkles(frame, { x: 320, y: 480, atSec: powerSec, radius: 170 });
    drawHeadline(frame, '같은 사과, 같은 선반', { toSec: equalSec });
    drawHeadline(frame, '한 일은 같아요', { fromSec: equalSec, toSec: powerSec, tone: 'work' });
    drawHeadline(frame, '일을 하는 빠르기가 일률', { fromSec: powerSec });
    drawLabel(frame, {
      text: '큰 일률',
      tone: 'highlight',
      x: 150,
      y: 94,
      fromSec: powerSec + 0.6,
    });
    drawLabel(frame, { text: '작은 일률', x: 1130, y: 94, fromSec: powerSec + 1 });
  },
};
