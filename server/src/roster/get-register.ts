import { getTranslator } from '@volunteer/core/messages/all-translators';
import { createRegisterTable } from '@volunteer/core/reports/register-table';
import type { Table } from '@volunteer/core/reports/table';
import type { ViewerContext } from '../context';
import { getRoster } from './get-roster';

export async function getRegister(context: ViewerContext, taskId: string): Promise<Table> {
  let page = await getRoster(context, taskId);
  const entries = [...page.items];
  while (page.nextCursor) {
    page = await getRoster(context, taskId, page.nextCursor);
    entries.push(...page.items);
  }
  return createRegisterTable(getTranslator(context.locale), context.locale, page.task, entries);
}
