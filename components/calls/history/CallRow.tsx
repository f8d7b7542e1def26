import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeCallMember, describeCallResult } from '@/components/calls/callText';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { PressableScale } from '@/components/common/PressableScale';
import { Badge } from '@/components/common/indicators/Badge';
import { useIsNarrowWindow } from '@/components/common/layout/useIsNarrowWindow';
import {
  ROW_CONTENT_CLASS_NAME,
  RowContent,
  getTitleInset,
} from '@/components/common/lists/RowContent';
import { RowFrame } from '@/components/common/lists/RowFrame';
import { useWorkspace } from '@/components/session/contexts';
import { useFormatters } from '@/components/session/useFormatters';
import { getCallerName } from '@/domain/calls/callerId';
import { isMissedCall, isUnreturnedCall } from '@/domain/calls/missedCalls';
import { joinDetails } from '@/i18n/joinDetails';
import type { CallEntry } from '@/services/calls/calls.queries';
import { CallBackButton } from './CallBackButton';
import { CallDetails } from './CallDetails';
import { CallerAvatar } from './CallerAvatar';

const DIAGONAL_STYLE = { transform: [{ rotate: '45deg' }] };

interface CallRowProps {
  entry: CallEntry;
  isExpanded: boolean;
  onExpandedChange: (callId: string, isExpanded: boolean) => void;
}

export const CallRow = memo(function CallRow({
  entry: { call, customer },
  isExpanded,
  onExpandedChange,
}: CallRowProps): ReactElement {
  const { t } = useTranslation('calls');
  const workspace = useWorkspace();
  const { formatTime } = useFormatters();
  const isNarrow = useIsNarrowWindow();
  const name = getCallerName(call.number, customer, workspace.organisation.country);
  const line = workspace.lines.find(({ id }) => id === call.line_id);
  const summary = joinDetails(
    describeCallResult(call),
    !isNarrow && line?.label,
    formatTime(call.started_at),
  );
  const details = joinDetails(
    isNarrow && line?.label,
    !isExpanded && call.voicemail && t('kind.voicemail'),
    describeCallMember(call, workspace),
    !isExpanded && call.note && t('controls.note'),
  );

  return (
    <RowFrame dividerInset={isExpanded ? 0 : getTitleInset(true)} testID="call">
      <View className="flex-row items-center gap-2">
        <PressableScale
          aria-expanded={isExpanded}
          onPress={() => onExpandedChange(call.id, !isExpanded)}
          className={`flex-1 ${ROW_CONTENT_CLASS_NAME}`}
        >
          <RowContent
            title={name}
            titleLineCount={isExpanded ? 2 : 1}
            titleColor={isUnreturnedCall(call) ? 'danger' : 'textPrimary'}
            leading={<CallerAvatar name={name} isWithheld={!call.number} />}
            trailing={
              isExpanded &&
              !isNarrow &&
              call.voicemail && <Badge label={t('kind.voicemail')} tone="accent" />
            }
          >
            <View className="flex-row items-start gap-1">
              <View className="mt-0.5" style={DIAGONAL_STYLE}>
                <Icon
                  name={call.direction === 'in' ? 'arrow-down' : 'arrow-up'}
                  size={14}
                  color={isMissedCall(call) ? 'danger' : 'textSecondary'}
                />
              </View>
              <AppText variant="footnote" color="textSecondary" className="flex-1">
                {summary}
              </AppText>
            </View>
            {!!details && (
              <AppText variant="caption" color="textSecondary">
                {details}
              </AppText>
            )}
          </RowContent>
        </PressableScale>
        {!isExpanded && (
          <CallBackButton call={call} name={name} isProminent={isUnreturnedCall(call)} />
        )}
      </View>
      {isExpanded && <CallDetails key={call.id} call={call} name={name} />}
    </RowFrame>
  );
});
