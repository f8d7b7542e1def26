import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/common/lists/RowGroup';
import { SectionHeader } from '@/components/common/lists/SectionHeader';
import { useWorkspace } from '@/components/session/contexts';
import { useFormatters } from '@/components/session/useFormatters';
import { useRequest } from '@/components/session/useRequest';
import { RequestSwitchRow } from '@/components/settings/rows/RequestSwitchRow';
import { SectionNote } from '@/components/settings/rows/SectionNote';
import type { User } from '@/domain/documents';
import { changeLineMembers } from '@/domain/requests/admin';
import type { AdminSettings } from '@/services/admin/admin.queries';

interface MemberLinesSectionProps extends Pick<AdminSettings, 'memberIdsByLineId'> {
  member: User;
}

export function MemberLinesSection({
  member,
  memberIdsByLineId,
}: MemberLinesSectionProps): ReactElement | null {
  const { t } = useTranslation('settings');
  const { lines } = useWorkspace();
  const { formatPhone } = useFormatters();
  const { send } = useRequest(changeLineMembers);
  if (lines.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('lines.title')} />
      <RowGroup>
        {lines.map((line) => (
          <RequestSwitchRow
            key={line.id}
            icon="call"
            title={line.label}
            subtitle={formatPhone(line.number)}
            isChecked={memberIdsByLineId[line.id]?.includes(member.id) ?? false}
            onSave={(isAssigned) =>
              send({
                line_id: line.id,
                added_user_ids: isAssigned ? [member.id] : [],
                removed_user_ids: isAssigned ? [] : [member.id],
              })
            }
          />
        ))}
      </RowGroup>
      <SectionNote>{t('member.linesHint')}</SectionNote>
    </>
  );
}
