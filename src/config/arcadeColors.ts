export const CANDY_TOSS_COLORS = {
  /** Continues the lower edge of the cake's picture. */
  cake: '#5A2F36',
  shadow: '#8A2A5E40',
} as const;

export const BALLOON_COLORS = {
  /** Tints every second wind layer. */
  windBand: '#FFFFFF24',
  windStreak: '#FFFFFFB3',
  layerBoundary: '#FFFFFF8C',
  shadow: '#2B2A5A38',
} as const;
