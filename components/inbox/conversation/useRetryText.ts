import { useSession } from '@/components/session/contexts';
import { showErrorToast } from '@/components/session/errorText';
import { useCommand } from '@/components/session/useCommand';
import { retryMessage } from '@/domain/commands/texting/retryMessage';
import type { ThreadText } from '@/services/inbox/threadTexts';

/** Returns a function that sends a failed or unconfirmed text from wherever it stopped. */
export function useRetryText(): (text: ThreadText) => void {
  const { outbox } = useSession();
  const retryOnServer = useCommand(retryMessage);
  return ({ id, outboxStatus }) => {
    if (outboxStatus) outbox.retry(id).catch(showErrorToast);
    else void retryOnServer({ message_id: id });
  };
}
