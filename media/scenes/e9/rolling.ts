import {
  applyCamera,
  blendGestures,
  type Chapter,
  drawArt,
  drawArtPart,
  drawHand,
  drawJjirit,
  drawLabel,
  drawShots,
  drawStepBanner,
  type Frame,
  getPopScale,
  getProgress,
} from '../../../scripts/video';
import {
  drawHeightGuide,
  drawHeightRuler,
  drawMarbleRun,
  drawReleasingHand,
  drawRoom,
  drawSlide,
  drawStandingCup,
  HAND_SIZE,
  PROPS_ART,
} from './apparatus';
import {
  CUP,
  FLOOR_Y,
  getMarbleState,
  getSlide,
  getTrackPoint,
  listRunSounds,
  type MarbleRun,
  solveMarbleRun,
} from './marbleRun';

const LOW_RUN: MarbleRun = { heightCm: 3, releaseSec: 3.2 };
const MIDDLE_RUN: MarbleRun = { heightCm: 6, releaseSec: 9.6 };
const HIGH_RUN: MarbleRun = { heightCm: 9, releaseSec: 13.3 };
const RUNS = [LOW_RUN, MIDDLE_RUN, HIGH_RUN];
const RESET_SEC = 7;
const MIDDLE_SHOT_SEC = 8.4;
const HIGH_SHOT_SEC = 12.4;
const THUMBNAIL_CAMERA = { x: 536, y: 420, zoom: 1.26 };
const RULER = { x: CUP.startX - CUP.halfWidth, y: FLOOR_Y + 12, length: getSlide(9) + 40 };

/** Draws a ruler without numbers, because the distances depend on the cup and the floor. */
function drawSlideRuler(frame: Frame): void {
  drawArt(frame.context, 'props/ruler', {
    x: RULER.x - 24,
    y: RULER.y,
    width: RULER.length + 60,
    anchor: 'topLeft',
  });
  RUNS.forEach((run, index) => {
    const scale = getPopScale(frame, { fromSec: solveMarbleRun(run).stopSec });
    drawArtPart(frame.context, PROPS_ART, `sticker-${index}`, {
      x: RULER.x + getSlide(run.heightCm),
      y: RULER.y,
      scale: 1.2 * scale,
    });
  });
}

function drawWatcher(frame: Frame, run: MarbleRun): void {
  drawJjirit(frame, {
    x: 900,
    y: 530,
    size: 190,
    jump: 130,
    facing: -0.5,
    lookAt: getTrackPoint(getMarbleState(frame.timeSec, run).distance),
    gesture: blendGestures(frame.timeSec, [[solveMarbleRun(run).contactSec, 'cheer']]),
  });
}

function drawRunShot(frame: Frame, run: MarbleRun): void {
  drawRoom(frame);
  drawWatcher(frame, run);
  drawMarbleRun(frame, run);
  drawHeightRuler(frame);
  drawHeightGuide(frame, run.heightCm);
  drawSlideRuler(frame);
  drawReleasingHand(frame, run);
  drawLabel(frame, { text: `바닥에서 ${run.heightCm} cm`, tone: 'potential', x: 186, y: 178 });
}

/** The marble has been taken out, and a hand slides the cup back to the foot of the slope. */
function drawResetShot(frame: Frame): void {
  const slide = getSlide(LOW_RUN.heightCm) * (1 - getProgress(frame.timeSec, RESET_SEC + 0.3, 0.8));
  drawRoom(frame);
  drawWatcher(frame, LOW_RUN);
  drawSlide(frame);
  drawStandingCup(frame, slide);
  drawHeightRuler(frame);
  drawSlideRuler(frame);
  drawHand(frame.context, {
    x: CUP.startX + slide + 52,
    y: FLOOR_Y - 96,
    shape: 'grip',
    size: HAND_SIZE,
    armAngle: -0.25,
  });
}

export const ROLLING_THE_MARBLE: Chapter = {
  title: '높이를 바꿔 굴리기',
  durationSec: 17.6,
  lines: [
    { speaker: 'degul', text: '3 cm 높이에서 구슬을 가만히 놓아요.' },
    { speaker: 'degul', text: '밀린 거리를 재고, 컵은 제자리로!' },
    { speaker: 'degul', text: '6 cm, 9 cm에서도 해요.', atSec: 8.6 },
    { speaker: 'jjirit', text: '높이마다 세 번씩 되풀이해요.', atSec: 13.4 },
  ],
  sounds: RUNS.flatMap(listRunSounds),
  stillSec: 9.3,
  draw(frame) {
    if (frame.isStill) {
      applyCamera(frame, THUMBNAIL_CAMERA);
    }
    drawShots(frame, [
      [0, shotFrame => drawRunShot(shotFrame, LOW_RUN)],
      [RESET_SEC, drawResetShot],
      [MIDDLE_SHOT_SEC, shotFrame => drawRunShot(shotFrame, MIDDLE_RUN)],
      [HIGH_SHOT_SEC, shotFrame => drawRunShot(shotFrame, HIGH_RUN)],
    ]);
    drawStepBanner(frame, 4, '밀지 말고 가만히 놓아요', { toSec: frame.getLineStart(1) });
    drawStepBanner(frame, 4, '거리를 재고, 컵은 제자리로', {
      fromSec: frame.getLineStart(1),
      toSec: MIDDLE_SHOT_SEC,
    });
    drawStepBanner(frame, 5, '높이마다 세 번씩 해요', { fromSec: MIDDLE_SHOT_SEC });
  },
};
