import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/common/layout/Screen';
import { useIsNarrowWindow } from '@/components/common/layout/useIsNarrowWindow';
import { CustomerUnavailable } from '@/components/customers/CustomerUnavailable';
import { CustomerTimeline } from '@/components/customers/timeline/CustomerTimeline';
import { useCustomerContact } from '@/components/customers/useCustomerContact';
import type { ScreenProps } from '@/components/navigation/routes';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { customerQuery } from '@/services/customers/customers.queries';
import { CustomerActions } from './CustomerActions';
import { CustomerDetailRows } from './CustomerDetailRows';
import { CustomerHeader } from './CustomerHeader';
import { CustomerNotices } from './CustomerNotices';
import { OpenWork } from './OpenWork';

export function CustomerScreen({ route }: ScreenProps<'Customer'>): ReactElement {
  const query = useLocalQuery(customerQuery, route.params.customerId);
  const customer = query.currentData;
  const contact = useCustomerContact(customer);
  const isNarrow = useIsNarrowWindow();
  if (!customer) return <CustomerUnavailable query={query} />;

  const blockedNumbers = contact.phoneContacts
    .filter(({ blocked }) => blocked)
    .map(({ number }) => number);
  // The actions stay in reach above the list, unless that would leave too little room for it.
  const actions = <CustomerActions customer={customer} contact={contact} />;
  return (
    <Screen>
      <CustomerHeader customer={customer} blockedNumbers={blockedNumbers} />
      {!isNarrow && <View className="z-10 px-4">{actions}</View>}
      <CustomerTimeline customer={customer}>
        {isNarrow && actions}
        <CustomerNotices customer={customer} blockedNumbers={blockedNumbers} />
        <OpenWork customerId={customer.id} />
        <CustomerDetailRows customer={customer} contact={contact} />
      </CustomerTimeline>
    </Screen>
  );
}
