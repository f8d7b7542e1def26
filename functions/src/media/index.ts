import type { Feature } from '@/functions/src/core/server';

export const mediaFeature: Feature = {};
