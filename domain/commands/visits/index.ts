import type { Command } from '@/domain/commands/defineCommand';
import { bookVisit } from './bookVisit';
import { cancelVisit } from './cancelVisit';
import { deleteVisit } from './deleteVisit';
import { editVisit } from './editVisit';
import { reassignVisit } from './reassignVisit';
import { recordOutcome } from './recordOutcome';
import { removeOutcome } from './removeOutcome';
import { rescheduleVisit } from './rescheduleVisit';

export const visitCommands: Command[] = [
  bookVisit,
  cancelVisit,
  deleteVisit,
  editVisit,
  reassignVisit,
  recordOutcome,
  removeOutcome,
  rescheduleVisit,
];
