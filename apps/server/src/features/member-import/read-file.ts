import { ROWS_ABOVE_HEADER, type Sheet, type SheetRow, toSheet } from '@club/domain/common/sheet';
import { countMatches } from '@club/domain/member-import/columns';
import { unzipSync } from 'fflate';
import { Refusal } from '../../core/errors';
import { checkedSheet, MOST_COLUMNS, readDelimited, tooLarge, unreadable } from '../../core/files/delimited';

export const LARGEST_FILE_MB = 20;
const LARGEST_UNPACKED_MB = 100;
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
    return { rows, score: countMatches(toSheet(rows.slice(0, ROWS_ABOVE_HEADER), countMatches)?.headers ?? []) };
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
      : readDelimited(file, countMatches);
  return checkedSheet(rows, countMatches, 'members');
}
