import { screen } from '@testing-library/react-native';

import { listLineItems } from '../../src/database/repositories/lineItems';
import { changeOrderStatus } from '../../src/database/repositories/orders';
import { upsertPriceListItem } from '../../src/database/repositories/priceList';
import { getStockMilli } from '../../src/database/repositories/stock';
import { expenses } from '../../src/database/schema/finances';
import { priceListItems } from '../../src/database/schema/parts';
import {
  addTestLineItem,
  createTestAppliance,
  createTestClient,
  createTestOrder,
  createTestPart,
} from '../support/factories';
import { fillField, pressButton, selectOption, toggleCheckbox } from '../support/interactions';
import { createTestDevice, renderApp, type TestDevice } from '../support/renderApp';

let device: TestDevice;
let orderId: string;

beforeEach(async () => {
  device = await createTestDevice();
  const { id: clientId } = await createTestClient(device.database);
  const appliance = await createTestAppliance(device.database, { clientId, category: 'washer' });
  orderId = (await createTestOrder(device.database, { clientId, applianceId: appliance.id })).id;
});

function openOrderCard() {
  return renderApp(device, 'OrderCard', { orderId });
}

describe('adding a line item', () => {
  it('takes three taps for work from the price list', async () => {
    await upsertPriceListItem(device.database, {
      name: 'Pump replacement',
      category: 'washer',
      priceMinor: 200_000,
    });
    await openOrderCard();

    await pressButton('Add item');
    await selectOption(/^Pump replacement/);
    await pressButton('Add · 2,000 ₽');

    expect(await screen.findByLabelText('Total: 2,000 ₽')).toBeOnTheScreen();
  });

  it('takes four taps for a stock part', async () => {
    const part = await createTestPart(device.database, {
      stockMilli: 3000,
      salePriceMinor: 150_000,
    });
    await openOrderCard();

    await pressButton('Add item');
    await selectOption('Part');
    await selectOption(/^Drain pump/);
    await pressButton('Add · 1,500 ₽');

    await screen.findByText('Item added');
    expect(await getStockMilli(device.database, part.id)).toBe(2000);
  });

  it('warns that the stock will be negative', async () => {
    await createTestPart(device.database, { stockMilli: 1000 });
    await openOrderCard();

    await pressButton('Add item');
    await selectOption('Part');
    await selectOption(/^Drain pump/);
    await pressButton('Increase');

    expect(await screen.findByText(/Not enough in stock: it will go to −1/)).toBeOnTheScreen();
  });

  it('records the cost of a free-form part as an expense', async () => {
    await openOrderCard();

    await pressButton('Add item');
    await selectOption('Part');
    await fillField('Name or SKU', 'Door seal');
    await pressButton('Use “Door seal” without stock');
    await fillField('Price', '1500');
    await fillField('Your cost', '900');
    await pressButton('Add · 1,500 ₽');

    await screen.findByText('Item added');
    expect(await device.database.orm.select().from(expenses)).toMatchObject([
      { note: 'Door seal', amountMinor: 90_000, orderId },
    ]);
  });

  it('adds typed work to the price list of the appliance', async () => {
    await openOrderCard();

    await pressButton('Add item');
    await fillField('Name', 'Descaling');
    await fillField('Price', '1200');
    await toggleCheckbox('Add to price list');
    await pressButton('Add · 1,200 ₽');

    await screen.findByText('Item added');
    expect(await device.database.orm.select().from(priceListItems)).toMatchObject([
      { name: 'Descaling', category: 'washer', priceMinor: 120_000 },
    ]);
  });

  it('explains an ambiguous price and saves nothing', async () => {
    await openOrderCard();

    await pressButton('Add item');
    await fillField('Name', 'Descaling');
    await fillField('Price', '1,500');
    await pressButton('Add');

    expect(await screen.findByText(/Thousands or a fraction/)).toBeOnTheScreen();
    expect(await listLineItems(device.database, orderId)).toEqual([]);
  });
});

describe('editing the cost of a free-form part', () => {
  async function changeCostFrom(unitCostMinor: number | null) {
    await addTestLineItem(device.database, {
      orderId,
      kind: 'part',
      name: 'Door seal',
      unitCostMinor,
    });
    await openOrderCard();
    await pressButton(/^Door seal/);
    await fillField('Your cost', '900');
    await pressButton('Save');
    await screen.findByText('Saved');
  }

  it('records the expense when the part had no cost', async () => {
    await changeCostFrom(null);

    expect(await device.database.orm.select().from(expenses)).toMatchObject([
      { amountMinor: 90_000, orderId },
    ]);
  });

  it('records no second expense when the part had a cost', async () => {
    await changeCostFrom(80_000);

    expect(await device.database.orm.$count(expenses)).toBe(0);
  });
});

describe('the line items of an order', () => {
  it('show amounts that add up to the total', async () => {
    const line = { orderId, qtyMilli: 500, unitPriceMinor: 10_001 };
    await addTestLineItem(device.database, line);
    await addTestLineItem(device.database, line);

    await openOrderCard();

    expect(await screen.findByLabelText('Total: 100.01 ₽')).toBeOnTheScreen();
    expect(screen.getByText('50.01 ₽')).toBeOnTheScreen();
    expect(screen.getByText('50 ₽')).toBeOnTheScreen();
  });

  it('keep their price when reopened and saved again', async () => {
    await addTestLineItem(device.database, { orderId });
    await openOrderCard();
    await pressButton(/^Pump replacement/);
    await fillField('Price', '123,00');
    await pressButton('Save');
    await screen.findByLabelText('Total: 123 ₽');

    await pressButton(/^Pump replacement/);
    await pressButton('Save');

    expect(await listLineItems(device.database, orderId)).toMatchObject([
      { unitPriceMinor: 12_300 },
    ]);
  });

  it('come back with Undo after a removal', async () => {
    await addTestLineItem(device.database, { orderId });
    await openOrderCard();
    await pressButton(/^Pump replacement/);
    await pressButton('Remove');
    await screen.findByText('No work or parts yet');

    await pressButton('Undo');

    expect(await screen.findByText('Pump replacement')).toBeOnTheScreen();
  });

  it('cannot all be removed once it is done', async () => {
    await addTestLineItem(device.database, { orderId });
    await changeOrderStatus(device.database, orderId, 'done');
    await openOrderCard();

    await pressButton(/^Pump replacement/);
    await pressButton('Remove');

    expect(await screen.findByText(/A done order needs at least one item/)).toBeOnTheScreen();
  });

  it('take a percent discount', async () => {
    await addTestLineItem(device.database, { orderId, unitPriceMinor: 350_000 });
    await openOrderCard();

    await pressButton('Add discount');
    await selectOption('10%');
    await pressButton('Save');

    expect(await screen.findByLabelText('Total: 3,150 ₽')).toBeOnTheScreen();
  });

  it('show their margin only on request', async () => {
    const part = await createTestPart(device.database, { purchasePriceMinor: 80_000 });
    await addTestLineItem(device.database, { orderId, partId: part.id, unitPriceMinor: 150_000 });
    await openOrderCard();
    await screen.findByText('Drain pump');
    expect(screen.queryByText('Cost of parts')).toBeNull();

    await pressButton('Margin and expenses');

    expect(screen.getByLabelText('Margin: 700 ₽')).toBeOnTheScreen();
  });
});
