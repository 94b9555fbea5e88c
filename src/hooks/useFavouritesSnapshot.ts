import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { Favourite } from '../types/records';
import { useAppContext } from './useAppContext';

/**
 * Returns the favourites as they were when the screen last gained focus. A row whose heart is
 * cleared therefore stays: a second tap restores it instead of removing the row below.
 */
export function useFavouritesSnapshot(): Favourite[] {
  const { store } = useAppContext();
  const [snapshot, setSnapshot] = useState(store.getState().documents.favourites);
  useFocusEffect(useCallback(() => setSnapshot(store.getState().documents.favourites), [store]));
  return snapshot;
}
