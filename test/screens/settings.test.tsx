import { screen, waitFor } from '@testing-library/react-native';

import { createFakeServer } from '../../dev/fakeServer/fakeServer';
import { feedbackDraft } from '../../src/database/repositories/feedbackDraft';
import { getPreferences } from '../../src/database/repositories/preferences';
import type { Workspace } from '../../src/services/api/types';
import { fillField, pressButton, selectOption } from '../support/interactions';
import { createTestDevice, renderApp, setOnline, type TestDevice } from '../support/renderApp';

const COLLEAGUE_ID = 'colleague-id';

function createDevice(role: 'owner' | 'member', workspaceFields: Partial<Workspace> = {}) {
  const server = createFakeServer(workspaceFields);
  server.workspace.ownerId = role === 'owner' ? server.userId : COLLEAGUE_ID;
  server.workspace.members = [
    { userId: server.userId, displayName: 'Sergey Petrov', role },
    {
      userId: COLLEAGUE_ID,
      displayName: 'Denis Lapin',
      role: role === 'owner' ? 'member' : 'owner',
    },
  ];
  server.setHandler('POST /workspaces/current/invite-code', () =>
    Object.assign(server.workspace, { inviteCode: 'NEW234' }),
  );
  return createTestDevice({ server });
}

async function waitForRequestBody({ server }: TestDevice, route: string) {
  await waitFor(() => expect(server.requests.map((request) => request.route)).toContain(route));
  return server.requests.find((request) => request.route === route)?.body;
}

describe('Settings', () => {
  it('sends a new profile name', async () => {
    const device = await createDevice('member');
    await renderApp(device, 'Settings');

    await pressButton(/Sergey Petrov/);
    await fillField('Your name', ' Sergey P. ');
    await pressButton('Save');

    expect(await waitForRequestBody(device, 'PATCH /account')).toEqual({
      displayName: 'Sergey P.',
    });
  });

  it('switches the language at once', async () => {
    await renderApp(await createDevice('owner'), 'Settings');

    await pressButton(/Language/);
    await selectOption('Русский');

    expect(await screen.findByText('Настройки')).toBeOnTheScreen();
  });

  it('stores the maps app', async () => {
    const device = await createDevice('owner');
    await renderApp(device, 'Settings');

    await pressButton(/Maps app/);
    await selectOption('2GIS');

    await waitFor(async () => expect((await getPreferences(device.database)).mapsApp).toBe('2gis'));
  });
});

describe('workspace settings', () => {
  it('sends only the changed settings', async () => {
    const device = await createDevice('owner');
    await renderApp(device, 'WorkspaceSettings');

    await selectOption('3 mo');
    await pressButton('Save');

    expect(await waitForRequestBody(device, 'PATCH /workspaces/current')).toEqual({
      defaultWarrantyMonths: 3,
    });
  });

  it('shows an example before the currency changes', async () => {
    const device = await createDevice('owner');
    await renderApp(device, 'WorkspaceSettings');

    await pressButton(/^Currency/);
    await selectOption(/USD/);
    await pressButton('Save');

    expect(await screen.findByText(/1,500\s₽ becomes \$1,500/)).toBeOnTheScreen();
    expect(device.server.workspace.currency).toBe('RUB');
  });

  it('keeps the typed name after the server fails', async () => {
    const device = await createDevice('owner');
    await renderApp(device, 'WorkspaceSettings');
    device.server.setFailure('timeout');

    await fillField('Workspace name', 'South Service');
    await pressButton('Save');

    await screen.findByText('The server took too long to answer. Try again.');
    expect(screen.getByDisplayValue('South Service')).toBeOnTheScreen();
  });

  it('explains offline why Save is disabled', async () => {
    const device = await createDevice('owner');
    await renderApp(device, 'WorkspaceSettings');

    await setOnline(device, false);

    expect(await screen.findByText('Connect to the internet to change this.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('previews the certificate header as it is typed', async () => {
    await renderApp(await createDevice('owner'), 'CertificateHeader');

    await fillField('Header text', 'Open on Sundays');

    expect(await screen.findByText('Open on Sundays')).toBeOnTheScreen();
  });

  it('clears the certificate header', async () => {
    const device = await createDevice('owner', { certificateHeader: 'Open on Sundays' });
    await renderApp(device, 'CertificateHeader');

    await fillField('Header text', ' ');
    await pressButton('Save');

    expect(await waitForRequestBody(device, 'PATCH /workspaces/current')).toEqual({
      certificateHeader: '',
    });
  });

  it.each(['WorkspaceSettings', 'CertificateHeader', 'Members'] as const)(
    'gives a member no control but Back on %s',
    async (route) => {
      await renderApp(await createDevice('member'), route);

      await screen.findByText(/^Only the owner/);

      expect(screen.getByRole('button')).toHaveAccessibleName('Back');
    },
  );
});

describe('Members', () => {
  it('shares the invite code', async () => {
    const device = await createDevice('owner');
    await renderApp(device, 'Members');

    await pressButton('Share code');

    expect(device.services.sharing.shareText).toHaveBeenCalledWith(
      expect.stringContaining('K7M2QX'),
    );
  });

  it('replaces a valid invite code after a confirmation', async () => {
    await renderApp(await createDevice('owner'), 'Members');

    await pressButton('New code');
    await pressButton('Replace code');

    expect(await screen.findByText('NEW234')).toBeOnTheScreen();
  });

  it('does not offer to share an expired code', async () => {
    const device = await createDevice('owner', { inviteCodeExpiresAt: '2020-01-01T00:00:00.000Z' });
    await renderApp(device, 'Members');

    await screen.findByText('This code has expired');

    expect(screen.queryByRole('button', { name: 'Share code' })).toBeNull();
  });

  it('removes a member', async () => {
    const device = await createDevice('owner');
    device.server.setHandler(`DELETE /workspaces/current/members/${COLLEAGUE_ID}`, () => {
      device.server.workspace.members.pop();
    });
    await renderApp(device, 'Members');

    await pressButton(/Denis Lapin/);
    await pressButton('Remove from workspace');
    await pressButton('Remove');

    expect(await screen.findByText('1 member')).toBeOnTheScreen();
  });

  it('transfers ownership', async () => {
    const device = await createDevice('owner');
    await renderApp(device, 'Members');

    await pressButton(/Denis Lapin/);
    await pressButton('Transfer ownership');
    await pressButton('Transfer');

    expect(await waitForRequestBody(device, 'POST /workspaces/current/owner')).toEqual({
      userId: COLLEAGUE_ID,
    });
  });

  it('completes the review after a restore', async () => {
    const device = await createDevice('owner', { needsReview: true });
    await renderApp(device, 'Members');

    await pressButton('All correct');

    expect(await waitForRequestBody(device, 'PATCH /workspaces/current')).toEqual({
      needsReview: false,
    });
  });
});

describe('Help', () => {
  it('opens the answer to a question', async () => {
    await renderApp(await createDevice('owner'), 'Help');

    await pressButton('What is order T-7K2Q?');

    expect(screen.getByText(/^A temporary order number/)).toBeOnTheScreen();
  });

  it('sends feedback with the app version', async () => {
    const device = await createDevice('owner');
    await renderApp(device, 'Help');

    await fillField('Your message', 'Add barcodes');
    await pressButton('Send feedback');

    expect(await waitForRequestBody(device, 'POST /feedback')).toEqual({
      text: 'Add barcodes',
      appVersion: '1.0.0',
    });
  });

  it('clears the draft once it is sent', async () => {
    const device = await createDevice('owner');
    device.server.setHandler('POST /feedback', () => undefined);
    await feedbackDraft.write(device.database, 'Add barcodes');
    await renderApp(device, 'Help');

    await pressButton('Send feedback');

    await waitFor(async () => expect(await feedbackDraft.read(device.database)).toBe(''));
  });

  it('keeps the text through a failure and a restart', async () => {
    const device = await createDevice('owner');
    device.server.setFailure('network_error');
    await renderApp(device, 'Help');
    await fillField('Your message', 'Add barcodes');
    await pressButton('Send feedback');
    await screen.findByText('No connection to the server. Check the internet and try again.');

    screen.unmount();
    await renderApp(device, 'Help');

    expect(await screen.findByDisplayValue('Add barcodes')).toBeOnTheScreen();
  });
});
