import type { z } from 'zod';

export type RequestAccess = 'public' | 'member' | 'admin';

/** A call to the server that needs a connection and bypasses the outbox. */
export interface ApiRequest<
  Input extends z.ZodType = z.ZodType,
  Output extends z.ZodType = z.ZodType,
> {
  name: string;
  access: RequestAccess;
  input: Input;
  output: Output;
  /** Defaults to 10 seconds. */
  timeoutMs?: number;
}

export function defineRequest<Input extends z.ZodType, Output extends z.ZodType>(
  request: ApiRequest<Input, Output>,
): ApiRequest<Input, Output> {
  return request;
}
