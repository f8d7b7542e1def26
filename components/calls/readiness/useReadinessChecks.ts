import { useSyncExternalStore } from 'react';
import type { IconName } from '@/components/common/Icon';
import { useServices, useWorkspace } from '@/components/session/contexts';
import { useIsLoaded } from '@/components/session/useSyncStatus';

export interface ReadinessCheck {
  name:
    | 'microphone'
    | 'notifications'
    | 'fullScreen'
    | 'callingAccount'
    | 'voice'
    | 'registration'
    | 'lines';
  icon: IconName;
  isPassed: boolean;
  /** Absent when the member cannot fix it on this phone. */
  requestFix?: () => Promise<unknown>;
}

/** What this phone needs in order to ring. Null while the permissions are being read. */
export function useReadinessChecks(): ReadinessCheck[] | null {
  const { calls, push } = useServices();
  const { myLines } = useWorkspace();
  const permissions = useSyncExternalStore(calls.permissions.subscribe, calls.permissions.get);
  const isVoiceConfigured = useSyncExternalStore(
    calls.isVoiceConfigured.subscribe,
    calls.isVoiceConfigured.get,
  );
  const notifications = useSyncExternalStore(push.permission.subscribe, push.permission.get);
  const isRegistrationMissing = useSyncExternalStore(
    push.isRegistrationMissing.subscribe,
    push.isRegistrationMissing.get,
  );
  const isLoaded = useIsLoaded();
  const areLinesKnown = isLoaded || myLines.length > 0;
  if (!permissions || !notifications || !areLinesKnown) return null;

  const checks: (ReadinessCheck | false)[] = [
    !isVoiceConfigured && { name: 'voice', icon: 'cloud', isPassed: false },
    !permissions.hasCallingAccount && {
      name: 'callingAccount',
      icon: 'person-circle',
      isPassed: false,
    },
    isRegistrationMissing && {
      name: 'registration',
      icon: 'cloud-offline',
      isPassed: false,
      requestFix: () => push.updateRegistration(),
    },
    {
      name: 'microphone',
      icon: 'mic',
      isPassed: permissions.microphone === 'granted',
      requestFix: () => calls.permissions.requestMicrophone(),
    },
    {
      name: 'notifications',
      icon: 'notifications',
      isPassed: notifications === 'granted',
      requestFix: () => push.requestPermission(),
    },
    permissions.fullScreen !== 'not_required' && {
      name: 'fullScreen',
      icon: 'lock-open',
      isPassed: permissions.fullScreen === 'granted',
      requestFix: () => calls.permissions.requestFullScreen(),
    },
    { name: 'lines', icon: 'call', isPassed: myLines.length > 0 },
  ];
  return checks.filter((check) => check !== false);
}
