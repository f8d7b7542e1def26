import { skipToken } from '@reduxjs/toolkit/query/react';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '@/components/common/forms/SearchField';
import { ListRow } from '@/components/common/lists/ListRow';
import { RowGroup } from '@/components/common/lists/RowGroup';
import { BottomSheet } from '@/components/common/overlays/BottomSheet';
import { EmptyState } from '@/components/common/states/EmptyState';
import { ErrorState } from '@/components/common/states/ErrorState';
import { ListSkeleton } from '@/components/common/states/ListSkeleton';
import { MoreResultsNote } from '@/components/search/MoreResultsNote';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import type { Customer } from '@/domain/documents';
import { customerSearchQuery } from '@/services/customers/customers.queries';
import { CustomerRow } from './CustomerRow';
import { NewCustomerSheet } from './NewCustomerSheet';

const RESULT_LIMIT = 20;

interface CustomerPickerSheetProps {
  isVisible: boolean;
  onClose: () => void;
  /** Called after `onClose`. A new customer has already been saved. */
  onSelect: (customer: Customer) => void;
  title?: string;
  canCreate?: boolean;
  excludedCustomerId?: string;
}

export function CustomerPickerSheet({
  isVisible,
  onClose,
  onSelect,
  title,
  canCreate = true,
  excludedCustomerId,
}: CustomerPickerSheetProps): ReactElement {
  const { t } = useTranslation('customers');
  const [text, setText] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const { data, isError, refetch } = useLocalQuery(
    customerSearchQuery,
    isVisible ? { text, limit: RESULT_LIMIT } : skipToken,
  );
  const customers = data?.filter(({ id }) => id !== excludedCustomerId);
  const searchText = text.trim();

  function selectCustomer(customer: Customer): void {
    setIsCreating(false);
    setText('');
    onClose();
    onSelect(customer);
  }

  return (
    <>
      <BottomSheet
        isVisible={isVisible && !isCreating}
        onClose={onClose}
        title={title ?? t('picker.title')}
        header={<SearchField value={text} onChangeText={setText} placeholder={t('list.search')} />}
      >
        <RowGroup variant="plain" className="-mt-2">
          {canCreate && (
            <ListRow
              title={t('newCustomer')}
              subtitle={searchText && t('picker.addTyped', { text: searchText })}
              titleColor="accent"
              icon="person-add"
              onPress={() => setIsCreating(true)}
            />
          )}
          {customers?.map((customer) => (
            <CustomerRow key={customer.id} customer={customer} onPress={selectCustomer} />
          ))}
        </RowGroup>
        {customers && data?.length === RESULT_LIMIT && (
          <MoreResultsNote shownCount={customers.length} />
        )}
        {isError && <ErrorState isCompact onRetry={refetch} />}
        {!isError && !customers && <ListSkeleton rowCount={4} hasMargin={false} />}
        {customers?.length === 0 && (
          <EmptyState
            isCompact
            illustration={searchText ? 'search' : 'customers'}
            title={t(searchText ? 'list.noMatch.title' : 'picker.empty')}
            message={searchText && t('list.noMatch.message')}
          />
        )}
      </BottomSheet>
      <NewCustomerSheet
        searchText={isVisible && isCreating ? searchText : null}
        onClose={() => setIsCreating(false)}
        onSaved={selectCustomer}
      />
    </>
  );
}
