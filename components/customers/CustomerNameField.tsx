import type { ComponentProps, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/common/forms/FormTextField';
import { translateErrorCode } from '@/i18n/lookups';

export function CustomerNameField<Values extends FieldValues, Output>(
  props: Omit<ComponentProps<typeof FormTextField<Values, Output>>, 'label'>,
): ReactElement {
  const { t } = useTranslation('customers');
  return (
    <FormTextField
      label={t('form.name')}
      icon="person-outline"
      autoCapitalize="words"
      autoCorrect={false}
      formatError={translateErrorCode}
      {...props}
    />
  );
}
