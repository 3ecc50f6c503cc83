import { countOf } from '@club/domain/format/names';
import {
  countMatches,
  ROWS_ABOVE_HEADER,
  type Sheet,
  type SheetRow,
  toSheet,
} from '@club/domain/member-import/columns';
import { detect } from 'chardet';
import { unzipSync } from 'fflate';
import Papa from 'papaparse';
import { Refusal } from '../../core/errors';

export const LARGEST_FILE_MB = 20;
const LARGEST_UNPACKED_MB = 100;
const MOST_ROWS = 100_000;
const MOST_COLUMNS = 500;
const SEPARATORS = [',', ';', '\t', '|'];

const unreadable = (message: string): Refusal => new Refusal(400, 'unreadable_file', message);
const tooLarge = (message: string): Refusal => new Refusal(413, 'too_large', message);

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

function readText(file: Buffer): SheetRow[] {
  let text: string;
  try {
    text = new TextDecoder(detect(file) ?? 'utf-8').decode(file).replace(/\r+\n?/g, '\n');
  } catch {
    throw unreadable('This file’s text encoding is not supported. Save it as CSV UTF-8.');
  }
  if (text.includes('\0'))
    throw unreadable('This file holds NUL bytes, so it is not plain text. Save it as CSV or XLSX.');
  // Title rows mislead a count of separators, so the right one is the one that gives the best header.
  const scores = SEPARATORS.map((separator) =>
    Math.max(
      0,
      ...parseText(text, separator, ROWS_ABOVE_HEADER).map(
        ({ cells }) => countMatches(cells.slice(0, MOST_COLUMNS)) * 1000 + cells.length,
      ),
    ),
  );
  return parseText(text, SEPARATORS[scores.indexOf(Math.max(...scores))] ?? ',', MOST_ROWS + 1);
}

/** The worksheet with the best header. */
async function readWorkbook(file: Buffer): Promise<SheetRow[]> {
  let unpacked = 0;
  unzipSync(file, {
    filter({ originalSize }) {
      unpacked += originalSize;
      return false;
    },
  });
  if (unpacked > LARGEST_UNPACKED_MB * 1024 * 1024)
    throw tooLarge(`This workbook unpacks to more than ${LARGEST_UNPACKED_MB} MB.`);
  const { default: excel } = await import('exceljs');
  const workbook = await new excel.Workbook().xlsx.load(new Uint8Array(file).buffer);
  const sheets = workbook.worksheets.map((worksheet) => {
    const rows: SheetRow[] = [];
    worksheet.eachRow((row, line) => {
      const cells = Array.from({ length: Math.min(row.cellCount, MOST_COLUMNS) }, (_, index) => {
        const { value, result, text } = row.getCell(index + 1);
        const date = [value, result].find((candidate) => candidate instanceof Date);
        return date ? date.toISOString().slice(0, 10) : String(text ?? '');
      });
      rows.push({ line, cells });
    });
    return { rows, score: countMatches(toSheet(rows.slice(0, ROWS_ABOVE_HEADER))?.headers ?? []) };
  });
  return sheets.sort((a, b) => b.score - a.score)[0]?.rows ?? [];
}

export async function readSheet(file: Buffer): Promise<Sheet> {
  if (file.length > LARGEST_FILE_MB * 1024 * 1024) throw tooLarge(`This file is larger than ${LARGEST_FILE_MB} MB.`);
  const rows =
    file.toString('hex', 0, 4) === '504b0304'
      ? await readWorkbook(file).catch((error) =>
          Promise.reject(
            error instanceof Refusal ? error : unreadable('This workbook cannot be read. Save it as XLSX or CSV.'),
          ),
        )
      : readText(file);
  if (rows.length > MOST_ROWS || rows.some(({ cells }) => cells.length > MOST_COLUMNS)) {
    throw tooLarge(`A file can have at most ${countOf(MOST_ROWS, 'row')} and ${MOST_COLUMNS} columns.`);
  }
  const sheet = toSheet(rows);
  if (!sheet?.rows.length) throw unreadable('This file has no members in it: it needs a header row and rows below it.');
  return sheet;
}
