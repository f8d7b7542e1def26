import type { ScreenDefinition } from '@/components/navigation/routes';

export type ReviewRoutes = {
  Reviews: { reviewId?: string } | undefined;
};

export const reviewScreens: ScreenDefinition[] = [];
