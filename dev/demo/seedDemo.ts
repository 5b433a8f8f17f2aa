import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import axios from 'axios';
import { memoize } from 'es-toolkit/function/memoize';

import type { components } from '../../src/types/api';
import { addCertificate } from './addCertificate';
import { buildDemoRecords, type NamedRecords } from './buildDemoRecords';
import type { DataSet } from './dataSets';
import { createEmptyRecords, type DemoContext, type DemoRecords } from './demoContext';
import {
  configureWorkspace,
  createWorkspace,
  joinWorkspace,
  signInTestAccount,
  type TestAccount,
  type Workspace,
} from './testAccounts';

export interface SeedOptions {
  apiUrl: string;
  printerUrl: string;
  demoId: string;
  dataSet: DataSet;
}

export interface Demo extends NamedRecords {
  workspace: Workspace;
  records: DemoRecords;
}

// Tests seed the same data set many times in one process.
const printPdf = memoize(
  async ({ printerUrl, html }: { printerUrl: string; html: string }) => {
    const response = await axios.post<ArrayBuffer>(printerUrl, html, {
      responseType: 'arraybuffer',
      proxy: false,
    });
    return new Uint8Array(response.data);
  },
  { getCacheKey: ({ html }) => html },
);

async function pushRecords(
  { api }: TestAccount,
  workspaceId: string,
  records: DemoRecords,
): Promise<void> {
  const changes = Object.entries(records).flatMap(([table, tableRecords]) =>
    tableRecords.map((record) => ({
      id: randomUUID(),
      table,
      recordId: record.id,
      op: 'upsert',
      payload: record,
      updatedAt: record.updatedAt,
    })),
  );
  const { data } = await api.post<components['schemas']['PushResponse']>('/sync/push', {
    workspaceId,
    changes,
  });
  const rejection = data.results.find(({ status }) => status === 'rejected');
  if (rejection) {
    throw new Error(`The server rejected a demo record: ${rejection.error?.message}`);
  }
}

async function uploadFile(
  { api }: TestAccount,
  table: 'certificates' | 'photos',
  fileKey: string,
  bytes: Uint8Array<ArrayBuffer>,
): Promise<void> {
  const form = new FormData();
  form.append('fileKey', fileKey);
  form.append('file', new Blob([bytes]));
  await api.post(`/${table}/upload`, form);
}

/** Creates the demo workspace of `demoId` through the same API that the app uses. */
export async function seedDemo({
  apiUrl,
  printerUrl,
  demoId,
  dataSet,
}: SeedOptions): Promise<Demo> {
  const owner = await signInTestAccount(apiUrl, 'owner', demoId);
  const member = await signInTestAccount(apiUrl, 'member', demoId);
  await joinWorkspace(member, await createWorkspace(owner, dataSet), dataSet);
  const workspace = await configureWorkspace(owner, dataSet);

  const records = createEmptyRecords();
  const userIds = { owner: owner.session.userId, member: member.session.userId };
  const context: DemoContext = { dataSet, userIds, records };
  const namedRecords = buildDemoRecords(context);
  const certificate = addCertificate(context, workspace, namedRecords);

  await pushRecords(owner, workspace.id, records);
  const pdf = await printPdf({ printerUrl, html: certificate.html });
  await uploadFile(owner, 'certificates', certificate.fileKey, pdf);
  for (const { fileKey, kind } of records.photos) {
    const jpeg = await readFile(path.join(__dirname, 'photos', `${kind}.jpg`));
    await uploadFile(owner, 'photos', fileKey, jpeg);
  }
  return { ...namedRecords, workspace, records };
}
