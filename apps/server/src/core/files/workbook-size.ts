import { Unzip, UnzipInflate } from 'fflate';
import { countIn, MOST_CELLS, MOST_ROWS, tooLarge, tooManyCells } from './delimited';

const LARGEST_UNPACKED_MB = 100;
// A piece unpacks to at most a thousand times its size.
const PIECE_BYTES = 4096;

/** Measures a workbook a piece at a time, before a reader holds all of it. The sizes that it declares are not believed. */
export function checkWorkbookSize(file: Buffer): void {
  const seen = { bytes: 0, rows: 0, cells: 0 };
  const unzip = new Unzip((entry) => {
    entry.ondata = (error, piece) => {
      if (error) throw error;
      const text = Buffer.from(piece).toString('latin1');
      seen.bytes += piece.length;
      seen.rows += countIn(text, '<row');
      seen.cells += countIn(text, '<c ');
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let at = 0; at < file.length; at += PIECE_BYTES) {
    unzip.push(file.subarray(at, at + PIECE_BYTES), at + PIECE_BYTES >= file.length);
    if (seen.bytes > LARGEST_UNPACKED_MB * 1024 * 1024)
      throw tooLarge(`This workbook unpacks to more than ${LARGEST_UNPACKED_MB} MB.`);
    if (seen.rows > MOST_ROWS || seen.cells > MOST_CELLS) throw tooManyCells();
  }
}
