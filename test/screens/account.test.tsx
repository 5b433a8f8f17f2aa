import { screen, waitFor } from '@testing-library/react-native';

import { createFakeServer, createFakeSession } from '../../dev/fakeServer/fakeServer';
import { findRecord } from '../../src/database/recordStorage';
import { ApiError, type ApiErrorCode } from '../../src/services/api/apiError';
import { createTestClient, createTestOrder } from '../support/factories';
import { createFakeServices } from '../support/fakeServices';
import { fillField, pressButton, selectOption } from '../support/interactions';
import { createTestDevice, renderApp, setOnline, type TestDevice } from '../support/renderApp';
import { signInTestDevice } from '../support/signInTestDevice';

function refuseRoute({ server }: TestDevice, route: string, code: ApiErrorCode) {
  server.setHandler(route, () => Promise.reject(new ApiError(code, 'Refused by the test')));
}

function listRequestBodies({ server }: TestDevice, route: string) {
  return server.requests.filter((request) => request.route === route).map(({ body }) => body);
}

describe('start-up', () => {
  it('shows Today while the server does not answer', async () => {
    const device = await createTestDevice();
    device.server.setHandler('GET /sync/pull', () => new Promise(() => {}));
    await renderApp(device);

    expect(await screen.findByText('No visits planned')).toBeOnTheScreen();
  });

  it('starts on Retry after the database failed to open', async () => {
    const device = await createTestDevice({ isSignedIn: false });
    // React prints each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    device.services.openSqliteConnection.mockRejectedValueOnce(new Error('The disk is full'));
    await renderApp(device);

    await pressButton('Retry');

    expect(await screen.findByText('Sign in')).toBeOnTheScreen();
  });

  it('pulls everything when a token is stored and the database is empty', async () => {
    const server = createFakeServer();
    const services = createFakeServices(server.httpConfig);
    const runtime = await signInTestDevice(services);
    const client = await createTestClient(runtime.database, { name: 'Anna Ivanova' });
    await runtime.syncEngine.syncAll();
    const device = await createTestDevice({ isSignedIn: false, server });
    device.services.secureStorage = services.secureStorage;

    await renderApp(device, 'Tabs');

    expect(await findRecord(device.database, 'clients', client.id)).toMatchObject({
      name: 'Anna Ivanova',
    });
  });
});

describe('Sign-in', () => {
  it('asks for the internet while offline', async () => {
    const device = await createTestDevice({ isSignedIn: false });
    device.services.network.setOnline(false);
    await renderApp(device);

    expect(await screen.findByText('Connect to the internet to sign in')).toBeOnTheScreen();
  });

  it.each([
    ['network_error', 'Connect to the internet to sign in'],
    ['rate_limited', 'Too many tries. Wait a while and try again.'],
  ] as const)('stays on the screen and explains %s', async (code, message) => {
    const device = await createTestDevice({ isSignedIn: false });
    device.server.setFailure(code);
    await renderApp(device);

    await pressButton('Sign in');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });
});

describe('Workspace setup', () => {
  let device: TestDevice;

  beforeEach(async () => {
    const server = createFakeServer();
    server.isMember = false;
    server.setHandler('POST /account/email/code', () => undefined);
    device = await createTestDevice({ server });
    await renderApp(device);
    await fillField('Workspace name', 'Sever Service');
    await fillField('Your name', 'Sergey');
  });

  async function submitEmail() {
    await fillField('Recovery e-mail', ' Sergey@Example.com ');
    await pressButton('Create workspace');
  }

  async function submitEmailAndCode() {
    await submitEmail();
    await fillField('Code from the e-mail', '123 456');
    await pressButton('Confirm');
  }

  it('creates a workspace in roubles once going without an e-mail is confirmed', async () => {
    await pressButton('Create workspace');
    await pressButton('Continue without it');

    expect(await screen.findByText('No visits planned')).toBeOnTheScreen();
    expect(listRequestBodies(device, 'POST /workspaces')).toEqual([
      { name: 'Sever Service', displayName: 'Sergey', currency: 'RUB' },
    ]);
  });

  it('says that e-mail is not set up on the server', async () => {
    refuseRoute(device, 'POST /account/email/code', 'mail_not_configured');
    await submitEmail();

    expect(await screen.findByText('E-mail is not set up on this server')).toBeOnTheScreen();
  });

  it('creates nothing after a wrong e-mail code', async () => {
    refuseRoute(device, 'POST /account/email/confirm', 'invalid_email_code');
    await submitEmailAndCode();

    expect(
      await screen.findByText('This code is wrong or has expired. Check it or send a new one.'),
    ).toBeOnTheScreen();
    expect(listRequestBodies(device, 'POST /workspaces')).toEqual([]);
  });

  it('opens the account that already has the e-mail', async () => {
    refuseRoute(device, 'POST /account/email/confirm', 'email_in_use');
    device.server.setHandler('POST /account/recover', () =>
      createFakeSession({ ...device.server, isMember: true }),
    );
    await submitEmailAndCode();

    await pressButton('Open my account');

    expect(await screen.findByText('No visits planned')).toBeOnTheScreen();
    expect(listRequestBodies(device, 'POST /account/recover')).toEqual([
      { email: 'sergey@example.com', code: '123456' },
    ]);
  });

  it('shows a refused invite code under its field', async () => {
    refuseRoute(device, 'POST /workspaces/join', 'invalid_invite_code');
    await selectOption('Join with code');
    await fillField('Invite code', 'k7m 2qx');

    await pressButton('Join workspace');

    expect(
      await screen.findByText('This code is wrong or has expired. Ask the owner for a new one.'),
    ).toBeOnTheScreen();
  });
});

describe('account settings', () => {
  it('says how many changes signing out would lose', async () => {
    const device = await createTestDevice();
    await renderApp(device, 'Settings');
    await setOnline(device, false);
    await createTestOrder(device.database);

    await pressButton('Sign out');

    expect(await screen.findByText('2 changes have not synced')).toBeOnTheScreen();
  });

  it('deletes the cached copies of shared files on signing out', async () => {
    const device = await createTestDevice();
    const { deleteCachedFiles } = device.services.files;
    await renderApp(device, 'Settings');
    await pressButton('Sign out');
    deleteCachedFiles.mockClear();

    await pressButton('Sign out and erase');

    await screen.findByRole('button', { name: 'Sign in' });
    expect(deleteCachedFiles).toHaveBeenCalled();
  });

  it('shares the unsynced changes again when the share promise never settles', async () => {
    const device = await createTestDevice();
    const { shareText } = device.services.sharing;
    shareText.mockReturnValue(new Promise(() => {}));
    await renderApp(device, 'Settings');
    await setOnline(device, false);
    await createTestOrder(device.database);
    await pressButton('Sign out');
    await pressButton('Share as text');
    await waitFor(() => expect(shareText).toHaveBeenCalled());

    await pressButton('Share as text');

    await waitFor(() => expect(shareText).toHaveBeenCalledTimes(2));
  });

  it('asks an owner with members for a new owner before leaving', async () => {
    const device = await createTestDevice();
    device.server.workspace.members.push({
      userId: 'colleague',
      displayName: 'Denis',
      role: 'member',
    });
    await renderApp(device, 'Settings');

    await pressButton('Leave workspace');

    expect(await screen.findByText('Choose a new owner first')).toBeOnTheScreen();
  });

  it('returns to Sign-in after the last member deletes the account', async () => {
    const device = await createTestDevice();
    device.server.setHandler('DELETE /account', () => undefined);
    await renderApp(device, 'Settings');

    await pressButton('Delete account');
    await pressButton('Delete everything');

    expect(await screen.findByText('Sign in')).toBeOnTheScreen();
  });

  it('opens the recovery e-mail screen from the offer on Today', async () => {
    const device = await createTestDevice();
    await createTestOrder(device.database);
    await renderApp(device);

    await pressButton('Add recovery e-mail');

    expect(await screen.findByText('Only this phone can open your account')).toBeOnTheScreen();
  });

  it('lists the phones on Retry after a failed request', async () => {
    const device = await createTestDevice();
    refuseRoute(device, 'GET /account', 'internal_error');
    await renderApp(device, 'Devices');
    expect(
      await screen.findByText('The server has a problem. Try again in a minute.'),
    ).toBeOnTheScreen();
    const times = { createdAt: '2027-01-05T09:00:00.000Z', lastSeenAt: '2027-01-06T09:00:00.000Z' };
    device.server.setHandler('GET /account', () => ({
      devices: [{ ...times, id: 'old', name: 'iPhone 12', isCurrent: false }],
    }));

    await pressButton('Retry');

    expect(await screen.findByText('iPhone 12')).toBeOnTheScreen();
  });

  it('leads the owner to the members after a restore', async () => {
    const device = await createTestDevice({ server: createFakeServer({ needsReview: true }) });
    await renderApp(device);

    await pressButton(/The server was restored/);

    expect(await screen.findByText('1 member')).toBeOnTheScreen();
  });
});
