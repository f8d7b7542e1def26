import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/common/lists/ListRow';
import type { RowContentProps } from '@/components/common/lists/RowContent';
import { RowGroup } from '@/components/common/lists/RowGroup';
import { useFormatters } from '@/components/session/useFormatters';
import { combineDetails } from '@/domain/customers/combineDetails';
import { getCustomerDetails } from '@/domain/customers/customerDetails';
import type { Customer } from '@/domain/documents';

export function MergePreview({
  target,
  duplicate,
}: Record<'target' | 'duplicate', Customer>): ReactElement {
  const { t } = useTranslation('customers');
  const { formatPhone } = useFormatters();
  const { name, phones, email, sites, aliases } = combineDetails(
    getCustomerDetails(target),
    getCustomerDetails(duplicate),
  );
  const rows: RowContentProps[] = [
    { icon: 'person', overline: t('form.name'), title: name },
    {
      icon: 'call',
      tone: 'success',
      overline: t('form.phone'),
      title: phones.map(formatPhone).join('\n'),
    },
    { icon: 'mail', overline: t('page.email'), title: email },
    ...sites.map((site): RowContentProps => ({
      icon: 'location',
      tone: 'info',
      overline: t('form.address'),
      title: site.address,
      subtitle: site.site_notes,
    })),
    { icon: 'id-card', tone: 'neutral', overline: t('page.aliases'), title: aliases.join('\n') },
  ];
  return (
    <RowGroup>
      {rows
        .filter((row) => row.title)
        .map((row, index) => (
          <ListRow key={index} {...row} titleLineCount={0} subtitleLineCount={0} />
        ))}
    </RowGroup>
  );
}
