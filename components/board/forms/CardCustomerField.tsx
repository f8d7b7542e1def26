import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField } from '@/components/common/forms/SelectField';
import { CustomerPickerSheet } from '@/components/customers/CustomerPickerSheet';
import { useCustomer } from '@/components/customers/useCustomer';
import { useFormatters } from '@/components/session/useFormatters';
import type { EditCardFormValues } from '@/domain/board/cardForms';

export function CardCustomerField(): ReactElement {
  const { t } = useTranslation('board');
  const { formatCustomerName } = useFormatters();
  const { field } = useController<EditCardFormValues, 'customer_id'>({ name: 'customer_id' });
  const customer = useCustomer(field.value);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  return (
    <>
      <SelectField
        label={t('form.customer')}
        icon="person-outline"
        value={customer && formatCustomerName(customer)}
        placeholder={t('form.chooseCustomer')}
        onPress={() => setIsPickerVisible(true)}
      />
      <CustomerPickerSheet
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        onSelect={({ id }) => field.onChange(id)}
      />
    </>
  );
}
