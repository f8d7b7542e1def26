import { z } from 'zod';
import { defineCommand } from '@/domain/commands/defineCommand';
import { idSchema } from '@/domain/fields';
import { assertOwner } from '@/domain/permissions';

/** The server's write hook deletes the card's notes, to-dos, files and history. */
export const deleteCard = defineCommand({
  name: 'deleteCard',
  input: z.object({ card_id: idSchema }),
  async run({ transaction, actor }, { card_id }) {
    const card = await transaction.get('cards', card_id);
    if (!card) return;
    assertOwner(card, actor);
    await transaction.delete('cards', card_id);
  },
});
