import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { z } from 'zod/v3';

import { App } from './App';
import { nativeStoreClient } from './modules/store-billing';
import { createCrashlyticsReporter } from './src/services/crashReports/crashlyticsReporter';
import { createDeviceServices } from './src/services/deviceServices';

const deviceServices = createDeviceServices({
  apiUrl: z.string().url().parse(process.env.EXPO_PUBLIC_API_URL),
  supportEmail: z.string().email().parse(process.env.EXPO_PUBLIC_SUPPORT_EMAIL),
});
const services = {
  ...deviceServices,
  storeClient: nativeStoreClient,
  // The package throws on import in a build that does not link Firebase.
  crashReporter: createCrashlyticsReporter(
    Constants.expoConfig?.extra?.hasFirebase ? import('@react-native-firebase/crashlytics') : null,
  ),
};

registerRootComponent(() => createElement(App, { services }));
