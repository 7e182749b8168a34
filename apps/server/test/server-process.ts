import { spawn } from 'node:child_process';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { expect, onTestFinished } from 'vitest';
import { POLL_OPTIONS } from './database-faults.ts';
import type { TestServer } from './test-server.ts';

export const MAIN_FILE_PATH = path.join(import.meta.dirname, '../src/main.ts');

/** Starts the production entry point on the database, secret and media directory of `server`. */
export async function startServerProcess({ context }: TestServer, role: 'all' | 'api' | 'worker') {
  const childProcess = spawn(process.execPath, [MAIN_FILE_PATH], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      DATABASE_URL: context.databaseUrl,
      SERVER_SECRET: context.settings.secret,
      MEDIA_DIRECTORY: context.settings.mediaDirectory,
      // No test that uses this process sends mail.
      SMTP_URL: 'smtp://127.0.0.1',
      MAIL_FROM: 'hello@streetglow.example',
      CONTACT_EMAIL: 'support@streetglow.example',
      SERVER_ROLE: role,
      PORT: '0',
    },
  });
  const exitCode = new Promise<number | null>((resolve) => childProcess.once('close', resolve));
  const logEntries: { msg?: string; url?: string }[] = [];
  createInterface(childProcess.stdout).on('line', (line) => logEntries.push(JSON.parse(line)));

  async function waitForLogEntry(message: string) {
    await expect.poll(() => logEntries, POLL_OPTIONS).toContainEqual(expect.objectContaining({ msg: message }));
    return logEntries.find(({ msg }) => msg === message)!;
  }

  async function killProcess() {
    childProcess.kill('SIGKILL');
    await exitCode;
  }

  async function beginShutdown() {
    childProcess.kill('SIGTERM');
    await waitForLogEntry('shutting down');
  }

  onTestFinished(killProcess);
  const { url = '' } = await waitForLogEntry('server started');
  return { context, url, exitCode, killProcess, beginShutdown };
}
