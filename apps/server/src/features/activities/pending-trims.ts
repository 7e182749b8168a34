import { isDeepStrictEqual } from 'node:util';
import type { TrimAreas } from '@streetglow/core/privacy';
import type { Database } from '../../infrastructure/database.ts';
import { getTrimSettings, type VersionedTrimSettings } from '../account/account-queries.ts';

/** Bounds the cost of a retrim. Beyond it, the oldest of the removed zones are dropped. */
const MAX_PENDING_ZONE_COUNT = 100;

/** Returns the current settings, extended by those that the user removed before every trace was trimmed with them. */
export async function getRetrimSettings(transaction: Database, userId: string): Promise<VersionedTrimSettings> {
  const settings = await getTrimSettings(transaction, userId);
  const { pendingTrim } = await transaction
    .selectFrom('users')
    .select('pendingTrim')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return pendingTrim ? { ...settings, ...mergeTrimAreas(pendingTrim, settings) } : settings;
}

/** Increments `trimVersion`, which withdraws every public trace of the user. */
export async function savePendingTrim(transaction: Database, userId: string): Promise<void> {
  const { zones, hideEnds, endTrimMeters, trimVersion } = await getRetrimSettings(transaction, userId);
  await transaction
    .updateTable('users')
    .set({ trimVersion: trimVersion + 1, pendingTrim: JSON.stringify({ zones, hideEnds, endTrimMeters }) })
    .where('id', '=', userId)
    .execute();
}

/** Does nothing when an edit has followed `completedTrimVersion`. */
export async function clearPendingTrim(
  database: Database,
  userId: string,
  completedTrimVersion: number,
): Promise<void> {
  await database
    .updateTable('users')
    .set({ pendingTrim: null })
    .where('id', '=', userId)
    .where('trimVersion', '=', completedTrimVersion)
    .execute();
}

function mergeTrimAreas(earlier: TrimAreas, later: TrimAreas): TrimAreas {
  const removedZones = earlier.zones.filter((zone) => !later.zones.some((other) => isDeepStrictEqual(zone, other)));
  const areasWithHiddenEnds = [earlier, later].filter((areas) => areas.hideEnds);
  return {
    zones: [...removedZones, ...later.zones].slice(-MAX_PENDING_ZONE_COUNT),
    hideEnds: areasWithHiddenEnds.length > 0,
    endTrimMeters: Math.max(0, ...areasWithHiddenEnds.map((areas) => areas.endTrimMeters)),
  };
}
