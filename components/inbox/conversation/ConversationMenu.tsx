import type { ReactElement } from 'react';
import { ActionSheet } from '@/components/common/overlays/ActionSheet';
import { useFormatters } from '@/components/session/useFormatters';
import type { PhoneLine } from '@/domain/documents';
import type { ConversationDetails } from '@/services/inbox/thread.queries';
import { useConversationActions } from './useConversationActions';

interface ConversationMenuProps {
  details: ConversationDetails;
  line: PhoneLine;
  isVisible: boolean;
  onClose: () => void;
}

export function ConversationMenu({
  details,
  line,
  ...sheetProps
}: ConversationMenuProps): ReactElement {
  const { formatPhone } = useFormatters();
  const actions = useConversationActions(details, line);
  const title = details.customer?.name || formatPhone(details.number);
  return <ActionSheet {...sheetProps} title={title} actions={actions} />;
}
