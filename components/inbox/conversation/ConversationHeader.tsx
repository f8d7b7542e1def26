import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStartCall } from '@/components/calls/useStartCall';
import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { IconButton } from '@/components/common/IconButton';
import { PressableScale } from '@/components/common/PressableScale';
import { PlainHeader } from '@/components/common/layout/PlainHeader';
import { useIsNarrowWindow } from '@/components/common/layout/useIsNarrowWindow';
import { ActionSheet } from '@/components/common/overlays/ActionSheet';
import { useFormatters } from '@/components/session/useFormatters';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import type { PhoneLine } from '@/domain/documents';
import { isTextableNumber } from '@/domain/texting/sendRestriction';
import type { ConversationDetails } from '@/services/inbox/thread.queries';
import { useConversationActions } from './useConversationActions';

const TITLE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE };

interface ConversationHeaderProps {
  details: ConversationDetails;
  line: PhoneLine;
}

export function ConversationHeader({ details, line }: ConversationHeaderProps): ReactElement {
  const { customer, number } = details;
  const { t } = useTranslation(['inbox', 'common']);
  const navigation = useNavigation();
  const startCall = useStartCall();
  const isNarrow = useIsNarrowWindow();
  const menuActions = useConversationActions(details, line);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const formattedNumber = useFormatters().formatPhone(number);
  const name = customer?.name || formattedNumber;

  const titleContent = (
    <PressableScale
      accessibilityHint={t('actions.openCustomer')}
      disabled={!customer}
      onPress={() => customer && navigation.navigate('Customer', { customerId: customer.id })}
      className="min-h-11 flex-row items-center gap-2"
    >
      {!isNarrow && <Avatar name={customer?.name ?? ''} />}
      <View className="flex-1">
        <AppText role="heading" variant="headline" {...TITLE_PROPS}>
          {name}
        </AppText>
        {!!customer?.name && (
          <AppText variant="footnote" color="textSecondary" {...TITLE_PROPS}>
            {formattedNumber}
          </AppText>
        )}
      </View>
    </PressableScale>
  );
  const actions = (
    <View className={`flex-row ${customer ? '-mr-3' : ''}`}>
      <View className="flex-row gap-2">
        {customer && !isNarrow && isTextableNumber(number) && (
          <IconButton
            icon="calendar-outline"
            tone="accent"
            label={t('actions.book')}
            onPress={() => navigation.navigate('NewVisit', { customerId: customer.id })}
          />
        )}
        {isTextableNumber(number) && (
          <IconButton
            icon="call"
            tone="accent"
            label={t('actions.call', { name })}
            onPress={() => startCall({ number, lineId: line.id, customerId: customer?.id })}
          />
        )}
      </View>
      {customer && (
        <IconButton
          icon="ellipsis-vertical"
          variant="text"
          label={t('common:actions.more')}
          onPress={() => setIsMenuVisible(true)}
        />
      )}
    </View>
  );
  return (
    <>
      <PlainHeader variant="back" titleContent={titleContent} actions={actions} />
      <ActionSheet
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        title={name}
        actions={menuActions}
      />
    </>
  );
}
