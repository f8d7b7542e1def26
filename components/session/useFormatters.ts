import type { Formatters } from '@/i18n/formatters';
import { FormattersContext, useRequiredContext } from './contexts';

/** Returns formatters for the organisation's timezone, country and currency. */
export function useFormatters(): Formatters {
  return useRequiredContext(FormattersContext, 'FormattersContext');
}
