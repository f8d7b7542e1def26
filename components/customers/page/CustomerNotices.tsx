import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { useBlockNumbers } from '@/components/customers/useBlockNumbers';
import { useFormatters } from '@/components/session/useFormatters';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { possibleDuplicateQuery } from '@/services/customers/customers.queries';
import type { CustomerMenuProps } from './CustomerMenu';

export function CustomerNotices({ customer, blockedNumbers }: CustomerMenuProps): ReactElement {
  const { t } = useTranslation('customers');
  const navigation = useNavigation();
  const blockNumbers = useBlockNumbers();
  const { formatCustomerName, formatPhone } = useFormatters();
  const customerId = customer.id;
  const { currentData: duplicate } = useLocalQuery(possibleDuplicateQuery, customerId);

  function unblockCustomer(): void {
    void blockNumbers({
      name: formatCustomerName(customer),
      numbers: blockedNumbers,
      isBlocked: false,
    });
  }

  return (
    <>
      {blockedNumbers.length > 0 && (
        <Banner
          tone="danger"
          icon="ban"
          title={t('block.bannerTitle')}
          message={t('block.bannerMessage', {
            numbers: blockedNumbers.map(formatPhone).join(', '),
          })}
          action={{ label: t('block.unblock'), onPress: unblockCustomer }}
        />
      )}
      {customer.name === '' && blockedNumbers.length === 0 && (
        <Banner
          tone="accent"
          icon="person-add"
          title={t('page.unnamedTitle')}
          message={t('page.unnamedMessage')}
          action={{
            label: t('page.addName'),
            onPress: () => navigation.navigate('EditCustomer', { customerId }),
          }}
        />
      )}
      {duplicate && (
        <Banner
          tone="info"
          icon="git-merge"
          title={t('merge.suggestionTitle')}
          message={t('merge.suggestionMessage')}
          action={{
            label: t('merge.review'),
            onPress: () =>
              navigation.navigate('MergeCustomers', { customerId, duplicateId: duplicate.id }),
          }}
        />
      )}
    </>
  );
}
