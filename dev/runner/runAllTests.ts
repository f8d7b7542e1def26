import { ensurePreviewServer } from './previewServer';
import { runMain, runProcess } from './processes';
import { configureTestEnvironment, ensureBackend } from './testBackend';

function runScript(scriptName: string): Promise<void> {
  return runProcess('npm', ['run', scriptName]);
}

async function runServerTests(): Promise<void> {
  await runScript('test:rules');
  await runScript('test:functions');
}

// Runs every suite of `npm test` on one set of emulators, and stops at the first that fails.
void runMain(async () => {
  const addresses = configureTestEnvironment();
  await Promise.all([runScript('test:unit'), ensureBackend(addresses)]);
  // The export uses the CPU time that the server tests spend waiting.
  await Promise.all([runServerTests(), ensurePreviewServer(addresses)]);
  await runScript('test:e2e');
  await runScript('test:indexes');
  return 0;
});
