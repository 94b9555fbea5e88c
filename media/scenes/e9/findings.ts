import {
  type Chapter,
  DIRECTIONS,
  drawArrow,
  drawBlocks,
  drawFormula,
  drawGroup,
  drawHeadline,
  drawLabel,
  drawPanel,
  drawSlowMotionTag,
  drawStepBanner,
  ENERGY_NAMES,
  type Frame,
  FRAME_WIDTH,
  getProgress,
  mixValues,
} from '../../../scripts/video';
import {
  drawHeightGuide,
  drawHeightRuler,
  drawMarbleRun,
  drawReleasingHand,
  drawRoom,
} from './apparatus';
import {
  CUP,
  FLOOR_Y,
  getMarbleState,
  getReleaseDistance,
  getSlide,
  listRunSounds,
  type MarbleRun,
  RELEASE_HEIGHTS_CM,
  solveMarbleRun,
} from './marbleRun';

const LANE = {
  firstY: 216,
  pitch: 166,
  width: 1230,
  height: 156,
  trackLeft: 250,
  trackWidth: 760,
  scale: 0.88,
};
const LANE_COLOR = '#C9D9FB';
const FIRST_VISIBLE_X = 440;
const LANE_RESULTS = ['처음', '두 배쯤', '세 배쯤'];
const RACE_SEC = 0.8;
const COMPARISON_SEC = 3.4;

/** Draws the lower end of the slide, cropped to a strip centred on `y`. */
function drawLane(frame: Frame, y: number, run: MarbleRun): void {
  const { context } = frame;
  const top = y - LANE.height / 2;
  const floorY = top + LANE.height - 10;
  drawPanel(frame, { x: FRAME_WIDTH / 2, y, width: LANE.width, height: LANE.height });
  drawGroup(frame, {}, () => {
    context.beginPath();
    context.roundRect(LANE.trackLeft, top + 4, LANE.trackWidth, LANE.height - 10, 24);
    context.fillStyle = LANE_COLOR;
    context.fill();
    context.clip();
    const origin = {
      x: LANE.trackLeft - LANE.scale * FIRST_VISIBLE_X,
      y: floorY - LANE.scale * FLOOR_Y,
    };
    drawGroup(frame, { ...origin, scale: LANE.scale }, () => drawMarbleRun(frame, run));
  });
}

export const RESULT: Chapter = {
  title: '결과',
  durationSec: 7,
  lines: [{ speaker: 'degul', text: '높이가 두 배면 컵도 두 배쯤 밀려요!', atSec: 2.4 }],
  sounds: [
    ...listRunSounds({ heightCm: 6, releaseSec: RACE_SEC }),
    { name: 'correct', atSec: COMPARISON_SEC },
  ],
  draw(frame) {
    drawRoom(frame);
    RELEASE_HEIGHTS_CM.forEach((heightCm, index) => {
      const y = LANE.firstY + index * LANE.pitch;
      const run = { heightCm, releaseSec: RACE_SEC };
      drawLane(frame, y, run);
      drawLabel(frame, { text: `${heightCm} cm`, tone: 'potential', x: 138, y });
      drawLabel(frame, {
        text: LANE_RESULTS[index]!,
        tone: index === 1 ? 'highlight' : 'distance',
        x: 1132,
        y,
        fromSec: solveMarbleRun(run).stopSec,
      });
    });
    drawStepBanner(frame, 6, '밀린 거리를 비교해요', { toSec: COMPARISON_SEC });
    drawHeadline(frame, '두 배 높으면 두 배쯤 밀려요', {
      tone: 'highlight',
      fromSec: COMPARISON_SEC,
    });
  },
};

const SLOW_RUN: MarbleRun = { heightCm: 9, releaseSec: 4.2, timeScale: 0.46 };
const CM_PER_BLOCK = 3;
const RAISE_SEC = 0.7;
const RAISE_DURATION_SEC = 2.4;

export const PRINCIPLE: Chapter = {
  title: '원리',
  durationSec: 12.6,
  lines: [
    { speaker: 'owl', text: '높을수록 구슬의 위치 에너지가 커요.' },
    { speaker: 'jjirit', text: '내려오면서 운동 에너지로 바뀌어요.' },
    { speaker: 'owl', text: '그만큼 컵에 일을 많이 해요.' },
  ],
  sounds: [
    { name: 'rise', atSec: RAISE_SEC },
    ...listRunSounds(SLOW_RUN),
    { name: 'correct', atSec: 11 },
  ],
  draw(frame) {
    const { timeSec } = frame;
    const heightCm = mixValues(
      CM_PER_BLOCK,
      SLOW_RUN.heightCm,
      getProgress(timeSec, RAISE_SEC, RAISE_DURATION_SEC),
    );
    const run = { ...SLOW_RUN, heightCm };
    const { distance, slide } = getMarbleState(timeSec, run);
    const potential = Math.max(0, distance / getReleaseDistance(CM_PER_BLOCK));
    const work = slide / getSlide(CM_PER_BLOCK);
    const kinetic = heightCm / CM_PER_BLOCK - potential - work;
    const { contactSec, stopSec } = solveMarbleRun(SLOW_RUN);
    drawRoom(frame);
    drawMarbleRun(frame, run);
    drawHeightRuler(frame);
    drawHeightGuide(frame, heightCm);
    drawReleasingHand(frame, run);
    drawBlocks(frame, {
      x: 880,
      y: 300,
      slotCount: SLOW_RUN.heightCm / CM_PER_BLOCK,
      amounts: [
        ['potential', potential],
        ['work', work],
        ['kinetic', kinetic],
      ],
    });
    drawArrow(frame, {
      x: CUP.startX + slide - 30,
      y: FLOOR_Y - 92,
      angle: DIRECTIONS.right,
      length: 110,
      fromSec: contactSec,
      toSec: stopSec,
    });
    const terms = {
      potential: { text: ENERGY_NAMES.potential, tone: 'potential' },
      kinetic: { text: ENERGY_NAMES.kinetic, tone: 'kinetic' },
    } as const;
    drawFormula(frame, {
      terms: ['높을수록', { ...terms.potential, text: '위치 에너지가' }, '커요'],
      fromSec: 0.3,
      toSec: SLOW_RUN.releaseSec,
    });
    drawFormula(frame, {
      terms: [terms.potential, '→', terms.kinetic],
      fromSec: SLOW_RUN.releaseSec,
      toSec: frame.getLineStart(2),
    });
    drawFormula(frame, {
      terms: [terms.kinetic, '→', { text: '컵을 미는 일', tone: 'work' }],
      fromSec: frame.getLineStart(2),
    });
    drawSlowMotionTag(frame, { fromSec: SLOW_RUN.releaseSec });
  },
};
