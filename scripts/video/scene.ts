import type { SKRSContext2D } from '@napi-rs/canvas';
import type { Speaker } from '../../src/types/content';
import type { EffectName } from '../audio/effects';
import type { MusicMood } from '../audio/music';

/** Scenes draw in these coordinates at every output resolution. */
export const FRAME_WIDTH = 1280;
export const FRAME_HEIGHT = 720;

export interface Point {
  x: number;
  y: number;
}

export interface Line {
  speaker: Speaker;
  text: string;
  /** Delays the line to this chapter time. By default it follows the previous line. */
  atSec?: number;
  /** Marks the video's prediction question, which is followed by a pause. */
  isPrediction?: boolean;
}

export interface Sound {
  name: EffectName;
  atSec: number;
  /** Makes `atSec` relative to the start of this line. */
  lineIndex?: number;
}

export interface Chapter {
  title: string;
  /** By default the chapter ends shortly after its last line. */
  durationSec?: number;
  lines: Line[];
  sounds?: Sound[];
  /** The time of the still. Every lesson chapter has one; an experiment has one in all. */
  stillSec?: number;
  /** Draws one frame as a pure function of `frame`. */
  draw(frame: Frame): void;
}

export interface Scene {
  kind: 'lesson' | 'experiment';
  music: MusicMood;
  /** The x264 CRF. The default is 28; each step up makes the picture about 10% smaller. */
  rateFactor?: number;
  chapters: Chapter[];
}

/** Times are relative to the start of the chapter, except `videoTimeSec`. */
export interface Frame {
  context: SKRSContext2D;
  timeSec: number;
  durationSec: number;
  /** Continuous across chapters, for clouds, blinking and other ambient motion. */
  videoTimeSec: number;
  speaker: Speaker | undefined;
  /** Present in the chapter that asks the prediction question. */
  prediction: { questionSec: number; pauseSec: number; endSec: number } | undefined;
  isStill: boolean;
  getLineStart(lineIndex: number): number;
  /** Runs `draw` after the chapter has drawn, on top and without the camera transform. */
  addOverlay(draw: () => void): void;
  /** Maps `point` from the current transform of `context` to overlay coordinates. */
  projectPoint(point: Point): Point;
}
