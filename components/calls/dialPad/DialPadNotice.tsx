import type { ReactElement } from 'react';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { useServices, useWorkspace } from '@/components/session/contexts';
import { showErrorToast } from '@/components/session/errorText';
import { useIsOnline } from '@/components/session/useSyncStatus';

/** Says why a call from this phone would not go through. */
export function DialPadNotice(): ReactElement | null {
  const { t } = useTranslation(['calls', 'common']);
  const { permissions, isVoiceConfigured } = useServices().calls;
  const { myLines } = useWorkspace();
  const isOnline = useIsOnline();
  const isConfigured = useSyncExternalStore(isVoiceConfigured.subscribe, isVoiceConfigured.get);
  const microphone = useSyncExternalStore(permissions.subscribe, permissions.get)?.microphone;

  if (!isConfigured)
    return <Banner isFullWidth tone="warning" title={t('errors.voice_not_configured')} />;
  if (myLines.length === 0) {
    return (
      <Banner
        isFullWidth
        tone="warning"
        title={t('history.empty.noLine.title')}
        message={t('history.empty.noLine.message')}
      />
    );
  }
  if (microphone === 'denied') {
    const openSettings = (): void => void permissions.requestMicrophone().catch(showErrorToast);
    return (
      <Banner
        isFullWidth
        tone="warning"
        icon="mic-off"
        title={t('microphoneDenied.title')}
        action={{ label: t('microphoneDenied.settings'), onPress: openSettings }}
      />
    );
  }
  return isOnline ? null : (
    <Banner isFullWidth tone="neutral" icon="cloud-offline" title={t('dialPad.offline')} />
  );
}
