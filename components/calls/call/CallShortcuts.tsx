import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNextVisit } from '@/components/calls/useNextVisit';
import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';
import { PressableScale } from '@/components/common/PressableScale';
import { useServices } from '@/components/session/contexts';
import { useFormatters } from '@/components/session/useFormatters';
import type { PhoneCall } from '@/services/calls/callState';
import { useLeaveCallScreen } from './useLeaveCallScreen';

export function HeldCallShortcut({ call }: { call: PhoneCall }): ReactElement {
  const { t } = useTranslation('calls');
  const { controller } = useServices().calls;
  return (
    <Shortcut
      icon="pause"
      trailingIcon="swap-vertical"
      title={call.party.displayName}
      subtitle={t('controls.swap')}
      onPress={() => controller.setHeld(call.id, false)}
    />
  );
}

/** Opens the customer's next visit, or their page if they have none. */
export function CustomerShortcut({
  customerId,
}: {
  customerId: string | null;
}): ReactElement | null {
  const { t } = useTranslation('calls');
  const leaveCallScreen = useLeaveCallScreen();
  const { formatDayAndTime } = useFormatters();
  const visit = useNextVisit(customerId);
  if (!customerId) return null;

  return visit ? (
    <Shortcut
      icon="calendar"
      title={t('context.visit', { time: formatDayAndTime(visit.start) })}
      subtitle={visit.address}
      onPress={() => leaveCallScreen('Visit', { visitId: visit.id })}
    />
  ) : (
    <Shortcut
      icon="person"
      title={t('actions.viewCustomer')}
      subtitle={t('context.noVisit')}
      onPress={() => leaveCallScreen('Customer', { customerId })}
    />
  );
}

interface ShortcutProps {
  icon: IconName;
  trailingIcon?: IconName;
  title: string;
  subtitle: string;
  onPress: () => void;
}

function Shortcut({
  icon,
  trailingIcon = 'chevron-forward',
  title,
  subtitle,
  onPress,
}: ShortcutProps): ReactElement {
  return (
    <PressableScale
      onPress={onPress}
      className="flex-row items-center gap-3 rounded-card bg-on-primary-subtle px-4 py-3"
    >
      <Icon name={icon} size={22} color="onPrimary" />
      <View className="flex-1">
        <AppText variant="label" color="onPrimary" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="footnote" color="onPrimarySecondary" numberOfLines={1}>
          {subtitle}
        </AppText>
      </View>
      <Icon name={trailingIcon} size={18} color="onPrimary" />
    </PressableScale>
  );
}
