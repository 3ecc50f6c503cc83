const dollars = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });

/** "$1,204.50" */
export function formatMoney(cents: number): string {
  return dollars.format(cents / 100);
}
