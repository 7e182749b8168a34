import { SmartCoercionHandlerPlugin } from '@orpc/json-schema';
import { OpenAPIHandler } from '@orpc/openapi/fetch';
import {
  implement,
  ORPCError,
  type AnyProcedure,
  type AnySchema,
  type ErrorMap,
  type ProcedureContract,
} from '@orpc/server';
import { contract } from '@streetglow/api/contract';

export type FakeApi = ReturnType<typeof createFakeApi>;

/**
 * An in-process server for screen tests. It validates requests and responses against the real contract. Procedures
 * are named as on the client, such as `account.getAccount`, and answer 501 until they have a handler.
 */
export function createFakeApi() {
  const handlers = new Map<string, (input: unknown) => unknown>();
  const calls: { name: string; input: unknown }[] = [];

  function implementProcedure(name: string, procedure: ProcedureContract<AnySchema, AnySchema, ErrorMap>) {
    return implement(procedure).handler(({ input }) => {
      calls.push({ name, input });
      const handler = handlers.get(name);
      if (!handler) throw new ORPCError('NOT_IMPLEMENTED');
      return handler(input);
    });
  }

  const router: Record<string, AnyProcedure> = {};
  for (const [groupName, group] of Object.entries(contract)) {
    for (const [procedureName, procedure] of Object.entries(group)) {
      const name = `${groupName}.${procedureName}`;
      router[name] = implementProcedure(name, procedure);
    }
  }
  const requestHandler = new OpenAPIHandler(router, { plugins: [new SmartCoercionHandlerPlugin()] });

  return {
    setHandler(name: string, handler: (input: unknown) => unknown) {
      handlers.set(name, handler);
    },
    setError(name: string, errorCode: string) {
      handlers.set(name, () => Promise.reject(new ORPCError(errorCode)));
    },
    getInputs: (name: string) => calls.filter((call) => call.name === name).map(({ input }) => input),
    async sendRequest(url: string, init: RequestInit) {
      const { response } = await requestHandler.handle(new Request(url, init));
      return response ?? new Response(null, { status: 404 });
    },
  };
}
