import { useNavigation } from '@react-navigation/native';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStartCall } from '@/components/calls/useStartCall';
import { IconButton } from '@/components/common/IconButton';
import { PlainHeader } from '@/components/common/layout/PlainHeader';
import { useIsNarrowWindow } from '@/components/common/layout/useIsNarrowWindow';
import { ActionSheet } from '@/components/common/overlays/ActionSheet';
import { useFormatters } from '@/components/session/useFormatters';
import type { PhoneLine } from '@/domain/documents';
import { isTextableNumber } from '@/domain/texting/sendRestriction';
import type { ConversationDetails } from '@/services/inbox/thread.queries';
import { ConversationTitle } from './ConversationTitle';
import { useConversationActions } from './useConversationActions';

interface ConversationHeaderProps {
  details: ConversationDetails;
  line: PhoneLine;
}

export const ConversationHeader = memo(function ConversationHeader({
  details,
  line,
}: ConversationHeaderProps): ReactElement {
  const { customer, number } = details;
  const { t } = useTranslation(['inbox', 'common']);
  const navigation = useNavigation();
  const startCall = useStartCall();
  const isNarrow = useIsNarrowWindow();
  const menuActions = useConversationActions(details, line);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const formattedNumber = useFormatters().formatPhone(number);
  const name = customer?.name || formattedNumber;

  const actions = (
    <View className={`flex-row ${customer ? '-mr-2' : ''}`}>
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
          icon="ellipsis-horizontal"
          variant="text"
          label={t('common:actions.more')}
          onPress={() => setIsMenuVisible(true)}
        />
      )}
    </View>
  );
  return (
    <>
      <PlainHeader
        variant="back"
        titleContent={<ConversationTitle customer={customer} formattedNumber={formattedNumber} />}
        actions={actions}
      />
      <ActionSheet
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        title={name}
        actions={menuActions}
      />
    </>
  );
});
