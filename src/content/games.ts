import type { Game, ImageName, LevelGame, TintName } from '../types/content';

export const GAME_ARTWORK: Record<Game, { image: ImageName; tint: TintName }> = {
  tools: { image: 'tools/lever', tint: 'mint' },
  toss: { image: 'props/pouch', tint: 'violet' },
  balloon: { image: 'props/balloon-piloted', tint: 'sky' },
  quiz: { image: 'characters/owl-explain', tint: 'yellow' },
};

/** Stated here so that the hub loads no level data. A content test compares the level counts. */
export const LEVEL_GAMES = {
  tools: { routeName: 'ToolPuzzle', packId: 'pack-2', levelCount: 24 },
  toss: { routeName: 'CandyToss', packId: 'pack-2', levelCount: 15 },
  balloon: { routeName: 'Balloon', packId: 'pack-3', levelCount: 15 },
} as const satisfies Record<LevelGame, unknown>;
