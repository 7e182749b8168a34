import { sql, type Expression } from 'kysely';
import type { ServerContext } from '../../infrastructure/context.ts';
import { isFriend } from '../access/access-rules.ts';

/** A user's state, and the ids of the friends who may receive it, from one snapshot. */
type FriendDelivery<State> = { state: State; audience: string[] };

/**
 * Planning the access rule takes longer than running it, so each connection prepares the query once.
 * `stateExpression` must have the same SQL text in every call with the same `statementName`.
 */
export async function loadFriendDelivery<State>(
  { database, pool }: ServerContext,
  statementName: string,
  userId: string,
  stateExpression: Expression<State>,
): Promise<FriendDelivery<State>> {
  const query = sql`
    select ${stateExpression} as state, array(
      select friend_id from friendships where user_id = ${userId} and ${isFriend(sql.ref('friendships.friendId'), userId)}
    ) as audience`.compile(database);
  const { rows } = await pool.query<FriendDelivery<State>>({
    name: statementName,
    text: query.sql,
    values: [...query.parameters],
  });
  // A select without a `from` clause returns exactly one row.
  return rows[0]!;
}
