import { skipToken } from '@reduxjs/toolkit/query/react';
import { useEffect, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { FormTextField } from '@/components/common/forms/FormTextField';
import { useWorkspace } from '@/components/session/contexts';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import type { LeadFormValues } from '@/domain/board/cardForms';
import { normalizePhoneNumber } from '@/domain/phone';
import { translateErrorCode } from '@/i18n/lookups';
import { customerByNumberQuery } from '@/services/customers/customers.queries';

/** Name, phone and e-mail. A known number shows its customer, and fills in a blank name. */
export function LeadContactFields(): ReactElement {
  const { t } = useTranslation('board');
  const { country } = useWorkspace().organisation;
  const { control, getValues, setFocus, setValue } = useFormContext<LeadFormValues>();
  const number = normalizePhoneNumber(useWatch({ control, name: 'phone' }), country);
  const knownName = useLocalQuery(customerByNumberQuery, number ?? skipToken).currentData?.name;

  useEffect(() => {
    if (!knownName || getValues('name').trim()) return undefined;
    setValue('name', knownName, { shouldValidate: true });
    // Correcting a mistyped number removes the name that it filled in.
    return () => {
      if (getValues('name') === knownName) setValue('name', '');
    };
  }, [getValues, knownName, setValue]);

  // Autofill would offer the member's own details.
  const fieldProps = {
    control,
    autoComplete: 'off',
    autoCorrect: false,
    formatError: translateErrorCode,
  } as const;
  return (
    <>
      <FormTextField
        {...fieldProps}
        name="name"
        label={t('form.name')}
        icon="person-outline"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('phone')}
      />
      <FormTextField
        {...fieldProps}
        name="phone"
        label={t('form.phone')}
        icon="call-outline"
        inputMode="tel"
      />
      {!!knownName && (
        <Banner
          tone="info"
          icon="link"
          title={t('form.knownCustomer.title', { name: knownName })}
          message={t('form.knownCustomer.message')}
        />
      )}
      <FormTextField
        {...fieldProps}
        name="email"
        label={t('form.email')}
        icon="mail-outline"
        inputMode="email"
        autoCapitalize="none"
      />
    </>
  );
}
