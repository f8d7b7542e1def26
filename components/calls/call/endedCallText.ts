import { i18n } from '@/i18n/i18n';
import { translateErrorCode } from '@/i18n/lookups';
import type { EndedCall } from '@/services/calls/callState';

export function getEndTitle({ endReason }: EndedCall): string {
  switch (endReason) {
    case 'local_hangup':
    case 'remote_hangup':
    case 'declined':
    case 'declined_elsewhere':
    case 'signed_out':
      return i18n.t('calls:ended.titles.ended');
    default:
      return i18n.t(`calls:ended.titles.${endReason}`);
  }
}

/** Why the call could not be made; null if nothing went wrong. */
export function getFailureText(
  { endReason, errorCode }: EndedCall,
  isOnline: boolean,
): string | null {
  if (errorCode) return translateErrorCode(errorCode);
  if (endReason === 'microphone_denied') return i18n.t('calls:microphoneDenied.message');
  if (endReason === 'failed')
    return i18n.t(isOnline ? 'calls:ended.failed' : 'calls:ended.failedOffline');
  return null;
}
