import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardHistory } from '@/components/board/history/CardHistory';
import { useStartOnboarding } from '@/components/board/moves/useStartOnboarding';
import { CardNotes } from '@/components/board/notes/CardNotes';
import { Banner } from '@/components/common/Banner';
import { Tabs } from '@/components/common/controls/Tabs';
import { Screen } from '@/components/common/layout/Screen';
import { CardFiles } from '@/components/media/CardFiles';
import type { ScreenProps } from '@/components/navigation/routes';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { CardTodos } from '@/components/tasks/CardTodos';
import { cardCountsQuery, cardDetailsQuery } from '@/services/board/card.queries';
import { CardFallback } from './CardFallback';
import { CardHeader } from './CardHeader';

const CARD_TABS = ['notes', 'todos', 'files', 'history'] as const;

export type CardTab = (typeof CARD_TABS)[number];

export function CardScreen({ navigation, route: { params } }: ScreenProps<'Card'>): ReactElement {
  const { t } = useTranslation('board');
  const { cardId, noteId, shouldShowDescription, shouldFocusComposer } = params;
  const query = useLocalQuery(cardDetailsQuery, cardId);
  const counts = useLocalQuery(cardCountsQuery, cardId).currentData;
  const startOnboarding = useStartOnboarding();
  const card = query.currentData;
  if (!card) return <CardFallback query={query} />;

  // A deep link can carry any text in `tab`.
  const tab = CARD_TABS.find((name) => name === params.tab) ?? 'notes';
  const countByTab: Partial<Record<CardTab, number>> = {
    todos: counts?.openTodoCount,
    files: counts?.fileCount,
  };
  return (
    <Screen key={cardId}>
      <CardHeader card={card} />
      <Tabs
        options={CARD_TABS.map((value) => ({
          value,
          label: t(`card.tabs.${value}`),
          count: countByTab[value],
        }))}
        value={tab}
        onChange={(newTab) =>
          navigation.setParams({
            tab: newTab,
            noteId: undefined,
            shouldShowDescription: undefined,
            shouldFocusComposer: undefined,
          })
        }
      />
      {card.stage.kind === 'won' && card.canStartOnboarding && (
        <Banner
          isFullWidth
          tone="success"
          icon="trophy"
          title={t('onboarding.won')}
          action={{ label: t('onboarding.start'), onPress: () => void startOnboarding(cardId) }}
        />
      )}
      {tab === 'notes' && (
        <CardNotes
          card={card}
          highlightedNoteId={noteId}
          shouldShowDescription={shouldShowDescription}
          shouldFocusComposer={shouldFocusComposer}
        />
      )}
      {tab === 'todos' && <CardTodos cardId={cardId} />}
      {tab === 'files' && <CardFiles cardId={cardId} />}
      {tab === 'history' && <CardHistory card={card} />}
    </Screen>
  );
}
