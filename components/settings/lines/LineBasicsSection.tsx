import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { RowGroup } from '@/components/common/lists/RowGroup';
import { useWorkspace } from '@/components/session/contexts';
import { useRequest } from '@/components/session/useRequest';
import { TextSettingRow } from '@/components/settings/rows/TextSettingRow';
import { labelField } from '@/domain/admin/settingFields';
import type { PhoneLine } from '@/domain/documents';
import { changeLineMembers, updateLine } from '@/domain/requests/admin';
import { MemberSelectionRow } from './MemberSelectionRow';

export interface LineSectionProps {
  line: PhoneLine;
  memberIds: string[];
}

export function LineBasicsSection({ line, memberIds }: LineSectionProps): ReactElement {
  const { t } = useTranslation('settings');
  const { users } = useWorkspace();
  const lineUpdate = useRequest(updateLine);
  const memberChange = useRequest(changeLineMembers);
  return (
    <>
      {memberIds.length === 0 && (
        <Banner
          tone="warning"
          title={t('lines.noMembersTitle')}
          message={t('lines.noMembersMessage')}
        />
      )}
      <RowGroup>
        <TextSettingRow
          icon="pricetag"
          title={t('lines.name')}
          text={line.label}
          schema={labelField}
          field={{ label: t('nameLabel'), hint: t('lines.nameHint') }}
          onSave={(label) => lineUpdate.send({ line_id: line.id, label })}
        />
        <MemberSelectionRow
          icon="people"
          title={t('lines.members')}
          hint={t('lines.membersHint')}
          emptyText={t('lines.membersEmpty')}
          candidates={users.filter(({ is_active }) => is_active)}
          selectedIds={memberIds}
          onSave={(userIds, initialIds) =>
            memberChange.send({
              line_id: line.id,
              added_user_ids: userIds.filter((id) => !initialIds.includes(id)),
              removed_user_ids: initialIds.filter((id) => !userIds.includes(id)),
            })
          }
        />
      </RowGroup>
    </>
  );
}
