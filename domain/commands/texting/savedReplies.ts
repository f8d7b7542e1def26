import { z } from 'zod';
import { defineCommand } from '@/domain/commands/defineCommand';
import { DomainError } from '@/domain/errors';
import { idSchema } from '@/domain/fields';
import { assertAdmin } from '@/domain/permissions';
import { MAX_SAVED_REPLY_COUNT, savedReplySchema } from '@/domain/texting/savedReplies';

/** Replaces the saved reply with `reply_id`, or adds it. */
export const saveReply = defineCommand({
  name: 'saveReply',
  input: savedReplySchema.extend({ reply_id: idSchema }),
  getUserText: (input) => input.body,
  async run({ transaction, actor }, { reply_id: id, title, body }) {
    assertAdmin(actor);
    const organisation = await transaction.require('organisations', transaction.orgId);
    const repliesById = new Map(organisation.saved_replies.map((reply) => [reply.id, reply]));
    repliesById.set(id, { id, title, body });
    if (repliesById.size > MAX_SAVED_REPLY_COUNT) {
      throw new DomainError(
        'too_many_saved_replies',
        `saved_replies holds at most ${MAX_SAVED_REPLY_COUNT} entries`,
      );
    }
    await transaction.update('organisations', organisation.id, {
      saved_replies: [...repliesById.values()],
    });
  },
});

export const deleteReply = defineCommand({
  name: 'deleteReply',
  input: z.object({ reply_id: idSchema }),
  async run({ transaction, actor }, input) {
    assertAdmin(actor);
    const organisation = await transaction.require('organisations', transaction.orgId);
    await transaction.update('organisations', organisation.id, {
      saved_replies: organisation.saved_replies.filter(({ id }) => id !== input.reply_id),
    });
  },
});
