import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ComposerHandle } from '@/components/common/messaging/Composer';
import { MessageList, type MessageListHandle } from '@/components/common/messaging/MessageList';
import { ThreadLayout } from '@/components/common/messaging/ThreadLayout';
import { ListPlaceholder } from '@/components/common/states/ListPlaceholder';
import { useFormatters } from '@/components/session/useFormatters';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { useLocalValue } from '@/components/session/useLocalValue';
import { useIsLoaded } from '@/components/session/useSyncStatus';
import type { Card, Note } from '@/domain/documents';
import { cardThreadQuery, type ThreadEntry } from '@/services/board/card.queries';
import { CardDescription } from './CardDescription';
import { MoveNotice } from './MoveNotice';
import { NoteActionSheet } from './NoteActionSheet';
import { NoteBubble } from './NoteBubble';
import { NoteComposer } from './NoteComposer';
import { UnsentNotesBanner } from './UnsentNotesBanner';

interface CardNotesProps {
  card: Card;
  highlightedNoteId?: string;
  shouldShowDescription?: boolean;
  shouldFocusComposer?: boolean;
}

export function CardNotes({
  card,
  highlightedNoteId,
  shouldShowDescription,
  shouldFocusComposer,
}: CardNotesProps): ReactElement {
  const { t } = useTranslation('board');
  const { formatDayLabel } = useFormatters();
  const isLoaded = useIsLoaded();
  const { currentData: entries, isError, refetch } = useLocalQuery(cardThreadQuery, card.id);
  const [parentId, setParentId] = useLocalValue<string>(`noteParent:${card.id}`);
  const [selectedNote, setSelectedNote] = useState<Note | null>(null);
  const listRef = useRef<MessageListHandle>(null);
  const composerRef = useRef<ComposerHandle>(null);

  function startReply(note: Note): void {
    void setParentId(note.id);
    composerRef.current?.focusInput();
  }

  function renderEntry(entry: ThreadEntry): ReactElement {
    if (entry.type === 'move') return <MoveNotice event={entry.event} />;
    return (
      <NoteBubble
        entry={entry}
        isHighlighted={entry.id === highlightedNoteId}
        onSelect={setSelectedNote}
      />
    );
  }

  const placeholder = (
    <ListPlaceholder
      isError={isError}
      isLoading={!entries || !isLoaded}
      onRetry={refetch}
      illustration="chat"
      title={t('notes.empty.title')}
      message={t('notes.empty.message')}
    />
  );

  return (
    <ThreadLayout
      composer={
        <NoteComposer
          ref={composerRef}
          cardId={card.id}
          parentId={parentId ?? null}
          autoFocus={shouldFocusComposer}
          onReplyEnd={() => void setParentId(null)}
          onSent={() => listRef.current?.scrollToNewest()}
        />
      }
    >
      <UnsentNotesBanner cardId={card.id} />
      <MessageList
        key={highlightedNoteId}
        ref={listRef}
        items={entries ?? []}
        getItemKey={(entry) => entry.id}
        getItemType={(entry) => entry.type}
        getDayLabel={(entry) => formatDayLabel(entry.at)}
        renderItem={renderEntry}
        initialItemKey={highlightedNoteId}
        shouldOpenAtHeader={shouldShowDescription}
        header={<CardDescription card={card} />}
        emptyState={placeholder}
      />
      <NoteActionSheet
        note={selectedNote}
        onReply={startReply}
        onClose={() => setSelectedNote(null)}
      />
    </ThreadLayout>
  );
}
