import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/IconButton';
import { TextSpan } from '@/components/common/TextSpan';
import { ListRow } from '@/components/common/lists/ListRow';
import { RowGroup } from '@/components/common/lists/RowGroup';
import { openLink } from '@/components/common/messaging/openLink';
import type { CustomerContact } from '@/components/customers/useCustomerContact';
import { openNavigation } from '@/components/schedule/openNavigation';
import { copyText } from '@/components/session/copyText';
import { useFormatters } from '@/components/session/useFormatters';
import type { Site } from '@/domain/collections/customers';
import { getCustomerDetails } from '@/domain/customers/customerDetails';
import { joinDetails } from '@/i18n/joinDetails';
import type { CustomerActionsProps } from './CustomerActions';

/** What the header has no room for. A single number or address is not repeated. */
export function CustomerDetailRows({
  customer,
  contact,
}: CustomerActionsProps): ReactElement | null {
  const { t } = useTranslation('customers');
  const { phones, sites, email, aliases } = getCustomerDetails(customer);
  const hasOptedOut = contact.phoneContacts.some(({ opted_out }) => opted_out);
  const rows: ReactElement[] = [];

  if (phones.length > 1 || hasOptedOut) {
    rows.push(
      ...phones.map((number) => (
        <NumberRow
          key={number}
          number={number}
          isPrimary={number === customer.phone}
          contact={contact}
        />
      )),
    );
  }
  if (sites.length > 1) {
    rows.push(...sites.map((site) => <SiteRow key={site.address} site={site} />));
  } else if (customer.site_notes) {
    rows.push(
      <ListRow
        key="notes"
        icon="key"
        tone="warning"
        title={t('form.siteNotes')}
        subtitle={customer.site_notes}
        subtitleLineCount={0}
      />,
    );
  }
  if (email) {
    rows.push(
      <ListRow
        key="email"
        icon="mail"
        title={t('page.email')}
        subtitle={<TextSpan color="accent">{email}</TextSpan>}
        onPress={() => openLink(`mailto:${email.split('@').map(encodeURIComponent).join('@')}`)}
        onLongPress={() => copyText(email)}
      />,
    );
  }
  if (aliases.length > 0) {
    rows.push(
      <ListRow
        key="aliases"
        icon="id-card"
        tone="neutral"
        title={t('page.aliases')}
        subtitle={aliases.join(', ')}
        subtitleLineCount={0}
      />,
    );
  }
  return rows.length > 0 ? <RowGroup>{rows}</RowGroup> : null;
}

interface NumberRowProps {
  number: string;
  isPrimary: boolean;
  contact: CustomerContact;
}

function NumberRow({ number, isPrimary, contact }: NumberRowProps): ReactElement {
  const { t } = useTranslation('customers');
  const numberText = useFormatters().formatPhone(number);
  const phoneContact = contact.phoneContacts.find((candidate) => candidate.number === number);
  return (
    <ListRow
      title={numberText}
      subtitle={joinDetails(
        t(isPrimary ? 'page.mainNumber' : 'page.otherNumber'),
        phoneContact?.opted_out && t('page.optedOut'),
        phoneContact?.blocked && t('page.blockedNumber'),
      )}
      trailingControl={
        <>
          <IconButton
            icon="chatbubble"
            tone="accent"
            label={t('page.textNumber', { number: numberText })}
            isDisabled={!contact.line}
            onPress={() => contact.openConversation({ number })}
          />
          <IconButton
            icon="call"
            tone="success"
            label={t('page.callNumber', { number: numberText })}
            isDisabled={!contact.line}
            onPress={() => contact.call({ number })}
          />
        </>
      }
    />
  );
}

function SiteRow({ site }: { site: Site }): ReactElement {
  const { t } = useTranslation('customers');
  return (
    <ListRow
      title={site.address}
      titleLineCount={0}
      subtitle={site.site_notes}
      subtitleLineCount={0}
      trailingControl={
        <IconButton
          icon="navigate"
          tone="accent"
          label={t('page.navigateTo', { address: site.address })}
          onPress={() => void openNavigation(site)}
        />
      }
    />
  );
}
