import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/IconButton';
import { FloatingBar } from '@/components/common/layout/FloatingBar';
import { FloatingBarSpacer } from '@/components/common/layout/FloatingBarSpacer';
import { GradientHeader } from '@/components/common/layout/GradientHeader';
import { Screen } from '@/components/common/layout/Screen';
import { SectionedList } from '@/components/common/lists/SectionedList';
import { EmptyState } from '@/components/common/states/EmptyState';
import { ErrorState } from '@/components/common/states/ErrorState';
import { ListSkeleton } from '@/components/common/states/ListSkeleton';
import { OutboxPill } from '@/components/outbox/OutboxPill';
import { useSession } from '@/components/session/contexts';
import { useCommand } from '@/components/session/useCommand';
import { usePagedQuery } from '@/components/session/usePagedQuery';
import { useIsLoaded, useRefresh } from '@/components/session/useSyncStatus';
import { markNotificationsRead } from '@/domain/commands/notifications/markNotificationsRead';
import {
  notificationPageQuery,
  type NotificationItem,
} from '@/services/notifications/notifications.queries';
import { NotificationPermissionBanner } from './NotificationPermissionBanner';
import { NotificationRow } from './NotificationRow';
import { groupNotifications } from './notificationSections';
import { useOpenNotification } from './useOpenNotification';

const getItemKey = (item: NotificationItem): string => item.id;

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation('notifications');
  const { userId } = useSession();
  const isLoaded = useIsLoaded();
  const refresh = useRefresh();
  const markRead = useCommand(markNotificationsRead);
  const openNotification = useOpenNotification();
  const { data, isError, olderRowsStatus, loadMore, retry } = usePagedQuery(
    notificationPageQuery,
    (limit) => ({ limit }),
    { collection: 'notifications', scopeId: userId },
  );
  const items = data?.items;
  const newestUnread = items?.find(({ read }) => !read);
  const sections = useMemo(() => groupNotifications(items ?? []), [items]);
  const renderItem = useCallback(
    (item: NotificationItem) => <NotificationRow item={item} onPress={openNotification} />,
    [openNotification],
  );

  function renderContent(): ReactElement {
    if (isError) return <ErrorState onRetry={retry} />;
    if (!items || (items.length === 0 && !isLoaded)) return <ListSkeleton />;
    return (
      <SectionedList
        sections={sections}
        getItemKey={getItemKey}
        renderItem={renderItem}
        footer={<FloatingBarSpacer />}
        onRefresh={refresh}
        onEndReached={loadMore}
        isLoadingMore={olderRowsStatus === 'loading'}
        emptyState={
          <EmptyState
            illustration="notifications"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
      />
    );
  }

  return (
    <Screen>
      <GradientHeader
        title={t('title')}
        actions={
          newestUnread && (
            <IconButton
              icon="checkmark-done"
              label={t('markAllRead')}
              tone="header"
              onPress={() => markRead({ seen_at: newestUnread.at })}
            />
          )
        }
      />
      <NotificationPermissionBanner />
      {renderContent()}
      <FloatingBar isAboveTabBar={false}>
        <OutboxPill />
      </FloatingBar>
    </Screen>
  );
}
