import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsShortWindow } from '@/components/common/layout/useIsShortWindow';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Illustration } from '@/components/common/illustrations/Illustration';
import { GradientHeader } from '@/components/common/layout/GradientHeader';
import { Screen } from '@/components/common/layout/Screen';
import { ScreenFooter } from '@/components/common/layout/ScreenFooter';
import { ScreenScrollView } from '@/components/common/layout/ScreenScrollView';
import { RowGroup } from '@/components/common/lists/RowGroup';
import { ListSkeleton } from '@/components/common/states/ListSkeleton';
import { useServices, useWorkspace } from '@/components/session/contexts';
import { useIsOnline } from '@/components/session/useSyncStatus';
import { TEST_RING_DELAY_S } from '@/domain/requests/calls';
import { DoNotDisturbRow, ReadinessCheckRow, TestRingRow } from './ReadinessRows';
import { useReadinessChecks, type ReadinessCheck } from './useReadinessChecks';
import { useTestRing } from './useTestRing';

export function CallReadinessScreen(): ReactElement {
  const { t } = useTranslation(['calls', 'common']);
  const { permissions } = useServices().calls;
  const isOnline = useIsOnline();
  const isShort = useIsShortWindow();
  const checks = useReadinessChecks();
  const testRing = useTestRing();

  return (
    <Screen>
      <GradientHeader title={t('readiness.title')} />
      <ScreenScrollView onRefresh={() => permissions.refresh()}>
        <View className="items-center gap-1 px-4 pb-1">
          {!isShort && <Illustration name="notifications" width={190} />}
          {checks && <ReadinessSummary problems={checks.filter((check) => !check.isPassed)} />}
        </View>
        {checks ? (
          <RowGroup>
            {checks.map((check) => (
              <ReadinessCheckRow key={check.name} check={check} />
            ))}
            <TestRingRow testRing={testRing} />
          </RowGroup>
        ) : (
          <ListSkeleton rowCount={4} hasMargin={false} />
        )}
        <RowGroup>
          <DoNotDisturbRow />
        </RowGroup>
      </ScreenScrollView>
      <ScreenFooter
        hint={
          isOnline
            ? t('readiness.test.hint', { seconds: TEST_RING_DELAY_S })
            : t('common:offline.needsConnection')
        }
      >
        <Button
          label={t('readiness.test.action')}
          icon="call"
          isDisabled={!isOnline}
          isLoading={testRing.status === 'waiting'}
          onPress={() => void testRing.requestRing()}
        />
      </ScreenFooter>
    </Screen>
  );
}

function ReadinessSummary({ problems }: { problems: ReadinessCheck[] }): ReactElement {
  const { t } = useTranslation('calls');
  const { preferences } = useWorkspace();

  function getTitleAndMessage(): [string, string] {
    const [problem] = problems;
    if (problem)
      return [
        t('readiness.problemCount', { count: problems.length }),
        t(`readiness.checks.${problem.name}.advice`),
      ];
    if (preferences.do_not_disturb)
      return [t('readiness.doNotDisturb.warning'), t('readiness.doNotDisturb.advice')];
    return [t('readiness.ready'), t('readiness.readyMessage')];
  }

  const [title, message] = getTitleAndMessage();
  return (
    <>
      <AppText role="heading" variant="title" aria-live="polite" className="text-center">
        {title}
      </AppText>
      <AppText color="textSecondary" className="text-center">
        {message}
      </AppText>
    </>
  );
}
