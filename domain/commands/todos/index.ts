import type { Command } from '@/domain/commands/defineCommand';

export const todoCommands: Command[] = [];
