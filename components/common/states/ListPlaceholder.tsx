import type { ReactElement } from 'react';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { ErrorState } from './ErrorState';
import { ListSkeleton } from './ListSkeleton';

interface ListPlaceholderProps extends Omit<EmptyStateProps, 'isCompact'> {
  isError: boolean;
  isLoading: boolean;
  onRetry: () => void;
}

/** The error, loading or empty state of a list that shares its screen with other content. */
export function ListPlaceholder({
  isError,
  isLoading,
  onRetry,
  ...emptyStateProps
}: ListPlaceholderProps): ReactElement {
  if (isError) return <ErrorState isCompact onRetry={onRetry} />;
  if (isLoading) return <ListSkeleton rowCount={3} hasMargin={false} />;
  return <EmptyState isCompact {...emptyStateProps} />;
}
