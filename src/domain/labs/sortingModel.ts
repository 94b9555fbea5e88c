import type { EnergyKind } from '../../config/theme';
import { TIME_STEP_SEC } from '../timeStep';
import type { LabModel } from './labModel';

/** The kinds that each item visibly shows, the most prominent first. Any of them is correct. */
const ITEM_ENERGY_KINDS = {
  sun: ['light', 'thermal'],
  pinwheel: ['kinetic'],
  rock: ['potential'],
  outlet: ['electrical'],
  drum: ['sound', 'kinetic'],
  pot: ['thermal', 'chemical'],
  spring: ['elastic'],
  riceBall: ['chemical'],
} satisfies Record<string, EnergyKind[]>;

export type SortingItem = keyof typeof ITEM_ENERGY_KINDS;
export const SORTING_ITEMS = Object.keys(ITEM_ENERGY_KINDS) as SortingItem[];

const ROUNDS: { challengeId: string; kinds: EnergyKind[] }[] = [
  { challengeId: 'sort-lively', kinds: ['kinetic', 'sound', 'light'] },
  { challengeId: 'sort-household', kinds: ['thermal', 'electrical'] },
  { challengeId: 'sort-stored', kinds: ['potential', 'elastic', 'chemical'] },
];

interface EnergyBin {
  kind: EnergyKind;
  item: SortingItem | null;
}

export interface SortingState {
  roundIndex: number;
  bins: EnergyBin[];
  selectedItem: SortingItem | null;
  outcome: 'none' | 'match' | 'mismatch';
  matchCount: number;
  mismatchCount: number;
  elapsedSec: number;
}

export type SortingAction =
  | { type: 'select'; item: SortingItem }
  | { type: 'drop'; binIndex: number }
  | { type: 'nextRound' };

function createRound(roundIndex: number): SortingState {
  'worklet';
  return {
    roundIndex,
    bins: ROUNDS[roundIndex]!.kinds.map(kind => ({ kind, item: null })),
    selectedItem: null,
    outcome: 'none',
    matchCount: 0,
    mismatchCount: 0,
    elapsedSec: 0,
  };
}

function createState(challengeId: string | null): SortingState {
  const roundIndex = ROUNDS.findIndex(round => round.challengeId === challengeId);
  return createRound(Math.max(0, roundIndex));
}

function dropSelectedItem(state: SortingState, binIndex: number): SortingState {
  'worklet';
  const { selectedItem: item, bins } = state;
  const targetBin = bins[binIndex];
  if (item === null || targetBin === undefined) {
    return state;
  }
  const kinds: EnergyKind[] = ITEM_ENERGY_KINDS[item];
  if (!kinds.includes(targetBin.kind)) {
    return { ...state, outcome: 'mismatch', mismatchCount: state.mismatchCount + 1 };
  }
  return {
    ...state,
    bins: bins.map((bin, index) => (index === binIndex ? { ...bin, item } : bin)),
    outcome: 'match',
    matchCount: state.matchCount + 1,
  };
}

function applyAction(state: SortingState, action: SortingAction): SortingState {
  'worklet';
  switch (action.type) {
    case 'select':
      return { ...state, selectedItem: action.item, outcome: 'none' };
    case 'drop':
      return dropSelectedItem(state, action.binIndex);
    case 'nextRound':
      return createRound((state.roundIndex + 1) % ROUNDS.length);
  }
}

function stepState(state: SortingState): SortingState {
  'worklet';
  return { ...state, elapsedSec: state.elapsedSec + TIME_STEP_SEC };
}

function isChallengeMet(state: SortingState): boolean {
  'worklet';
  return state.bins.every(bin => bin.item !== null);
}

export const SORTING_MODEL: LabModel<SortingState, SortingAction> = {
  createState,
  applyAction,
  stepState,
  isChallengeMet,
};
