import { getFirstName } from '@/domain/names';
import {
  getNotificationId,
  type NotificationContent,
} from '@/functions/src/notifications/notifyUsers';
import type { SeedData } from './SeedData';
import type { SampleCompany } from './sampleCompany';

/** Adds the notifications of the sample notes and open to-dos. */
export function addSampleNotifications({ seed, users }: SampleCompany): void {
  const namesById = new Map(Object.values(users).map(({ id, name }) => [id, getFirstName(name)]));

  const notes = seed.list('notes');
  for (const note of notes) {
    const parent = notes.find(({ id }) => id === note.parent_id);
    for (const userId of parent ? [parent.author_id] : note.mentions) {
      addSampleNotification(seed, userId, {
        key: `note:${note.id}`,
        kind: parent ? 'reply' : 'tag',
        target_type: 'card',
        target_id: note.card_id,
        source_id: note.id,
        actor_id: note.author_id,
        title: `${namesById.get(note.author_id)} ${parent ? 'replied to your note' : 'tagged you'}`,
        body: note.body,
        at: note.created_at,
        read: notes.some(
          ({ card_id, author_id, created_at }) =>
            card_id === note.card_id && author_id === userId && created_at > note.created_at,
        ),
      });
    }
  }

  for (const todo of seed.list('todos')) {
    if (todo.done || todo.owner_id === todo.assignee_id) continue;
    addSampleNotification(seed, todo.assignee_id, {
      key: `todo:${todo.id}`,
      kind: 'todo',
      target_type: 'todo',
      target_id: todo.id,
      actor_id: todo.owner_id,
      title: `${namesById.get(todo.owner_id)} gave you a to-do`,
      body: todo.text,
      at: todo.created_at,
      read: true,
    });
  }
}

/** Uses the server's id, so that a later notification with the same key replaces the sample. */
export function addSampleNotification(
  seed: SeedData,
  userId: string,
  { key, ...fields }: NotificationContent & { at: number; read?: boolean },
): void {
  seed.add('notifications', { ...fields, id: getNotificationId(userId, key), user_id: userId });
}
