export default {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    {
      // No other rule can see an import that does not resolve.
      name: 'workspace-imports-resolve',
      severity: 'error',
      from: {},
      to: { path: '^@volunteer/', couldNotResolve: true },
    },
    {
      name: 'core-is-self-contained',
      severity: 'error',
      from: { path: '^core/' },
      to: { path: '^(app|server|dev|test|bench)/' },
    },
    {
      name: 'core-does-no-io',
      severity: 'error',
      from: { path: '^core/', pathNot: '\\.test\\.ts$' },
      to: { dependencyTypes: ['core'] },
    },
    {
      name: 'app-and-server-import-only-core',
      severity: 'error',
      from: { path: '^(app|server)/' },
      to: { path: '^(app|server|dev|test|bench)/', pathNot: '^$1/' },
    },
    {
      name: 'dev-imports-only-server-and-core',
      severity: 'error',
      from: { path: '^dev/' },
      to: { path: '^(app|test|bench)/' },
    },
    {
      name: 'app-features-are-independent',
      severity: 'error',
      from: { path: '^app/src/features/([^/]+)/' },
      to: { path: '^app/src/features/', pathNot: '^app/src/features/$1/' },
    },
    {
      name: 'shared-app-code-imports-no-feature',
      severity: 'error',
      from: { path: '^app/src/(ui|components|data|device|i18n)/' },
      to: { path: '^app/src/features/' },
    },
    {
      name: 'ui-has-no-domain-dependencies',
      severity: 'error',
      from: { path: '^app/src/ui/' },
      to: { path: '^app/src/(components|data)/' },
    },
    {
      name: 'platform-code-is-reached-only-through-the-device',
      severity: 'error',
      from: { path: '^app/src/', pathNot: '^app/src/device/(browser|phone)/' },
      to: { path: '^app/src/device/(browser|phone)/' },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(app|server)/(dist|\\.expo)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
};
