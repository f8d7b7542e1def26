import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { LazyMount } from '@/components/common/LazyMount';
import { PressableScale } from '@/components/common/PressableScale';
import { useIsNarrowWindow } from '@/components/common/layout/useIsNarrowWindow';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { NameCustomerSheet } from '@/components/customers/NameCustomerSheet';
import type { Customer } from '@/domain/documents';

const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE };

interface ConversationTitleProps {
  /** Null before the first text to a new number. */
  customer: Customer | null;
  formattedNumber: string;
}

/** Opens the customer, or asks for their name while they have none. */
export function ConversationTitle({
  customer,
  formattedNumber,
}: ConversationTitleProps): ReactElement {
  const { t } = useTranslation('inbox');
  const navigation = useNavigation();
  const isNarrow = useIsNarrowWindow();
  const [isNaming, setIsNaming] = useState(false);
  const name = customer?.name ?? '';

  function openCustomer(): void {
    if (customer?.name) navigation.navigate('Customer', { customerId: customer.id });
    else setIsNaming(true);
  }

  return (
    <>
      <PressableScale
        accessibilityHint={name ? t('actions.openCustomer') : undefined}
        disabled={!customer}
        onPress={openCustomer}
        className="min-h-11 flex-row items-center gap-2"
      >
        {!isNarrow && <Avatar name={name} />}
        <View className="flex-1">
          <AppText role="heading" variant="headline" {...TEXT_PROPS}>
            {name || formattedNumber}
          </AppText>
          {customer && (
            <AppText
              variant="footnote"
              weight={name ? 'regular' : 'semibold'}
              color={name ? 'textSecondary' : 'accent'}
              {...TEXT_PROPS}
            >
              {name ? formattedNumber : t('naming.action')}
            </AppText>
          )}
        </View>
      </PressableScale>
      {customer && (
        <LazyMount isNeeded={isNaming}>
          <NameCustomerSheet
            customer={customer}
            isVisible={isNaming}
            onClose={() => setIsNaming(false)}
          />
        </LazyMount>
      )}
    </>
  );
}
