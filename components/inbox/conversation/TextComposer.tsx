import { memo, useImperativeHandle, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useExclusiveAction } from '@/components/common/forms/useExclusiveAction';
import { Composer } from '@/components/common/messaging/Composer';
import { showToast } from '@/components/common/overlays/toast';
import { playHaptic } from '@/components/common/theme/haptics';
import { useAttachments } from '@/components/media/useAttachments';
import { useServices } from '@/components/session/contexts';
import { useCommand } from '@/components/session/useCommand';
import { useDraft } from '@/components/session/useDraft';
import { useFormatters } from '@/components/session/useFormatters';
import type { Attachment } from '@/domain/collections/media';
import { getConversationId } from '@/domain/collections/texting';
import { takeOverConversation } from '@/domain/commands/texting/conversationCommands';
import { sendMessage } from '@/domain/commands/texting/sendMessage';
import type { PhoneLine } from '@/domain/documents';
import { MAX_ATTACHMENT_COUNT } from '@/domain/media/attachments';
import { getFirstName } from '@/domain/names';
import { MESSAGE_MAX_LENGTH } from '@/domain/texting/queueOutboundMessage';
import type { SendRestriction } from '@/domain/texting/sendRestriction';
import { translateErrorCode } from '@/i18n/lookups';
import { LinePicker } from './LinePicker';
import { SavedReplyPicker } from './SavedReplyPicker';
import type { SendStartListener } from './useOptimisticItems';

export interface TextComposerHandle {
  addToDraft(body: string, attachments: Attachment[]): Promise<void>;
}

export interface TextComposerProps {
  line: PhoneLine;
  number: string;
  customerName: string;
  restriction: SendRestriction | null;
  isFirstText: boolean;
  /** True if the assistant is handling the conversation, or could start to. */
  canAssistantReply: boolean;
  lastReadMessageId: string | null;
  /** Shown after the draft, and stored only once the user edits it. */
  suggestedText?: string;
  onSuggestionUsed: () => void;
  onLineChange: (lineId: string) => void;
  /** Not called for a text with attachments, which stay in the composer until it is stored. */
  onSendStart: SendStartListener;
  onSent: () => void;
  ref: Ref<TextComposerHandle>;
}

export const TextComposer = memo(function TextComposer({
  line,
  number,
  customerName,
  restriction,
  isFirstText,
  canAssistantReply,
  lastReadMessageId,
  suggestedText,
  onSuggestionUsed,
  onLineChange,
  onSendStart,
  onSent,
  ref,
}: TextComposerProps): ReactElement {
  const { t } = useTranslation('inbox');
  const { devices } = useServices();
  const { formatPhone } = useFormatters();
  const queueMessage = useCommand(sendMessage);
  const takeOver = useCommand(takeOverConversation);
  const draftKey = getTextDraftKey(number);
  const [draft, setDraft] = useDraft(draftKey);
  const media = useAttachments(draftKey);
  const [usedSuggestion, setUsedSuggestion] = useState<string>();
  const body = joinLines(draft, suggestedText === usedSuggestion ? '' : suggestedText);

  function setBody(text: string): void {
    setDraft(text);
    setUsedSuggestion(suggestedText);
    if (suggestedText) onSuggestionUsed();
  }

  async function addToDraft(text: string, attachments: Attachment[] = []): Promise<void> {
    setBody(joinLines(body, text));
    if (attachments.length > 0) await media.restore(attachments);
  }
  useImperativeHandle(ref, () => ({ addToDraft }));

  const sendText = useExclusiveAction(async () => {
    if (media.attachments.length > MAX_ATTACHMENT_COUNT) {
      return showToast({ tone: 'danger', message: translateErrorCode('too_many_attachments') });
    }
    // The server gets the text only after its upload, and the assistant must pause before that.
    if (canAssistantReply && media.hasAttachments) {
      void takeOver({ conversation_id: getConversationId(line.id, number) });
    }
    const clientId = devices.createId();
    const input = {
      line_id: line.id,
      number,
      body,
      attachments: media.attachments,
      last_read_message_id: lastReadMessageId,
    };
    const queueing = queueMessage(input, clientId);
    if (!media.hasAttachments) onSendStart(clientId, body.trim(), queueing);
    // Cleared at once, so that the user can keep typing. SQLite stores the text before the empty draft.
    setBody('');
    if (await queueing) {
      playHaptic('light');
      onSent();
      if (media.hasAttachments) await media.clear();
    } else {
      setBody(body);
    }
  });

  return (
    <Composer
      value={body}
      onChangeText={setBody}
      onSend={sendText}
      placeholder={t('conversation.placeholder', {
        name: getFirstName(customerName) || formatPhone(number),
      })}
      maxLength={MESSAGE_MAX_LENGTH}
      disabledReason={restriction ? translateErrorCode(restriction) : undefined}
      autoFocus={isFirstText}
      onAttach={media.onAttach}
      hasAttachments={media.hasAttachments}
      isSending={media.isPreparing}
    >
      {!restriction && (
        <>
          <View className="flex-row items-center justify-between gap-1">
            <LinePicker line={line} onChange={onLineChange} />
            <SavedReplyPicker customerName={customerName} onSelect={addToDraft} />
          </View>
          {media.strip}
        </>
      )}
    </Composer>
  );
});

/** Leaves out the line, so that a draft follows the line picker. */
export function getTextDraftKey(number: string): string {
  return `text:${number}`;
}

function joinLines(firstLine: string, secondLine = ''): string {
  return [firstLine, secondLine].filter(Boolean).join('\n');
}
