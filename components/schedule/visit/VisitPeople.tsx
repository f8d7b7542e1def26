import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/common/Avatar';
import { Banner } from '@/components/common/Banner';
import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/lists/ListRow';
import { RowGroup } from '@/components/common/lists/RowGroup';
import type { CustomerContact } from '@/components/customers/useCustomerContact';
import type { VisitProps } from '@/components/schedule/VisitLoader';
import { useVisitFormatters } from '@/components/schedule/useVisitFormatters';
import { useDocument } from '@/components/session/useLocalQuery';
import type { Card } from '@/domain/documents';
import { joinDetails } from '@/i18n/joinDetails';
import { AssigneeRow } from './AssigneeRow';

/** The customer, the linked card and the assignee. */
export function VisitPeople({
  visit,
  contact,
}: VisitProps & { contact: CustomerContact }): ReactElement {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const { formatVisitCustomer, formatPhone } = useVisitFormatters();
  const card = useDocument('cards', visit.card_id);
  const name = formatVisitCustomer(visit);
  const disabledReason = contact.callDisabledReason ?? contact.textDisabledReason;

  return (
    <>
      <RowGroup>
        <ListRow
          leading={<Avatar name={name} />}
          title={name}
          subtitle={
            contact.number !== null && !!visit.customer?.name && formatPhone(contact.number)
          }
          onPress={() => navigation.navigate('Customer', { customerId: visit.customer_id })}
          trailingControl={
            <>
              <IconButton
                icon="chatbubble"
                tone="accent"
                label={t('visit.text', { name })}
                isDisabled={contact.textDisabledReason !== null}
                onPress={() => contact.openConversation()}
              />
              <IconButton
                icon="call"
                tone="success"
                label={t('visit.call', { name })}
                isDisabled={contact.callDisabledReason !== null}
                onPress={() => contact.call()}
              />
            </>
          }
        />
        {card && <CardRow card={card} />}
        <AssigneeRow visit={visit} />
      </RowGroup>
      {disabledReason !== null && <Banner tone="neutral" title={disabledReason} />}
    </>
  );
}

function CardRow({ card }: { card: Card }): ReactElement {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const { formatMoney } = useVisitFormatters();
  const board = useDocument('boards', card.board_id);
  const stage = useDocument('stages', card.stage_id);
  return (
    <ListRow
      icon="board"
      tone="info"
      title={joinDetails(
        board && t('visit.card', { board: board.name }),
        card.value_cents !== null && formatMoney(card.value_cents),
      )}
      subtitle={joinDetails(stage?.name, card.title)}
      subtitleLineCount={1}
      hasChevron
      onPress={() => navigation.navigate('Card', { cardId: card.id })}
    />
  );
}
