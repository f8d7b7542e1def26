import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { PressableScale } from '@/components/common/PressableScale';
import { UnreadDot } from '@/components/common/indicators/UnreadDot';
import { useIsNarrowWindow } from '@/components/common/layout/useIsNarrowWindow';
import { RowFrame } from '@/components/common/lists/RowFrame';

export const INBOX_AVATAR_SIZE = 46;
const AVATAR_GAP = 12;

interface InboxRowProps {
  avatar: ReactNode;
  title: string;
  /** Follows `title` in the width that it leaves. Hidden in a narrow window. */
  titleDetail?: string;
  time: string;
  /** Rendered before `preview`. */
  badge?: ReactNode;
  preview: string;
  isUnread: boolean;
  unreadIndicator?: ReactNode;
  onPressIn?: () => void;
  onPress: () => void;
  onLongPress?: () => void;
  'aria-label'?: string;
  testID?: string;
}

/** A conversation or team chat in the Inbox. */
export function InboxRow({
  avatar,
  title,
  titleDetail,
  time,
  badge,
  preview,
  isUnread,
  unreadIndicator = <UnreadDot />,
  onLongPress,
  testID,
  ...pressableProps
}: InboxRowProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowWindow();
  return (
    <RowFrame dividerInset={INBOX_AVATAR_SIZE + AVATAR_GAP} testID={testID}>
      <PressableScale
        {...pressableProps}
        className="min-h-[74px] flex-row items-center gap-3 py-3"
        accessibilityActions={onLongPress && [{ name: 'longpress', label: t('actions.more') }]}
        onAccessibilityAction={onLongPress}
        onLongPress={onLongPress}
      >
        {avatar}
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-center gap-2">
            <View className="flex-1 flex-row items-baseline gap-1.5">
              <AppText
                variant="headline"
                weight={isUnread ? 'bold' : 'semibold'}
                numberOfLines={1}
                className="max-w-full"
              >
                {title}
              </AppText>
              {!!titleDetail && !isNarrow && (
                <AppText
                  variant="caption"
                  color="textSecondary"
                  numberOfLines={1}
                  className="flex-1"
                >
                  · {titleDetail}
                </AppText>
              )}
            </View>
            <AppText
              variant="caption"
              weight={isUnread ? 'semibold' : 'medium'}
              color={isUnread ? 'accent' : 'textSecondary'}
            >
              {time}
            </AppText>
          </View>
          <View className="min-h-6 flex-row items-center gap-1.5">
            {badge}
            <AppText
              variant="subhead"
              weight={isUnread ? 'medium' : 'regular'}
              color={isUnread ? 'textPrimary' : 'textSecondary'}
              numberOfLines={1}
              className="flex-1"
            >
              {preview}
            </AppText>
            {isUnread && unreadIndicator}
          </View>
        </View>
      </PressableScale>
    </RowFrame>
  );
}
