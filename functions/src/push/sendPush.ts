import type { Device } from '@/domain/documents';
import { runSystemTransaction } from '@/functions/src/core/runTransaction';
import type { Server } from '@/functions/src/core/server';
import type { PushMessage } from './pushMessage';

type TokenField = 'token' | 'voip_token';

/** Resolves with false if the device has no valid token, and rejects if the push service fails. */
export async function sendPush(
  server: Server,
  device: Device,
  message: PushMessage,
): Promise<boolean> {
  const tokenField = device.platform === 'ios' && message.type === 'ring' ? 'voip_token' : 'token';
  const token = device[tokenField];
  if (!token) return false;

  const result = await server.pushSender.send({ ...message, device, token });
  if (result.status === 'sent') return true;
  await removeToken(server, device, tokenField, result.sinceMs ?? device.registered_at);
  return false;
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
