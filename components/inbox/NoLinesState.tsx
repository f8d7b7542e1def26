import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/states/EmptyState';
import { useWorkspace } from '@/components/session/contexts';

export function NoLinesState(): ReactElement {
  const { t } = useTranslation('inbox');
  const navigation = useNavigation();
  const isAdmin = useWorkspace().user.role === 'admin';
  const action = {
    label: t('noLines.action'),
    onPress: () => navigation.navigate('AdminSettings'),
  };
  return (
    <EmptyState
      illustration="locked"
      title={t('noLines.title')}
      message={isAdmin ? t('noLines.adminMessage') : t('noLines.message')}
      action={isAdmin ? action : undefined}
    />
  );
}
