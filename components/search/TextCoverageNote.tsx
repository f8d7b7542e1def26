import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { useWorkspace } from '@/components/session/contexts';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { formatInstant } from '@/domain/time';
import { storedTextsStartQuery } from '@/services/search/search.queries';

/** Says how far back the searched texts go. */
export function TextCoverageNote(): ReactElement {
  const { t } = useTranslation('search');
  const { organisation, myLines } = useWorkspace();
  const { data: startMs } = useLocalQuery(storedTextsStartQuery);
  const date = startMs ? formatInstant(startMs, organisation.timezone, 'MMM d, yyyy') : null;
  return (
    <AppText variant="footnote" color="textSecondary" className="px-4 pt-1 text-center">
      {myLines.length === 0 ? t('noLines') : date && t('textCoverage', { date })}
    </AppText>
  );
}
