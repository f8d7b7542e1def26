import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlainHeader } from '@/components/common/layout/PlainHeader';
import { CustomerUnavailable } from '@/components/customers/CustomerUnavailable';
import type { ScreenProps } from '@/components/navigation/routes';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import type { Customer } from '@/domain/documents';
import { customerQuery } from '@/services/customers/customers.queries';
import { MergeForm } from './MergeForm';

export function MergeCustomersScreen({ route }: ScreenProps<'MergeCustomers'>): ReactElement {
  const { t } = useTranslation('customers');
  const firstQuery = useLocalQuery(customerQuery, route.params.customerId);
  const secondQuery = useLocalQuery(customerQuery, route.params.duplicateId);
  // Both ids resolve to one customer after the merge, while this screen is still closing.
  const [customers, setCustomers] = useState<[Customer, Customer] | null>(null);
  if (!customers && firstQuery.currentData && secondQuery.currentData) {
    setCustomers([firstQuery.currentData, secondQuery.currentData]);
  }

  if (customers) return <MergeForm customers={customers} />;
  return (
    <CustomerUnavailable
      query={firstQuery.currentData ? secondQuery : firstQuery}
      header={<PlainHeader title={t('merge.title')} />}
    />
  );
}
