import { createTestServer } from '../../dev/testing/testDevice';
import {
  runBackgroundTasks,
  setUpFakeTimers,
  startRuntime,
  startSyncedPhone,
} from '../../dev/testing/testRuntime';
import type { TestRuntime } from '../../dev/testing/testRuntime';

setUpFakeTimers();

async function startPhone() {
  const server = createTestServer();
  const phone = await startSyncedPhone(server);
  return { server, phone, storeClient: phone.device.storeClient };
}

async function purchaseYearlyPlan({ session }: TestRuntime) {
  await session.billingStore.getState().purchaseProduct('premium_yearly');
  return session.billingStore.getState().outcome;
}

function hasPremium({ session }: TestRuntime) {
  return session.entitlementStore.getState().hasPremium;
}

async function listPurchaseStates({ device }: TestRuntime) {
  return (await device.storeClient.listPurchases()).map(({ state }) => state);
}

function refuseReceipts({ network }: TestRuntime, status: number, code: string) {
  network.interceptor = async (request, forward) =>
    request.url.endsWith('/receipt') ? Response.json({ code, message: '' }, { status }) : forward();
}

describe('a purchase', () => {
  test('grants premium and is finished at the store', async () => {
    const { phone } = await startPhone();

    expect(await purchaseYearlyPlan(phone)).toBe('purchased');
    expect(hasPremium(phone)).toBe(true);
    expect(await listPurchaseStates(phone)).toEqual(['finished']);
  });

  test('carries the user id', async () => {
    const { server, phone, storeClient } = await startPhone();

    await purchaseYearlyPlan(phone);

    expect(await storeClient.listPurchases()).toMatchObject([
      { accountId: server.account.user.id },
    ]);
  });

  test('is made once on a double tap', async () => {
    const { phone } = await startPhone();

    await Promise.all([purchaseYearlyPlan(phone), purchaseYearlyPlan(phone)]);

    expect(await listPurchaseStates(phone)).toHaveLength(1);
  });

  test('is not started while the server is unreachable', async () => {
    const { phone } = await startPhone();
    phone.network.interceptor = () => Promise.reject(new Error('Timeout'));

    expect(await purchaseYearlyPlan(phone)).toBe('offline');
    expect(await listPurchaseStates(phone)).toEqual([]);
  });

  test('is not made when the store account already has the other plan', async () => {
    const { phone, storeClient } = await startPhone();
    await storeClient.requestPurchase('premium_monthly', 'deleted-user');

    expect(await purchaseYearlyPlan(phone)).toBe('restored');
    expect(await listPurchaseStates(phone)).toHaveLength(1);
  });

  test('is not blocked by an older purchase whose receipt is invalid', async () => {
    const { phone, storeClient } = await startPhone();
    await storeClient.requestPurchase('retired_product', '');

    expect(await purchaseYearlyPlan(phone)).toBe('purchased');
  });

  test.each([
    [503, 'store_unavailable', 'unconfirmed'],
    [409, 'purchase_pending', 'pending'],
    [400, 'invalid_receipt', 'refused'],
    [400, 'store_not_configured', 'refused'],
  ])('stays unfinished after %d %s', async (status, code, expected) => {
    const { phone } = await startPhone();
    refuseReceipts(phone, status, code);

    expect(await purchaseYearlyPlan(phone)).toBe(expected);
    expect(await listPurchaseStates(phone)).toEqual(['unfinished']);
    expect(hasPremium(phone)).toBe(false);
  });
});

describe('a pending purchase', () => {
  async function startPendingPurchase() {
    const { phone, storeClient } = await startPhone();
    storeClient.choosePayment = async () => 'pending';
    await purchaseYearlyPlan(phone);
    await runBackgroundTasks();
    return { phone, storeClient };
  }

  test('is neither granted nor finished', async () => {
    const { phone } = await startPendingPurchase();

    expect(hasPremium(phone)).toBe(false);
    expect(await listPurchaseStates(phone)).toEqual(['pending']);
  });

  test('prevents a second payment', async () => {
    const { phone } = await startPendingPurchase();

    expect(await purchaseYearlyPlan(phone)).toBe('pending');
    expect(await listPurchaseStates(phone)).toHaveLength(1);
  });

  test('grants premium once the store approves it', async () => {
    const { phone, storeClient } = await startPendingPurchase();

    await storeClient.approvePendingPurchases();
    await runBackgroundTasks();

    expect(hasPremium(phone)).toBe(true);
  });
});

describe('an unfinished purchase', () => {
  test('is completed at the next launch', async () => {
    const { server, phone, storeClient } = await startPhone();
    await storeClient.requestPurchase('premium_yearly', server.account.user.id);
    await phone.closeRuntime();

    const restartedPhone = await startRuntime(phone.device);
    await runBackgroundTasks();

    expect(hasPremium(restartedPhone)).toBe(true);
    expect(await listPurchaseStates(restartedPhone)).toEqual(['finished']);
  });

  test('is retried until the server records it', async () => {
    const { phone } = await startPhone();
    refuseReceipts(phone, 503, 'store_unavailable');
    await purchaseYearlyPlan(phone);
    await runBackgroundTasks();

    phone.network.interceptor = undefined;
    await runBackgroundTasks();

    expect(hasPremium(phone)).toBe(true);
  });

  test('is not retried in a loop after a final refusal', async () => {
    const { phone } = await startPhone();
    refuseReceipts(phone, 400, 'invalid_receipt');
    await purchaseYearlyPlan(phone);
    await runBackgroundTasks();
    phone.network.requestLog = [];

    await runBackgroundTasks();

    expect(phone.network.requestLog).toEqual([]);
  });

  test('is finished later if the store fails to finish it', async () => {
    const { phone, storeClient } = await startPhone();
    jest.spyOn(storeClient, 'finishPurchase').mockRejectedValueOnce(new Error('Disconnected'));

    const outcome = await purchaseYearlyPlan(phone);
    await runBackgroundTasks();

    expect(outcome).toBe('purchased');
    expect(await listPurchaseStates(phone)).toEqual(['finished']);
  });

  test.each([
    ['made outside the app goes to the signed-in learner', '', true],
    ['of another learner on this phone is left alone', 'other-user', false],
  ])('%s', async (_behaviour, accountId, expected) => {
    const { phone, storeClient } = await startPhone();
    await storeClient.requestPurchase('premium_yearly', accountId);

    phone.device.enterForeground();
    await runBackgroundTasks();

    expect(hasPremium(phone)).toBe(expected);
  });
});
