import { beforeEach, describe, expect, it } from 'vitest';
import {
  applyChanges,
  buildPayment,
  createOrder,
  getRecord,
  pullPage,
  requestPull,
} from './support/changes.js';
import {
  createMember,
  createOwner,
  getOutcome,
  getWorkspace,
  removeMember,
  requestJoin,
  signIn,
} from './support/devices.js';
import { advanceClock, runSql, useTestServer } from './support/testServer.js';

const server = useTestServer();
let owner;

beforeEach(async () => {
  owner = await createOwner(server, { currency: 'KZT' });
});

describe('workspace', () => {
  it('has its creator as the owner', () => {
    expect(owner.workspace).toMatchObject({
      ownerId: owner.userId,
      members: [{ userId: owner.userId, displayName: 'Oleg', role: 'owner' }],
    });
  });

  it('takes its country from the currency', () => {
    expect(owner.workspace.country).toBe('KZ');
  });

  it('cannot be created by a user who has one', async () => {
    const response = await owner.api
      .post('/workspaces')
      .send({ name: 'Second', displayName: 'Oleg' });

    expect(getOutcome(response)).toBe('already_in_workspace');
  });

  it('changes only the settings that a patch names', async () => {
    const { body } = await owner.api
      .patch('/workspaces/current')
      .send({ currency: 'EUR', ownerId: 'x' });

    expect(body).toEqual({ ...owner.workspace, currency: 'EUR' });
  });

  it.each([
    { name: '  ' },
    { currency: 'JPY' },
    { country: 'Russia' },
    { defaultWarrantyMonths: 121 },
  ])('refuses the patch %o', async (patch) => {
    expect(getOutcome(await owner.api.patch('/workspaces/current').send(patch))).toBe(
      'validation_failed',
    );
  });
});

describe('invite code', () => {
  it('has 6 characters and no look-alikes', () => {
    expect(owner.workspace.inviteCode).toMatch(/^[2-9A-HJKMNP-Z]{6}$/);
  });

  it.each([
    ['AB2CE3', ' ab2 ce3 '],
    ['AB2CE4', 'AB2-CE4'],
    ['AB2CE5', 'ав2се5'],
  ])('%s is accepted as "%s"', async (code, typedCode) => {
    await runSql(server, 'update invite_codes set code = $1 where workspace_id = $2', [
      code,
      owner.workspace.id,
    ]);

    const { body } = await requestJoin(await signIn(server), typedCode);

    expect(body.id).toBe(owner.workspace.id);
  });

  it.each([
    [71, 200],
    [72, 'invalid_invite_code'],
  ])('after %i hours gives %s', async (hours, expected) => {
    advanceClock({ hours });

    expect(getOutcome(await requestJoin(await signIn(server), owner.workspace.inviteCode))).toBe(
      expected,
    );
  });

  it('stops working when it is renewed', async () => {
    await owner.api.post('/workspaces/current/invite-code').expect(200);

    expect(getOutcome(await requestJoin(await signIn(server), owner.workspace.inviteCode))).toBe(
      'invalid_invite_code',
    );
  });

  it('can be renewed after it has expired', async () => {
    advanceClock({ hours: 100 });

    const { body } = await owner.api.post('/workspaces/current/invite-code');

    expect(getOutcome(await requestJoin(await signIn(server), body.inviteCode))).toBe(200);
  });

  it('cannot be used by a member of another workspace', async () => {
    expect(
      getOutcome(await requestJoin(await createOwner(server), owner.workspace.inviteCode)),
    ).toBe('already_in_workspace');
  });
});

describe('members', () => {
  let member;

  beforeEach(async () => {
    member = await createMember(server, owner);
  });

  it("delivers a new certificate header with a member's next pull", async () => {
    const { cursor } = await pullPage(member);

    await owner.api.patch('/workspaces/current').send({ certificateHeader: 'Frost Service Ltd' });

    expect((await pullPage(member, cursor)).workspace.certificateHeader).toBe('Frost Service Ltd');
  });

  it("delivers a member's new name with the owner's next pull", async () => {
    const { cursor } = await pullPage(owner);

    await member.api.patch('/account').send({ displayName: 'Marat S.' });

    expect((await pullPage(owner, cursor)).workspace.members).toMatchObject([
      { displayName: 'Oleg' },
      { displayName: 'Marat S.' },
    ]);
  });

  it('replaces the invite code when a member is removed', async () => {
    await removeMember(owner, member).expect(204);

    expect(getOutcome(await requestJoin(member, owner.workspace.inviteCode))).toBe(
      'invalid_invite_code',
    );
  });

  it("unassigns a removed member's open orders only", async () => {
    const openOrder = await createOrder(owner, { assignedTo: member.userId, status: 'scheduled' });
    await createOrder(owner, { assignedTo: member.userId, status: 'done' });
    await createOrder(owner, { assignedTo: owner.userId, status: 'scheduled' });
    const { cursor } = await pullPage(owner);

    await removeMember(owner, member).expect(204);

    expect((await pullPage(owner, cursor)).records.orders).toMatchObject([
      { id: openOrder.recordId, assignedTo: null },
    ]);
  });

  it('keeps, unassigned, an order that was assigned offline to a since-removed member', async () => {
    await removeMember(owner, member).expect(204);

    const order = await createOrder(owner, { assignedTo: member.userId });

    expect(await getRecord(owner, order)).toMatchObject({ fault: 'Leaks', assignedTo: null });
  });

  it('keeps a payment that a since-removed member received', async () => {
    const payment = buildPayment(await createOrder(owner), { receivedBy: member.userId });
    await removeMember(owner, member).expect(204);

    await applyChanges(owner, [payment]);

    expect((await getRecord(owner, payment)).receivedBy).toBe(member.userId);
  });

  it('names the former workspace when a removed member signs in', async () => {
    await removeMember(owner, member).expect(204);

    expect(await signIn(server, member.deviceKey)).toMatchObject({
      workspace: null,
      formerWorkspaceIds: [owner.workspace.id],
    });
  });

  it('reports the removal to a device whose user has a new workspace by now', async () => {
    const { cursor } = await pullPage(member);
    await removeMember(owner, member).expect(204);
    await member.api.post('/workspaces').send({ name: 'Own', displayName: 'Marat' }).expect(200);

    expect(getOutcome(await requestPull(member, cursor))).toBe('member_removed');
  });

  it('forgets the removal when the member joins again', async () => {
    await removeMember(owner, member).expect(204);

    await requestJoin(member, (await getWorkspace(owner)).inviteCode).expect(200);

    expect((await signIn(server, member.deviceKey)).formerWorkspaceIds).toEqual([]);
  });

  it('lets a member leave', async () => {
    await removeMember(member, member).expect(204);

    expect((await getWorkspace(owner)).members).toMatchObject([{ userId: owner.userId }]);
  });

  it('does not let the owner leave while others remain', async () => {
    expect(getOutcome(await removeMember(owner, owner))).toBe('ownership_transfer_required');
  });

  it('deletes the workspace when its last member leaves', async () => {
    await removeMember(owner, member).expect(204);

    await removeMember(owner, owner).expect(204);

    expect(
      await runSql(server, 'select id from workspaces where id = $1', [owner.workspace.id]),
    ).toEqual([]);
  });

  it('transfers the ownership', async () => {
    const { body } = await owner.api
      .post('/workspaces/current/owner')
      .send({ userId: member.userId });

    expect(body).toMatchObject({
      ownerId: member.userId,
      members: [{ role: 'member' }, { role: 'owner' }],
    });
  });
});
