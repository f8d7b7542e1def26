import { z } from 'zod';

/**
 * A permanent refusal: repeating the same input gives the same result.
 * `code` selects the user's text (`errors.<code>` in i18n/); `message` is for developers.
 */
export class DomainError extends Error {
  override readonly name = 'DomainError';
  readonly code: string;

  constructor(code: string, message: string) {
    super(message);
    this.code = code;
  }
}

/** Parses untrusted `input`, and refuses it with `invalid_input` if it does not match `schema`. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) throw new DomainError('invalid_input', z.prettifyError(result.error));
  return result.data;
}
