import { expect } from '@playwright/test';
import { offsetCoordinate, type Coordinate } from '@streetglow/core/geometry';
import { createPassSearch } from '@streetglow/mobile/features/route-following/route-passes.ts';
import type { Phone } from './phone.ts';

const DETOUR_METERS = 150;

/** Follows the selected loop of the Loops screen, and returns its line from the Record screen's map. */
export async function followSelectedLoop(phone: Phone): Promise<Coordinate[]> {
  await expect(phone.page.getByRole('radiogroup', { name: 'Loops' })).toBeVisible();
  await phone.page.getByRole('button', { name: 'Follow this loop' }).click();
  await expect(phone.page.getByRole('button', { name: /^Route, / })).toBeVisible();
  const findRouteLine = async () => (await phone.getMap()).polylines.find(({ id }) => id === 'route:line:0');
  await expect.poll(findRouteLine).toBeDefined();
  return [...(await findRouteLine())!.coordinates];
}

/** Returns a straight path from `start` that ends away from every part of `route`. */
export function buildDetour(route: Coordinate[], start: Coordinate): Coordinate[] {
  const findPasses = createPassSearch(route);
  const ends = [DETOUR_METERS, -DETOUR_METERS].flatMap((meters) => [
    offsetCoordinate(start, meters, 0),
    offsetCoordinate(start, 0, meters),
  ]);
  return [start, ends.find((end) => findPasses(end, 0.6 * DETOUR_METERS).length === 0)!];
}
