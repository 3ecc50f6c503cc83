import { isUtf8 } from 'node:buffer';
import { type CountKnown, ROWS_ABOVE_HEADER, type Sheet, type SheetRow, toSheet } from '@club/domain/common/sheet';
import { countOf } from '@club/domain/format/names';
import { detect } from 'chardet';
import Papa from 'papaparse';
import { Refusal } from '../errors';

export const MOST_ROWS = 100_000;
export const MOST_COLUMNS = 500;
export const MOST_CELLS = 3_000_000;
// Guessing an encoding is slow, and holds up every other request.
const ENCODING_SAMPLE_BYTES = 64 * 1024;
const SEPARATORS = [',', ';', '\t', '|'];

export const unreadable = (message: string): Refusal => new Refusal(400, 'unreadable_file', message);
export const tooLarge = (message: string): Refusal => new Refusal(413, 'too_large', message);
export const tooManyCells = (): Refusal =>
  tooLarge(
    `A file can have at most ${countOf(MOST_ROWS, 'row')}, ${MOST_COLUMNS} columns and ${countOf(MOST_CELLS, 'cell')}.`,
  );

export function countIn(text: string, part: string): number {
  let count = 0;
  for (let at = text.indexOf(part); at >= 0; at = text.indexOf(part, at + 1)) count++;
  return count;
}

function encodingOf(file: Buffer): string {
  if (isUtf8(file) && !file.includes(0)) return 'utf-8';
  // Plain ASCII says nothing, so the sample begins just before the first byte that is not.
  const telling = file.findIndex((byte) => byte === 0 || byte > 127);
  const from = telling - (telling % 1024);
  return detect(file.subarray(from, from + ENCODING_SAMPLE_BYTES)) ?? 'utf-8';
}

function parseText(text: string, delimiter: string, preview: number): SheetRow[] {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, preview, newline: '\n' });
  let next = 1;
  const rows = data.map((cells) => {
    const line = next;
    next += cells.join('').split('\n').length;
    return { line, cells };
  });
  const unclosed = preview > ROWS_ABOVE_HEADER && errors.find(({ type }) => type === 'Quotes');
  if (unclosed) throw unreadable(`A quotation mark on line ${rows[unclosed.row ?? 0]?.line} is not closed properly.`);
  return rows;
}

/** The rows of a CSV file in any common encoding and separator. */
export function readDelimited(file: Buffer, countKnown: CountKnown): SheetRow[] {
  let text: string;
  try {
    text = new TextDecoder(encodingOf(file)).decode(file).replace(/\r+\n?/g, '\n');
  } catch {
    throw unreadable('This file’s text encoding is not supported. Save it as CSV UTF-8.');
  }
  if (text.includes('\0')) throw unreadable('This file holds NUL bytes, so it is not plain text. Save it as CSV.');
  // Counted before parsing, because an empty cell is one byte in the file and many in memory.
  if (SEPARATORS.some((separator) => countIn(text, separator) > MOST_CELLS) || countIn(text, '\n') > MOST_CELLS)
    throw tooManyCells();
  // Title rows mislead a count of separators, so the right one is the one that gives the best header.
  const scores = SEPARATORS.map((separator) =>
    Math.max(
      0,
      ...parseText(text, separator, ROWS_ABOVE_HEADER).map(
        ({ cells }) => countKnown(cells.slice(0, MOST_COLUMNS)) * 1000 + cells.length,
      ),
    ),
  );
  return parseText(text, SEPARATORS[scores.indexOf(Math.max(...scores))] ?? ',', MOST_ROWS + 1);
}

/** `what` names the things that the file should hold. */
export function checkedSheet(rows: SheetRow[], countKnown: CountKnown, what: string): Sheet {
  if (rows.length > MOST_ROWS || rows.some(({ cells }) => cells.length > MOST_COLUMNS)) throw tooManyCells();
  const sheet = toSheet(rows, countKnown);
  if (!sheet?.rows.length) throw unreadable(`This file has no ${what} in it: it needs a header row and rows below it.`);
  return sheet;
}
