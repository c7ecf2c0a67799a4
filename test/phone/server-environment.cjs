// eslint-disable-next-line @typescript-eslint/no-require-imports -- Jest loads an environment as CommonJS.
const { TestEnvironment } = require('jest-environment-node');

// tsImport has no module cache, so the test files of a worker share this one import.
let testServerModule;

async function createTestServer() {
  const { tsImport } = await import('tsx/esm/api');
  testServerModule ??= await tsImport('../support/test-server.ts', __filename);
  return testServerModule.createTestServer();
}

/** Exposes the real server and Node's fetch, which both run outside Jest's module sandbox. */
module.exports = class ServerEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];

  constructor(config, context) {
    super(config, context);
    this.global.nodeFetch = fetch;
    this.global.createTestServer = createTestServer;
    // Babel inlines this, but not in the precompiled files.
    this.global.process.env.EXPO_OS = config.projectConfig.haste.defaultPlatform;
  }
};
