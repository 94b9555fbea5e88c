import type { Favourite, FavouriteTargetType } from '../src/types/records';

export function createFavourite(targetType: FavouriteTargetType, targetId: string): Favourite {
  return {
    id: `${targetType}:${targetId}`,
    targetType,
    targetId,
    createdAt: '2026-01-01T00:00:00.000Z',
  };
}
