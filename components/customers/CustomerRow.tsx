import { memo, type ReactElement } from 'react';
import { Avatar } from '@/components/common/Avatar';
import { ListRow } from '@/components/common/lists/ListRow';
import { useFormatters } from '@/components/session/useFormatters';
import type { Customer } from '@/domain/documents';

interface CustomerRowProps {
  customer: Customer;
  onPress: (customer: Customer) => void;
}

export const CustomerRow = memo(function CustomerRow({
  customer,
  onPress,
}: CustomerRowProps): ReactElement {
  const { formatCustomerName, formatPhone } = useFormatters();
  const name = formatCustomerName(customer);
  const number = customer.name && customer.phone && formatPhone(customer.phone);
  return (
    <ListRow
      title={name}
      subtitle={[number, customer.address ?? customer.email].filter(Boolean).join(' · ')}
      subtitleLineCount={1}
      leading={<Avatar name={name} />}
      hasChevron
      onPress={() => onPress(customer)}
    />
  );
});
