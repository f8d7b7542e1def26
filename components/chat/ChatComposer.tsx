import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardPickerSheet } from '@/components/board/CardPickerSheet';
import { IconButton } from '@/components/common/IconButton';
import { Composer } from '@/components/common/messaging/Composer';
import { useAttachments } from '@/components/media/useAttachments';
import { useWorkspace } from '@/components/session/contexts';
import { useCommand } from '@/components/session/useCommand';
import { useDraft } from '@/components/session/useDraft';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { useTeammates } from '@/components/session/useTeammates';
import { sendTeamMessage } from '@/domain/commands/chat/messages';
import type { TeamChat } from '@/domain/documents';
import { LONG_TEXT_MAX_LENGTH } from '@/domain/fields';
import { getFirstName } from '@/domain/names';
import { cardSummaryQuery } from '@/services/chat/cardSummary.queries';
import { SharedCard } from './SharedCard';
import { getChatTitle } from './chatText';

interface ChatComposerProps {
  chat: TeamChat;
  onSent: () => void;
}

export function ChatComposer({ chat, onSent }: ChatComposerProps): ReactElement {
  const { t } = useTranslation('chat');
  const title = getChatTitle(chat, useWorkspace());
  const members = useTeammates().filter(({ id }) => chat.member_ids.includes(id));
  const queueMessage = useCommand(sendTeamMessage);
  const [body, setBody] = useDraft(`chat:${chat.id}`);
  const [cardId, setCardId] = useDraft(`chat-card:${chat.id}`);
  const { currentData: card } = useLocalQuery(cardSummaryQuery, cardId);
  const [isPickingCard, setIsPickingCard] = useState(false);
  const media = useAttachments(`chat:${chat.id}`, [
    {
      label: t('card.share'),
      subtitle: t('card.shareHint'),
      icon: 'board',
      tone: 'info',
      onPress: () => setIsPickingCard(true),
    },
  ]);
  const [isSending, setIsSending] = useState(false);
  const isDirect = chat.kind === 'direct';

  async function sendDraft(): Promise<void> {
    setIsSending(true);
    const clientId = await queueMessage({
      chat_id: chat.id,
      body,
      attachments: media.attachments,
      card_id: cardId || null,
    });
    setIsSending(false);
    if (!clientId) return;
    setBody('');
    setCardId('');
    void media.clear();
    onSent();
  }

  return (
    <>
      <Composer
        value={body}
        onChangeText={setBody}
        onSend={sendDraft}
        placeholder={
          isDirect ? t('composer.direct', { name: getFirstName(title) }) : t('composer.group')
        }
        onAttach={media.onAttach}
        hasAttachments={media.hasAttachments || cardId !== ''}
        people={members}
        maxLength={LONG_TEXT_MAX_LENGTH}
        isSending={isSending || media.isPreparing}
        disabledReason={
          isDirect && members.length === 0 ? t('composer.inactive', { name: title }) : undefined
        }
      >
        {cardId !== '' && card !== undefined && (
          <View className="flex-row items-center gap-1 py-1">
            <SharedCard card={card} />
            <IconButton
              icon="close"
              label={t('card.remove')}
              variant="text"
              onPress={() => setCardId('')}
            />
          </View>
        )}
        {media.strip}
      </Composer>
      <CardPickerSheet
        title={t('card.share')}
        isVisible={isPickingCard}
        onClose={() => setIsPickingCard(false)}
        onSelect={(card) => setCardId(card.id)}
      />
    </>
  );
}
