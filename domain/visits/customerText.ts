import { z } from 'zod';
import type { CommandContext } from '@/domain/commands/defineCommand';
import { allowNull, idSchema, phoneNumberSchema } from '@/domain/fields';
import { isAssignedToLine } from '@/domain/permissions';
import { lastReadMessageIdSchema } from '@/domain/texting/needsReply';
import { MESSAGE_MAX_LENGTH, queueOutboundMessage } from '@/domain/texting/queueOutboundMessage';
import { findSendRestriction } from '@/domain/texting/sendRestriction';

/** Part of the visit's own command, so a customer is never told of a change that was refused. */
export const customerTextSchema = allowNull(
  z.object({
    line_id: idSchema,
    number: phoneNumberSchema,
    body: z.string().trim().min(1).max(MESSAGE_MAX_LENGTH),
    last_read_message_id: lastReadMessageIdSchema,
  }),
);

export type CustomerText = z.output<typeof customerTextSchema>;

/** Leaves out a text that is no longer allowed, so that an opt-out does not lose the change itself. */
export async function queueCustomerText(
  { transaction, actor, clientId }: CommandContext,
  text: CustomerText,
): Promise<void> {
  if (!text || !(await isAssignedToLine(transaction, text.line_id, actor.id))) return;
  if (await findSendRestriction(transaction, text.number)) return;
  await queueOutboundMessage(transaction, {
    ...text,
    id: clientId,
    author: 'user',
    user_id: actor.id,
  });
}
