import { fireEvent, screen } from '@testing-library/react-native';

import { changeOrderStatus } from '../../src/database/repositories/orders';
import { createTestClient, createTestOrder } from '../support/factories';
import { pressButton } from '../support/interactions';
import { createTestDevice, renderApp, type TestDevice } from '../support/renderApp';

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
