/** Serves the exported dev entry and the real server on a fresh database. Playwright starts it. */
import { createServer } from 'node:http';

import sirv from 'sirv';

import { runCommand } from '../../scripts/environment';
import { startServer } from '../../scripts/processes';
import { API_URL, PREVIEW_URL } from './urls';

async function main(): Promise<void> {
  const databaseUrl = new URL(String(process.env.DATABASE_URL));
  databaseUrl.pathname += '_e2e';
  process.env.DATABASE_URL = databaseUrl.href;

  await startServer({ apiUrl: API_URL, previewUrl: PREVIEW_URL, prepareOptions: ['--reset'] });
  runCommand('expo', ['export', '--platform', 'web', '--no-minify', '--output-dir', 'dist', 'dev']);
  createServer(sirv('dev/dist', { single: true })).listen(
    Number(new URL(PREVIEW_URL).port),
    '127.0.0.1',
  );
}

void main();
