import { screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createFakeSession } from '../../dev/fakeServer/fakeServer';
import { countFailedPush } from '../../src/database/repositories/pendingChanges';
import { ApiError } from '../../src/services/api/apiError';
import { addTestPayment, createTestClient } from '../support/factories';
import { pressButton } from '../support/interactions';
import { createTestDevice, renderApp, type TestDevice } from '../support/renderApp';

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
  await createTestClient(device.database, { name: 'Oleg Smirnov', phone: '+79005550101' });
});

it('rechecks a stale network state and syncs on a return to the foreground', async () => {
  device.services.network.setOnline(false);
  await renderApp(device);
  await screen.findByLabelText('Sync: 1 change waiting');

  device.services.network.checkIsOnline.mockResolvedValue(true);
  jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active'));

  expect(await screen.findByLabelText('Sync: up to date')).toBeOnTheScreen();
});

it('shows the banner at the fifth failed attempt, until Retry succeeds', async () => {
  for (let attempt = 1; attempt <= 4; attempt += 1) await countFailedPush(device.database);
  device.server.setFailure('internal_error');
  await renderApp(device);
  expect(await screen.findByText('Some changes did not sync')).toBeOnTheScreen();
  device.server.setFailure(null);

  await pressButton('Retry');

  await screen.findByLabelText('Sync: up to date');
  expect(screen.queryByText('Some changes did not sync')).toBeNull();
});

it("describes a waiting change in the user's words", async () => {
  device.services.network.setOnline(false);
  await addTestPayment(device.database, { amountMinor: 315_000, method: 'card' });

  await renderApp(device, 'Sync');

  expect(await screen.findByText(/^Payment · T-\w{4}$/)).toBeOnTheScreen();
  expect(await screen.findByText(/^Amount: 3,150\s₽\sPaid by: Card/)).toBeOnTheScreen();
});

it('discards a rejected change after showing its reason', async () => {
  device.server.shouldReject = () => true;
  await renderApp(device, 'Sync');
  expect(await screen.findByText('The server did not accept this change.')).toBeOnTheScreen();

  await pressButton('Discard');
  await pressButton('Discard change');

  expect(await screen.findByText('Nothing is waiting')).toBeOnTheScreen();
});

it('offers recovery when secure storage is empty', async () => {
  device.services.secureStorage.items.clear();
  device.server.setFailure('unauthorized');
  await renderApp(device);

  await pressButton(/This phone is not syncing/);

  expect(await screen.findByText('Use my recovery e-mail')).toBeOnTheScreen();
});

it('lets a removed member share the unsynced changes as text', async () => {
  const { server, services } = device;
  server.setHandler('POST /sync/push', () =>
    Promise.reject(new ApiError('member_removed', 'Removed')),
  );
  server.setHandler('POST /auth/session', () => ({
    ...createFakeSession(server),
    workspace: null,
    formerWorkspaceIds: [server.workspace.id],
  }));
  await renderApp(device);

  await pressButton('Share as text');

  await waitFor(() =>
    expect(services.sharing.shareText).toHaveBeenCalledWith(
      'Changes that did not reach Sever Service\n\nAdded: Client · Oleg Smirnov\nPhone: +79005550101',
    ),
  );
});

it('tells a revoked phone what happened', async () => {
  device.server.setFailure('device_revoked');

  await renderApp(device);

  expect(await screen.findByText('This phone was removed from the account')).toBeOnTheScreen();
});

it('pauses the first sync while the server cannot be reached', async () => {
  device = await createTestDevice({ isSignedIn: false });
  device.server.setHandler('GET /sync/pull', () =>
    Promise.reject(new ApiError('network_error', 'Refused by the test')),
  );
  await renderApp(device);

  await pressButton('Sign in');

  expect(await screen.findByText('Loading is paused')).toBeOnTheScreen();
});
