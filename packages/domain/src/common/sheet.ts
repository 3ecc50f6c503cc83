/** The file's rows under its header. `line` is where a person finds the row in their editor or spreadsheet. */
export interface Sheet {
  headers: string[];
  rows: SheetRow[];
}

export interface SheetRow {
  line: number;
  cells: string[];
}

/** Letters and digits only, without case or accents, for comparing what people type. */
export function squash(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replaceAll('#', 'number')
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** How many of these headers an importer knows. */
export type CountKnown = (headers: string[]) => number;

export const ROWS_ABOVE_HEADER = 30;

/** Finds the header under any title rows, and drops empty rows, repeated headers and password columns. */
export function toSheet(rows: SheetRow[], countKnown: CountKnown): Sheet | undefined {
  const filled = rows
    .map(({ line, cells }) => ({ line, cells: cells.map((cell) => cell.trim()) }))
    .filter(({ cells }) => cells.some(Boolean));
  const scores = filled
    .slice(0, ROWS_ABOVE_HEADER)
    .map(({ cells }) => countKnown(cells) * 1000 + cells.filter(Boolean).length);
  const at = scores.indexOf(Math.max(...scores));
  const headers = filled[at]?.cells;
  if (!headers) return undefined;
  const secret = headers.map((header) => /passw|passcode|^pwd$|^pin$/.test(squash(header)));
  const kept = (cells: string[]): string[] => cells.filter((_, index) => !secret[index]);
  const body = filled.slice(at + 1).filter(({ cells }) => cells.join() !== headers.join());
  return { headers: kept(headers), rows: body.map(({ line, cells }) => ({ line, cells: kept(cells) })) };
}
