import type { Command } from '@/domain/commands/defineCommand';
import { requestReview } from './requestReview';
import { setReviewHandled } from './setReviewHandled';

export const reviewCommands: Command[] = [requestReview, setReviewHandled];
