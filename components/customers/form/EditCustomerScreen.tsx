import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlainHeader } from '@/components/common/layout/PlainHeader';
import { CustomerUnavailable } from '@/components/customers/CustomerUnavailable';
import type { ScreenProps } from '@/components/navigation/routes';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { EMPTY_DETAILS, getCustomerDetails } from '@/domain/customers/customerDetails';
import type { Customer } from '@/domain/documents';
import { customerQuery } from '@/services/customers/customers.queries';
import { CustomerForm } from './CustomerForm';

export function EditCustomerScreen({ route }: ScreenProps<'EditCustomer'>): ReactElement {
  const { t } = useTranslation('customers');
  const { customerId = null, name = '', number } = route.params ?? {};
  const query = useLocalQuery(customerQuery, customerId);
  // The form edits the customer as first loaded; `updateCustomer` combines later changes with it.
  const [customer, setCustomer] = useState<Customer | null>(null);
  if (!customer && query.currentData) setCustomer(query.currentData);

  if (!customerId) {
    const initialDetails = { ...EMPTY_DETAILS, name, phones: number ? [number] : [] };
    return <CustomerForm customerId={null} initialDetails={initialDetails} />;
  }
  if (!customer)
    return (
      <CustomerUnavailable query={query} header={<PlainHeader title={t('form.editTitle')} />} />
    );
  return <CustomerForm customerId={customer.id} initialDetails={getCustomerDetails(customer)} />;
}
