const forbid = (name, from, to) => ({ name, severity: 'error', from, to })

module.exports = {
  forbidden: [
    forbid('no-import-cycles', {}, { circular: true }),
    forbid('no-unresolved-imports', {}, { couldNotResolve: true }),
    forbid(
      'release-excludes-dev-and-test',
      { path: '^(core|mobile|web)/' },
      { path: '^(dev|test)/' },
    ),
    forbid('core-excludes-outer-rings', { path: '^core/' }, { path: '^(mobile|web)/' }),
    forbid('core-excludes-node', { path: '^core/' }, { dependencyTypes: ['core'] }),
    forbid(
      'core-excludes-frameworks',
      { path: '^core/' },
      { path: 'node_modules/@?(react|expo|firebase|zustand)' },
    ),
    forbid('domain-is-innermost', { path: '^core/src/domain/' }, { path: '^core/src/(?!domain/)' }),
    forbid(
      'logic-excludes-store',
      { path: '^core/src/(logic|data|ports)/' },
      { path: '^core/src/store/' },
    ),
    forbid('mobile-excludes-server', { path: '^mobile/' }, { path: '^web/' }),
    forbid('server-excludes-mobile', { path: '^web/' }, { path: '^mobile/' }),
    forbid(
      'primitives-exclude-features',
      { path: '^mobile/src/(ui|adapters|store)/' },
      { path: '^mobile/src/features/' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: {
      path: ['\\.test\\.tsx?$', '^web/tests/', '^(dev|web|mobile)/(functions/)?(dist|lib|public)/'],
    },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['module', 'main', 'types'],
    },
  },
}
