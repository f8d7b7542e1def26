import type { z } from 'zod';
import type { Server } from './server';

export const EFFECTS_COLLECTION = 'effects';
export const EFFECT_TIMEOUT_S = 120;

export interface EffectContext {
  server: Server;
  orgId: string;
  /** 1 on the first attempt. */
  attemptCount: number;
  /** A failure now is final, so the effect should tell the user instead of throwing. */
  isLastAttempt: boolean;
}

/** Work outside Firestore. It runs at least once after its transaction commits, and again if it throws. */
export interface Effect<Payload extends z.ZodType = z.ZodType> {
  name: string;
  payload: Payload;
  run(context: EffectContext, payload: z.output<Payload>): Promise<void>;
}

export interface EffectRecord {
  name: string;
  org_id: string;
  payload: unknown;
  run_at: number;
  attempt_count: number;
}

export function defineEffect<Payload extends z.ZodType>(effect: Effect<Payload>): Effect<Payload> {
  return effect;
}
