import { createHash } from 'node:crypto';
import type { z } from 'zod';
import type { Device } from '@/domain/documents';
import type { registerDevice, unregisterDevice } from '@/domain/requests/push';
import { getDocument, queryDocuments } from '@/functions/src/core/documentReads';
import type { RequestContext } from '@/functions/src/core/requestHandlers';
import { runSystemTransaction, runUserTransaction } from '@/functions/src/core/runTransaction';
import type { Server } from '@/functions/src/core/server';

/** Stores the phone's current tokens, and removes every other device that has one of them. */
export async function saveRegistration(
  { server, actor }: RequestContext,
  { registration_key, ...tokens }: z.output<typeof registerDevice.input>,
): Promise<z.input<typeof registerDevice.output>> {
  const deviceId = getDeviceId(registration_key);
  const device = await runUserTransaction(server, actor, async (transaction) => {
    if (actor.push_token !== tokens.token) {
      await transaction.update('users', actor.id, { push_token: tokens.token });
    }
    const fields = { ...tokens, user_id: actor.id, registered_at: transaction.nowMs };
    return (await transaction.get('devices', deviceId))
      ? transaction.update('devices', deviceId, fields)
      : transaction.create('devices', deviceId, fields);
  });
  await deleteDevicesWithSameToken(server, device);
  return { device_id: deviceId };
}

export async function deleteRegistration(
  server: Server,
  { registration_key }: z.output<typeof unregisterDevice.input>,
): Promise<null> {
  const device = await getDocument(server, 'devices', getDeviceId(registration_key));
  if (device) await deleteDevice(server, device);
  return null;
}

/** A hash, so that knowing a device's id is not enough to unregister it. */
function getDeviceId(registrationKey: string): string {
  return createHash('sha256').update(registrationKey).digest('hex');
}

/** Searches every organisation, because a phone can pass from one company to another. */
async function deleteDevicesWithSameToken(server: Server, device: Device): Promise<void> {
  for (const tokenField of ['token', 'voip_token'] as const) {
    if (!device[tokenField]) continue;
    const matchingDevices = await queryDocuments(server, 'devices', (query) =>
      query.where(tokenField, '==', device[tokenField]),
    );
    for (const matchingDevice of matchingDevices) {
      if (matchingDevice.id !== device.id) await deleteDevice(server, matchingDevice);
    }
  }
}

function deleteDevice(server: Server, { id, org_id }: Device): Promise<void> {
  return runSystemTransaction(server, org_id, async (transaction) => {
    if (await transaction.get('devices', id)) await transaction.delete('devices', id);
  });
}
