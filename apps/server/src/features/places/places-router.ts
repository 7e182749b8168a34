import { authenticatedProcedures } from '../../infrastructure/procedures.ts';
import { searchPlaces } from './place-search.ts';

export const placesRouter = {
  search: authenticatedProcedures.places.search.handler(({ context, input }) => searchPlaces(context.database, input)),
};
