import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCallState } from '@/components/calls/useCallState';
import type { IconName } from '@/components/common/Icon';
import { OptionSheet } from '@/components/common/overlays/OptionSheet';
import { useServices } from '@/components/session/contexts';
import type { AudioRoute } from '@/services/calls/callState';
import { CallControl } from './CallControl';

const ROUTE_ICONS: Record<AudioRoute, IconName> = {
  earpiece: 'phone-portrait',
  speaker: 'volume-high',
  bluetooth: 'bluetooth',
  headset: 'headset',
};

/** A speaker switch, or a choice of routes while a Bluetooth device is connected. */
export function AudioRouteControl({ callId }: { callId: string }): ReactElement {
  const { t } = useTranslation('calls');
  const { controller } = useServices().calls;
  const { current, available } = useCallState().audioRoutes;
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  if (!available.includes('bluetooth')) {
    const isOn = current === 'speaker';
    return (
      <CallControl
        label={t('audioRoutes.speaker')}
        icon={ROUTE_ICONS.speaker}
        isOn={isOn}
        onPress={() => controller.setSpeakerOn(callId, !isOn)}
      />
    );
  }
  return (
    <>
      <CallControl
        label={t(`audioRoutes.${current}`)}
        icon={ROUTE_ICONS[current]}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        title={t('controls.audioTitle')}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        options={available.map((route) => ({
          value: route,
          label: t(`audioRoutes.${route}`),
          icon: ROUTE_ICONS[route],
        }))}
        value={current}
        onChange={(route) => controller.setAudioRoute(callId, route)}
      />
    </>
  );
}
