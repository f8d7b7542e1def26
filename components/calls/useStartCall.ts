import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { showToast } from '@/components/common/overlays/toast';
import { useConfirm } from '@/components/common/overlays/useConfirm';
import { useServices, useSession, useWorkspace } from '@/components/session/contexts';
import { showErrorToast } from '@/components/session/errorText';
import { getCallerName } from '@/domain/calls/callerId';
import { isEmergencyNumber } from '@/domain/calls/emergencyNumbers';
import { translateErrorCode } from '@/i18n/lookups';

export interface CallTarget {
  /** E.164, or an emergency number. */
  number: string;
  lineId: string | null;
  customerId?: string | null;
}

function showRefusal(errorCode: string): void {
  showToast({ tone: 'warning', message: translateErrorCode(errorCode) });
}

/**
 * Returns a function that places a call, or explains why it cannot. Without a connection the call
 * screen says so, and the attempt is logged.
 */
export function useStartCall(): (target: CallTarget) => void {
  const { t } = useTranslation(['calls', 'common']);
  const { calls } = useServices();
  const { store } = useSession();
  const { myLines, organisation } = useWorkspace();
  const confirm = useConfirm();

  const startCall = useCallback(
    async ({ number, lineId, customerId = null }: CallTarget): Promise<void> => {
      if (isEmergencyNumber(number, organisation.country)) return Linking.openURL(`tel:${number}`);
      if (!calls.isVoiceConfigured.get()) return showRefusal('voice_not_configured');
      const line = myLines.find(({ id }) => id === lineId);
      if (!line) return showRefusal('line_not_assigned');

      const customer = customerId
        ? await store.read((reader) => reader.get('customers', customerId))
        : null;
      const result = await calls.controller.placeCall({
        line: { id: line.id, label: line.label, number: line.number },
        party: {
          customerId,
          number,
          displayName: getCallerName(number, customer, organisation.country),
        },
      });
      void calls.permissions.refresh();
      if (result === 'started') return;
      if (result !== 'microphone_denied') return showRefusal(result);

      const shouldOpenSettings = await confirm({
        icon: 'mic-off',
        title: t('microphoneDenied.title'),
        message: t('microphoneDenied.message'),
        confirmLabel: t('common:actions.openSettings'),
      });
      if (shouldOpenSettings) await calls.permissions.requestMicrophone();
    },
    [calls, confirm, myLines, organisation.country, store, t],
  );

  return useCallback((target) => void startCall(target).catch(showErrorToast), [startCall]);
}
