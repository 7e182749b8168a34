import type { ActivityType } from '@streetglow/core/activity';
import { activityTypeSchema, coordinateSchema, defineRoute, type } from '../schema.ts';

export const MIN_LOOP_METERS = 1000;
export const MAX_LOOP_METERS: Record<ActivityType, number> = { run: 42_000, walk: 42_000, ride: 100_000 };

const loopRequestSchema = type({
  start: coordinateSchema,
  type: activityTypeSchema,
  distanceMeters: type.number.atLeast(MIN_LOOP_METERS),
}).narrow(
  (request, context) =>
    request.distanceMeters <= MAX_LOOP_METERS[request.type] ||
    context.reject({
      path: ['distanceMeters'],
      expected: `at most ${MAX_LOOP_METERS[request.type]} for a ${request.type}`,
      actual: String(request.distanceMeters),
    }),
);
export type LoopRequest = typeof loopRequestSchema.infer;

/** `geometry` is an encoded polyline that ends at its start. `popularShare` is a fraction of the length. */
const loopSchema = type({ geometry: 'string', lengthMeters: 'number > 0', popularShare: '0 <= number <= 1' });
export type Loop = typeof loopSchema.infer;

/** `hasStreetData` is false when no streets are imported around the start. */
const loopSuggestionsSchema = type({ hasStreetData: 'boolean', loops: loopSchema.array() });
export type LoopSuggestions = typeof loopSuggestionsSchema.infer;

export const loopsContract = {
  // A POST keeps the start, which is often a home, out of URLs and thus out of proxy logs.
  search: defineRoute('POST', '/loops/search', 'Find up to three loops from a start, best first')
    .input(loopRequestSchema)
    .output(loopSuggestionsSchema),
};
