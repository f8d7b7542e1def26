import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { useIsNarrowWindow } from '@/components/common/layout/useIsNarrowWindow';
import { TextSpan } from '@/components/common/TextSpan';

const STATUS_ICONS = {
  queued: { name: 'time-outline', color: 'textSecondary' },
  sending: { name: 'time-outline', color: 'textSecondary' },
  sent: { name: 'checkmark', color: 'textSecondary' },
  delivered: { name: 'checkmark-done', color: 'success' },
  failed: { name: 'alert-circle', color: 'danger' },
  dismissed: { name: 'close-circle-outline', color: 'textSecondary' },
} as const;

export interface MessageFooterProps {
  author?: string;
  time?: string;
  status?: keyof typeof STATUS_ICONS;
  /** Overrides the default text of `status`. */
  statusLabel?: string;
}

export function MessageFooter({
  author,
  time,
  status,
  statusLabel,
  isAssistant = false,
}: MessageFooterProps & { isAssistant?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  // In a narrow window the status may wrap, which would leave the separator at the end of a line.
  const isNarrow = useIsNarrowWindow();
  if (!author && !time && !status) return null;
  const isFailed = status === 'failed';
  return (
    <View className="max-w-full flex-row flex-wrap items-center justify-end gap-x-1 px-1">
      {isAssistant && <Icon name="sparkles" size={13} color="assistant" />}
      {!!(author || time) && (
        <AppText variant="caption" weight="regular" color="textSecondary" className="shrink">
          <TextSpan weight="semibold" color={isAssistant ? 'assistant' : 'textSecondary'}>
            {author}
          </TextSpan>
          {!!author && !!time && ' · '}
          {time}
          {status && !isNarrow && ' ·'}
        </AppText>
      )}
      {status && (
        <View className="shrink flex-row items-center gap-1">
          <Icon {...STATUS_ICONS[status]} size={15} />
          <AppText
            variant="caption"
            weight={isFailed ? 'semibold' : 'regular'}
            color={isFailed ? 'danger' : 'textSecondary'}
            className="shrink"
          >
            {statusLabel ?? t(`message.status.${status}`)}
          </AppText>
        </View>
      )}
    </View>
  );
}
