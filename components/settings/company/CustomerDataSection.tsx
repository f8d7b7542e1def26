import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/common/lists/ListRow';
import { RowGroup } from '@/components/common/lists/RowGroup';
import { SectionHeader } from '@/components/common/lists/SectionHeader';

const LINKS = [
  { route: 'QuoteForm', icon: 'link', tone: 'accent' },
  { route: 'ImportCustomers', icon: 'cloud-upload', tone: 'info' },
  { route: 'ExportData', icon: 'share', tone: 'success' },
] as const;

export function CustomerDataSection(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title={t('data.title')} />
      <RowGroup>
        {LINKS.map(({ route, ...appearance }) => (
          <ListRow
            key={route}
            {...appearance}
            title={t(`data.${route}.title`)}
            subtitle={t(`data.${route}.subtitle`)}
            hasChevron
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </RowGroup>
    </>
  );
}
