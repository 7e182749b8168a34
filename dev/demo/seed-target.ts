import { createServer, type Server } from '@streetglow/server/create-server';
import { createFakeDependencies } from '../fakes/server/fake-dependencies.ts';

export type SeedTarget = { databaseUrl: string; mediaDirectory: string };

/** Runs `action` with a production server that neither listens nor runs jobs by itself. */
export async function runWithServer(
  { databaseUrl, mediaDirectory }: SeedTarget,
  action: (server: Server) => Promise<void>,
): Promise<void> {
  const server = await createServer(createFakeDependencies(databaseUrl, { mediaDirectory }));
  try {
    await action(server);
  } finally {
    await server.close();
  }
}
