import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/common/lists/RowGroup';
import { SwitchRow } from '@/components/common/lists/SwitchRow';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { getOutcomeStage } from '@/domain/board/stages';
import type { Visit } from '@/domain/documents';
import type { OutcomeCardMove } from '@/domain/visits/outcomeCardMove';
import { cardDetailsQuery } from '@/services/board/card.queries';
import { BOARD_APPEARANCES } from './stageAppearance';

interface CardMoveOffer {
  /** The switches. Null if the outcome has no matching move. */
  rows: ReactElement | null;
  isLoading: boolean;
  /** For the command's `card_move`; null unless the move is switched on. */
  move: OutcomeCardMove | null;
}

/** Offers the stage move that matches a visit's `outcome`, and onboarding after a win. */
export function useOutcomeCardMove(
  cardId: string | null,
  outcome: Visit['outcome'],
): CardMoveOffer {
  const { t } = useTranslation('board');
  const card = useLocalQuery(cardDetailsQuery, cardId).currentData;
  const [switchValues, setSwitchValues] = useState<Record<string, boolean>>({});

  const stage = card && getOutcomeStage(card.board.stages, card.stage, outcome);
  if (!card || !stage) return { rows: null, isLoading: card === undefined, move: null };

  const moveKey = `${card.id}:${outcome}`;
  const onboardingKey = `${card.id}:onboarding`;
  // A follow-up does not always advance the job, so its move is off until the member chooses it.
  const shouldMove = switchValues[moveKey] ?? stage.kind !== 'open';
  const offersOnboarding = shouldMove && stage.kind === 'won' && card.canStartOnboarding;
  const shouldStartOnboarding = offersOnboarding && (switchValues[onboardingKey] ?? true);
  const move = {
    card_id: card.id,
    stage_id: stage.id,
    from_stage_id: card.stage_id,
    starts_onboarding: shouldStartOnboarding,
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
  return { rows, isLoading: false, move: shouldMove ? move : null };
}
