import {
  animateFields,
  animateHops,
  applyCamera,
  blendGestures,
  type Chapter,
  drawArt,
  drawDegul,
  drawGroundShadow,
  drawGroup,
  drawHeadline,
  drawOwl,
  drawQuestionMark,
  drawSetting,
  drawSparkles,
  drawText,
  type Frame,
  getPopScale,
  getWave,
  GROUND_LEVELS,
  WIDE_SHOT,
} from '../../../scripts/video';

const GROUND_Y = GROUND_LEVELS.stage;
const DESK = { x: 590, y: GROUND_Y, width: 250 };
const THOUGHT = { x: 650, y: 270 };
const CLOSE_SHOT = { x: 520, y: 370, zoom: 1.35 };
const BOAST_SEC = 3.8;
const OWL_ENTERS_SEC = 5.6;

function drawThought(frame: Frame): void {
  const { context, timeSec } = frame;
  const scale = getPopScale(frame, { fromSec: 0.6, toSec: BOAST_SEC + 0.4 });
  drawGroup(frame, { x: THOUGHT.x, y: THOUGHT.y + 4 * getWave(timeSec, 2), scale }, () => {
    drawArt(context, 'video/t1/thought', { x: 0, y: 0, width: 330 });
    drawText(frame, { text: timeSec < 2.9 ? '7 + 8 = ?' : '15!', y: -26 });
  });
}

export const HOMEWORK: Chapter = {
  title: '숙제도 일일까',
  lines: [
    { speaker: 'degul', text: '숙제를 하느라 한참 생각했어요.' },
    { speaker: 'degul', text: '오늘 일을 정말 많이 했죠?' },
    { speaker: 'owl', text: '과학에서 말하는 일은 뜻이 조금 달라요.', atSec: 7 },
    { speaker: 'owl', text: '생각만 하는 건 과학에서는 일이 아니에요.' },
  ],
  sounds: [
    { name: 'pop', atSec: 0.6 },
    { name: 'star', atSec: 2.9 },
    { name: 'bounce', atSec: BOAST_SEC + 0.4 },
    { name: 'whoosh', atSec: OWL_ENTERS_SEC + 0.3 },
    { name: 'question', atSec: 9 },
    { name: 'bell', lineIndex: 3, atSec: 0.2 },
  ],
  stillSec: 2,
  draw(frame) {
    const { context, timeSec } = frame;
    const owlSpeaksSec = frame.getLineStart(2);
    const verdictSec = frame.getLineStart(3);
    applyCamera(
      frame,
      animateFields(timeSec, [
        [OWL_ENTERS_SEC - 0.4, CLOSE_SHOT],
        [OWL_ENTERS_SEC + 0.6, WIDE_SHOT],
      ]),
    );
    drawSetting(frame, 'stage');
    drawGroundShadow(frame, DESK);
    drawArt(context, 'video/t1/desk', { ...DESK, anchor: 'bottom' });
    drawDegul(frame, {
      x: 350,
      y: GROUND_Y,
      facing: 0.4,
      ...animateHops(timeSec, [BOAST_SEC + 0.4]),
      gesture: blendGestures(timeSec, [
        [-1, 'think'],
        [2.9, 'cheer'],
        [BOAST_SEC + 1, 'boast'],
        [8.2, 'startle'],
        [9.4, 'think'],
        [verdictSec + 2, 'shrug'],
      ]),
    });
    drawThought(frame);
    drawSparkles(frame, { x: 350, y: 370, atSec: BOAST_SEC + 1, radius: 190 });
    drawQuestionMark(frame, { x: 500, y: 260, fromSec: 9, toSec: verdictSec });
    drawOwl(frame, {
      ...animateFields(timeSec, [
        [OWL_ENTERS_SEC, { x: 1450, jump: 260, fly: 1 }],
        [owlSpeaksSec - 0.3, { x: 960, jump: 24, fly: 1 }, 'out'],
        [owlSpeaksSec, { x: 950, jump: 0, fly: 0 }],
      ]),
      y: GROUND_Y,
      facing: -0.5,
      gesture: blendGestures(timeSec, [[owlSpeaksSec + 0.3, 'present']]),
    });
    drawHeadline(frame, '숙제도 일일까요?', {
      fromSec: BOAST_SEC + 0.6,
      toSec: owlSpeaksSec + 0.6,
    });
    drawHeadline(frame, '과학에서 말하는 일', { fromSec: owlSpeaksSec + 0.6, toSec: verdictSec });
    drawHeadline(frame, '생각만 하면 일이 아니에요', { fromSec: verdictSec, tone: 'work' });
  },
};
