import { readFile } from 'node:fs/promises';
import { initializeApp } from 'firebase-admin/app';
import { parseJson } from '@/functions/src/core/parseJson';
import { createServer } from '@/functions/src/createServer';
import { createDependencies } from '@/functions/src/dependencies';
import { parseSettings } from '@/functions/src/settings';
import { USAGE, parseCommandLine } from './organisation/commandLine';

async function runScript(args: string[]): Promise<string> {
  if (args.length === 0 || args.includes('--help')) return USAGE;
  const { projectId, settingsPath, runCommand } = parseCommandLine(args);
  const settings = parseSettings(parseJson(await readFile(settingsPath, 'utf8'), settingsPath));
  // The Admin SDK reads its credentials, or FIRESTORE_EMULATOR_HOST, from the environment.
  return runCommand(createServer(createDependencies(initializeApp({ projectId }), settings)));
}

runScript(process.argv.slice(2)).then(console.log, (error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
