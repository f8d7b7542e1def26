import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/common/lists/ListRow';
import { RowGroup } from '@/components/common/lists/RowGroup';
import { SectionHeader } from '@/components/common/lists/SectionHeader';
import { useWorkspace } from '@/components/session/contexts';
import { useRequest } from '@/components/session/useRequest';
import { RequestSwitchRow } from '@/components/settings/rows/RequestSwitchRow';
import { TextSettingRow } from '@/components/settings/rows/TextSettingRow';
import { nameField } from '@/domain/admin/settingFields';
import { updateCompany } from '@/domain/requests/admin';
import { TimezoneRow } from './TimezoneRow';

export function CompanySection(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { organisation } = useWorkspace();
  const { send } = useRequest(updateCompany);
  return (
    <>
      <SectionHeader title={t('company.title')} />
      <RowGroup>
        <TextSettingRow
          icon="business"
          title={t('company.name')}
          text={organisation.name}
          schema={nameField}
          field={{ label: t('nameLabel'), hint: t('company.nameHint'), autoCapitalize: 'words' }}
          onSave={(name) => send({ name })}
        />
        <TimezoneRow />
        <ListRow
          icon="flash"
          title={t('company.savedReplies')}
          subtitle={t('company.savedReplyCount', { count: organisation.saved_replies.length })}
          hasChevron
          onPress={() => navigation.navigate('SavedReplies')}
        />
        <RequestSwitchRow
          icon="alarm"
          tone="info"
          title={t('company.reminders')}
          subtitle={t('company.remindersHint')}
          isChecked={organisation.reminder_texts_enabled}
          onSave={(isEnabled) => send({ reminder_texts_enabled: isEnabled })}
        />
        <RequestSwitchRow
          icon="star"
          tone="warning"
          title={t('company.reviews')}
          subtitle={t('company.reviewsHint')}
          isChecked={organisation.review_requests_enabled}
          onSave={(isEnabled) => send({ review_requests_enabled: isEnabled })}
        />
      </RowGroup>
    </>
  );
}
