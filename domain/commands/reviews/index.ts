import type { Command } from '@/domain/commands/defineCommand';
import { setReviewHandled } from './setReviewHandled';

export const reviewCommands: Command[] = [setReviewHandled];
