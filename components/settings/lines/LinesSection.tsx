import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AvatarStack } from '@/components/common/AvatarStack';
import { Banner } from '@/components/common/Banner';
import { Badge } from '@/components/common/indicators/Badge';
import { useIsNarrowWindow } from '@/components/common/layout/useIsNarrowWindow';
import { ListRow } from '@/components/common/lists/ListRow';
import { RowGroup } from '@/components/common/lists/RowGroup';
import { SectionHeader } from '@/components/common/lists/SectionHeader';
import { useWorkspace } from '@/components/session/contexts';
import { useFormatters } from '@/components/session/useFormatters';
import type { AdminSettings } from '@/services/admin/admin.queries';
import { AssistantSwitchRow } from './AssistantSwitchRow';

export function LinesSection({
  memberIdsByLineId,
}: Pick<AdminSettings, 'memberIdsByLineId'>): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { lines, users } = useWorkspace();
  const { formatPhone } = useFormatters();
  const isNarrow = useIsNarrowWindow();
  return (
    <>
      <SectionHeader title={t('lines.title')} detail={t('lines.visibility')} />
      {lines.length === 0 && (
        <Banner tone="info" title={t('lines.emptyTitle')} message={t('lines.emptyMessage')} />
      )}
      {lines.map((line) => {
        const memberNames = users
          .filter(({ id }) => memberIdsByLineId[line.id]?.includes(id))
          .map(({ name }) => name);
        const hasMembers = memberNames.length > 0;
        return (
          <RowGroup key={line.id}>
            <ListRow
              icon="call"
              title={line.label}
              subtitle={formatPhone(line.number)}
              trailing={
                hasMembers && <AvatarStack names={memberNames} maxCount={isNarrow ? 1 : 4} />
              }
              hasChevron
              onPress={() => navigation.navigate('LineSettings', { lineId: line.id })}
            >
              {!hasMembers && (
                <Badge
                  tone="warning"
                  icon="warning"
                  label={t('lines.noMembers')}
                  className="mt-1 self-start"
                />
              )}
            </ListRow>
            <AssistantSwitchRow line={line} />
          </RowGroup>
        );
      })}
    </>
  );
}
