import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeServer, createFakeSession } from '../../dev/fakeServer/fakeServer';
import { findRecord } from '../../src/database/recordStorage';
import { ApiError, type ApiErrorCode } from '../../src/services/api/apiError';
import { createTestClient, createTestOrder } from '../support/factories';
import { createFakeServices } from '../support/fakeServices';
import { fillField, press } from '../support/interactions';
import { createTestDevice, renderApp, setOnline, type TestDevice } from '../support/renderApp';
import { signInTestDevice } from '../support/signInTestDevice';

const expectText = async (text: string | RegExp) =>
  expect(await screen.findByText(text)).toBeOnTheScreen();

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

    await expectText('No visits planned');
  });

  it('starts on Retry after the database failed to open', async () => {
    const device = await createTestDevice({ isSignedIn: false });
    // React prints each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    device.services.openSqliteConnection.mockRejectedValueOnce(new Error('The disk is full'));
    await renderApp(device);

    await press('Retry');

    await expectText('Sign in');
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

    await expectText('Connect to the internet to sign in');
  });

  it.each([
    ['network_error', 'Connect to the internet to sign in'],
    ['rate_limited', 'Too many tries. Wait a while and try again.'],
  ] as const)('stays on the screen and explains %s', async (code, message) => {
    const device = await createTestDevice({ isSignedIn: false });
    device.server.setFailure(code);
    await renderApp(device);

    await press('Sign in');

    await expectText(message);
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
    await press('Create workspace');
  }

  async function submitEmailAndCode() {
    await submitEmail();
    await fillField('Code from the e-mail', '123 456');
    await press('Confirm');
  }

  it('creates a workspace in roubles once going without an e-mail is confirmed', async () => {
    await press('Create workspace');
    await press('Continue without it');

    await expectText('No visits planned');
    expect(listRequestBodies(device, 'POST /workspaces')).toEqual([
      { name: 'Sever Service', displayName: 'Sergey', currency: 'RUB' },
    ]);
  });

  it('says that e-mail is not set up on the server', async () => {
    refuseRoute(device, 'POST /account/email/code', 'mail_not_configured');
    await submitEmail();

    await expectText('E-mail is not set up on this server');
  });

  it('creates nothing after a wrong e-mail code', async () => {
    refuseRoute(device, 'POST /account/email/confirm', 'invalid_email_code');
    await submitEmailAndCode();

    await expectText('This code is wrong or has expired. Check it or send a new one.');
    expect(listRequestBodies(device, 'POST /workspaces')).toEqual([]);
  });

  it('opens the account that already has the e-mail', async () => {
    refuseRoute(device, 'POST /account/email/confirm', 'email_in_use');
    device.server.setHandler('POST /account/recover', () =>
      createFakeSession({ ...device.server, isMember: true }),
    );
    await submitEmailAndCode();

    await press('Open my account');

    await expectText('No visits planned');
    expect(listRequestBodies(device, 'POST /account/recover')).toEqual([
      { email: 'sergey@example.com', code: '123456' },
    ]);
  });

  it('shows a refused invite code under its field', async () => {
    refuseRoute(device, 'POST /workspaces/join', 'invalid_invite_code');
    fireEvent.press(screen.getByRole('radio', { name: 'Join with code' }));
    await fillField('Invite code', 'k7m 2qx');

    await press('Join workspace');

    await expectText('This code is wrong or has expired. Ask the owner for a new one.');
  });
});

describe('account settings', () => {
  it('says how many changes signing out would lose', async () => {
    const device = await createTestDevice();
    await renderApp(device, 'Settings');
    await setOnline(device, false);
    await createTestOrder(device.database);

    await press('Sign out');

    await expectText('2 changes have not synced');
  });

  it('shares the unsynced changes again when the share promise never settles', async () => {
    const device = await createTestDevice();
    const { shareText } = device.services.sharing;
    shareText.mockReturnValue(new Promise(() => {}));
    await renderApp(device, 'Settings');
    await setOnline(device, false);
    await createTestOrder(device.database);
    await press('Sign out');
    await press('Share as text');
    await waitFor(() => expect(shareText).toHaveBeenCalled());

    await press('Share as text');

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

    await press('Leave workspace');

    await expectText('Choose a new owner first');
  });

  it('returns to Sign-in after the last member deletes the account', async () => {
    const device = await createTestDevice();
    device.server.setHandler('DELETE /account', () => undefined);
    await renderApp(device, 'Settings');

    await press('Delete account');
    await press('Delete everything');

    await expectText('Sign in');
  });

  it('opens the recovery e-mail screen from the offer on Today', async () => {
    const device = await createTestDevice();
    await createTestOrder(device.database);
    await renderApp(device);

    await press('Add recovery e-mail');

    await expectText('Only this phone can open your account');
  });

  it('lists the phones on Retry after a failed request', async () => {
    const device = await createTestDevice();
    refuseRoute(device, 'GET /account', 'internal_error');
    await renderApp(device, 'Devices');
    await expectText('The server has a problem. Try again in a minute.');
    const times = { createdAt: '2027-01-05T09:00:00.000Z', lastSeenAt: '2027-01-06T09:00:00.000Z' };
    device.server.setHandler('GET /account', () => ({
      devices: [{ ...times, id: 'old', name: 'iPhone 12', isCurrent: false }],
    }));

    await press('Retry');

    await expectText('iPhone 12');
  });

  it('leads the owner to the members after a restore', async () => {
    const device = await createTestDevice({ server: createFakeServer({ needsReview: true }) });
    await renderApp(device);

    await press(/The server was restored/);

    await expectText('1 member');
  });
});
