import { TIME_STEP_SEC } from '../timeStep';
import {
  CHAIN_BLOCK_COUNT,
  CHAIN_SLOTS,
  getChainAccount,
  hasMismatch,
  type Chain,
  type ChainAccount,
  type ChainPart,
  type ChainSlot,
} from './chainParts';
import type { LabModel } from './labModel';

const BLOCK_INTERVAL_SEC = 0.14;
const LEG_DURATION_SEC = 0.55;
/** Store to source, source to converter, converter to device, and device to its output. */
const MAX_LEG_COUNT = 4;
const RUN_DURATION_SEC = CHAIN_BLOCK_COUNT * BLOCK_INTERVAL_SEC + MAX_LEG_COUNT * LEG_DURATION_SEC;
const GOAL_LIGHT_BLOCK_COUNT = 8;

export type LossSite = 'converter' | 'device';
export type BlockDestination = LossSite | 'useful';

export interface ChainState {
  chain: Chain;
  activeSlot: ChainSlot;
  phase: 'building' | 'running' | 'finished';
  elapsedSec: number;
  /** The sites whose thermal blocks stay covered until they are found. */
  hiddenSites: LossSite[];
  hidesLosses: boolean;
}

export type ChainAction =
  | { type: 'selectSlot'; slot: ChainSlot }
  | { type: 'setPart'; slot: ChainSlot; part: ChainPart }
  | { type: 'run' }
  | { type: 'reveal'; site: LossSite };

/** Returns where block `blockIndex` ends, and its index in the pile there. */
export function getBlockFate(
  { usefulBlockCount, electricalBlockCount }: ChainAccount,
  blockIndex: number,
): { destination: BlockDestination; pileIndex: number } {
  if (blockIndex < usefulBlockCount) {
    return { destination: 'useful', pileIndex: blockIndex };
  }
  return blockIndex < electricalBlockCount
    ? { destination: 'device', pileIndex: blockIndex - usefulBlockCount }
    : { destination: 'converter', pileIndex: blockIndex - electricalBlockCount };
}

/** Returns how many legs of its route block `blockIndex` has covered, with a fractional part. */
export function getBlockProgress(state: ChainState, blockIndex: number): number {
  'worklet';
  return Math.max(0, state.elapsedSec - blockIndex * BLOCK_INTERVAL_SEC) / LEG_DURATION_SEC;
}

function createState(challengeId: string | null): ChainState {
  const hidesLosses = challengeId === 'find-losses';
  return {
    chain: hidesLosses
      ? { source: 'wind', converter: 'windmill', device: 'fan' }
      : { source: null, converter: null, device: null },
    activeSlot: 'source',
    phase: 'building',
    elapsedSec: 0,
    hiddenSites: [],
    hidesLosses,
  };
}

function applyAction(state: ChainState, action: ChainAction): ChainState {
  'worklet';
  const stopped: ChainState = { ...state, phase: 'building', elapsedSec: 0, hiddenSites: [] };
  switch (action.type) {
    case 'selectSlot':
      return { ...stopped, activeSlot: action.slot };
    case 'setPart': {
      const chain = { ...state.chain, [action.slot]: action.part };
      const nextSlot = CHAIN_SLOTS.find(slot => chain[slot] === null) ?? action.slot;
      return { ...stopped, chain, activeSlot: hasMismatch(chain) ? 'converter' : nextSlot };
    }
    case 'run': {
      const hiddenSites: LossSite[] = state.hidesLosses ? ['converter', 'device'] : [];
      return getChainAccount(state.chain) ? { ...stopped, phase: 'running', hiddenSites } : state;
    }
    case 'reveal':
      return { ...state, hiddenSites: state.hiddenSites.filter(site => site !== action.site) };
  }
}

function stepState(state: ChainState): ChainState {
  'worklet';
  if (state.phase !== 'running') {
    return state;
  }
  const elapsedSec = state.elapsedSec + TIME_STEP_SEC;
  return { ...state, elapsedSec, phase: elapsedSec < RUN_DURATION_SEC ? 'running' : 'finished' };
}

function isChallengeMet(state: ChainState, challengeId: string): boolean {
  'worklet';
  const account = getChainAccount(state.chain);
  if (account === null || state.phase !== 'finished') {
    return false;
  }
  switch (challengeId) {
    case 'solar-lamp':
      return state.chain.source === 'sun' && account.usefulKind === 'light';
    case 'brightest-lamp':
      return account.usefulKind === 'light' && account.usefulBlockCount >= GOAL_LIGHT_BLOCK_COUNT;
    default:
      return state.hiddenSites.length === 0;
  }
}

export const CHAIN_MODEL: LabModel<ChainState, ChainAction> = {
  createState,
  applyAction,
  stepState,
  isChallengeMet,
};
