import { memo, type ReactElement } from 'react';
import { Avatar } from '@/components/common/Avatar';
import { ListRow } from '@/components/common/lists/ListRow';
import { useFormatters } from '@/components/session/useFormatters';
import type { Customer } from '@/domain/documents';
import { splitAddress } from '@/domain/visits/locations';
import { joinDetails } from '@/i18n/joinDetails';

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
  const street = customer.address && splitAddress(customer.address).street;
  return (
    <ListRow
      title={name}
      subtitle={joinDetails(number, street ?? customer.email)}
      subtitleLineCount={1}
      leading={<Avatar name={name} />}
      hasChevron
      onPress={() => onPress(customer)}
    />
  );
});
