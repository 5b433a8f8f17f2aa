import { screen, waitFor } from '@testing-library/react-native';

import { getRecord } from '../../src/database/recordStorage';
import { deleteRecord, updateRecord } from '../../src/database/recordWrites';
import { listStoredRecords } from '../../src/database/repositories/importedRecords';
import { markOrderDone } from '../../src/database/repositories/orderCompletion';
import {
  addTestLineItem,
  createTestAppliance,
  createTestClient,
  createTestOrder,
} from '../support/factories';
import { fillField, pressButton, selectOption } from '../support/interactions';
import { createTestDevice, renderApp, type TestDevice } from '../support/renderApp';

let device: TestDevice;
let clientId: string;

beforeEach(async () => {
  device = await createTestDevice();
  ({ id: clientId } = await createTestClient(device.database));
});

describe('the client editor', () => {
  it('suggests the client who already has the typed phone', async () => {
    await renderApp(device, 'ClientEditor');

    await fillField('Phone', '8 (900) 123-45-67');

    expect(await screen.findByText('Anna Ivanova already has this number')).toBeOnTheScreen();
  });

  it('keeps a field that a pull changed while the editor was open', async () => {
    await renderApp(device, 'ClientEditor', { clientId });
    await fillField('Notes', 'Has a dog');
    await updateRecord(device.database, 'clients', clientId, { address: 'Sadovaya St 7' });

    await pressButton('Save');
    await screen.findByText('Client saved');

    expect(await getRecord(device.database, 'clients', clientId)).toMatchObject({
      address: 'Sadovaya St 7',
      notes: 'Has a dog',
    });
  });

  it('keeps the typed text when a pull deletes the client', async () => {
    await renderApp(device, 'ClientEditor', { clientId });
    await fillField('Notes', 'Has a dog');

    await deleteRecord(device.database, 'clients', clientId);

    await screen.findByText('This client has been deleted');
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Has a dog');
  });

  it('keeps a second phone that the picked contact lacks', async () => {
    device.services.contacts.pickContact.mockResolvedValue({
      status: 'picked',
      value: { id: '1', name: 'Vera', phones: ['9005550141'], address: null },
    });
    await renderApp(device, 'ClientEditor');
    await fillField('Second phone', '9005550199');

    await pressButton('From contacts');

    await screen.findByDisplayValue('Vera');
    expect(screen.getByLabelText('Second phone')).toHaveDisplayValue('9005550199');
  });

  it('fills in the number chosen from a contact', async () => {
    device.services.contacts.pickContact.mockResolvedValue({
      status: 'picked',
      value: { id: '1', name: 'Vera', phones: ['9005550141', '9005550142'], address: null },
    });
    await renderApp(device, 'ClientEditor');

    await pressButton('From contacts');
    await pressButton('9005550142');

    await waitFor(() => expect(screen.getByLabelText('Phone')).toHaveDisplayValue('9005550142'));
  });
});

describe('the client card', () => {
  it('marks an appliance that is under warranty', async () => {
    const appliance = await createTestAppliance(device.database, { clientId, serial: 'SN-1' });
    const order = await createTestOrder(device.database, { clientId, applianceId: appliance.id });
    await addTestLineItem(device.database, { orderId: order.id });
    await markOrderDone(device.database, order.id, 6);

    await renderApp(device, 'ClientCard', { clientId });

    expect(await screen.findByRole('button', { name: /SN-1/ })).toHaveTextContent(/Warranty/);
  });

  it('adds an appliance', async () => {
    await renderApp(device, 'ClientCard', { clientId });

    await pressButton('Add');
    await selectOption('Oven');
    await fillField('Brand', 'Gorenje');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /Gorenje/ })).toHaveTextContent(/Oven/);
  });

  it('restores a deleted client with Undo', async () => {
    await renderApp(device, 'Tabs', { screen: 'Clients' });
    await pressButton(/Anna Ivanova/);
    await pressButton('More actions');
    await pressButton(/Delete client/);
    await screen.findByText('No clients yet');

    await pressButton('Undo');

    expect(await screen.findByRole('button', { name: /Anna Ivanova/ })).toBeOnTheScreen();
  });

  it('restores a deleted client who is opened from an old order', async () => {
    const { id: orderId } = await createTestOrder(device.database, { clientId });
    await deleteRecord(device.database, 'clients', clientId);
    await renderApp(device, 'OrderCard', { orderId });
    await pressButton(/Anna Ivanova/);

    await pressButton('Restore client');

    await waitFor(async () =>
      expect((await getRecord(device.database, 'clients', clientId)).deleted).toBe(false),
    );
  });

  it('offers no new appliance for a deleted client', async () => {
    await deleteRecord(device.database, 'clients', clientId);

    await renderApp(device, 'ClientCard', { clientId });

    await screen.findByText('Appliances');
    expect(screen.queryByRole('button', { name: 'Add' })).toBeNull();
  });

  it('says so when a pull deletes the client', async () => {
    await renderApp(device, 'ClientCard', { clientId });
    await screen.findByText('No orders yet');

    await deleteRecord(device.database, 'clients', clientId);

    expect(await screen.findByText('This client has been deleted')).toBeOnTheScreen();
  });
});

describe('the contact import', () => {
  it('selects only the contacts that have a number and are not clients yet', async () => {
    device.services.contacts.listContacts.mockResolvedValue([
      { id: '1', name: 'Anya washer', phones: ['8 900 123-45-67'], address: null },
      { id: '2', name: 'Vera', phones: ['9005550142'], address: null },
      { id: '3', name: 'Voicemail', phones: ['600'], address: null },
    ]);
    await renderApp(device, 'ContactImport');

    await pressButton('Select all');
    await pressButton('Add 1 client');
    await screen.findByText('Clients added: 1');

    expect(await listStoredRecords(device.database, 'clients')).toMatchObject([
      { name: 'Anna Ivanova' },
      { name: 'Vera', phone: '+79005550142' },
    ]);
  });

  it('opens the system settings when the permission is denied', async () => {
    device.services.contacts.listContacts.mockResolvedValue(null);
    await renderApp(device, 'ContactImport');

    await pressButton('Open settings');

    await waitFor(() => expect(device.services.links.openAppSettings).toHaveBeenCalled());
  });
});
