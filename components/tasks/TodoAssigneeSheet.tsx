import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/common/Avatar';
import { OptionSheet } from '@/components/common/overlays/OptionSheet';
import { useWorkspace } from '@/components/session/contexts';

interface TodoAssigneeSheetProps {
  isVisible: boolean;
  value: string;
  onChange: (userId: string) => void;
  onClose: () => void;
}

export function TodoAssigneeSheet(props: TodoAssigneeSheetProps): ReactElement {
  const { t } = useTranslation(['tasks', 'common']);
  const { user, users } = useWorkspace();
  const teammates = users.filter(({ id, is_active }) => is_active && id !== user.id);
  const options = [user, ...teammates].map(({ id, name }) => ({
    value: id,
    label: name,
    subtitle: id === user.id ? t('common:you') : undefined,
    leading: <Avatar name={name} />,
  }));
  return <OptionSheet {...props} title={t('form.assigneeTitle')} options={options} />;
}
