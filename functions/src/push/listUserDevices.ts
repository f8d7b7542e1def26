import type { Device } from '@/domain/documents';
import { getDocument, queryDocuments } from '@/functions/src/core/documentReads';
import type { Server } from '@/functions/src/core/server';

/** Returns the devices that may receive pushes: none of a deactivated user or a revoked sign-in. */
export async function listUserDevices(server: Server, userIds: string[]): Promise<Device[]> {
  const deviceLists = await Promise.all(userIds.map((userId) => listDevices(server, userId)));
  return deviceLists.flat();
}

async function listDevices(server: Server, userId: string): Promise<Device[]> {
  const [user, devices] = await Promise.all([
    getDocument(server, 'users', userId),
    queryDocuments(server, 'devices', (query) => query.where('user_id', '==', userId)),
  ]);
  if (!user?.is_active) return [];
  return devices.filter((device) => device.registered_at >= user.sessions_valid_after);
}
