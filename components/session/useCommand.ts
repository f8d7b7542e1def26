import { useCallback } from 'react';
import type { z } from 'zod';
import type { Command } from '@/domain/commands/defineCommand';
import { useSession } from './contexts';
import { showErrorToast } from './errorText';

/**
 * Returns a function that queues `command`. It resolves with the `client_id` once the command is
 * on disk. If the command is refused or cannot be stored, it shows the cause and resolves with null.
 */
export function useCommand<Input extends z.ZodType>(
  command: Command<Input>,
): (input: z.input<Input>, clientId?: string) => Promise<string | null> {
  const { outbox } = useSession();
  return useCallback(
    (input, clientId) =>
      outbox.enqueue(command, input, clientId).catch((error) => {
        showErrorToast(error);
        return null;
      }),
    [outbox, command],
  );
}
