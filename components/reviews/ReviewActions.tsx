import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { useCustomerContact } from '@/components/customers/useCustomerContact';
import { useWorkspace } from '@/components/session/contexts';
import { getFirstName } from '@/domain/names';
import { isLowRating } from '@/domain/reviews/ratings';
import type { ReviewItem } from '@/services/reviews/reviews.queries';
import { useSetReviewHandled } from './useSetReviewHandled';

interface ReviewActionsProps {
  review: ReviewItem;
  customerName: string;
}

/** A low rating leads with a call, and any other with a text of thanks. */
export function ReviewActions({ review, customerName }: ReviewActionsProps): ReactElement {
  const { t } = useTranslation('reviews');
  const { organisation, users } = useWorkspace();
  const contact = useCustomerContact(review.customer);
  const setReviewHandled = useSetReviewHandled();
  const name = getFirstName(review.customer?.name ?? '') || customerName;
  const callAction = {
    icon: 'call',
    label: t('actions.call', { name }),
    isDisabled: !!contact.callDisabledReason,
    onPress: () => contact.call(),
  } as const;
  const textAction = {
    icon: 'chatbubble',
    label: t('actions.text', { name }),
    isDisabled: !!contact.textDisabledReason,
    onPress: () => contact.openConversation(),
  } as const;

  if (review.handled) {
    const handler = users.find(({ id }) => id === review.handled_by_id);
    return (
      <View className="flex-row items-center gap-2">
        <AppText variant="footnote" color="textSecondary" className="flex-1">
          {handler ? t('handledBy', { name: getFirstName(handler.name) }) : t('handled')}
        </AppText>
        {!callAction.isDisabled && <IconButton {...callAction} tone="success" />}
        {!textAction.isDisabled && <IconButton {...textAction} tone="accent" />}
        <Button
          variant="outlined"
          size="compact"
          label={t('actions.reopen')}
          onPress={() => setReviewHandled(review.id, false)}
        />
      </View>
    );
  }

  const suggestedText = t('thanksText', { companyName: organisation.name });
  const isLow = isLowRating(review.rating);
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      {isLow ? (
        <Button {...callAction} size="medium" className="max-w-full grow" />
      ) : (
        <Button
          {...textAction}
          label={t('actions.sayThanks')}
          variant="subtle"
          size="medium"
          className="grow"
          onPress={() => contact.openConversation({ suggestedText })}
        />
      )}
      <IconButton {...(isLow ? textAction : callAction)} tone="accent" />
      <Button
        label={t('actions.markHandled')}
        variant="outlined"
        size="medium"
        className="grow"
        onPress={() => setReviewHandled(review.id, true)}
      />
      {!!contact.textDisabledReason && (
        <AppText variant="footnote" color="textSecondary" className="w-full text-center">
          {contact.textDisabledReason}
        </AppText>
      )}
    </View>
  );
}
