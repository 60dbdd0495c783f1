const { readdirSync, readFileSync } = require('node:fs');

// In each of these lists, a folder may import only those after it.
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
const SERVER_LAYERS = ['demo', 'pages', 'ops', 'workflows', 'subjects', 'platform', 'db'];
const SUBJECTS = [
  'unplaced',
  'benefits',
  'diagnostics',
  'news',
  'chat',
  'waiting',
  'arrival',
  'manifests',
  'money',
  'tracking',
  'trips',
  'ledger',
  'imports',
  'offers',
  'fleet',
  'auth',
  'users',
  'notifications',
  'media',
  'limits',
];
const PROGRAMS = ['domain', 'server', 'mobile', 'console'];

const FEATURES = 'mobile/app/services/features';

const foldersIn = (parent) =>
  readdirSync(`${__dirname}/${parent}`, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => entry.name);

function inOrder(parent, layers) {
  const unplaced = foldersIn(parent).find((folder) => !layers.includes(folder));
  if (unplaced) throw new Error(`Give ${parent}/${unplaced} its place in the import order.`);
  return layers.map((layer, index) => ({
    name: `${layer}-imports-downwards`,
    from: { path: `^${parent}/${layer}/` },
    to: { path: `^${parent}/`, pathNot: `^${parent}/(${layers.slice(index).join('|')})/` },
  }));
}

// A feature imports the `feature.js` of each one that it lists in `needs`.
const featureRules = foldersIn(FEATURES).map((feature) => {
  const source = readFileSync(`${__dirname}/${FEATURES}/${feature}/feature.js`, 'utf8');
  const needs = source.match(/(?<='\.\.\/)\w+(?=\/feature\.js')/g) ?? [];
  return {
    name: `${feature}-imports-only-what-it-needs`,
    from: { path: `^${FEATURES}/${feature}/` },
    to: { path: `^${FEATURES}/`, pathNot: `^${FEATURES}/(${[feature, ...needs].join('|')})/` },
  };
});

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
    {
      name: 'clients-bundle-no-reply-schemas',
      from: { path: '^(mobile|console)/|^domain/contract/names/', pathNot: '^mobile/tests/' },
      to: { path: '^domain/contract/', pathNot: '^domain/contract/names/' },
    },
    {
      name: 'platform-knows-no-subject',
      from: { path: '^server/platform/' },
      to: { path: '^server/db/', pathNot: '^server/db/schema/meta' },
    },
    ...inOrder('mobile/app', APP_LAYERS),
    ...inOrder('mobile/app/services', ['features', 'kernel']),
    ...inOrder('server', SERVER_LAYERS),
    ...inOrder('server/subjects', SUBJECTS),
    ...featureRules,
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
