import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { DropdownPill } from '@/components/common/controls/DropdownPill';
import { Badge } from '@/components/common/indicators/Badge';
import { OptionSheet } from '@/components/common/overlays/OptionSheet';
import { SyncBadge } from '@/components/session/SyncBadge';
import { useWorkspace } from '@/components/session/contexts';
import { useMemberNames } from '@/components/session/useMemberNames';
import { useMemberOptions } from '@/components/session/useMemberOptions';
import { useToday } from '@/components/session/useNow';
import { useIsStale } from '@/components/session/useSyncStatus';
import { getFirstName } from '@/domain/names';
import { getInstant } from '@/domain/time';
import type { ScheduleSelectionProps } from './ScheduleHeader';
import { useVisitFormatters } from './useVisitFormatters';

const NOON_MINUTE = 12 * 60;

export function ScheduleToolbar({
  selection: { day, assigneeId },
  canMoveVisits,
  onChange,
}: ScheduleSelectionProps & { canMoveVisits: boolean }): ReactElement {
  const { t } = useTranslation(['schedule', 'common']);
  const navigation = useNavigation();
  const { organisation, user } = useWorkspace();
  const today = useToday();
  const isStale = useIsStale();
  const { formatTimezoneLabel } = useVisitFormatters();
  const { getFullName } = useMemberNames();
  const memberOptions = useMemberOptions();
  const [isPickingScope, setIsPickingScope] = useState(false);
  const timezoneLabel = formatTimezoneLabel(getInstant(day, NOON_MINUTE, organisation.timezone));

  function getScopeLabel(): string {
    if (assigneeId === null) return t('scope.team');
    if (assigneeId === user.id) return t('scope.mine');
    return t('scope.teammate', { name: getFirstName(getFullName(assigneeId)) });
  }

  return (
    <View className="px-4 py-1">
      <View className="flex-row items-center gap-3">
        <View className="flex-1 flex-row">
          <DropdownPill
            icon={assigneeId === null ? 'people' : 'person'}
            label={getScopeLabel()}
            aria-label={t('scope.label', { scope: getScopeLabel() })}
            onPress={() => setIsPickingScope(true)}
          />
        </View>
        {day !== today && (
          <Button
            size="compact"
            variant="text"
            icon="today-outline"
            label={t('common:today')}
            onPress={() => onChange({ day: undefined })}
          />
        )}
        {canMoveVisits && (
          <Button
            size="compact"
            variant="text"
            icon="swap-horizontal"
            label={t('move.action')}
            aria-label={t('move.title')}
            onPress={() => navigation.navigate('MoveVisits', { day, assigneeId })}
          />
        )}
      </View>
      {(isStale || timezoneLabel !== null) && (
        <View className="flex-row flex-wrap items-center gap-2 pb-1.5 pt-0.5">
          {timezoneLabel !== null && (
            <Badge tone="info" icon="globe-outline" label={timezoneLabel} />
          )}
          <SyncBadge />
        </View>
      )}
      <OptionSheet<string | null>
        isVisible={isPickingScope}
        title={t('scope.title')}
        options={[{ value: null, label: t('scope.team'), icon: 'people' }, ...memberOptions]}
        value={assigneeId}
        onChange={(value) => onChange({ assigneeId: value })}
        onClose={() => setIsPickingScope(false)}
      />
    </View>
  );
}
