import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/common/Avatar';
import { SearchField } from '@/components/common/forms/SearchField';
import { KeyboardSpacer } from '@/components/common/layout/KeyboardSpacer';
import { PlainHeader } from '@/components/common/layout/PlainHeader';
import { Screen } from '@/components/common/layout/Screen';
import { ListRow } from '@/components/common/lists/ListRow';
import { SectionedList } from '@/components/common/lists/SectionedList';
import { EmptyState } from '@/components/common/states/EmptyState';
import { ErrorState } from '@/components/common/states/ErrorState';
import { ListSkeleton } from '@/components/common/states/ListSkeleton';
import type { ScreenProps } from '@/components/navigation/routes';
import { useSession, useWorkspace } from '@/components/session/contexts';
import { showErrorToast } from '@/components/session/errorText';
import { useFormatters } from '@/components/session/useFormatters';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { lastContactQuery } from '@/services/customers/customers.queries';
import { recipientsQuery, type Recipient } from '@/services/inbox/recipients.queries';
import { NoLinesState } from './NoLinesState';

const PAGE_SIZE = 40;

export function NewTextScreen({ navigation }: ScreenProps<'NewText'>): ReactElement {
  const { t } = useTranslation('inbox');
  const { runQuery } = useSession();
  const { myLines, organisation } = useWorkspace();
  const { formatPhone } = useFormatters();
  const [text, setText] = useState('');
  const [limit, setLimit] = useState(PAGE_SIZE);
  const region = organisation.country;
  const { data, isError, refetch } = useLocalQuery(recipientsQuery, { text, region, limit });
  const [defaultLine] = myLines;

  async function openConversation({ customerId, number }: Recipient): Promise<void> {
    const lastContact = customerId ? await runQuery(lastContactQuery, customerId) : null;
    const lineId = lastContact?.lineId ?? defaultLine?.id;
    if (lineId) navigation.replace('Conversation', { lineId, number });
  }

  function renderRecipient(recipient: Recipient): ReactElement {
    const number = formatPhone(recipient.number);
    const unnamedSubtitle = recipient.customerId ? undefined : t('newText.newNumber');
    return (
      <ListRow
        leading={<Avatar name={recipient.name} />}
        title={recipient.name || t('newText.textNumber', { number })}
        subtitle={recipient.name ? number : unnamedSubtitle}
        hasChevron
        onPress={() => openConversation(recipient).catch(showErrorToast)}
      />
    );
  }

  function renderEmptyState(): ReactElement {
    if (!defaultLine) return <NoLinesState />;
    if (isError) return <ErrorState onRetry={refetch} />;
    if (!data) return <ListSkeleton hasMargin={false} />;
    const state = text.trim() ? 'noMatch' : 'empty';
    return (
      <EmptyState
        isCompact
        illustration={state === 'noMatch' ? 'search' : 'customers'}
        title={t(`newText.${state}Title`)}
        message={t(`newText.${state}Message`)}
      />
    );
  }

  return (
    <Screen>
      <PlainHeader title={t('newText.title')}>
        {defaultLine && (
          <SearchField
            value={text}
            onChangeText={setText}
            placeholder={t('newText.search')}
            autoFocus
          />
        )}
      </PlainHeader>
      <SectionedList
        sections={[{ key: 'recipients', items: (defaultLine && data?.recipients) ?? [] }]}
        getItemKey={({ id }) => id}
        renderItem={renderRecipient}
        emptyState={renderEmptyState()}
        onEndReached={() => data?.hasMore && setLimit(limit + PAGE_SIZE)}
      />
      <KeyboardSpacer hasSafeArea={false} />
    </Screen>
  );
}
