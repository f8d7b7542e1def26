import { z } from 'zod';
import { findDefaultStage } from '@/domain/board/stages';
import { moveCard } from '@/domain/commands/board/moveCard';
import { startOnboarding } from '@/domain/commands/board/startOnboarding';
import type { CommandContext } from '@/domain/commands/defineCommand';

/** Part of the outcome's own command, so a card never moves for an outcome that was refused. */
export const outcomeCardMoveSchema = moveCard.input.extend({ starts_onboarding: z.boolean() });

export type OutcomeCardMove = z.output<typeof outcomeCardMoveSchema>;

/** Returns the `move_id` with which `undoCardMove` reverts the outcome's move. */
export function getOutcomeMoveId(outcomeClientId: string): string {
  return `${outcomeClientId}_move`;
}

/** Leaves out what is no longer possible, so that a deleted card or stage does not lose the outcome. */
export async function applyOutcomeCardMove(
  context: CommandContext,
  move: OutcomeCardMove,
): Promise<void> {
  const { transaction, clientId } = context;
  const card = await transaction.get('cards', move.card_id);
  const stage = await transaction.get('stages', move.stage_id);
  if (!card || stage?.board_id !== card.board_id) return;
  await moveCard.run({ ...context, clientId: getOutcomeMoveId(clientId) }, move);

  if (!move.starts_onboarding || stage.kind !== 'won') return;
  if (!(await findDefaultStage(transaction, 'onboarding'))) return;
  await startOnboarding.run({ ...context, clientId: `${clientId}_onboarding` }, move);
}
