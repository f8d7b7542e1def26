import type { Device } from '@/domain/documents';
import { runSystemTransaction } from '@/functions/src/core/runTransaction';
import type { Server } from '@/functions/src/core/server';
import type { PushMessage, PushResult } from './pushMessage';

type TokenField = 'token' | 'voip_token';

/** Removes the token if it is unregistered, and rejects if the push service fails. */
export async function sendPush(
  server: Server,
  device: Device,
  message: PushMessage,
): Promise<PushResult['status']> {
  const tokenField = device.platform === 'ios' && message.type === 'ring' ? 'voip_token' : 'token';
  const token = device[tokenField];
  if (!token) return 'unregistered';

  const result = await server.pushSender.send({ ...message, device, token });
  if (result.status === 'unregistered') {
    await removeToken(server, device, tokenField, result.sinceMs ?? device.registered_at);
  }
  return result.status;
}

function removeToken(
  server: Server,
  device: Device,
  tokenField: TokenField,
  unregisteredAtMs: number,
): Promise<void> {
  return runSystemTransaction(server, device.org_id, async (transaction) => {
    const current = await transaction.get('devices', device.id);
    if (!current || current[tokenField] !== device[tokenField]) return;
    if (current.registered_at > unregisteredAtMs) return;
    const updated = await transaction.update('devices', device.id, { [tokenField]: null });
    if (!updated.token && !updated.voip_token) await transaction.delete('devices', device.id);
  });
}
