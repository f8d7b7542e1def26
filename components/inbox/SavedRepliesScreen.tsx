import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { GradientHeader } from '@/components/common/layout/GradientHeader';
import { Screen } from '@/components/common/layout/Screen';
import { ScreenScrollView } from '@/components/common/layout/ScreenScrollView';
import { ListRow } from '@/components/common/lists/ListRow';
import { RowGroup } from '@/components/common/lists/RowGroup';
import { EmptyState } from '@/components/common/states/EmptyState';
import { useServices, useWorkspace } from '@/components/session/contexts';
import type { SavedReply } from '@/domain/texting/savedReplies';
import { SavedReplyFormSheet } from './SavedReplyFormSheet';

export function SavedRepliesScreen(): ReactElement {
  const { t } = useTranslation('inbox');
  const { devices } = useServices();
  const { organisation, user } = useWorkspace();
  const [editedReply, setEditedReply] = useState<SavedReply | null>(null);
  const replies = organisation.saved_replies;
  const isAdmin = user.role === 'admin';
  const hint = isAdmin ? t('savedReplies.adminHint') : t('savedReplies.memberHint');
  const addAction = {
    label: t('savedReplies.add'),
    icon: 'add',
    onPress: () => setEditedReply({ id: devices.createId(), title: '', body: '' }),
  } as const;

  return (
    <Screen>
      <GradientHeader
        title={t('savedReplies.title')}
        actions={isAdmin && <IconButton {...addAction} tone="header" />}
      />
      <ScreenScrollView>
        {replies.length === 0 ? (
          <EmptyState
            illustration="chat"
            title={t('savedReplies.empty')}
            message={hint}
            action={isAdmin ? addAction : undefined}
          />
        ) : (
          <>
            <RowGroup>
              {replies.map((reply) => (
                <ListRow
                  key={reply.id}
                  icon="flash"
                  tone="accent"
                  title={reply.title}
                  subtitle={reply.body}
                  subtitleLineCount={3}
                  hasChevron={isAdmin}
                  onPress={isAdmin ? () => setEditedReply(reply) : undefined}
                />
              ))}
            </RowGroup>
            <AppText variant="footnote" color="textSecondary" className="px-1">
              {hint}
            </AppText>
          </>
        )}
      </ScreenScrollView>
      <SavedReplyFormSheet reply={editedReply} onClose={() => setEditedReply(null)} />
    </Screen>
  );
}
