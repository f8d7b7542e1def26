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

/**
 * Parses untrusted `input`. Refuses text past its limit with `too_long`, a list past its limit with
 * `too_many`, and any other mismatch with `invalid_input`.
 */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const message = z.prettifyError(result.error);
  if (exceedsMaxLength(result.error, 'string')) throw new DomainError('too_long', message);
  if (exceedsMaxLength(result.error, 'array')) throw new DomainError('too_many', message);
  throw new DomainError('invalid_input', message);
}

function exceedsMaxLength({ issues }: z.ZodError, valueType: 'string' | 'array'): boolean {
  return issues.some((issue) => issue.code === 'too_big' && issue.origin === valueType);
}
