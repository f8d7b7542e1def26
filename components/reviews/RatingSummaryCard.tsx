import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { SurfaceCard } from '@/components/common/SurfaceCard';
import { ProgressBar } from '@/components/common/indicators/ProgressBar';
import type { ReviewSummary } from '@/services/reviews/reviews.queries';
import { StarRating } from './StarRating';

export function RatingSummaryCard({ summary }: { summary: ReviewSummary }): ReactElement {
  const { t } = useTranslation('reviews');
  const { averageRating, totalCount, ratingCounts } = summary;
  return (
    <SurfaceCard className="flex-row items-center gap-5 px-4 py-3">
      <View className="items-center gap-0.5">
        <AppText variant="display">{averageRating.toFixed(1)}</AppText>
        <StarRating rating={averageRating} />
        <AppText variant="caption" color="textSecondary">
          {t('reviewCount', { count: totalCount })}
        </AppText>
      </View>
      <View className="flex-1 flex-row gap-2.5">
        <NumberColumn values={ratingCounts.map(({ rating }) => rating)} />
        <View className="flex-1 justify-around">
          {ratingCounts.map(({ rating, count }) => (
            <ProgressBar
              key={rating}
              progress={count / totalCount}
              label={t('ratingShareLabel', { rating })}
            />
          ))}
        </View>
        <NumberColumn values={ratingCounts.map(({ count }) => count)} />
      </View>
    </SurfaceCard>
  );
}

/** Hidden from screen readers, which read each bar's label and percentage instead. */
function NumberColumn({ values }: { values: number[] }): ReactElement {
  return (
    <View aria-hidden className="items-end gap-0.5">
      {values.map((value, index) => (
        <AppText key={index} variant="caption" color="textSecondary">
          {value}
        </AppText>
      ))}
    </View>
  );
}
