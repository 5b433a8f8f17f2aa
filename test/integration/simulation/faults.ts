import { hasErrorCode } from '../../../src/services/api/apiError';
import {
  dropRequest,
  dropResponse,
  YEAR_MS,
  type Interceptor,
  type SyncDevice,
} from '../../support/syncDevice';
import { editNotes, type Action } from './edits';

const CLOCK_SKEWS_MS = [YEAR_MS, -YEAR_MS, 600_000, -600_000, 300, 0];

const lastPushByDevice = new WeakMap<SyncDevice, () => Promise<unknown>>();

/** Only the network may fail. */
async function attemptSync(device: SyncDevice) {
  try {
    await device.syncEngine.syncAll();
  } catch (error) {
    if (!hasErrorCode(error, 'network_error')) throw error;
  } finally {
    device.clearInterceptors();
  }
}

function syncWithInterceptor(device: SyncDevice, path: string, interceptor: Interceptor) {
  device.interceptNext(path, interceptor);
  return attemptSync(device);
}

const syncNormally: Action = ({ device }) => attemptSync(device);

const syncConcurrently: Action = async ({ devices }) => {
  await Promise.all(devices.map(attemptSync));
};

const losePushRequest: Action = ({ device }) =>
  syncWithInterceptor(device, '/sync/push', dropRequest);

const losePushResponse: Action = ({ device }) =>
  syncWithInterceptor(device, '/sync/push', dropResponse);

const losePullResponse: Action = ({ device }) =>
  syncWithInterceptor(device, '/sync/pull', dropResponse);

const duplicatePush: Action = ({ device }) =>
  syncWithInterceptor(device, '/sync/push', async (send) => {
    lastPushByDevice.set(device, send);
    const [response] = await Promise.all([send(), send()]);
    return response;
  });

const replayOldPush: Action = async ({ device }) => {
  await lastPushByDevice.get(device)?.();
};

const editDuringPull: Action = (context) =>
  syncWithInterceptor(context.device, '/sync/pull', (send) =>
    send().finally(() => editNotes(context)),
  );

const switchNetwork: Action = async ({ device, pickItem }) =>
  device.services.network.setOnline(pickItem(['online', 'offline']) === 'online');

const changeClock: Action = async ({ model, device, pickItem }) => {
  if (!model.hasExactClocks) device.setClockSkewMs(pickItem(CLOCK_SKEWS_MS) ?? 0);
};

/** The app is killed before it commits the first response of a sync. */
const crashAndRestart: Action = async ({ device }) => {
  const connection = await device.services.openSqliteConnection();
  const { executeStatement } = connection;
  connection.executeStatement = (sql, parameters) =>
    sql === 'commit'
      ? Promise.reject(new Error('Simulated crash'))
      : executeStatement(sql, parameters);
  await Promise.allSettled([device.syncEngine.syncAll()]);
  connection.executeStatement = executeStatement;
  await device.restartApp();
};

export const FAULTS: Action[] = [
  syncNormally,
  syncConcurrently,
  losePushRequest,
  losePushResponse,
  losePullResponse,
  duplicatePush,
  replayOldPush,
  editDuringPull,
  switchNetwork,
  changeClock,
  crashAndRestart,
];
