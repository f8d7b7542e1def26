import type { DocumentTransaction } from '@/domain/DocumentTransaction';
import { findPhoneContact } from '@/domain/customers/phoneContacts';
import type { PhoneContact } from '@/domain/documents';
import { DomainError } from '@/domain/errors';
import { phoneNumberSchema } from '@/domain/fields';

/** Why a number must not be texted. Each value is also an error code. */
export type SendRestriction = 'opted_out' | 'number_blocked' | 'number_not_textable';

/** False for short codes and alphanumeric senders. */
export function isTextableNumber(number: string): boolean {
  return phoneNumberSchema.safeParse(number).success;
}

export function getSendRestriction(
  number: string,
  contact: PhoneContact | null,
): SendRestriction | null {
  if (contact?.opted_out) return 'opted_out';
  if (contact?.blocked) return 'number_blocked';
  return isTextableNumber(number) ? null : 'number_not_textable';
}

export async function findSendRestriction(
  transaction: DocumentTransaction,
  number: string,
): Promise<SendRestriction | null> {
  return getSendRestriction(number, await findPhoneContact(transaction, number));
}

export async function assertCanText(
  transaction: DocumentTransaction,
  number: string,
): Promise<void> {
  const restriction = await findSendRestriction(transaction, number);
  if (restriction)
    throw new DomainError(restriction, `The recipient is restricted: ${restriction}`);
}
