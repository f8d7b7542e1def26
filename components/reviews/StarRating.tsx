import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { RATINGS } from '@/domain/reviews/ratings';

interface StarRatingProps {
  /** Drawn to the nearest half star. */
  rating: number;
  size?: number;
}

export function StarRating({ rating, size = 16 }: StarRatingProps): ReactElement {
  const { t } = useTranslation('reviews');
  const drawnRating = Math.round(rating * 2) / 2;
  return (
    <View
      accessible
      role="img"
      aria-label={t('ratingLabel', { rating: Number(rating.toFixed(1)) })}
      className="flex-row gap-px"
    >
      {RATINGS.map((star) => {
        if (star > Math.ceil(drawnRating)) {
          return <Icon key={star} name="star-outline" size={size} color="borderStrong" />;
        }
        const name = star > drawnRating ? 'star-half' : 'star';
        return <Icon key={star} name={name} size={size} color="warningSolid" />;
      })}
    </View>
  );
}
