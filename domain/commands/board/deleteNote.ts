import { z } from 'zod';
import { defineCommand } from '@/domain/commands/defineCommand';
import { idSchema } from '@/domain/fields';
import { assertOwner } from '@/domain/permissions';

/** Replies to the note are kept. */
export const deleteNote = defineCommand({
  name: 'deleteNote',
  input: z.object({ note_id: idSchema }),
  async run({ transaction, actor }, { note_id }) {
    const note = await transaction.get('notes', note_id);
    if (!note) return;
    assertOwner(note, actor);
    await transaction.delete('notes', note_id);
  },
});
