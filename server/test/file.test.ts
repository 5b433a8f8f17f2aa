import { beforeEach, expect, it } from 'vitest';
import {
  applyChanges,
  buildCertificate,
  buildPhoto,
  createOrder,
  downloadFile,
  pushChanges,
} from './support/changes.js';
import {
  connectDevice,
  createMember,
  createOwner,
  getOutcome,
  JPEG_BYTES,
  PDF_BYTES,
  uploadFile,
} from './support/devices.js';
import { startInstance, useTestServer } from './support/testServer.js';

const server = useTestServer();
let owner;
let order;
let certificate;

beforeEach(async () => {
  owner = await createOwner(server);
  order = await createOrder(owner);
  certificate = buildCertificate(order, 'a.pdf');
  await applyChanges(owner, [certificate]);
});

function createPdf(byteLength) {
  return Buffer.concat([PDF_BYTES], byteLength);
}

async function connectWithQuota(fileBytesPerWorkspace) {
  return connectDevice(await startInstance(server, { limits: { fileBytesPerWorkspace } }), owner);
}

it('serves a certificate to a colleague through another instance', async () => {
  const member = await createMember(await startInstance(server), owner);

  await uploadFile(owner, 'certificates', 'a.pdf', PDF_BYTES).expect(204);

  expect(await downloadFile(member, certificate)).toMatchObject({
    type: 'application/pdf',
    body: PDF_BYTES,
  });
});

it('serves a photo that was uploaded before its record', async () => {
  const photo = buildPhoto(order, 'a.jpg');

  await uploadFile(owner, 'photos', 'a.jpg', JPEG_BYTES).expect(204);
  await applyChanges(owner, [photo]);

  expect(await downloadFile(owner, photo)).toMatchObject({ type: 'image/jpeg', body: JPEG_BYTES });
});

it('never replaces stored bytes', async () => {
  await uploadFile(owner, 'certificates', 'a.pdf', PDF_BYTES).expect(204);

  await uploadFile(owner, 'certificates', 'a.pdf', createPdf(100)).expect(204);

  expect((await downloadFile(owner, certificate)).body).toEqual(PDF_BYTES);
});

it('refuses an upload that is meant for another workspace', async () => {
  const upload = uploadFile(await createOwner(server), 'certificates', 'a.pdf', PDF_BYTES);

  expect(getOutcome(await upload.field('workspaceId', owner.workspace.id))).toBe(
    'workspace_mismatch',
  );
});

it('reports a file that has not been uploaded yet', async () => {
  expect(getOutcome(await downloadFile(owner, certificate))).toBe('file_not_found');
});

it('lists the records whose file is missing', async () => {
  const photo = buildPhoto(order, 'a.jpg');
  await applyChanges(owner, [photo]);
  await uploadFile(owner, 'certificates', 'a.pdf', PDF_BYTES).expect(204);

  const { body } = await owner.api.get('/sync/missing-files');

  expect(body.files).toEqual([{ table: 'photos', recordId: photo.recordId, fileKey: 'a.jpg' }]);
});

it.each([
  ['certificates', 'HTML', Buffer.from('<html></html>')],
  ['certificates', 'an empty file', Buffer.alloc(0)],
  ['photos', 'a PDF', PDF_BYTES],
])('refuses, for %s, %s', async (table, _title, bytes) => {
  expect(getOutcome(await uploadFile(owner, table, 'a', bytes))).toBe('unsupported_file_type');
});

it.each(['../a.pdf', 'files/a.pdf', '..'])(
  'refuses a record with the file key "%s"',
  async (fileKey) => {
    expect(await pushChanges(owner, [buildCertificate(order, fileKey)])).toEqual([
      'validation_failed',
    ]);
  },
);

it.each([
  [10_485_760, 204],
  [10_485_761, 'file_too_large'],
])('answers a file of %i bytes with %s', async (byteLength, expected) => {
  expect(getOutcome(await uploadFile(owner, 'certificates', 'a.pdf', createPdf(byteLength)))).toBe(
    expected,
  );
});

it('refuses a file past the quota of the workspace', async () => {
  const device = await connectWithQuota(1000);
  await uploadFile(device, 'certificates', 'a.pdf', createPdf(600)).expect(204);

  expect(getOutcome(await uploadFile(device, 'certificates', 'b.pdf', createPdf(401)))).toBe(
    'file_quota_exceeded',
  );
});

it('counts a repeated upload against the quota once', async () => {
  const device = await connectWithQuota(1000);
  await uploadFile(device, 'certificates', 'a.pdf', createPdf(600)).expect(204);
  await uploadFile(device, 'certificates', 'a.pdf', createPdf(600)).expect(204);

  expect(getOutcome(await uploadFile(device, 'certificates', 'b.pdf', createPdf(400)))).toBe(204);
});
