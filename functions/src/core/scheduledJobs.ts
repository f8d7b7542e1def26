import * as logger from 'firebase-functions/logger';
import { SECOND_MS } from '@/domain/time';
import { runDueEffects } from './effectRunner';
import type { Server } from './server';

const EFFECT_TIME_BUDGET_MS = 45 * SECOND_MS;

/** Runs every feature's jobs and the effects that are due. One job's failure stops no other. */
export async function runScheduledJobs(server: Server): Promise<void> {
  const jobs = [
    ...server.features.flatMap((feature) => feature.scheduledJobs ?? []),
    drainDueEffects,
  ];
  for (const job of jobs) {
    await job(server).catch((error) => logger.error(`Scheduled job ${job.name} failed`, error));
  }
}

export async function drainDueEffects(server: Server): Promise<void> {
  const deadlineMs = Date.now() + EFFECT_TIME_BUDGET_MS;
  let effectCount: number;
  do {
    effectCount = await runDueEffects(server);
  } while (effectCount > 0 && Date.now() < deadlineMs);
}
