import { useState } from 'react';
import { playHaptic } from '@/components/common/theme/haptics';
import { translateErrorCode } from '@/i18n/lookups';
import { getErrorCode } from '@/services/api/apiClient';

interface AuthAttempt {
  isPending: boolean;
  errorText: string | undefined;
  /** The same input may succeed if it is sent again. */
  isRetryable: boolean;
  setErrorCode(code: string | null): void;
  /** Resolves with whether `request` succeeded. Does nothing while another request is pending. */
  runRequest(request: () => Promise<void>): Promise<boolean>;
}

export function useAuthAttempt(): AuthAttempt {
  const [isPending, setIsPending] = useState(false);
  const [errorCode, setErrorCode] = useState<string | null>(null);

  async function runRequest(request: () => Promise<void>): Promise<boolean> {
    if (isPending) return false;
    setIsPending(true);
    setErrorCode(null);
    try {
      await request();
      return true;
    } catch (error) {
      playHaptic('error');
      setErrorCode(getErrorCode(error));
      return false;
    } finally {
      setIsPending(false);
    }
  }

  return {
    isPending,
    errorText: errorCode === null ? undefined : translateErrorCode(errorCode),
    isRetryable: errorCode === 'unreachable' || errorCode === 'server_error',
    setErrorCode,
    runRequest,
  };
}
