import { grantPremium } from '../../dev/fakeApi/state';
import { buildCaseDetail, buildCaseNode, buildCaseOption } from '../../dev/testing/caseBuilders';
import { buildSheet } from '../../dev/testing/sheetBuilders';
import { createTestServer } from '../../dev/testing/testDevice';
import {
  restartOffline,
  runBackgroundTasks,
  setUpFakeTimers,
  startSyncedPhone,
} from '../../dev/testing/testRuntime';
import type { TestRuntime } from '../../dev/testing/testRuntime';

setUpFakeTimers();

const sheet = buildSheet();
const image = { id: 'ecg', altText: 'ECG', width: 1, height: 1 };
const clinicalCase = buildCaseDetail({
  nodes: [buildCaseNode({ options: [buildCaseOption({ image })] })],
});
const caseQuery = { caseId: clinicalCase.id, language: 'en' } as const;

function createServer() {
  return createTestServer({
    library: { sheets: [sheet], cases: [clinicalCase], images: { ecg: 'AQID' } },
  });
}

function getSheets(phone: TestRuntime, language: 'en' | 'fr' = 'en') {
  return phone.session.contentListStore.getState().lists[`sheets/${language}`]?.list?.items;
}

function getCaseCopies(phone: TestRuntime) {
  return phone.session.caseDetailStore.getState().copiesByCaseId[clinicalCase.id];
}

function openCase(phone: TestRuntime) {
  return phone.session.caseDetailStore.getState().openCase(caseQuery);
}

describe('a list', () => {
  it('is readable offline after a restart', async () => {
    const phone = await startSyncedPhone(createServer());

    expect(getSheets(await restartOffline(phone))).toEqual([sheet]);
  });

  it('stays readable after a language change made offline', async () => {
    const phone = await restartOffline(await startSyncedPhone(createServer()));

    phone.preferencesStore.getState().updatePreferences({ language: 'fr' });
    await runBackgroundTasks();

    expect(getSheets(phone, 'fr')).toEqual([sheet]);
  });

  it('keeps its identity when the server has no change', async () => {
    const phone = await startSyncedPhone(createServer());
    const initialSheets = getSheets(phone);

    phone.device.enterForeground();
    await runBackgroundTasks();

    expect(getSheets(phone)).toBe(initialSheets);
  });

  it('is refetched on a live update', async () => {
    const server = createServer();
    const phone = await startSyncedPhone(server);
    server.library.sheets = [];

    phone.network.sendLiveUpdate('content');
    await runBackgroundTasks();

    expect(getSheets(phone)).toEqual([]);
  });

  it('is downloaded when its cached copy cannot be read', async () => {
    const phone = await startSyncedPhone(createServer());
    phone.device.storage.multiGet = () => Promise.reject(new Error('Row too big.'));

    await phone.session.contentListStore.getState().openList('sheets', 'fr');

    expect(getSheets(phone, 'fr')).toEqual([sheet]);
  });

  it.each([
    ['free', Infinity],
    ['full', 0],
  ])('is unlocked by the time an entitlement is applied, with %s storage', async (_, capacity) => {
    const server = createTestServer({ library: { sheets: [{ ...sheet, premium: true }] } });
    const phone = await startSyncedPhone(server);
    phone.device.storage.capacity = capacity;
    grantPremium(server.account);

    await phone.session.entitlementStore.getState().applyEntitlements(server.account.entitlements);

    expect(getSheets(phone)).toMatchObject([{ locked: false }]);
  });
});

describe('an opened case', () => {
  it('is readable offline after a restart, with its images', async () => {
    const phone = await startSyncedPhone(createServer());
    await openCase(phone);
    const restartedPhone = await restartOffline(phone);

    await openCase(restartedPhone);

    expect(getCaseCopies(restartedPhone)).toEqual([clinicalCase]);
    expect(await restartedPhone.session.loadImage(clinicalCase, image.id)).toBe(
      'data:image/png;base64,AQID',
    );
  });

  it('keeps its earlier version beside a new one', async () => {
    const server = createServer();
    const phone = await startSyncedPhone(server);
    await openCase(phone);
    server.library.cases = [{ ...clinicalCase, version: 2 }];

    await openCase(phone);

    expect(getCaseCopies(phone)).toMatchObject([{ version: 2 }, { version: 1 }]);
  });

  it('leaves the phone when the server answers that it is locked', async () => {
    const server = createServer();
    const phone = await startSyncedPhone(server);
    await openCase(phone);
    server.library.cases = [{ ...clinicalCase, premium: true }];

    await openCase(phone);

    expect(getCaseCopies(phone)).toEqual([]);
  });

  it('arrives by itself when the connection returns', async () => {
    const phone = await restartOffline(await startSyncedPhone(createServer()));
    await openCase(phone);

    phone.network.setOnline(true);
    await runBackgroundTasks();

    expect(getCaseCopies(phone)).toEqual([clinicalCase]);
  });
});

describe('an image', () => {
  it('is downloaded once for concurrent loads', async () => {
    const { session, network } = await startSyncedPhone(createServer());

    await Promise.all([1, 2].map(() => session.loadImage(clinicalCase, image.id)));

    expect(network.requestLog.filter((line) => line.includes('/images/'))).toHaveLength(1);
  });

  it('is requested again after a failure', async () => {
    const { session, network } = await startSyncedPhone(createServer());
    network.setOnline(false);
    await session.loadImage(clinicalCase, image.id).catch(() => undefined);
    network.setOnline(true);

    expect(await session.loadImage(clinicalCase, image.id)).toBe('data:image/png;base64,AQID');
  });
});

describe('downloading everything', () => {
  it('makes a case readable that was never opened', async () => {
    const phone = await startSyncedPhone(createServer());
    await phone.session.offlineDownloadStore.getState().downloadLibrary('en', []);
    const restartedPhone = await restartOffline(phone);

    await openCase(restartedPhone);

    expect(getCaseCopies(restartedPhone)).toEqual([clinicalCase]);
  });

  it('makes a case readable that was locked when it was last opened', async () => {
    const server = createServer();
    server.library.cases = [{ ...clinicalCase, premium: true }];
    const phone = await startSyncedPhone(server);
    await openCase(phone);
    grantPremium(server.account);
    await phone.session.offlineDownloadStore.getState().downloadLibrary('en', []);
    phone.network.setOnline(false);

    await openCase(phone);

    expect(getCaseCopies(phone)).toEqual(server.library.cases);
  });

  it('includes the history topics of a case that exists only in the other language', async () => {
    const server = createServer();
    server.library.cases = [{ ...clinicalCase, language: 'fr' }];
    const phone = await startSyncedPhone(server);
    await phone.session.offlineDownloadStore.getState().downloadLibrary('en', []);
    const { contentListStore } = (await restartOffline(phone)).session;

    await contentListStore.getState().openList('historyTopics', 'fr');

    expect(contentListStore.getState().lists['historyTopics/fr']?.list).toBeDefined();
  });

  it('fails when storage is full', async () => {
    const phone = await startSyncedPhone(createServer());
    const { offlineDownloadStore } = phone.session;
    phone.device.storage.capacity = phone.device.storage.getSize();

    await offlineDownloadStore.getState().downloadLibrary('en', []);

    expect(offlineDownloadStore.getState().status).toBe('error');
  });
});
