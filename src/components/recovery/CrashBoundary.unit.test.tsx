import { screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';

import { openSettings, pressControl } from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/renderApp';
import type { RenderAppOptions } from '../../../dev/testing/renderApp';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));

const crashReporter = { setCollectionEnabled: jest.fn(), recordError: jest.fn() };
const failure = new Error('Simulated failure');

beforeEach(() => jest.clearAllMocks());

async function findRecoveryScreen(title = 'Something went wrong') {
  const heading = await screen.findByRole('heading', { name: title });
  // React logs the error that the boundary caught, and a logged error would fail the test.
  jest.mocked(console.error).mockClear();
  return heading;
}

function renderFailedStartup(services: RenderAppOptions['services'] = { crashReporter }) {
  return renderApp({
    services,
    prepareDevice({ tokenStorage }) {
      jest.spyOn(tokenStorage, 'readToken').mockImplementationOnce(() => {
        throw failure;
      });
    },
  });
}

describe('a failed start-up', () => {
  test('replaces the splash screen with the recovery screen', async () => {
    await renderFailedStartup();

    expect(await findRecoveryScreen()).toBeOnTheScreen();
    expect(SplashScreen.hide).toHaveBeenCalled();
  });

  test('is explained in the language of the phone', async () => {
    await renderFailedStartup({ deviceLanguage: 'fr' });

    expect(await findRecoveryScreen('Un problème est survenu')).toBeOnTheScreen();
  });

  test('is attempted again on Restart', async () => {
    await renderFailedStartup();
    await findRecoveryScreen();

    await pressControl('Restart Ausculta');

    expect(await screen.findByRole('tab', { name: 'Cases' })).toBeOnTheScreen();
  });
});

describe('a screen that throws', () => {
  async function crashSettingsScreen() {
    const { device } = await renderApp({ services: { crashReporter } });
    Object.defineProperty(device.storeClient, 'store', {
      get() {
        throw failure;
      },
    });
    await pressControl('Settings');
    await findRecoveryScreen();
  }

  test('is reported once', async () => {
    await crashSettingsScreen();

    expect(crashReporter.recordError.mock.calls).toEqual([[failure]]);
  });

  test('is left for Home on Restart', async () => {
    await crashSettingsScreen();

    await pressControl('Restart Ausculta');

    expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
  });
});

describe('crash collection', () => {
  test('is never enabled for a learner who opted out', async () => {
    await renderApp({ services: { crashReporter }, user: { diagnosticsOptIn: false } });

    expect(crashReporter.setCollectionEnabled.mock.calls).toEqual([[false]]);
  });

  test('follows the switch in Settings', async () => {
    await renderApp({ services: { crashReporter } });
    await openSettings();

    await pressControl(/Send crash reports/, 'switch');

    expect(crashReporter.setCollectionEnabled.mock.calls).toEqual([[true], [false]]);
  });
});
