import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStartCall } from '@/components/calls/useStartCall';
import { IconButton } from '@/components/common/IconButton';
import { PlainHeader } from '@/components/common/layout/PlainHeader';
import { useIsNarrowWindow } from '@/components/common/layout/useIsNarrowWindow';
import { useFormatters } from '@/components/session/useFormatters';
import type { Customer } from '@/domain/documents';
import { isTextableNumber } from '@/domain/texting/sendRestriction';
import { ConversationTitle } from './ConversationTitle';

interface ConversationHeaderProps {
  customer: Customer | null;
  number: string;
  lineId: string;
  onOpenMenu: () => void;
}

export const ConversationHeader = memo(function ConversationHeader({
  customer,
  number,
  lineId,
  onOpenMenu,
}: ConversationHeaderProps): ReactElement {
  const { t } = useTranslation(['inbox', 'common']);
  const navigation = useNavigation();
  const startCall = useStartCall();
  const isNarrow = useIsNarrowWindow();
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
            onPress={() => startCall({ number, lineId, customerId: customer?.id })}
          />
        )}
      </View>
      {customer && (
        <IconButton
          icon="ellipsis-horizontal"
          variant="text"
          label={t('common:actions.more')}
          onPress={onOpenMenu}
        />
      )}
    </View>
  );
  return (
    <PlainHeader
      variant="back"
      titleContent={<ConversationTitle customer={customer} formattedNumber={formattedNumber} />}
      actions={actions}
    />
  );
});
