import { afterAll, beforeAll, beforeEach } from 'vitest';
import { createTestServer } from './test-server';

/** Gives a test file one server, with an empty database and a reset clock before each test. */
export function useTestServer(options?): Awaited<ReturnType<typeof createTestServer>> {
  const app = {};
  beforeAll(async () => {
    Object.assign(app, await createTestServer(options));
  });
  beforeEach(() => app.reset());
  afterAll(() => app.close());
  return app;
}
