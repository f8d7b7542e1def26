import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/common/lists/ListRow';
import { RowGroup } from '@/components/common/lists/RowGroup';
import { SectionHeader } from '@/components/common/lists/SectionHeader';
import { useWorkspace } from '@/components/session/contexts';
import { useFormatters } from '@/components/session/useFormatters';
import { useRequest } from '@/components/session/useRequest';
import { TextSettingRow } from '@/components/settings/rows/TextSettingRow';
import { callerMessageField } from '@/domain/admin/settingFields';
import { createPhoneField } from '@/domain/formFields';
import { updateLine } from '@/domain/requests/admin';
import type { LineSectionProps } from './LineBasicsSection';
import { MemberSelectionRow } from './MemberSelectionRow';
import { describeBusinessHours } from './hoursText';

export function LineCallsSection({ line, memberIds }: LineSectionProps): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { organisation, users } = useWorkspace();
  const { formatPhone } = useFormatters();
  const { send } = useRequest(updateLine);
  return (
    <>
      <SectionHeader title={t('lines.calls')} />
      <RowGroup>
        <ListRow
          icon="time"
          tone="info"
          title={t('hours.title')}
          subtitle={describeBusinessHours(line.business_hours)}
          subtitleLineCount={0}
          hasChevron
          onPress={() => navigation.navigate('LineHours', { lineId: line.id })}
        />
        <MemberSelectionRow
          icon="moon"
          tone="info"
          title={t('lines.onCall')}
          hint={t('lines.onCallHint')}
          emptyText={t(line.business_hours ? 'lines.onCallEmpty' : 'lines.onCallUnused')}
          candidates={users.filter(({ id }) => memberIds.includes(id))}
          selectedIds={line.on_call_user_ids}
          onSave={(userIds) => send({ line_id: line.id, on_call_user_ids: userIds })}
        />
        <TextSettingRow
          icon="arrow-redo"
          tone="success"
          title={t('lines.fallback')}
          text={formatPhone(line.fallback_number ?? '')}
          emptyText={t('lines.fallbackEmpty')}
          schema={createPhoneField(organisation.country)}
          field={{
            label: t('lines.fallbackLabel'),
            hint: t('lines.fallbackHint'),
            keyboardType: 'phone-pad',
          }}
          onSave={(number) => send({ line_id: line.id, fallback_number: number })}
        />
        <TextSettingRow
          icon="recording"
          tone="success"
          title={t('lines.greeting')}
          text={line.voicemail_greeting ?? ''}
          emptyText={t('lines.greetingEmpty')}
          schema={callerMessageField}
          field={{
            label: t('lines.greetingLabel'),
            hint: t('lines.greetingHint'),
            multiline: true,
          }}
          suggestion={t('lines.greetingSuggestion', { company: organisation.name })}
          onSave={(greeting) => send({ line_id: line.id, voicemail_greeting: greeting })}
        />
      </RowGroup>
    </>
  );
}
