import type { Command } from '@/domain/commands/defineCommand';
import { changeOwnName } from './changeOwnName';
import { updatePreferences } from './updatePreferences';

export const profileCommands: Command[] = [changeOwnName, updatePreferences];
