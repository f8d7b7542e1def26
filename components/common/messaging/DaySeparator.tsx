import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';

export function DaySeparator({ label }: { label: string }): ReactElement {
  return (
    <AppText
      role="heading"
      variant="caption"
      color="textSecondary"
      className="pb-1 pt-2.5 text-center"
    >
      {label}
    </AppText>
  );
}
