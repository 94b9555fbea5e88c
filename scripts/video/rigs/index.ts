export { drawAdult, getAdultAnchors, type AdultPose } from './adult';
export { drawHand, type CloseUpHandPose } from './closeUpHand';
export { drawDegul, getDegulAnchors, getDegulRadius, type DegulPose } from './degul';
export type { ExpressionName } from './expressions';
export { blendGestures, type GestureName, type GestureWeights } from './gestures';
export type { HandShapeName } from './handShapes';
export { drawJjirit, getJjiritAnchors, type JjiritPose } from './jjirit';
export { drawOwl, getOwlAnchors, type OwlAnchors, type OwlPose } from './owl';
export type { CharacterAnchors, CharacterPose, HandTarget, Walk } from './pose';
