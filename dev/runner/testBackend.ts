import { readDevAddresses, type DevAddresses } from '@/dev/addresses';
import { isResponding } from './processes';

/** Differs from the base of `npm run dev`, so that tests can run beside it. */
const TEST_PORT_BASE = '8200';
/** In a run of a few minutes, the JVM's optimizing compiler costs more CPU time than it saves. */
const EMULATOR_JVM_OPTIONS = '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC';

/** Sets the variables that the emulators and the tests inherit, and returns their addresses. */
export function configureTestEnvironment(): DevAddresses {
  process.env.PORCHLINE_PORT_BASE ??= TEST_PORT_BASE;
  process.env.JAVA_TOOL_OPTIONS = `${process.env.JAVA_TOOL_OPTIONS ?? ''} ${EMULATOR_JVM_OPTIONS}`;
  return readDevAddresses();
}

export async function ensureBackend(addresses: DevAddresses): Promise<void> {
  if (await isResponding(`${addresses.serverUrl}/health`)) return;
  // Loading the server's code takes seconds, and most suites find the backend running.
  const { startBackend } = await import('./backend');
  await startBackend(addresses);
}
