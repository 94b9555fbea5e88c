import {
  getBlockFate,
  getBlockProgress,
  type BlockDestination,
  type ChainState,
} from '../../../domain/labs/chainModel';
import { getChainAccount, type ChainPart, type ChainSlot } from '../../../domain/labs/chainParts';
import type { ImageName } from '../../../types/content';
import { interpolatePoint, type StagePoint } from '../stage/stageGeometry';

export const SLOT_SIZE = 88;
export const BLOCK_SIZE = 20;
const PILE_COLUMN_COUNT = 5;
const PILE_PITCH = BLOCK_SIZE;

export const SLOT_CENTERS: Record<ChainSlot, StagePoint> = {
  source: { x: 58, y: 182 },
  converter: { x: 180, y: 182 },
  device: { x: 302, y: 182 },
};

/** The centre of each pile's bottom row. */
export const PILE_BASES: Record<BlockDestination | 'store', StagePoint> = {
  store: { x: 58, y: 302 },
  converter: { x: 180, y: 96 },
  device: { x: 302, y: 96 },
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

export type BlockStage = 'source' | 'electrical' | 'useful' | 'thermal';

function getPilePoint(base: StagePoint, pileIndex: number): StagePoint {
  'worklet';
  return {
    x: base.x + ((pileIndex % PILE_COLUMN_COUNT) - (PILE_COLUMN_COUNT - 1) / 2) * PILE_PITCH,
    y: base.y - Math.floor(pileIndex / PILE_COLUMN_COUNT) * PILE_PITCH,
  };
}

/** Returns where block `blockIndex` is on its route, and the form that it has there. */
export function getBlockLayout(state: ChainState, blockIndex: number) {
  'worklet';
  const start = getPilePoint(PILE_BASES.store, blockIndex);
  const account = getChainAccount(state.chain);
  if (account === null) {
    return { block: { ...start, isHidden: false }, stage: 'source' as BlockStage };
  }
  const { destination, pileIndex } = getBlockFate(account, blockIndex);
  const route = [start, SLOT_CENTERS.source, SLOT_CENTERS.converter];
  const legStages: BlockStage[] = ['source', 'source'];
  if (destination !== 'converter') {
    route.push(SLOT_CENTERS.device);
    legStages.push('electrical');
  }
  route.push(getPilePoint(PILE_BASES[destination], pileIndex));
  legStages.push(destination === 'useful' ? 'useful' : 'thermal');

  const progress = Math.min(legStages.length, getBlockProgress(state, blockIndex));
  const legIndex = Math.min(legStages.length - 1, Math.floor(progress));
  const leg = { from: route[legIndex]!, to: route[legIndex + 1]! };
  const stage = legStages[legIndex]!;
  const isHidden = stage === 'thermal' && state.hiddenSites.some(site => site === destination);
  return { block: { ...interpolatePoint(leg, progress - legIndex), isHidden }, stage };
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
