import type { Command } from '@/domain/commands/defineCommand';

export const callCommands: Command[] = [];
