import { useNavigation } from '@react-navigation/native';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/common/Avatar';
import { IconButton } from '@/components/common/IconButton';
import { SearchField } from '@/components/common/forms/SearchField';
import { Badge } from '@/components/common/indicators/Badge';
import { GradientHeader } from '@/components/common/layout/GradientHeader';
import { KeyboardSpacer } from '@/components/common/layout/KeyboardSpacer';
import { Screen } from '@/components/common/layout/Screen';
import { ListRow } from '@/components/common/lists/ListRow';
import { SectionedList } from '@/components/common/lists/SectionedList';
import { EmptyState } from '@/components/common/states/EmptyState';
import type { ScreenProps } from '@/components/navigation/routes';
import { SyncBadge } from '@/components/session/SyncBadge';
import { useWorkspace } from '@/components/session/contexts';
import type { User } from '@/domain/documents';
import { normalizeSearchText } from '@/domain/search';

const getMemberKey = (member: User): string => member.id;
const renderMember = (member: User): ReactElement => <MemberRow member={member} />;

export function TeamScreen({ navigation }: ScreenProps<'Team'>): ReactElement {
  const { t } = useTranslation('settings');
  const { users } = useWorkspace();
  const [searchText, setSearchText] = useState('');
  const sections = useMemo(() => {
    const query = normalizeSearchText(searchText.trim());
    const matches = users.filter(
      (user) =>
        !user.is_account_deleted &&
        normalizeSearchText(`${user.name} ${user.email}`).includes(query),
    );
    return (['active', 'deactivated'] as const).map((key) => {
      const items = matches.filter(({ is_active }) => is_active === (key === 'active'));
      return { key, title: t(`team.${key}`), count: items.length, items };
    });
  }, [users, searchText, t]);

  return (
    <Screen>
      <GradientHeader
        title={t('team.title')}
        actions={
          <IconButton
            tone="header"
            icon="person-add-outline"
            label={t('invitation.title')}
            onPress={() => navigation.navigate('InviteMember')}
          />
        }
      >
        <SearchField
          isOnHeader
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('team.search')}
        />
        <SyncBadge isOnHeader />
      </GradientHeader>
      <SectionedList
        sections={sections}
        getItemKey={getMemberKey}
        renderItem={renderMember}
        emptyState={
          <EmptyState
            illustration="search"
            title={t('team.noMatch')}
            message={t('team.noMatchHint')}
          />
        }
      />
      <KeyboardSpacer hasSafeArea={false} />
    </Screen>
  );
}

const MemberRow = memo(function MemberRow({ member }: { member: User }): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Avatar name={member.name} tone={member.is_active ? undefined : 'neutral'} />}
      title={member.name}
      subtitle={member.email}
      subtitleLineCount={1}
      trailing={member.role === 'admin' && <Badge tone="accent" label={t('roles.admin.name')} />}
      hasChevron
      onPress={() => navigation.navigate('Member', { userId: member.id })}
    />
  );
});
