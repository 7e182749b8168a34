import { updateSettings } from '@streetglow/server/features/account/account-edits';
import { findOrCreateUser, updateProfile } from '@streetglow/server/features/account/users';
import type { ServerContext } from '@streetglow/server/infrastructure/context';
import { DEMO_ACCOUNT } from './demo-constants.ts';

type DemoProfile = { handle: string; displayName: string; email?: string };

const DEMO_EMAIL_DOMAIN = 'demo.example';

/** Creates an onboarded user and returns its id. */
export async function createDemoUser(
  context: ServerContext,
  { handle, displayName, email = `${handle}@${DEMO_EMAIL_DOMAIN}` }: DemoProfile,
): Promise<string> {
  const userId = await findOrCreateUser(context, email);
  await updateProfile(context.database, userId, { handle, displayName });
  await updateSettings(context.database, userId, {
    settings: { hasCompletedOnboarding: true },
    editedAt: context.clock.getTimeMs(),
  });
  return userId;
}

/** Deletes every user of `createDemoUser`, and by cascade their data. */
export async function deleteDemoUsers({ database }: ServerContext): Promise<void> {
  await database
    .deleteFrom('users')
    .where((expression) => expression('email', '=', DEMO_ACCOUNT.email).or('email', 'like', `%@${DEMO_EMAIL_DOMAIN}`))
    .execute();
}
