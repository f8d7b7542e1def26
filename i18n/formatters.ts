import { weakMapMemoize } from '@reduxjs/toolkit';
import { getCustomerName } from '@/domain/names';
import type { Customer, Organisation } from '@/domain/documents';
import { formatMoney } from '@/domain/money';
import { formatPhoneNumber } from '@/domain/phone';
import {
  countDaysBetween,
  formatDay,
  formatMinuteOfDay,
  getDay,
  getMinuteOfDay,
} from '@/domain/time';
import { i18n } from './i18n';

export interface Formatters {
  /** "9:31 AM" */
  formatTime(instantMs: number): string;
  /** "Today", "Tomorrow", "Yesterday" or "Tue, Jan 12", for a `YYYY-MM-DD` day or an instant. */
  formatDayLabel(dayOrInstantMs: string | number): string;
  /** "Today, 9:31 AM" */
  formatDayAndTime(instantMs: number): string;
  /** "9:31 AM" today, "Mon" within a week, otherwise "Jan 3". */
  formatListTime(instantMs: number): string;
  formatPhone(number: string): string;
  formatMoney(cents: number): string;
  /** The customer's name, or their number while they have none. */
  formatCustomerName(customer: Pick<Customer, 'name' | 'phone'>): string;
}

export function createFormatters(
  { timezone, country, currency }: Organisation,
  today: string,
): Formatters {
  const formatTime = (instantMs: number): string =>
    formatMinuteOfDay(getMinuteOfDay(instantMs, timezone));
  const isThisYear = (day: string): boolean => day.slice(0, 4) === today.slice(0, 4);

  function formatDayLabel(dayOrInstantMs: string | number): string {
    const day =
      typeof dayOrInstantMs === 'string' ? dayOrInstantMs : getDay(dayOrInstantMs, timezone);
    const dayOffset = countDaysBetween(today, day);
    if (dayOffset === 0) return i18n.t('today');
    if (dayOffset === 1) return i18n.t('tomorrow');
    if (dayOffset === -1) return i18n.t('yesterday');
    return formatDay(day, isThisYear(day) ? 'EEE, MMM d' : 'MMM d, yyyy');
  }

  function formatListTime(instantMs: number): string {
    const day = getDay(instantMs, timezone);
    const ageInDays = countDaysBetween(day, today);
    if (ageInDays === 0) return formatTime(instantMs);
    if (ageInDays > 0 && ageInDays < 7) return formatDay(day, 'EEE');
    return formatDay(day, isThisYear(day) ? 'MMM d' : 'MMM d, yyyy');
  }

  return {
    formatTime,
    // A thread compares the labels of its rows on each render, and `Intl` is slow on Hermes.
    formatDayLabel: weakMapMemoize(formatDayLabel),
    formatListTime,
    formatDayAndTime: (instantMs) => `${formatDayLabel(instantMs)}, ${formatTime(instantMs)}`,
    formatPhone: (number) => formatPhoneNumber(number, country),
    formatMoney: (cents) => formatMoney(cents, currency),
    formatCustomerName: (customer) => getCustomerName(customer, country),
  };
}
