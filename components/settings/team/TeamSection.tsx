import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { PressableScale } from '@/components/common/PressableScale';
import { formatLabelWithValue } from '@/components/common/accessibleLabels';
import { ListRow } from '@/components/common/lists/ListRow';
import { RowFrame } from '@/components/common/lists/RowFrame';
import { RowGroup } from '@/components/common/lists/RowGroup';
import { SectionHeader } from '@/components/common/lists/SectionHeader';
import { useWorkspace } from '@/components/session/contexts';
import { getFirstName } from '@/domain/names';

const PREVIEW_COUNT = 8;

export function TeamSection(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const members = useWorkspace().users.filter((user) => !user.is_account_deleted);
  const shownMembers = members
    .filter(({ is_active }) => is_active)
    .sort((first, second) => Number(second.role === 'admin') - Number(first.role === 'admin'))
    .slice(0, PREVIEW_COUNT);
  return (
    <>
      <SectionHeader
        title={t('team.title')}
        action={{
          label: t('team.invite'),
          icon: 'add',
          onPress: () => navigation.navigate('InviteMember'),
        }}
      />
      <RowGroup>
        <RowFrame dividerInset={0}>
          <View className="-mx-2 flex-row flex-wrap py-1.5">
            {shownMembers.map(({ id, name, role }) => (
              <PressableScale
                key={id}
                aria-label={formatLabelWithValue(name, t(`roles.${role}.name`))}
                className="w-1/4 items-center px-0.5 py-2"
                onPress={() => navigation.navigate('Member', { userId: id })}
              >
                <Avatar name={name} size={44} />
                <AppText
                  variant="subhead"
                  weight="semibold"
                  numberOfLines={1}
                  className="mt-1.5 max-w-full"
                >
                  {getFirstName(name)}
                </AppText>
                <AppText
                  variant="caption"
                  weight="medium"
                  color={role === 'admin' ? 'accent' : 'textSecondary'}
                  numberOfLines={1}
                >
                  {t(`roles.${role}.name`)}
                </AppText>
              </PressableScale>
            ))}
          </View>
        </RowFrame>
        {members.length > shownMembers.length && (
          <ListRow
            icon="people"
            title={t('team.showAll')}
            subtitle={t('team.showAllHint', { count: members.length })}
            hasChevron
            onPress={() => navigation.navigate('Team')}
          />
        )}
      </RowGroup>
    </>
  );
}
