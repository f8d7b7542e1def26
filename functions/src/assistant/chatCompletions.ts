import { z } from 'zod';
import { SECOND_MS } from '@/domain/time';
import { parseJson } from '@/functions/src/core/parseJson';
import type { Settings } from '@/functions/src/settings';

const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;
const MAX_TOKEN_COUNT = 1000;
const TEMPERATURE = 0.2;
const BUSY_STATUSES = [429, 503];

const completionSchema = z.object({
  choices: z.tuple([
    z.object({ finish_reason: z.string().nullish(), message: z.object({ content: z.string() }) }),
  ]),
});

export interface ChatMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

/** The endpoint is overloaded, so a later request may succeed. */
export class EndpointBusyError extends Error {}

/** Returns the model's JSON answer. Rejects unless it is complete and matches `schema`. */
export async function requestJsonCompletion<Schema extends z.ZodType>(
  { baseUrl, model, apiKey }: NonNullable<Settings['assistant']>,
  messages: ChatMessage[],
  schema: Schema,
): Promise<z.output<Schema>> {
  const response = await fetch(`${baseUrl}/chat/completions`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(apiKey && { Authorization: `Bearer ${apiKey}` }),
    },
    body: JSON.stringify({
      model,
      messages,
      max_tokens: MAX_TOKEN_COUNT,
      temperature: TEMPERATURE,
      stream: false,
      response_format: {
        type: 'json_schema',
        json_schema: { name: 'answer', schema: z.toJSONSchema(schema) },
      },
    }),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok) {
    const message = `The chat completions endpoint returned HTTP ${response.status}`;
    throw BUSY_STATUSES.includes(response.status)
      ? new EndpointBusyError(message)
      : new Error(message);
  }
  const [choice] = completionSchema.parse(
    parseJson(await response.text(), 'The completion'),
  ).choices;
  if (choice.finish_reason === 'length') {
    throw new Error(`The completion was truncated at max_tokens ${MAX_TOKEN_COUNT}`);
  }
  return schema.parse(parseJson(choice.message.content, 'message.content'));
}
