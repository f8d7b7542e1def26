import type { Command } from '@/domain/commands/defineCommand';
import { updatePreferences } from './updatePreferences';

export const profileCommands: Command[] = [updatePreferences];
