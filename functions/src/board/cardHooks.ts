import { defineWriteHook } from '@/functions/src/core/writeHooks';

const CHILD_COLLECTIONS = ['notes', 'todos', 'files'] as const;

/** The media hooks then delete the stored objects. Visits and their history are only unlinked. */
export const cascadeCardDeletion = defineWriteHook(
  'cards',
  async ({ transaction }, { before, after }) => {
    if (!before || after) return;
    const filters = { card_id: before.id };
    for (const collection of CHILD_COLLECTIONS) {
      for (const { id } of await transaction.find(collection, filters)) {
        await transaction.delete(collection, id);
      }
    }
    for (const { id } of await transaction.find('visits', filters)) {
      await transaction.update('visits', id, { card_id: null });
    }
    for (const { id, visit_id } of await transaction.find('history_events', filters)) {
      if (visit_id) await transaction.update('history_events', id, { card_id: null });
      else await transaction.delete('history_events', id);
    }
  },
);
