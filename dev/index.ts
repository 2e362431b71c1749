import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '../App';
import { createDeviceServices } from '../src/services/deviceServices';
import { browserServices } from './browserServices';

const isBrowser = Platform.OS === 'web';

/** The API runs on the computer that serves the bundle. */
function getApiUrl(): string {
  const port = process.env.EXPO_PUBLIC_API_PORT ?? '8000';
  if (!isBrowser) return `http://${Constants.expoConfig?.hostUri?.split(':')[0]}:${port}`;
  // End-to-end tests point one exported preview at their own servers.
  return localStorage.getItem('apiUrl') ?? `http://${window.location.hostname}:${port}`;
}

const services = {
  ...createDeviceServices({
    apiUrl: getApiUrl(),
    supportEmail: 'support@example.org',
  }),
  ...(isBrowser && browserServices),
};

registerRootComponent(() => createElement(App, { services }));
