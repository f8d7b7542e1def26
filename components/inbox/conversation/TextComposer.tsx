import { useImperativeHandle, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useExclusiveAction } from '@/components/common/forms/useExclusiveAction';
import { Composer } from '@/components/common/messaging/Composer';
import { showToast } from '@/components/common/overlays/toast';
import { playHaptic } from '@/components/common/theme/haptics';
import { useAttachments } from '@/components/media/useAttachments';
import { useCommand } from '@/components/session/useCommand';
import { useDraft } from '@/components/session/useDraft';
import { useFormatters } from '@/components/session/useFormatters';
import type { Attachment } from '@/domain/collections/media';
import { sendMessage } from '@/domain/commands/texting/sendMessage';
import type { PhoneLine } from '@/domain/documents';
import { MAX_ATTACHMENT_COUNT } from '@/domain/media/attachments';
import { getFirstName } from '@/domain/names';
import { MESSAGE_MAX_LENGTH } from '@/domain/texting/queueOutboundMessage';
import { translateErrorCode } from '@/i18n/lookups';
import type { ConversationDetails } from '@/services/inbox/thread.queries';
import { LinePicker } from './LinePicker';
import { SavedReplyPicker } from './SavedReplyPicker';

export interface TextComposerHandle {
  addToDraft(body: string, attachments: Attachment[]): Promise<void>;
}

export interface TextComposerProps {
  details: ConversationDetails;
  line: PhoneLine;
  /** Shown after the draft, and stored only once the user edits it. */
  suggestedText?: string;
  onSuggestionUsed: () => void;
  onLineChange: (lineId: string) => void;
  onSent: () => void;
  ref: Ref<TextComposerHandle>;
}

export function TextComposer({
  details: { conversation, customer, number, restriction },
  line,
  suggestedText,
  onSuggestionUsed,
  onLineChange,
  onSent,
  ref,
}: TextComposerProps): ReactElement {
  const { t } = useTranslation('inbox');
  const { formatPhone } = useFormatters();
  const queueMessage = useCommand(sendMessage);
  // The key leaves out the line, so that a draft follows the line picker.
  const draftKey = `text:${number}`;
  const [draft, setDraft] = useDraft(draftKey);
  const media = useAttachments(draftKey);
  const [usedSuggestion, setUsedSuggestion] = useState<string>();
  const body = joinLines(draft, suggestedText === usedSuggestion ? '' : suggestedText);
  const customerName = customer?.name ?? '';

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
    const input = { line_id: line.id, number, body, attachments: media.attachments };
    const queueing = queueMessage(input);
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
      autoFocus={!conversation}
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
}

function joinLines(firstLine: string, secondLine = ''): string {
  return [firstLine, secondLine].filter(Boolean).join('\n');
}
