import { createRejection } from '@volunteer/core/errors';
import { expect, test } from 'vitest';
import { getMainAction } from './main-action';

const OPEN_TASK = { status: 'open', capacity: 2, items: [], itemsRemaining: 0, canManage: false };
const ITEMS_ONLY_TASK = { ...OPEN_TASK, capacity: 0, items: [{ myQuantity: 1 }], itemsRemaining: 2 };

test('a blocked join keeps its bar', () => {
  expect(getMainAction(OPEN_TASK, createRejection('dbs_required'), false)).toBe('join');
});

test('a declined volunteer is offered another task', () => {
  expect(getMainAction(OPEN_TASK, createRejection('rejoin_not_allowed'), false)).toBe('find_task');
});

test('a cancelled task offers another task', () => {
  const task = { ...OPEN_TASK, status: 'cancelled' };

  expect(getMainAction(task, createRejection('task_cancelled'), false)).toBe('find_task');
});

test('after a pledge, the bar returns only when more items are chosen', () => {
  expect(getMainAction(ITEMS_ONLY_TASK, createRejection('items_only'), false)).toBeNull();
  expect(getMainAction(ITEMS_ONLY_TASK, createRejection('items_only'), true)).toBe('pledge');
});
