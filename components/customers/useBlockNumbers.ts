import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/common/overlays/toast';
import { useConfirm } from '@/components/common/overlays/useConfirm';
import { useCommand } from '@/components/session/useCommand';
import { setNumbersBlocked } from '@/domain/commands/customers/setNumbersBlocked';

interface BlockRequest {
  /** The customer's name or a formatted number, for the confirmation. */
  name: string;
  numbers: string[];
  isBlocked: boolean;
}

/** Returns a function that blocks numbers after a confirmation, or unblocks them. */
export function useBlockNumbers(): (request: BlockRequest) => Promise<void> {
  const { t } = useTranslation('customers');
  const confirm = useConfirm();
  const saveBlocked = useCommand(setNumbersBlocked);

  function confirmBlock(name: string): Promise<boolean> {
    return confirm({
      title: t('block.confirmTitle', { name }),
      message: t('block.confirmMessage'),
      confirmLabel: t('block.block'),
      icon: 'ban',
      isDestructive: true,
    });
  }

  return async ({ name, numbers, isBlocked }) => {
    if (isBlocked && !(await confirmBlock(name))) return;
    if (await saveBlocked({ numbers, is_blocked: isBlocked })) {
      showToast({ message: t(isBlocked ? 'block.blocked' : 'block.unblocked', { name }) });
    }
  };
}
