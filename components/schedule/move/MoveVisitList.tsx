import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/common/Avatar';
import { CheckRow } from '@/components/common/lists/CheckRow';
import { RowGroup } from '@/components/common/lists/RowGroup';
import { SectionHeader } from '@/components/common/lists/SectionHeader';
import { useVisitFormatters } from '@/components/schedule/useVisitFormatters';
import { useMemberNames } from '@/components/session/useMemberNames';
import { getFirstName } from '@/domain/names';
import { joinDetails } from '@/i18n/joinDetails';
import type { VisitWithCustomer } from '@/services/schedule/visits.queries';
import type { VisitMove } from './useSaveMoves';

interface MoveVisitListProps {
  visits: VisitWithCustomer[];
  moves: VisitMove[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

/** A checkbox for each visit, with a warning on those that would overlap another after the move. */
export function MoveVisitList({
  visits,
  moves,
  selectedIds,
  onChange,
}: MoveVisitListProps): ReactElement {
  const { t } = useTranslation('schedule');
  const { formatVisitCustomer, formatVisitTime } = useVisitFormatters();
  const { getFullName } = useMemberNames();
  const isAllSelected = visits.every(({ id }) => selectedIds.includes(id));

  function renderRow(visit: VisitWithCustomer): ReactElement {
    const overlap = moves.find((move) => move.visit.id === visit.id)?.overlaps[0];
    const details = joinDetails(
      formatVisitTime(visit),
      getFirstName(getFullName(visit.assignee_id)),
    );
    const warning =
      overlap &&
      t('move.overlap', {
        customer: formatVisitCustomer(overlap),
        range: formatVisitTime(overlap),
      });
    return (
      <CheckRow
        key={visit.id}
        title={formatVisitCustomer(visit)}
        subtitle={warning ? `${details}\n${warning}` : details}
        icon={overlap && 'warning'}
        tone="warning"
        leading={<Avatar name={formatVisitCustomer(visit)} />}
        isChecked={selectedIds.includes(visit.id)}
        onChange={(isChecked) =>
          onChange(
            isChecked ? [...selectedIds, visit.id] : selectedIds.filter((id) => id !== visit.id),
          )
        }
      />
    );
  }

  return (
    <View className="gap-1.5">
      <SectionHeader
        title={t('move.visits')}
        action={{
          label: t(isAllSelected ? 'move.selectNone' : 'move.selectAll'),
          onPress: () => onChange(isAllSelected ? [] : visits.map(({ id }) => id)),
        }}
      />
      <RowGroup>{visits.map(renderRow)}</RowGroup>
    </View>
  );
}
