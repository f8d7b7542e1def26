import { useTranslation } from 'react-i18next';
import { useConfirm } from './useConfirm';

/** Returns a function that asks for confirmation with a destructive "Delete" button. */
export function useConfirmDelete(): (text: { title: string; message: string }) => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();

  return (text) => confirm({ ...text, confirmLabel: t('actions.delete'), isDestructive: true });
}
