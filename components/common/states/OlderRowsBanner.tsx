import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';

interface OlderRowsBannerProps {
  title: string;
  onRetry?: () => void;
  className?: string;
}

/** Shown at the end of a paged list whose older rows cannot be fetched from the server. */
export function OlderRowsBanner({ onRetry, ...bannerProps }: OlderRowsBannerProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Banner
      {...bannerProps}
      tone="neutral"
      icon="cloud-offline"
      action={onRetry && { label: t('actions.retry'), onPress: onRetry }}
    />
  );
}
