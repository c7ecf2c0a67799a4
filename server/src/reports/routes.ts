import { periodSchema, reportSchema, statementSchema } from '@volunteer/core/schemas/reports';
import type { Api } from '../http/api';
import { getReport } from './get-report';
import { getReportTable } from './get-report-table';
import { getStatement } from './get-statement';
import { csvResponse, sendCsv } from './send-csv';

export function registerReportRoutes(api: Api): void {
  api.get(
    '/report',
    {
      config: { permission: 'coordinator' },
      schema: {
        summary: 'Read the totals of a period',
        querystring: periodSchema,
        response: { 200: reportSchema },
      },
    },
    ({ context, query }) => getReport(context, query),
  );

  api.get(
    '/report.csv',
    {
      config: { permission: 'coordinator' },
      schema: {
        summary: 'Download the totals of a period',
        querystring: periodSchema,
        response: csvResponse,
      },
    },
    async ({ context, query }, reply) => sendCsv(reply, 'report.csv', await getReportTable(context, query)),
  );

  api.get(
    '/me/statement',
    {
      config: { permission: 'volunteer' },
      schema: {
        summary: 'Read one’s own hours in a period',
        querystring: periodSchema,
        response: { 200: statementSchema },
      },
    },
    ({ context, query }) => getStatement(context, query),
  );
}
