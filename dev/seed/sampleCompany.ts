import type { Customer } from '@/domain/documents';
import type { Settings } from '@/functions/src/settings';
import type { Company } from './company';
import type { SampleCustomers } from './sampleCustomers';

/** What each part of the sample data is built from. */
export interface SampleCompany extends Company {
  customers: SampleCustomers;
  /** Sample documents are dated relative to this instant. */
  nowMs: number;
  /** For uploading sample media to the storage stand-in. */
  settings: Settings;
}

/** The id of the customer's sample Sales card, so that other sample documents can refer to it. */
export function getSampleCardId(customer: Customer): string {
  return `${customer.id}-card`;
}

/** The id of the customer's most recent sample visit. */
export function getSampleVisitId(customer: Customer): string {
  return `${customer.id}-visit`;
}
