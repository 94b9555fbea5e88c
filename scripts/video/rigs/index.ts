export { drawDegul, getDegulAnchors, getDegulRadius, type DegulPose } from './degul';
export type { ExpressionName } from './expressions';
export { blendGestures, type GestureName, type GestureWeights } from './gestures';
export type { HandShapeName } from './handShapes';
export type { CharacterAnchors, CharacterPose, HandTarget, Walk } from './pose';
