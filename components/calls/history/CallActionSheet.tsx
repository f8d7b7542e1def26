import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeCallKind } from '@/components/calls/callText';
import { ActionSheet, type SheetAction } from '@/components/common/overlays/ActionSheet';
import { useCommand } from '@/components/session/useCommand';
import { useFormatters } from '@/components/session/useFormatters';
import { isUnreturnedCall } from '@/domain/calls/missedCalls';
import { markCallReturned } from '@/domain/commands/calls/markCallReturned';
import type { Call } from '@/domain/documents';

interface CallActionSheetProps {
  call: Call;
  name: string;
  isVisible: boolean;
  onClose: () => void;
}

export function CallActionSheet({ call, name, ...sheetProps }: CallActionSheetProps): ReactElement {
  const { t } = useTranslation('calls');
  const navigation = useNavigation();
  const { formatDayAndTime } = useFormatters();
  const markReturned = useCommand(markCallReturned);
  const customerId = call.customer_id ?? undefined;

  const actions: SheetAction[] = [];
  if (isUnreturnedCall(call)) {
    actions.push({
      label: t('actions.markReturned'),
      subtitle: t('actions.markReturnedHint'),
      icon: 'checkmark-done',
      tone: 'success',
      onPress: () => void markReturned({ call_id: call.id }),
    });
  }
  if (customerId) {
    actions.push({
      label: t('actions.viewCustomer'),
      icon: 'person',
      tone: 'info',
      onPress: () => navigation.navigate('Customer', { customerId }),
    });
  }
  actions.push({
    label: t('actions.newLead'),
    icon: 'person-add',
    onPress: () =>
      navigation.navigate('NewLead', {
        customerId,
        number: call.number ?? undefined,
        source: 'call',
        description: call.note,
      }),
  });

  return (
    <ActionSheet
      {...sheetProps}
      title={name}
      subtitle={`${describeCallKind(call)} · ${formatDayAndTime(call.started_at)}`}
      actions={actions}
    />
  );
}
