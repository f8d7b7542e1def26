import { DomainError } from '@/domain/errors';
import type { TimezoneOption } from '@/domain/requests/admin';

const COMMON_TIMEZONES = [
  'America/New_York',
  'America/Chicago',
  'America/Denver',
  'America/Phoenix',
  'America/Los_Angeles',
  'America/Anchorage',
  'Pacific/Honolulu',
  'America/Toronto',
  'America/Vancouver',
  'Europe/London',
  'Australia/Sydney',
  'Pacific/Auckland',
];

/** Returns every IANA timezone with its generic name, as in "Central Time"; common ones first. */
export function listTimezoneOptions(): TimezoneOption[] {
  const ids = new Set([...COMMON_TIMEZONES, ...Intl.supportedValuesOf('timeZone')]);
  return [...ids].map((id) => {
    const format = new Intl.DateTimeFormat('en-US', { timeZone: id, timeZoneName: 'longGeneric' });
    const namePart = format.formatToParts().find(({ type }) => type === 'timeZoneName');
    return { id, name: namePart?.value ?? id };
  });
}

/** Returns the canonical IANA id. Refuses abbreviations such as EST, which ignore daylight saving. */
export function parseTimezone(text: string): string {
  const error = new DomainError(
    'invalid_timezone',
    `timezone must be an IANA id such as America/Chicago, got "${text}"`,
  );
  if (!text.includes('/')) throw error;
  try {
    return new Intl.DateTimeFormat('en-US', { timeZone: text }).resolvedOptions().timeZone;
  } catch {
    throw error;
  }
}
