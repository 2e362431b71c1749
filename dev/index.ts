import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement, Fragment } from 'react';
import { Platform } from 'react-native';

import { App } from '../App';
import { createDeviceServices } from '../src/services/deviceServices';
import { browserServices } from './browserServices';
import { createConsoleCrashReporter } from './consoleCrashReporter';
import { connectPaymentSheet, FakePaymentSheet } from './fakeBilling/FakePaymentSheet';
import { FakeStoreClient } from './fakeBilling/fakeStoreClient';

const isBrowser = Platform.OS === 'web';

/** The API runs on the computer that serves the bundle. */
function getApiUrl(): string {
  const port = process.env.EXPO_PUBLIC_API_PORT ?? '8000';
  if (!isBrowser) return `http://${Constants.expoConfig?.hostUri?.split(':')[0]}:${port}`;
  // End-to-end tests point one exported preview at their own servers.
  return localStorage.getItem('apiUrl') ?? `http://${window.location.hostname}:${port}`;
}

const deviceServices = {
  ...createDeviceServices({
    apiUrl: getApiUrl(),
    supportEmail: 'support@example.org',
  }),
  ...(isBrowser && browserServices),
};
const storeClient = new FakeStoreClient(deviceServices);
connectPaymentSheet(storeClient);
const services = { ...deviceServices, storeClient, crashReporter: createConsoleCrashReporter() };

registerRootComponent(() =>
  createElement(Fragment, null, createElement(App, { services }), createElement(FakePaymentSheet)),
);
