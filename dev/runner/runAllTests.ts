import type { DevAddresses } from '@/dev/addresses';
import { ensurePreviewServer } from './previewServer';
import { runMain, runProcess } from './processes';
import { configureTestEnvironment, ensureBackend } from './testBackend';

function runScript(scriptName: string): Promise<void> {
  return runProcess('npm', ['run', scriptName]);
}

async function runServerTests(addresses: DevAddresses): Promise<void> {
  await ensureBackend(addresses);
  await runScript('test:rules');
  await runScript('test:functions');
}

// Runs every suite of `npm test` on one set of emulators, and stops at the first that fails.
void runMain(async () => {
  await runScript('test:unit');
  const addresses = configureTestEnvironment();
  // The export uses the CPU time that the server tests spend waiting.
  await Promise.all([runServerTests(addresses), ensurePreviewServer(addresses)]);
  await runScript('test:e2e');
  await runScript('test:indexes');
  return 0;
});
