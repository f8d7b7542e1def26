import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';
import { isViewableMedia } from '@/domain/media/mediaTypes';
import type { MediaItem } from './routes';

/** Returns a function that shows the photos and videos among `items`, starting at `mediaId`. */
export function useOpenViewer(): (items: MediaItem[], mediaId: string) => void {
  const navigation = useNavigation();
  return useCallback(
    (allItems, mediaId) => {
      const items = allItems.filter(({ media }) => isViewableMedia(media));
      const initialIndex = items.findIndex(({ media }) => media.id === mediaId);
      Keyboard.dismiss();
      navigation.navigate('MediaViewer', { items, initialIndex });
    },
    [navigation],
  );
}
