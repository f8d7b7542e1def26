import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { useExclusiveAction } from '@/components/common/forms/useExclusiveAction';
import type { VisitProps } from '@/components/schedule/VisitLoader';
import { useSession } from '@/components/session/contexts';
import { showErrorToast } from '@/components/session/errorText';
import { useCommand } from '@/components/session/useCommand';
import { useFormatters } from '@/components/session/useFormatters';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { useIsLive } from '@/components/session/useSyncStatus';
import { recordOutcome } from '@/domain/commands/visits/recordOutcome';
import { getDocumentPath } from '@/domain/documents';
import { isVisitUnchanged } from '@/domain/visits/visitState';
import { translateErrorCode } from '@/i18n/lookups';
import { outboxQuery, type OutboxItem } from '@/services/outbox/outbox.queries';
import { ResultCard } from './ResultCard';

/** The user's changes to this visit that the server refused, with what they typed. */
export function RefusedChanges({ visit }: VisitProps): ReactElement[] {
  const { data: items = [] } = useLocalQuery(outboxQuery);
  const visitPath = getDocumentPath({ collection: 'visits', id: visit.id });
  return items
    .filter((item) => item.status === 'failed' && item.written_paths.includes(visitPath))
    .map((item) => <RefusedChange key={item.id} visit={visit} item={item} />);
}

function RefusedChange({ visit, item }: VisitProps & { item: OutboxItem }): ReactElement {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const { outbox } = useSession();
  const { formatDayAndTime } = useFormatters();
  const isLive = useIsLive();
  const queueOutcome = useCommand(recordOutcome);
  const outcomeInput = item.name === recordOutcome.name && recordOutcome.input.parse(item.input);
  const cause = translateErrorCode(item.error_code ?? 'unknown');
  const reviewAction = {
    label: t('conflict.review'),
    onPress: () => navigation.navigate('Outbox'),
  };

  const overrideOutcome = useExclusiveAction(async () => {
    if (!outcomeInput) return;
    const input = { ...outcomeInput, expected: visit, expected_details: null };
    if (await queueOutcome(input)) await outbox.discard(item.id).catch(showErrorToast);
  });

  if (!outcomeInput) {
    const title =
      item.visitStart === null
        ? t('conflict.otherTitle')
        : t('conflict.timeTitle', { time: formatDayAndTime(item.visitStart) });
    return <Banner tone="danger" title={title} message={cause} action={reviewAction} />;
  }
  // A refusal can arrive before the teammate's change. Overriding the old state would be refused too.
  const isVisitOutdated =
    !isLive && isVisitUnchanged(visit, outcomeInput.expected, outcomeInput.expected_details);
  return (
    <ResultCard
      icon="alert-circle"
      tone="danger"
      title={t('conflict.title', { outcome: t(`outcomes.${outcomeInput.outcome}.label`) })}
      subtitle={cause}
      note={outcomeInput.note}
    >
      {isVisitOutdated && (
        <AppText variant="footnote" color="textSecondary">
          {t('conflict.waitingForSync')}
        </AppText>
      )}
      <View className="flex-row gap-2">
        <Button {...reviewAction} size="medium" variant="outlined" className="grow" />
        <Button
          size="medium"
          label={t('conflict.recordAnyway')}
          isDisabled={isVisitOutdated}
          onPress={overrideOutcome}
          className="shrink grow"
        />
      </View>
    </ResultCard>
  );
}
