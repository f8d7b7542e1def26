import type { ScreenDefinition } from '@/components/navigation/routes';

export type MediaRoutes = {
  MediaViewer: undefined;
};

export const mediaScreens: ScreenDefinition[] = [];
