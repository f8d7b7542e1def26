import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Keypad } from '@/components/calls/dialPad/Keypad';
import { AppText } from '@/components/common/AppText';
import { useServices } from '@/components/session/contexts';
import type { PhoneCall } from '@/services/calls/callState';
import { CallControl } from './CallControl';
import { CallerIdentity } from './CallerIdentity';
import { CallFrame } from './CallFrame';
import { CustomerShortcut, HeldCallShortcut } from './CallShortcuts';
import { CallStatus } from './CallStatus';
import { InCallControls } from './InCallControls';

interface ActiveCallViewProps {
  call: PhoneCall;
  heldCall: PhoneCall | null;
}

export function ActiveCallView({ call, heldCall }: ActiveCallViewProps): ReactElement {
  const { t } = useTranslation('calls');
  const { controller } = useServices().calls;
  const [isKeypadOpen, setIsKeypadOpen] = useState(false);
  const [sentDigits, setSentDigits] = useState('');

  function sendDigit(digit: string): void {
    controller.sendDigits(call.id, digit);
    setSentDigits((digits) => digits + digit);
  }

  function renderDetail(): ReactElement {
    if (!isKeypadOpen)
      return heldCall ? (
        <HeldCallShortcut call={heldCall} />
      ) : (
        <CustomerShortcut customerId={call.party.customerId} />
      );
    return (
      <AppText
        variant="titleLarge"
        color="onPrimary"
        numberOfLines={1}
        ellipsizeMode="head"
        className="text-center"
      >
        {sentDigits}
      </AppText>
    );
  }

  const controls = (
    <>
      {isKeypadOpen ? (
        <Keypad isOnGradient onKeyPress={sendDigit} />
      ) : (
        <InCallControls call={call} onOpenKeypad={() => setIsKeypadOpen(true)} />
      )}
      <View className="w-full max-w-[312px] items-center">
        <CallControl
          label={t('controls.hangUp')}
          icon="call"
          variant="end"
          onPress={() => controller.endCall(call.id)}
        />
        {isKeypadOpen && (
          <View className="absolute right-0">
            <CallControl
              label={t('controls.keypad')}
              icon="keypad"
              isOn
              onPress={() => setIsKeypadOpen(false)}
            />
          </View>
        )}
      </View>
    </>
  );

  return (
    <CallFrame call={call} controls={controls}>
      <CallerIdentity call={call} hasAvatar={!isKeypadOpen}>
        <CallStatus
          call={call}
          variant="title"
          weight="medium"
          color="onPrimarySecondary"
          className="text-center"
        />
      </CallerIdentity>
      {renderDetail()}
    </CallFrame>
  );
}
