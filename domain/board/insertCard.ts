import type { DocumentTransaction } from '@/domain/DocumentTransaction';
import type { Card, NewFieldsOf, Stage } from '@/domain/documents';
import { recordHistoryEvent } from './recordHistoryEvent';

type NewCard = Omit<NewFieldsOf<'cards'>, 'board_id' | 'stage_id' | 'stage_entered_at'> & {
  id: string;
  stage: Stage;
  /** Null for a generated lead. */
  actorId: string | null;
};

/** Creates the card and its first history event. */
export async function insertCard(
  transaction: DocumentTransaction,
  { id, stage, actorId, ...fields }: NewCard,
): Promise<Card> {
  const card = await transaction.create('cards', id, {
    ...fields,
    board_id: stage.board_id,
    stage_id: stage.id,
    stage_entered_at: transaction.nowMs,
  });
  await recordHistoryEvent(transaction, `${id}_created`, {
    card_id: id,
    actor_id: actorId,
    kind: 'card_created',
    payload: { stage_name: stage.name, source: card.source },
  });
  return card;
}
