import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListSection } from '@/components/common/lists/flattenSections';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import {
  handledReviewsQuery,
  reviewQuery,
  reviewSummaryQuery,
  unhandledReviewsQuery,
  type ReviewItem,
  type ReviewSummary,
} from '@/services/reviews/reviews.queries';

const PAGE_SIZE = 30;

export type ReviewSegment = 'unhandled' | 'handled';

interface ReviewList {
  /** Both are undefined while loading. */
  summary: ReviewSummary | undefined;
  sections: ListSection<ReviewItem>[] | undefined;
  isError: boolean;
  loadMore(): void;
  retry(): void;
}

/** The review with `selectedId` gets a section at the top, unless it is first in `segment` anyway. */
export function useReviewList(segment: ReviewSegment, selectedId: string | null): ReviewList {
  const { t } = useTranslation('reviews');
  const [limit, setLimit] = useState(PAGE_SIZE);
  const queries = {
    summary: useLocalQuery(reviewSummaryQuery),
    unhandled: useLocalQuery(unhandledReviewsQuery),
    handled: useLocalQuery(handledReviewsQuery, { limit }),
    selected: useLocalQuery(reviewQuery, selectedId),
  };
  const reviews = queries[segment].data;
  const selected = queries.selected.currentData;

  const sections = useMemo(() => {
    if (!reviews || selected === undefined) return undefined;
    const section = {
      key: segment,
      title: t(`sections.${segment}.title`),
      detail: t(`sections.${segment}.order`),
    };
    if (!selected || selected.id === reviews[0]?.id) return [{ ...section, items: reviews }];
    return [
      { key: 'selected', title: t('sections.selected'), items: [selected] },
      { ...section, items: reviews.filter(({ id }) => id !== selected.id) },
    ];
  }, [reviews, segment, selected, t]);

  return {
    summary: queries.summary.data,
    sections,
    isError: Object.values(queries).some((query) => query.isError),
    loadMore() {
      if (segment === 'handled' && reviews?.length === limit) setLimit(limit + PAGE_SIZE);
    },
    retry() {
      for (const query of Object.values(queries)) query.refetch();
    },
  };
}
