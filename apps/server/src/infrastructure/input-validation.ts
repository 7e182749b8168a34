import { ORPCError } from '@orpc/server';
import { type } from '@streetglow/api/schema';

/** For the plain routes outside the contract: returns a schema's output, or throws its errors as BAD_REQUEST. */
export function requireValidInput<Input>(schemaResult: Input | type.errors): Input {
  if (schemaResult instanceof type.errors) throw new ORPCError('BAD_REQUEST', { message: schemaResult.summary });
  return schemaResult;
}
