import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { PressableScale } from '@/components/common/PressableScale';
import { TintedCard } from '@/components/common/TintedCard';
import { Badge } from '@/components/common/indicators/Badge';
import { useFormatters } from '@/components/session/useFormatters';
import { isLowRating } from '@/domain/reviews/ratings';
import type { ReviewItem } from '@/services/reviews/reviews.queries';
import { ReviewActions } from './ReviewActions';
import { StarRating } from './StarRating';

export const ReviewCard = memo(function ReviewCard({
  review,
}: {
  review: ReviewItem;
}): ReactElement {
  const { t } = useTranslation('reviews');
  const navigation = useNavigation();
  const { formatCustomerName, formatListTime } = useFormatters();
  const { customer, rating, text } = review;
  const name = customer ? formatCustomerName(customer) : t('unknownCustomer');
  const isLow = isLowRating(rating);
  return (
    <TintedCard
      tone={isLow ? 'danger' : 'success'}
      className="mb-2.5 gap-2.5 p-3.5"
      testID="review"
    >
      <PressableScale
        disabled={!customer}
        className="min-h-11 flex-row gap-3"
        onPress={() => customer && navigation.navigate('Customer', { customerId: customer.id })}
      >
        <Avatar name={name} size={44} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row gap-2">
            <AppText variant="label" numberOfLines={2} className="flex-1">
              {name}
            </AppText>
            <AppText variant="caption" color="textSecondary" className="mt-0.5">
              {formatListTime(review.created_at)}
            </AppText>
          </View>
          <View className="min-h-[22px] flex-row flex-wrap items-center gap-2">
            <StarRating rating={rating} />
            {isLow && <Badge tone="danger" label={t('lowRating')} />}
          </View>
        </View>
      </PressableScale>
      <AppText selectable color={text ? 'textPrimary' : 'textSecondary'}>
        {text || t('noComment')}
      </AppText>
      <ReviewActions review={review} customerName={name} />
    </TintedCard>
  );
});
