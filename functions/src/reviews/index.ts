import type { Feature } from '@/functions/src/core/server';
import { notifyReviewHook, textReviewLinkHook } from './reviewHooks';
import { createReviewRouter } from './reviewRouter';

export const reviewsFeature: Feature = {
  writeHooks: [textReviewLinkHook, notifyReviewHook],
  createRouter: createReviewRouter,
};
