import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ListRow } from '@/components/common/lists/ListRow';
import { showToast } from '@/components/common/overlays/toast';
import { useConfirm } from '@/components/common/overlays/useConfirm';
import { useCustomer } from '@/components/customers/useCustomer';
import { useCustomerContact } from '@/components/customers/useCustomerContact';
import { useWorkspace } from '@/components/session/contexts';
import { useCommand } from '@/components/session/useCommand';
import { useFormatters } from '@/components/session/useFormatters';
import { useDocument } from '@/components/session/useLocalQuery';
import { useNow } from '@/components/session/useNow';
import { useIsOnline } from '@/components/session/useSyncStatus';
import { requestReview } from '@/domain/commands/reviews/requestReview';
import type { Visit } from '@/domain/documents';
import {
  formatReviewRequestText,
  getReviewId,
  wasReviewRequestedRecently,
} from '@/domain/reviews/reviewRequests';
import { StarRating } from './StarRating';

/** For a won visit: the button, then the pending request, then the review. Otherwise nothing. */
export function RequestReviewButton({ visit }: { visit: Visit }): ReactElement | null {
  const { t } = useTranslation('reviews');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const nowMs = useNow();
  const isOnline = useIsOnline();
  const { organisation } = useWorkspace();
  const { formatCustomerName, formatDayAndTime } = useFormatters();
  const queueRequest = useCommand(requestReview);
  const customer = useCustomer(visit.customer_id);
  const { textDisabledReason } = useCustomerContact(customer);
  const review = useDocument('reviews', getReviewId(visit.id));
  if (visit.outcome !== 'won' || !customer || review === undefined) return null;

  const name = formatCustomerName(customer);
  const text = formatReviewRequestText(organisation.name, customer.name);

  async function confirmRequest(): Promise<void> {
    const isConfirmed = await confirm({
      icon: 'star',
      title: t('request.confirmTitle', { name }),
      message: t('request.confirmMessage', { text }),
      confirmLabel: t('request.confirmLabel'),
    });
    if (!isConfirmed || !(await queueRequest({ visit_id: visit.id }))) return;
    showToast({
      tone: 'success',
      message: t(isOnline ? 'request.queued' : 'request.queuedOffline'),
    });
  }

  if (review) {
    return (
      <ListRow
        title={t('request.received', { name })}
        subtitle={review.text}
        trailing={<StarRating rating={review.rating} size={14} />}
        hasChevron
        onPress={() => navigation.navigate('Reviews', { reviewId: review.id })}
      />
    );
  }
  if (!organisation.review_requests_enabled) return null;
  if (visit.review_requested_at !== null) {
    const canRequestAgain = !textDisabledReason && !wasReviewRequestedRecently(visit, nowMs);
    return (
      <ListRow
        icon="star"
        tone="warning"
        title={t('request.requested')}
        subtitle={formatDayAndTime(visit.review_requested_at)}
        trailingControl={
          canRequestAgain && (
            <Button
              label={t('request.askAgain')}
              variant="subtle"
              size="compact"
              onPress={confirmRequest}
            />
          )
        }
      />
    );
  }
  return (
    <View className="gap-1.5">
      <Button
        label={t('request.button')}
        icon="star"
        variant="subtle"
        isDisabled={!!textDisabledReason}
        onPress={confirmRequest}
      />
      {!!textDisabledReason && (
        <AppText variant="footnote" color="textSecondary" className="text-center">
          {textDisabledReason}
        </AppText>
      )}
    </View>
  );
}
