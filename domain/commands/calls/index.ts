import type { Command } from '@/domain/commands/defineCommand';
import { addCallNote } from './addCallNote';
import { markCallReturned } from './markCallReturned';
import { recordFailedCall } from './recordFailedCall';

export const callCommands: Command[] = [addCallNote, markCallReturned, recordFailedCall];
