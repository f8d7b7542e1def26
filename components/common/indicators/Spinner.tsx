import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useColors } from '@/components/common/theme/useColors';
import type { ColorName } from '@/constants/colors';

export function Spinner({ color = 'accent' }: { color?: ColorName }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return <ActivityIndicator aria-label={t('loading')} color={colors[color]} />;
}
