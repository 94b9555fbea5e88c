import { type Chapter, drawHeadline, drawLabel } from '../../../scripts/video';
import { drawWorkBlocks, HIGH } from './apparatus';
import { drawComparison, LANES, RESULT_INSET } from './comparison';
import { BLOCK_X, getArrivalSec, getLevel, LIFT_SEC } from './lifting';

const COUNT_SEC = getArrivalSec(HIGH);

export const RESULT: Chapter = {
  title: '결과',
  lines: [
    { speaker: 'degul', text: '나란히 비교해 봐요.' },
    { speaker: 'degul', text: '둘 다 두 개! 일의 양이 같아요.', atSec: COUNT_SEC - 0.7 },
  ],
  sounds: [
    { name: 'rise', atSec: LIFT_SEC },
    { name: 'correct', atSec: COUNT_SEC },
  ],
  draw(frame) {
    const captionY = RESULT_INSET.y + RESULT_INSET.height / 2 + 10;
    drawComparison(frame, RESULT_INSET, lift =>
      drawWorkBlocks(frame, lift.bottleCount, BLOCK_X, getLevel(frame.timeSec, lift)),
    );
    for (const { lift, name, x } of LANES) {
      drawLabel(frame, { text: name, x: x - 126, y: captionY });
      drawLabel(frame, {
        text: '블록 2개',
        tone: 'work',
        x: x + 176,
        y: captionY,
        fromSec: getArrivalSec(lift),
      });
    }
    drawHeadline(frame, '일의 양이 같아요!', { tone: 'highlight', fromSec: COUNT_SEC });
  },
};
