import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/common/lists/RowGroup';
import { SwitchRow } from '@/components/common/lists/SwitchRow';
import { useCommand } from '@/components/session/useCommand';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { getOnboardingCardId } from '@/domain/board/onboarding';
import { getOutcomeStage } from '@/domain/board/stages';
import { deleteCard } from '@/domain/commands/board/deleteCard';
import { moveCard } from '@/domain/commands/board/moveCard';
import { startOnboarding } from '@/domain/commands/board/startOnboarding';
import { undoCardMove } from '@/domain/commands/board/undoCardMove';
import type { Visit } from '@/domain/documents';
import { cardDetailsQuery } from '@/services/board/card.queries';
import { BOARD_APPEARANCES } from './stageAppearance';

type Undo = () => Promise<void>;

interface OutcomeCardMove {
  /** The switches. Null if the outcome has no matching move. */
  rows: ReactElement | null;
  /** Queues what is switched on. Resolves with a function that undoes it, or null if nothing changed. */
  apply(): Promise<Undo | null>;
}

/** Offers the stage move that matches a visit's `outcome`, and onboarding after a win. */
export function useOutcomeCardMove(
  cardId: string | null,
  outcome: Visit['outcome'],
): OutcomeCardMove {
  const { t } = useTranslation('board');
  const card = useLocalQuery(cardDetailsQuery, cardId).currentData;
  const queueMove = useCommand(moveCard);
  const queueUndo = useCommand(undoCardMove);
  const queueOnboarding = useCommand(startOnboarding);
  const queueDelete = useCommand(deleteCard);
  const [switchValues, setSwitchValues] = useState<Record<string, boolean>>({});

  const stage = card && getOutcomeStage(card.board.stages, card.stage, outcome);
  if (!card || !stage) return { rows: null, apply: async () => null };

  const moveKey = `${card.id}:${outcome}`;
  const onboardingKey = `${card.id}:onboarding`;
  // A follow-up does not always advance the job, so its move is off until the member chooses it.
  const shouldMove = switchValues[moveKey] ?? stage.kind !== 'open';
  const offersOnboarding = shouldMove && stage.kind === 'won' && card.canStartOnboarding;
  const shouldStartOnboarding = offersOnboarding && (switchValues[onboardingKey] ?? true);

  const apply = async (): Promise<Undo | null> => {
    if (!shouldMove) return null;
    const moveId = await queueMove({
      card_id: card.id,
      stage_id: stage.id,
      from_stage_id: card.stage_id,
    });
    if (!moveId) return null;
    const hasStartedOnboarding =
      shouldStartOnboarding && (await queueOnboarding({ card_id: card.id })) !== null;
    return async () => {
      if (hasStartedOnboarding) await queueDelete({ card_id: getOnboardingCardId(card.id) });
      await queueUndo({ move_id: moveId });
    };
  };

  const rows = (
    <RowGroup variant="plain">
      <SwitchRow
        {...BOARD_APPEARANCES.sales}
        title={t('outcome.move', { stage: stage.name })}
        subtitle={card.title}
        isChecked={shouldMove}
        onChange={(isChecked) => setSwitchValues({ ...switchValues, [moveKey]: isChecked })}
      />
      {offersOnboarding && (
        <SwitchRow
          {...BOARD_APPEARANCES.onboarding}
          title={t('onboarding.start')}
          subtitle={t('onboarding.explanation')}
          isChecked={shouldStartOnboarding}
          onChange={(isChecked) => setSwitchValues({ ...switchValues, [onboardingKey]: isChecked })}
        />
      )}
    </RowGroup>
  );
  return { rows, apply };
}
