import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Database } from '../../infrastructure/database.ts';

// Every audience rule is one SQL condition here. HTTP, WebSocket, media and push all evaluate these conditions.

/** A literal id, or a column such as `sql.ref('users.id')`. */
export type UserIdOperand = string | Expression<unknown>;

type Condition = RawBuilder<boolean>;

/** The user exists, has chosen a handle, and is neither suspended nor deleted. */
export function isActiveUser(userId: UserIdOperand): Condition {
  return sql`exists (
    select from users as account
    where account.id = ${userId} and account.handle is not null
      and account.suspended_at is null and account.deleted_at is null)`;
}

/** A block in either direction makes a user indistinguishable from one who does not exist. */
export function canSeeUser(viewerId: UserIdOperand, userId: UserIdOperand): Condition {
  return sql`(${isActiveUser(userId)}
    and not exists (select from blocks where blocker_id = ${viewerId} and blocked_id = ${userId})
    and not exists (select from blocks where blocker_id = ${userId} and blocked_id = ${viewerId}))`;
}

/** Presence and live location need exactly this. */
export function isFriend(viewerId: UserIdOperand, userId: UserIdOperand): Condition {
  return sql`(exists (select from friendships as friendship where friendship.user_id = ${viewerId} and friendship.friend_id = ${userId})
    and ${canSeeUser(viewerId, userId)})`;
}

/** For a query that joins `activities`, `public_traces` and the owner as `users`. */
export function canSeeTrace(viewerId: UserIdOperand): Condition {
  return sql`(public_traces.trim_version = users.trim_version
    and (activities.user_id = ${viewerId}
      or (activities.trace_visibility in ('everyone', 'friends') and ${isFriend(viewerId, sql.ref('activities.userId'))})))`;
}

/** For a query on `posts`. */
export function canSeePost(viewerId: UserIdOperand): Condition {
  const authorId = sql.ref('posts.authorId');
  return sql`(posts.author_id = ${viewerId}
    or (posts.location_state <> 'hidden' and case posts.visibility
      when 'everyone' then ${canSeeUser(viewerId, authorId)}
      when 'friends' then ${isFriend(viewerId, authorId)}
      when 'selected' then exists (select from post_audiences where post_id = posts.id and friend_id = ${viewerId})
        and ${isFriend(viewerId, authorId)}
      else false
    end))`;
}

/** For a query on `media`. An unattached upload is for its uploader only. */
export function canSeeMedia(viewerId: UserIdOperand): Condition {
  return sql`(media.uploader_id = ${viewerId}
    or exists (select from posts where posts.photo_key = media.key and ${canSeePost(viewerId)})
    or exists (select from users where users.avatar_key = media.key and ${canSeeUser(viewerId, sql.ref('users.id'))}))`;
}

/** For a query on `threads`. The recipient of a declined request no longer sees it. */
export function canSeeThread(viewerId: UserIdOperand): Condition {
  return sql`((threads.creator_id = ${viewerId} or (threads.recipient_id = ${viewerId} and threads.state <> 'declined'))
    and ${canSeeUser(viewerId, selectOtherMemberId(viewerId))})`;
}

export function selectOtherMemberId(viewerId: UserIdOperand): RawBuilder<string> {
  return sql`case when threads.creator_id = ${viewerId} then threads.recipient_id else threads.creator_id end`;
}

/** Returns those of `userIds` for whom the rule holds now. */
export async function filterViewers(
  database: Database,
  userIds: string[],
  buildCondition: (viewerId: UserIdOperand) => Condition,
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select viewer.id from unnest(${userIds}::uuid[]) as viewer (id)
    where ${buildCondition(sql.ref('viewer.id'))}`.execute(database);
  return rows.map(({ id }) => id);
}

export async function evaluateCondition(database: Database, condition: Condition): Promise<boolean> {
  const { rows } = await sql`select where ${condition}`.execute(database);
  return rows.length > 0;
}
