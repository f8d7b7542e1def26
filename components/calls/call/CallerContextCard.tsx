import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getNameInSentence } from '@/components/calls/callText';
import { useNextVisit } from '@/components/calls/useNextVisit';
import { ListRow } from '@/components/common/lists/ListRow';
import { RowGroup } from '@/components/common/lists/RowGroup';
import { useWorkspace } from '@/components/session/contexts';
import { useFormatters } from '@/components/session/useFormatters';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { joinDetails } from '@/i18n/joinDetails';
import { openCardsQuery } from '@/services/board/board.queries';
import { lastCustomerTextQuery } from '@/services/calls/callScreen.queries';

/** What the member should know before they answer. Renders nothing for a first-time caller. */
export function CallerContextCard({ customerId }: { customerId: string }): ReactElement | null {
  const { t } = useTranslation('calls');
  const workspace = useWorkspace();
  const { formatDayAndTime, formatListTime, formatMoney } = useFormatters();
  const visit = useNextVisit(customerId);
  const card = useLocalQuery(openCardsQuery, customerId).currentData?.[0];
  const message = useLocalQuery(lastCustomerTextQuery, customerId).currentData;
  if (!visit && !card && !message) return null;

  return (
    <RowGroup>
      {visit && (
        <ListRow
          icon="calendar"
          tone="info"
          overline={t('context.nextVisit')}
          title={t('context.visitWith', {
            time: formatDayAndTime(visit.start),
            name: getNameInSentence(visit.assignee_id, workspace),
          })}
        />
      )}
      {card && (
        <ListRow
          icon="board"
          tone="info"
          overline={joinDetails(
            t('context.openCard'),
            card.stage.name,
            !!card.value_cents && formatMoney(card.value_cents),
          )}
          title={card.title}
          titleLineCount={1}
        />
      )}
      {message && (
        <ListRow
          icon="chatbubble"
          overline={t('context.lastText', { time: formatListTime(message.created_at) })}
          title={
            message.body ? t('context.quotedText', { text: message.body }) : t('context.attachment')
          }
        />
      )}
    </RowGroup>
  );
}
