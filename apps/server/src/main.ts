import { SECOND_MS, systemClock } from '@streetglow/core/clock';
import type { Logger } from 'pino';
import { createServer, type Server } from './create-server.ts';
import { readConfiguration, type Configuration } from './environment.ts';
import { createAppleClient } from './infrastructure/apple/apple-client.ts';
import { ConfigurationError, runCommand } from './infrastructure/command.ts';
import type { ServerDependencies } from './infrastructure/context.ts';
import { createLogger } from './infrastructure/logger.ts';
import { createSmtpMailer } from './infrastructure/mailer.ts';
import { checkMediaDirectory } from './infrastructure/media-directory.ts';
import { migrateDatabase } from './infrastructure/migrations.ts';
import { createPushSender } from './infrastructure/push/create-push-sender.ts';

/** Below the 30 s after which Kubernetes sends SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25 * SECOND_MS;

await runCommand(async () => {
  const configuration = readConfiguration(process.env);
  const { role, databaseUrl, settings } = configuration;
  const logger = createLogger(configuration.logLevel);
  // Node's own report prints every property of an error, and those of a database error hold row values.
  process.on('uncaughtException', (error) => {
    logger.fatal({ err: error }, 'uncaught exception');
    process.exit(1);
  });

  const dependencies = createDependencies(configuration, logger);
  await checkMediaDirectory(settings.mediaDirectory);
  await migrateDatabase(databaseUrl, logger);

  const server = await createServer(dependencies);
  try {
    const shutdownSignal = waitForShutdownSignal();
    const url = role === 'worker' ? undefined : await startListening(server, configuration);
    if (role !== 'api') await server.startWorker();
    logger.info({ role, url }, 'server started');

    logger.info({ signal: await shutdownSignal }, 'shutting down');
    scheduleForcedExit(logger);
  } finally {
    await server.close();
  }
});

function createDependencies(configuration: Configuration, logger: Logger): ServerDependencies {
  const { databaseUrl, settings, smtp, apns, fcm, appleSignIn } = configuration;
  return {
    databaseUrl,
    settings,
    clock: systemClock,
    logger,
    mailer: createSmtpMailer(smtp),
    pushSender: createPushSender({ apns, fcm }, logger),
    appleClient: appleSignIn && createAppleClient(appleSignIn, systemClock),
  };
}

function startListening({ app }: Server, { host, port }: Configuration): Promise<string> {
  return app.listen({ host, port }).catch((error: Error) => {
    throw new ConfigurationError(`Cannot listen on ${host}:${port} (${error.message}): change HOST or PORT.`);
  });
}

/** The listeners stay registered, because Ctrl-C under npm delivers SIGINT twice. */
function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

/** Clients repeat an interrupted request, and another worker resumes an interrupted job. */
function scheduleForcedExit(logger: Logger): void {
  setTimeout(() => {
    logger.error(`requests or jobs were still running ${SHUTDOWN_TIMEOUT_MS} ms after the shutdown signal`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
}
