import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { useWorkspace } from '@/components/session/contexts';
import { useCommand } from '@/components/session/useCommand';
import { updatePreferences } from '@/domain/commands/profile/updatePreferences';
import { useReadinessChecks } from './readiness/useReadinessChecks';

/** Warns while calls to the member's lines would not reach this phone. */
export function CallReadinessBanner(): ReactElement | null {
  const { t } = useTranslation('calls');
  const navigation = useNavigation();
  const { preferences } = useWorkspace();
  const savePreferences = useCommand(updatePreferences);
  const failedChecks = useReadinessChecks()?.filter((check) => !check.isPassed) ?? [];
  const [problem] = failedChecks;

  const expectsNoCalls = failedChecks.some(({ name }) => name === 'voice' || name === 'lines');
  if (expectsNoCalls) return null;
  if (preferences.do_not_disturb) {
    return (
      <Banner
        tone="warning"
        icon="moon"
        title={t('readiness.doNotDisturb.warning')}
        message={t('readiness.doNotDisturb.advice')}
        action={{
          label: t('readiness.doNotDisturb.turnOff'),
          onPress: () => void savePreferences({ do_not_disturb: false }),
        }}
      />
    );
  }
  if (!problem) return null;
  return (
    <Banner
      tone="warning"
      title={t('readiness.warning')}
      message={t(`readiness.checks.${problem.name}.advice`)}
      action={{ label: t('readiness.fix'), onPress: () => navigation.navigate('CallReadiness') }}
    />
  );
}
