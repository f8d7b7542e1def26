import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/common/IconButton';
import { QuotedMessage, type QuotedMessageProps } from './QuotedMessage';

/** Shows, above the composer, the message that is being replied to. */
export function ReplyPreview({
  author,
  text,
  onCancel,
}: QuotedMessageProps & { onCancel: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2 py-1">
      <View className="flex-1">
        <QuotedMessage author={t('composer.replyingTo', { name: author })} text={text} />
      </View>
      <IconButton
        icon="close"
        label={t('composer.cancelReply')}
        variant="text"
        onPress={onCancel}
      />
    </View>
  );
}
