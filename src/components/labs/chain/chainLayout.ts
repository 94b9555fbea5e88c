import type { EnergyKind } from '../../../config/theme';
import {
  getBlockFate,
  getBlockProgress,
  type BlockDestination,
  type ChainState,
} from '../../../domain/labs/chainModel';
import {
  getChainAccount,
  SOURCES,
  type ChainPart,
  type ChainSlot,
} from '../../../domain/labs/chainParts';
import type { ImageName } from '../../../types/content';
import { getBlockFrameIndex } from '../stage/Reel';
import { interpolatePoint, type StagePoint } from '../stage/stageGeometry';

export const SLOT_SIZE = 88;
export const BLOCK_SIZE = 20;
const PILE_COLUMN_COUNT = 5;

export const SLOT_CENTERS: Record<ChainSlot, StagePoint> = {
  source: { x: 58, y: 174 },
  converter: { x: 180, y: 174 },
  device: { x: 302, y: 174 },
};

/** The centre of each pile's bottom row. */
export const PILE_BASES: Record<BlockDestination | 'store', StagePoint> = {
  store: { x: 58, y: 302 },
  converter: { x: 180, y: 88 },
  device: { x: 302, y: 88 },
  useful: { x: 302, y: 302 },
};

export const PART_IMAGES: Record<ChainPart, ImageName> = {
  sun: 'labs/sun',
  wind: 'labs/wind',
  water: 'labs/waterfall',
  waterWheel: 'props/waterwheel',
  solarPanel: 'labs/solar-panel',
  windmill: 'props/windmill',
  bulb: 'props/bulb',
  led: 'labs/led',
  fan: 'tools/fan',
};

export function getTrayPoint(index: number): StagePoint {
  return { x: 68 + index * 112, y: 48 };
}

function getPilePoint(base: StagePoint, pileIndex: number): StagePoint {
  'worklet';
  return {
    x: base.x + ((pileIndex % PILE_COLUMN_COUNT) - (PILE_COLUMN_COUNT - 1) / 2) * BLOCK_SIZE,
    y: base.y - Math.floor(pileIndex / PILE_COLUMN_COUNT) * BLOCK_SIZE,
  };
}

/** Returns where block `blockIndex` is on its route, and the kind that it has there. */
export function getBlockLayout(state: ChainState, blockIndex: number) {
  'worklet';
  const start = getPilePoint(PILE_BASES.store, blockIndex);
  const account = getChainAccount(state.chain);
  if (account === null) {
    const { source } = state.chain;
    return { block: start, frameIndex: getBlockFrameIndex(source && SOURCES[source].kind) };
  }
  const { destination, pileIndex } = getBlockFate(account, blockIndex);
  const route = [start, SLOT_CENTERS.source, SLOT_CENTERS.converter];
  const legKinds: EnergyKind[] = [account.sourceKind, account.sourceKind];
  if (destination !== 'converter') {
    route.push(SLOT_CENTERS.device);
    legKinds.push('electrical');
  }
  route.push(getPilePoint(PILE_BASES[destination], pileIndex));
  legKinds.push(destination === 'useful' ? account.usefulKind : 'thermal');

  const progress = Math.min(legKinds.length, getBlockProgress(state, blockIndex));
  const legIndex = Math.min(legKinds.length - 1, Math.floor(progress));
  const leg = { from: route[legIndex]!, to: route[legIndex + 1]! };
  const kind = legKinds[legIndex]!;
  const isHidden = kind === 'thermal' && state.hiddenSites.some(site => site === destination);
  return {
    block: { ...interpolatePoint(leg, progress - legIndex), isHidden },
    frameIndex: getBlockFrameIndex(kind),
  };
}

/** The first block has reached the device after this many legs. */
const DEVICE_LEG_COUNT = 3;

export function getChainLayout(state: ChainState) {
  'worklet';
  const isPowered = getBlockProgress(state, 0) >= DEVICE_LEG_COUNT;
  const wobbleRad = state.phase === 'running' ? 0.06 * Math.sin(state.elapsedSec * 16) : 0;
  const usefulBlockCount = getChainAccount(state.chain)?.usefulBlockCount ?? 0;
  const image: ImageName = isPowered ? 'characters/degul-cheer' : 'characters/degul-think';
  return {
    source: SLOT_CENTERS.source,
    converter: { ...SLOT_CENTERS.converter, rotationRad: wobbleRad },
    device: { ...SLOT_CENTERS.device, rotationRad: isPowered ? wobbleRad : 0 },
    glow: { ...SLOT_CENTERS.device, isHidden: !isPowered, scale: 1 + usefulBlockCount / 6 },
    degul: { x: 180, y: 326, image },
  };
}

export function summarizeChain(state: ChainState) {
  'worklet';
  const { chain, activeSlot, phase, hiddenSites } = state;
  const isPowered = getBlockProgress(state, 0) >= DEVICE_LEG_COUNT;
  return { chain, activeSlot, phase, hiddenSites, isPowered };
}
