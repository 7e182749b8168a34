import { execFile } from 'node:child_process';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/mobile');

// Metro caches under TMPDIR, with the server address inlined. A separate cache keeps that address out of real builds.
const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules/.cache/check-native');

const ENVIRONMENT = {
  ...process.env,
  CI: '1',
  EXPO_NO_DOTENV: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  TMPDIR: CACHE_DIRECTORY,
};

/** Runs an installed Expo executable offline and returns its standard output. */
export async function runExpoCommand(
  executableName: 'expo' | 'expo-modules-autolinking',
  commandArguments: string[],
  projectDirectory = MOBILE_DIRECTORY,
): Promise<string> {
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  const executablePath = path.join(ROOT_DIRECTORY, 'node_modules/.bin', executableName);
  const { stdout } = await promisify(execFile)(executablePath, commandArguments, {
    cwd: projectDirectory,
    env: ENVIRONMENT,
  });
  return stdout;
}
