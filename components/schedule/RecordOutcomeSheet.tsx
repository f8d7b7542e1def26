import { skipToken } from '@reduxjs/toolkit/query/react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { TextField } from '@/components/common/forms/TextField';
import { SwitchRow } from '@/components/common/lists/SwitchRow';
import { BottomSheet } from '@/components/common/overlays/BottomSheet';
import { ErrorState } from '@/components/common/states/ErrorState';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { LONG_TEXT_MAX_LENGTH } from '@/domain/fields';
import { joinDetails } from '@/i18n/joinDetails';
import { visitQuery } from '@/services/schedule/visits.queries';
import { FollowUpField } from './outcome/FollowUpField';
import { OutcomeTiles } from './outcome/OutcomeTiles';
import { useOutcomeForm } from './outcome/useOutcomeForm';
import { useVisitFormatters } from './useVisitFormatters';

interface RecordOutcomeSheetProps {
  /** Null hides the sheet. */
  visitId: string | null;
  onClose: () => void;
}

/** Records a visit's outcome, or corrects the one that it has. */
export function RecordOutcomeSheet({ visitId, onClose }: RecordOutcomeSheetProps): ReactElement {
  const { t } = useTranslation('schedule');
  const { formatVisitCustomer, formatVisitDayAndTime } = useVisitFormatters();
  const { currentData: visit, isError, refetch } = useLocalQuery(visitQuery, visitId ?? skipToken);
  const form = useOutcomeForm(visitId, visit ?? null, onClose);

  function getWarning(): string | undefined {
    if (visit === null) return t('visit.missingTitle');
    if (visit?.status === 'cancelled') return t('outcome.cancelledWarning');
    if (!visit?.outcome) return undefined;
    const isChanged =
      form.outcome !== visit.outcome || form.note.trim() !== (visit.outcome_note ?? '');
    const outcome = t(`outcomes.${visit.outcome}.label`);
    return isChanged ? t('outcome.replaceWarning', { outcome }) : undefined;
  }

  return (
    <BottomSheet
      isVisible={visitId !== null}
      title={t('outcome.title')}
      subtitle={
        visit ? joinDetails(formatVisitCustomer(visit), formatVisitDayAndTime(visit)) : undefined
      }
      onClose={form.closeForm}
      footer={
        <Button label={t('outcome.save')} isDisabled={!form.canSave} onPress={form.saveOutcome} />
      }
    >
      {isError && <ErrorState isCompact onRetry={refetch} />}
      <OutcomeTiles
        outcome={form.outcome}
        error={form.isOutcomeMissing ? t('errors.outcome_required') : undefined}
        warning={getWarning()}
        onChange={(outcome) => form.editForm({ outcome })}
      />
      {form.outcome === 'follow_up' && (
        <FollowUpField
          day={form.followUpDay}
          onChange={(followUpDay) => form.editForm({ followUpDay })}
        />
      )}
      <TextField
        multiline
        label={t('outcome.note')}
        placeholder={t('outcome.notePlaceholder')}
        value={form.note}
        maxLength={LONG_TEXT_MAX_LENGTH}
        onChangeText={form.setNote}
      />
      {form.outcome === 'no_show' && (
        <SwitchRow
          variant="plain"
          icon="calendar"
          title={t('outcome.rebook')}
          subtitle={t('outcome.rebookDetail')}
          isChecked={form.shouldRebook}
          onChange={(shouldRebook) => form.editForm({ shouldRebook })}
        />
      )}
      {form.cardMoveRows}
      {form.reviewRequestRow}
    </BottomSheet>
  );
}
