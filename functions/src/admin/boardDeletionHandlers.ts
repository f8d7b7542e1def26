import { randomUUID } from 'node:crypto';
import { isLastOpenStage, isLastSalesBoard } from '@/domain/admin/deletionRules';
import { recordHistoryEvent } from '@/domain/board/recordHistoryEvent';
import { createMovePayload } from '@/domain/board/stageMoves';
import type { Card, Stage } from '@/domain/documents';
import { DomainError } from '@/domain/errors';
import { deleteBoard, deleteStage } from '@/domain/requests/admin';
import { handleRequest, type RequestContext } from '@/functions/src/core/requestHandlers';
import { runAdminTransaction, type AdminContext } from './adminTransaction';

export const CARD_BATCH_SIZE = 250;

export const boardDeletionHandlers = [
  handleRequest(deleteStage, (requestContext, { stage_id, destination_stage_id }) =>
    repeatUntilDeleted(requestContext, async (context) => {
      const { transaction } = context;
      const stage = await transaction.require('stages', stage_id);
      if (isLastOpenStage(stage, await transaction.find('stages', { board_id: stage.board_id }))) {
        throw new DomainError(
          'last_open_stage',
          `Stage ${stage_id} is its board's only open stage`,
        );
      }
      return tryDeleteStages(context, [stage], destination_stage_id);
    }),
  ),

  handleRequest(deleteBoard, (requestContext, { board_id, destination_stage_id }) =>
    repeatUntilDeleted(requestContext, async (context) => {
      const { transaction } = context;
      const board = await transaction.require('boards', board_id);
      if (isLastSalesBoard(board, await transaction.find('boards', {}))) {
        throw new DomainError('last_sales_board', `Board ${board_id} is the only sales board`);
      }
      const stages = await transaction.find('stages', { board_id });
      const isDeleted = await tryDeleteStages(context, stages, destination_stage_id);
      if (isDeleted) await transaction.delete('boards', board_id);
      return isDeleted;
    }),
  ),
];

async function repeatUntilDeleted(
  context: RequestContext,
  tryDelete: (context: AdminContext) => Promise<boolean>,
): Promise<null> {
  let isDeleted = false;
  while (!isDeleted) isDeleted = await runAdminTransaction(context, tryDelete);
  return null;
}

/**
 * Moves one batch of the cards in `stages`, and returns false if more remain. The transaction that
 * moves the last batch deletes `stages`, so no card is ever left without a stage.
 */
async function tryDeleteStages(
  context: AdminContext,
  stages: Stage[],
  destinationId: string | null,
): Promise<boolean> {
  const { transaction } = context;
  const stageIds = stages.map(({ id }) => id);
  const cards = (
    await Promise.all(stageIds.map((stage_id) => transaction.find('cards', { stage_id })))
  ).flat();
  if (cards.length > 0) {
    const destination = destinationId ? await transaction.get('stages', destinationId) : null;
    if (!destination || stageIds.includes(destination.id)) {
      throw new DomainError(
        'destination_stage_required',
        `destination_stage_id must name a remaining stage for ${cards.length} cards, got ${destinationId}`,
      );
    }
    await Promise.all(
      cards.slice(0, CARD_BATCH_SIZE).map((card) => relocateCard(context, card, destination)),
    );
  }
  if (cards.length > CARD_BATCH_SIZE) return false;
  for (const stageId of stageIds) await transaction.delete('stages', stageId);
  return true;
}

async function relocateCard(
  { transaction, actor }: AdminContext,
  card: Card,
  destination: Stage,
): Promise<void> {
  const source = await transaction.require('stages', card.stage_id);
  await transaction.update('cards', card.id, {
    board_id: destination.board_id,
    stage_id: destination.id,
    stage_entered_at: transaction.nowMs,
  });
  await recordHistoryEvent(transaction, randomUUID(), {
    card_id: card.id,
    actor_id: actor.id,
    kind: 'stage_moved',
    payload: createMovePayload(card, source, destination),
  });
}
