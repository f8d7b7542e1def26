import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { useAlertAnnouncement } from './useAlertAnnouncement';

export interface FieldProps {
  label?: string;
  /** Only one message is shown: `error`, otherwise `warning`, otherwise `hint`. */
  error?: string;
  warning?: string;
  hint?: string;
  className?: string;
}

/** Places a label above a form control and a message below it. */
export function Field({
  label,
  error,
  warning,
  hint,
  className = '',
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  const alertMessage = error || warning;
  useAlertAnnouncement(alertMessage);
  return (
    <View className={`gap-1.5 ${className}`}>
      {!!label && (
        <AppText variant="footnote" weight="semibold" color="textSecondary" className="px-0.5">
          {label}
        </AppText>
      )}
      {children}
      {!!alertMessage && (
        <AppText
          role="alert"
          aria-live="polite"
          variant="footnote"
          weight="medium"
          color={error ? 'danger' : 'warning'}
          className="px-0.5"
        >
          {alertMessage}
        </AppText>
      )}
      {!alertMessage && !!hint && (
        <AppText variant="footnote" color="textSecondary" className="px-0.5">
          {hint}
        </AppText>
      )}
    </View>
  );
}
