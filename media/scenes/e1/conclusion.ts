import {
  applyCamera,
  blendGestures,
  type Chapter,
  drawBlock,
  drawFormula,
  drawHeadline,
  drawLabel,
  drawOwl,
  drawShots,
  type Frame,
} from '../../../scripts/video';
import {
  drawBoxPush,
  drawHallway,
  drawWallPush,
  FLOOR_Y,
  PUSH_DURATION_SEC,
  WALL_SHOT,
} from './apparatus';
import { drawTrials, INSET, TRIALS } from './trials';

const PUSH_SEC = 0.6;
const ARRIVAL_SEC = PUSH_SEC + PUSH_DURATION_SEC;
const VERDICT_SEC = 2.4;
const MOVING_TRIAL_INDEX = 1;

export const RESULT: Chapter = {
  title: '결과',
  lines: [{ speaker: 'degul', text: '상자를 밀 때만 물체가 움직였어요!' }],
  durationSec: 5.5,
  sounds: [{ name: 'correct', atSec: VERDICT_SEC }],
  draw(frame) {
    drawTrials(frame, PUSH_SEC);
    TRIALS.forEach(({ x }, index) => {
      const verdict =
        index === MOVING_TRIAL_INDEX
          ? ({ text: '움직였어요!', tone: 'success' } as const)
          : { text: '그대로' };
      drawLabel(frame, { ...verdict, x, y: INSET.y + INSET.height / 2 + 10, fromSec: VERDICT_SEC });
    });
    drawHeadline(frame, '언제 물체가 움직였나요?');
  },
};

function drawWorkShot(frame: Frame, toSec: number): void {
  drawHallway(frame);
  drawBoxPush(frame, PUSH_SEC);
  drawOwl(frame, {
    x: 1130,
    y: FLOOR_Y + 20,
    facing: -0.4,
    gesture: blendGestures(frame.timeSec, [[0.6, 'present']]),
  });
  drawBlock(frame, { kind: 'work', x: 810, y: 310, size: 110, fromSec: ARRIVAL_SEC });
  drawFormula(frame, {
    terms: [
      { text: '힘의 방향으로', tone: 'force' },
      { text: '움직이면', tone: 'distance' },
      { text: '일!', tone: 'work' },
    ],
    toSec,
  });
}

function drawFatigueShot(frame: Frame, fromSec: number): void {
  applyCamera(frame, WALL_SHOT);
  drawHallway(frame);
  drawWallPush(frame, 0);
  drawFormula(frame, { terms: ['벽에 한', { text: '일', tone: 'work' }, '= 0'], fromSec });
  drawLabel(frame, {
    text: '근육은\n에너지를\n써요',
    tone: 'chemical',
    x: 500,
    y: 440,
    fromSec: fromSec + 1.2,
  });
}

export const PRINCIPLE: Chapter = {
  title: '원리',
  lines: [
    { speaker: 'owl', text: '힘을 준 방향으로 물체가 움직여야 일을 한 거예요.' },
    { speaker: 'owl', text: '벽에 한 일은 없어도, 근육은 에너지를 써서 지쳐요.' },
  ],
  sounds: [
    { name: 'slide', atSec: PUSH_SEC },
    { name: 'star', atSec: ARRIVAL_SEC },
    { name: 'strain', lineIndex: 1, atSec: 0.5 },
  ],
  draw(frame) {
    const fatigueSec = frame.getLineStart(1);
    drawShots(frame, [
      [0, () => drawWorkShot(frame, fatigueSec)],
      [fatigueSec, () => drawFatigueShot(frame, fatigueSec)],
    ]);
  },
};
