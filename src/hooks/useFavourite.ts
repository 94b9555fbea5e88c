import { useStore } from 'zustand';
import {
  addFavourite,
  isFavourite,
  removeFavourite,
  type FavouriteTarget,
} from '../domain/favourites';
import { useAppContext } from './useAppContext';

export function useFavourite(target: FavouriteTarget) {
  const { services, store } = useAppContext();
  const isSaved = useStore(store, state => isFavourite(state.documents.favourites, target));

  function toggleFavourite(): void {
    // Reads the store, because `isSaved` is stale when a second tap precedes the next render.
    if (isFavourite(store.getState().documents.favourites, target)) {
      void store.updateDocument('favourites', favourites => removeFavourite(favourites, target));
      return;
    }
    const favourite = {
      id: services.crypto.createUuid(),
      ...target,
      createdAt: new Date().toISOString(),
    };
    void store.updateDocument('favourites', favourites => addFavourite(favourites, favourite));
  }

  return { isSaved, toggleFavourite };
}
