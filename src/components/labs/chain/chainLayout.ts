import {
  getBlockFate,
  getBlockProgress,
  type BlockDestination,
  type ChainState,
} from '../../../domain/labs/chainModel';
import {
  getChainAccount,
  SOURCES,
  type Chain,
  type ChainPart,
  type ChainSlot,
} from '../../../domain/labs/chainParts';
import type { ImageName } from '../../../types/content';
import { BLANK_FRAME_INDEX, getBlockFrameIndex } from '../stage/Reel';
import type { Segment, StagePoint } from '../stage/stageGeometry';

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
  return {
    x: base.x + ((pileIndex % PILE_COLUMN_COUNT) - (PILE_COLUMN_COUNT - 1) / 2) * BLOCK_SIZE,
    y: base.y - Math.floor(pileIndex / PILE_COLUMN_COUNT) * BLOCK_SIZE,
  };
}

export interface RouteLeg extends Segment {
  index: number;
  /** The block's picture on this leg. */
  frameIndex: number;
}

/** Returns the legs of block `blockIndex`. In an incomplete chain it stays in the store. */
export function getBlockRoute(
  chain: Chain,
  hiddenSites: readonly BlockDestination[],
  blockIndex: number,
): RouteLeg[] {
  const route: RouteLeg[] = [];
  const start = getPilePoint(PILE_BASES.store, blockIndex);
  function addLeg(to: StagePoint, frameIndex: number) {
    route.push({ index: route.length, from: route.at(-1)?.to ?? start, to, frameIndex });
  }

  const sourceFrameIndex = getBlockFrameIndex(chain.source && SOURCES[chain.source].kind);
  addLeg(SLOT_CENTERS.source, sourceFrameIndex);
  const account = getChainAccount(chain);
  if (account === null) {
    return route;
  }
  const { destination, pileIndex } = getBlockFate(account, blockIndex);
  addLeg(SLOT_CENTERS.converter, sourceFrameIndex);
  if (destination !== 'converter') {
    addLeg(SLOT_CENTERS.device, getBlockFrameIndex('electrical'));
  }
  const finalKind = destination === 'useful' ? account.usefulKind : 'thermal';
  addLeg(
    getPilePoint(PILE_BASES[destination], pileIndex),
    hiddenSites.includes(destination) ? BLANK_FRAME_INDEX : getBlockFrameIndex(finalKind),
  );
  return route;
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
