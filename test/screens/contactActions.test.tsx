import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { changeOrderStatus, updateOrder } from '../../src/database/repositories/orders';
import { updatePreferences } from '../../src/database/repositories/preferences';
import {
  addTestLineItem,
  addTestPayment,
  createTestClient,
  createTestOrder,
} from '../support/factories';
import { fillField, pressButton, selectOption } from '../support/interactions';
import { createTestDevice, renderApp } from '../support/renderApp';

async function createOrderOnDevice({ phone = '+79001234567', address = 'Lesnaya St 14' } = {}) {
  const device = await createTestDevice();
  const client = await createTestClient(device.database, { phone });
  const { id: orderId } = await createTestOrder(device.database, { clientId: client.id, address });
  return { ...device, orderId, openOrder: () => renderApp(device, 'OrderCard', { orderId }) };
}

function findMessageInput() {
  return screen.findByLabelText('Message text');
}

describe('Call and Route', () => {
  it("dials the client's number", async () => {
    const { services, openOrder } = await createOrderOnDevice();
    await openOrder();

    await pressButton('Call');

    expect(services.links.openUrl).toHaveBeenCalledWith('tel:+79001234567');
  });

  it('says so when no app takes the link', async () => {
    const { services, openOrder } = await createOrderOnDevice();
    services.links.openUrl.mockRejectedValue(new Error('No activity found'));
    await openOrder();

    await pressButton('Call');

    expect(await screen.findByText('Not available on this device')).toBeOnTheScreen();
  });

  it("routes in the platform's maps app by default", async () => {
    const { services, openOrder } = await createOrderOnDevice();
    await openOrder();

    await pressButton('Route');

    expect(services.links.openUrl).toHaveBeenCalledWith(
      Platform.select({
        ios: 'https://maps.apple.com/?daddr=Lesnaya%20St%2014',
        android: 'geo:0,0?q=Lesnaya%20St%2014',
      }),
    );
  });

  it('routes in the maps app chosen in Settings', async () => {
    const { services, database, openOrder } = await createOrderOnDevice();
    await updatePreferences(database, { mapsApp: '2gis' });
    await openOrder();

    await pressButton('Route');

    expect(services.links.openUrl).toHaveBeenCalledWith('https://2gis.ru/search/Lesnaya%20St%2014');
  });

  it('says that a route needs an address', async () => {
    const { openOrder } = await createOrderOnDevice({ address: '' });

    await openOrder();

    await pressButton('Route');

    expect(await screen.findByText(/^There is no address yet/)).toBeOnTheScreen();
  });
});

describe('Message', () => {
  it('confirms a later visit with its date, time and address', async () => {
    const { database, orderId, openOrder } = await createOrderOnDevice();
    await updateOrder(database, orderId, {
      visitStart: new Date(2099, 0, 26, 11, 30).toISOString(),
    });
    await openOrder();

    await pressButton('Message');

    expect(await findMessageInput()).toHaveDisplayValue(
      /^Hello, Anna Ivanova! .* booked for Monday, 26 January 2099 at 11:30\. Address: Lesnaya St 14\.$/,
    );
  });

  it('names the part that the order waits for', async () => {
    const { database, orderId, openOrder } = await createOrderOnDevice();
    await updateOrder(database, orderId, { neededPart: 'Flow heater' });
    await changeOrderStatus(database, orderId, 'waiting_parts');
    await openOrder();

    await pressButton('Message');

    expect(await findMessageInput()).toHaveDisplayValue(/has arrived: Flow heater\./);
  });

  it('reminds of the balance, not of the total', async () => {
    const { database, orderId, openOrder } = await createOrderOnDevice();
    await addTestLineItem(database, { orderId, unitPriceMinor: 315_000 });
    await addTestPayment(database, { orderId, amountMinor: 100_000 });
    await changeOrderStatus(database, orderId, 'done');
    await openOrder();

    await pressButton('Message');

    expect(await findMessageInput()).toHaveDisplayValue(/2,150\s₽ is still due/);
  });

  it('hands the edited text to the messenger', async () => {
    const { services, openOrder } = await createOrderOnDevice();
    await openOrder();
    await pressButton('Message');

    await fillField('Message text', 'In 10 min');
    await pressButton('WhatsApp');

    expect(services.links.openUrl).toHaveBeenCalledWith(
      'whatsapp://send?phone=79001234567&text=In%2010%20min',
    );
  });

  it('hands the text to the share sheet', async () => {
    const { services, openOrder } = await createOrderOnDevice();
    await openOrder();
    await pressButton('Message');

    await fillField('Message text', 'In 10 min');
    await pressButton('Other app');

    await waitFor(() => expect(services.sharing.shareText).toHaveBeenCalledWith('In 10 min'));
  });

  it('keeps the text when the messenger is not installed', async () => {
    const { services, openOrder } = await createOrderOnDevice();
    services.links.openUrl.mockRejectedValue(new Error('No activity found'));
    await openOrder();
    await pressButton('Message');

    await fillField('Message text', 'In 10 min');
    await pressButton('Telegram');

    await screen.findByText('Not available on this device');
    expect(await findMessageInput()).toHaveDisplayValue('In 10 min');
  });

  it('keeps an edit through a look at another template', async () => {
    const { openOrder } = await createOrderOnDevice();
    await openOrder();
    await pressButton('Message');
    await fillField('Message text', 'In 10 min');

    await selectOption('On my way');
    await selectOption('Own text');

    expect(await findMessageInput()).toHaveDisplayValue('In 10 min');
  });

  it('disables WhatsApp for a number without a country code', async () => {
    const { openOrder } = await createOrderOnDevice({ phone: '2345678' });
    await openOrder();

    await pressButton('Message');

    expect(await screen.findByRole('button', { name: 'WhatsApp' })).toBeDisabled();
  });
});
