import { getFirstName } from '@/domain/names';
import { defineWriteHook } from '@/functions/src/core/writeHooks';
import { notifyUsers } from '@/functions/src/notifications/notifyUsers';

/** A member who is both tagged and replied to gets only the tag. */
export const notifyNoteRecipients = defineWriteHook(
  'notes',
  async ({ transaction, actor }, { before, after: note }) => {
    if (before || !note || !actor) return;
    const authorName = getFirstName(actor.name);
    const content = {
      key: `note:${note.id}`,
      target_type: 'card',
      target_id: note.card_id,
      source_id: note.id,
      actor_id: actor.id,
      body: note.body || 'Attachment',
    } as const;
    await notifyUsers(transaction, note.mentions, {
      ...content,
      kind: 'tag',
      title: `${authorName} tagged you`,
    });

    const parent = note.parent_id ? await transaction.get('notes', note.parent_id) : null;
    if (!parent || note.mentions.includes(parent.author_id)) return;
    await notifyUsers(transaction, [parent.author_id], {
      ...content,
      kind: 'reply',
      title: `${authorName} replied to your note`,
    });
  },
);
