import type { EnergyKind } from '../../config/theme';

export const CHAIN_BLOCK_COUNT = 20;
export const CHAIN_INPUT_J = 100;

export const SOURCES = {
  sun: { kind: 'light' },
  wind: { kind: 'kinetic' },
  water: { kind: 'potential' },
} as const satisfies Record<string, { kind: EnergyKind }>;

const CONVERTERS = {
  waterWheel: { source: 'water', efficiency: 0.8 },
  solarPanel: { source: 'sun', efficiency: 0.2 },
  windmill: { source: 'wind', efficiency: 0.4 },
} as const;

export const DEVICES = {
  bulb: { kind: 'light', efficiency: 0.05 },
  led: { kind: 'light', efficiency: 0.5 },
  fan: { kind: 'kinetic', efficiency: 0.5 },
} as const satisfies Record<string, { kind: EnergyKind; efficiency: number }>;

export interface Chain {
  source: keyof typeof SOURCES | null;
  converter: keyof typeof CONVERTERS | null;
  device: keyof typeof DEVICES | null;
}

export type ChainSlot = keyof Chain;
export type ChainPart = NonNullable<Chain[ChainSlot]>;

export const CHAIN_SLOTS: ChainSlot[] = ['source', 'converter', 'device'];
export const SLOT_PARTS = {
  source: Object.keys(SOURCES),
  converter: Object.keys(CONVERTERS),
  device: Object.keys(DEVICES),
} as Record<ChainSlot, ChainPart[]>;

export interface ChainAccount {
  sourceKind: EnergyKind;
  usefulKind: EnergyKind;
  electricalJ: number;
  usefulJ: number;
  converterLossJ: number;
  deviceLossJ: number;
  electricalBlockCount: number;
  usefulBlockCount: number;
}

/** True when the chosen converter does not accept the chosen source. */
export function hasMismatch({ source, converter }: Chain): boolean {
  'worklet';
  return source !== null && converter !== null && CONVERTERS[converter].source !== source;
}

/** Returns null when a slot is empty or the converter does not accept the source. */
export function getChainAccount(chain: Chain): ChainAccount | null {
  'worklet';
  const { source, converter, device } = chain;
  if (!source || !converter || !device || hasMismatch(chain)) {
    return null;
  }
  const blockJ = CHAIN_INPUT_J / CHAIN_BLOCK_COUNT;
  const electricalJ = CHAIN_INPUT_J * CONVERTERS[converter].efficiency;
  const usefulJ = electricalJ * DEVICES[device].efficiency;
  return {
    sourceKind: SOURCES[source].kind,
    usefulKind: DEVICES[device].kind,
    electricalJ,
    usefulJ,
    converterLossJ: CHAIN_INPUT_J * (1 - CONVERTERS[converter].efficiency),
    deviceLossJ: electricalJ * (1 - DEVICES[device].efficiency),
    electricalBlockCount: Math.round(electricalJ / blockJ),
    // A device that visibly works shows at least one block.
    usefulBlockCount: Math.max(1, Math.round(usefulJ / blockJ)),
  };
}

export function getLossBlockCounts({ electricalBlockCount, usefulBlockCount }: ChainAccount) {
  return {
    converter: CHAIN_BLOCK_COUNT - electricalBlockCount,
    device: electricalBlockCount - usefulBlockCount,
  };
}
