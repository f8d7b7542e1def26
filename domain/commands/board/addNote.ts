import { z } from 'zod';
import { defineCommand } from '@/domain/commands/defineCommand';
import { DomainError } from '@/domain/errors';
import { LONG_TEXT_MAX_LENGTH, allowNull, idSchema } from '@/domain/fields';
import { assertSizeAllowed, attachmentListSchema, createMedia } from '@/domain/media/attachments';
import { extractMentionIds } from '@/domain/mentions';

/** The note's id is the command's `client_id`. Tags are read from `body`. */
export const addNote = defineCommand({
  name: 'addNote',
  input: z
    .object({
      card_id: idSchema,
      body: z.string().trim().max(LONG_TEXT_MAX_LENGTH),
      parent_id: allowNull(idSchema),
      attachments: attachmentListSchema,
    })
    .refine(
      (input) => input.body !== '' || input.attachments.length > 0,
      'body and attachments are both empty',
    ),
  getUserText: (input) => input.body,
  getOrderingKey: (input) => input.card_id,
  getAttachments: (input) => input.attachments,
  async run({ transaction, actor, clientId }, { card_id, body, parent_id, attachments }) {
    await transaction.require('cards', card_id);
    // A reply is kept even if its parent was deleted while the command was queued.
    const parent = parent_id ? await transaction.get('notes', parent_id) : null;
    if (parent && parent.card_id !== card_id) {
      throw new DomainError('invalid_input', `parent_id ${parent_id} is not on card ${card_id}`);
    }
    for (const { type, size_bytes } of attachments) assertSizeAllowed(type, size_bytes);
    await transaction.create('notes', clientId, {
      owner_id: actor.id,
      author_id: actor.id,
      card_id,
      body,
      parent_id,
      media: attachments.map((attachment) => createMedia(attachment, actor)),
      mentions: extractMentionIds(body, await transaction.find('users', { is_active: true })),
    });
  },
});
