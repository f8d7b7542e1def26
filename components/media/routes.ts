import { defineScreen, type ScreenDefinition } from '@/components/navigation/routes';
import type { Media } from '@/domain/collections/media';
import type { MediaParent } from '@/domain/media/mediaParents';
import { MediaViewerScreen } from './viewer/MediaViewerScreen';

export interface MediaItem {
  media: Media;
  /** Null for a file that is still in a draft or the outbox. */
  parent: MediaParent | null;
}

export type MediaRoutes = {
  MediaViewer: { items: MediaItem[]; initialIndex: number };
};

export const mediaScreens: ScreenDefinition[] = [
  defineScreen({
    name: 'MediaViewer',
    component: MediaViewerScreen,
    options: { animation: 'fade', gestureEnabled: false },
  }),
];
