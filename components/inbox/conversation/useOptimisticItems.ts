import { useCallback } from 'react';
import { useServices, useSession } from '@/components/session/contexts';
import { useOptimisticResult } from '@/components/session/useOptimisticResult';
import type { ThreadItem } from '@/services/inbox/thread.queries';
import { createQueuedText } from '@/services/inbox/threadTexts';

/** `write` settles when the text has been stored or refused. */
export type SendStartListener = (clientId: string, body: string, write: Promise<unknown>) => void;

/** Shows a text in its thread at once. Until it is stored, SQLite still holds it as the draft. */
export function useOptimisticItems(storedItems: ThreadItem[]): [ThreadItem[], SendStartListener] {
  const { clock } = useServices();
  const { userId } = useSession();
  const [items, showChange] = useOptimisticResult(storedItems);
  const showText = useCallback<SendStartListener>(
    (clientId, body, write) => {
      const text = createQueuedText({
        id: clientId,
        body,
        created_at: clock.getNowMs(),
        user_id: userId,
      });
      showChange(
        (current) => (current.some(({ id }) => id === clientId) ? current : [...current, text]),
        write,
      );
    },
    [clock, showChange, userId],
  );
  return [items, showText];
}
