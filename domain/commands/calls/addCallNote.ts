import { z } from 'zod';
import { addNote } from '@/domain/commands/board/addNote';
import { defineCommand } from '@/domain/commands/defineCommand';
import { DomainError } from '@/domain/errors';
import { LONG_TEXT_MAX_LENGTH, allowNull, idSchema } from '@/domain/fields';
import { assertAssignedToLine } from '@/domain/permissions';

const COMBINED_NOTE_MAX_LENGTH = 4 * LONG_TEXT_MAX_LENGTH;

/** Appends, because each member who takes part in a transferred call can write a note. */
export const addCallNote = defineCommand({
  name: 'addCallNote',
  input: z.object({
    call_id: idSchema,
    /** A card that also gets the note. */
    card_id: allowNull(idSchema),
    note: z.string().trim().min(1).max(LONG_TEXT_MAX_LENGTH),
  }),
  getUserText: (input) => input.note,
  async run(context, input) {
    const { transaction, actor } = context;
    // The call keeps the note even if the card was deleted while the command was queued.
    if (input.card_id && (await transaction.get('cards', input.card_id))) {
      await addNote.run(context, addNote.input.parse({ card_id: input.card_id, body: input.note }));
    }

    const call = await transaction.get('calls', input.call_id);
    // On a weak signal a call can end before its document has reached the phone.
    if (!call) return;
    await assertAssignedToLine(transaction, call.line_id, actor.id);
    const note = call.note ? `${call.note}\n${input.note}` : input.note;
    if (note.length > COMBINED_NOTE_MAX_LENGTH) {
      throw new DomainError(
        'too_long',
        `note would have ${note.length} characters, limit ${COMBINED_NOTE_MAX_LENGTH}`,
      );
    }
    await transaction.update('calls', call.id, { note });
  },
});
