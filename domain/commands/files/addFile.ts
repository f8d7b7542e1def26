import { z } from 'zod';
import { attachmentSchema } from '@/domain/collections/media';
import { defineCommand } from '@/domain/commands/defineCommand';
import { allowNull, idSchema } from '@/domain/fields';
import { assertSizeAllowed, createMedia } from '@/domain/media/attachments';

export const addFile = defineCommand({
  name: 'addFile',
  input: z
    .object({
      attachment: attachmentSchema,
      card_id: allowNull(idSchema),
      visit_id: allowNull(idSchema),
    })
    .refine(
      (input) => (input.card_id === null) !== (input.visit_id === null),
      'exactly one of card_id and visit_id must be set',
    ),
  getUserText: (input) => input.attachment.name,
  getAttachments: (input) => [input.attachment],
  async run({ transaction, actor }, { attachment, card_id, visit_id }) {
    assertSizeAllowed(attachment.type, attachment.size_bytes);
    if (card_id) await transaction.require('cards', card_id);
    if (visit_id) await transaction.require('visits', visit_id);
    const { id, ...media } = createMedia(attachment, actor);
    await transaction.create('files', id, { ...media, owner_id: actor.id, card_id, visit_id });
  },
});
