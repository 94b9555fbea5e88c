import { useCallback } from 'react';
import { getGameProgress } from '../domain/gameProgress';
import { upsertRecord } from '../domain/records';
import type { Game } from '../types/content';
import type { GameProgress } from '../types/records';
import { useAppContext } from './useAppContext';
import { useDocument } from './useDocument';

export function useGameProgress(game: Game) {
  const { store } = useAppContext();
  const progress = getGameProgress(useDocument('gameProgress'), game);
  const updateProgress = useCallback(
    (updater: (current: GameProgress) => GameProgress) => {
      void store.updateDocument('gameProgress', records =>
        upsertRecord(records, 'game', updater(getGameProgress(records, game))),
      );
    },
    [store, game],
  );
  return { progress, updateProgress };
}
