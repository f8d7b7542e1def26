import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';

const VISIBLE_FROM_RATIO = 0.9;

interface LengthCounterProps {
  length: number;
  maxLength: number;
}

/** Renders nothing until `length` is near `maxLength`. */
export function LengthCounter({ length, maxLength }: LengthCounterProps): ReactElement | null {
  const { t } = useTranslation();
  if (length < maxLength * VISIBLE_FROM_RATIO) return null;
  const isTooLong = length > maxLength;
  return (
    <AppText
      aria-live="polite"
      variant="caption"
      color={isTooLong ? 'danger' : 'textSecondary'}
      className="px-1 pt-1 text-right"
    >
      {t(isTooLong ? 'composer.charactersOver' : 'composer.charactersLeft', {
        count: Math.abs(maxLength - length),
      })}
    </AppText>
  );
}
