import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/lists/ListRow';
import { useFormatters } from '@/components/session/useFormatters';
import type { HistoryEvent } from '@/domain/documents';
import { useEventDescription } from './useEventDescription';

export const HistoryRow = memo(function HistoryRow({
  event,
}: {
  event: HistoryEvent;
}): ReactElement {
  const navigation = useNavigation();
  const { formatTime } = useFormatters();
  const { icon, tone, title, detail } = useEventDescription(event);
  const visitId = event.visit_id;
  return (
    <ListRow
      title={title}
      subtitle={detail}
      titleLineCount={0}
      subtitleLineCount={6}
      leading={<IconTile icon={icon} tone={tone} size={34} isRound />}
      trailing={
        <AppText variant="caption" weight="regular" color="textSecondary">
          {formatTime(event.at)}
        </AppText>
      }
      hasChevron={false}
      onPress={visitId ? () => navigation.navigate('Visit', { visitId }) : undefined}
    />
  );
});
