import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message?: string;
  /** Uses the illustration and default texts for a missing connection. */
  isOffline?: boolean;
  isCompact?: boolean;
  onRetry?: () => void;
}

export function ErrorState({
  title,
  message,
  isOffline = false,
  isCompact,
  onRetry,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="alert">
      <EmptyState
        illustration={isOffline ? 'offline' : 'error'}
        title={title ?? t(isOffline ? 'offline.title' : 'error.title')}
        message={message ?? t(isOffline ? 'offline.needsConnection' : 'error.message')}
        action={onRetry && { label: t('actions.tryAgain'), icon: 'refresh', onPress: onRetry }}
        isCompact={isCompact}
      />
    </View>
  );
}
