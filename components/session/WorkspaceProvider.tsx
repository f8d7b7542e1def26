import { useMemo, type ReactElement, type ReactNode } from 'react';
import { MINUTE_MS, getDay } from '@/domain/time';
import { createFormatters } from '@/i18n/formatters';
import type { Workspace } from '@/services/auth/workspace.queries';
import { FormattersContext, TodayContext, WorkspaceContext } from './contexts';
import { useNow } from './useNow';

/** Every timezone's midnight falls on a quarter of an hour. */
const QUARTER_HOUR_MS = 15 * MINUTE_MS;

interface WorkspaceProviderProps {
  workspace: Workspace;
  children: ReactNode;
}

/** Also provides the day and the formatters, so that a list row needs no timer of its own. */
export function WorkspaceProvider({ workspace, children }: WorkspaceProviderProps): ReactElement {
  const { organisation } = workspace;
  const today = getDay(useNow(QUARTER_HOUR_MS), organisation.timezone);
  const formatters = useMemo(() => createFormatters(organisation, today), [organisation, today]);
  return (
    <WorkspaceContext value={workspace}>
      <TodayContext value={today}>
        <FormattersContext value={formatters}>{children}</FormattersContext>
      </TodayContext>
    </WorkspaceContext>
  );
}
