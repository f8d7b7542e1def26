import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/common/lists/ListRow';
import { RowGroup } from '@/components/common/lists/RowGroup';
import { BottomSheet } from '@/components/common/overlays/BottomSheet';
import { showToast } from '@/components/common/overlays/toast';
import { useLastReadMessageId } from '@/components/inbox/useLastReadMessageId';
import { useServices } from '@/components/session/contexts';
import { useCommand } from '@/components/session/useCommand';
import { sendMessage } from '@/domain/commands/texting/sendMessage';
import type { PhoneCall } from '@/services/calls/callState';
import { useLeaveCallScreen } from './useLeaveCallScreen';

const REPLY_NAMES = ['onJob', 'driving', 'textInstead'] as const;

interface TextBackSheetProps {
  call: PhoneCall;
  number: string;
  isVisible: boolean;
  onClose: () => void;
}

/** Acts on the press, unlike an `ActionSheet`, because the call can end and unmount it while it closes. */
export function TextBackSheet({ call, number, ...sheetProps }: TextBackSheetProps): ReactElement {
  const { t } = useTranslation('calls');
  const { controller } = useServices().calls;
  const leaveCallScreen = useLeaveCallScreen();
  const queueMessage = useCommand(sendMessage);
  const lastReadMessageId = useLastReadMessageId(call.line.id, number);

  /** A refused text, as to a customer who opted out, leaves the call ringing. */
  async function declineWithText(body: string): Promise<void> {
    sheetProps.onClose();
    const clientId = await queueMessage({
      line_id: call.line.id,
      number,
      body,
      is_time_sensitive: true,
      last_read_message_id: lastReadMessageId,
    });
    if (!clientId) return;
    controller.endCall(call.id);
    showToast({
      tone: 'success',
      message: t('incoming.texting', { name: call.party.displayName }),
    });
  }

  function declineAndWrite(): void {
    leaveCallScreen('Conversation', { lineId: call.line.id, number });
    controller.endCall(call.id);
  }

  const replies = REPLY_NAMES.map((name) => t(`incoming.replies.${name}`));
  return (
    <BottomSheet
      {...sheetProps}
      title={t('incoming.textBack')}
      subtitle={t('incoming.textBackHint', { line: call.line.label })}
    >
      <RowGroup variant="plain" className="-mt-2">
        {replies.map((body) => (
          <ListRow
            key={body}
            title={body}
            icon="chatbubble"
            onPress={() => void declineWithText(body)}
          />
        ))}
        <ListRow
          title={t('incoming.writeOwn')}
          icon="create"
          tone="neutral"
          onPress={declineAndWrite}
        />
      </RowGroup>
    </BottomSheet>
  );
}
