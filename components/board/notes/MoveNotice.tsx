import { memo, type ReactElement } from 'react';
import { useEventDescription } from '@/components/board/history/useEventDescription';
import { Badge } from '@/components/common/indicators/Badge';
import type { HistoryEvent } from '@/domain/documents';

export const MoveNotice = memo(function MoveNotice({
  event,
}: {
  event: HistoryEvent;
}): ReactElement {
  const { icon, title } = useEventDescription(event);
  return <Badge icon={icon} label={title} className="my-1.5 self-center" />;
});
