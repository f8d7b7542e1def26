import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/common/Avatar';
import { Banner } from '@/components/common/Banner';
import { SelectField } from '@/components/common/forms/SelectField';
import { CustomerPickerSheet } from '@/components/customers/CustomerPickerSheet';
import { NameCustomerSheet } from '@/components/customers/NameCustomerSheet';
import { useFormatters } from '@/components/session/useFormatters';
import type { Customer } from '@/domain/documents';

interface CustomerFieldProps {
  customer: Customer | null;
  error?: string;
  onChange: (customer: Customer) => void;
}

export function CustomerField({ customer, error, onChange }: CustomerFieldProps): ReactElement {
  const { t } = useTranslation(['schedule', 'customers']);
  const { formatCustomerName, formatPhone } = useFormatters();
  const [isPicking, setIsPicking] = useState(false);
  const [isNaming, setIsNaming] = useState(false);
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
      {customer?.name === '' && (
        <Banner
          tone="accent"
          icon="person-add"
          title={t('customers:page.unnamedTitle')}
          action={{ label: t('customers:page.addName'), onPress: () => setIsNaming(true) }}
        />
      )}
      {customer && (
        <NameCustomerSheet
          customer={customer}
          isVisible={isNaming}
          onClose={() => setIsNaming(false)}
        />
      )}
      <CustomerPickerSheet
        isVisible={isPicking}
        onSelect={onChange}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}
