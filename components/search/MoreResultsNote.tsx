import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';

/** Follows a picker's list that has reached its limit, so that it does not look complete. */
export function MoreResultsNote({ shownCount }: { shownCount: number }): ReactElement {
  const { t } = useTranslation('search');
  return (
    <AppText variant="footnote" color="textSecondary" className="text-center">
      {t('moreResults', { shownCount })}
    </AppText>
  );
}
