import { defineScreen, type ScreenDefinition } from '@/components/navigation/routes';
import { ReviewsScreen } from './ReviewsScreen';

export type ReviewRoutes = {
  Reviews: { reviewId?: string } | undefined;
};

export const reviewScreens: ScreenDefinition[] = [
  defineScreen({ name: 'Reviews', component: ReviewsScreen, path: 'reviews' }),
];
