const rule = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    rule('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    {
      ...rule(
        'no-cycles-between-features',
        { path: '/src/features/[^/]+$' },
        { circular: true, path: '/src/features/' },
      ),
      scope: 'folder',
    },
    rule(
      'domain-is-pure',
      { path: '^packages/domain' },
      { pathNot: '^packages/domain|node_modules/(zod|@date-fns|@noble)/' },
    ),
    rule(
      'foundations-know-no-feature',
      { path: '^apps/\\w+/src/(core|services|ui|platform)/' },
      { path: '/src/(features|shell|cli)/' },
    ),
    rule('features-know-no-shell', { path: '^apps/\\w+/src/features/' }, { path: '^apps/\\w+/src/(shell|cli|app)/' }),
    rule(
      'features-meet-through-public',
      { path: '^(apps/\\w+/src/features)/([^/]+)/' },
      { path: '^$1/', pathNot: ['^$1/$2/', '/public\\.ts$'] },
    ),
    rule('app-and-server-are-apart', { path: '^apps/(\\w+)/' }, { path: '^apps/', pathNot: '^apps/$1/' }),
    rule(
      'no-zone-arithmetic-on-phones',
      { path: '^apps/client' },
      { path: '^packages/domain/src/time/zone', reachable: true },
    ),
    rule('every-import-resolves', {}, { couldNotResolve: true }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$' },
    tsConfig: { fileName: 'tsconfig.imports.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
      mainFields: ['module', 'main'],
    },
  },
};
