const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// The database and the queued photos are in Documents. No library sets this flag from JavaScript.
const KEEP_OUT_OF_BACKUPS = `
    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var backup = URLResourceValues()
    backup.isExcludedFromBackup = true
    try? documents.setResourceValues(backup)`;

// Expo starts React Native when a scene connects, and a launch for a fix or a wake-up has none.
// A later scene joins the host that is started here. In a debug build the launcher must start it.
const RUN_WITHOUT_SCENE = `
#if !DEBUG
    factory.rootViewFactory.initializeReactHost(
      launchOptions: launchOptions,
      bundleConfiguration: factory.bundleConfiguration,
      devMenuConfiguration: RCTDevMenuConfiguration.default())
#endif`;

module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'launch-steps',
      comment: '//',
      src: mod.modResults.contents,
      newSrc: KEEP_OUT_OF_BACKUPS + RUN_WITHOUT_SCENE,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
    }).contents;
    return mod;
  });
