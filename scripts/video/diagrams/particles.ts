import { CLAY_COLORS } from '../../../src/config/theme';
import { getNoise, getProgress, getPulse, offsetPoint } from '../animation';
import { drawGroup } from '../camera';
import { type Frame, FRAME_HEIGHT, FRAME_WIDTH, type Point } from '../scene';
import { drawClay } from '../sprites';
import { drawDisc } from './shapes';

const { yellow, pink, mint, violet, sky, coral } = CLAY_COLORS;
const PARTY_COLORS = [yellow, pink, mint, violet, sky, coral];
const SPARKLE_COUNT = 8;
const SPARKLE_SEC = 0.9;
const CONFETTI_COUNT = 36;
const CONFETTI_FALL_SEC = 2.4;
const DUST_COUNT = 6;
const DUST_SEC = 0.6;

export interface BurstOptions extends Point {
  atSec: number;
  radius?: number;
}

/** Draws one burst of clay stars that spreads from a scene point. */
export function drawSparkles(frame: Frame, { atSec, radius = 120, ...center }: BurstOptions): void {
  const spread = getProgress(frame.timeSec, atSec, SPARKLE_SEC, 'out');
  const scale = getPulse(frame.timeSec, atSec, SPARKLE_SEC);
  for (let index = 0; index < SPARKLE_COUNT; index++) {
    const color = PARTY_COLORS[index % PARTY_COLORS.length];
    const markup = `<g data-clay="gloss 9"><path d="M0 -20Q3 -3 20 0Q3 3 0 20Q-3 3 -20 0Q-3 -3 0 -20Z"
      fill="${color}" stroke="${color}" stroke-width="5" stroke-linejoin="round"/></g>`;
    const distance = radius * (0.4 + spread * (0.4 + 0.3 * getNoise(index)));
    const position = offsetPoint(
      center,
      { x: distance, y: 0 },
      (2 * Math.PI * index) / SPARKLE_COUNT,
    );
    drawClay(frame.context, markup, { ...position, scale, rotation: spread });
  }
}

/** Draws one puff of dust along the ground, for landings and scraping. */
export function drawDust(frame: Frame, { atSec, radius = 100, x, y }: BurstOptions): void {
  const spread = getProgress(frame.timeSec, atSec, DUST_SEC, 'out');
  const size = getPulse(frame.timeSec, atSec, DUST_SEC);
  for (let index = 0; index < DUST_COUNT; index++) {
    const side = index % 2 === 0 ? 1 : -1;
    drawDisc(frame, {
      x: x + side * radius * (0.5 + spread * (0.2 + 0.5 * getNoise(index))),
      y: y - 30 * spread * getNoise(index + DUST_COUNT),
      radius: size * (10 + 10 * getNoise(index + 2 * DUST_COUNT)),
      color: '#FFFAEEDD',
    });
  }
}

/** Drops confetti over the whole screen once. */
export function drawConfetti(frame: Frame, atSec: number): void {
  frame.addOverlay(() => {
    for (let index = 0; index < CONFETTI_COUNT; index++) {
      const startSec = atSec + 0.8 * getNoise(index + CONFETTI_COUNT);
      const fall = getProgress(frame.timeSec, startSec, CONFETTI_FALL_SEC, 'linear');
      const x = FRAME_WIDTH * getNoise(index) + 26 * Math.sin(8 * fall + index);
      const y = -30 + fall * (FRAME_HEIGHT + 60);
      drawGroup(frame, { x, y, rotation: index + 7 * fall }, () => {
        frame.context.fillStyle = PARTY_COLORS[index % PARTY_COLORS.length]!;
        frame.context.beginPath();
        frame.context.roundRect(-12, -7, 24, 14, 5);
        frame.context.fill();
      });
    }
  });
}
