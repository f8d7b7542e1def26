import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, type EmptyStateProps } from './EmptyState';

interface PermissionStateProps extends Omit<EmptyStateProps, 'action'> {
  /** Defaults to "Open settings". */
  actionLabel?: string;
  /** Requests the permission, or opens the system settings. */
  onPress: () => void;
}

export function PermissionState({
  actionLabel,
  onPress,
  ...stateProps
}: PermissionStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      {...stateProps}
      action={{ label: actionLabel ?? t('actions.openSettings'), onPress }}
    />
  );
}
