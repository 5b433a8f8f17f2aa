import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { omit, range } from 'es-toolkit';
import { beforeAll, describe, expect, it } from 'vitest';
import { createTemporaryDatabase, dropDatabase, dumpDatabase } from '../../dev/databaseAdmin.js';
import {
  applyChanges,
  buildCertificate,
  buildClient,
  buildList,
  buildOrder,
  buildPayment,
  downloadFile,
  pullOrderNumbers,
  pullPage,
  pullPages,
  restoreRecords,
} from '../support/changes.js';
import { connectDevice, createOwner, PDF_BYTES, uploadFile } from '../support/devices.js';
import { runCommand } from '../support/serverProcess.js';
import { startTestServer, useTestServer } from '../support/testServer.js';

const RESTORE_COMMAND = 'dist/commands/restore.js';

const server = useTestServer();
const client = buildClient();
const orders = buildList(50, () => buildOrder(client));
const certificate = buildCertificate(orders[0], 'a.pdf');
let device;
let dumpPath;

// The backup has 40 orders and a file. Ten more orders and a payment follow it.
beforeAll(async () => {
  const dumpDirectory = await mkdtemp(join(tmpdir(), 'fixday-dump-'));
  dumpPath = join(dumpDirectory, 'backup.dump');
  device = await createOwner(server);
  await applyChanges(device, [client, ...orders.slice(0, 40), certificate]);
  await uploadFile(device, 'certificates', 'a.pdf', PDF_BYTES).expect(204);
  await dumpDatabase(server.config.databaseUrl, dumpPath);
  await applyChanges(device, [...orders.slice(40), buildPayment(orders[49])]);
  return () => rm(dumpDirectory, { recursive: true });
});

function getRecordsById(pages) {
  const records = pages.flatMap((page) => Object.values(page.records).flat());
  return Object.fromEntries(records.map((record) => [record.id, omit(record, ['version'])]));
}

describe('a database restored from the backup', () => {
  let databaseUrl;
  let restoredDevice;

  beforeAll(async () => {
    databaseUrl = await createTemporaryDatabase(server.config.databaseUrl);
    return () => dropDatabase(databaseUrl);
  });

  beforeAll(async () => {
    const result = await runCommand(databaseUrl, RESTORE_COMMAND, dumpPath);
    expect(result).toEqual({ exitCode: 0, stderr: '' });

    const restoredServer = await startTestServer(databaseUrl);
    restoredDevice = connectDevice(restoredServer, device);
    return restoredServer.close;
  });

  it('has all 50 orders again, with their numbers, once a device has sent its copies', async () => {
    const deviceState = await pullPage(device);
    expect(await pullOrderNumbers(restoredDevice)).toEqual(range(1, 41));

    const { restore } = await pullPage(restoredDevice, deviceState.cursor);
    for (const [table, records] of Object.entries(deviceState.records)) {
      const newerRecords = records.filter((record) => record.version > restore.backupVersion);
      await restoreRecords(restoredDevice, table, newerRecords.reverse());
    }

    expect(getRecordsById(await pullPages(restoredDevice))).toEqual(getRecordsById([deviceState]));
  });

  it('has the files of the backup', async () => {
    expect((await downloadFile(restoredDevice, certificate)).body).toEqual(PDF_BYTES);
  });
});

it('refuses to restore over a database that has data', async () => {
  const { exitCode } = await runCommand(server.config.databaseUrl, RESTORE_COMMAND, dumpPath);

  expect(exitCode).toBe(1);
  expect(await pullOrderNumbers(device)).toEqual(range(1, 51));
});
