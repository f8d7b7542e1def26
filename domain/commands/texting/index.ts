import type { Command } from '@/domain/commands/defineCommand';
import { sendMessage } from './sendMessage';

export const textingCommands: Command[] = [sendMessage];
