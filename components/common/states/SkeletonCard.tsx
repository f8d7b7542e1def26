import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SurfaceCard, type SurfaceCardProps } from '@/components/common/SurfaceCard';

/** A card of placeholder shapes, which screen readers announce as loading. */
export function SkeletonCard(props: SurfaceCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SurfaceCard accessible role="progressbar" aria-busy aria-label={t('loading')} {...props} />
  );
}
