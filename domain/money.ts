/** Formats `cents` as "$2,850", with decimals only when they are not zero. */
export function formatMoney(cents: number, currency: string): string {
  const minimumFractionDigits = cents % 100 === 0 ? 0 : 2;
  return new Intl.NumberFormat('en-US', {
    style: 'currency',
    currency,
    minimumFractionDigits,
  }).format(cents / 100);
}
