import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressBar } from '@/components/common/indicators/ProgressBar';
import type { Media } from '@/domain/collections/media';
import { useTransferProgress } from './useTransferProgress';

const OVERLAY_COLORS = { color: 'onPrimary', trackColor: 'onPrimaryMuted' } as const;

interface TransferProgressBarProps {
  media: Media;
  /** White, for use over a photo or in the viewer. */
  isOverlay?: boolean;
  className?: string;
}

/** Renders nothing unless `media` is being uploaded or downloaded. */
export function TransferProgressBar({
  media,
  isOverlay = false,
  className,
}: TransferProgressBarProps): ReactElement | null {
  const { t } = useTranslation('media');
  const progress = useTransferProgress(media);
  if (progress === null) return null;
  return (
    <ProgressBar
      progress={progress}
      label={t('transfer.progress', { name: media.name })}
      className={className}
      {...(isOverlay && OVERLAY_COLORS)}
    />
  );
}
