import { mkdirSync, openSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { context, stop as stopEsbuild } from 'esbuild';
import { DEV_PROJECT_ID, type DevAddresses } from '@/dev/addresses';
import { getFunctionsBuildOptions } from '@/scripts/bundleFunctions';
import { startProcess, waitForUrl } from './processes';

const WORKER_COUNT = 2;

/** Starts the Auth, Firestore and Functions emulators. The Functions reload when their source changes. */
export async function startEmulators(addresses: DevAddresses): Promise<void> {
  const bundler = await context(
    getFunctionsBuildOptions('dev/functions/index.ts', 'dev/functions/lib/index.js'),
  );
  await bundler.rebuild();
  await bundler.watch();
  // A watching esbuild process outlives its parent.
  process.once('exit', () => void stopEsbuild());

  const logPath = getEmulatorLogPath(addresses);
  mkdirSync(path.dirname(logPath), { recursive: true });
  const logFile = openSync(logPath, 'w');
  const child = startProcess(
    'firebase',
    [
      'emulators:start',
      '--only',
      'auth,firestore,functions',
      '--project',
      DEV_PROJECT_ID,
      '--config',
      writeEmulatorConfig(addresses),
    ],
    {
      stdio: ['ignore', logFile, logFile],
      // The CLI finds a project's running emulators through TMPDIR, so each set has its own.
      env: {
        ...process.env,
        TMPDIR: path.resolve(path.dirname(logPath)),
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      },
    },
  );
  try {
    await waitForUrl(`${addresses.serverUrl}/health`, child);
  } catch (cause) {
    throw new Error(`The Firebase emulators did not start:\n${readFileSync(logPath, 'utf8')}`, {
      cause,
    });
  }
  await startWorkers(addresses);
}

/** The emulator starts a process for each concurrent request, which can outlast the app's timeout. */
async function startWorkers({ serverUrl }: DevAddresses): Promise<void> {
  const urls = [new URL('api', serverUrl).href, `${serverUrl}/health`];
  await Promise.all(
    urls.flatMap((url) =>
      Array.from({ length: WORKER_COUNT }, () => fetch(url, { method: 'OPTIONS' })),
    ),
  );
}

export function getEmulatorLogPath({ portBase }: DevAddresses): string {
  return `.cache/emulators-${portBase}/output.log`;
}

/** The file is at the repository's root, because the CLI refuses paths outside its directory. */
function writeEmulatorConfig({ host, ports, portBase }: DevAddresses): string {
  const configPath = `firebase.dev.${portBase}.json`;
  const config = {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'dev/functions' },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebSocket },
      functions: { host, port: ports.functions },
      hub: { port: ports.hub },
      logging: { port: ports.logging },
      eventarc: { port: ports.eventarc },
      tasks: { port: ports.tasks },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
  writeFileSync(configPath, JSON.stringify(config));
  process.once('exit', () => rmSync(configPath, { force: true }));
  return configPath;
}
