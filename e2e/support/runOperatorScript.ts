import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { DEV_PROJECT_ID, readDevAddresses } from '@/dev/addresses';
import { createDevSettings } from '@/dev/functions/devSettings';

/** Runs `npm run manage:organisation` on the Firestore emulator, and returns what it prints. */
export async function runOperatorScript(command: string, options: Record<string, string>) {
  const addresses = readDevAddresses();
  const settingsDirectory = await mkdtemp(path.join(tmpdir(), 'porchline-settings-'));
  const settingsPath = path.join(settingsDirectory, 'settings.json');
  await writeFile(settingsPath, JSON.stringify(createDevSettings(addresses)));
  const args = Object.entries({ project: DEV_PROJECT_ID, settings: settingsPath, ...options }).map(
    ([name, value]) => `--${name}=${value}`,
  );
  const env = {
    ...process.env,
    FIRESTORE_EMULATOR_HOST: `${addresses.host}:${addresses.ports.firestore}`,
    METADATA_SERVER_DETECTION: 'none',
  };
  try {
    const { stdout } = await promisify(execFile)(
      'npm',
      ['run', 'manage:organisation', '--', command, ...args],
      { env },
    );
    return stdout;
  } finally {
    await rm(settingsDirectory, { recursive: true });
  }
}
