import type { Command } from '@/domain/commands/defineCommand';

export const customerCommands: Command[] = [];
