import type { Command } from '@/domain/commands/defineCommand';
import { markNotificationsRead } from './markNotificationsRead';

export const notificationCommands: Command[] = [markNotificationsRead];
