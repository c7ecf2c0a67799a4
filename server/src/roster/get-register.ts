import { getTranslator } from '@volunteer/core/messages/all-translators';
import { createRegisterTable } from '@volunteer/core/reports/register-table';
import type { Table } from '@volunteer/core/reports/table';
import type { ViewerContext } from '../context';
import { getRoster } from './get-roster';

export async function getRegister(context: ViewerContext, taskId: string): Promise<Table> {
  const { task, items } = await getRoster(context, taskId, undefined, Number.MAX_SAFE_INTEGER);
  return createRegisterTable(getTranslator(context.locale), context.locale, task, items);
}
