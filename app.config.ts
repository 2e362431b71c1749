import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';

import { version } from './package.json';
import { FIREBASE_FILES, hasFirebase } from './plugins/firebaseFiles';

/** The server's APP_IDENTIFIER has the same value. */
const APP_IDENTIFIER = 'com.ausculta.app';
/** Both stores require a higher number for each upload. */
const BUILD_NUMBER = 1;
const BACKGROUND_COLOR = '#0F0F14';
const BRAND_COLOR = '#5F55F5';

const environmentSchema = z.object({
  EXPO_PUBLIC_API_URL: z
    .url({ protocol: /^https$/, error: 'Expected an HTTPS URL, such as https://api.example.org' })
    .regex(/[^/]$/, 'Expected a URL without a trailing slash'),
  EXPO_PUBLIC_SUPPORT_EMAIL: z.email('Expected an e-mail address'),
});

const firebasePlugins = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  [
    'expo-build-properties',
    { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
  ],
] satisfies ExpoConfig['plugins'];

function validateEnvironment(): void {
  const { error } = environmentSchema.safeParse(process.env);
  if (error) throw new Error(`Invalid environment (see .env.example):\n${z.prettifyError(error)}`);
}

export default function createAppConfig(): ExpoConfig {
  // The development client embeds no bundle, and the dev entry finds the API by itself.
  const isDevelopmentClient = process.env.APP_VARIANT === 'development';
  if (!isDevelopmentClient) validateEnvironment();

  return {
    name: 'Ausculta',
    slug: 'ausculta',
    scheme: 'ausculta',
    version,
    platforms: ['ios', 'android'],
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    backgroundColor: BACKGROUND_COLOR,
    primaryColor: BRAND_COLOR,
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: APP_IDENTIFIER,
      buildNumber: String(BUILD_NUMBER),
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      googleServicesFile: hasFirebase ? FIREBASE_FILES.ios : undefined,
    },
    android: {
      package: APP_IDENTIFIER,
      versionCode: BUILD_NUMBER,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: BRAND_COLOR,
      },
      permissions: [
        'android.permission.INTERNET',
        'android.permission.ACCESS_NETWORK_STATE',
        'android.permission.VIBRATE',
        'com.android.vending.BILLING',
      ],
      // Declared by Expo's template or by a library, for features that the app does not use.
      blockedPermissions: [
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.USE_BIOMETRIC',
        'android.permission.USE_FINGERPRINT',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
      googleServicesFile: hasFirebase ? FIREBASE_FILES.android : undefined,
    },
    plugins: [
      ['expo-dev-client', { addGeneratedScheme: isDevelopmentClient }],
      ['expo-localization', { supportedLocales: ['en', 'fr'] }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        { image: './assets/splash-icon.png', imageWidth: 96, backgroundColor: BACKGROUND_COLOR },
      ],
      ['./plugins/withAsyncStorageSize', { megabytes: 200 }],
      ...(hasFirebase ? firebasePlugins : []),
    ],
    extra: { hasFirebase },
  };
}
