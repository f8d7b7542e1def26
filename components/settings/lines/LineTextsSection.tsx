import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/common/lists/RowGroup';
import { SectionHeader } from '@/components/common/lists/SectionHeader';
import { useWorkspace } from '@/components/session/contexts';
import { useRequest } from '@/components/session/useRequest';
import { TextSettingRow } from '@/components/settings/rows/TextSettingRow';
import { businessDescriptionField, callerMessageField } from '@/domain/admin/settingFields';
import type { PhoneLine } from '@/domain/documents';
import { updateLine } from '@/domain/requests/admin';
import { AssistantSwitchRow } from './AssistantSwitchRow';

export function LineTextsSection({ line }: { line: PhoneLine }): ReactElement {
  const { t } = useTranslation('settings');
  const { organisation } = useWorkspace();
  const { send } = useRequest(updateLine);
  return (
    <>
      <SectionHeader title={t('lines.texts')} />
      <RowGroup>
        <TextSettingRow
          icon="chatbubble-ellipses"
          tone="warning"
          title={t('lines.missedCallText')}
          text={line.missed_call_text ?? ''}
          emptyText={t('lines.missedCallTextEmpty')}
          schema={callerMessageField}
          field={{
            label: t('lines.missedCallTextLabel'),
            hint: t('lines.missedCallTextHint'),
            multiline: true,
          }}
          suggestion={t('lines.missedCallTextSuggestion', { company: organisation.name })}
          onSave={(text) => send({ line_id: line.id, missed_call_text: text })}
        />
        <AssistantSwitchRow line={line} />
        <TextSettingRow
          icon="storefront"
          tone="assistant"
          title={t('assistant.description')}
          text={line.business_description}
          emptyText={t('assistant.descriptionEmpty')}
          schema={businessDescriptionField}
          field={{
            label: t('assistant.descriptionLabel'),
            hint: t('assistant.descriptionHint'),
            multiline: true,
          }}
          onSave={(text) => send({ line_id: line.id, business_description: text })}
        />
      </RowGroup>
    </>
  );
}
