import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStartCall } from '@/components/calls/useStartCall';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { useIsNarrowWindow } from '@/components/common/layout/useIsNarrowWindow';
import type { Call } from '@/domain/documents';
import { CallActionSheet } from './CallActionSheet';
import { CallAttachments } from './CallAttachments';

/** The expanded part of a row in the call history. */
export function CallDetails({ call, name }: { call: Call; name: string }): ReactElement {
  const { t } = useTranslation(['calls', 'common']);
  const navigation = useNavigation();
  const startCall = useStartCall();
  const isNarrow = useIsNarrowWindow();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { number, line_id: lineId } = call;

  return (
    <View className="gap-2.5 pb-3.5">
      <CallAttachments call={call} />
      <View className="flex-row items-center justify-end gap-2">
        {number !== null && (
          <>
            <Button
              label={t(call.direction === 'in' ? 'actions.callBack' : 'actions.callAgain')}
              icon={isNarrow ? undefined : 'call'}
              variant="subtle"
              tone="success"
              size="medium"
              className="shrink grow"
              onPress={() => startCall({ number, lineId, customerId: call.customer_id })}
            />
            <Button
              label={t('actions.text')}
              icon={isNarrow ? undefined : 'chatbubble'}
              variant="subtle"
              size="medium"
              className="shrink grow"
              onPress={() => navigation.navigate('Conversation', { lineId, number })}
            />
          </>
        )}
        <IconButton
          icon="ellipsis-horizontal"
          label={t('common:actions.more')}
          onPress={() => setIsSheetVisible(true)}
        />
      </View>
      <CallActionSheet
        call={call}
        name={name}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}
