import { coordinateSchema, createTextSchema, defineRoute, type } from '../schema.ts';

export const MAX_PLACE_QUERY_CHARACTERS = 120;

/** `city` is empty far from any city, and equals `name` for a city. */
export const placeSchema = coordinateSchema.merge({
  name: 'string',
  city: 'string',
  country: 'string',
});
export type Place = typeof placeSchema.infer;

/** Results near `lat` and `lon` rank higher. A position rounded to two decimals is precise enough. */
const placeQuerySchema = type({
  q: createTextSchema(MAX_PLACE_QUERY_CHARACTERS),
  limit: '1 <= number.integer <= 20 = 5',
})
  .merge(coordinateSchema.partial())
  .narrow(
    ({ lat, lon }, context) =>
      (lat === undefined) === (lon === undefined) || context.mustBe('a query with both lat and lon, or neither'),
  );
export type PlaceQuery = typeof placeQuerySchema.infer;

export const placesContract = {
  search: defineRoute('GET', '/places', 'Search imported places and the world’s cities')
    .input(placeQuerySchema)
    .output(placeSchema.array()),
};
