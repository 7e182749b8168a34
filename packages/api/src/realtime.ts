import { SECOND_MS } from '@streetglow/core/clock';
import { liveLocationSchema } from './contracts/live.ts';
import { messageSchema } from './contracts/messages.ts';
import { presenceSchema } from './contracts/profiles.ts';
import { countSchema, idSchema, timestampSchema, type } from './schema.ts';

export const REALTIME_PATH = '/realtime';

/** Below the 60 s idle timeout of common proxies. */
export const HEARTBEAT_INTERVAL_MS = 25 * SECOND_MS;

export const CLOSE_CODES = { reconnect: 4000, badMessage: 4400, unauthorized: 4401, tooManyMessages: 4429 };

/** `presence`, `thread:{threadId}` or `live:{friendId}`. */
const channelSchema = type('string').matching(
  /^(?:presence|(?:thread|live):[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})$/,
);

/** The first message must be `authenticate`. The token is not in the URL, because proxies log URLs. */
export const clientMessageSchema = type.or(
  { type: "'authenticate'", sessionToken: 'string' },
  { type: "'join' | 'leave'", channel: channelSchema },
);
export type ClientMessage = typeof clientMessageSchema.infer;

export const serverMessageSchema = type.or(
  { type: "'ready' | 'heartbeat'" },
  { type: "'joined' | 'refused'", channel: 'string' },
  // These two need no channel. They tell a user to fetch their own lists again.
  { type: "'relationshipChanged'", userId: idSchema },
  { type: "'threadChanged'", threadId: idSchema },
  { type: "'message'", message: messageSchema },
  {
    type: "'messagesRead'",
    threadId: idSchema,
    readerId: idSchema,
    sequenceNumber: countSchema,
    readAt: timestampSchema,
  },
  { type: "'presence'", userId: idSchema, presence: presenceSchema },
  { type: "'liveLocation'", userId: idSchema, location: liveLocationSchema.or('null') },
);
export type ServerMessage = typeof serverMessageSchema.infer;
