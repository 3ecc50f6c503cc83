import { stringify } from 'csv-stringify/sync';
import type { FastifyReply } from 'fastify';

export type CsvCell = string | number | null | undefined;

export function asDownload(reply: FastifyReply, name: string, type: string): FastifyReply {
  return reply
    .type(type)
    .header('cache-control', 'no-store')
    .header('content-disposition', `attachment; filename="${name}"`);
}

/** Text that a spreadsheet would run as a formula gets an apostrophe in front, so pass amounts as numbers. */
export function sendCsv(reply: FastifyReply, name: string, rows: CsvCell[][]): FastifyReply {
  return asDownload(reply, `${name}.csv`, 'text/csv; charset=utf-8').send(
    stringify(rows, { bom: true, escape_formulas: true, record_delimiter: 'windows', quoted_match: /[\r\n]/ }),
  );
}
