import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardListSkeleton } from '@/components/board/CardListSkeleton';
import { OwnerFilterPill } from '@/components/board/OwnerFilterPill';
import { MoveCardSheet } from '@/components/board/moves/MoveCardSheet';
import { IconButton } from '@/components/common/IconButton';
import { SearchField } from '@/components/common/forms/SearchField';
import { GradientHeader } from '@/components/common/layout/GradientHeader';
import { KeyboardSpacer } from '@/components/common/layout/KeyboardSpacer';
import { Screen } from '@/components/common/layout/Screen';
import { SectionedList } from '@/components/common/lists/SectionedList';
import { EmptyState } from '@/components/common/states/EmptyState';
import { ErrorState } from '@/components/common/states/ErrorState';
import type { ScreenProps } from '@/components/navigation/routes';
import { SyncBadge } from '@/components/session/SyncBadge';
import { useFormatters } from '@/components/session/useFormatters';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { useIsLoaded, useRefresh } from '@/components/session/useSyncStatus';
import { CARD_PAGE_SIZE, boardListQuery, leadsQuery } from '@/services/board/board.queries';
import type { CardRow } from '@/services/board/cardRows';
import { LeadCard } from './LeadCard';

const getCardKey = (card: CardRow): string => card.id;

export function LeadsScreen({ navigation }: ScreenProps<'Leads'>): ReactElement {
  const { t } = useTranslation('board');
  const { formatMoney } = useFormatters();
  const isLoaded = useIsLoaded();
  const refresh = useRefresh();
  const [text, setText] = useState('');
  const [ownerId, setOwnerId] = useState<string | null>(null);
  const [limit, setLimit] = useState(CARD_PAGE_SIZE);
  const [cardToMove, setCardToMove] = useState<CardRow | null>(null);
  const {
    data: leads,
    isError,
    refetch,
  } = useLocalQuery(leadsQuery, { filter: { text, ownerId }, limit });
  const board = useLocalQuery(boardListQuery).data?.find(({ id }) => id === leads?.stage.board_id);
  const sections = useMemo(() => [{ key: 'leads', items: leads?.cards ?? [] }], [leads]);
  const renderLead = useCallback(
    (card: CardRow) => <LeadCard card={card} onMovePress={setCardToMove} />,
    [],
  );
  const newLeadAction = {
    label: t('form.newLead'),
    icon: 'add',
    onPress: () => navigation.navigate('NewLead'),
  } as const;

  function renderEmptyState(): ReactElement {
    if (isError) return <ErrorState onRetry={refetch} />;
    if (leads === undefined || !isLoaded) return <CardListSkeleton />;
    if (text.trim() || ownerId) {
      return (
        <EmptyState
          illustration="search"
          title={t('leads.noMatch.title')}
          message={t('leads.noMatch.message')}
        />
      );
    }
    return (
      <EmptyState
        illustration="board"
        title={t('leads.empty.title')}
        message={t('leads.empty.message')}
        action={newLeadAction}
      />
    );
  }

  return (
    <Screen>
      <GradientHeader
        title={t('leads.title')}
        subtitle={
          leads
            ? t('leads.totals', { count: leads.cardCount, value: formatMoney(leads.valueCents) })
            : undefined
        }
        actions={<IconButton {...newLeadAction} tone="header" />}
      >
        <SyncBadge isOnHeader />
        <View className="flex-row items-center gap-2">
          <SearchField
            isOnHeader
            placeholder={t('leads.search')}
            value={text}
            onChangeText={setText}
            className="flex-1"
          />
          <OwnerFilterPill ownerId={ownerId} onChange={setOwnerId} />
        </View>
      </GradientHeader>
      <SectionedList
        sections={sections}
        getItemKey={getCardKey}
        renderItem={renderLead}
        emptyState={<View className="pt-3">{renderEmptyState()}</View>}
        onRefresh={refresh}
        onEndReached={() => leads && limit < leads.cardCount && setLimit(limit + CARD_PAGE_SIZE)}
      />
      <KeyboardSpacer hasSafeArea={false} />
      <MoveCardSheet
        card={cardToMove}
        stages={board?.stages ?? []}
        onClose={() => setCardToMove(null)}
      />
    </Screen>
  );
}
