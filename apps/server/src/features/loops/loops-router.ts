import { authenticatedProcedures } from '../../infrastructure/procedures.ts';
import { suggestLoops } from './loop-suggestions.ts';

export const loopsRouter = {
  search: authenticatedProcedures.loops.search.handler(({ context, input, signal }) =>
    suggestLoops(context, context.userId, input, signal),
  ),
};
