import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNextVisit } from '@/components/calls/useNextVisit';
import { Avatar } from '@/components/common/Avatar';
import { Badge } from '@/components/common/indicators/Badge';
import { useIsNarrowWindow } from '@/components/common/layout/useIsNarrowWindow';
import { ListRow } from '@/components/common/lists/ListRow';
import { useFormatters } from '@/components/session/useFormatters';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { listCustomerNumbers } from '@/domain/customers/customerDetails';
import { customerSearchQuery } from '@/services/customers/customers.queries';

const MIN_DIGIT_COUNT = 3;
/** The search also matches house numbers, which are filtered out here. */
const CANDIDATE_LIMIT = 10;

interface CustomerMatchProps {
  /** A whole number in E.164, or the digits typed so far. */
  digits: string;
  onSelect: (number: string) => void;
}

/** The first customer who has a number that contains `digits`. */
export function CustomerMatch({ digits, onSelect }: CustomerMatchProps): ReactElement | null {
  const { t } = useTranslation('calls');
  const { formatPhone, formatListTime } = useFormatters();
  const isNarrow = useIsNarrowWindow();
  const isSearchable = digits.length >= MIN_DIGIT_COUNT;
  const { data: customers = [] } = useLocalQuery(
    customerSearchQuery,
    isSearchable ? { text: digits, limit: CANDIDATE_LIMIT } : skipToken,
  );
  const match = customers
    .flatMap((customer) => listCustomerNumbers(customer).map((number) => ({ customer, number })))
    .find(({ customer, number }) => isSearchable && customer.name && number.includes(digits));
  const visit = useNextVisit(match?.customer.id ?? null);
  if (!match) return null;

  return (
    <ListRow
      position="only"
      title={match.customer.name}
      titleLineCount={1}
      subtitle={formatPhone(match.number)}
      leading={<Avatar name={match.customer.name} />}
      trailing={
        visit &&
        !isNarrow && (
          <Badge
            tone="info"
            icon="calendar"
            label={t('dialPad.visitAt', { time: formatListTime(visit.start) })}
          />
        )
      }
      onPress={() => onSelect(match.number)}
    />
  );
}
