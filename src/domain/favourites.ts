import type { Favourite } from '../types/records';

export type FavouriteTarget = Pick<Favourite, 'targetType' | 'targetId'>;

function hasTarget(favourite: Favourite, target: FavouriteTarget): boolean {
  return favourite.targetType === target.targetType && favourite.targetId === target.targetId;
}

export function isFavourite(favourites: readonly Favourite[], target: FavouriteTarget): boolean {
  return favourites.some(favourite => hasTarget(favourite, target));
}

/** Puts `favourite` first. Idempotent: an existing record of the same target is kept instead. */
export function addFavourite(favourites: Favourite[], favourite: Favourite): Favourite[] {
  return isFavourite(favourites, favourite) ? favourites : [favourite, ...favourites];
}

export function removeFavourite(favourites: Favourite[], target: FavouriteTarget): Favourite[] {
  return favourites.filter(favourite => !hasTarget(favourite, target));
}

/** Returns the saved `records` in the order of `favourites`, skipping ids that no record has. */
export function getFavouriteRecords<Item extends { id: string }>(
  favourites: readonly Favourite[],
  targetType: Favourite['targetType'],
  records: readonly Item[],
): Item[] {
  return favourites
    .filter(favourite => favourite.targetType === targetType)
    .flatMap(favourite => records.filter(record => record.id === favourite.targetId));
}
