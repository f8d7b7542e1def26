import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/IconButton';
import { ActionSheet, type SheetAction } from '@/components/common/overlays/ActionSheet';
import { CustomerPickerSheet } from '@/components/customers/CustomerPickerSheet';
import { useBlockNumbers } from '@/components/customers/useBlockNumbers';
import { useFormatters } from '@/components/session/useFormatters';
import { listCustomerNumbers } from '@/domain/customers/customerDetails';
import type { Customer } from '@/domain/documents';

export interface CustomerMenuProps {
  customer: Customer;
  blockedNumbers: string[];
}

export function CustomerMenu({ customer, blockedNumbers }: CustomerMenuProps): ReactElement {
  const { t } = useTranslation(['customers', 'common']);
  const navigation = useNavigation();
  const blockNumbers = useBlockNumbers();
  const name = useFormatters().formatCustomerName(customer);
  const [openSheet, setOpenSheet] = useState<'menu' | 'duplicate' | null>(null);
  const customerId = customer.id;
  const numbers = listCustomerNumbers(customer);
  const isBlocked = numbers.length > 0 && blockedNumbers.length === numbers.length;

  const actions: SheetAction[] = [
    {
      label: t('page.newLead'),
      icon: 'person-add',
      onPress: () => navigation.navigate('NewLead', { customerId }),
    },
    {
      label: t('page.newTodo'),
      icon: 'checkbox',
      tone: 'success',
      onPress: () => navigation.navigate('NewTodo', { customerId }),
    },
    {
      label: t('merge.action'),
      subtitle: t('merge.actionDetail'),
      icon: 'git-merge',
      onPress: () => setOpenSheet('duplicate'),
    },
  ];
  if (numbers.length > 0) {
    actions.push({
      label: t(isBlocked ? 'block.unblock' : 'block.block'),
      subtitle: t(isBlocked ? 'block.unblockDetail' : 'block.blockDetail'),
      icon: 'ban',
      isDestructive: !isBlocked,
      onPress: () => void blockNumbers({ name, numbers, isBlocked: !isBlocked }),
    });
  }

  return (
    <>
      <IconButton
        tone="header"
        icon="ellipsis-horizontal"
        label={t('common:actions.more')}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        isVisible={openSheet === 'menu'}
        title={name}
        actions={actions}
        onClose={() => setOpenSheet(null)}
      />
      <CustomerPickerSheet
        isVisible={openSheet === 'duplicate'}
        title={t('merge.pickerTitle')}
        canCreate={false}
        excludedCustomerId={customerId}
        onClose={() => setOpenSheet(null)}
        onSelect={({ id }) =>
          navigation.navigate('MergeCustomers', { customerId, duplicateId: id })
        }
      />
    </>
  );
}
