import { sortBy } from 'es-toolkit/array/sortBy';
import { range } from 'es-toolkit/math/range';
import { delay } from 'es-toolkit/promise/delay';
import { constantFrom, nat, record, sample } from 'fast-check';

import { getStockMilli } from '../../../src/database/repositories/stock';
import { SYNCED_TABLE_NAMES } from '../../../src/database/syncedTables';
import { pullPage } from '../../../src/services/api/syncApi';
import type { PullResponse } from '../../../src/services/api/types';
import {
  countUnsyncedChanges,
  createThreeDevices,
  listRows,
  setUpServer,
  syncDevices,
  type SyncDevice,
} from '../../support/syncDevice';
import { createOrder, createPart, EDITS, reconnectDevices } from './edits';
import { FAULTS } from './faults';
import { calculateStockMilli, createModel, listAllowedValues, type Model } from './model';

type Devices = Awaited<ReturnType<typeof createThreeDevices>>;
type ServerRecords = PullResponse['records'];

// `npm run test:simulation -- --runs 1000 --seed 1` sets both variables.
const RUN_COUNT = Number(process.env.SIMULATION_RUNS ?? 10);
const FIRST_SEED = Number(process.env.SIMULATION_SEED ?? 1);
const STEP_COUNT = 40;

setUpServer();

/** Consecutive timestamps lead the real time by a few milliseconds, which would reorder steps. */
async function waitForClock({ database }: SyncDevice) {
  const timestampMs = Date.parse(database.clock.createTimestamp());
  while (Date.now() <= timestampMs) await delay(1);
}

async function runSchedule(seed: number, model: Model, devices: Devices) {
  const setupContext = { model, devices, device: devices[0], step: 0, pickItem: () => undefined };
  await createOrder(setupContext);
  await createPart(setupContext);
  await syncDevices(...devices);

  const stepArbitrary = record({
    action: constantFrom(...EDITS, ...FAULTS),
    device: constantFrom(...devices),
    randomNumber: nat(),
  });
  const schedule = sample(stepArbitrary, { seed, numRuns: STEP_COUNT, unbiased: true });
  for (const [index, { action, device, randomNumber }] of schedule.entries()) {
    await action({
      model,
      devices,
      device,
      step: index + 1,
      pickItem: (items) => items[randomNumber % items.length],
    });
    if (model.hasExactClocks) await waitForClock(device);
  }

  await reconnectDevices(devices);
}

async function expectDeviceToMatchServer(device: SyncDevice, records: ServerRecords) {
  expect(await countUnsyncedChanges(device)).toBe(0);
  for (const tableName of SYNCED_TABLE_NAMES) {
    expect(await listRows(device, tableName)).toMatchObject(
      sortBy<{ id: string }>(records[tableName], ['id']),
    );
  }
}

function expectServerToMatchModel(records: ServerRecords, model: Model) {
  const orderNumbers = sortBy(records.orders, ['number']).map((order) => order.number);
  expect(orderNumbers).toEqual(range(1, model.orders.length + 1));
  expect(sortBy(records.payments, ['id'])).toMatchObject(sortBy(model.payments, ['id']));

  const allRecords: Record<string, unknown>[] = Object.values(records).flat();
  for (const history of model.fieldHistories) {
    const serverRecord = allRecords.find(({ id }) => id === history.recordId);
    expect(listAllowedValues(model, history)).toContain(serverRecord?.[history.field]);
  }
}

async function expectStockToMatchModel(
  { database }: SyncDevice,
  records: ServerRecords,
  model: Model,
) {
  for (const part of model.parts) {
    expect(await getStockMilli(database, part.id)).toBe(
      calculateStockMilli(model, part, records.lineItems),
    );
  }
}

it.each(range(FIRST_SEED, FIRST_SEED + RUN_COUNT))(
  'converges to what three users did under random faults, seed %i',
  async (seed) => {
    const devices = await createThreeDevices();
    const model = createModel(seed % 2 === 0);

    await runSchedule(seed, model, devices);

    const { records } = await pullPage(devices[0].apiClient, {}, new AbortController().signal);
    expectServerToMatchModel(records, model);
    for (const device of devices) {
      await expectDeviceToMatchServer(device, records);
      await expectStockToMatchModel(device, records, model);
    }
  },
);
