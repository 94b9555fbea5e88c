// Everything that a scene in media/scenes imports. See docs/video-authoring.md.
export { CLAY_COLORS, COLORS, ENERGY_COLORS, type EnergyKind } from '../../src/config/theme';
export * from './animation';
export * from './backgrounds';
export * from './camera';
export * from './diagrams/blocks';
export * from './diagrams/cards';
export * from './diagrams/experimentCards';
export * from './diagrams/labels';
export * from './diagrams/measures';
export * from './diagrams/particles';
export * from './diagrams/shapes';
export * from './diagrams/surfaces';
export * from './diagrams/visibility';
// The draw functions of `./cast` replace those of the rigs.
export * from './rigs';
export {
  animateHops,
  animateWalk,
  drawAdult,
  drawDegul,
  drawJjirit,
  drawOwl,
  type ScenePose,
} from './cast';
export * from './scene';
export * from './shots';
export * from './sprites';
