import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeCallKind } from '@/components/calls/callText';
import { CallNoteSheet } from '@/components/calls/note/CallNoteSheet';
import { ActionSheet, type SheetAction } from '@/components/common/overlays/ActionSheet';
import { useBlockNumbers } from '@/components/customers/useBlockNumbers';
import { useCommand } from '@/components/session/useCommand';
import { useFormatters } from '@/components/session/useFormatters';
import { useDocument } from '@/components/session/useLocalQuery';
import { isUnreturnedCall } from '@/domain/calls/missedCalls';
import { getPhoneContactId } from '@/domain/collections/customers';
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
  const blockNumbers = useBlockNumbers();
  const [isWritingNote, setIsWritingNote] = useState(false);
  const contact = useDocument(
    'phone_contacts',
    call.number && getPhoneContactId(call.org_id, call.number),
  );
  const subtitle = `${describeCallKind(call)} · ${formatDayAndTime(call.started_at)}`;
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
      onPress: () => navigation.navigate('Customer', { customerId }),
    });
  }
  actions.push({
    label: t('actions.bookVisit'),
    icon: 'calendar',
    tone: 'info',
    onPress: () => navigation.navigate('NewVisit', { customerId }),
  });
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
  actions.push({
    label: t('actions.addNote'),
    icon: 'document-text',
    tone: 'warning',
    onPress: () => setIsWritingNote(true),
  });
  if (contact) {
    actions.push({
      label: t(contact.blocked ? 'actions.unblock' : 'actions.block'),
      icon: 'ban',
      isDestructive: !contact.blocked,
      onPress: () =>
        void blockNumbers({ name, numbers: [contact.number], isBlocked: !contact.blocked }),
    });
  }

  return (
    <>
      <ActionSheet {...sheetProps} title={name} subtitle={subtitle} actions={actions} />
      <CallNoteSheet
        callId={call.id}
        customerId={call.customer_id}
        name={name}
        subtitle={subtitle}
        isVisible={isWritingNote}
        onClose={() => setIsWritingNote(false)}
      />
    </>
  );
}
