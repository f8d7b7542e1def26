import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GradientHeader } from '@/components/common/layout/GradientHeader';

export function TasksScreen(): ReactElement {
  const { t } = useTranslation('home');
  return <GradientHeader variant="large" title={t('tabs.Tasks')} />;
}
