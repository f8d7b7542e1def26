import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { ListRow } from '@/components/common/lists/ListRow';
import { useSetReviewHandled } from '@/components/reviews/useSetReviewHandled';
import { useFormatters } from '@/components/session/useFormatters';
import type { ReviewItem } from '@/services/reviews/reviews.queries';
import { TaskSubtitle } from './TaskSubtitle';

interface ReviewTaskRowProps {
  review: ReviewItem;
  overdueDay: string | null;
}

export const ReviewTaskRow = memo(function ReviewTaskRow({
  review,
  overdueDay,
}: ReviewTaskRowProps): ReactElement {
  const { t } = useTranslation(['tasks', 'common']);
  const navigation = useNavigation();
  const { formatCustomerName } = useFormatters();
  const setHandled = useSetReviewHandled();
  const name = review.customer ? formatCustomerName(review.customer) : t('review.anonymous');
  return (
    <ListRow
      icon="star"
      tone="warning"
      title={t('review.title', { rating: review.rating })}
      subtitle={<TaskSubtitle due={overdueDay} details={name} />}
      onPress={() => navigation.navigate('Reviews', { reviewId: review.id })}
      trailingControl={
        <Button
          variant="subtle"
          size="compact"
          label={t('common:actions.done')}
          aria-label={t('review.markHandled', { name })}
          onPress={() => void setHandled(review.id, true)}
        />
      }
    />
  );
});
