import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChatAvatar } from '@/components/chat/ChatAvatar';
import { getChatTitle } from '@/components/chat/chatText';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { PressableScale } from '@/components/common/PressableScale';
import { TextSpan } from '@/components/common/TextSpan';
import { UnreadDot } from '@/components/common/indicators/UnreadDot';
import { getTitleInset } from '@/components/common/lists/RowContent';
import { RowFrame } from '@/components/common/lists/RowFrame';
import { splitTextSegments } from '@/components/common/messaging/textSegments';
import { playHaptic } from '@/components/common/theme/haptics';
import { useWorkspace } from '@/components/session/contexts';
import { findMember } from '@/components/session/memberNames';
import { useCommand } from '@/components/session/useCommand';
import { useFormatters } from '@/components/session/useFormatters';
import { markNotificationsRead } from '@/domain/commands/notifications/markNotificationsRead';
import type { User } from '@/domain/documents';
import { findMentionRanges } from '@/domain/mentions';
import { getFirstName } from '@/domain/names';
import type { NotificationItem } from '@/services/notifications/notifications.queries';
import { NOTIFICATION_APPEARANCES } from './notificationSections';

interface NotificationRowProps {
  item: NotificationItem;
  onPress: (item: NotificationItem) => void;
}

export const NotificationRow = memo(function NotificationRow({
  item,
  onPress,
}: NotificationRowProps): ReactElement {
  const { t } = useTranslation(['notifications', 'common']);
  const workspace = useWorkspace();
  const time = useFormatters().formatListTime(item.at);
  const markRead = useCommand(markNotificationsRead);
  const { icon, tone } = NOTIFICATION_APPEARANCES[item.kind];
  const title = item.chat ? getChatTitle(item.chat, workspace) : item.title;
  const actor = findMember(item.actor_id, workspace);
  const labelParts = [title, item.body, item.cardTitle, time, !item.read && t('common:unread')];

  function markItemRead(): void {
    playHaptic('medium');
    void markRead({ notification_id: item.id, seen_at: item.at });
  }

  const unreadProps = !item.read && {
    accessibilityActions: [{ name: 'longpress', label: t('markRead') }],
    onAccessibilityAction: markItemRead,
    onLongPress: markItemRead,
  };
  return (
    <RowFrame dividerInset={getTitleInset(true)}>
      <PressableScale
        {...unreadProps}
        aria-label={labelParts.filter(Boolean).join(', ')}
        className="flex-row gap-3 py-3"
        onPress={() => onPress(item)}
      >
        {item.chat ? <ChatAvatar chat={item.chat} /> : <IconTile icon={icon} tone={tone} />}
        <View className="flex-1">
          <View className="flex-row gap-2">
            <AppText variant="label" numberOfLines={2} className="flex-1">
              {actor && !item.chat ? emphasizeActor(title, actor) : title}
            </AppText>
            <AppText variant="caption" color="textSecondary" className="shrink-0 pt-0.5">
              {time}
            </AppText>
          </View>
          <View className="flex-row gap-2">
            <AppText
              variant="subhead"
              color={item.read ? 'textSecondary' : 'textPrimary'}
              numberOfLines={2}
              className="flex-1"
            >
              {highlightMentions(item.body, workspace.users)}
            </AppText>
            <View className="w-2.5 pt-[5px]">{!item.read && <UnreadDot />}</View>
          </View>
          {!!item.cardTitle && (
            <View className="mt-1 flex-row items-center gap-1">
              <Icon name="board" size={12} />
              <AppText variant="caption" color="textSecondary" numberOfLines={1} className="flex-1">
                {item.cardTitle}
              </AppText>
            </View>
          )}
        </View>
      </PressableScale>
    </RowFrame>
  );
});

/** In "Luis tagged you", only the name keeps the title's weight. */
function emphasizeActor(title: string, actor: User): ReactNode {
  const name = [actor.name, getFirstName(actor.name)].find((text) => title.startsWith(`${text} `));
  if (!name) return title;
  return (
    <>
      {name}
      <TextSpan weight="regular">{title.slice(name.length)}</TextSpan>
    </>
  );
}

/** Unlike LinkedText it adds no links, which would take taps from the row. */
function highlightMentions(body: string, users: User[]): ReactNode {
  return splitTextSegments(body, findMentionRanges(body, users)).map(({ type, start, end }) =>
    type === 'mention' ? (
      <TextSpan key={start} color="accent" weight="semibold">
        {body.slice(start, end)}
      </TextSpan>
    ) : (
      body.slice(start, end)
    ),
  );
}
