import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');

const ENV_FILE_PATH = path.join(PROJECT_DIRECTORY, '.env');
const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');

/** Loads `.env` and sets the variables that child processes need. Existing variables win. */
export function loadEnvironment(): void {
  if (existsSync(ENV_FILE_PATH)) {
    process.loadEnvFile(ENV_FILE_PATH);
  }
  process.env.DATABASE_URL ||= 'postgresql:///firnline';
  process.env.PYTHONPATH = [SERVER_DIRECTORY, PROJECT_DIRECTORY].join(path.delimiter);
  process.env.EXPO_NO_TELEMETRY = '1';
}

/** Exits with instructions when the virtual environment is missing. */
export function getPythonPath(): string {
  if (!existsSync(PYTHON_PATH)) {
    console.error(
      'server/.venv is missing. Run: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.lock',
    );
    process.exit(1);
  }
  return PYTHON_PATH;
}

/** Exits with the status of `command` when it fails. */
export function runCommand(command: string, commandArguments: string[]): void {
  const { status, error } = spawnSync(command, commandArguments, { stdio: 'inherit' });
  if (error) {
    throw error;
  }
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}
