/** A feature imports only features on earlier lines, and only through their index.ts. */
const LAYERS = [
  ['organization'],
  ['people'],
  ['auth', 'alerts', 'folders', 'certificates'],
  ['templates', 'documents', 'training', 'lone-worker'],
  ['qualifications'],
  ['assets'],
  ['actions', 'assistant'],
  ['submissions'],
  ['assignments'],
  ['imports', 'reports', 'privacy', 'operations', 'home'],
];

const FEATURES = '^(apps/[^/]+/src/features|packages/contract/src)/';
const anyOf = (names) => `${FEATURES}(${names.join('|')})[/.]`;
const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

export default {
  forbidden: [
    ...LAYERS.flatMap((layer, index) =>
      layer.map((feature) =>
        forbid(
          `${feature}-imports-only-earlier-features`,
          { path: anyOf([feature]) },
          {
            path: FEATURES,
            pathNot: anyOf(['core', 'index', feature, ...LAYERS.slice(0, index).flat()]),
          },
        ),
      ),
    ),
    forbid(
      'every-feature-has-a-layer',
      { path: FEATURES, pathNot: anyOf(['core', 'index', ...LAYERS.flat()]) },
      {},
    ),
    forbid(
      'features-meet-at-their-index',
      { path: '^(apps/[^/]+/src/features/[^/]+)/' },
      { path: '/src/features/', pathNot: ['^$1/', '/features/[^/]+/index\\.ts$'] },
    ),
    forbid(
      'shared-code-knows-no-feature',
      { path: '/src/(core|ui|platform)/' },
      { path: anyOf(LAYERS.flat()) },
    ),
    forbid(
      'the-kit-knows-no-data',
      { path: '/client/src/(ui|platform)/' },
      { path: '/client/src/core/' },
    ),
    forbid('apps-stay-apart', { path: '^apps/([^/]+)/' }, { path: '^apps/', pathNot: '^apps/$1/' }),
    forbid('packages-know-no-app', { path: '^packages/' }, { path: '^apps/|node_modules/react' }),
    forbid(
      'the-rules-stand-alone',
      { path: '^packages/domain/' },
      { path: '^packages/(contract|sync)/' },
    ),
    forbid(
      'the-product-needs-no-tooling',
      { path: '^(apps|packages)/' },
      { path: '^(dev|integrations|testing|scripts|bench|e2e)/' },
    ),
    forbid(
      'web-twins-live-in-platform-or-ui',
      { path: '\\.web\\.tsx?$', pathNot: '/src/(ui|platform)/' },
      {},
    ),
    forbid('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: ['\\.(test|access|test-support)\\.tsx?$', '^apps/[^/]+/(dist|public|test)/'] },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
};
