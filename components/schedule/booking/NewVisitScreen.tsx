import { skipToken } from '@reduxjs/toolkit/query/react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/common/layout/FormScreen';
import { ErrorState } from '@/components/common/states/ErrorState';
import { ListSkeleton } from '@/components/common/states/ListSkeleton';
import type { ScreenProps } from '@/components/navigation/routes';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { customerByNumberQuery, customerQuery } from '@/services/customers/customers.queries';
import { NewVisitForm } from './NewVisitForm';

export function NewVisitScreen({ route: { params = {} } }: ScreenProps<'NewVisit'>): ReactElement {
  const { t } = useTranslation('schedule');
  const number = params.customerId ? undefined : params.number;
  const queryById = useLocalQuery(customerQuery, params.customerId ?? null);
  const queryByNumber = useLocalQuery(customerByNumberQuery, number ?? skipToken);
  const { currentData: customer, isError, refetch } = number ? queryByNumber : queryById;
  if (customer !== undefined) return <NewVisitForm params={params} initialCustomer={customer} />;
  return (
    <FormScreen title={t('booking.title')}>
      {isError ? <ErrorState onRetry={refetch} /> : <ListSkeleton rowCount={4} hasMargin={false} />}
    </FormScreen>
  );
}
