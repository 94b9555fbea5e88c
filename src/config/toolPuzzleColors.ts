export const PUZZLE_COLORS = {
  frame: ['#F9C886', '#DE9A52'],
  frameEdge: '#A9682C',
  ledge: ['#FBD094', '#DE9A52'],
  pegHole: '#14184A33',
  boardShadow: 'inset 0 4px 10px #14184A66',
  slotFill: '#FFFFFF29',
  slotHoverFill: '#FFE36E66',
  rope: '#FFE7BD',
} as const;

/** The pegboard's top-to-bottom gradient in each theme. White marks stay legible on all. */
export const BOARD_GRADIENTS = {
  workshop: ['#4A9FF0', '#2C6FD6'],
  treadMill: ['#2FA088', '#1C6F66'],
  crane: ['#8A72E0', '#5843B0'],
  waterClock: ['#3C4AA0', '#232766'],
} as const;
