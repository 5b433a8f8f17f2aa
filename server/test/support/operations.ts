import { readFileSync } from 'node:fs';
import { buildDiagnoseRequest } from '../ai/support.js';
import {
  applyChanges,
  buildCertificate,
  buildClient,
  buildOrder,
  buildPhoto,
  getRecord,
} from './changes.js';
import {
  createMember,
  createOwner,
  generateDeviceKey,
  JPEG_BYTES,
  PDF_BYTES,
  uploadFile,
} from './devices.js';

const openApiDocument = JSON.parse(
  readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'),
);

export const OPERATIONS = Object.entries(openApiDocument.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, operation]) => ({
    ...operation,
    method,
    path,
    route: `${method.toUpperCase()} ${path}`,
  })),
);

/** Creates a workspace with an owner, a member, an order and a file of each type. */
export async function createFixture(server) {
  const owner = await createOwner(server);
  const member = await createMember(server, owner);
  const client = buildClient();
  const order = buildOrder(client);
  const certificate = buildCertificate(order, 'a.pdf');
  const photo = buildPhoto(order, 'a.jpg');
  await applyChanges(owner, [client, order, certificate, photo, buildPhoto(order, 'missing.jpg')]);
  await uploadFile(owner, 'certificates', 'a.pdf', PDF_BYTES).expect(204);
  await uploadFile(owner, 'photos', 'a.jpg', JPEG_BYTES).expect(204);
  return {
    owner,
    member,
    client,
    order,
    certificate,
    photo,
    orderRecord: await getRecord(owner, order),
  };
}

/** Returns valid input, with the ids of `fixture`, for an operation that takes any. */
export function getValidInput({ operationId }, fixture) {
  const { owner, member, client, order, certificate, photo, orderRecord } = fixture;
  const workspaceId = owner.workspace.id;
  const confirmation = { email: 'nina@fixday.test', code: '123456' };

  const inputs = {
    createSession: { body: { deviceKey: generateDeviceKey(), deviceName: 'Pixel 8' } },
    updateAccount: { body: { displayName: 'Renamed' } },
    revokeDevice: { parameters: { deviceId: owner.deviceId } },
    sendEmailCode: { body: { email: 'nina@fixday.test', language: 'en' } },
    confirmEmail: { body: confirmation },
    recoverAccount: { body: confirmation },
    createWorkspace: {
      body: { id: workspaceId, name: 'New', currency: 'RUB', displayName: 'Ivan' },
    },
    joinWorkspace: { body: { inviteCode: owner.workspace.inviteCode, displayName: 'Ivan' } },
    updateWorkspace: { body: { name: 'Renamed', certificateHeader: '', defaultWarrantyMonths: 6 } },
    transferOwnership: { body: { userId: member.userId } },
    removeMember: { parameters: { userId: owner.userId } },
    pushChanges: { body: { workspaceId, changes: [buildOrder(client)] } },
    getRecord: { parameters: { table: 'orders', recordId: order.recordId } },
    restoreRecords: { body: { workspaceId, copies: [{ table: 'orders', record: orderRecord }] } },
    uploadCertificate: { file: { fileKey: 'a.pdf', bytes: Buffer.concat([PDF_BYTES], 100) } },
    downloadCertificate: { parameters: { id: certificate.recordId } },
    uploadPhoto: { file: { fileKey: 'missing.jpg', bytes: JPEG_BYTES } },
    downloadPhoto: { parameters: { id: photo.recordId } },
    sendChatRequest: { body: buildDiagnoseRequest() },
    sendFeedback: { body: { text: 'Hello', appVersion: '1.0.0' } },
  };
  return inputs[operationId] ?? {};
}

export function sendOperation(api, { method, path }, { parameters, body, file }) {
  const request = api[method](path.replace(/\{(\w+)\}/g, (_match, name) => parameters[name]));
  return file
    ? request.field('fileKey', file.fileKey).attach('file', file.bytes, 'upload')
    : request.send(body);
}
