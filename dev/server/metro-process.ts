import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { ConfigurationError } from '@streetglow/server/infrastructure/command';

export type MetroProcess = AsyncDisposable & { url: string };

type MetroOptions = {
  projectDirectory: string;
  port: number;
  /** Further arguments of `expo start`. */
  expoArguments: string[];
  environment?: Record<string, string>;
  /** Warnings and errors are always printed. */
  isLogPrinted?: boolean;
};

const READINESS_POLL_INTERVAL_MS = 100;

function isResponding(url: string): Promise<boolean> {
  return fetch(`${url}/status`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Runs `expo start` and resolves once Metro responds. It never outlives `process.exit`. */
export async function startMetro(options: MetroOptions): Promise<MetroProcess> {
  const { projectDirectory, port, expoArguments, environment, isLogPrinted } = options;
  const expoCliPath = createRequire(path.join(projectDirectory, 'package.json')).resolve('expo/bin/cli');
  const child = spawn(process.execPath, [expoCliPath, 'start', '--port', String(port), ...expoArguments], {
    cwd: projectDirectory,
    stdio: ['ignore', isLogPrinted ? 'inherit' : 'ignore', 'inherit'],
    env: {
      ...process.env,
      // Without these three, Expo contacts its servers and downloads React Native DevTools at start.
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      ...environment,
    },
  });
  const exitPromise = once(child, 'exit');
  process.once('exit', () => child.kill());
  const url = `http://localhost:${port}`;

  while (!(await isResponding(url))) {
    const exitReason = child.exitCode ?? child.signalCode;
    if (exitReason !== null) throw new ConfigurationError(`Metro on port ${port} exited with ${exitReason}.`);
    await sleep(READINESS_POLL_INTERVAL_MS);
  }
  return {
    url,
    async [Symbol.asyncDispose]() {
      child.kill();
      await exitPromise;
    },
  };
}
