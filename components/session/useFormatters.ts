import { useMemo } from 'react';
import { createFormatters, type Formatters } from '@/i18n/formatters';
import { useWorkspace } from './contexts';
import { useToday } from './useNow';

/** Returns formatters for the organisation's timezone, country and currency. */
export function useFormatters(): Formatters {
  const { organisation } = useWorkspace();
  const today = useToday();
  return useMemo(() => createFormatters(organisation, today), [organisation, today]);
}
