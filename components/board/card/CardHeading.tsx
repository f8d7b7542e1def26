import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { PressableScale } from '@/components/common/PressableScale';
import { useFormatters } from '@/components/session/useFormatters';
import type { CardRow } from '@/services/board/cardRows';

const LARGE_TITLE_MAX_LENGTH = 26;

export function CardHeading({
  card: { title, customer, value_cents },
}: {
  card: CardRow;
}): ReactElement {
  const { t } = useTranslation('board');
  const navigation = useNavigation();
  const { formatCustomerName, formatMoney } = useFormatters();
  return (
    <View className="px-1">
      <AppText
        role="heading"
        variant={title.length > LARGE_TITLE_MAX_LENGTH ? 'title' : 'titleLarge'}
        color="onPrimary"
        numberOfLines={2}
      >
        {title}
      </AppText>
      <View className="flex-row items-center justify-between gap-3">
        {customer && (
          <PressableScale
            accessibilityHint={t('card.openCustomer')}
            onPress={() => navigation.navigate('Customer', { customerId: customer.id })}
            className="-my-2 min-h-11 shrink flex-row items-center gap-0.5"
          >
            <AppText weight="medium" color="onPrimary" numberOfLines={1} className="shrink">
              {formatCustomerName(customer)}
            </AppText>
            <Icon name="chevron-forward" size={15} color="onPrimary" />
          </PressableScale>
        )}
        {value_cents !== null && (
          <AppText variant="headline" weight="bold" color="onPrimary">
            {formatMoney(value_cents)}
          </AppText>
        )}
      </View>
    </View>
  );
}
