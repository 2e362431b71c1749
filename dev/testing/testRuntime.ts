import type { AppServices } from '../../src/services/appServices';
import { openAppRuntime } from '../../src/store/appRuntime';
import { createTestDevice, storeSignedInAccount } from './testDevice';
import type { TestDevice, TestServer } from './testDevice';

/** Call at the top of a test file that uses `runBackgroundTasks`. */
export function setUpFakeTimers() {
  beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
  afterEach(() => jest.useRealTimers());
}

/** Lets enough time pass for every requested sync and its first retries. */
export function runBackgroundTasks() {
  return jest.advanceTimersByTimeAsync(5_000);
}

/** Starts the app's stores on `device`, without a screen. */
export async function startRuntime(device: TestDevice) {
  const runtime = await openAppRuntime(device.services);
  return {
    accountStore: runtime.accountStore,
    preferencesStore: runtime.preferencesStore,
    closeRuntime: runtime.closeRuntime,
    device,
    network: device.network,
    accountActions: runtime.accountStore.getState().actions,
    get session() {
      return runtime.accountStore.getState().session!;
    },
    get recordState() {
      return this.session.recordStore.getState();
    },
    get records() {
      return this.recordState.actions;
    },
  };
}

export type TestRuntime = Awaited<ReturnType<typeof startRuntime>>;

/** Starts a signed-in phone that has finished its first sync. */
export async function startSyncedPhone(server: TestServer, services?: Partial<AppServices>) {
  const device = createTestDevice(server.handleRequest, services);
  await storeSignedInAccount(device, server.account);
  const phone = await startRuntime(device);
  await runBackgroundTasks();
  return phone;
}

export async function restartOffline(phone: TestRuntime) {
  await phone.closeRuntime();
  phone.network.setOnline(false);
  const restartedPhone = await startRuntime(phone.device);
  await runBackgroundTasks();
  return restartedPhone;
}
