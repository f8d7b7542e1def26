import { runMain, startProcess, waitForExitCode } from './processes';
import { configureTestEnvironment, ensureBackend } from './testBackend';

// Runs the command in the arguments with the emulators and stand-ins, starting them if necessary.
void runMain(async () => {
  const [command, ...commandArguments] = process.argv.slice(2);
  if (!command) throw new Error('Usage: runWithBackend.ts COMMAND [ARGUMENT...]');
  await ensureBackend(configureTestEnvironment());
  return waitForExitCode(startProcess(command, commandArguments));
});
