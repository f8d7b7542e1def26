import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';

/** An explanation below a group of rows. */
export function SectionNote({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="footnote" color="textSecondary" className="px-1">
      {children}
    </AppText>
  );
}
