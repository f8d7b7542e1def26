import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/IconButton';
import { SearchField } from '@/components/common/forms/SearchField';
import { GradientHeader } from '@/components/common/layout/GradientHeader';
import { KeyboardSpacer } from '@/components/common/layout/KeyboardSpacer';
import { Screen } from '@/components/common/layout/Screen';
import { ListRow } from '@/components/common/lists/ListRow';
import { SectionedList } from '@/components/common/lists/SectionedList';
import { EmptyState } from '@/components/common/states/EmptyState';
import { ErrorState } from '@/components/common/states/ErrorState';
import { ListSkeleton } from '@/components/common/states/ListSkeleton';
import type { ScreenProps } from '@/components/navigation/routes';
import { SyncBadge } from '@/components/session/SyncBadge';
import { useWorkspace } from '@/components/session/contexts';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { useIsLoaded, useRefresh } from '@/components/session/useSyncStatus';
import { parseNameOrPhone } from '@/domain/customers/customerForm';
import type { Customer } from '@/domain/documents';
import { customerCountQuery, customerSearchQuery } from '@/services/customers/customers.queries';
import { CustomerRow } from './CustomerRow';
import { groupByInitial } from './groupByInitial';

const PAGE_SIZE = 60;

const getCustomerKey = (customer: Customer): string => customer.id;

export function CustomersScreen({ navigation }: ScreenProps<'Customers'>): ReactElement {
  const { t } = useTranslation('customers');
  const { user } = useWorkspace();
  const isLoaded = useIsLoaded();
  const refresh = useRefresh();
  const [search, setSearch] = useState({ text: '', limit: PAGE_SIZE });
  const { data: customers, isError, refetch } = useLocalQuery(customerSearchQuery, search);
  const { data: count } = useLocalQuery(customerCountQuery);
  const isSearching = search.text.trim() !== '';
  const sections = useMemo(() => {
    const items = customers ?? [];
    const needsLetterHeadings = !isSearching && items.length >= PAGE_SIZE;
    return needsLetterHeadings ? groupByInitial(items) : [{ key: 'customers', items }];
  }, [customers, isSearching]);

  const openCustomer = useCallback(
    ({ id }: Customer) => navigation.navigate('Customer', { customerId: id }),
    [navigation],
  );
  const renderCustomer = useCallback(
    (customer: Customer) => <CustomerRow customer={customer} onPress={openCustomer} />,
    [openCustomer],
  );

  function addCustomer(): void {
    const { name, phone } = parseNameOrPhone(search.text.trim());
    navigation.navigate('EditCustomer', { name, number: phone });
  }

  function loadNextPage(): void {
    if (customers?.length === search.limit) setSearch({ ...search, limit: search.limit * 2 });
  }

  function renderList(): ReactElement {
    if (isError) return <ErrorState onRetry={refetch} />;
    if (!customers || (customers.length === 0 && !isLoaded)) return <ListSkeleton rowCount={8} />;
    const emptyKey = isSearching ? 'noMatch' : 'empty';
    return (
      <SectionedList
        // A new list starts at the top, where the best matches are.
        key={String(isSearching)}
        sections={sections}
        getItemKey={getCustomerKey}
        renderItem={renderCustomer}
        onRefresh={refresh}
        onEndReached={loadNextPage}
        header={
          user.role === 'admin' && !isSearching ? (
            <ListRow
              title={t('list.import')}
              subtitle={t('list.importDetail')}
              icon="cloud-upload"
              hasChevron
              onPress={() => navigation.navigate('ImportCustomers')}
            />
          ) : null
        }
        emptyState={
          <EmptyState
            illustration={isSearching ? 'search' : 'customers'}
            isCompact={isSearching}
            title={t(`list.${emptyKey}.title`)}
            message={t(`list.${emptyKey}.message`)}
            action={{ label: t('form.add'), icon: 'person-add', onPress: addCustomer }}
          />
        }
      />
    );
  }

  return (
    <Screen>
      <GradientHeader
        title={t('list.title')}
        subtitle={count ? t('list.count', { count }) : undefined}
        actions={
          <IconButton
            tone="header"
            icon="person-add-outline"
            label={t('newCustomer')}
            onPress={addCustomer}
          />
        }
      >
        <SearchField
          isOnHeader
          value={search.text}
          onChangeText={(text) => setSearch({ text, limit: PAGE_SIZE })}
          placeholder={t('list.search')}
        />
        <SyncBadge isOnHeader />
      </GradientHeader>
      {renderList()}
      <KeyboardSpacer hasSafeArea={false} />
    </Screen>
  );
}
