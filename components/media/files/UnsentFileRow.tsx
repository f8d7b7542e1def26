import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { TextSpan } from '@/components/common/TextSpan';
import { ListRow } from '@/components/common/lists/ListRow';
import { useConfirm } from '@/components/common/overlays/useConfirm';
import { MediaTile } from '@/components/media/MediaTile';
import { TransferProgressBar } from '@/components/media/TransferProgressBar';
import { describeFileType, formatFileSize } from '@/components/media/mediaText';
import { useOpenViewer } from '@/components/media/useOpenViewer';
import { useTransferProgress } from '@/components/media/useTransferProgress';
import { useSession } from '@/components/session/contexts';
import { showErrorToast } from '@/components/session/errorText';
import { useIsOnline } from '@/components/session/useSyncStatus';
import { MIN_TOUCH_TARGET } from '@/constants/layout';
import { isPhotoOrVideo } from '@/domain/media/mediaTypes';
import { translateErrorCode } from '@/i18n/lookups';
import { discardUnsentFile } from '@/services/files/discardUnsentFile';
import type { UnsentFile } from '@/services/files/files.queries';

/** A file in the outbox, with its progress or the cause of its failure. */
export function UnsentFileRow({ file }: { file: UnsentFile }): ReactElement {
  const { t } = useTranslation(['media', 'common']);
  const session = useSession();
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const openViewer = useOpenViewer();
  const progress = useTransferProgress(file.media);
  const item = { media: file.media, parent: null };
  const { name } = file.media;
  const { icon, tone } = describeFileType(file.media);
  const hasFailed = file.status === 'failed';

  function getStatusText(): string {
    const size = formatFileSize(file.media.size_bytes);
    if (hasFailed) return translateErrorCode(file.error_code ?? 'unknown');
    if (!isOnline) return t('transfer.offline', { size });
    if (progress === null) return t('transfer.queued', { size });
    return t('transfer.uploading', { size, percent: Math.round(progress * 100) });
  }

  async function discardFile(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('transfer.discardTitle'),
      message: t('transfer.discardMessage', { name }),
      confirmLabel: t('common:actions.discard'),
      cancelLabel: t('transfer.keep'),
      isDestructive: true,
    });
    if (isConfirmed) await discardUnsentFile(session, file).catch(showErrorToast);
  }

  return (
    <ListRow
      title={name}
      titleLineCount={1}
      subtitle={
        <TextSpan color={hasFailed ? 'danger' : 'textSecondary'}>{getStatusText()}</TextSpan>
      }
      subtitleLineCount={0}
      leadingControl={
        isPhotoOrVideo(file.media) ? (
          <MediaTile
            {...item}
            width={MIN_TOUCH_TARGET}
            onPress={() => openViewer([item], file.media.id)}
          />
        ) : (
          <IconTile icon={icon} tone={tone} size={MIN_TOUCH_TARGET} />
        )
      }
      trailingControl={
        <IconButton
          icon="close"
          variant="text"
          label={t('transfer.cancel', { name })}
          onPress={discardFile}
        />
      }
    >
      {isOnline && <TransferProgressBar media={file.media} className="mt-1.5" />}
      {hasFailed && (
        <Button
          label={t('common:actions.retry')}
          aria-label={t('transfer.retry', { name })}
          icon="refresh"
          variant="subtle"
          size="compact"
          className="mt-1 self-start"
          onPress={() => session.outbox.retry(file.id).catch(showErrorToast)}
        />
      )}
    </ListRow>
  );
}
