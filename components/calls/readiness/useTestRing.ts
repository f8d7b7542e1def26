import { useEffect, useState } from 'react';
import { useServices } from '@/components/session/contexts';
import { showErrorToast } from '@/components/session/errorText';
import { useLocalValue } from '@/components/session/useLocalValue';
import { DomainError } from '@/domain/errors';
import { TEST_RING_DELAY_S, requestTestRing } from '@/domain/requests/calls';
import { SECOND_MS } from '@/domain/time';
import { LAST_TEST_RING_KEY } from '@/services/calls/call.service';

const ARRIVAL_TIMEOUT_MS = (TEST_RING_DELAY_S + 25) * SECOND_MS;

export interface TestRing {
  status: 'untried' | 'waiting' | 'passed' | 'failed';
  lastRangAtMs: number | null;
  requestRing(): Promise<void>;
}

export function useTestRing(): TestRing {
  const { api, push } = useServices();
  const [lastRangAtMs = null] = useLocalValue<number>(LAST_TEST_RING_KEY);
  const [request, setRequest] = useState<{
    previousRingAtMs: number | null;
    hasTimedOut: boolean;
  } | null>(null);

  useEffect(() => {
    if (!request || request.hasTimedOut) return;
    const timer = setTimeout(
      () => setRequest({ ...request, hasTimedOut: true }),
      ARRIVAL_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [request]);

  async function requestRing(): Promise<void> {
    setRequest({ previousRingAtMs: lastRangAtMs, hasTimedOut: false });
    try {
      await push.updateRegistration();
      const deviceId = push.deviceId.get();
      if (!deviceId)
        throw new DomainError('device_cannot_ring', 'This phone has no device document');
      await api.send(requestTestRing, { device_id: deviceId });
    } catch (error) {
      setRequest(null);
      showErrorToast(error);
    }
  }

  function getStatus(): TestRing['status'] {
    if (request?.previousRingAtMs === lastRangAtMs)
      return request.hasTimedOut ? 'failed' : 'waiting';
    return lastRangAtMs === null ? 'untried' : 'passed';
  }

  return { status: getStatus(), lastRangAtMs, requestRing };
}
