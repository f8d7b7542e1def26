import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextSpan } from '@/components/common/TextSpan';
import { ListRow } from '@/components/common/lists/ListRow';
import { RowGroup } from '@/components/common/lists/RowGroup';
import { SectionHeader } from '@/components/common/lists/SectionHeader';
import { useWorkspace } from '@/components/session/contexts';
import { useFormatters } from '@/components/session/useFormatters';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { useIsOnline } from '@/components/session/useSyncStatus';
import { getCallerName } from '@/domain/calls/callerId';
import { joinDetails } from '@/i18n/joinDetails';
import {
  unreturnedCallCountQuery,
  unreturnedCallsQuery,
  type CallEntry,
} from '@/services/calls/calls.queries';
import { CallBackButton } from './history/CallBackButton';
import { CallerAvatar } from './history/CallerAvatar';

const MAX_ROW_COUNT = 3;

/** Home's missed calls that nobody has returned. Renders nothing when there are none. */
export function MissedCallsSection(): ReactElement | null {
  const { t } = useTranslation('calls');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { data: entries = [] } = useLocalQuery(unreturnedCallsQuery, MAX_ROW_COUNT);
  const { data: count = 0 } = useLocalQuery(unreturnedCallCountQuery, { lineId: null });
  if (entries.length === 0) return null;

  function openMissedCalls(): void {
    navigation.navigate('Tabs', {
      screen: 'Inbox',
      params: { segment: 'calls', callFilter: 'missed' },
    });
  }

  const detail = isOnline ? t('home.waiting', { count: entries.length }) : t('home.offline');
  return (
    <>
      {count > MAX_ROW_COUNT ? (
        <SectionHeader
          title={t('home.title')}
          action={{ label: t('home.seeAll', { count }), onPress: openMissedCalls }}
        />
      ) : (
        <SectionHeader title={t('home.title')} detail={detail} />
      )}
      <RowGroup>
        {entries.map((entry) => (
          <MissedCallRow
            key={entry.id}
            entry={entry}
            isOnline={isOnline}
            onPress={openMissedCalls}
          />
        ))}
      </RowGroup>
    </>
  );
}

interface MissedCallRowProps {
  entry: CallEntry;
  isOnline: boolean;
  onPress: () => void;
}

function MissedCallRow({
  entry: { call, customer },
  isOnline,
  onPress,
}: MissedCallRowProps): ReactElement {
  const { t } = useTranslation('calls');
  const { lines, organisation } = useWorkspace();
  const { formatListTime } = useFormatters();
  const name = getCallerName(call.number, customer, organisation.country);
  const details = joinDetails(
    lines.find(({ id }) => id === call.line_id)?.label,
    call.voicemail && t('kind.voicemail'),
  );
  return (
    <ListRow
      title={name}
      titleLineCount={1}
      subtitle={
        <>
          <TextSpan color="danger" weight="semibold">
            {formatListTime(call.started_at)}
          </TextSpan>
          {` · ${details}`}
        </>
      }
      leading={<CallerAvatar name={name} isWithheld={!call.number} />}
      trailingControl={<CallBackButton call={call} name={name} isProminent={isOnline} />}
      onPress={onPress}
    />
  );
}
