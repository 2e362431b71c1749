import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '../App';
import { createDeviceServices } from '../src/services/deviceServices';
import { browserServices } from './browserServices';

const isBrowser = Platform.OS === 'web';

// The API runs on the computer that serves the bundle.
const apiHost = isBrowser ? window.location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
const apiPort = process.env.EXPO_PUBLIC_API_PORT ?? '8000';

const services = {
  ...createDeviceServices({
    apiUrl: `http://${apiHost}:${apiPort}`,
    supportEmail: 'support@example.org',
  }),
  ...(isBrowser && browserServices),
};

registerRootComponent(() => createElement(App, { services }));
