import type { TintName } from '../types/content';

export const COLORS = {
  text: '#2B2A5A',
  textMuted: '#5B5A82',
  textInverse: '#FFFFFF',
  textOnPrimary: '#4A2A00',
  surface: '#FFFFFF',
  surfaceMuted: '#F4F3FC',
  pill: '#FFFFFFEB',
  track: '#E4E3F2',
  border: '#C9C6E2',
  scrim: '#2B2A5A99',
  scrimLight: '#2B2A5A40',
  launch: '#4DB2FA',
  highlight: '#FFC22E',
  link: '#155BC4',
  linkSurface: '#E2F0FF',
  success: '#147338',
  successFill: '#17803F',
  successSurface: '#DDF8E2',
  error: '#C9303C',
  errorSurface: '#FFE9EE',
  warning: '#7A4500',
  warningSurface: '#FFF1C2',
  accent: '#C2410C',
  note: '#6238C9',
  noteSurface: '#F1EAFF',
  work: '#6B45D6',
  force: '#D43A3F',
  distance: '#1F6BDB',
} as const;

export type ColorName = keyof typeof COLORS;

/** Fills for clay shapes that the app draws itself. */
export const CLAY_COLORS = {
  orange: '#FF9A3C',
  coral: '#FF6B6B',
  yellow: '#FFD23F',
  green: '#5FD068',
  mint: '#3FD6B0',
  blue: '#3D9BFF',
  sky: '#7FD3FF',
  violet: '#9C7BF5',
  pink: '#FF8FBF',
  cream: '#FFF3DC',
  wood: '#EDB06A',
  woodShade: '#D8964E',
  woodEdge: '#A9682C',
  steel: '#B9C6E2',
} as const;

export const TRAIL_COLORS = {
  grass: '#6CC653',
  sand: '#FCE7B4',
  edge: '#E3BC7A',
  dots: '#FFFFFF',
} as const;

/** One colour per kind of energy in videos, labs and replays. Each carries a white label. */
export const ENERGY_COLORS = {
  kinetic: '#17803F',
  potential: '#1F6BDB',
  elastic: '#C2338B',
  thermal: '#C9431A',
  light: '#9A6700',
  sound: '#0B7C8A',
  electrical: '#6B45D6',
  chemical: '#8A5A2B',
} as const;

export type EnergyKind = keyof typeof ENERGY_COLORS;

/** A top-to-bottom gradient and the solid lower edge under it. */
export interface Finish {
  gradient: readonly [string, string];
  edge: string;
}

export const TINTS: Record<TintName, Finish> = {
  yellow: { gradient: ['#FFF6CF', '#FFDD73'], edge: '#E8B23A' },
  mint: { gradient: ['#DDFBF0', '#8FE6CE'], edge: '#4DBFA4' },
  violet: { gradient: ['#F1EAFF', '#CDB9FF'], edge: '#9F86E6' },
  pink: { gradient: ['#FFE9EE', '#FFB5C6'], edge: '#E8869F' },
  sky: { gradient: ['#E2F4FF', '#9ED6FF'], edge: '#66AEE8' },
};

export const BUTTON_FINISHES = {
  primary: { gradient: ['#FFE36E', '#FFC22E'], edge: '#DB8F0E', label: 'textOnPrimary' },
  secondary: { gradient: ['#2472E0', '#195FCC'], edge: '#12449A', label: 'textInverse' },
  plain: { gradient: ['#FFFFFF', '#F4F3FC'], edge: '#C9C6E2', label: 'text' },
  danger: { gradient: ['#D43A3F', '#C9303C'], edge: '#8F1F29', label: 'textInverse' },
  disabled: { gradient: ['#E4E3F2', '#E4E3F2'], edge: '#C9C6E2', label: 'textMuted' },
} as const satisfies Record<string, Finish & { label: ColorName }>;

export const PROGRESS_GRADIENTS = {
  green: ['#74DC7C', '#35B44A'],
  blue: ['#6DB8FF', '#2F86F0'],
  yellow: ['#FFE36E', '#FFC22E'],
  red: ['#FF8A80', '#D43A3F'],
} as const;

export const SHADOWS = {
  card: '0 8px 20px #2B2A5A2E',
  pressableCard: '0 4px 0 #D5D3EA, 0 10px 18px #2B2A5A33',
  pill: '0 4px 10px #2B2A5A2E',
  sheet: '0 -8px 24px #2B2A5A33',
  inset: 'inset 0 3px 6px #4A2A0033',
  shine: 'inset 0 3px 0 #FFFFFF66',
} as const;

/** Returns the `boxShadow` of a chunky control: a solid lower edge over a soft shadow. */
export function getEdgeShadow(edgeColor: string): string {
  return `0 5px 0 ${edgeColor}, 0 9px 14px #2B2A5A33`;
}

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADII = {
  sheet: 32,
  card: 24,
  button: 22,
  tile: 20,
  picture: 18,
  small: 16,
  pill: 999,
} as const;

export const SIZES = {
  touchTarget: 48,
  mainButton: 60,
  gridGap: 14,
  /** The width of the content column on a tablet. */
  contentMaxWidth: 640,
} as const;

/** The threshold ends a spring once its motion is invisible, instead of seconds later. */
const SPRING_DEFAULTS = { mass: 1, energyThreshold: 1e-5 };

export const SPRINGS = {
  release: { damping: 14, stiffness: 320, ...SPRING_DEFAULTS },
  enter: { damping: 18, stiffness: 200, ...SPRING_DEFAULTS },
  sheet: { damping: 22, stiffness: 240, ...SPRING_DEFAULTS },
  pop: { damping: 9, stiffness: 220, ...SPRING_DEFAULTS },
} as const;
