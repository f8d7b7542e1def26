import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query/react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { SurfaceCard } from '@/components/common/SurfaceCard';
import { ProgressBar } from '@/components/common/indicators/ProgressBar';
import { ListRow } from '@/components/common/lists/ListRow';
import { RowGroup } from '@/components/common/lists/RowGroup';
import { useWorkspace } from '@/components/session/contexts';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { useLocalValue } from '@/components/session/useLocalValue';
import { useRequest } from '@/components/session/useRequest';
import { updateCompany } from '@/domain/requests/admin';
import { setupProgressQuery } from '@/services/admin/admin.queries';
import { QUOTE_FORM_SHARED_KEY } from './company/QuoteFormScreen';

/** On Home for the admins of a new organisation, until one of them closes it. */
export function SetupChecklist(): ReactElement | null {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { organisation, user, users, lines } = useWorkspace();
  const isShown = organisation.is_setup_pending && user.role === 'admin';
  const { data: progress } = useLocalQuery(setupProgressQuery, isShown ? undefined : skipToken);
  const [isQuoteFormShared] = useLocalValue<boolean>(QUOTE_FORM_SHARED_KEY);
  const { send, isPending } = useRequest(updateCompany);
  if (!isShown || !progress) return null;

  const [firstLine] = lines;
  const steps = [
    {
      key: 'invite',
      icon: 'person-add',
      isDone: users.length > 1,
      onPress: () => navigation.navigate('InviteMember'),
    },
    {
      key: 'line',
      icon: 'call',
      isDone: progress.hasLineMember,
      onPress: () =>
        firstLine
          ? navigation.navigate('LineSettings', { lineId: firstLine.id })
          : navigation.navigate('AdminSettings'),
    },
    {
      key: 'import',
      icon: 'cloud-upload',
      isDone: progress.hasCustomer,
      onPress: () => navigation.navigate('ImportCustomers'),
    },
    {
      key: 'quoteForm',
      icon: 'link',
      isDone: progress.hasQuoteRequest || isQuoteFormShared === true,
      onPress: () => navigation.navigate('QuoteForm'),
    },
  ] as const;
  const doneCount = steps.filter(({ isDone }) => isDone).length;
  const isComplete = doneCount === steps.length;
  const progressText = t('setup.progress', { doneCount, stepCount: steps.length });

  return (
    <SurfaceCard testID="setup-checklist" className="gap-2 px-3.5 pb-1 pt-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <AppText role="heading" variant="headline">
            {t(isComplete ? 'setup.completeTitle' : 'setup.title')}
          </AppText>
          <AppText variant="footnote" color="textSecondary">
            {progressText}
          </AppText>
        </View>
        <Button
          label={t(isComplete ? 'setup.finish' : 'setup.hide')}
          variant={isComplete ? 'solid' : 'text'}
          size="compact"
          isLoading={isPending}
          onPress={() => send({ is_setup_pending: false })}
        />
      </View>
      <ProgressBar progress={doneCount / steps.length} label={progressText} />
      <RowGroup variant="plain">
        {steps.map(({ key, icon, isDone, onPress }) => (
          <ListRow
            key={key}
            icon={isDone ? 'checkmark' : icon}
            tone={isDone ? 'success' : 'accent'}
            title={t(`setup.${key}.title`)}
            subtitle={isDone ? t('setup.done') : t(`setup.${key}.subtitle`)}
            hasChevron
            onPress={onPress}
          />
        ))}
      </RowGroup>
    </SurfaceCard>
  );
}
