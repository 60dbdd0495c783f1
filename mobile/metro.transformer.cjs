// In Hermes' bytecode a function's header takes 12 bytes if its name is among the 256 properties
// that the code names most often, and some 50 otherwise. So release builds are minified, which Expo
// would leave to Hermes, and the entry file mentions the commonest names, first of all the empty one.
const expo = require(require('expo/metro-config').unstable_transformerPath);

const COMMON_NAMES = ['', '?anon_0_', ...'nuosclfphvei'];
const MENTIONS = 150;

const mentions = COMMON_NAMES.map((name) => `o[${JSON.stringify(name)}]();`).join('');
const neverCalled = `\nglobalThis.commonNames = (o) => {${mentions.repeat(MENTIONS)}};`;

exports.transform = (config, projectRoot, file, source, options) => {
  if (options.dev || options.platform === 'web') {
    return expo.transform(config, projectRoot, file, source, options);
  }
  const extended = file === 'index.js' ? Buffer.from(source + neverCalled) : source;
  return expo.transform(config, projectRoot, file, extended, {
    ...options,
    minify: true,
    customTransformOptions: { ...options.customTransformOptions, bytecode: undefined },
  });
};
