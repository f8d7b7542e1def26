import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '@/components/common/overlays/OptionSheet';
import { useMemberOptions } from '@/components/session/useMemberOptions';

interface TodoAssigneeSheetProps {
  isVisible: boolean;
  value: string;
  onChange: (userId: string) => void;
  onClose: () => void;
}

export function TodoAssigneeSheet(props: TodoAssigneeSheetProps): ReactElement {
  const { t } = useTranslation('tasks');
  const options = useMemberOptions();
  return <OptionSheet {...props} title={t('form.assigneeTitle')} options={options} />;
}
