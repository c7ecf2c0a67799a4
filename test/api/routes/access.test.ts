import { describe, expect, test } from 'vitest';
import { EVERYONE, PERMITTED_CALLERS, PLANTED_VALUES } from './access-table';
import { listOperations, sendRequest } from './operations';
import { useRouteFixture } from './route-fixture';
import { createValidRequest } from './valid-requests';

const operations = await listOperations();
const fixture = useRouteFixture();

function listPlantedValues(text) {
  return PLANTED_VALUES.filter(({ pattern }) => pattern.test(text));
}

function listLeaks(route, callerName, { headers, text }) {
  // iCalendar folds long lines, which could split a value.
  return listPlantedValues(JSON.stringify(headers) + text.replaceAll('\r\n ', ''))
    .filter(({ readers, routes }) => !readers.includes(callerName) || !routes.includes(route))
    .map(({ name }) => name);
}

function listExpectedStatuses(route, callerName) {
  if (PERMITTED_CALLERS[route].includes(callerName)) return [200, 302];
  return callerName === 'signedOut' ? [401] : [403];
}

test('the access table lists exactly the routes of the OpenAPI document', () => {
  expect(Object.keys(PERMITTED_CALLERS).sort()).toEqual(operations.map(({ route }) => route).sort());
});

test('the search finds every planted value in the replies to a person who may read it', async () => {
  const { participant } = fixture.callers;
  const replies = await Promise.all(['/api/me', '/api/me/tasks', '/api/me/dates'].map(participant.get));
  expect(listPlantedValues(JSON.stringify(replies))).toEqual(PLANTED_VALUES);
});

describe('a route answers only its permitted callers, and leaks no planted value', () => {
  test.each(operations.map((operation) => [operation.route, operation]))('%s', async (route, operation) => {
    for (const callerName of EVERYONE) {
      const caller = fixture.callers[callerName];
      const request = await createValidRequest(fixture, route, caller);
      const response = await sendRequest(fixture, caller, operation, request);

      const label = `${callerName} got ${response.text.slice(0, 200)}`;
      expect.soft(response.status, label).toBeOneOf(listExpectedStatuses(route, callerName));
      expect.soft(listLeaks(route, callerName, response), label).toEqual([]);
    }
  });
});
