import { useCallback, useState } from 'react';
import type { z } from 'zod';
import type { ApiRequest } from '@/domain/requests/defineRequest';
import { useServices } from './contexts';
import { showErrorToast } from './errorText';

interface RequestState<Input, Output> {
  /** On failure, shows the cause and resolves with null. */
  send(input: Input): Promise<{ output: Output } | null>;
  isPending: boolean;
}

/** For actions that need a connection and bypass the outbox. */
export function useRequest<Input extends z.ZodType, Output extends z.ZodType>(
  request: ApiRequest<Input, Output>,
): RequestState<z.input<Input>, z.output<Output>> {
  const { api } = useServices();
  const [isPending, setIsPending] = useState(false);
  const send = useCallback(
    async (input: z.input<Input>) => {
      setIsPending(true);
      try {
        return { output: await api.send(request, input) };
      } catch (error) {
        showErrorToast(error);
        return null;
      } finally {
        setIsPending(false);
      }
    },
    [api, request],
  );
  return { send, isPending };
}
