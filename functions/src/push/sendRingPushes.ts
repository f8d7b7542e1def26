import { setTimeout as sleep } from 'node:timers/promises';
import * as logger from 'firebase-functions/logger';
import type { RingPush } from '@/domain/calls/ringPush';
import type { Device } from '@/domain/documents';
import { SECOND_MS } from '@/domain/time';
import type { Server } from '@/functions/src/core/server';
import { sendPush } from './sendPush';

const RING_PUSH_TIMEOUT_MS = 2 * SECOND_MS;

export interface DeviceRing {
  device: Device;
  payload: RingPush;
}

/** A push that has `timed_out` may still arrive. */
export type RingPushStatus = 'sent' | 'unregistered' | 'failed' | 'timed_out';

/** Sends in parallel, and resolves within the timeout with the status of each ring. Never rejects. */
export function sendRingPushes(server: Server, rings: DeviceRing[]): Promise<RingPushStatus[]> {
  return Promise.all(rings.map((ring) => sendRingPush(server, ring)));
}

async function sendRingPush(
  server: Server,
  { device, payload }: DeviceRing,
): Promise<RingPushStatus> {
  try {
    return await Promise.race([
      sendPush(server, device, { type: 'ring', payload }),
      sleep(RING_PUSH_TIMEOUT_MS, 'timed_out' as const, { ref: false }),
    ]);
  } catch (error) {
    logger.error(`The ring push to device ${device.id} failed`, error);
    return 'failed';
  }
}
