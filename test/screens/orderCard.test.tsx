import { screen, waitFor } from '@testing-library/react-native';

import { createFakeServer } from '../../dev/fakeServer/fakeServer';
import { getRecord } from '../../src/database/recordStorage';
import { deleteRecord } from '../../src/database/recordWrites';
import { changeOrderStatus } from '../../src/database/repositories/orders';
import { getPreferences } from '../../src/database/repositories/preferences';
import { upsertPriceListItem } from '../../src/database/repositories/priceList';
import { getStockMilli } from '../../src/database/repositories/stock';
import { navigationRef } from '../../src/navigation/navigationRef';
import {
  addTestLineItem,
  addTestPayment,
  createTestOrder,
  createTestPart,
} from '../support/factories';
import { fillField, pressButton, selectOption, toggleCheckbox } from '../support/interactions';
import { createTestDevice, renderApp, type TestDevice } from '../support/renderApp';

let device: TestDevice;
let orderId: string;

beforeEach(async () => {
  device = await createTestDevice({ server: createFakeServer({ defaultWarrantyMonths: 6 }) });
  orderId = (await createTestOrder(device.database)).id;
});

function openOrderCard() {
  return renderApp(device, 'OrderCard', { orderId });
}

function getOrder() {
  return getRecord(device.database, 'orders', orderId);
}

async function selectStatus(name: string) {
  await pressButton(/^Change status/);
  await selectOption(name);
}

async function pressMenuAction(name: string) {
  await pressButton('More actions');
  await pressButton(name);
}

describe('order status', () => {
  it('changes with a vibration', async () => {
    await openOrderCard();

    await selectStatus('In progress');

    expect(await screen.findByRole('button', { name: 'Finish job' })).toBeOnTheScreen();
    expect(device.services.haptics.playSuccess).toHaveBeenCalledTimes(1);
  });

  it('does not become done without line items, and says what is missing', async () => {
    await openOrderCard();

    await selectStatus('Done');

    expect(await screen.findByText(/This order has no work or parts/)).toBeOnTheScreen();
    expect((await getOrder()).status).toBe('new');
  });

  it('blocks Finish job without line items', async () => {
    await changeOrderStatus(device.database, orderId, 'in_progress');
    await openOrderCard();

    await pressButton('Finish job');

    expect(await screen.findByText('Add work or parts first')).toBeOnTheScreen();
    expect(navigationRef.getCurrentRoute()?.name).toBe('OrderCard');
  });

  it('warns before an unpaid order becomes done', async () => {
    await addTestLineItem(device.database, { orderId, unitPriceMinor: 200_000 });
    await openOrderCard();

    await selectStatus('Done');

    expect(await screen.findByText('2,000 ₽ is still unpaid')).toBeOnTheScreen();
    expect((await getOrder()).status).toBe('new');
  });

  it('gives a done order the default warranty', async () => {
    await addTestLineItem(device.database, { orderId });
    await openOrderCard();

    await selectStatus('Done');
    await pressButton('Mark done anyway');

    expect(await screen.findByLabelText(/^Warranty: 6 months, until/)).toBeOnTheScreen();
  });

  it('asks for the needed part when it becomes waiting for parts', async () => {
    await openOrderCard();

    await selectStatus('Waiting for parts');
    await fillField('Part needed', 'Door seal');
    await pressButton('Save');

    await screen.findByText('Door seal');
    expect(await getOrder()).toMatchObject({ status: 'waiting_parts', neededPart: 'Door seal' });
  });
});

describe('closing an order', () => {
  it('charges the diagnostic fee of the price list', async () => {
    await upsertPriceListItem(device.database, {
      name: 'Diagnostics',
      category: null,
      priceMinor: 80_000,
    });
    await openOrderCard();

    await pressMenuAction('Close with diagnostic fee');
    await pressButton('Close order');

    await screen.findByText('Status: Done');
    expect(await getOrder()).toMatchObject({ totalMinor: 80_000, paidMinor: 80_000 });
  });

  it('remembers the payment method of the diagnostic fee', async () => {
    await openOrderCard();
    await pressMenuAction('Close with diagnostic fee');
    await fillField('Diagnostic fee', '800');
    await selectOption('Card');

    await pressButton('Close order');

    await screen.findByText('Status: Done');
    expect((await getPreferences(device.database)).lastPaymentMethod).toBe('card');
  });

  it('offers to restore an order that is deleted while it is open', async () => {
    await openOrderCard();
    await screen.findByRole('button', { name: 'Add item' });

    await deleteRecord(device.database, 'orders', orderId);
    await pressButton('Restore order');

    await waitFor(async () => expect((await getOrder()).deleted).toBe(false));
  });
});

describe('an order with a part and a payment', () => {
  let partId: string;

  beforeEach(async () => {
    ({ id: partId } = await createTestPart(device.database, { stockMilli: 3000 }));
    await addTestLineItem(device.database, { orderId, partId, qtyMilli: 2000 });
    await addTestPayment(device.database, { orderId, amountMinor: 50_000 });
    await openOrderCard();
  });

  async function cancelWithDefaults() {
    await selectStatus('Cancelled');
    await pressButton('Cancel order');
    await screen.findByText('Status: Cancelled');
  }

  async function deleteWithToggledOption(name: RegExp) {
    await pressMenuAction('Delete order');
    await toggleCheckbox(name);
    await pressButton('Delete order');
    await screen.findByText('Order deleted');
  }

  it('returns the part to stock by default when it is cancelled', async () => {
    await cancelWithDefaults();

    expect(await getStockMilli(device.database, partId)).toBe(3000);
  });

  it('keeps the payment by default when it is cancelled', async () => {
    await cancelWithDefaults();

    expect((await getOrder()).paidMinor).toBe(50_000);
  });

  it('keeps the part on request when it is deleted', async () => {
    await deleteWithToggledOption(/^Return parts to stock/);

    expect(await getStockMilli(device.database, partId)).toBe(1000);
  });

  it('deletes the payment on request when it is deleted', async () => {
    await deleteWithToggledOption(/^Delete its payments too/);

    expect((await getOrder()).paidMinor).toBe(0);
  });
});

describe('payments', () => {
  beforeEach(async () => {
    await addTestLineItem(device.database, { orderId, unitPriceMinor: 315_000 });
  });

  it('are prefilled with the balance', async () => {
    await addTestPayment(device.database, { orderId, amountMinor: 100_000 });
    await openOrderCard();

    await pressButton('Add payment');

    expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('2150');
  });

  it("follow the balance when a colleague's payment arrives", async () => {
    await openOrderCard();
    await pressButton('Add payment');
    await screen.findByDisplayValue('3150');

    await addTestPayment(device.database, { orderId, amountMinor: 100_000 });

    expect(await screen.findByDisplayValue('2150')).toBeOnTheScreen();
  });

  it('keep a typed amount when switched to a refund', async () => {
    await addTestPayment(device.database, { orderId, amountMinor: 100_000 });
    await openOrderCard();
    await pressButton('Add payment');
    await fillField('Amount', '400');

    await selectOption('Refund');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('400');
  });

  it('settle an overpayment with a prefilled refund', async () => {
    await addTestPayment(device.database, { orderId, amountMinor: 500_000 });
    await changeOrderStatus(device.database, orderId, 'done');
    await openOrderCard();
    await screen.findByLabelText('Overpaid: 1,850 ₽');

    await pressButton('Refund');
    await pressButton('Save');

    expect(await screen.findByText('Nothing due')).toBeOnTheScreen();
  });

  it('can be edited', async () => {
    await addTestPayment(device.database, { orderId, amountMinor: 100_000 });
    await openOrderCard();

    await pressButton(/^Cash/);
    await fillField('Amount', '4 000,50');
    await pressButton('Save');

    expect(await screen.findByLabelText('Prepaid: 850.50 ₽')).toBeOnTheScreen();
  });
});
