import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { VisitProps } from '@/components/schedule/VisitLoader';
import { OUTCOME_APPEARANCES } from '@/components/schedule/outcome/outcomeAppearances';
import { useFormatters } from '@/components/session/useFormatters';
import { useDocument } from '@/components/session/useLocalQuery';
import { getFollowUpTodoId } from '@/domain/visits/followUpTodo';
import { ResultCard } from './ResultCard';

/** The outcome or the cancellation. Renders nothing for a scheduled visit. */
export function VisitResult({ visit }: VisitProps): ReactElement | null {
  const { t } = useTranslation('schedule');
  const { formatDayLabel } = useFormatters();
  const followUpTodo = useDocument('todos', getFollowUpTodoId(visit.id));
  if (visit.status === 'cancelled') {
    return (
      <ResultCard
        icon="close-circle"
        tone="neutral"
        title={t('history.cancelled')}
        subtitle={visit.cancel_reason ?? ''}
      />
    );
  }
  if (!visit.outcome) return null;
  return (
    <ResultCard
      {...OUTCOME_APPEARANCES[visit.outcome]}
      title={t(`outcomes.${visit.outcome}.label`)}
      subtitle={
        followUpTodo?.due && !followUpTodo.done
          ? t('visit.followUpDue', { day: formatDayLabel(followUpTodo.due) })
          : t(`outcomes.${visit.outcome}.description`)
      }
      note={visit.outcome_note}
    />
  );
}
