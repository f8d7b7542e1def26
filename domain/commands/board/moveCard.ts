import { z } from 'zod';
import { recordHistoryEvent } from '@/domain/board/recordHistoryEvent';
import { createMovePayload } from '@/domain/board/stageMoves';
import { defineCommand } from '@/domain/commands/defineCommand';
import { DomainError } from '@/domain/errors';
import { allowNull, idSchema } from '@/domain/fields';

/**
 * Any member can move any card. Of concurrent moves, the last to reach the server decides the
 * stage, and each is logged. The history event's id is the command's `client_id`.
 */
export const moveCard = defineCommand({
  name: 'moveCard',
  input: z.object({
    card_id: idSchema,
    stage_id: idSchema,
    /** The stage in which the member saw the card. Defaults to its current stage. */
    from_stage_id: allowNull(idSchema),
  }),
  async run({ transaction, actor, clientId }, { card_id, stage_id, from_stage_id }) {
    const card = await transaction.require('cards', card_id);
    const toStage = await transaction.get('stages', stage_id);
    if (toStage?.board_id !== card.board_id) {
      throw new DomainError(
        'stage_unavailable',
        `Stage ${stage_id} is not on board ${card.board_id}`,
      );
    }
    const isInStage = card.stage_id === stage_id;
    if (isInStage && (from_stage_id ?? stage_id) === stage_id) return;

    if (!isInStage) {
      await transaction.update('cards', card_id, { stage_id, stage_entered_at: transaction.nowMs });
    }
    const fromStage = await transaction.require('stages', card.stage_id);
    await recordHistoryEvent(transaction, clientId, {
      card_id,
      actor_id: actor.id,
      kind: 'stage_moved',
      payload: createMovePayload(card, fromStage, toStage),
    });
  },
});
