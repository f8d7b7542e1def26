import { DomainError } from '@/domain/errors';
import { boardCommands } from './board';
import { callCommands } from './calls';
import { chatCommands } from './chat';
import { customerCommands } from './customers';
import type { Command } from './defineCommand';
import { fileCommands } from './files';
import { notificationCommands } from './notifications';
import { profileCommands } from './profile';
import { reviewCommands } from './reviews';
import { textingCommands } from './texting';
import { todoCommands } from './todos';
import { visitCommands } from './visits';

export const COMMANDS: Command[] = [
  ...boardCommands,
  ...callCommands,
  ...chatCommands,
  ...customerCommands,
  ...fileCommands,
  ...notificationCommands,
  ...profileCommands,
  ...reviewCommands,
  ...textingCommands,
  ...todoCommands,
  ...visitCommands,
];

export function getCommand(name: string): Command {
  const command = COMMANDS.find((candidate) => candidate.name === name);
  if (!command) throw new DomainError('unsupported', `Unknown command name: ${name}`);
  return command;
}
