import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { IconTile } from '@/components/common/IconTile';
import { PressableScale } from '@/components/common/PressableScale';
import { TransferProgressBar } from './TransferProgressBar';
import { describeFileType, formatFileSize } from './mediaText';
import type { MediaItem } from './routes';
import { useMediaActions } from './useMediaActions';

interface FileAttachmentProps extends MediaItem {
  width: number;
  onLongPress?(): void;
}

/** A document, recording or contact card in a thread or a composer. A tap opens it. */
export function FileAttachment({ width, onLongPress, ...item }: FileAttachmentProps): ReactElement {
  const { t } = useTranslation('media');
  const { previewFile, retryCopy } = useMediaActions();
  const { media } = item;
  const { label, icon, tone } = describeFileType(media);
  const copyStatus = media.copy_status ?? 'copied';
  const detailsByStatus = {
    pending: t('transfer.receiving'),
    failed: t('transfer.notReceived'),
    copied: `${label} · ${formatFileSize(media.size_bytes)}`,
  };
  return (
    <PressableScale
      disabled={copyStatus === 'pending'}
      onPress={() => (copyStatus === 'failed' ? retryCopy(item) : previewFile(item))}
      onLongPress={onLongPress}
      className="min-h-16 flex-row items-center gap-2.5 rounded-input border border-border bg-surface py-2.5 pl-3 pr-4"
      style={{ width }}
    >
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1">
        <AppText variant="label" numberOfLines={1} ellipsizeMode="middle">
          {media.name}
        </AppText>
        <AppText variant="footnote" color={copyStatus === 'failed' ? 'danger' : 'textSecondary'}>
          {detailsByStatus[copyStatus]}
        </AppText>
        <TransferProgressBar media={media} className="mt-1" />
      </View>
    </PressableScale>
  );
}
