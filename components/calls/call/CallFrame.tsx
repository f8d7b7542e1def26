import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsShortWindow } from '@/components/common/layout/useIsShortWindow';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { useHeaderTopPadding } from '@/components/common/layout/useHeaderTopPadding';
import { useIsNarrowWindow } from '@/components/common/layout/useIsNarrowWindow';
import { useFormatters } from '@/components/session/useFormatters';
import { joinDetails } from '@/i18n/joinDetails';
import { isCallInProgress, type PhoneCall } from '@/services/calls/callState';

interface CallFrameProps {
  call: PhoneCall;
  /** Stay at the bottom while `children` scroll. */
  controls?: ReactNode;
  children: ReactNode;
}

export function CallFrame({ call, controls, children }: CallFrameProps): ReactElement {
  const { t } = useTranslation('calls');
  const navigation = useNavigation();
  const { formatPhone } = useFormatters();
  const isShort = useIsShortWindow();
  const isNarrow = useIsNarrowWindow();
  const paddingTop = useHeaderTopPadding();
  const paddingBottom = useSafeAreaInsets().bottom + (isShort ? 12 : 24);
  const canMinimize = isCallInProgress(call);
  const line = joinDetails(call.line.label, !isNarrow && formatPhone(call.line.number));

  return (
    <View className="flex-1" style={{ paddingTop, paddingBottom }}>
      <View className={`min-h-11 items-center justify-center ${canMinimize ? 'px-16' : 'px-4'}`}>
        <View className="max-w-full flex-row items-center gap-2 rounded-pill bg-header-control px-3.5 py-1.5">
          <Icon name="call" size={14} color="onPrimary" />
          <AppText
            variant="subhead"
            weight="semibold"
            color="onPrimary"
            numberOfLines={1}
            className="shrink"
          >
            {call.phase === 'ringing' && !call.isTest ? t('incoming.line', { line }) : line}
          </AppText>
        </View>
        {canMinimize && (
          <View className="absolute left-4">
            <IconButton
              icon="chevron-down"
              tone="header"
              label={t('controls.minimize')}
              onPress={navigation.goBack}
            />
          </View>
        )}
      </View>
      <ScrollView className="flex-1" alwaysBounceVertical={false}>
        <View className={isShort ? 'gap-2.5 px-4 py-1' : 'gap-4 px-5 py-3'}>{children}</View>
      </ScrollView>
      <View className={`items-center px-4 pt-2 ${isShort ? 'gap-2' : 'gap-4'}`}>{controls}</View>
    </View>
  );
}
