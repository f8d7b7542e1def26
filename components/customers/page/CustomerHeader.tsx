import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { IconButton } from '@/components/common/IconButton';
import { GradientHeader } from '@/components/common/layout/GradientHeader';
import { useIsNarrowWindow } from '@/components/common/layout/useIsNarrowWindow';
import { SyncBadge } from '@/components/session/SyncBadge';
import { useFormatters } from '@/components/session/useFormatters';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { CustomerMenu, type CustomerMenuProps } from './CustomerMenu';

const ACTIONS_OVERLAP = 40;
const LARGE_NAME_MAX_LENGTH = 28;

/** The header does not scroll, so its text is capped to leave room for the page. */
const TEXT_PROPS = {
  color: 'onPrimary',
  maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE,
  selectable: true,
} as const;

export function CustomerHeader({ customer, blockedNumbers }: CustomerMenuProps): ReactElement {
  const { t } = useTranslation('customers');
  const navigation = useNavigation();
  const isNarrow = useIsNarrowWindow();
  const { formatCustomerName, formatPhone } = useFormatters();
  const name = formatCustomerName(customer);
  const nameVariant = isNarrow ? 'title' : 'titleLarge';
  return (
    <GradientHeader
      overlap={isNarrow ? 0 : ACTIONS_OVERLAP}
      titleContent={
        // The padding balances the second action, so that the title is centred.
        <AppText
          {...TEXT_PROPS}
          variant="headline"
          numberOfLines={1}
          className="pl-[52px] text-center"
        >
          {t('page.title')}
        </AppText>
      }
      actions={
        <>
          <IconButton
            tone="header"
            icon="create-outline"
            label={t('form.editTitle')}
            onPress={() => navigation.navigate('EditCustomer', { customerId: customer.id })}
          />
          <CustomerMenu customer={customer} blockedNumbers={blockedNumbers} />
        </>
      }
    >
      <View className="flex-row items-center gap-3.5 px-1">
        <Avatar name={name} size={isNarrow ? 48 : 64} tone="selected" />
        <View className="flex-1">
          <AppText
            {...TEXT_PROPS}
            role="heading"
            variant={name.length > LARGE_NAME_MAX_LENGTH ? 'headline' : nameVariant}
            numberOfLines={2}
          >
            {name}
          </AppText>
          {!!customer.name && !!customer.phone && (
            <AppText {...TEXT_PROPS} variant="subhead" weight="medium">
              {formatPhone(customer.phone)}
            </AppText>
          )}
          {!!customer.address && (
            <AppText {...TEXT_PROPS} variant="subhead" weight="medium" numberOfLines={2}>
              {customer.address}
            </AppText>
          )}
        </View>
      </View>
      <SyncBadge isOnHeader />
    </GradientHeader>
  );
}
