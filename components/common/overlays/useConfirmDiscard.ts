import { useTranslation } from 'react-i18next';
import { useConfirm } from './useConfirm';

/** Returns a function that asks whether unsaved input may be discarded. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('actions.discard'),
      cancelLabel: t('discard.keepEditing'),
      isDestructive: true,
    });
}
