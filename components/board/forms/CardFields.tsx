import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatLeadSource } from '@/components/board/cardText';
import { ChipGroup } from '@/components/common/controls/ChipGroup';
import { FormTextField } from '@/components/common/forms/FormTextField';
import type { CardFieldValues } from '@/domain/board/cardForms';
import type { LeadSource } from '@/domain/board/cardInput';
import { translateErrorCode } from '@/i18n/lookups';

/** Any other source is offered only if the form starts with it. */
const COMMON_SOURCES: LeadSource[] = ['call', 'website', 'referral', 'other'];

/** The fields that New lead and Edit card share. Requires a FormProvider. */
export function CardFields(): ReactElement {
  const { t } = useTranslation('board');
  const { control, formState } = useFormContext<CardFieldValues>();
  const {
    field: { value: source, onChange: setSource },
  } = useController({ control, name: 'source' });
  const initialSource = formState.defaultValues?.source;
  const sources =
    initialSource && !COMMON_SOURCES.includes(initialSource)
      ? [initialSource, ...COMMON_SOURCES]
      : COMMON_SOURCES;
  return (
    <>
      <ChipGroup<LeadSource | null>
        isStretched
        label={t('form.source')}
        options={sources.map((value) => ({ value, label: formatLeadSource(value) }))}
        value={source}
        onChange={(value) => setSource(value === source ? null : value)}
      />
      <FormTextField
        control={control}
        name="description"
        label={t('form.description')}
        multiline
        formatError={translateErrorCode}
      />
      <FormTextField
        control={control}
        name="value_cents"
        label={t('form.value')}
        icon="cash-outline"
        inputMode="decimal"
        formatError={translateErrorCode}
      />
    </>
  );
}
