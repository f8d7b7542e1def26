import type { Feature } from '@/functions/src/core/server';
import { createQuoteRouter } from './quoteRouter';

export const quotesFeature: Feature = { createRouter: createQuoteRouter };
