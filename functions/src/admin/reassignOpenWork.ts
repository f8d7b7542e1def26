import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { recordHistoryEvent } from '@/domain/board/recordHistoryEvent';
import type { CollectionName, User } from '@/domain/documents';
import { idSchema } from '@/domain/fields';
import { recordVisitEvent } from '@/domain/visits/visitHistory';
import type { ServerTransaction } from '@/functions/src/core/ServerTransaction';
import { getDocument } from '@/functions/src/core/documentReads';
import { defineEffect } from '@/functions/src/core/effects';
import { runUserTransaction } from '@/functions/src/core/runTransaction';

/** Per collection and transaction. */
const BATCH_SIZE = 50;

interface Reassignment {
  transaction: ServerTransaction;
  actor: User;
  user: User;
  successor: User;
}

/** An effect, so that the amount of work can neither delay nor fail the end of access. */
export const reassignOpenWork = defineEffect({
  name: 'reassignOpenWork',
  payload: z.object({ user_id: idSchema, successor_id: idSchema.nullable(), actor_id: idSchema }),
  async run({ server }, { user_id, successor_id, actor_id }) {
    const actor = await getDocument(server, 'users', actor_id);
    if (!actor) return;
    for (const reassignBatch of [reassignVisits, reassignTodos, reassignCards]) {
      let matchCount: number;
      do {
        matchCount = await runUserTransaction(server, actor, async (transaction) => {
          const user = await transaction.require('users', user_id);
          const successor = await findSuccessor(transaction, successor_id);
          if (user.is_active || !successor) return 0;
          return reassignBatch({ transaction, actor, user, successor });
        });
      } while (matchCount > BATCH_SIZE);
    }
  },
});

/** Returns the oldest active admin if `successorId` is null or has been deactivated since. */
async function findSuccessor(
  transaction: ServerTransaction,
  successorId: string | null,
): Promise<User | undefined> {
  const successor = successorId ? await transaction.get('users', successorId) : null;
  if (successor?.is_active) return successor;
  const admins = await transaction.find('users', { role: 'admin', is_active: true });
  return admins.sort((first, second) => first.created_at - second.created_at)[0];
}

// Each function below reassigns one batch, and returns how many documents matched before it.

async function reassignVisits(reassignment: Reassignment): Promise<number> {
  const { transaction, actor, user, successor } = reassignment;
  const visits = removeDuplicates([
    ...(await transaction.find('visits', { assignee_id: user.id, status: 'scheduled' })),
    ...(await transaction.find('visits', { owner_id: user.id, status: 'scheduled' })),
  ]);
  for (const visit of visits.slice(0, BATCH_SIZE)) {
    await replaceUser(reassignment, 'visits', visit);
    if (visit.assignee_id !== user.id) continue;
    await recordVisitEvent(
      { transaction, actor, clientId: randomUUID() },
      visit,
      'visit_reassigned',
      {
        old_assignee_name: user.name,
        assignee_name: successor.name,
      },
    );
  }
  return visits.length;
}

async function reassignTodos(reassignment: Reassignment): Promise<number> {
  const { transaction, user } = reassignment;
  const todos = removeDuplicates([
    ...(await transaction.find('todos', { assignee_id: user.id, done: false })),
    ...(await transaction.find('todos', { owner_id: user.id, done: false })),
  ]);
  for (const todo of todos.slice(0, BATCH_SIZE)) await replaceUser(reassignment, 'todos', todo);
  return todos.length;
}

async function reassignCards({
  transaction,
  actor,
  user,
  successor,
}: Reassignment): Promise<number> {
  const openStages = await transaction.find('stages', { kind: 'open' });
  const cardsByStage = await Promise.all(
    openStages.map(({ id }) => transaction.find('cards', { owner_id: user.id, stage_id: id })),
  );
  const cards = cardsByStage.flat();
  for (const card of cards.slice(0, BATCH_SIZE)) {
    await transaction.update('cards', card.id, { owner_id: successor.id });
    await recordHistoryEvent(transaction, randomUUID(), {
      card_id: card.id,
      actor_id: actor.id,
      kind: 'card_edited',
      payload: { field: 'owner_id', old_value: user.id, new_value: successor.id },
    });
  }
  return cards.length;
}

async function replaceUser(
  { transaction, user, successor }: Reassignment,
  collection: Extract<CollectionName, 'visits' | 'todos'>,
  { id, owner_id, assignee_id }: { id: string; owner_id: string; assignee_id: string },
): Promise<void> {
  await transaction.update(collection, id, {
    owner_id: owner_id === user.id ? successor.id : owner_id,
    assignee_id: assignee_id === user.id ? successor.id : assignee_id,
  });
}

function removeDuplicates<Item extends { id: string }>(items: Item[]): Item[] {
  return [...new Map(items.map((item) => [item.id, item])).values()];
}
