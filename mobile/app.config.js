const PRODUCT = 'Freight Driver';
const DEFAULT_APP_ID = 'app.freightdriver';
const BRAND_COLOR = '#E01A66';
const PAGE_COLOR = '#F9F9F9';

export const WEB = {
  name: PRODUCT,
  output: 'single',
  favicon: './assets/icon.png',
  themeColor: PAGE_COLOR,
};

// Each variant has its own id, so all three can be on one phone.
const VARIANTS = {
  development: { name: 'Freight Dev', suffix: '.dev' },
  preview: { name: 'Freight Preview', suffix: '.preview' },
  production: { name: PRODUCT, suffix: '' },
};

const REASONS = {
  en: {
    camera: 'The camera takes the photos of your cargo, deliveries and documents.',
    photos: 'You can choose photos of your cargo, deliveries and documents from your library.',
    whileInUse: 'Your location shows how far each load is and where your trip is now.',
    always:
      'During a trip, your location is shared with operations and the vehicle owner, even when the app is closed or not in use.',
    motion:
      'The location service can tell driving from standing. The app does not read or keep your motion activity.',
  },
  es: {
    camera: 'La cámara toma las fotos de tu carga, tus entregas y tus documentos.',
    photos: 'Puedes elegir de tu galería fotos de tu carga, tus entregas y tus documentos.',
    whileInUse: 'Tu ubicación muestra a qué distancia está cada carga y dónde va tu viaje.',
    always:
      'Durante un viaje, tu ubicación se comparte con operaciones y con el propietario del vehículo, incluso con la app cerrada o sin usar.',
    motion:
      'El servicio de ubicación puede distinguir si conduces o estás detenido. La app no lee ni guarda tu actividad física.',
  },
};

const usageDescriptions = (reasons) => ({
  NSCameraUsageDescription: reasons.camera,
  NSPhotoLibraryUsageDescription: reasons.photos,
  NSLocationWhenInUseUsageDescription: reasons.whileInUse,
  NSLocationAlwaysAndWhenInUseUsageDescription: reasons.always,
  // Never asked for, but expo-location links Core Motion, and Apple refuses such a build without it.
  NSMotionUsageDescription: reasons.motion,
});

const androidPermissions = (...names) => names.map((name) => `android.permission.${name}`);

const setting = (name) => process.env[name]?.trim() || undefined;

function readVariant() {
  const variant = setting('APP_VARIANT') ?? 'development';
  if (!Object.hasOwn(VARIANTS, variant)) {
    throw new Error(`APP_VARIANT must be one of ${Object.keys(VARIANTS).join(', ')}.`);
  }
  return variant;
}

function readApiUrl(variant) {
  const address = setting('API_URL');
  if (!address && variant === 'development') return undefined;
  const protocols = variant === 'production' ? ['https:'] : ['https:', 'http:'];
  if (!URL.canParse(address) || !protocols.includes(new URL(address).protocol)) {
    const kind = variant === 'production' ? 'an https' : 'an http or https';
    throw new Error(`A ${variant} build needs API_URL, ${kind} address like https://example.com.`);
  }
  return new URL(address).href.replace(/\/+$/, '');
}

function readBuildNumber() {
  const buildNumber = setting('BUILD_NUMBER') ?? '1';
  if (!/^[1-9]\d*$/.test(buildNumber)) throw new Error('BUILD_NUMBER must be a whole number.');
  return buildNumber;
}

const plugins = ({ variant, allowsHttp, mapsKeys }) => [
  // First, because Expo applies the first plugin's changes last.
  './plugins/withoutUnusedCapabilities.cjs',
  './plugins/withLaunchSteps.cjs',
  // Built with the iOS 27 SDK, an app without scenes crashes at launch.
  [
    'expo-build-properties',
    { android: { usesCleartextTraffic: allowsHttp }, ios: { enableSceneSupport: true } },
  ],
  ['expo-dev-client', { addGeneratedScheme: variant === 'development' }],
  [
    'expo-splash-screen',
    { image: './assets/splash.png', imageWidth: 160, backgroundColor: PAGE_COLOR },
  ],
  [
    'expo-location',
    {
      isIosBackgroundLocationEnabled: true,
      isAndroidBackgroundLocationEnabled: true,
      isAndroidForegroundServiceEnabled: true,
      androidForegroundServiceIcon: './assets/notification.png',
      locationAlwaysPermission: false,
    },
  ],
  'expo-background-task',
  ['expo-notifications', { icon: './assets/notification.png', color: BRAND_COLOR }],
  [
    'expo-camera',
    { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false },
  ],
  ['expo-image-picker', { microphonePermission: false }],
  ['expo-secure-store', { faceIDPermission: false }],
  ['expo-localization', { supportedLocales: Object.keys(REASONS) }],
  [
    'react-native-maps',
    { androidGoogleMapsApiKey: mapsKeys.android, iosGoogleMapsApiKey: mapsKeys.ios },
  ],
];

export default function appConfig() {
  const variant = readVariant();
  const apiUrl = readApiUrl(variant);
  const buildNumber = readBuildNumber();
  const appId = (setting('APP_ID') ?? DEFAULT_APP_ID) + VARIANTS[variant].suffix;
  const allowsHttp = variant === 'development' || apiUrl.startsWith('http:');
  const mapsKeys = {
    android: setting('GOOGLE_MAPS_ANDROID_KEY'),
    ios: setting('GOOGLE_MAPS_IOS_KEY'),
  };

  return {
    name: VARIANTS[variant].name,
    slug: 'freight-driver',
    // Google returns from sign-in to <application id>:/oauthredirect.
    scheme: appId,
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    icon: './assets/icon.png',
    locales: { es: { ios: usageDescriptions(REASONS.es) } },
    ios: {
      bundleIdentifier: appId,
      buildNumber,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        ...usageDescriptions(REASONS.en),
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: allowsHttp },
      },
    },
    android: {
      package: appId,
      versionCode: Number(buildNumber),
      // A restored backup would bring one driver's queue and tracking task to another phone.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/icon-foreground.png',
        monochromeImage: './assets/icon-foreground.png',
        backgroundColor: BRAND_COLOR,
      },
      // The location task's jobs are persisted, and Android crashes the app if it may not do that.
      permissions: androidPermissions('RECEIVE_BOOT_COMPLETED', 'POST_NOTIFICATIONS'),
      blockedPermissions: androidPermissions(
        'READ_EXTERNAL_STORAGE',
        'WRITE_EXTERNAL_STORAGE',
        'SYSTEM_ALERT_WINDOW',
        'USE_BIOMETRIC',
        'USE_FINGERPRINT',
      ),
    },
    web: WEB,
    // Only the web build has a base: the server has it under /app.
    experiments: { baseUrl: setting('WEB_BASE_URL') },
    plugins: plugins({ variant, allowsHttp, mapsKeys }),
    extra: {
      apiUrl,
      googleClientIds: {
        android: setting('GOOGLE_ANDROID_CLIENT_ID'),
        ios: setting('GOOGLE_IOS_CLIENT_ID'),
      },
      hasMapsKey: { android: Boolean(mapsKeys.android), ios: Boolean(mapsKeys.ios) },
    },
  };
}
