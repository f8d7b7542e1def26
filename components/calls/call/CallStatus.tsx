import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, type AppTextProps } from '@/components/common/AppText';
import { SECOND_MS } from '@/domain/time';
import { formatTimer } from '@/i18n/formatTimer';
import type { PhoneCall } from '@/services/calls/callState';

const TICK_INTERVAL_MS = 250;

/** The timer of a connected call, or what the call is waiting for. */
export function CallStatus({
  call,
  ...textProps
}: { call: PhoneCall } & AppTextProps): ReactElement {
  const { t } = useTranslation('calls');
  const timer = formatTimer(useElapsedSeconds(call.connectedAtMs));
  const { phase, holdReason } = call;

  function getText(): string {
    if (phase === 'ringing') return t('kind.in');
    if (phase === 'connecting' || phase === 'dialing' || phase === 'reconnecting')
      return t(`phase.${phase}`);
    if (holdReason === 'system') return t('phase.heldBySystem');
    return holdReason ? `${t('phase.held')} · ${timer}` : timer;
  }

  return (
    <AppText testID="call-status" style={{ fontVariant: ['tabular-nums'] }} {...textProps}>
      {getText()}
    </AppText>
  );
}

/** `startMs` is on the phone's clock, so this cannot use the server-corrected `useNow`. */
function useElapsedSeconds(startMs: number | null): number {
  const [seconds, setSeconds] = useState(() => countSecondsSince(startMs));
  useEffect(() => {
    const timer = setInterval(() => setSeconds(countSecondsSince(startMs)), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [startMs]);
  return seconds;
}

function countSecondsSince(startMs: number | null): number {
  return startMs === null ? 0 : Math.floor((Date.now() - startMs) / SECOND_MS);
}
