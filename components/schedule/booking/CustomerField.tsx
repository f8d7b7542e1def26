import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/common/Avatar';
import { SelectField } from '@/components/common/forms/SelectField';
import { CustomerPickerSheet } from '@/components/customers/CustomerPickerSheet';
import { useFormatters } from '@/components/session/useFormatters';
import type { Customer } from '@/domain/documents';

interface CustomerFieldProps {
  customer: Customer | null;
  error?: string;
  onChange: (customer: Customer) => void;
}

export function CustomerField({ customer, error, onChange }: CustomerFieldProps): ReactElement {
  const { t } = useTranslation('schedule');
  const { formatCustomerName, formatPhone } = useFormatters();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <SelectField
        label={t('booking.customer')}
        placeholder={t('booking.customerPlaceholder')}
        value={customer && formatCustomerName(customer)}
        detail={customer?.name && customer.phone ? formatPhone(customer.phone) : undefined}
        icon={customer ? undefined : 'search'}
        leading={customer && <Avatar name={formatCustomerName(customer)} size={30} />}
        error={error}
        onPress={() => setIsPicking(true)}
      />
      <CustomerPickerSheet
        isVisible={isPicking}
        onSelect={onChange}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}
