import { mkdir } from 'node:fs/promises';
import { homedir } from 'node:os';
import path from 'node:path';
import { ConfigurationError, runCommand } from '@streetglow/server/infrastructure/command';
import getPort from 'get-port';
import { oraPromise } from 'ora';
import { DEVELOPMENT_DATABASE_URL, prepareDatabase } from './database.ts';
import { DEMO_ACCOUNT } from './demo/demo-constants.ts';
import { startLiveFriend } from './demo/live-friend.ts';
import { seedDemoData } from './demo/seed-demo-data.ts';
import { createFakeDependencies, type FakeDependencies } from './fakes/server/fake-dependencies.ts';
import { createFakeMailer } from './fakes/server/fake-mailer.ts';
import { parseLanAddress } from './server/command-line.ts';
import { startDevServer } from './server/dev-server.ts';
import { readOrCreateSecret } from './server/development-secret.ts';
import { startMetro, type MetroProcess } from './server/metro-process.ts';
import { buildPreviewBundle, startPreviewMetro } from './server/preview-metro.ts';

const PORTS = { api: 4000, phoneMetro: 8081, preview: 8082 };
/** Every clone uses the same database, so its photos and its secret are stored outside the clone. */
const DATA_DIRECTORY = path.join(homedir(), '.streetglow');
const MEDIA_DIRECTORY = path.join(DATA_DIRECTORY, 'media');

async function checkPortsAreFree(): Promise<void> {
  for (const port of Object.values(PORTS)) {
    if ((await getPort({ port })) !== port)
      throw new ConfigurationError(`Port ${port} is in use: stop the process that listens on it.`);
  }
}

function createDependencies(): FakeDependencies {
  const secret = readOrCreateSecret(path.join(DATA_DIRECTORY, 'secret'));
  return {
    ...createFakeDependencies(DEVELOPMENT_DATABASE_URL, { mediaDirectory: MEDIA_DIRECTORY, secret }),
    mailer: createFakeMailer((mail) => console.log(`Mail to ${mail.to}: ${mail.subject}`)),
  };
}

function startPhoneMetro(lanAddress: string | null): Promise<MetroProcess> {
  const hostname = lanAddress ?? '127.0.0.1';
  return startMetro({
    projectDirectory: path.join(import.meta.dirname, '../apps/mobile'),
    port: PORTS.phoneMetro,
    expoArguments: ['--dev-client', lanAddress ? '--lan' : '--localhost'],
    environment: { EXPO_PUBLIC_API_URL: `http://${hostname}:${PORTS.api}`, REACT_NATIVE_PACKAGER_HOSTNAME: hostname },
    isLogPrinted: true,
  });
}

function printInstructions(hostname: string, previewMetroUrl: string): void {
  console.log(`
Streetglow is running. Press Ctrl-C to stop.

  Browser preview        http://localhost:${PORTS.preview}
  API                    http://${hostname}:${PORTS.api}
  Metro for a phone      http://${hostname}:${PORTS.phoneMetro}
  Metro for the preview  ${previewMetroUrl}

Open the preview and sign in as ${DEMO_ACCOUNT.email}, or with any other address for a new account.
The code appears beside the phone and in this terminal.
`);
}

async function runDevelopmentEnvironment(): Promise<void> {
  const lanAddress = parseLanAddress(process.argv.slice(2));
  await checkPortsAreFree();
  await prepareDatabase(DEVELOPMENT_DATABASE_URL);
  await mkdir(MEDIA_DIRECTORY, { recursive: true });

  // Until the server runs, a signal exits at once. That stops Metro too, and seeding starts again next time.
  let handleSignal = (): void => process.exit();
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => handleSignal());

  await using previewMetro = await startPreviewMetro();
  // Metro rebuilds after an edit, so a bundling error need not stop the servers.
  const bundlePromise = buildPreviewBundle(previewMetro.url).catch(console.error);
  await seedDemoData({ databaseUrl: DEVELOPMENT_DATABASE_URL, mediaDirectory: MEDIA_DIRECTORY });
  await oraPromise(bundlePromise, { text: 'Bundling the preview', discardStdin: false });

  await using _phoneMetro = await startPhoneMetro(lanAddress);
  await using devServer = await startDevServer({
    dependencies: createDependencies(),
    apiHost: lanAddress ? '0.0.0.0' : '127.0.0.1',
    apiPort: PORTS.api,
    previewPort: PORTS.preview,
    metroUrl: previewMetro.url,
    hasBaseMap: true,
  });
  await using _liveFriend = await startLiveFriend(devServer.server.context, devServer.apiUrl);
  printInstructions(lanAddress ?? '127.0.0.1', previewMetro.url);
  await new Promise<void>((resolve) => {
    handleSignal = resolve;
  });
}

await runCommand(runDevelopmentEnvironment);
