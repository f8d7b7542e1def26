import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { IconTile } from '@/components/common/IconTile';
import { PressableScale } from '@/components/common/PressableScale';
import { RowFrame } from '@/components/common/lists/RowFrame';
import type { RowPosition } from '@/components/common/lists/rowPosition';
import { useWorkspace } from '@/components/session/contexts';
import { useFormatters } from '@/components/session/useFormatters';
import { useMemberNames } from '@/components/session/useMemberNames';
import type { TimelineEntry } from '@/services/customers/timelineEntries';
import { TimelineMedia } from './TimelineMedia';
import { describeTimelineEntry } from './describeTimelineEntry';
import { useOpenTimelineEntry } from './useOpenTimelineEntry';

interface TimelineRowProps {
  entry: TimelineEntry;
  customerName: string;
  position: RowPosition;
}

export const TimelineRow = memo(function TimelineRow({
  entry,
  customerName,
  position,
}: TimelineRowProps): ReactElement {
  const workspace = useWorkspace();
  const formatters = useFormatters();
  const { getShortName } = useMemberNames();
  const openEntry = useOpenTimelineEntry();
  const { icon, tone, title, detail } = describeTimelineEntry(entry, {
    customerName,
    workspace,
    formatters,
    getShortName,
  });
  const isFirst = position === 'first' || position === 'only';
  const isLast = position === 'last' || position === 'only';
  return (
    <RowFrame hasDivider={false} testID="timeline-entry">
      <View className={`flex-row gap-3.5 pl-1 ${isFirst ? 'pt-2.5' : ''}`}>
        <View className="items-center gap-0.5 pt-0.5">
          <IconTile icon={icon} tone={tone} size={34} isRound />
          {!isLast && <View className="w-0.5 flex-1 rounded-pill bg-border" />}
        </View>
        <View className="flex-1 pb-2.5">
          <PressableScale className="min-h-11" onPress={() => openEntry(entry)}>
            <View className="flex-row items-baseline gap-2">
              <AppText variant="label" className="flex-1">
                {title}
              </AppText>
              <AppText variant="caption" color="textSecondary">
                {formatters.formatListTime(entry.at)}
              </AppText>
            </View>
            {!!detail && (
              <AppText variant="footnote" color="textSecondary" numberOfLines={2}>
                {detail}
              </AppText>
            )}
          </PressableScale>
          {entry.kind === 'message' && (
            <TimelineMedia collection="messages" document={entry.message} />
          )}
          {entry.kind === 'note' && <TimelineMedia collection="notes" document={entry.note} />}
        </View>
      </View>
    </RowFrame>
  );
});
