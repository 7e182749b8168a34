import type { Account } from '@streetglow/api/contracts/account';
import type { PrivacyZone, TrimSettings } from '@streetglow/core/privacy';
import type { Database } from '../../infrastructure/database.ts';

export type VersionedTrimSettings = TrimSettings & { trimVersion: number };

export async function getAccount(database: Database, userId: string): Promise<Account> {
  const user = await database
    .selectFrom('users')
    .selectAll()
    .select(({ selectFrom }) =>
      selectFrom('accountEdits')
        .select(({ fn }) => fn.max('editedAt').as('editedAt'))
        .where('userId', '=', userId)
        .as('lastEditedAt'),
    )
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return {
    id: user.id,
    email: user.email,
    handle: user.handle,
    displayName: user.displayName,
    avatarKey: user.avatarKey,
    createdAt: user.createdAt.getTime(),
    settings: {
      hideEnds: user.hideEnds,
      endTrimMeters: user.endTrimMeters,
      defaultPostVisibility: user.defaultPostVisibility,
      unitSystem: user.unitSystem,
      isVoiceEnabled: user.isVoiceEnabled,
      hasCompletedOnboarding: user.hasCompletedOnboarding,
    },
    zones: await listPrivacyZones(database, userId),
    offsetSecret: user.offsetSecret,
    lastEditedAt: user.lastEditedAt?.getTime() ?? 0,
  };
}

export async function getTrimSettings(database: Database, userId: string): Promise<VersionedTrimSettings> {
  const user = await database
    .selectFrom('users')
    .select(['hideEnds', 'endTrimMeters', 'offsetSecret', 'trimVersion'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return { ...user, zones: await listPrivacyZones(database, userId) };
}

export function listPrivacyZones(database: Database, userId: string): Promise<PrivacyZone[]> {
  return database
    .selectFrom('privacyZones')
    .select(['id', 'kind', 'lat', 'lon', 'radiusMeters'])
    .where('userId', '=', userId)
    .orderBy('kind')
    .orderBy('id')
    .execute();
}
