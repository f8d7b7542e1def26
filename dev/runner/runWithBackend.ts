import { readDevAddresses } from '@/dev/addresses';
import { startBackend } from './backend';
import { runMain, startProcess, waitForExitCode } from './processes';

/** Differs from the base of `npm run dev`, so that tests can run beside it. */
const TEST_PORT_BASE = '8200';
/** In a run of a few minutes, the JVM's optimizing compiler costs more CPU time than it saves. */
const EMULATOR_JVM_OPTIONS = '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC';

// Runs the command in the arguments with the emulators and stand-ins, starting them if necessary.
void runMain(async () => {
  const [command, ...commandArguments] = process.argv.slice(2);
  if (!command) throw new Error('Usage: runWithBackend.ts COMMAND [ARGUMENT...]');
  process.env.PORCHLINE_PORT_BASE ??= TEST_PORT_BASE;
  process.env.JAVA_TOOL_OPTIONS = `${process.env.JAVA_TOOL_OPTIONS ?? ''} ${EMULATOR_JVM_OPTIONS}`;
  const addresses = readDevAddresses();
  const healthResponse = await fetch(`${addresses.serverUrl}/health`).catch(() => null);
  if (!healthResponse?.ok) await startBackend(addresses);
  return waitForExitCode(startProcess(command, commandArguments));
});
