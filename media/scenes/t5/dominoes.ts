import {
  animateHops,
  animateValue,
  animateWalk,
  blendGestures,
  type Chapter,
  DIRECTIONS,
  drawArrow,
  drawArtPart,
  drawBlock,
  drawDegul,
  drawDust,
  drawFormula,
  drawGroundShadow,
  drawHeadline,
  drawJjirit,
  drawLabel,
  drawOwl,
  type Frame,
  getProgress,
} from '../../../scripts/video';
import { drawUnlessStill } from '../shared/quizStill';
import { drawFair, drawHuntCard, GAMES_ART, GROUND_Y } from './fair';

const BALL = { startX: 450, releaseX: 510, radius: 85 };
/** A domino pivots about its lower right corner. */
const DOMINO = { firstX: 850, spacing: 108, thickness: 42, height: 200, count: 3 };
const IMPACT_X = DOMINO.firstX - DOMINO.thickness - BALL.radius;
const DEGUL_X = 200;
const PUSH_SEC = 4.9;
const RELEASE_SEC = 6.9;
/** The ball leaves the hands at twice its mean speed during the push, and keeps that speed. */
const BALL_SPEED = (2 * (BALL.releaseX - BALL.startX)) / (RELEASE_SEC - PUSH_SEC);
const IMPACT_SEC = RELEASE_SEC + (IMPACT_X - BALL.releaseX) / BALL_SPEED;
const TOPPLE_STEP_SEC = 0.4;
const LAST_TOPPLE_SEC = 0.6;
const LANDING_SEC = IMPACT_SEC + (DOMINO.count - 1) * TOPPLE_STEP_SEC + LAST_TOPPLE_SEC;

/** Returns the tilt at which a domino rests on a neighbour that is tilted by `nextTilt`. */
function getLeaningTilt(nextTilt: number): number {
  return (
    nextTilt + Math.asin((DOMINO.spacing * Math.cos(nextTilt) - DOMINO.thickness) / DOMINO.height)
  );
}

function getDominoTilt(timeSec: number, index: number): number {
  const startSec = IMPACT_SEC + index * TOPPLE_STEP_SEC;
  if (index === DOMINO.count - 1) {
    return (Math.PI / 2) * getProgress(timeSec, startSec, LAST_TOPPLE_SEC, 'in');
  }
  const approach = getProgress(timeSec, startSec, TOPPLE_STEP_SEC, 'linear');
  return approach * getLeaningTilt(getDominoTilt(timeSec, index + 1));
}

function drawDominoes(frame: Frame): void {
  const fall = getProgress(frame.timeSec, IMPACT_SEC, LANDING_SEC - IMPACT_SEC, 'in');
  for (let index = 0; index < DOMINO.count; index++) {
    const pivot = { x: DOMINO.firstX + index * DOMINO.spacing, y: GROUND_Y };
    drawGroundShadow(frame, { x: pivot.x - 20 + 110 * fall, y: GROUND_Y, width: 70 + 110 * fall });
    const rotation = getDominoTilt(frame.timeSec, index);
    drawArtPart(frame.context, GAMES_ART, `domino-${index}`, { ...pivot, rotation });
  }
  drawDust(frame, { x: 1170, y: GROUND_Y, atSec: LANDING_SEC });
}

function drawRunner(frame: Frame, ballX: number): void {
  const { timeSec } = frame;
  const contact = { x: Math.min(ballX, BALL.releaseX) - BALL.radius + 4, y: GROUND_Y - 105 };
  const { x, walk } = animateWalk(timeSec, [
    [0, -140],
    [1.5, DEGUL_X, 'out'],
    [PUSH_SEC, DEGUL_X],
    [RELEASE_SEC, DEGUL_X + BALL.releaseX - BALL.startX, 'in'],
  ]);
  drawDegul(frame, {
    x,
    y: GROUND_Y,
    walk: walk && { ...walk, isRunning: timeSec < PUSH_SEC },
    ...animateHops(timeSec, [2, 2.9, LANDING_SEC + 0.4]),
    facing: animateValue(timeSec, [
      [1.5, 1],
      [1.9, 0.2],
      [PUSH_SEC - 1.1, 0.2],
      [PUSH_SEC - 0.6, 1],
      [IMPACT_SEC, 1],
      [LANDING_SEC, 0.4],
    ]),
    target: contact,
    gesture: blendGestures(timeSec, [
      [1.5, 'boast'],
      [PUSH_SEC - 0.6, 'push'],
      [RELEASE_SEC, 'rest'],
      [IMPACT_SEC + 0.3, 'startle'],
      [LANDING_SEC + 2, 'think'],
      [15, 'cheer'],
    ]),
  });
}

export const WHAT_ENERGY_IS: Chapter = {
  title: '에너지란 무엇일까',
  lines: [
    { speaker: 'degul', text: '달리는 나한테만 에너지가 있어요!' },
    { speaker: 'owl', text: '밀거나 당기는 건 힘이에요.' },
    { speaker: 'owl', text: '에너지는 일을 하거나 변화를 일으키는 능력이에요.' },
    { speaker: 'jjirit', text: '살아 있지 않은 것에도 있어요. 찾아봐요!' },
  ],
  sounds: [
    { name: 'steps', atSec: 0.2 },
    { name: 'bounce', atSec: 2 },
    { name: 'roll', atSec: RELEASE_SEC },
    { name: 'bump', atSec: IMPACT_SEC },
    { name: 'place', atSec: IMPACT_SEC + TOPPLE_STEP_SEC },
    { name: 'bump', atSec: LANDING_SEC },
    { name: 'sparkle', lineIndex: 3, atSec: 2.4 },
  ],
  stillSec: IMPACT_SEC + 0.7,
  draw(frame) {
    const { timeSec } = frame;
    const huntSec = frame.getLineStart(3);
    const cardSec = huntSec + 2.4;
    const ballX = animateValue(timeSec, [
      [PUSH_SEC, BALL.startX],
      [RELEASE_SEC, BALL.releaseX, 'in'],
      [IMPACT_SEC, IMPACT_X, 'linear'],
      [IMPACT_SEC + 0.5, IMPACT_X + 12, 'out'],
    ]);
    const ball = { x: ballX, y: GROUND_Y - BALL.radius };
    drawFair(frame, 'entrance');
    drawOwl(frame, {
      x: 1160,
      y: 520,
      size: 230,
      facing: -0.5,
      target: ball,
      lookAt: ball,
      gesture: blendGestures(timeSec, [
        [frame.getLineStart(1), 'present'],
        [huntSec, 'rest'],
      ]),
    });
    drawJjirit(frame, {
      x: 560,
      y: 530,
      size: 200,
      jump: 600 - 500 * getProgress(timeSec, huntSec - 0.6, 0.9, 'out'),
      opacity: getProgress(timeSec, huntSec - 0.6, 0.3),
      facing: 0.4,
      target: ball,
      gesture: blendGestures(timeSec, [
        [huntSec, 'point'],
        [cardSec, 'cheer'],
      ]),
    });
    drawDominoes(frame);
    drawGroundShadow(frame, { x: ballX, y: GROUND_Y, width: 150 });
    drawArtPart(frame.context, GAMES_ART, 'ball', {
      ...ball,
      rotation: (ballX - BALL.startX) / BALL.radius,
    });
    drawRunner(frame, ballX);

    const pushing = { fromSec: PUSH_SEC - 0.2, toSec: RELEASE_SEC + 0.1 };
    drawArrow(frame, {
      x: ballX - 50,
      y: ball.y - 10,
      angle: DIRECTIONS.right,
      length: 190,
      ...pushing,
    });
    drawLabel(frame, { text: '힘', tone: 'force', x: ballX + 40, y: 350, ...pushing });
    const rolling = { x: ballX, fromSec: RELEASE_SEC + 0.1, toSec: LANDING_SEC };
    const changeProgress = getProgress(timeSec, IMPACT_SEC, 0.4);
    drawUnlessStill(frame, () =>
      drawBlock(frame, { ...rolling, y: 370, kind: 'kinetic', nextKind: 'work', changeProgress }),
    );
    drawLabel(frame, {
      ...rolling,
      y: 282,
      text: '에너지',
      tone: 'kinetic',
      toSec: IMPACT_SEC + 0.2,
    });
    drawHeadline(frame, '에너지는 어디에 있을까요?', { toSec: 4.2 });
    drawFormula(frame, {
      terms: [{ text: '에너지', tone: 'kinetic' }, '일을 하거나 변화를 일으키는 능력'],
      fontSize: 54,
      fromSec: frame.getLineStart(2),
      toSec: cardSec,
    });
    drawHuntCard(frame, 0, [], { fromSec: cardSec });
    drawLabel(frame, {
      text: '에너지를 찾아라!',
      tone: 'highlight',
      x: 500,
      y: 66,
      fromSec: cardSec,
    });
  },
};
