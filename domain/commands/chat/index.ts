import type { Command } from '@/domain/commands/defineCommand';

export const chatCommands: Command[] = [];
