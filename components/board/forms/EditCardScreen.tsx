import type { ReactElement } from 'react';
import { CardFallback } from '@/components/board/card/CardFallback';
import type { ScreenProps } from '@/components/navigation/routes';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { cardDetailsQuery } from '@/services/board/card.queries';
import { EditCardForm } from './EditCardForm';

export function EditCardScreen({ navigation, route }: ScreenProps<'EditCard'>): ReactElement {
  const query = useLocalQuery(cardDetailsQuery, route.params.cardId);
  if (!query.currentData) return <CardFallback query={query} />;
  return <EditCardForm card={query.currentData} onSaved={() => navigation.goBack()} />;
}
