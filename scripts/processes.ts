import { spawn } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';

import { getPythonPath, runCommand } from './environment';

const STARTUP_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 200;

/** Ties a child process to this one: when either exits, so does the other. */
export function startProcess(command: string, commandArguments: string[]): void {
  const child = spawn(command, commandArguments, { stdio: ['ignore', 'inherit', 'inherit'] });
  child.on('exit', (exitCode) => process.exit(exitCode ?? 1));
  process.on('exit', () => child.kill());
  process.on('SIGINT', () => process.exit());
  process.on('SIGTERM', () => process.exit());
}

async function waitUntilHealthy(apiUrl: string): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (Date.now() < deadline) {
    if (
      await fetch(`${apiUrl}/health`).then(
        ({ ok }) => ok,
        () => false,
      )
    ) {
      return;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`${apiUrl} did not respond within STARTUP_TIMEOUT_MS=${STARTUP_TIMEOUT_MS}`);
}

interface ServerOptions {
  apiUrl: string;
  previewUrl: string;
  prepareOptions?: string[];
  serveOptions?: string[];
}

/** Prepares the database at DATABASE_URL, then starts the server's dev entry and its worker. */
export async function startServer({
  apiUrl,
  previewUrl,
  prepareOptions = [],
  serveOptions = [],
}: ServerOptions): Promise<void> {
  Object.assign(process.env, {
    PUBLIC_URL: apiUrl,
    PREVIEW_URL: previewUrl,
    EXPO_PUBLIC_API_URL: apiUrl,
  });
  runCommand(getPythonPath(), ['-m', 'dev.server', 'prepare', ...prepareOptions]);
  startProcess(getPythonPath(), [
    '-m',
    'dev.server',
    'serve',
    '--port',
    new URL(apiUrl).port,
    ...serveOptions,
  ]);
  startProcess(getPythonPath(), ['-m', 'dev.server', 'worker']);
  await waitUntilHealthy(apiUrl);
}
