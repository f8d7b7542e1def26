import { leadSourceSchema } from '@/domain/board/cardInput';
import type { Formatters } from '@/i18n/formatters';
import { i18n } from '@/i18n/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import type { CardRow } from '@/services/board/cardRows';

/** "Dana Whitfield · $2,850" */
export function formatCustomerAndValue(card: CardRow, formatters: Formatters): string {
  return joinDetails(
    card.customer && formatters.formatCustomerName(card.customer),
    card.value_cents === null ? null : formatters.formatMoney(card.value_cents),
  );
}

/** "today" or "in stage 3 days" */
export function formatDaysInStage(dayCount: number): string {
  return dayCount === 0
    ? i18n.t('board:card.enteredToday')
    : i18n.t('board:card.daysInStage', { count: dayCount });
}

/** A source that this release does not know is shown as stored. */
export function formatLeadSource(source: string): string {
  const knownSource = leadSourceSchema.safeParse(source).data;
  return knownSource ? i18n.t(`board:sources.${knownSource}`) : source;
}
