import { z } from 'zod';
import { defineCommand } from '@/domain/commands/defineCommand';
import { idSchema, phoneNumberSchema } from '@/domain/fields';
import { attachmentListSchema, createMedia } from '@/domain/media/attachments';
import { assertAssignedToLine } from '@/domain/permissions';
import { lastReadMessageIdSchema } from '@/domain/texting/needsReply';
import { MESSAGE_MAX_LENGTH, queueOutboundMessage } from '@/domain/texting/queueOutboundMessage';
import { MINUTE_MS } from '@/domain/time';

const TIME_SENSITIVE_TIMEOUT_MS = 15 * MINUTE_MS;

export const sendMessage = defineCommand({
  name: 'sendMessage',
  input: z
    .object({
      line_id: idSchema,
      number: phoneNumberSchema,
      body: z.string().trim().max(MESSAGE_MAX_LENGTH),
      attachments: attachmentListSchema,
      /** For texts such as "On my way", which are wrong if they arrive much later. */
      is_time_sensitive: z.boolean().default(false),
      last_read_message_id: lastReadMessageIdSchema,
    })
    .refine(
      (input) => input.body !== '' || input.attachments.length > 0,
      'body and attachments are both empty',
    ),
  isSkippedOnFailure: true,
  getUserText: (input) => input.body,
  getAttachments: (input) => input.attachments,
  getConfirmationTimeoutMs: (input) => (input.is_time_sensitive ? TIME_SENSITIVE_TIMEOUT_MS : null),
  async run({ transaction, actor, clientId }, input) {
    await assertAssignedToLine(transaction, input.line_id, actor.id);
    await queueOutboundMessage(transaction, {
      id: clientId,
      line_id: input.line_id,
      number: input.number,
      author: 'user',
      user_id: actor.id,
      body: input.body,
      media: input.attachments.map((attachment) => createMedia(attachment, actor)),
      last_read_message_id: input.last_read_message_id,
    });
  },
});
