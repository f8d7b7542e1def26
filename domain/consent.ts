export type ConsentKeyword = 'opt_out' | 'opt_in' | 'help';

const KEYWORD_PATTERNS: [ConsentKeyword, RegExp][] = [
  ['opt_out', /^(please )?(stop( ?all)?|unsubscribe|opt ?out)( please)?$/],
  ['opt_out', /^(cancel|end|quit|revoke)$/],
  ['opt_out', /^(please )?stop (texting|messaging)( me)?( please)?$/],
  ['opt_in', /^(start|unstop|yes)$/],
  ['help', /^(help|info)$/],
];

/** Matches only a whole message, whatever its letter case, spacing and punctuation. */
export function parseConsentKeyword(body: string): ConsentKeyword | null {
  const words = body
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
  return KEYWORD_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0] ?? null;
}
