import { setTimeout as sleep } from 'node:timers/promises';
import { GrpcStatus, type DocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import { SECOND_MS } from '@/domain/time';
import { EFFECTS_COLLECTION, EFFECT_TIMEOUT_S, type EffectRecord } from './effects';
import type { Server } from './server';

const MAX_ATTEMPT_COUNT = 8;
const FIRST_RETRY_DELAY_MS = 15 * SECOND_MS;
const MAX_TRIGGER_WAIT_MS = 45 * SECOND_MS;
const BATCH_SIZE = 50;

const conflictErrorSchema = z.object({
  code: z.literal([GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND]),
});

/** Runs an effect for its trigger. A short delay is awaited here; a long one is left to the schedule. */
export async function runNewEffect(
  server: Server,
  effectId: string,
  runAtMs: number,
): Promise<void> {
  const delayMs = runAtMs - server.getNowMs();
  if (delayMs > MAX_TRIGGER_WAIT_MS) return;
  if (delayMs > 0) await sleep(delayMs);
  const snapshot = await server.firestore.collection(EFFECTS_COLLECTION).doc(effectId).get();
  if (snapshot.exists && snapshot.get('run_at') <= runAtMs) await runEffect(server, snapshot);
}

/** Runs a batch of the effects that are due, and returns its size. */
export async function runDueEffects(server: Server): Promise<number> {
  const { docs } = await server.firestore
    .collection(EFFECTS_COLLECTION)
    .where('run_at', '<=', server.getNowMs())
    .limit(BATCH_SIZE)
    .get();
  await Promise.all(docs.map((snapshot) => runEffect(server, snapshot)));
  return docs.length;
}

async function runEffect(server: Server, snapshot: DocumentSnapshot): Promise<void> {
  const reference = snapshot.ref;
  const record = await claimEffect(server, snapshot);
  if (!record) return;
  const { name, org_id: orgId, attempt_count: attemptCount } = record;
  const isLastAttempt = attemptCount >= MAX_ATTEMPT_COUNT;
  try {
    const effect = server.features
      .flatMap((feature) => feature.effects ?? [])
      .find((candidate) => candidate.name === name);
    if (!effect) throw new Error(`Unknown effect name: ${name}`);
    await effect.run(
      { server, orgId, attemptCount, isLastAttempt },
      effect.payload.parse(record.payload),
    );
  } catch (error) {
    logger.error(
      `Effect ${name} (${reference.id}) failed on attempt ${attemptCount} of ${MAX_ATTEMPT_COUNT}`,
      error,
    );
    if (!isLastAttempt) {
      await reference.update({
        run_at: server.getNowMs() + FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1),
      });
      return;
    }
  }
  await reference.delete();
}

/**
 * Moves `run_at` past the Function's timeout, so only a crashed attempt is started again. Returns
 * null if another runner claimed it first. In transactions, the two would wait for each other's lock.
 */
async function claimEffect(
  server: Server,
  snapshot: DocumentSnapshot,
): Promise<EffectRecord | null> {
  const record = snapshot.data() as EffectRecord;
  const claim = {
    run_at: server.getNowMs() + EFFECT_TIMEOUT_S * SECOND_MS,
    attempt_count: record.attempt_count + 1,
  };
  try {
    await snapshot.ref.update(claim, { lastUpdateTime: snapshot.updateTime });
  } catch (error) {
    if (conflictErrorSchema.safeParse(error).success) return null;
    throw error;
  }
  return { ...record, ...claim };
}
