import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { TextSpan } from '@/components/common/TextSpan';
import { Spinner } from '@/components/common/indicators/Spinner';
import { ListRow } from '@/components/common/lists/ListRow';
import { SwitchRow } from '@/components/common/lists/SwitchRow';
import { useWorkspace } from '@/components/session/contexts';
import { showErrorToast } from '@/components/session/errorText';
import { useCommand } from '@/components/session/useCommand';
import { useFormatters } from '@/components/session/useFormatters';
import { updatePreferences } from '@/domain/commands/profile/updatePreferences';
import type { ReadinessCheck } from './useReadinessChecks';
import type { TestRing } from './useTestRing';

const PASSED_ICON = <Icon name="checkmark-circle" size={24} color="success" />;

const TEST_RING_APPEARANCES = {
  untried: { tone: 'neutral', trailing: <Icon name="ellipse-outline" size={24} /> },
  waiting: { tone: 'accent', trailing: <Spinner /> },
  passed: { tone: 'success', trailing: PASSED_ICON },
  failed: { tone: 'warning', trailing: <Icon name="alert-circle" size={24} color="warning" /> },
} as const;

export function ReadinessCheckRow({
  check: { name, icon, isPassed, requestFix },
}: {
  check: ReadinessCheck;
}): ReactElement {
  const { t } = useTranslation('calls');
  const { myLines } = useWorkspace();
  const title = t(`readiness.checks.${name}.title`);

  if (isPassed) {
    const lines = myLines.map((line) => line.label).join(', ');
    return (
      <ListRow
        icon={icon}
        tone="success"
        title={title}
        subtitle={t(`readiness.checks.${name}.passed`, { lines })}
        trailing={PASSED_ICON}
      />
    );
  }
  return (
    <ListRow
      icon={icon}
      tone="warning"
      title={title}
      subtitle={
        <TextSpan color="warning" weight="semibold">
          {t(`readiness.checks.${name}.failed`)}
        </TextSpan>
      }
      trailingControl={
        requestFix && (
          <Button
            label={t('readiness.turnOn')}
            aria-label={t('readiness.turnOnName', { name: title })}
            size="compact"
            onPress={() => void requestFix().catch(showErrorToast)}
          />
        )
      }
    />
  );
}

export function TestRingRow({
  testRing: { status, lastRangAtMs },
}: {
  testRing: TestRing;
}): ReactElement {
  const { t } = useTranslation('calls');
  const { formatDayAndTime } = useFormatters();
  return (
    <ListRow
      {...TEST_RING_APPEARANCES[status]}
      icon="phone-portrait"
      title={t('readiness.test.title')}
      subtitle={t(`readiness.test.${status}`, {
        time: lastRangAtMs === null ? '' : formatDayAndTime(lastRangAtMs),
      })}
      subtitleLineCount={0}
    />
  );
}

export function DoNotDisturbRow(): ReactElement {
  const { t } = useTranslation('calls');
  const { do_not_disturb: isOn } = useWorkspace().preferences;
  const savePreferences = useCommand(updatePreferences);
  return (
    <SwitchRow
      icon="moon"
      tone={isOn ? 'warning' : 'neutral'}
      title={t('readiness.doNotDisturb.title')}
      subtitle={t(isOn ? 'readiness.doNotDisturb.on' : 'readiness.doNotDisturb.off')}
      isChecked={isOn}
      onChange={(isChecked) => void savePreferences({ do_not_disturb: isChecked })}
    />
  );
}
