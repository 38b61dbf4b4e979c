import { z } from 'zod';
import { createEffectRef, effectRefSchema, type EffectRef } from '../effects/effect';
import { insertItem, moveItem } from '../lists';
import type { Catalog, LibraryItem } from './libraryItem';

export const favoriteSchema = z.object({
  effectRef: effectRefSchema,
  order: z.int().nonnegative(),
});

/** A list of favorites is always sorted by `order`. */
export type Favorite = z.infer<typeof favoriteSchema>;

function renumberFavorites(favorites: readonly Favorite[]): Favorite[] {
  return favorites.map(({ effectRef }, order) => ({ effectRef, order }));
}

/** Returns -1 when `itemId` is not a favorite. */
export function findFavoriteIndex(favorites: readonly Favorite[], itemId: string): number {
  return favorites.findIndex(({ effectRef }) => effectRef.id === itemId);
}

export function isFavorite(favorites: readonly Favorite[], itemId: string): boolean {
  return findFavoriteIndex(favorites, itemId) !== -1;
}

export function insertFavorite(
  favorites: readonly Favorite[],
  ref: EffectRef,
  index = favorites.length,
): readonly Favorite[] {
  if (isFavorite(favorites, ref.id)) return favorites;
  const favorite = { effectRef: createEffectRef(ref), order: index };
  return renumberFavorites(insertItem(favorites, index, favorite));
}

export function removeFavorite(favorites: readonly Favorite[], itemId: string): Favorite[] {
  return renumberFavorites(favorites.filter(({ effectRef }) => effectRef.id !== itemId));
}

/** Moves `itemId` to the index of `targetId`. */
export function moveFavorite(
  favorites: readonly Favorite[],
  itemId: string,
  targetId: string,
): Favorite[] {
  const fromIndex = findFavoriteIndex(favorites, itemId);
  return renumberFavorites(moveItem(favorites, fromIndex, findFavoriteIndex(favorites, targetId)));
}

export function getFavoriteItems(favorites: readonly Favorite[], catalog: Catalog): LibraryItem[] {
  return favorites.flatMap(({ effectRef }) => catalog.get(effectRef.id) ?? []);
}
