import { isLineOpen } from '@/domain/calls/businessHours';
import type { Device, PhoneLine } from '@/domain/documents';
import { getDocument, queryDocuments } from '@/functions/src/core/documentReads';
import type { Server } from '@/functions/src/core/server';
import { listUserDevices } from '@/functions/src/push/listUserDevices';

export interface AvailableMembers {
  userIds: string[];
  devices: Device[];
}

/** Returns whom a call to `line` rings now. It reads outside the call's transaction, and in parallel with it. */
export async function findAvailableMembers(
  server: Server,
  line: PhoneLine,
): Promise<AvailableMembers> {
  const [organisation, assignments, silencedPreferences] = await Promise.all([
    getDocument(server, 'organisations', line.org_id),
    queryDocuments(server, 'line_assignments', (query) => query.where('line_id', '==', line.id)),
    queryDocuments(server, 'preferences', (query) =>
      query.where('org_id', '==', line.org_id).where('do_not_disturb', '==', true),
    ),
  ]);
  const isOpen =
    organisation !== null && isLineOpen(line, server.getNowMs(), organisation.timezone);
  const candidateIds = assignments
    .map((assignment) => assignment.user_id)
    .filter((userId) => isOpen || line.on_call_user_ids.includes(userId))
    .filter((userId) => !silencedPreferences.some((preferences) => preferences.user_id === userId));

  // A member who is signed in nowhere can neither answer nor decline, and would keep the caller waiting.
  const devices = await listUserDevices(server, candidateIds);
  return { userIds: [...new Set(devices.map((device) => device.user_id))], devices };
}
