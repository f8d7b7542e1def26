import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { SurfaceCard } from '@/components/common/SurfaceCard';
import { TextSpan } from '@/components/common/TextSpan';
import { useWorkspace } from '@/components/session/contexts';
import { useFormatters } from '@/components/session/useFormatters';
import { isMissedCall, isUnreturnedCall } from '@/domain/calls/missedCalls';
import type { Call } from '@/domain/documents';
import { joinDetails } from '@/i18n/joinDetails';
import { describeCallKind, describeCallMember, describeCallResult } from './callText';
import { CallAttachments } from './history/CallAttachments';
import { useStartCall } from './useStartCall';

/** A call between the texts of a conversation. */
export const CallEventRow = memo(function CallEventRow({ call }: { call: Call }): ReactElement {
  const { t } = useTranslation('calls');
  const workspace = useWorkspace();
  const { formatTime } = useFormatters();
  const startCall = useStartCall();
  const { number } = call;
  const details = joinDetails(
    describeCallMember(call, workspace),
    call.status === 'answered' && describeCallResult(call),
  );

  return (
    <SurfaceCard className={`my-1 gap-1 px-3.5 ${call.voicemail || call.note ? 'pb-3' : ''}`}>
      <View className="min-h-11 flex-row items-center gap-2.5">
        <Icon name="call" size={16} color={isMissedCall(call) ? 'danger' : 'textSecondary'} />
        <View className="flex-1 py-2">
          <AppText variant="footnote" color="textSecondary">
            <TextSpan weight="semibold" color={isMissedCall(call) ? 'danger' : 'textPrimary'}>
              {describeCallKind(call)}
            </TextSpan>
            {` · ${formatTime(call.started_at)}`}
          </AppText>
          {!!details && (
            <AppText variant="caption" color="textSecondary">
              {details}
            </AppText>
          )}
        </View>
        {number !== null && isUnreturnedCall(call) && (
          <Button
            label={t('actions.callBack')}
            variant="text"
            size="compact"
            onPress={() =>
              startCall({ number, lineId: call.line_id, customerId: call.customer_id })
            }
          />
        )}
      </View>
      <CallAttachments key={call.id} call={call} />
    </SurfaceCard>
  );
});
