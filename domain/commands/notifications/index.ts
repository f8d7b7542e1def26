import type { Command } from '@/domain/commands/defineCommand';

export const notificationCommands: Command[] = [];
