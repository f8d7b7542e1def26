import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { PlainHeader } from '@/components/common/layout/PlainHeader';
import { useWorkspace } from '@/components/session/contexts';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import type { TeamChat } from '@/domain/documents';
import { ChatAvatar } from './ChatAvatar';
import { formatMemberNames, getChatTitle } from './chatText';

const ONE_LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE };

export function ChatHeader({ chat }: { chat: TeamChat }): ReactElement {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const isGroup = chat.kind === 'group';
  return (
    <PlainHeader
      variant="back"
      titleContent={
        <View className="flex-row items-center gap-2.5">
          <ChatAvatar chat={chat} />
          <View className="flex-1">
            <AppText role="heading" variant="headline" {...ONE_LINE_PROPS}>
              {getChatTitle(chat, workspace)}
            </AppText>
            <AppText variant="footnote" color="textSecondary" {...ONE_LINE_PROPS}>
              {isGroup ? formatMemberNames(chat.member_ids, workspace) : t('title')}
            </AppText>
          </View>
        </View>
      }
      actions={
        isGroup && (
          <IconButton
            icon="ellipsis-horizontal"
            label={t('details.title')}
            onPress={() => navigation.navigate('ChatDetails', { chatId: chat.id })}
          />
        )
      }
    />
  );
}
