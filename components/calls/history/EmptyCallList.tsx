import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/states/EmptyState';
import { useWorkspace } from '@/components/session/contexts';
import type { CallFilter } from '@/services/calls/calls.queries';

export function EmptyCallList({ filter }: { filter: CallFilter }): ReactElement {
  const { t } = useTranslation('calls');
  const navigation = useNavigation();
  const reason = useWorkspace().myLines.length === 0 ? 'noLine' : filter;
  return (
    <EmptyState
      illustration="calls"
      title={t(`history.empty.${reason}.title`)}
      message={t(`history.empty.${reason}.message`)}
      action={
        reason === 'all'
          ? {
              label: t('history.empty.all.action'),
              icon: 'call',
              onPress: () => navigation.navigate('DialPad'),
            }
          : undefined
      }
    />
  );
}
