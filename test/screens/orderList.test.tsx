import { fireEvent, screen } from '@testing-library/react-native';

import { changeOrderStatus } from '../../src/database/repositories/orders';
import { createTestClient, createTestOrder } from '../support/factories';
import { pressButton } from '../support/interactions';
import { createTestDevice, renderApp, type TestDevice } from '../support/renderApp';
import { trackControlRenders } from '../support/renderTracking';

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
});

describe('Orders', () => {
  beforeEach(async () => {
    const client = await createTestClient(device.database, { name: 'Oleg Smirnov' });
    const order = await createTestOrder(device.database, { clientId: client.id });
    await changeOrderStatus(device.database, order.id, 'cancelled');
    await renderApp(device, 'Tabs', { screen: 'Orders' });
  });

  it('searches past orders too', async () => {
    fireEvent.changeText(await screen.findByRole('searchbox'), 'smirnov');

    expect(await screen.findByText('Oleg Smirnov')).toBeOnTheScreen();
  });

  it('leads from an empty filter to all orders', async () => {
    await pressButton('Show all orders');

    expect(await screen.findByText('Oleg Smirnov')).toBeOnTheScreen();
  });
});

describe('rendering of Orders', () => {
  let orderId: string;

  beforeEach(async () => {
    const client = await createTestClient(device.database, { name: 'Oleg Smirnov' });
    orderId = (await createTestOrder(device.database, { clientId: client.id })).id;
    await renderApp(device, 'Tabs', { screen: 'Orders' });
    await screen.findByText(/^#1 · /);
  });

  it('renders only the search box for a key', () => {
    const listRenderedControls = trackControlRenders();

    fireEvent.changeText(screen.getByRole('searchbox'), 's');

    expect(listRenderedControls()).toEqual(['Name, phone or address']);
  });

  it('renders the row of a changed order', async () => {
    const listRenderedControls = trackControlRenders();

    await changeOrderStatus(device.database, orderId, 'in_progress');
    await screen.findByRole('button', { name: 'In progress' });

    expect(listRenderedControls()).toContain('Oleg Smirnov');
  });

  it('does not render a row when another order is added', async () => {
    const listRenderedControls = trackControlRenders();

    await createTestOrder(device.database);
    await screen.findByText(/^#2 · /);

    expect(listRenderedControls()).not.toContain('Oleg Smirnov');
  });
});
