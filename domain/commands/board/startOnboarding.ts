import { z } from 'zod';
import { insertCard } from '@/domain/board/insertCard';
import { getOnboardingCardId } from '@/domain/board/onboarding';
import { recordHistoryEvent } from '@/domain/board/recordHistoryEvent';
import { findDefaultStage } from '@/domain/board/stages';
import { defineCommand } from '@/domain/commands/defineCommand';
import { DomainError } from '@/domain/errors';
import { idSchema } from '@/domain/fields';

/** Creates the onboarding card of a won sales card, unless it has one. */
export const startOnboarding = defineCommand({
  name: 'startOnboarding',
  input: z.object({ card_id: idSchema }),
  async run({ transaction, actor, clientId }, { card_id }) {
    const card = await transaction.require('cards', card_id);
    const onboardingCardId = getOnboardingCardId(card_id);
    if (await transaction.get('cards', onboardingCardId)) return;

    const board = await transaction.require('boards', card.board_id);
    const stage = await transaction.require('stages', card.stage_id);
    if (board.kind !== 'sales' || stage.kind !== 'won') {
      throw new DomainError('card_not_won', `Card ${card_id} is not in a won sales stage`);
    }
    const onboardingStage = await findDefaultStage(transaction, 'onboarding');
    if (!onboardingStage) {
      throw new DomainError('board_unavailable', 'No onboarding board has an open stage');
    }
    await insertCard(transaction, {
      id: onboardingCardId,
      stage: onboardingStage,
      actorId: actor.id,
      owner_id: actor.id,
      customer_id: card.customer_id,
      title: card.title,
      description: card.description,
      value_cents: card.value_cents,
    });
    await recordHistoryEvent(transaction, clientId, {
      card_id,
      actor_id: actor.id,
      kind: 'onboarding_started',
    });
  },
});
