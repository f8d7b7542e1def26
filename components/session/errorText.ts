import { showToast } from '@/components/common/overlays/toast';
import { translateErrorCode } from '@/i18n/lookups';
import { getErrorCode } from '@/services/api/apiClient';
import { logError } from '@/services/common/logError';

/** Returns the cause of `error` in the user's words. */
export function getErrorText(error: unknown): string {
  return translateErrorCode(getErrorCode(error));
}

export function showErrorToast(error: unknown): void {
  if (['unknown', 'invalid_input'].includes(getErrorCode(error))) logError(error);
  showToast({ tone: 'danger', message: getErrorText(error) });
}
