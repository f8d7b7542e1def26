import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { ListRow } from '@/components/common/lists/ListRow';
import { useFormatters } from '@/components/session/useFormatters';
import { joinDetails } from '@/i18n/joinDetails';
import type { VisitWithCustomer } from '@/services/schedule/visits.queries';
import { TaskSubtitle } from './TaskSubtitle';

interface VisitTaskRowProps {
  visit: VisitWithCustomer;
  overdueDay: string | null;
  onRecord: (visitId: string) => void;
}

export const VisitTaskRow = memo(function VisitTaskRow({
  visit,
  overdueDay,
  onRecord,
}: VisitTaskRowProps): ReactElement {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  const { formatCustomerName, formatTime } = useFormatters();
  const title = visit.customer
    ? t('visit.title', { name: formatCustomerName(visit.customer) })
    : t('visit.titleWithoutName');
  const details = joinDetails(!overdueDay && formatTime(visit.start), t('visit.noOutcome'));
  return (
    <ListRow
      icon="flag"
      tone="danger"
      title={title}
      subtitle={<TaskSubtitle due={overdueDay} details={details} />}
      onPress={() => navigation.navigate('Visit', { visitId: visit.id })}
      trailingControl={
        <Button
          variant="subtle"
          size="compact"
          label={t('visit.record')}
          aria-label={t('visit.recordFor', { title })}
          onPress={() => onRecord(visit.id)}
        />
      }
    />
  );
});
