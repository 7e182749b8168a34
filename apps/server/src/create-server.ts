import type { FastifyInstance } from 'fastify';
import { registerExportRoutes } from './features/export/export-routes.ts';
import { registerGlowRoutes } from './features/glow/glow-router.ts';
import { registerImportRoutes } from './features/imports/import-routes.ts';
import { registerLegalRoutes } from './features/legal/legal-routes.ts';
import { registerMediaRoutes } from './features/media/media-routes.ts';
import { registerRealtimeRoutes } from './features/realtime/realtime-routes.ts';
import type { ServerContext, ServerDependencies } from './infrastructure/context.ts';
import { createHttpApp, registerRouter } from './infrastructure/http.ts';
import { closeContext, openContext } from './infrastructure/open-context.ts';
import { runDueJobs, startWorker, type Worker } from './infrastructure/worker.ts';
import { jobs } from './jobs.ts';
import { router } from './router.ts';

export type Server = {
  /** The entry point calls `app.listen`. */
  app: FastifyInstance;
  context: ServerContext;
  startWorker(): Promise<void>;
  runDueJobs(): Promise<void>;
  /** Lets running requests and jobs finish, then disconnects. */
  close(): Promise<void>;
};

export async function createServer(dependencies: ServerDependencies): Promise<Server> {
  const context = await openContext(dependencies);
  const app = createHttpApp(context);
  registerGlowRoutes(app, context);
  registerExportRoutes(app, context);
  await registerImportRoutes(app, context);
  await registerLegalRoutes(app, context);
  await registerMediaRoutes(app, context);
  await registerRealtimeRoutes(app, context);
  registerRouter(app, context, router);

  let worker: Worker | undefined;
  return {
    app,
    context,
    async startWorker() {
      worker = await startWorker(context, jobs);
    },
    runDueJobs: () => runDueJobs(context, jobs),
    async close() {
      await Promise.all([app.close(), worker?.stop()]);
      await closeContext(context);
    },
  };
}
