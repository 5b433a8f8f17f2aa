import { AxiosError, getAdapter, type AxiosResponse } from 'axios';

import { startTemporaryServer, type TemporaryServer } from '../../dev/tools/serverProcess';
import { createClock } from '../../src/database/clock';
import { getQueueSummary } from '../../src/database/repositories/pendingChanges';
import { SYNCED_TABLES, type StoredRow } from '../../src/database/syncedTables';
import type { SyncedTableName } from '../../src/domain/records';
import { createRuntime } from '../../src/runtime';
import {
  confirmEmail,
  recoverAccount,
  sendEmailCode,
} from '../../src/services/account/recoveryEmail';
import { signIn } from '../../src/services/account/session';
import { createWorkspace, joinWorkspace } from '../../src/services/account/workspaceSetup';
import { getWorkspace } from '../../src/services/api/workspaceApi';
import { createFakeServices } from './fakeServices';

/** Stands between a device and the server for one request. */
export type Interceptor = (send: () => Promise<AxiosResponse>) => Promise<AxiosResponse>;

export const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

export const passRequest: Interceptor = (send) => send();
export const dropRequest: Interceptor = () =>
  Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK));
export const dropResponse: Interceptor = (send) => send().then(() => dropRequest(send));

let server: TemporaryServer;

/** Runs the real server for the tests of the calling file. */
export function setUpServer() {
  beforeAll(async () => {
    server = await startTemporaryServer();
  });
  afterAll(() => server.stop());
}

export async function runServerCommand(command: 'backup' | 'restore') {
  const response = await fetch(`${server.url}/dev/${command}`, { method: 'POST' });
  if (!response.ok) throw new Error(`Command ${command} failed with status ${response.status}`);
}

/** A signed-in device with no workspace: the app's runtime on SQLite, without React. */
export async function createDevice() {
  const sendHttpRequest = getAdapter('http');
  const interceptors: { path: string; intercept: Interceptor }[] = [];
  let clockSkewMs = 0;

  const services = createFakeServices({
    baseURL: server.url,
    proxy: false,
    adapter(config) {
      const index = interceptors.findIndex(({ path }) => path === config.url);
      const [{ intercept } = { intercept: passRequest }] =
        index < 0 ? [] : interceptors.splice(index, 1);
      return intercept(() => sendHttpRequest(config));
    },
  });
  const startRuntime = () =>
    createRuntime(
      services,
      createClock(() => Date.now() + clockSkewMs),
    );

  const device = {
    ...(await startRuntime()),
    services,
    interceptNext: (path: string, intercept: Interceptor) =>
      void interceptors.push({ path, intercept }),
    clearInterceptors: () => void interceptors.splice(0),
    setClockSkewMs: (skewMs: number) => void (clockSkewMs = skewMs),
    async restartApp() {
      Object.assign(device, await startRuntime());
    },
  };
  await signIn(device);
  return device;
}

export type SyncDevice = Awaited<ReturnType<typeof createDevice>>;

export async function createOwnerDevice() {
  const device = await createDevice();
  await createWorkspace(device, { name: 'Sever Service', displayName: 'Sergey' });
  await device.syncEngine.syncAll();
  return device;
}

export async function createJoinRequest(owner: SyncDevice) {
  const { inviteCode } = await getWorkspace(owner.apiClient);
  return { inviteCode, displayName: 'Denis' };
}

export async function createMemberDevice(owner: SyncDevice) {
  const device = await createDevice();
  await joinWorkspace(device, await createJoinRequest(owner));
  await device.syncEngine.syncAll();
  return device;
}

export async function createThreeDevices() {
  const owner = await createOwnerDevice();
  return [owner, await createMemberDevice(owner), await createMemberDevice(owner)] as const;
}

/** Pushes from each device in turn, then brings all of them up to date. */
export async function syncDevices(...devices: SyncDevice[]) {
  for (const device of [...devices, ...devices.slice(0, -1)]) await device.syncEngine.syncAll();
}

export async function expectSyncFailure(device: SyncDevice, code = 'network_error') {
  await expect(device.syncEngine.syncAll()).rejects.toMatchObject({ code });
}

export async function listRows<Name extends SyncedTableName>(
  { database }: SyncDevice,
  tableName: Name,
) {
  const table: (typeof SYNCED_TABLES)[SyncedTableName] = SYNCED_TABLES[tableName];
  // Drizzle cannot narrow the row type by a generic table name.
  return (await database.orm.select().from(table).orderBy(table.id)) as StoredRow<Name>[];
}

export async function countUnsyncedChanges({ database }: Pick<SyncDevice, 'database'>) {
  return (await getQueueSummary(database)).unsyncedCount;
}

export function getAccountState(device: SyncDevice) {
  return device.store.getState().account;
}

async function requestEmailCode(device: SyncDevice, email: string) {
  await sendEmailCode(device, { email, language: 'en' });
  const response = await fetch(`${server.url}/dev/mail?to=${email}`);
  const mails: { text: string }[] = await response.json();
  return { email, code: mails.at(-1)?.text.match(/\d{6}/)?.[0] ?? '' };
}

/** Confirms a new recovery address and returns it. */
export async function addRecoveryEmail(device: SyncDevice) {
  const email = `${device.database.createId()}@example.com`;
  await confirmEmail(device, await requestEmailCode(device, email));
  return email;
}

export async function recoverByEmail(device: SyncDevice, email: string) {
  await recoverAccount(device, await requestEmailCode(device, email));
}
