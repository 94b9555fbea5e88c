import { CLAY_COLORS, COLORS } from '../../../src/config/theme';
import { PREDICTION_PAUSE_SEC } from '../../../src/domain/experimentViews';
import { getProgress, getPulse } from '../animation';
import { drawGroup } from '../camera';
import { type Frame, FRAME_WIDTH, type Point } from '../scene';
import { drawClay } from '../sprites';
import { drawMark, SCREEN_MARGIN } from './labels';
import { drawStroke, listArcPoints } from './shapes';
import { drawPanel, drawPill, drawText, measurePill, measureText, type Tone } from './surfaces';
import { drawOverlay, getPopScale, type OverlayVisibility, type Visibility } from './visibility';

const ITEM_GAP = 20;
const CARD_PADDING = 26;
const QUESTION_FONT_SIZE = 58;
const COUNTDOWN_SPACE = 112;
const CHOICE_GAP = 36;
const ANSWER_HOLD_SEC = 2;

/** Lays out items of `widths` in a row centred on 0. */
export function layOutRow(widths: readonly number[], gap: number) {
  const width = widths.reduce((sum, itemWidth) => sum + itemWidth + gap, -gap);
  let left = -width / 2;
  const centers = widths.map(itemWidth => {
    const center = left + itemWidth / 2;
    left += itemWidth + gap;
    return center;
  });
  return { width, centers };
}

/** A string is bare text, such as an operator; an object is a coloured chip. */
export type FormulaTerm = string | { text: string; tone: Tone };

export interface FormulaOptions extends Partial<Point>, OverlayVisibility {
  terms: readonly FormulaTerm[];
  fontSize?: number;
}

/** Draws a formula, an energy chain or a sentence with coloured words, in screen coordinates. */
export function drawFormula(frame: Frame, options: FormulaOptions): void {
  const { terms, x = FRAME_WIDTH / 2, y = 92, fontSize = 60, fromSec = 0 } = options;
  const widths = terms.map(term =>
    typeof term === 'string'
      ? measureText(frame, term, fontSize).width
      : measurePill(frame, { ...term, fontSize }).width,
  );
  const { width, centers } = layOutRow(widths, ITEM_GAP);
  drawOverlay(frame, { ...options, x, y }, () => {
    drawPanel(frame, { width: width + 2 * CARD_PADDING, height: fontSize * 2.2, radius: 42 });
    terms.forEach((term, index) => {
      const scale = getPopScale(frame, { fromSec: fromSec + 0.1 * index });
      drawGroup(frame, { x: centers[index], y: -2, scale }, () =>
        typeof term === 'string'
          ? drawText(frame, { text: term, fontSize })
          : drawPill(frame, { ...term, fontSize }),
      );
    });
  });
}

/** Draws a dial about the origin with `fraction` of its ring filled. */
function drawDial(frame: Frame, text: string, fraction: number, radius: number): void {
  const face = `<g data-clay="gloss 14"><circle r="${radius}" fill="${CLAY_COLORS.yellow}"/></g>
    <circle r="${radius - 14}" fill="${COLORS.surface}"/>`;
  drawClay(frame.context, face);
  if (fraction > 0) {
    const top = -Math.PI / 2;
    const points = listArcPoints({ x: 0, y: 0 }, radius - 8, top, top + 2 * Math.PI * fraction);
    drawStroke(frame, { points, color: COLORS.work, width: 13 });
  }
  drawText(frame, { text });
}

export interface TimerOptions extends Point, OverlayVisibility {
  /** At most four characters, such as `30분`. */
  text: string;
  /** The filled part of the ring, from 0 to 1. */
  progress: number;
}

/** Draws a stopwatch at a scene point. */
export function drawTimer(frame: Frame, options: TimerOptions): void {
  drawOverlay(frame, { ...options, ...frame.projectPoint(options) }, () => {
    const crown = `<g data-clay="gloss 9"><path d="M-8 -70V-88H-18V-100H18V-88H8V-70Z"
      fill="${CLAY_COLORS.coral}" stroke="${CLAY_COLORS.coral}" stroke-width="8" stroke-linejoin="round"/></g>`;
    drawClay(frame.context, crown);
    drawDial(frame, options.text, options.progress, 76);
  });
}

export interface PredictionOptions extends Pick<Visibility, 'toSec'> {
  question: string;
  choices: readonly string[];
  /** Marks the answer after the pause. Omit it when the following shots show the answer. */
  correctChoiceIndex?: number;
  /** The screen position of the row of choices. The default is directly under the question. */
  choicesY?: number;
}

/** Draws the prediction card, timed by the chapter's `isPrediction` line. It covers y < 240. */
export function drawPrediction(frame: Frame, options: PredictionOptions): void {
  const { prediction, timeSec } = frame;
  if (!prediction) {
    throw new Error(`drawPrediction needs a line with isPrediction: question=${options.question}`);
  }
  const { question, choices, correctChoiceIndex } = options;
  const { questionSec, pauseSec, endSec } = prediction;
  const hasAnswer = correctChoiceIndex !== undefined;
  const toSec = options.toSec ?? endSec + (hasAnswer ? ANSWER_HOLD_SEC : 0.2);
  const textSize = measureText(frame, question, QUESTION_FONT_SIZE);
  const width = textSize.width + COUNTDOWN_SPACE + 2 * CARD_PADDING;
  const height = textSize.height + 44;
  const center = { x: FRAME_WIDTH / 2, y: SCREEN_MARGIN + height / 2 };

  drawOverlay(frame, { ...center, fromSec: questionSec, toSec }, () => {
    drawPanel(frame, { width, height, radius: 48 });
    drawText(frame, { text: question, x: COUNTDOWN_SPACE / 2 - 6, fontSize: QUESTION_FONT_SIZE });
    const isCounting = timeSec >= pauseSec && timeSec < endSec;
    const remaining = 1 - getProgress(timeSec, pauseSec, PREDICTION_PAUSE_SEC, 'linear');
    const beat = isCounting ? getPulse((timeSec - pauseSec) % 1, 0, 0.25) : 0;
    drawGroup(frame, { x: 62 - width / 2, scale: 1 + 0.12 * beat }, () =>
      drawDial(
        frame,
        isCounting ? `${Math.ceil(endSec - timeSec)}` : '?',
        isCounting ? remaining : 0,
        48,
      ),
    );
  });

  const widths = choices.map(text => measurePill(frame, { text }).width);
  const { centers } = layOutRow(widths, CHOICE_GAP);
  const y = options.choicesY ?? SCREEN_MARGIN + height + 58;
  choices.forEach((text, index) => {
    const isCorrect = index === correctChoiceIndex && timeSec >= endSec;
    const timing = { fromSec: questionSec + 0.5 + 0.2 * index, toSec };
    drawOverlay(frame, { x: center.x + centers[index]!, y, ...timing }, () => {
      drawPill(frame, { text, tone: isCorrect ? 'success' : 'highlight' });
      if (isCorrect) {
        const scale = 0.55 * getPopScale(frame, { fromSec: endSec });
        drawMark(frame, 'tick', { x: widths[index]! / 2 + 4, y: -30, scale });
      }
    });
  });
}
