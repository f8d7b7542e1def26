import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { useFormatters } from '@/components/session/useFormatters';
import type { CardRow } from '@/services/board/cardRows';
import { TimeInStageBadge } from './TimeInStageBadge';

interface CardSummaryProps {
  card: CardRow;
  /** Rendered below the customer. */
  children?: ReactNode;
}

/** A card's title, customer, value and time in stage. The title leaves room for a MoveButton. */
export function CardSummary({ card, children }: CardSummaryProps): ReactElement {
  const { t } = useTranslation('board');
  const { formatCustomerName, formatMoney, formatPhone } = useFormatters();
  const { customer } = card;
  return (
    <View className="gap-1.5 px-3.5 py-3">
      <AppText variant="label" numberOfLines={2} className="pr-7">
        {card.title}
      </AppText>
      {customer && (
        <View className="flex-row items-center gap-2">
          <Avatar name={customer.name} size={22} />
          <AppText variant="footnote" color="textSecondary" numberOfLines={1} className="flex-1">
            {customer.name === card.title && customer.phone
              ? formatPhone(customer.phone)
              : formatCustomerName(customer)}
          </AppText>
        </View>
      )}
      {children}
      <View className="flex-row flex-wrap items-center justify-between gap-1 pt-0.5">
        {card.value_cents === null ? (
          <AppText variant="footnote" color="textSecondary">
            {t('card.noValue')}
          </AppText>
        ) : (
          <AppText variant="headline" weight="bold">
            {formatMoney(card.value_cents)}
          </AppText>
        )}
        <TimeInStageBadge card={card} />
      </View>
    </View>
  );
}
