import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DoNotDisturbRow } from '@/components/calls/readiness/ReadinessRows';
import { AppText } from '@/components/common/AppText';
import { Screen } from '@/components/common/layout/Screen';
import { ScreenScrollView } from '@/components/common/layout/ScreenScrollView';
import { ListRow } from '@/components/common/lists/ListRow';
import { RowGroup } from '@/components/common/lists/RowGroup';
import { SectionHeader } from '@/components/common/lists/SectionHeader';
import type { ScreenProps } from '@/components/navigation/routes';
import { useWorkspace } from '@/components/session/contexts';
import { useCommand } from '@/components/session/useCommand';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { MemberHeader } from '@/components/settings/rows/MemberHeader';
import { TextSettingRow } from '@/components/settings/rows/TextSettingRow';
import { nameField } from '@/domain/admin/settingFields';
import { changeOwnName } from '@/domain/commands/profile/changeOwnName';
import { outboxCountsQuery } from '@/services/outbox/outbox.queries';
import { AccountSection } from './AccountSection';
import { AppearanceRow } from './AppearanceRow';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactElement {
  const { t } = useTranslation('settings');
  const { user, organisation } = useWorkspace();
  const { data: outboxCounts } = useLocalQuery(outboxCountsQuery);
  const saveName = useCommand(changeOwnName);
  return (
    <Screen>
      <MemberHeader title={t('profile.title')} member={user} />
      <ScreenScrollView>
        {user.role === 'admin' && (
          <RowGroup>
            <ListRow
              icon="settings"
              title={t('admin.title')}
              subtitle={t('admin.subtitle')}
              hasChevron
              onPress={() => navigation.navigate('AdminSettings')}
            />
          </RowGroup>
        )}
        <SectionHeader title={t('profile.calls')} />
        <RowGroup>
          <DoNotDisturbRow />
          <ListRow
            icon="call"
            tone="success"
            title={t('profile.readiness')}
            subtitle={t('profile.readinessHint')}
            hasChevron
            onPress={() => navigation.navigate('CallReadiness')}
          />
          <ListRow
            icon="paper-plane"
            tone={outboxCounts?.attentionCount ? 'danger' : 'info'}
            title={t('profile.outbox')}
            subtitle={outboxCounts && t('profile.outboxCount', { count: outboxCounts.totalCount })}
            hasChevron
            onPress={() => navigation.navigate('Outbox')}
          />
        </RowGroup>
        <SectionHeader title={t('profile.preferences')} />
        <RowGroup>
          <TextSettingRow
            icon="person"
            title={t('profile.name')}
            text={user.name}
            schema={nameField}
            field={{ label: t('nameLabel'), hint: t('profile.nameHint'), autoCapitalize: 'words' }}
            onSave={(name) => saveName({ name })}
          />
          <AppearanceRow />
        </RowGroup>
        <AccountSection />
        <AppText variant="footnote" color="textSecondary" className="pt-1 text-center">
          {t('profile.version', {
            company: organisation.name,
            version: Constants.expoConfig?.version,
          })}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}
