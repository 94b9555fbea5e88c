import {
  animateValue,
  blendGestures,
  type Chapter,
  drawAdult,
  drawArtPart,
  drawDegul,
  drawGroundShadow,
  drawMaterials,
  drawPrediction,
  drawSafetyCard,
  drawSetting,
  type Frame,
  GROUND_LEVELS,
} from '../../../scripts/video';
import {
  ART,
  drawJar,
  drawThermometer,
  getShakingPose,
  HELD_JAR,
  SHAKEN_JAR,
  STARTING_LEVEL,
} from './jars';

const FLOOR_Y = GROUND_LEVELS.playroom;

export const SAFETY: Chapter = {
  title: '안전 약속',
  lines: [
    { speaker: 'adult', text: '어른과 함께 해요. 유리병은 안 돼요.' },
    { speaker: 'adult', text: '통은 꼭 잡고 사람에게서 떨어져 흔들어요.' },
    { speaker: 'adult', text: '온도계의 전지는 절대 꺼내지 않아요.' },
  ],
  sounds: [
    { name: 'pop', atSec: 2 },
    { name: 'pop', lineIndex: 1, atSec: 0 },
    { name: 'shake', lineIndex: 1, atSec: 2 },
    { name: 'pop', lineIndex: 2, atSec: 0 },
  ],
  draw(frame) {
    const { timeSec } = frame;
    const gripSec = frame.getLineStart(1);
    const batterySec = frame.getLineStart(2);
    const effort = animateValue(timeSec, [
      [gripSec + 1.8, 0],
      [gripSec + 2.1, 0.7],
      [batterySec - 0.4, 0.7],
      [batterySec, 0],
    ]);
    drawSetting(frame, 'playroom');
    drawAdult(frame, {
      x: 490,
      y: FLOOR_Y,
      facing: -0.3,
      rightHand: {
        x: 570,
        y: animateValue(timeSec, [
          [batterySec, 400],
          [batterySec + 0.5, 330],
        ]),
      },
      gesture: blendGestures(timeSec, [
        [0.3, 'wave'],
        [2.2, 'rest'],
        [batterySec + 2.4, 'thumbUp'],
      ]),
      drawHeld: ({ rightHand }) =>
        drawThermometer(frame, { x: rightHand.x, y: rightHand.y + 96, scale: 0.5 }, 0),
    });
    drawDegul(frame, {
      x: 256,
      y: FLOOR_Y,
      size: 240,
      ...getShakingPose(frame, SHAKEN_JAR.sockId, { x: 104, y: 484, facing: -0.8 }, effort),
    });
    drawSafetyCard(frame, {
      adultRole: 'required',
      rules: [
        { text: '유리병은 안 돼요', mark: 'prohibition', fromSec: 2 },
        { text: '꼭 잡고 흔들기', mark: 'tick', fromSec: gripSec },
        { text: '단추 전지 꺼내지 마요', mark: 'prohibition', fromSec: batterySec },
        { text: '수은 온도계는 안 돼요', mark: 'prohibition', fromSec: batterySec + 1.4 },
      ],
    });
  },
};

function drawSockPair({ context }: Frame): void {
  drawArtPart(context, ART, 'second-flat-sock', { x: 44, y: -4, scale: 0.9 });
  drawArtPart(context, ART, 'flat-sock', { x: -16, y: 4, scale: 0.9 });
}

export const MATERIALS: Chapter = {
  title: '준비물',
  lines: [
    { speaker: 'degul', text: '통, 마른 모래, 양말, 온도계, 테이프를 준비해요.' },
    { speaker: 'adult', text: '0.1도 차이도 재는 온도계예요.' },
  ],
  sounds: [0.3, 1, 1.7, 2.4, 3.1].map(atSec => ({ name: 'pop', atSec })),
  draw(frame) {
    const { context } = frame;
    drawSetting(frame, 'kitchen');
    drawMaterials(
      frame,
      [
        {
          name: '플라스틱 통',
          quantity: '2개',
          picture: () => {
            drawJar(frame, { y: 90, scale: 0.9, fill: 0 });
            drawArtPart(context, ART, 'lid', { y: 90, scale: 0.9 });
          },
        },
        {
          name: '마른 모래',
          quantity: '200 mL',
          picture: () => drawArtPart(context, ART, 'sand-heap'),
        },
        { name: '두꺼운 양말', quantity: '2짝', picture: drawSockPair },
        {
          name: '디지털 온도계',
          quantity: '1개',
          picture: () =>
            drawThermometer(frame, { x: -70, y: 86, rotation: 0.65, scale: 0.66 }, STARTING_LEVEL),
        },
        { name: '테이프', quantity: '1개', picture: () => drawArtPart(context, ART, 'tape-roll') },
      ],
      { staggerSec: 0.7 },
    );
  },
};

export const PREDICTION: Chapter = {
  title: '예상하기',
  lines: [{ speaker: 'adult', text: '흔들기만 해도 모래가 따뜻해질까요?', isPrediction: true }],
  stillSec: 2.4,
  draw(frame) {
    const tableY = 620;
    const jar = { x: 690, y: tableY, scale: 1.3 };
    drawSetting(frame, 'kitchen');
    [jar.x, 950].forEach(x => drawGroundShadow(frame, { x, y: tableY, width: 240 }));
    drawArtPart(frame.context, ART, 'lid', { x: 950, y: tableY - 50, scale: 1.1 });
    drawArtPart(frame.context, ART, HELD_JAR.sockId, { x: 950, y: tableY - 6, scale: 1.1 });
    drawArtPart(frame.context, ART, 'jar-back', jar);
    drawThermometer(
      frame,
      { x: jar.x - 30, y: tableY - 20, rotation: 0.26, scale: 1.1 },
      STARTING_LEVEL,
    );
    drawJar(frame, { ...jar, hasBack: false });
    drawDegul(frame, {
      x: 360,
      y: tableY,
      size: 320,
      facing: 0.5,
      lookAt: jar,
      gesture: blendGestures(frame.timeSec, [
        [-1, 'present'],
        [4, 'think'],
      ]),
    });
    drawPrediction(frame, {
      question: '흔들기만 해도 모래가 따뜻해질까요?',
      choices: ['조금 따뜻해져요', '그대로예요', '더 차가워져요'],
    });
  },
};
