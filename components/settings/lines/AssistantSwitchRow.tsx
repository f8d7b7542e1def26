import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/components/common/overlays/useConfirm';
import { useWorkspace } from '@/components/session/contexts';
import { useRequest } from '@/components/session/useRequest';
import { RequestSwitchRow } from '@/components/settings/rows/RequestSwitchRow';
import { ASSISTANT_FEATURE, isAssistantEnabled } from '@/domain/assistant/assistantPolicy';
import type { PhoneLine } from '@/domain/documents';
import { setLineAssistant } from '@/domain/requests/admin';

export function AssistantSwitchRow({ line }: { line: PhoneLine }): ReactElement {
  const { t } = useTranslation('settings');
  const { organisation } = useWorkspace();
  const confirm = useConfirm();
  const { send } = useRequest(setLineAssistant);
  const isInPlan = organisation.paid_features.includes(ASSISTANT_FEATURE);
  const isEnabled = isAssistantEnabled(organisation, line);
  const statusText = t(isEnabled ? 'assistant.on' : 'assistant.off');

  function requestConsent(): Promise<boolean> {
    return confirm({
      title: t('assistant.consentTitle'),
      message: t('assistant.consentMessage', { line: line.label }),
      confirmLabel: t('assistant.consentConfirm'),
      cancelLabel: t('assistant.consentCancel'),
      icon: 'sparkles',
    });
  }

  return (
    <RequestSwitchRow
      icon="sparkles"
      tone={isInPlan ? 'assistant' : 'neutral'}
      title={t('assistant.title')}
      subtitle={isInPlan ? statusText : t('assistant.notInPlan')}
      isChecked={isEnabled}
      isDisabled={!isInPlan}
      confirmEnabling={requestConsent}
      onSave={(isChecked) =>
        send({ line_id: line.id, is_enabled: isChecked, has_consent: isChecked })
      }
    />
  );
}
