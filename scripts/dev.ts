/** Starts the server, its worker and the app's dev entry. With --phone they listen on the LAN. */
import { networkInterfaces } from 'node:os';

import { seedAccounts, TEST_LOGINS } from '../dev/seed/seedAccounts';
import { loadEnvironment } from './environment';
import { startProcess, startServer } from './processes';

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  const address = addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
  if (address === undefined) {
    throw new Error('--phone requires a network interface with an IPv4 address');
  }
  return address;
}

async function main(): Promise<void> {
  loadEnvironment();
  const isForPhone = process.argv.includes('--phone');
  const apiPort = process.env.API_PORT || '8000';
  const previewPort = process.env.PREVIEW_PORT || '8081';
  const apiUrl = `http://${isForPhone ? getLanAddress() : 'localhost'}:${apiPort}`;
  const previewUrl = `http://localhost:${previewPort}`;
  if (isForPhone) {
    // Authlib accepts plain HTTP only on loopback.
    process.env.AUTHLIB_INSECURE_TRANSPORT = '1';
  }

  await startServer({
    apiUrl,
    previewUrl,
    serveOptions: ['--reload', '--host', isForPhone ? '0.0.0.0' : '127.0.0.1'],
  });
  startProcess('expo', [
    'start',
    '--dev-client',
    isForPhone ? '--lan' : '--localhost',
    '--port',
    previewPort,
    'dev',
  ]);
  await seedAccounts(apiUrl);

  console.log(
    `\nApp preview  ${previewUrl}\nServer       ${apiUrl}\nMailbox      ${apiUrl}/dev/mailbox`,
  );
  for (const { email, password, description } of TEST_LOGINS) {
    console.log(`Test login   ${email} / ${password} (${description})`);
  }
}

void main();
