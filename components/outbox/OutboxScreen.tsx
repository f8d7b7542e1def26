import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GradientHeader } from '@/components/common/layout/GradientHeader';
import { Screen } from '@/components/common/layout/Screen';
import { ScreenScrollView } from '@/components/common/layout/ScreenScrollView';
import { SectionHeader } from '@/components/common/lists/SectionHeader';
import { EmptyState } from '@/components/common/states/EmptyState';
import { ErrorState } from '@/components/common/states/ErrorState';
import { ListSkeleton } from '@/components/common/states/ListSkeleton';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { useRefresh } from '@/components/session/useSyncStatus';
import { outboxQuery, type OutboxItem } from '@/services/outbox/outbox.queries';
import { OutboxItemCard } from './OutboxItemCard';

export function OutboxScreen(): ReactElement {
  const { t } = useTranslation('outbox');
  const refresh = useRefresh();
  return (
    <Screen>
      <GradientHeader title={t('title')} />
      <ScreenScrollView onRefresh={refresh}>
        <OutboxContent />
      </ScreenScrollView>
    </Screen>
  );
}

function OutboxContent(): ReactElement {
  const { t } = useTranslation('outbox');
  const { data: items, isError, refetch } = useLocalQuery(outboxQuery);
  if (isError) return <ErrorState onRetry={refetch} />;
  if (!items) return <ListSkeleton rowCount={3} hasMargin={false} />;
  if (items.length === 0)
    return (
      <EmptyState illustration="tasks" title={t('empty.title')} message={t('empty.message')} />
    );
  return (
    <>
      <OutboxSection
        title={t('sections.attention')}
        items={items.filter((item) => item.status !== 'pending')}
      />
      <OutboxSection
        title={t('sections.pending')}
        items={items.filter((item) => item.status === 'pending')}
      />
    </>
  );
}

function OutboxSection({
  title,
  items,
}: {
  title: string;
  items: OutboxItem[];
}): ReactElement | null {
  if (items.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} count={items.length} />
      {items.map((item) => (
        <OutboxItemCard key={item.id} item={item} />
      ))}
    </>
  );
}
