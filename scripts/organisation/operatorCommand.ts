import { z } from 'zod';
import { idSchema } from '@/domain/fields';
import type { Server } from '@/functions/src/core/server';

export const requiredOption = z
  .string('This option is required')
  .trim()
  .min(1, 'This option is required');

export const orgOption = requiredOption.pipe(idSchema);

export interface OperatorCommand<Options extends z.ZodObject = z.ZodObject> {
  name: string;
  usage: string;
  /** Each key is a command-line option that takes a value. */
  options: Options;
  /** Returns the text to print. */
  run(server: Server, options: z.output<Options>): Promise<string>;
}

export function defineOperatorCommand<Options extends z.ZodObject>(
  command: OperatorCommand<Options>,
): OperatorCommand<Options> {
  return command;
}
