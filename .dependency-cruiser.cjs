// Inside mobile/app, a folder may import only those after it.
const APP_LAYERS = [
  'navigation',
  'screens',
  'hooks',
  'components',
  'design-system',
  'device',
  'services',
  'content',
  'config',
];
const PROGRAMS = ['domain', 'server', 'mobile', 'console'];

const layerRules = APP_LAYERS.slice(1).map((layer, index) => ({
  name: `${layer}-imports-downwards`,
  from: { path: `^mobile/app/${layer}/` },
  to: { path: `^mobile/app/(${APP_LAYERS.slice(0, index + 1).join('|')})/` },
}));

const programRules = PROGRAMS.map((program) => ({
  name: `${program}-shares-only-domain`,
  from: { path: `^${program}/`, pathNot: '^mobile/tests/' },
  to: { path: '^(server|mobile|console|tests|bench|scripts)/', pathNot: `^${program}/` },
}));

module.exports = {
  forbidden: [
    { name: 'no-cycles', from: {}, to: { circular: true } },
    {
      name: 'core-is-headless',
      from: { path: '^mobile/app/(services|content)/' },
      to: { path: '(^|node_modules/)(@?react|@?expo)' },
    },
    {
      name: 'domain-has-no-io',
      from: { path: '^domain/' },
      to: { dependencyTypes: ['core'] },
    },
    ...layerRules,
    ...programRules,
  ].map((rule) => ({ severity: 'error', ...rule })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(mobile|console)/dist/' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
