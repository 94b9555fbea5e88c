import { getLevelScore, LEVEL_SCORES } from '../gameProgress';
import { canRequestHint } from './hints';
import {
  countRemainingCards,
  findPlacement,
  flipCard,
  moveCard,
  placeCard,
  removeCard,
} from './placements';
import type { Placement, PuzzleConfig, PuzzleFrame, RunOutcome, ToolKind } from './types';

export interface PuzzleRun {
  frames: readonly PuzzleFrame[];
  outcome: RunOutcome;
}

/** One visit to a level. */
export interface PuzzleSession {
  config: PuzzleConfig;
  phase: 'building' | 'running' | 'finished' | 'replaying';
  placements: readonly Placement[];
  /** The tray card that the next tap on a slot places. */
  selectedTool: ToolKind | null;
  lastRun: PuzzleRun | null;
  failureCount: number;
  hintCount: number;
}

/** A null slot index stands for the tray. */
export interface CardDrop {
  tool: ToolKind;
  fromSlotIndex: number | null;
  toSlotIndex: number | null;
}

export type CardAction =
  | { type: 'tapCard'; tool: ToolKind }
  | { type: 'tapSlot'; slotIndex: number }
  | ({ type: 'dropCard' } & CardDrop);

export type PuzzleAction =
  | CardAction
  | { type: 'finish'; run: PuzzleRun }
  | { type: 'start' | 'retry' | 'reset' | 'requestHint' | 'openReplay' | 'closeReplay' };

export function createSession(config: PuzzleConfig): PuzzleSession {
  return {
    config,
    phase: 'building',
    placements: [],
    selectedTool: null,
    lastRun: null,
    failureCount: 0,
    hintCount: 0,
  };
}

/** Selects a card. With none of its kind left, it takes the last placed one back instead. */
function applyCardTap(session: PuzzleSession, tool: ToolKind): PuzzleSession {
  const { config, placements, selectedTool } = session;
  if (countRemainingCards(config, placements, tool) > 0) {
    return { ...session, selectedTool: selectedTool === tool ? null : tool };
  }
  const lastPlacement = placements.filter(placement => placement.tool === tool).pop();
  return lastPlacement
    ? {
        ...session,
        placements: removeCard(placements, lastPlacement.slotIndex),
        selectedTool: tool,
      }
    : session;
}

function getPlacementsAfterSlotTap(session: PuzzleSession, slotIndex: number) {
  const { config, placements, selectedTool } = session;
  return selectedTool && findPlacement(placements, slotIndex)?.tool !== selectedTool
    ? placeCard(config, placements, selectedTool, slotIndex)
    : flipCard(placements, slotIndex);
}

function getPlacementsAfterDrop({ config, placements }: PuzzleSession, drop: CardDrop) {
  const { tool, fromSlotIndex, toSlotIndex } = drop;
  if (fromSlotIndex === null) {
    return toSlotIndex === null ? placements : placeCard(config, placements, tool, toSlotIndex);
  }
  return toSlotIndex === null
    ? removeCard(placements, fromSlotIndex)
    : moveCard(placements, fromSlotIndex, toSlotIndex);
}

function applyCardAction(session: PuzzleSession, action: CardAction): PuzzleSession {
  if (action.type === 'tapCard') {
    return applyCardTap(session, action.tool);
  }
  const placements =
    action.type === 'tapSlot'
      ? getPlacementsAfterSlotTap(session, action.slotIndex)
      : getPlacementsAfterDrop(session, action);
  return { ...session, placements, selectedTool: null };
}

export function reduceSession(session: PuzzleSession, action: PuzzleAction): PuzzleSession {
  const { phase, failureCount, hintCount } = session;
  switch (action.type) {
    case 'tapCard':
    case 'tapSlot':
    case 'dropCard':
      return phase === 'building' ? applyCardAction(session, action) : session;
    case 'start':
      return phase === 'building' ? { ...session, phase: 'running', selectedTool: null } : session;
    case 'finish': {
      const newFailureCount = failureCount + (action.run.outcome === 'bell' ? 0 : 1);
      return phase === 'running'
        ? { ...session, phase: 'finished', lastRun: action.run, failureCount: newFailureCount }
        : session;
    }
    case 'retry':
      return { ...session, phase: 'building' };
    case 'reset':
      return { ...createSession(session.config), failureCount, hintCount };
    case 'requestHint':
      return canRequestHint(failureCount, hintCount)
        ? { ...session, phase: 'building', hintCount: hintCount + 1 }
        : session;
    case 'openReplay':
      return phase === 'finished' ? { ...session, phase: 'replaying' } : session;
    case 'closeReplay':
      return phase === 'replaying' ? { ...session, phase: 'finished' } : session;
  }
}

/** Returns the score that the session's arrangement earns if it rings the bell. */
export function getPuzzleScore({ config, placements, hintCount }: PuzzleSession): number {
  return getLevelScore(
    hintCount > 0 ? LEVEL_SCORES.length : placements.length - config.solution.length,
  );
}
