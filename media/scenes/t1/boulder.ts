import {
  animateFields,
  animateValue,
  animateWalk,
  applyCamera,
  blendGestures,
  type Chapter,
  DIRECTIONS,
  drawArrow,
  drawBlocks,
  drawDegul,
  drawDust,
  drawFormula,
  drawHeadline,
  drawJjirit,
  drawLabel,
  drawOwl,
  drawPrediction,
  drawSetting,
  type Frame,
  getProgress,
  getWave,
  GROUND_LEVELS,
  selectStep,
  WIDE_SHOT,
} from '../../../scripts/video';
import { drawBoulder } from '../shared/props';

const GROUND_Y = GROUND_LEVELS.stage;
const BOULDER = { x: 720, y: GROUND_Y, width: 330 };
const CONTACT = { x: 562, y: 440 };
const PUSHER_X = 372;
const OWL = { x: 1090, y: GROUND_Y, size: 240, facing: -0.5 };
const PUSH_SHOT = { x: 500, y: 380, zoom: 1.5 };
const PUSH_SEC = 2.2;
const GIVE_UP_SEC = 7;
const SLUMP_SEC = 7.6;

/** Degul trembles with effort between `startSec` and `endSec`, while the boulder stays put. */
function getPushingPose({ timeSec }: Frame, startSec: number, endSec: number) {
  const effort = animateValue(timeSec, [
    [startSec, 0],
    [startSec + 0.5, 1],
    [endSec - 0.3, 1],
    [endSec, 0],
  ]);
  return {
    y: GROUND_Y,
    target: CONTACT,
    facing: 1,
    lean: effort * (0.07 * getWave(timeSec, 1.5) + 0.012 * getWave(timeSec, 0.13)),
    squash: effort * 0.04 * getWave(timeSec, 1.5),
  };
}

function drawPushArrow(frame: Frame, fromSec: number, toSec?: number): void {
  drawArrow(frame, {
    x: CONTACT.x + 30,
    y: CONTACT.y,
    angle: DIRECTIONS.right,
    length: 190,
    fromSec,
    toSec,
  });
  drawLabel(frame, {
    text: '미는 힘',
    tone: 'force',
    x: 700,
    y: 350,
    fromSec: fromSec + 0.2,
    toSec,
  });
}

export const PUSHING_THE_BOULDER: Chapter = {
  title: '꿈쩍 않는 바위',
  lines: [
    { speaker: 'owl', text: '밀거나 당기는 것을 힘이라고 해요.' },
    { speaker: 'degul', text: '힘껏 밀어 볼게요. 영차, 영차!' },
    { speaker: 'degul', text: '휴, 꿈쩍도 안 해요.' },
    { speaker: 'owl', text: '바위에 일을 했을까요?', isPrediction: true },
  ],
  sounds: [
    { name: 'steps', atSec: 0.4 },
    { name: 'pop', atSec: PUSH_SEC + 0.4 },
    { name: 'strain', atSec: 4.6 },
    { name: 'strain', atSec: 6.1 },
    { name: 'fall', atSec: GIVE_UP_SEC },
  ],
  stillSec: 6.3,
  draw(frame) {
    const { timeSec } = frame;
    const questionSec = frame.getLineStart(3);
    applyCamera(
      frame,
      animateFields(timeSec, [
        [3.7, WIDE_SHOT],
        [4.5, PUSH_SHOT],
        [questionSec - 0.8, PUSH_SHOT],
        [questionSec, WIDE_SHOT],
      ]),
    );
    drawSetting(frame, 'stage');
    drawBoulder(frame, BOULDER);
    drawDegul(frame, {
      ...getPushingPose(frame, PUSH_SEC, GIVE_UP_SEC),
      ...animateWalk(timeSec, [
        [0.2, 130],
        [PUSH_SEC - 0.1, PUSHER_X],
      ]),
      facing: animateValue(timeSec, [
        [GIVE_UP_SEC, 1],
        [GIVE_UP_SEC + 0.4, 0.4],
      ]),
      gesture: blendGestures(timeSec, [
        [PUSH_SEC, 'push'],
        [GIVE_UP_SEC, 'rest'],
        [questionSec + 1, 'think'],
      ]),
      expression: selectStep(timeSec, [
        [0, 'happy'],
        [PUSH_SEC, 'focus'],
        [5.2, 'strain'],
        [GIVE_UP_SEC, 'tired'],
        [questionSec + 1, 'think'],
      ]),
      sweat: animateValue(timeSec, [
        [4.6, 0],
        [5.2, 1],
        [questionSec, 1],
        [questionSec + 0.5, 0],
      ]),
    });
    [4.8, 6.3].forEach(atSec =>
      drawDust(frame, { x: PUSHER_X - 70, y: GROUND_Y, atSec, radius: 60 }),
    );
    drawOwl(frame, {
      ...OWL,
      target: CONTACT,
      gesture: blendGestures(timeSec, [
        [0.4, 'present'],
        [3.8, 'rest'],
        [questionSec, 'point'],
      ]),
    });
    drawPushArrow(frame, PUSH_SEC + 0.4, GIVE_UP_SEC);
    drawHeadline(frame, '밀거나 당기는 것이 힘', { toSec: 4.2 });
    drawHeadline(frame, '바위는 그대로!', { fromSec: GIVE_UP_SEC - 0.4, toSec: questionSec });
    drawPrediction(frame, { question: '바위에 일을 했을까요?', choices: ['했어요', '안 했어요'] });
  },
};

export const ZERO_WORK: Chapter = {
  title: '움직이지 않으면',
  lines: [
    { speaker: 'jjirit', text: '힘은 주었지만 바위가 움직이지 않았어요.' },
    { speaker: 'jjirit', text: '그래서 바위에 한 일은 0이에요.' },
    { speaker: 'degul', text: '그런데 왜 이렇게 지치죠?' },
    { speaker: 'jjirit', text: '근육이 에너지를 썼기 때문이에요.' },
  ],
  sounds: [
    { name: 'pop', atSec: 0.5 },
    { name: 'pop', atSec: 2.4 },
    { name: 'bell', lineIndex: 1, atSec: 0.3 },
    { name: 'bump', atSec: SLUMP_SEC + 0.7 },
    { name: 'zap', lineIndex: 3, atSec: 0.6 },
  ],
  stillSec: 10,
  draw(frame) {
    const { timeSec } = frame;
    const verdictSec = frame.getLineStart(1) + 0.3;
    const muscleSec = frame.getLineStart(3);
    drawSetting(frame, 'stage');
    drawBoulder(frame, BOULDER);
    drawDegul(frame, {
      ...getPushingPose(frame, -1, SLUMP_SEC),
      x: PUSHER_X,
      facing: animateValue(timeSec, [
        [SLUMP_SEC, 1],
        [SLUMP_SEC + 0.5, 0.3],
      ]),
      gesture: blendGestures(timeSec, [
        [-1, 'push'],
        [SLUMP_SEC, 'rest'],
      ]),
      crouch: getProgress(timeSec, SLUMP_SEC + 0.3, 0.4, 'in'),
      expression: selectStep(timeSec, [
        [0, 'strain'],
        [verdictSec + 0.8, 'surprised'],
        [SLUMP_SEC, 'tired'],
        [muscleSec + 2, 'happy'],
      ]),
      sweat: 1 - getProgress(timeSec, muscleSec + 2, 0.5),
    });
    drawDust(frame, { x: PUSHER_X, y: GROUND_Y, atSec: SLUMP_SEC + 0.7, radius: 140 });
    drawJjirit(frame, {
      x: 1040,
      y: GROUND_Y,
      facing: -0.5,
      target: timeSec < muscleSec ? { x: BOULDER.x, y: GROUND_Y } : { x: PUSHER_X, y: 200 },
      gesture: blendGestures(timeSec, [
        [2.2, 'point'],
        [verdictSec, 'shrug'],
        [SLUMP_SEC, 'rest'],
        [muscleSec, 'point'],
      ]),
    });
    drawPushArrow(frame, 0.5, SLUMP_SEC);
    drawLabel(frame, {
      text: '움직인 거리 0',
      tone: 'distance',
      x: 720,
      y: 598,
      fromSec: 2.4,
      toSec: SLUMP_SEC + 0.4,
    });
    drawFormula(frame, {
      terms: ['바위에 한', { text: '일', tone: 'work' }, '= 0'],
      fromSec: verdictSec,
      toSec: muscleSec,
    });

    // Energy stored in the muscles turns into thermal energy; none of it reaches the boulder.
    const spent = 3 * getProgress(timeSec, muscleSec + 0.6, 2, 'linear');
    drawBlocks(frame, {
      x: PUSHER_X - 30,
      y: 250,
      slotCount: 5,
      amounts: [
        ['chemical', 5 - spent],
        ['thermal', spent],
      ],
      fromSec: muscleSec,
    });
    drawHeadline(frame, '근육은 에너지를 써요', { fromSec: muscleSec });
  },
};
