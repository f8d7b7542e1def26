import { zodResolver } from '@hookform/resolvers/zod';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useEffect, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { FormTextField } from '@/components/common/forms/FormTextField';
import { BottomSheet } from '@/components/common/overlays/BottomSheet';
import { useWorkspace } from '@/components/session/contexts';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { createQuickCustomerSchema, parseNameOrPhone } from '@/domain/customers/customerForm';
import type { Customer } from '@/domain/documents';
import { normalizePhoneNumber } from '@/domain/phone';
import { translateErrorCode } from '@/i18n/lookups';
import { customerByNumberQuery } from '@/services/customers/customers.queries';
import { CustomerNameField } from './CustomerNameField';
import { useCreateCustomer } from './useCreateCustomer';

interface NewCustomerSheetProps {
  /** Fills in the name or the number. Null hides the sheet. */
  searchText: string | null;
  onClose: () => void;
  onSaved: (customer: Customer) => void;
}

export function NewCustomerSheet({
  searchText,
  onClose,
  onSaved,
}: NewCustomerSheetProps): ReactElement {
  const { t } = useTranslation('customers');
  const { country } = useWorkspace().organisation;
  const createCustomer = useCreateCustomer();
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(createQuickCustomerSchema(country)),
    defaultValues: parseNameOrPhone(''),
  });
  useEffect(() => {
    if (searchText !== null) reset(parseNameOrPhone(searchText));
  }, [reset, searchText]);

  const number = normalizePhoneNumber(useWatch({ control, name: 'phone' }), country);
  const ownerName = useLocalQuery(customerByNumberQuery, number ?? skipToken).currentData?.name;

  const submitForm = handleSubmit(async (fields) => {
    const customer = await createCustomer(fields);
    if (customer) onSaved(customer);
  });

  return (
    <BottomSheet
      isVisible={searchText !== null}
      isDirty={formState.isDirty}
      onClose={onClose}
      title={t('newCustomer')}
      footer={
        <Button
          label={ownerName ? t('picker.useExisting', { name: ownerName }) : t('form.add')}
          isLoading={formState.isSubmitting}
          onPress={() => void submitForm()}
        />
      }
    >
      <CustomerNameField control={control} name="name" />
      <FormTextField
        control={control}
        name="phone"
        label={t('form.phone')}
        icon="call-outline"
        inputMode="tel"
        warning={ownerName && t('picker.numberOwner', { name: ownerName })}
        formatError={translateErrorCode}
      />
    </BottomSheet>
  );
}
