/** "30.5" or "30,5". "1,000" could be either a thousand or one, so it is not read. */
export function readDecimal(text: string): number | undefined {
  return /^(\d+(\.\d*)?|\.\d+|\d+,(\d{0,2}|\d{4,}))$/.test(text) ? Number(text.replace(',', '.')) : undefined;
}

export function rounded(value: number, decimals = 0): number {
  return Number(value.toFixed(decimals));
}

/** "12,400", "81.65" */
export function formatNumber(value: number): string {
  return rounded(value, 2).toLocaleString('en-US');
}
