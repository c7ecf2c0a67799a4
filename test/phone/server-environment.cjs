// eslint-disable-next-line @typescript-eslint/no-require-imports -- Jest loads an environment as CommonJS.
const { TestEnvironment } = require('jest-environment-node');

/** Exposes the real server and Node's fetch, which both run outside Jest's module sandbox. */
module.exports = class ServerEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];

  async setup() {
    await super.setup();
    this.global.nodeFetch = fetch;
    this.global.createTestServer = async () => {
      const { tsImport } = await import('tsx/esm/api');
      const { createTestServer } = await tsImport('../support/test-server.ts', __filename);
      return createTestServer();
    };
  }
};
