import type { Command } from '@/domain/commands/defineCommand';
import { addNote } from './addNote';
import { createLead } from './createLead';
import { deleteCard } from './deleteCard';
import { deleteNote } from './deleteNote';
import { moveCard } from './moveCard';
import { startOnboarding } from './startOnboarding';
import { undoCardMove } from './undoCardMove';
import { updateCard } from './updateCard';

export const boardCommands: Command[] = [
  createLead,
  updateCard,
  deleteCard,
  moveCard,
  undoCardMove,
  startOnboarding,
  addNote,
  deleteNote,
];
