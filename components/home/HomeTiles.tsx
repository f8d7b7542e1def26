import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CounterTile } from '@/components/common/CounterTile';
import { useFormatters } from '@/components/session/useFormatters';
import type { HomeSummary } from '@/services/home/home.queries';

export function HomeTiles({ summary }: { summary: HomeSummary }): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const roundedValueCents = Math.round(summary.openValueCents / 100) * 100;

  function formatDetail(key: 'today' | 'unhappy' | 'overdue', count: number): string | undefined {
    return count > 0 ? t(`tiles.details.${key}`, { count }) : undefined;
  }

  return (
    <>
      <View className="flex-row gap-2.5">
        <CounterTile
          label={t('tiles.leads')}
          count={summary.leadCount}
          detail={formatDetail('today', summary.todayLeadCount)}
          icon="person-add"
          tone="accent"
          onPress={() => navigation.navigate('Leads')}
        />
        <CounterTile
          label={t('tiles.board')}
          count={summary.openCount}
          detail={roundedValueCents > 0 ? formatMoney(roundedValueCents) : undefined}
          icon="board"
          tone="info"
          onPress={() =>
            navigation.navigate('Tabs', {
              screen: 'Board',
              params: { boardId: summary.boardId ?? undefined },
            })
          }
        />
      </View>
      <View className="flex-row gap-2.5">
        <CounterTile
          label={t('tiles.reviews')}
          count={summary.reviewCount}
          detail={formatDetail('unhappy', summary.lowRatingCount)}
          icon="star"
          tone="warning"
          onPress={() => navigation.navigate('Reviews')}
        />
        <CounterTile
          label={t('tiles.outcomes')}
          count={summary.missingOutcomeCount}
          detail={formatDetail('overdue', summary.overdueOutcomeCount)}
          icon="flag"
          tone="danger"
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Tasks', params: { filter: 'visits' } })
          }
        />
      </View>
    </>
  );
}
