import { describe, expect, test } from 'vitest';
import { PERMITTED_CALLERS } from './access-table';
import {
  createMalformedBodies,
  listBoundaryValues,
  listFields,
  listInvalidValues,
  replaceValue,
} from './input-variants';
import { listOperations, sendRequest } from './operations';
import { useRouteFixture } from './route-fixture';
import { createValidRequest } from './valid-requests';

const ARABIC_WITHOUT_PLACEHOLDERS = /^[^{}]*\p{Script=Arabic}[^{}]*$/u;

const operations = await listOperations();
const fixture = useRouteFixture();

const cases = operations.map((operation) => [operation.route, operation]);
const casesWithFields = cases.filter(([, operation]) => listFields(operation).length > 0);
const casesWithBody = cases.filter(([, operation]) => operation.bodySchema);

/** Resolves to a valid request, and a function that sends a request as a permitted reader of Arabic. */
async function prepareOperation(operation) {
  const caller = fixture.callers[PERMITTED_CALLERS[operation.route][0]];
  const headers = { 'accept-language': 'ar' };
  return {
    validRequest: await createValidRequest(fixture, operation.route, caller),
    sendVariant: (request) => sendRequest(fixture, caller, operation, { ...request, headers }),
  };
}

/** Changes one field of a valid request at a time, to each value of `listValues(field)`. */
async function* sendFieldVariants(operation, listValues) {
  const { validRequest, sendVariant } = await prepareOperation(operation);
  for (const field of listFields(operation)) {
    for (const value of listValues(field)) {
      const label = `${field.path.join('.')} = ${JSON.stringify(value)}`.slice(0, 100);
      yield { label, response: await sendVariant(replaceValue(validRequest, field.path, value)) };
    }
  }
}

function expectClientError({ status, headers, text }, label) {
  const isProblem = headers['content-type']?.startsWith('application/problem+json');
  expect.soft({ ...(isProblem && JSON.parse(text)), status }, label).toMatchObject({
    status: expect.toBeOneOf([400, 401, 404, 409, 413, 414]),
    code: expect.stringMatching(/^[a-z_]+$/),
    title: expect.stringMatching(ARABIC_WITHOUT_PLACEHOLDERS),
  });
}

describe('an invalid field gets a 4xx with a code, in the reader’s language', () => {
  test.each(casesWithFields)('%s', async (_route, operation) => {
    for await (const { label, response } of sendFieldVariants(operation, listInvalidValues)) {
      expectClientError(response, label);
    }
  });
});

describe('a malformed, oversized or deeply nested body gets a 4xx with a code', () => {
  test.each(casesWithBody)('%s', async (_route, operation) => {
    const { validRequest, sendVariant } = await prepareOperation(operation);
    for (const [label, rawBody] of Object.entries(createMalformedBodies(validRequest.body))) {
      expectClientError(await sendVariant({ ...validRequest, rawBody }), label);
    }
  });
});

describe('a boundary value causes no server error', () => {
  test.each(casesWithFields)('%s', async (_route, operation) => {
    for await (const { label, response } of sendFieldVariants(operation, listBoundaryValues)) {
      expect.soft(response.status, label).toBeLessThan(500);
    }
  });
});
