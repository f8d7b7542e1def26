import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/common/indicators/Badge';
import type { ConversationListItem } from '@/services/inbox/inbox.queries';

/** The conversation's most urgent state, as a badge before its preview. */
export function ConversationStatus({ item }: { item: ConversationListItem }): ReactElement | null {
  const { t } = useTranslation(['inbox', 'common']);
  if (item.handover_reason === 'emergency') {
    return <Badge tone="danger" icon="warning" label={t('assistant.emergencyChip')} />;
  }
  if (item.lastStatus === 'failed') {
    return <Badge tone="danger" icon="alert-circle" label={t('common:message.status.failed')} />;
  }
  if (item.handover_reason) return <Badge tone="warning" label={t('assistant.handoverChip')} />;
  if (item.ai_active) return <Badge tone="assistant" icon="sparkles" label={t('assistant.chip')} />;
  if (item.lastStatus === 'queued') {
    return <Badge tone="accent" icon="time-outline" label={t('common:message.status.queued')} />;
  }
  return null;
}
