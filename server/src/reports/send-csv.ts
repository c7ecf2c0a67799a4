import type { Table } from '@volunteer/core/reports/table';
import { stringify } from 'csv-stringify/sync';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';

export const csvResponse = { 200: { content: { 'text/csv': { schema: z.string() } } } };

export function sendCsv(reply: FastifyReply, fileName: string, { headers, rows }: Table): FastifyReply {
  const csv = stringify([headers, ...rows], {
    // Excel reads a file as UTF-8 only if it starts with a byte order mark.
    bom: true,
    escape_formulas: true,
    // Excel in a Turkish locale splits at semicolons, so an unquoted `a;=1+1` would start a formula.
    quoted_string: true,
    record_delimiter: 'windows',
  });
  return reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${fileName}"`)
    .send(csv);
}
