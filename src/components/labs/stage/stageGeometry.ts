import { createContext, memo, useContext } from 'react';
import type { ImageName } from '../../../types/content';

/** The playable area, in stage units. The origin is its top left corner and y points down. */
export const STAGE_WIDTH = 360;
export const STAGE_HEIGHT = 340;
export const GROUND_Y = 300;
/** The `viewBox` of every picture in media/art/labs/scenes. */
export const SCENE_BOUNDS = { x: -100, y: -320, width: 760, height: 880 };
/** The `anchorY` at which the feet of a character, or the base of a prop, lie in its picture. */
export const BASE_ANCHOR_Y = 0.95;

export interface StagePoint {
  x: number;
  y: number;
}

export interface Pose extends StagePoint {
  rotationRad?: number;
  scale?: number;
  isMirrored?: boolean;
  isHidden?: boolean;
  /** The picture that an `Actor` shows. */
  image?: ImageName;
}

export interface Segment {
  from: StagePoint;
  to: StagePoint;
}

/** Names one entry of a lab's layout, which a worklet derives from the model's state. */
export interface PartProps<Part extends string | number, Value> {
  layout: { readonly value: Record<NoInfer<Part>, Value> };
  part: Part;
}

/** `memo` that keeps a component's type parameter. */
export const memoizePart = memo as <Component>(component: Component) => Component;

/** A `memo` comparison for props that come from a summary, whose objects are always new. */
export function isSameJson(previous: unknown, next: unknown): boolean {
  return JSON.stringify(previous) === JSON.stringify(next);
}

/** Points per stage unit. */
export const StageScaleContext = createContext(1);

export function useStageScale(): number {
  return useContext(StageScaleContext);
}

export function createSegment(from: StagePoint, deltaX: number, deltaY: number): Segment {
  'worklet';
  return { from, to: { x: from.x + deltaX, y: from.y + deltaY } };
}

export function getSegmentLength({ from, to }: Segment): number {
  'worklet';
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function getSegmentAngleRad({ from, to }: Segment): number {
  'worklet';
  return Math.atan2(to.y - from.y, to.x - from.x);
}

export function interpolatePoint({ from, to }: Segment, fraction: number): StagePoint {
  'worklet';
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

/** Returns the position along `segment` of the point nearest to `point`: 0 at `from`, 1 at `to`. */
export function projectOnSegment(segment: Segment, point: StagePoint): number {
  'worklet';
  const { from, to } = segment;
  const dotProduct = (point.x - from.x) * (to.x - from.x) + (point.y - from.y) * (to.y - from.y);
  return dotProduct / getSegmentLength(segment) ** 2;
}
