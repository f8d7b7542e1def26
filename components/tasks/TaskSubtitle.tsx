import type { ReactElement } from 'react';
import { TextSpan } from '@/components/common/TextSpan';
import { useFormatters } from '@/components/session/useFormatters';
import { useToday } from '@/components/session/useNow';

interface TaskSubtitleProps {
  due: string | null;
  details: string;
}

/** A row's due day, highlighted when it is today or overdue, followed by `details`. */
export function TaskSubtitle({ due, details }: TaskSubtitleProps): ReactElement {
  const today = useToday();
  const { formatDayLabel } = useFormatters();
  if (due === null) return <>{details}</>;
  return (
    <>
      {due > today ? (
        formatDayLabel(due)
      ) : (
        <TextSpan color={due < today ? 'danger' : 'accent'} weight="semibold">
          {formatDayLabel(due)}
        </TextSpan>
      )}
      {details && ` · ${details}`}
    </>
  );
}
