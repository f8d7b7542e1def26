import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/common/overlays/toast';
import { useCommand } from '@/components/session/useCommand';
import { setReviewHandled } from '@/domain/commands/reviews/setReviewHandled';

/** Returns a function that handles or reopens a review, and shows a toast with Undo. */
export function useSetReviewHandled(): (reviewId: string, isHandled: boolean) => Promise<void> {
  const { t } = useTranslation(['reviews', 'common']);
  const setHandled = useCommand(setReviewHandled);
  return useCallback(
    async (reviewId, isHandled) => {
      if (!(await setHandled({ review_id: reviewId, handled: isHandled }))) return;
      showToast({
        tone: 'success',
        message: t(isHandled ? 'markedHandled' : 'reopened'),
        action: {
          label: t('common:actions.undo'),
          onPress: () => setHandled({ review_id: reviewId, handled: !isHandled }),
        },
      });
    },
    [setHandled, t],
  );
}
