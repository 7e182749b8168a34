import type { Coordinate } from '@streetglow/core/geometry';

/** A cell is 1.1 km high. */
const CELLS_PER_DEGREE = 100;
export const CELLS_PER_ROW = 360 * CELLS_PER_DEGREE;

/** Cells are numbered row by row, so a band of latitudes is one range of ids. */
export function computeCellId({ lat, lon }: Coordinate): number {
  return Math.floor((lat + 90) * CELLS_PER_DEGREE) * CELLS_PER_ROW + Math.floor((lon + 180) * CELLS_PER_DEGREE);
}

export function formatAddressKey(streetKey: string, houseNumber: string): string {
  return `${streetKey} ${houseNumber.toLowerCase()}`;
}
