import type { Command } from '@/domain/commands/defineCommand';

export const visitCommands: Command[] = [];
