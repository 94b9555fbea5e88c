// Lengths are in metres and angles in radians. The origin is the board's lower left corner, y up.
import type { GameLevel } from '../../types/content';

export const TOOL_KINDS = ['ramp', 'lever', 'pulley', 'spring', 'fan'] as const;
export type ToolKind = (typeof TOOL_KINDS)[number];

export const OBSTACLE_KINDS = [
  'ledge',
  'wall',
  'crate',
  'jelly',
  'stone',
  'mortar',
  'jar',
] as const;
export type ObstacleKind = (typeof OBSTACLE_KINDS)[number];

export const BOARD_THEMES = ['workshop', 'treadMill', 'crane', 'waterClock'] as const;
export type BoardTheme = (typeof BOARD_THEMES)[number];

/** 1 sends the ball to the right and -1 to the left. */
export type Direction = 1 | -1;

export interface Point {
  x: number;
  y: number;
}

/** A fixed rectangle; `x` and `y` are its centre. */
export interface Obstacle extends Point {
  kind: ObstacleKind;
  width: number;
  height: number;
  /** Anticlockwise. */
  angleDeg?: number;
}

export interface Placement {
  slotIndex: number;
  tool: ToolKind;
  direction: Direction;
}

export interface PuzzleConfig {
  theme: BoardTheme;
  /** The idea of the level, as the speech bubble shows it. */
  tip: string;
  /** `velocityX` is the push that the ball starts with, in m/s. */
  ball: Point & { velocityX: number };
  bell: Point;
  slots: Point[];
  obstacles: Obstacle[];
  cards: ToolKind[];
  /** In the order in which the ball meets the tools. Its length is the target card count. */
  solution: Placement[];
}

export type PuzzleLevel = GameLevel<PuzzleConfig>;

/** The moving parts of one tool, as if its direction were 1. */
export interface ToolPose {
  /** The distance that the cup has moved along its guide. */
  travel: number;
  /** The clockwise rotation of the beam, the basket or the blades. */
  rotation: number;
  weightDrop: number;
  /** The remaining fraction (0-1) of the battery. */
  charge: number;
  isWorking: boolean;
}

export const PUZZLE_ENERGY_KINDS = [
  'potential',
  'elastic',
  'chemical',
  'kinetic',
  'thermal',
] as const;
export type PuzzleEnergyKind = (typeof PUZZLE_ENERGY_KINDS)[number];

/** Joules per kind. */
export type EnergyAccount = Record<PuzzleEnergyKind, number>;

export type RunOutcome = 'bell' | 'leftBoard' | 'atRest' | 'timeout';

export type RunEvent = 'bounce' | 'caught' | 'thrown' | 'sprung' | 'lifting' | 'blowing';

/** Everything that moves on the board. */
export interface BoardPose {
  ball: Point & { angle: number };
  /** Indexed by slot; an empty slot has the initial pose. */
  toolPoses: ToolPose[];
}

/** An immutable snapshot of a run after one step. */
export interface PuzzleFrame extends BoardPose {
  timeSec: number;
  /** The tool that is transferring energy to the ball. */
  workingTool: ToolKind | null;
  energy: EnergyAccount;
  events: RunEvent[];
  outcome: RunOutcome | null;
}
