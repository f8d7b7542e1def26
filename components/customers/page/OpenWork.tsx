import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/common/lists/ListRow';
import { RowGroup } from '@/components/common/lists/RowGroup';
import { useWorkspace } from '@/components/session/contexts';
import { useFormatters } from '@/components/session/useFormatters';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { useMemberNames } from '@/components/session/useMemberNames';
import { useNow } from '@/components/session/useNow';
import { joinDetails } from '@/i18n/joinDetails';
import { openCardsQuery } from '@/services/board/board.queries';
import { nextCustomerVisitQuery } from '@/services/schedule/visits.queries';

/** The customer's next visit and open cards. */
export function OpenWork({ customerId }: { customerId: string }): ReactElement | null {
  const { t } = useTranslation('customers');
  const navigation = useNavigation();
  const { user } = useWorkspace();
  const { formatDayAndTime, formatMoney } = useFormatters();
  const { getShortName } = useMemberNames();
  const { data: visit } = useLocalQuery(nextCustomerVisitQuery, { customerId, nowMs: useNow() });
  const { data: cards = [] } = useLocalQuery(openCardsQuery, customerId);
  if (!visit && cards.length === 0) return null;

  return (
    <RowGroup>
      {visit && (
        <ListRow
          icon="calendar"
          tone="info"
          title={formatDayAndTime(visit.start)}
          subtitle={joinDetails(
            visit.assignee_id === user.id
              ? t('page.withYou')
              : t('page.withTeammate', { name: getShortName(visit.assignee_id) }),
            !cards.some((card) => card.title === visit.title) && visit.title,
          )}
          hasChevron
          onPress={() => navigation.navigate('Visit', { visitId: visit.id })}
        />
      )}
      {cards.map((card) => (
        <ListRow
          key={card.id}
          icon="board"
          tone="info"
          title={card.title}
          subtitle={joinDetails(
            card.stage.name,
            card.value_cents !== null && formatMoney(card.value_cents),
          )}
          hasChevron
          onPress={() => navigation.navigate('Card', { cardId: card.id })}
        />
      ))}
    </RowGroup>
  );
}
