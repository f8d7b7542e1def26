import type { Feature } from '@/functions/src/core/server';
import { assistantHooks } from './assistantHooks';
import { replyToCustomer } from './replyToCustomer';

export const assistantFeature: Feature = { writeHooks: assistantHooks, effects: [replyToCustomer] };
