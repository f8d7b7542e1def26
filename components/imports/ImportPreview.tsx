import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { ListRow } from '@/components/common/lists/ListRow';
import { RowGroup } from '@/components/common/lists/RowGroup';
import { SectionHeader } from '@/components/common/lists/SectionHeader';
import { useFormatters } from '@/components/session/useFormatters';
import type { ParsedCustomerCsv } from '@/domain/customerCsv';
import { joinDetails } from '@/i18n/joinDetails';

const PREVIEW_ROW_COUNT = 3;

/** The first customers as they were read, so that a misread column shows before the import. */
export function ImportPreview({ file }: { file: ParsedCustomerCsv }): ReactElement {
  const { t } = useTranslation('imports');
  const { formatCustomerName, formatPhone } = useFormatters();
  const totalCount = file.customers.length;
  const detail =
    totalCount > PREVIEW_ROW_COUNT
      ? t('previewDetail', { shownCount: PREVIEW_ROW_COUNT, totalCount })
      : undefined;
  return (
    <>
      {totalCount > 0 && <SectionHeader title={t('preview')} detail={detail} />}
      <RowGroup>
        {file.customers.slice(0, PREVIEW_ROW_COUNT).map((customer, index) => (
          <ListRow
            key={index}
            leading={<Avatar name={formatCustomerName(customer)} />}
            title={formatCustomerName(customer)}
            subtitle={joinDetails(customer.phone && formatPhone(customer.phone), customer.email)}
          >
            {!!customer.address && (
              <AppText variant="footnote" color="textSecondary" numberOfLines={2}>
                {customer.address}
              </AppText>
            )}
          </ListRow>
        ))}
      </RowGroup>
      {file.ignoredHeaders.length > 0 && (
        <AppText variant="footnote" color="textSecondary" numberOfLines={4} className="px-1">
          {t('ignoredColumns', { headers: file.ignoredHeaders.join(', ') })}
        </AppText>
      )}
    </>
  );
}
