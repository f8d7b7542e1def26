import { SIGN_IN_CODE_LENGTH } from '@/domain/requests/auth';

/** Returns the code in the input's `text`. A whole code pasted after `previousCode` replaces it. */
export function parseCodeInput(text: string, previousCode: string): string {
  const digits = text.replace(/\D/g, '');
  const appendedDigits = digits.startsWith(previousCode) ? digits.slice(previousCode.length) : '';
  const code = appendedDigits.length >= SIGN_IN_CODE_LENGTH ? appendedDigits : digits;
  return code.slice(0, SIGN_IN_CODE_LENGTH);
}
