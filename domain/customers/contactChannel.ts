import type { PhoneLine } from '@/domain/documents';

export interface LastContact {
  lineId: string;
  number: string | null;
}

export interface ContactChannel {
  /** The customer's last line if the user has it, otherwise the user's first; null with none. */
  line: PhoneLine | null;
  /** The number that the customer last used, otherwise their primary one; null with none. */
  number: string | null;
}

export function selectContactChannel(
  numbers: string[],
  myLines: PhoneLine[],
  lastContact: LastContact | null,
): ContactChannel {
  return {
    line: myLines.find(({ id }) => id === lastContact?.lineId) ?? myLines[0] ?? null,
    number: numbers.find((number) => number === lastContact?.number) ?? numbers[0] ?? null,
  };
}
