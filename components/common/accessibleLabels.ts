import { i18n } from '@/i18n/i18n';

/** Returns the screen-reader label of a badged control, such as "Inbox, 6". */
export function formatLabelWithCount(label: string, count: number | undefined): string {
  return count ? i18n.t('labelWithCount', { label, count }) : label;
}

/** Returns the screen-reader label of a control that shows a value, such as "Board: Sales". */
export function formatLabelWithValue(label: string, value: string | null | undefined): string {
  return value ? i18n.t('labelWithValue', { label, value }) : label;
}
