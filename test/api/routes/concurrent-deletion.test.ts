import { deleteAccount } from '@volunteer/server/account/delete-account';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { PERMITTED_CALLERS } from './access-table';
import { listOperations, sendRequest } from './operations';
import { useRouteFixture } from './route-fixture';
import { createValidRequest } from './valid-requests';

const operations = await listOperations();
const runBeforeHandler = vi.fn();
const fixture = useRouteFixture((server) => {
  server.addHook('preHandler', async (request) => runBeforeHandler(request));
});

const cases = operations
  .map((operation) => [operation.route, operation])
  .filter(([route]) => !PERMITTED_CALLERS[route]?.includes('signedOut'));

afterEach(() => fixture.snapshot.restore());

describe('an account that is deleted between the access check and the handler causes no server error', () => {
  test.each(cases)('%s', async (route, operation) => {
    const caller = fixture.callers[PERMITTED_CALLERS[route][0]];
    const request = await createValidRequest(fixture, route, caller);
    const deleteCaller = vi.fn(({ context }) => deleteAccount(context, fixture.partner.id));
    runBeforeHandler.mockImplementationOnce(deleteCaller);

    const { status } = await sendRequest(fixture, caller, operation, request);

    expect(deleteCaller).toHaveResolved();
    expect(status).toBeLessThan(500);
  });
});
