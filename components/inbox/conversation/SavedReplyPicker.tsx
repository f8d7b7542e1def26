import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { useIsNarrowWindow } from '@/components/common/layout/useIsNarrowWindow';
import { ActionSheet, type SheetAction } from '@/components/common/overlays/ActionSheet';
import { useWorkspace } from '@/components/session/contexts';
import { fillSavedReply } from '@/domain/texting/savedReplies';

interface SavedReplyPickerProps {
  customerName: string;
  /** Receives the reply with its names filled in. */
  onSelect: (text: string) => void;
}

export function SavedReplyPicker({ customerName, onSelect }: SavedReplyPickerProps): ReactElement {
  const { t } = useTranslation('inbox');
  const navigation = useNavigation();
  const { organisation, user } = useWorkspace();
  const isNarrow = useIsNarrowWindow();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const replies = organisation.saved_replies;

  const actions = replies.map(({ title, body }): SheetAction => {
    const text = fillSavedReply(body, customerName, user.name);
    return { label: title, subtitle: text, icon: 'flash', onPress: () => onSelect(text) };
  });
  if (user.role === 'admin') {
    actions.push({
      label: t('savedReplies.manage'),
      icon: 'create',
      tone: 'neutral',
      onPress: () => navigation.navigate('SavedReplies'),
    });
  }

  const buttonProps = {
    icon: 'flash',
    label: t('savedReplies.title'),
    variant: 'text',
    tone: 'accent',
    onPress: () => setIsSheetVisible(true),
  } as const;
  return (
    <>
      {isNarrow ? <IconButton {...buttonProps} /> : <Button {...buttonProps} size="compact" />}
      <ActionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={replies.length > 0 ? t('savedReplies.title') : t('savedReplies.empty')}
        subtitle={replies.length > 0 ? undefined : t(`savedReplies.${user.role}Hint`)}
        actions={actions}
      />
    </>
  );
}
