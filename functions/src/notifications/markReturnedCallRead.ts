import { defineWriteHook } from '@/functions/src/core/writeHooks';

/** Once one member has returned a missed call, it needs nobody else's attention. */
export const markReturnedCallRead = defineWriteHook(
  'calls',
  async ({ transaction }, { before, after }) => {
    if (!after?.returned_at || before?.returned_at) return;
    for (const { id } of await transaction.find('notifications', {
      target_id: after.id,
      read: false,
    })) {
      await transaction.update('notifications', id, { read: true });
    }
  },
);
