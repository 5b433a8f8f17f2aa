import supertest from 'supertest';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createFakeLanguageModel } from '../dev/fakeLanguageModel.js';
import {
  applyChanges,
  buildCertificate,
  buildDelete,
  buildEdit,
  buildPayment,
  createInstant,
  createOrder,
  downloadFile,
  getRecord,
  pullPage,
  pushChanges,
  requestPull,
} from './support/changes.js';
import {
  createMember,
  createOwner,
  getOutcome,
  getWorkspace,
  removeMember,
  revokeDevice,
} from './support/devices.js';
import { createFixture, getValidInput, OPERATIONS, sendOperation } from './support/operations.js';
import { runSql, useTestServer } from './support/testServer.js';

/**
 * The outcome of a valid request that names the ids of one workspace, when it is sent by a member
 * of that workspace, by a removed member, and by the owner of another workspace.
 */
const EXPECTED_OUTCOMES = {
  'GET /health': [200, 200, 200],
  'POST /auth/session': [200, 200, 200],
  'DELETE /auth/session': [204, 204, 204],
  'GET /account': [200, 200, 200],
  'PATCH /account': [200, 'member_removed', 200],
  'DELETE /account': [204, 204, 204],
  'DELETE /account/devices/{deviceId}': ['not_found', 'not_found', 'not_found'],
  'POST /account/email/code': [204, 204, 204],
  'POST /account/email/confirm': ['invalid_email_code', 'invalid_email_code', 'invalid_email_code'],
  'POST /account/recover': ['invalid_email_code', 'invalid_email_code', 'invalid_email_code'],
  'POST /workspaces': ['workspace_exists', 'workspace_exists', 'workspace_exists'],
  'POST /workspaces/join': ['already_in_workspace', 'invalid_invite_code', 'already_in_workspace'],
  'GET /workspaces/current': [200, 'member_removed', 200],
  'PATCH /workspaces/current': ['owner_required', 'member_removed', 200],
  'POST /workspaces/current/invite-code': ['owner_required', 'member_removed', 200],
  'POST /workspaces/current/owner': ['owner_required', 'member_removed', 'not_found'],
  'DELETE /workspaces/current/members/{userId}': ['owner_required', 'member_removed', 'not_found'],
  'POST /sync/push': [200, 'member_removed', 'workspace_mismatch'],
  'GET /sync/pull': [200, 'member_removed', 200],
  'GET /sync/records/{table}/{recordId}': [200, 'member_removed', 'record_not_found'],
  'POST /sync/restore': [200, 'member_removed', 'workspace_mismatch'],
  'GET /sync/missing-files': [200, 'member_removed', 200],
  'POST /certificates/upload': [204, 'member_removed', 204],
  'GET /certificates/{id}/file': [200, 'member_removed', 'file_not_found'],
  'POST /photos/upload': [204, 'member_removed', 204],
  'GET /photos/{id}/file': [200, 'member_removed', 'file_not_found'],
  'POST /feedback': [204, 204, 204],
  'POST /ai/chat': [200, 'member_removed', 200],
};
const PUBLIC_ROUTES = ['GET /health', 'POST /auth/session'];

const server = useTestServer({ languageModel: createFakeLanguageModel() });
let fixture;
let revokedDevice;

beforeAll(async () => {
  fixture = await createFixture(server);
  revokedDevice = await createMember(server, fixture.owner);
  await revokeDevice(revokedDevice, revokedDevice).expect(204);
});

function getWorkspaceRow() {
  return runSql(server, 'select * from workspaces where id = $1', [fixture.owner.workspace.id]);
}

it('covers every route of openapi.json', () => {
  expect(Object.keys(EXPECTED_OUTCOMES).sort()).toEqual(
    OPERATIONS.map(({ route }) => route).sort(),
  );
});

describe.each(OPERATIONS)('$route', (operation) => {
  const [memberOutcome, removedOutcome, outsiderOutcome] = EXPECTED_OUTCOMES[operation.route] ?? [];
  const isPublic = PUBLIC_ROUTES.includes(operation.route);
  let input;

  beforeAll(async () => {
    // The removal of a member for the previous route has replaced the invite code.
    fixture.owner.workspace = await getWorkspace(fixture.owner);
    input = getValidInput(operation, fixture);
  });

  it('answers a request without a token', async () => {
    const response = await sendOperation(supertest(server.url), operation, input);

    expect(getOutcome(response)).toBe(isPublic ? 200 : 'unauthorized');
  });

  it('answers a revoked device', async () => {
    expect(getOutcome(await sendOperation(revokedDevice.api, operation, input))).toBe(
      isPublic ? 200 : 'device_revoked',
    );
  });

  it(`answers the owner of another workspace with ${outsiderOutcome}, and exposes nothing`, async () => {
    const outsider = await createOwner(server, { name: 'Other' });
    const rowBefore = await getWorkspaceRow();

    const response = await sendOperation(outsider.api, operation, input);

    expect(getOutcome(response)).toBe(outsiderOutcome);
    expect(response.text).not.toMatch(/Frost Service|Nina Orlova|Leaks|missing\.jpg/);
    expect(await getWorkspaceRow()).toEqual(rowBefore);
  });

  it(`answers a member with ${memberOutcome}`, async () => {
    const member = await createMember(server, fixture.owner);

    expect(getOutcome(await sendOperation(member.api, operation, input))).toBe(memberOutcome);
  });

  // Last, because a removal replaces the invite code that `input` holds.
  it(`answers a removed member with ${removedOutcome}`, async () => {
    const member = await createMember(server, fixture.owner);
    await removeMember(fixture.owner, member).expect(204);

    expect(getOutcome(await sendOperation(member.api, operation, input))).toBe(removedOutcome);
  });
});

describe("another workspace's ids inside a request for one's own", () => {
  let outsider;

  beforeEach(async () => {
    outsider = await createOwner(server);
  });

  it('cannot be edited or deleted', async () => {
    const changes = [
      buildEdit(fixture.order, { notes: 'Edited' }),
      buildDelete(fixture.order, createInstant('10:00')),
    ];

    expect(await pushChanges(outsider, changes)).toEqual(['record_not_found', 'record_not_found']);
  });

  it('cannot be a parent', async () => {
    expect(await pushChanges(outsider, [buildPayment(fixture.order)])).toEqual([
      'parent_not_found',
    ]);
  });

  it('name a separate record', async () => {
    await applyChanges(outsider, [
      { ...fixture.client, payload: { name: 'Other', phone: '1234567' } },
    ]);

    expect((await getRecord(outsider, fixture.client)).name).toBe('Other');
    expect((await getRecord(fixture.owner, fixture.client)).name).toBe('Nina Orlova');
  });

  it('give no access to a file through its key', async () => {
    const certificate = buildCertificate(await createOrder(outsider), 'a.pdf');
    await applyChanges(outsider, [certificate]);

    expect(getOutcome(await downloadFile(outsider, certificate))).toBe('file_not_found');
  });

  it('give no access through a cursor', async () => {
    const { cursor } = await pullPage(fixture.owner);

    expect(getOutcome(await requestPull(outsider, cursor))).toBe('workspace_mismatch');
  });
});
