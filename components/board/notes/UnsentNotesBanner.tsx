import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { failedNoteCountQuery } from '@/services/board/card.queries';

/** A failed note has no row in the thread; the outbox keeps its text. */
export function UnsentNotesBanner({ cardId }: { cardId: string }): ReactElement | null {
  const { t } = useTranslation('board');
  const navigation = useNavigation();
  const count = useLocalQuery(failedNoteCountQuery, cardId).currentData;
  if (!count) return null;
  return (
    <Banner
      isFullWidth
      tone="danger"
      title={t('notes.failed', { count })}
      action={{ label: t('notes.review'), onPress: () => navigation.navigate('Outbox') }}
    />
  );
}
