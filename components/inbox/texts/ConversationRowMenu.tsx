import type { ReactElement } from 'react';
import { ActionSheet } from '@/components/common/overlays/ActionSheet';
import { useTriageActions } from '@/components/inbox/useTriageActions';
import { useFormatters } from '@/components/session/useFormatters';
import type { ConversationListItem } from '@/services/inbox/inbox.queries';

interface ConversationRowMenuProps {
  /** Null hides the sheet. */
  item: ConversationListItem | null;
  onClose: () => void;
}

export function ConversationRowMenu({ item, onClose }: ConversationRowMenuProps): ReactElement {
  const { formatPhone } = useFormatters();
  const actions = useTriageActions(item);
  return (
    <ActionSheet
      isVisible={item !== null}
      onClose={onClose}
      title={item ? item.customerName || formatPhone(item.number) : ''}
      actions={actions}
    />
  );
}
