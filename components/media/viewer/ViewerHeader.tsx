import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { BackButton } from '@/components/common/layout/BackButton';
import { useHeaderTopPadding } from '@/components/common/layout/useHeaderTopPadding';
import { useDeleteFile } from '@/components/media/files/useDeleteFile';
import type { MediaItem } from '@/components/media/routes';
import { useMediaActions } from '@/components/media/useMediaActions';
import { useSession } from '@/components/session/contexts';
import { useFormatters } from '@/components/session/useFormatters';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { mediaOriginQuery } from '@/services/media/media.queries';

const BUTTON_PROPS = { variant: 'text', tone: 'header' } as const;

interface ViewerHeaderProps {
  item: MediaItem;
  onClose(): void;
}

/** Says who added the photo and when, and offers to share it or delete one's own file. */
export function ViewerHeader({ item, onClose }: ViewerHeaderProps): ReactElement {
  const { t } = useTranslation(['media', 'common']);
  const { userId } = useSession();
  const { formatDayAndTime, formatCustomerName } = useFormatters();
  const { shareFile } = useMediaActions();
  const deleteFile = useDeleteFile();
  const paddingTop = useHeaderTopPadding();
  const origin = useLocalQuery(mediaOriginQuery, item.parent).data;
  const isOwn = origin?.user?.id === userId;

  function getTitle(): string {
    if (isOwn) return t('common:you');
    if (origin?.customer) return formatCustomerName(origin.customer);
    return origin?.user?.name ?? t(`types.${item.media.type}`);
  }

  async function deleteAndClose(): Promise<void> {
    if (await deleteFile(item.media)) onClose();
  }

  return (
    <View className="flex-row items-center gap-3 px-4 pb-3" style={{ paddingTop }}>
      <View className="rounded-pill bg-on-primary-subtle">
        <BackButton kind="close" {...BUTTON_PROPS} onPress={onClose} />
      </View>
      <View className="flex-1">
        <AppText role="heading" variant="headline" color="onPrimary" numberOfLines={1}>
          {getTitle()}
        </AppText>
        {origin && (
          <AppText variant="footnote" color="onPrimarySecondary" numberOfLines={1}>
            {formatDayAndTime(origin.createdAtMs)}
          </AppText>
        )}
      </View>
      <View className="flex-row rounded-pill bg-on-primary-subtle">
        {isOwn && item.parent?.collection === 'files' && (
          <IconButton
            icon="trash-outline"
            label={t('common:actions.delete')}
            {...BUTTON_PROPS}
            onPress={deleteAndClose}
          />
        )}
        <IconButton
          icon="share-outline"
          label={t('files.share')}
          {...BUTTON_PROPS}
          onPress={() => shareFile(item)}
        />
      </View>
    </View>
  );
}
