/** The parts of the `sip` package, which ships no types, that the stand-in uses. */
declare module 'sip' {
  export interface Address {
    uri: string;
    params: { tag?: string };
  }

  export interface Message {
    method?: string;
    uri?: string;
    content?: string;
    headers: { 'call-id': string; from: Address; to: Address; contact?: Address[] } & Record<
      string,
      unknown
    >;
  }

  export function parse(text: string): Message | undefined;
  export function stringify(message: Message): string;
  export function generateBranch(): string;
  export function makeResponse(
    request: Message,
    status: number,
    reason: string,
    extension?: { headers?: Record<string, unknown>; content?: string },
  ): Message;
}

declare module 'sip/digest' {
  import type { Message } from 'sip';

  export interface DigestSession {
    realm: string;
    qop: string;
  }

  export function challenge(session: DigestSession, response: Message): Message;
  export function authenticateRequest(
    session: DigestSession,
    request: Message,
    credentials: { user: string; password: string },
  ): boolean;
}
