import { render, screen, userEvent, waitFor } from '@testing-library/react-native';

import { App } from '../../App';
import type { AppServices } from '../../src/services/appServices';
import { createTestDevice, createTestServer, storeSignedInAccount } from './testDevice';
import type { TestDevice, TestServerOptions } from './testDevice';

export interface RenderAppOptions extends TestServerOptions {
  isSignedIn?: boolean;
  isOnline?: boolean;
  services?: Partial<AppServices>;
  /** Runs before the app starts, for example to set `device.network.interceptor`. */
  prepareDevice?: (device: TestDevice) => void;
}

async function startApp(device: TestDevice) {
  render(<App services={device.services} />);
  await waitFor(() => expect(screen.getAllByText(/./)).not.toHaveLength(0));
}

/** Renders the whole app on the stand-in API. By default the learner is signed in, on Home. */
export async function renderApp(options: RenderAppOptions = {}) {
  const server = createTestServer(options);
  const device = createTestDevice(server.handleRequest, options.services);
  if (options.isSignedIn ?? true) await storeSignedInAccount(device, server.account);
  device.network.setOnline(options.isOnline ?? true);
  options.prepareDevice?.(device);
  await startApp(device);

  /** Kills the app and starts it again on the same storage. */
  async function restartApp() {
    await screen.unmountAsync();
    await startApp(device);
  }

  return { server, device, network: device.network, user: userEvent.setup(), restartApp };
}
