import { activityTypeSchema, createTextSchema, defineRoute, idSchema, timestampSchema, type } from '../schema.ts';

export const MIN_HANDLE_SEARCH_CHARACTERS = 3;
export const MAX_HANDLE_SEARCH_CHARACTERS = 100;

/** Returns the handle prefix that `text` searches for. */
export function normalizeHandleSearch(text: string): string {
  return text.trim().replace(/^@/, '').toLowerCase();
}

/** What any signed-in user may know of another. */
export const userSummarySchema = type({
  id: idSchema,
  handle: 'string',
  displayName: 'string',
  avatarKey: 'string | null',
});
export type UserSummary = typeof userSummarySchema.infer;

/** For friends only. `isRecording` is true only during live share. */
export const presenceSchema = type({
  isOnline: 'boolean',
  isRecording: 'boolean',
  lastSeenAt: timestampSchema.or('null'),
});
export type Presence = typeof presenceSchema.infer;

export const profileSchema = userSummarySchema.merge({
  /** A declined request stays `request_sent` for its sender. */
  relationship: "'self' | 'friend' | 'request_sent' | 'request_received' | 'none'",
  presence: presenceSchema.or('null'),
});
export type Profile = typeof profileSchema.infer;

/** It has no totals or times: the hidden distance alone would locate a home. */
const sharedTraceSchema = type({
  activityId: idSchema,
  type: activityTypeSchema,
  title: 'string | null',
  /** `YYYY-MM-DD` in the activity's time zone. */
  day: 'string',
  encodedLines: 'string[]',
  visibleMeters: 'number',
});
export type SharedTrace = typeof sharedTraceSchema.infer;

const sharedTracePageSchema = type({ traces: sharedTraceSchema.array(), nextCursor: idSchema.or('null') });
export type SharedTracePage = typeof sharedTracePageSchema.infer;

export const userIdSchema = type({ userId: idSchema });

export const profilesContract = {
  search: defineRoute('GET', '/users', 'Find up to ten users by the start of their handle')
    .input(type({ handle: createTextSchema(MAX_HANDLE_SEARCH_CHARACTERS) }))
    .output(profileSchema.array()),

  getProfile: defineRoute('GET', '/users/{userId}', 'Get a profile').input(userIdSchema).output(profileSchema),

  listTraces: defineRoute('GET', '/users/{userId}/traces', "List a friend's trimmed traces, newest first")
    .input(userIdSchema.merge({ 'cursor?': idSchema }))
    .output(sharedTracePageSchema),
};
