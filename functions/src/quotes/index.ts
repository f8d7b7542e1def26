import type { Feature } from '@/functions/src/core/server';

export const quotesFeature: Feature = {};
