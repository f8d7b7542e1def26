import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/indicators/Badge';
import { useServices } from '@/components/session/contexts';
import { useFormatters } from '@/components/session/useFormatters';
import type { PhoneCall } from '@/services/calls/callState';
import { CallControl } from './CallControl';
import { CallFrame } from './CallFrame';
import { CallerContextCard } from './CallerContextCard';
import { CallerIdentity } from './CallerIdentity';
import { TextBackSheet } from './TextBackSheet';

interface IncomingCallViewProps {
  call: PhoneCall;
  otherCall: PhoneCall | null;
}

export function IncomingCallView({ call, otherCall }: IncomingCallViewProps): ReactElement {
  const { t } = useTranslation('calls');
  const { controller } = useServices().calls;
  const { formatPhone } = useFormatters();
  const [isTextingBack, setIsTextingBack] = useState(false);
  const { number, customerId, displayName } = call.party;
  const detail = call.isTest ? t('readiness.test.incoming') : formatPhone(number ?? '');

  const controls = (
    <>
      {!!otherCall?.connectedAtMs && (
        <AppText variant="subhead" color="onPrimarySecondary" className="text-center">
          {t('incoming.holdsCurrentCall', { name: otherCall.party.displayName })}
        </AppText>
      )}
      <View className="w-full max-w-[340px] flex-row justify-between">
        <CallControl
          label={t('incoming.decline')}
          icon="call"
          variant="end"
          onPress={() => controller.endCall(call.id)}
        />
        {number !== null && (
          <CallControl
            label={t('incoming.textBack')}
            icon="chatbubble-ellipses"
            onPress={() => setIsTextingBack(true)}
          />
        )}
        <CallControl
          label={t('incoming.answer')}
          icon="call"
          variant="answer"
          onPress={() => controller.answerCall(call.id)}
        />
      </View>
    </>
  );

  return (
    <>
      <CallFrame call={call} controls={controls}>
        <CallerIdentity call={call}>
          {!!detail && detail !== displayName && (
            <AppText variant="input" color="onPrimarySecondary">
              {detail}
            </AppText>
          )}
          {call.transferredBy !== null && (
            <Badge
              tone="selected"
              icon="arrow-redo"
              label={t('incoming.transferredBy', { name: call.transferredBy })}
              className="mt-1"
            />
          )}
        </CallerIdentity>
        {customerId !== null && <CallerContextCard customerId={customerId} />}
      </CallFrame>
      {number !== null && (
        <TextBackSheet
          call={call}
          number={number}
          isVisible={isTextingBack}
          onClose={() => setIsTextingBack(false)}
        />
      )}
    </>
  );
}
