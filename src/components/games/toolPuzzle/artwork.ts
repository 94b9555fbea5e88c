import type { BoardTheme, ToolKind } from '../../../domain/toolPuzzle/types';
import type { ImageName, TintName } from '../../../types/content';

export const TOOL_CARDS: Record<ToolKind, { image: ImageName; tint: TintName }> = {
  ramp: { image: 'tools/ramp', tint: 'sky' },
  lever: { image: 'tools/lever', tint: 'yellow' },
  pulley: { image: 'tools/pulley', tint: 'mint' },
  spring: { image: 'tools/spring', tint: 'pink' },
  fan: { image: 'tools/fan', tint: 'violet' },
};

export type InventionTheme = Exclude<BoardTheme, 'workshop'>;

export const INVENTION_IMAGES: Record<InventionTheme, ImageName> = {
  treadMill: 'games/tool-puzzle/tread-mill',
  crane: 'games/tool-puzzle/crane',
  waterClock: 'games/tool-puzzle/water-clock',
};
