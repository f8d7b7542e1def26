import { defineWriteHook } from '@/functions/src/core/writeHooks';

export const deleteRevokedDevices = defineWriteHook(
  'users',
  async ({ transaction }, { before, after }) => {
    if (!before) return;
    const isRevoked = !after?.is_active || after.sessions_valid_after > before.sessions_valid_after;
    if (!isRevoked) return;
    for (const device of await transaction.find('devices', { user_id: before.id })) {
      await transaction.delete('devices', device.id);
    }
  },
);

/** `User.push_token` holds the latest registration for as long as a device has that token. */
export const clearRemovedPushToken = defineWriteHook(
  'devices',
  async ({ transaction }, { before, after }) => {
    if (!before?.token || after?.token === before.token) return;
    const user = await transaction.get('users', before.user_id);
    if (user?.push_token !== before.token) return;
    const devices = await transaction.find('devices', { user_id: user.id, token: before.token });
    if (devices.length === 0) await transaction.update('users', user.id, { push_token: null });
  },
);
