import { ORPCError } from '@orpc/server';
import {
  MIN_HANDLE_SEARCH_CHARACTERS,
  normalizeHandleSearch,
  type Profile,
  type UserSummary,
} from '@streetglow/api/contracts/profiles';
import { sql, type RawBuilder } from 'kysely';
import type { ServerContext } from '../../infrastructure/context.ts';
import type { Database } from '../../infrastructure/database.ts';
import { consumeRateLimit, type RateLimit } from '../../infrastructure/rate-limit.ts';
import { canSeeUser, evaluateCondition, isFriend } from '../access/access-rules.ts';
import { selectPresence } from '../presence/presence.ts';

const MAX_SEARCH_RESULT_COUNT = 10;
/** Enough for search-as-you-type, and too few to list the users. */
const SEARCH_RATE_LIMIT: RateLimit = { name: 'handle searches', maxCount: 120, windowSeconds: 600 };

const USER_ID = sql.ref('users.id');

/** For a query on `users`. */
export function selectUserSummary(): RawBuilder<UserSummary> {
  return sql`jsonb_build_object(
    'id', users.id, 'handle', users.handle, 'displayName', users.display_name, 'avatarKey', users.avatar_key)`;
}

/** For a query on `users`. */
export function selectProfile(context: ServerContext, viewerId: string): RawBuilder<Profile> {
  return sql`${selectUserSummary()} || jsonb_build_object(
    'presence', case when ${isFriend(viewerId, USER_ID)} then ${selectPresence(context, USER_ID)} end,
    'relationship', case
      when users.id = ${viewerId} then 'self'
      when ${isFriend(viewerId, USER_ID)} then 'friend'
      when users.id in ${selectIncomingRequestIds(viewerId)} then 'request_received'
      when users.id in ${selectOutgoingRequestIds(viewerId)} then 'request_sent'
      else 'none'
    end)`;
}

export function selectIncomingRequestIds(userId: string): RawBuilder<string> {
  return sql`(select sender_id from friend_requests where recipient_id = ${userId} and not is_cancelled and not is_declined)`;
}

/** Includes declined requests, which their sender must not be able to tell from pending ones. */
export function selectOutgoingRequestIds(userId: string): RawBuilder<string> {
  return sql`(select recipient_id from friend_requests where sender_id = ${userId} and not is_cancelled)`;
}

export async function findProfile(context: ServerContext, viewerId: string, userId: string): Promise<Profile | null> {
  const row = await context.database
    .selectFrom('users')
    .select(selectProfile(context, viewerId).as('profile'))
    .where('id', '=', userId)
    .where(canSeeUser(viewerId, userId))
    .executeTakeFirst();
  return row?.profile ?? null;
}

export async function getProfile(context: ServerContext, viewerId: string, userId: string): Promise<Profile> {
  const profile = await findProfile(context, viewerId, userId);
  if (!profile) throw createUserNotFoundError(userId);
  return profile;
}

export async function searchProfiles(context: ServerContext, viewerId: string, text: string): Promise<Profile[]> {
  const prefix = normalizeHandleSearch(text);
  if (prefix.length < MIN_HANDLE_SEARCH_CHARACTERS) {
    throw new ORPCError('BAD_REQUEST', {
      message: `handle must have at least ${MIN_HANDLE_SEARCH_CHARACTERS} characters, received ${prefix.length}`,
    });
  }
  await consumeRateLimit(context, SEARCH_RATE_LIMIT, viewerId);

  const rows = await context.database
    .selectFrom('users')
    .select(selectProfile(context, viewerId).as('profile'))
    .where('handle', '^@', prefix)
    .where('id', '<>', viewerId)
    .where(canSeeUser(viewerId, USER_ID))
    .orderBy('handle')
    .limit(MAX_SEARCH_RESULT_COUNT)
    .execute();
  return rows.map(({ profile }) => profile);
}

/** Throws NOT_FOUND unless `userId` is another user whom the viewer can see. */
export async function assertCanContactUser(database: Database, viewerId: string, userId: string): Promise<void> {
  const canContact = viewerId !== userId && (await evaluateCondition(database, canSeeUser(viewerId, userId)));
  if (!canContact) throw createUserNotFoundError(userId);
}

function createUserNotFoundError(userId: string): Error {
  return new ORPCError('NOT_FOUND', { message: `user ${userId} not found` });
}
