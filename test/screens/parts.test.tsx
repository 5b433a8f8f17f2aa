import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getRecord } from '../../src/database/recordStorage';
import { deleteRecord, updateRecord } from '../../src/database/recordWrites';
import { markOrderWaitingForParts } from '../../src/database/repositories/orderTransitions';
import { upsertPriceListItem } from '../../src/database/repositories/priceList';
import { expenses } from '../../src/database/schema/finances';
import { navigationRef } from '../../src/navigation/navigationRef';
import { addTestLineItem, createTestOrder, createTestPart } from '../support/factories';
import { fillField, pressButton, selectOption } from '../support/interactions';
import { createTestDevice, renderApp, type TestDevice } from '../support/renderApp';

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
});

function openPartsTab() {
  return renderApp(device, 'Tabs', { screen: 'Parts' });
}

describe('Parts', () => {
  it('lists a new part with its opening stock', async () => {
    await openPartsTab();

    await pressButton('Add a part');
    await fillField('Name', 'Refrigerant');
    await fillField('In stock now', '2,5');
    await pressButton('Save');

    expect(await screen.findByText('2.5 in stock')).toBeOnTheScreen();
  });

  it('flags stock at the minimum as low', async () => {
    await createTestPart(device.database, { stockMilli: 2000, minStockMilli: 2000 });

    await openPartsTab();

    expect(await screen.findByText('2 · low')).toBeOnTheScreen();
  });

  it('flags negative stock for a recount', async () => {
    const { id: partId } = await createTestPart(device.database);
    await addTestLineItem(device.database, { partId });

    await openPartsTab();

    expect(await screen.findByText('−1 · recount')).toBeOnTheScreen();
  });

  it('shares the needed and the low-stock parts as text', async () => {
    await createTestPart(device.database, {
      name: 'Belt',
      sku: '1195-H7',
      stockMilli: 1000,
      minStockMilli: 2000,
    });
    const order = await createTestOrder(device.database);
    await markOrderWaitingForParts(device.database, order.id, 'Door seal');
    await openPartsTab();
    await selectOption('To buy 2');
    await screen.findByText('Order #1');

    await pressButton('Share');

    await waitFor(() =>
      expect(device.services.sharing.shareText).toHaveBeenCalledWith(
        'Shopping list\n• Door seal: for order #1\n• Belt, 1195-H7: 1 in stock, minimum 2',
      ),
    );
  });

  it('starts a new part from the name that Receive stock did not find', async () => {
    await openPartsTab();
    await pressButton('Receive stock');
    await screen.findByLabelText('Quantity');
    await fillField('Name or SKU', 'Door seal');

    // The floating button under the sheet has the same name, but no text.
    fireEvent.press(screen.getByText('New part'));

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Door seal');
  });

  it('records the expense of received stock by default', async () => {
    await createTestPart(device.database, { purchasePriceMinor: 80_000 });
    await openPartsTab();

    await pressButton('Receive stock');
    await selectOption(/^Drain pump/);
    await fillField('Quantity', '3');
    await pressButton('Receive');

    await screen.findByText('3 in stock');
    expect(await device.database.orm.select().from(expenses)).toMatchObject([
      { amountMinor: 240_000 },
    ]);
  });
});

describe('Part card', () => {
  it('opens the order of a used move', async () => {
    const { id: partId } = await createTestPart(device.database);
    const { orderId } = await addTestLineItem(device.database, { partId });
    await renderApp(device, 'PartCard', { partId });

    await pressButton(/^Used/);

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'OrderCard',
      params: { orderId },
    });
  });

  it('logs a recount', async () => {
    const { id: partId } = await createTestPart(device.database, { stockMilli: 3000 });
    await renderApp(device, 'PartCard', { partId });

    await pressButton('Recount');
    await fillField('Counted quantity', '0');
    await pressButton('Save');

    expect(await screen.findByText(/Counted 0$/)).toBeOnTheScreen();
  });

  it('says so when the part is deleted while it is open', async () => {
    const { id: partId } = await createTestPart(device.database);
    await renderApp(device, 'PartCard', { partId });

    await deleteRecord(device.database, 'parts', partId);

    expect(await screen.findByText('This part has been deleted')).toBeOnTheScreen();
  });
});

describe('Part editor', () => {
  it('keeps a field that changed elsewhere while the form was open', async () => {
    const { id: partId } = await createTestPart(device.database);
    await renderApp(device, 'PartEditor', { partId });
    await fillField('SKU', '007');
    await updateRecord(device.database, 'parts', partId, { salePriceMinor: 170_000 });

    await pressButton('Save');

    await screen.findByText('Part saved');
    expect(await getRecord(device.database, 'parts', partId)).toMatchObject({
      sku: '007',
      salePriceMinor: 170_000,
    });
  });
});

describe('Price list', () => {
  it('adds work to a category', async () => {
    await renderApp(device, 'PriceList');

    await pressButton('Add work');
    await fillField('Name', 'Regassing');
    await pressButton('Appliance: Any appliance');
    await selectOption('Fridge');
    await fillField('Price', '3500');
    await pressButton('Save');

    expect(await screen.findByRole('radio', { name: 'Fridge 1' })).toBeOnTheScreen();
  });

  it('deletes work', async () => {
    await upsertPriceListItem(device.database, {
      name: 'Regassing',
      category: 'fridge',
      priceMinor: 350_000,
    });
    await renderApp(device, 'PriceList');

    await pressButton(/^Regassing/);
    await pressButton('Delete');

    expect(await screen.findByText('No prices yet')).toBeOnTheScreen();
  });
});
