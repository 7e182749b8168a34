import { MINUTE_MS } from '@streetglow/core/clock';
import { activityTypeSchema, coordinateSchema, defineRoute, idSchema, timestampSchema, type } from '../schema.ts';
import { userSummarySchema } from './profiles.ts';

/** A live location without an update for this long is removed. */
export const LIVE_LOCATION_LIFETIME_MS = 5 * MINUTE_MS;

const liveUpdateSchema = type({
  /** New each time live share is switched on. An ended share can never be updated again. */
  shareId: idSchema,
  activityId: idSchema,
  activityType: activityTypeSchema,
  /** Null is a heartbeat, sent from inside a hidden circle. */
  position: coordinateSchema.or('null'),
  recordedAt: timestampSchema,
});
export type LiveUpdate = typeof liveUpdateSchema.infer;

export const liveLocationSchema = type({
  user: userSummarySchema,
  activityType: activityTypeSchema,
  position: coordinateSchema.or('null'),
  /** A duration, so that it does not depend on the clock of either phone. */
  ageMs: 'number',
});
export type LiveLocation = typeof liveLocationSchema.infer;

export const liveContract = {
  updateShare: defineRoute('PUT', '/live-shares/{shareId}', 'Update the own live location')
    .errors({ GONE: { message: 'live share has ended' }, FORBIDDEN: { message: 'live_share_enabled is false' } })
    .input(liveUpdateSchema),

  endShare: defineRoute('DELETE', '/live-shares/{shareId}', 'End a live share').input(type({ shareId: idSchema })),

  listLocations: defineRoute('GET', '/live-locations', 'List the friends who are sharing').output(
    liveLocationSchema.array(),
  ),
};
