import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/common/Button';
import { BottomSheet } from '@/components/common/overlays/BottomSheet';
import { useCommand } from '@/components/session/useCommand';
import { useFormatters } from '@/components/session/useFormatters';
import { updateCustomer } from '@/domain/commands/customers/updateCustomer';
import type { Customer } from '@/domain/documents';
import { NAME_MAX_LENGTH } from '@/domain/fields';
import { createRequiredTextField } from '@/domain/formFields';
import { CustomerNameField } from './CustomerNameField';

const formSchema = z.object({ name: createRequiredTextField(NAME_MAX_LENGTH) });

interface NameCustomerSheetProps {
  customer: Customer;
  isVisible: boolean;
  onClose: () => void;
}

export function NameCustomerSheet({
  customer,
  isVisible,
  onClose,
}: NameCustomerSheetProps): ReactElement {
  const { t } = useTranslation(['inbox', 'common']);
  const { formatPhone } = useFormatters();
  const saveCustomer = useCommand(updateCustomer);
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: '' },
  });
  const submitForm = handleSubmit(async ({ name }) => {
    if (await saveCustomer({ customer_id: customer.id, name, expected: { name: '' } })) onClose();
  });

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      onDismissed={() => reset()}
      isDirty={formState.isDirty}
      title={t('naming.title')}
      subtitle={formatPhone(customer.phone ?? '')}
      footer={<Button label={t('common:actions.save')} onPress={submitForm} />}
    >
      <CustomerNameField
        control={control}
        name="name"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
    </BottomSheet>
  );
}
