import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@/components/common/controls/SegmentedControl';
import { FloatingBar } from '@/components/common/layout/FloatingBar';
import { FloatingBarSpacer } from '@/components/common/layout/FloatingBarSpacer';
import { GradientHeader } from '@/components/common/layout/GradientHeader';
import { Screen } from '@/components/common/layout/Screen';
import { SectionedList } from '@/components/common/lists/SectionedList';
import { EmptyState } from '@/components/common/states/EmptyState';
import { ErrorState } from '@/components/common/states/ErrorState';
import type { ScreenProps } from '@/components/navigation/routes';
import { OutboxPill } from '@/components/outbox/OutboxPill';
import { useIsLoaded, useRefresh } from '@/components/session/useSyncStatus';
import type { ReviewItem } from '@/services/reviews/reviews.queries';
import { RatingSummaryCard } from './RatingSummaryCard';
import { ReviewCard } from './ReviewCard';
import { ReviewsSkeleton } from './ReviewsSkeleton';
import { useReviewList, type ReviewSegment } from './useReviewList';

const getReviewKey = (review: ReviewItem): string => review.id;
const renderReview = (review: ReviewItem): ReactElement => <ReviewCard review={review} />;

export function ReviewsScreen({ navigation, route }: ScreenProps<'Reviews'>): ReactElement {
  const { t } = useTranslation('reviews');
  const isLoaded = useIsLoaded();
  const refresh = useRefresh();
  const [segment, setSegment] = useState<ReviewSegment>('unhandled');
  const { summary, sections, isError, loadMore, retry } = useReviewList(
    segment,
    route.params?.reviewId ?? null,
  );
  const handledCount = summary && summary.totalCount - summary.unhandledCount;

  function selectSegment(nextSegment: ReviewSegment): void {
    navigation.setParams({ reviewId: undefined });
    setSegment(nextSegment);
  }

  function renderContent(): ReactElement {
    if (isError) return <ErrorState onRetry={retry} />;
    if (!summary || !sections || (summary.totalCount === 0 && !isLoaded))
      return <ReviewsSkeleton />;
    const emptyKind = summary.totalCount === 0 ? 'none' : segment;
    return (
      <SectionedList
        key={segment}
        sections={sections}
        getItemKey={getReviewKey}
        renderItem={renderReview}
        header={summary.totalCount > 0 ? <RatingSummaryCard summary={summary} /> : null}
        footer={<FloatingBarSpacer />}
        onRefresh={refresh}
        onEndReached={loadMore}
        emptyState={
          <EmptyState
            illustration="reviews"
            title={t(`empty.${emptyKind}.title`)}
            message={t(`empty.${emptyKind}.message`)}
          />
        }
      />
    );
  }

  return (
    <Screen>
      <GradientHeader title={t('title')}>
        <SegmentedControl
          value={segment}
          onChange={selectSegment}
          options={[
            { value: 'unhandled', label: t('segments.unhandled'), count: summary?.unhandledCount },
            { value: 'handled', label: t('segments.handled'), count: handledCount },
          ]}
        />
      </GradientHeader>
      {renderContent()}
      <FloatingBar isAboveTabBar={false}>
        <OutboxPill />
      </FloatingBar>
    </Screen>
  );
}
