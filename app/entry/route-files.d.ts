/** The files under src/app, as `require.context` keys. metro.config.ts generates the module. */
export const routeFiles: string[];
