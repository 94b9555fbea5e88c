import {
  type ClayPlacement,
  drawArtPart,
  drawBackground,
  drawGroundShadow,
  drawLabel,
  drawOwl,
  type Frame,
  type OwlPose,
  type Point,
  type Visibility,
} from '../../../scripts/video';

export const GROUND_Y = 606;
export const METRE = 200;
/** The top left corner of the deck. */
export const DECK = { x: 980, y: GROUND_Y - METRE };
export const JAR = { x: 905, width: 104, height: 100, weightUnits: 4 };

export function drawPart(frame: Frame, groupId: string, placement: ClayPlacement = {}): void {
  drawArtPart(frame.context, 'video/t4/parts', groupId, placement);
}

export function drawForest(frame: Frame): void {
  drawBackground(frame, 'video/t4/forest');
}

/** Draws the forest and the tree house, with the owl on the deck. */
export function drawTreeHouse(frame: Frame, owlPose: Partial<OwlPose> = {}): void {
  drawForest(frame);
  drawBackground(frame, 'video/t4/tree-house');
  drawOwl(frame, { x: 1196, y: DECK.y, size: 180, facing: -0.5, ...owlPose });
}

/** Draws the honey jar with its base `rise` above the ground. */
export function drawJar(frame: Frame, x: number, rise: number): void {
  drawGroundShadow(frame, { x, y: GROUND_Y, width: JAR.width, elevation: 2 * rise });
  drawPart(frame, 'jar', { x, y: GROUND_Y - rise });
}

export function drawForceLabel(frame: Frame, unitCount: number, options: Point & Visibility) {
  drawLabel(frame, { ...options, text: `힘 ${unitCount}칸`, tone: 'force' });
}
