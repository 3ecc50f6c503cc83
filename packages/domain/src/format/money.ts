const dollars = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });

/** "$1,204.50" */
export function formatMoney(cents: number): string {
  return dollars.format(cents / 100);
}

/** "$1,204.50", "1.204,50" and "(12.00)" in cents. Money has at most two decimals, so three digits are thousands. */
export function readCents(text: string): number | undefined {
  const bare = text.replace(/USD|[$\s'’]/gi, '').replace('−', '-');
  const [, whole, fraction = ''] = /^[(-]?(\d{1,3}(?:[.,]\d{3})+|\d+)(?:[.,](\d{1,2}))?[)-]?$/.exec(bare) ?? [];
  if (whole === undefined) return undefined;
  const cents = Number(whole.replace(/\D/g, '')) * 100 + Number(fraction.padEnd(2, '0'));
  if (cents > 99_999_999) return undefined;
  return /[(-]/.test(bare) ? 0 - cents : cents;
}
