import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { SECOND_MS } from '@/domain/time';

const RESEND_DELAY_S = 30;

/** Counts down from the moment it mounts, then offers a new code. */
export function ResendCodeButton({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation('auth');
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_S);

  useEffect(() => {
    // Timers pause while the user is in their mail app, so the count derives from the clock.
    const startedAtMs = Date.now();
    const timer = setInterval(() => {
      const elapsedSeconds = Math.round((Date.now() - startedAtMs) / SECOND_MS);
      setRemainingSeconds(Math.max(RESEND_DELAY_S - elapsedSeconds, 0));
    }, SECOND_MS);
    return () => clearInterval(timer);
  }, []);

  if (remainingSeconds === 0)
    return <Button variant="text" label={t('code.resend')} onPress={onPress} />;
  return (
    <AppText variant="subhead" color="textSecondary" className="text-center">
      {t('code.resendIn', { time: `0:${String(remainingSeconds).padStart(2, '0')}` })}
    </AppText>
  );
}
