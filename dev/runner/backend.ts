import type { DevAddresses } from '@/dev/addresses';
import { createDevDependencies } from '@/dev/functions/devDependencies';
import { startStandIns } from '@/dev/standIns/startStandIns';
import { runScheduledJobs } from '@/functions/src/core/scheduledJobs';
import type { Server } from '@/functions/src/core/server';
import { createServer } from '@/functions/src/createServer';
import { startEmulators } from './emulators';

const SCHEDULE_INTERVAL_MS = 15_000;

/** Starts the stand-ins, the emulators and the schedule, and returns a server on the same data. */
export async function startBackend(addresses: DevAddresses): Promise<Server> {
  await startStandIns(addresses);
  await startEmulators(addresses);
  const server = createServer(createDevDependencies(addresses));
  setInterval(() => void runScheduledJobs(server), SCHEDULE_INTERVAL_MS);
  return server;
}
