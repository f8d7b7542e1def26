import { z } from 'zod';
import { recordHistoryEvent } from '@/domain/board/recordHistoryEvent';
import { createMovePayload, undoableMoveSchema } from '@/domain/board/stageMoves';
import { defineCommand } from '@/domain/commands/defineCommand';
import { DomainError, parseInput } from '@/domain/errors';
import { idSchema } from '@/domain/fields';

/** Restores the stage and the time in stage. `move_id` is the `client_id` of the `moveCard`. */
export const undoCardMove = defineCommand({
  name: 'undoCardMove',
  input: z.object({ move_id: idSchema }),
  async run({ transaction, actor, clientId }, { move_id }) {
    const event = await transaction.require('history_events', move_id);
    if (event.actor_id !== actor.id || !event.card_id) {
      throw new DomainError('not_owner', `Event ${move_id} is not a card move by user ${actor.id}`);
    }
    const move = parseInput(undoableMoveSchema, event.payload);
    const card = await transaction.require('cards', event.card_id);
    if (card.stage_id !== move.to_stage_id) {
      throw new DomainError(
        'card_moved_again',
        `Card ${card.id} has stage_id ${card.stage_id}, expected ${move.to_stage_id}`,
      );
    }
    const currentStage = await transaction.require('stages', card.stage_id);
    const previousStage = await transaction.require('stages', move.from_stage_id);
    await transaction.update('cards', card.id, {
      board_id: previousStage.board_id,
      stage_id: previousStage.id,
      stage_entered_at: move.from_stage_entered_at,
    });
    await recordHistoryEvent(transaction, clientId, {
      card_id: card.id,
      actor_id: actor.id,
      kind: 'stage_move_undone',
      payload: createMovePayload(card, currentStage, previousStage),
    });
  },
});
