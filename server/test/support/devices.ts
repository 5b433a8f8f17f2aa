import { randomBytes, randomUUID } from 'node:crypto';
import supertest from 'supertest';

export const PDF_BYTES = Buffer.from('%PDF-1.7\n\x00\xff certificate', 'latin1');
export const JPEG_BYTES = Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0x00, 0x10]);

export function generateDeviceKey() {
  return randomBytes(32).toString('hex');
}

export function generateEmail() {
  return `${randomUUID()}@fixday.test`;
}

/** Returns the error code of a failed response, and the HTTP status of a successful one. */
export function getOutcome(response) {
  return response.body.error?.code ?? response.status;
}

export function requestSession(server, deviceKey = generateDeviceKey()) {
  return supertest(server.url).post('/auth/session').send({ deviceKey, deviceName: 'Pixel 8' });
}

/** Returns `device` with an `api` that sends its token to `server`. */
export function connectDevice(server, device) {
  return {
    ...device,
    api: supertest.agent(server.url).set('Authorization', `Bearer ${device.token}`),
  };
}

export async function signIn(server, deviceKey = generateDeviceKey()) {
  const { body: session } = await requestSession(server, deviceKey).expect(200);
  return connectDevice(server, { ...session, deviceKey });
}

export async function createOwner(server, fields = {}) {
  const device = await signIn(server);
  const { body: workspace } = await device.api
    .post('/workspaces')
    .send({ name: 'Frost Service', currency: 'RUB', displayName: 'Oleg', ...fields })
    .expect(200);
  return { ...device, workspace };
}

export async function getWorkspace(device) {
  const { body } = await device.api.get('/workspaces/current').expect(200);
  return body;
}

export function requestJoin(device, inviteCode) {
  return device.api.post('/workspaces/join').send({ inviteCode, displayName: 'Marat' });
}

export async function createMember(server, owner) {
  const device = await signIn(server);
  const { inviteCode } = await getWorkspace(owner);
  const { body: workspace } = await requestJoin(device, inviteCode).expect(200);
  return { ...device, workspace };
}

export function removeMember(device, member) {
  return device.api.delete(`/workspaces/current/members/${member.userId}`);
}

export function revokeDevice(device, revokedDevice) {
  return device.api.delete(`/account/devices/${revokedDevice.deviceId}`);
}

export function requestEmailCode(device, email, language = 'en') {
  return device.api.post('/account/email/code').send({ email, language });
}

/** Requests a code and reads it from the mail. */
export async function receiveEmailCode(server, device, email) {
  await requestEmailCode(device, email).expect(204);
  return server.mailer.sentMails.at(-1).text.match(/\d{6}/)[0];
}

export async function addRecoveryEmail(server, device, email = generateEmail()) {
  const code = await receiveEmailCode(server, device, email);
  await device.api.post('/account/email/confirm').send({ email, code }).expect(200);
  return email;
}

export async function recoverOnNewDevice(server, email) {
  const device = await signIn(server);
  const code = await receiveEmailCode(server, device, email);
  const { body: session } = await device.api
    .post('/account/recover')
    .send({ email, code })
    .expect(200);
  return connectDevice(server, { ...device, ...session });
}

export function uploadFile(device, table, fileKey, bytes) {
  return device.api
    .post(`/${table}/upload`)
    .field('fileKey', fileKey)
    .attach('file', bytes, 'upload');
}
