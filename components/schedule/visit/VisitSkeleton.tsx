import type { ReactElement } from 'react';
import { ListSkeleton } from '@/components/common/states/ListSkeleton';

export function VisitSkeleton(): ReactElement {
  return (
    <>
      <ListSkeleton rowCount={2} hasMargin={false} />
      <ListSkeleton rowCount={3} hasMargin={false} />
    </>
  );
}
