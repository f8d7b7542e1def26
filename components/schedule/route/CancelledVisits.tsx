import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '@/components/common/lists/ListRow';
import { RowGroup } from '@/components/common/lists/RowGroup';
import { SectionHeader } from '@/components/common/lists/SectionHeader';
import { useVisitFormatters } from '@/components/schedule/useVisitFormatters';
import { joinDetails } from '@/i18n/joinDetails';
import type { VisitWithCustomer } from '@/services/schedule/visits.queries';

/** Lists the cancelled ones among `visits`, so that a stop never vanishes without a reason. */
export function CancelledVisits({ visits }: { visits: VisitWithCustomer[] }): ReactElement | null {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const { formatVisitCustomer, formatVisitTime } = useVisitFormatters();
  const cancelledVisits = visits.filter((visit) => visit.status === 'cancelled');
  if (cancelledVisits.length === 0) return null;
  return (
    <View className="mt-2.5 gap-2.5">
      <SectionHeader title={t('status.cancelled')} count={cancelledVisits.length} />
      <RowGroup>
        {cancelledVisits.map((visit) => (
          <ListRow
            key={visit.id}
            icon="close-circle-outline"
            tone="neutral"
            title={formatVisitCustomer(visit)}
            subtitle={joinDetails(formatVisitTime(visit), visit.cancel_reason)}
            hasChevron
            onPress={() => navigation.navigate('Visit', { visitId: visit.id })}
          />
        ))}
      </RowGroup>
    </View>
  );
}
