import { readDevAddresses, type DevAddresses } from '@/dev/addresses';
import { TEST_LOGINS, seedDevData } from '@/dev/seed/seedDevData';
import { startBackend } from './backend';
import { getEmulatorLogPath } from './emulators';
import { runMain, startProcess, waitForExitCode, waitForUrl } from './processes';

function printInstructions(addresses: DevAddresses): void {
  const logins = TEST_LOGINS.map(({ email, description }) => `  ${email.padEnd(30)}${description}`);
  console.log(`
Porchline is running. Ctrl-C stops everything.

  Browser preview               ${addresses.previewUrl}
  Customer's phone and mailbox  ${addresses.standInsUrl}
  Development build on a phone  http://${addresses.host}:${addresses.ports.preview}
  Functions log                 ${getEmulatorLogPath(addresses)}

Test logins (the code arrives in the mailbox):
${logins.join('\n')}
`);
}

// Arguments go to `expo start`, as in `npm run dev -- --clear`.
void runMain(async () => {
  const addresses = readDevAddresses();
  const { host, ports, portBase } = addresses;
  console.log('Starting the Firebase emulators, the stand-ins and Metro…');
  const hostOption = host === '127.0.0.1' ? '--localhost' : '--lan';
  const metro = startProcess(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'start',
      'dev',
      '--dev-client',
      '--web',
      hostOption,
      '--port',
      String(ports.preview),
      ...process.argv.slice(2),
    ],
    {
      env: {
        ...process.env,
        EXPO_PUBLIC_DEV_HOST: host,
        EXPO_PUBLIC_DEV_PORT_BASE: String(portBase),
      },
    },
  );
  await seedDevData(await startBackend(addresses));
  await waitForUrl(`${addresses.previewUrl}/status`, metro);
  printInstructions(addresses);
  return waitForExitCode(metro);
});
