import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '@/components/common/controls/ChipGroup';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { conversationCountQuery, type ConversationFilter } from '@/services/inbox/inbox.queries';

interface ConversationFilterChipsProps {
  lineId: string | null;
  hasBlockedFilter: boolean;
  value: ConversationFilter;
  onChange: (filter: ConversationFilter) => void;
}

export const ConversationFilterChips = memo(function ConversationFilterChips({
  lineId,
  hasBlockedFilter,
  value,
  onChange,
}: ConversationFilterChipsProps): ReactElement {
  const { t } = useTranslation('inbox');
  const unread = useLocalQuery(conversationCountQuery, { filter: 'unread', lineId });
  const needsReply = useLocalQuery(conversationCountQuery, { filter: 'needsReply', lineId });
  return (
    <ChipGroup<ConversationFilter>
      variant="outlined"
      options={[
        { value: 'all', label: t('filters.all') },
        { value: 'unread', label: t('filters.unread'), count: unread.data || undefined },
        {
          value: 'needsReply',
          label: t('filters.needsReply'),
          count: needsReply.data || undefined,
        },
        ...(hasBlockedFilter ? [{ value: 'blocked', label: t('filters.blocked') } as const] : []),
      ]}
      value={value}
      onChange={onChange}
    />
  );
});
