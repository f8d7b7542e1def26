import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '@/components/common/lists/SwitchRow';
import { useCustomerContact } from '@/components/customers/useCustomerContact';
import { useWorkspace } from '@/components/session/contexts';
import { useCommand } from '@/components/session/useCommand';
import { requestReview } from '@/domain/commands/reviews/requestReview';
import type { Visit } from '@/domain/documents';
import type { VisitWithCustomer } from '@/services/schedule/visits.queries';

interface ReviewRequestOffer {
  row: ReactElement;
  /** Call after the outcome has been queued. Does nothing while the switch is off. */
  queueRequest(): Promise<void>;
}

/** Offers to text a review link with a won `outcome`. Null when no link can be sent. */
export function useReviewRequestOffer(
  visit: VisitWithCustomer | null,
  outcome: Visit['outcome'],
): ReviewRequestOffer | null {
  const { t } = useTranslation('reviews');
  const { organisation } = useWorkspace();
  const { textDisabledReason } = useCustomerContact(visit?.customer);
  const queueReviewRequest = useCommand(requestReview);
  const [checkedVisitId, setCheckedVisitId] = useState<string | null>(null);

  if (outcome !== 'won' || !visit || visit.review_requested_at !== null) return null;
  if (!organisation.review_requests_enabled || textDisabledReason) return null;

  const isChecked = checkedVisitId === visit.id;
  return {
    row: (
      <SwitchRow
        variant="plain"
        icon="star"
        tone="warning"
        title={t('request.button')}
        subtitle={t('request.offerHint')}
        isChecked={isChecked}
        onChange={(isOn) => setCheckedVisitId(isOn ? visit.id : null)}
      />
    ),
    async queueRequest() {
      if (isChecked) await queueReviewRequest({ visit_id: visit.id });
    },
  };
}
