import { randomUUID } from 'node:crypto';
import type { z } from 'zod';
import { RING_TIMEOUT_MS } from '@/domain/calls/callPhases';
import type { RingPush } from '@/domain/calls/ringPush';
import { DomainError } from '@/domain/errors';
import { TEST_RING_DELAY_S, requestTestRing } from '@/domain/requests/calls';
import { HOUR_MS, SECOND_MS } from '@/domain/time';
import { getDocument } from '@/functions/src/core/documentReads';
import { defineEffect } from '@/functions/src/core/effects';
import { consumeRateLimit } from '@/functions/src/core/rateLimit';
import type { RequestContext } from '@/functions/src/core/requestHandlers';
import { runUserTransaction } from '@/functions/src/core/runTransaction';
import { sendRingPushes } from '@/functions/src/push/sendRingPushes';

const TEST_RING_LIMIT = { name: 'test_ring', maxCount: 20, windowMs: HOUR_MS };

export const sendTestRing = defineEffect({
  name: 'sendTestRing',
  payload: requestTestRing.input,
  async run({ server }, { device_id: deviceId }) {
    const device = await getDocument(server, 'devices', deviceId);
    if (!device) return;
    const payload: RingPush = {
      type: 'test_ring',
      ring_attempt_id: randomUUID(),
      user_id: device.user_id,
      caller_name: 'Porchline test call',
      line_label: 'Test',
      call_id: '',
      call_token: '',
      caller_number: '',
      customer_id: '',
      line_id: '',
      line_number: '',
      transferred_by: '',
      ring_timeout_s: String(RING_TIMEOUT_MS / SECOND_MS),
      expires_at: String(server.getNowMs() + RING_TIMEOUT_MS),
    };
    await sendRingPushes(server, [{ device, payload }]);
  },
});

export async function scheduleTestRing(
  { server, actor }: RequestContext,
  input: z.output<typeof requestTestRing.input>,
): Promise<null> {
  await consumeRateLimit(server, TEST_RING_LIMIT, actor.id);
  await runUserTransaction(server, actor, async (transaction) => {
    const device = await transaction.get('devices', input.device_id);
    if (device?.user_id !== actor.id) {
      throw new DomainError(
        'device_cannot_ring',
        `Device ${input.device_id} is not registered to user ${actor.id}`,
      );
    }
    transaction.recordEffect(sendTestRing, input, TEST_RING_DELAY_S * SECOND_MS);
  });
  return null;
}
