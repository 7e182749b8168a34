import type { Coordinate } from '@streetglow/core/geometry';
import { atom } from 'jotai';

/** The position near which results rank higher. It is shared state because `PlaceSearch.search` takes only the text. */
export const searchCenterAtom = atom<Coordinate | null>(null);
