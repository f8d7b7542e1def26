import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { PressableScale } from '@/components/common/PressableScale';
import { UnreadDot } from '@/components/common/UnreadDot';
import { RowFrame } from '@/components/common/lists/RowFrame';
import { useWorkspace } from '@/components/session/contexts';
import { useFormatters } from '@/components/session/useFormatters';
import { formatPreview } from '@/components/inbox/messageText';
import type { ConversationListItem } from '@/services/inbox/inbox.queries';
import { ConversationStatus } from './ConversationStatus';

const AVATAR_SIZE = 46;
const AVATAR_GAP = 12;

interface ConversationRowProps {
  item: ConversationListItem;
  onLongPress: (item: ConversationListItem) => void;
}

export const ConversationRow = memo(function ConversationRow({
  item,
  onLongPress,
}: ConversationRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const { formatListTime, formatPhone } = useFormatters();
  const { myLines } = workspace;
  const name = item.customerName || formatPhone(item.number);
  const line = myLines.length > 1 && myLines.find(({ id }) => id === item.line_id);
  const isUnread = item.unread_count > 0;

  return (
    <RowFrame dividerInset={AVATAR_SIZE + AVATAR_GAP} testID="conversation">
      <PressableScale
        className="min-h-[74px] flex-row items-center gap-3 py-3"
        accessibilityActions={[{ name: 'longpress', label: t('actions.more') }]}
        onAccessibilityAction={() => onLongPress(item)}
        onLongPress={() => onLongPress(item)}
        onPress={() =>
          navigation.navigate('Conversation', { lineId: item.line_id, number: item.number })
        }
      >
        <Avatar name={item.customerName} size={AVATAR_SIZE} />
        <View className="flex-1 gap-1">
          <View className="flex-row items-center gap-2">
            <View className="flex-1 flex-row items-baseline gap-1.5">
              <AppText
                variant="headline"
                weight={isUnread ? 'bold' : 'semibold'}
                numberOfLines={1}
                className="max-w-full"
              >
                {name}
              </AppText>
              {line && (
                <AppText
                  variant="caption"
                  color="textSecondary"
                  numberOfLines={1}
                  className="flex-1"
                >
                  · {line.label}
                </AppText>
              )}
            </View>
            <AppText
              variant="caption"
              weight={isUnread ? 'semibold' : 'medium'}
              color={isUnread ? 'accent' : 'textSecondary'}
            >
              {formatListTime(item.last_message_at)}
            </AppText>
          </View>
          <View className="flex-row items-center gap-1.5">
            <ConversationStatus item={item} />
            <AppText
              variant="subhead"
              weight={isUnread ? 'medium' : 'regular'}
              color={isUnread ? 'textPrimary' : 'textSecondary'}
              numberOfLines={1}
              className="flex-1"
            >
              {formatPreview(item.last_message, workspace)}
            </AppText>
            {isUnread && <UnreadDot />}
          </View>
        </View>
      </PressableScale>
    </RowFrame>
  );
});
