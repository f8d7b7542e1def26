import { useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';
import { PressableScale } from '@/components/common/PressableScale';
import type { EndedCall, PhoneCall } from '@/services/calls/callState';
import { CallStatus } from './CallStatus';
import { getEndTitle } from './endedCallText';

export function OngoingCallBar({ call }: { call: PhoneCall }): ReactElement {
  const { t } = useTranslation('calls');
  return (
    <CallBar
      call={call}
      label={t('bar.return')}
      icon={call.isMuted ? 'mic-off' : 'call'}
      className="bg-success-solid"
    >
      <CallStatus call={call} variant="subhead" color="onPrimary" />
    </CallBar>
  );
}

/** A call that ends while the member works elsewhere must not take the screen from them. */
export function EndedCallBar({ call }: { call: EndedCall }): ReactElement {
  const title = getEndTitle(call);
  return (
    <CallBar call={call} label={title} icon="call" className="bg-primary">
      <AppText variant="subhead" color="onPrimary">
        {title}
      </AppText>
    </CallBar>
  );
}

interface CallBarProps {
  call: PhoneCall;
  label: string;
  icon: IconName;
  className: string;
  children: ReactNode;
}

function CallBar({ call, label, icon, className, children }: CallBarProps): ReactElement {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  return (
    <View className={className} style={{ paddingTop: top }}>
      <StatusBar style="light" />
      <PressableScale
        aria-label={`${label}: ${call.party.displayName}`}
        onPress={() => navigation.navigate('Call')}
        className="min-h-11 flex-row items-center gap-2 px-4"
      >
        <Icon name={icon} size={16} color="onPrimary" />
        <AppText variant="label" color="onPrimary" numberOfLines={1} className="flex-1">
          {call.party.displayName}
        </AppText>
        {children}
        <Icon name="chevron-forward" size={16} color="onPrimary" />
      </PressableScale>
    </View>
  );
}
