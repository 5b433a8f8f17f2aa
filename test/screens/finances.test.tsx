import { screen, waitFor } from '@testing-library/react-native';
import { subMonths } from 'date-fns/subMonths';

import { getRecord } from '../../src/database/recordStorage';
import { changeOrderStatus } from '../../src/database/repositories/orders';
import { expenses } from '../../src/database/schema/finances';
import {
  addTestLineItem,
  addTestPayment,
  createTestExpense,
  createTestOrder,
} from '../support/factories';
import { fillField, pressButton, selectOption } from '../support/interactions';
import { createTestDevice, renderApp, type TestDevice } from '../support/renderApp';

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
});

function openFinances() {
  return renderApp(device, 'Tabs', { screen: 'Finances' });
}

describe('Finances', () => {
  it('lists the payments of the selected period', async () => {
    await addTestPayment(device.database, {
      amountMinor: 70_000,
      paidAt: subMonths(new Date(), 1).toISOString(),
    });
    await openFinances();

    await selectOption('Last month');

    expect(await screen.findByText('+700 ₽')).toBeOnTheScreen();
  });

  it('edits a payment from the list', async () => {
    const payment = await addTestPayment(device.database);
    await openFinances();

    await pressButton(/Anna Ivanova/);
    await fillField('Amount', '1500');
    await pressButton('Save');

    await waitFor(async () =>
      expect((await getRecord(device.database, 'payments', payment.id)).amountMinor).toBe(150_000),
    );
  });

  it('calls a client who owes money', async () => {
    const { orderId } = await addTestLineItem(device.database);
    await changeOrderStatus(device.database, orderId, 'done');
    await openFinances();

    await pressButton(/1 client owes you 2,000/);
    await pressButton(/^Call/);

    await waitFor(() =>
      expect(device.services.links.openUrl).toHaveBeenCalledWith('tel:+79001234567'),
    );
  });
});

describe('the list of debts', () => {
  it("drops a row's open message when the row is recycled for another order", async () => {
    const { orderId } = await addTestLineItem(device.database);
    const nextLineItem = await addTestLineItem(device.database, { unitPriceMinor: 70_000 });
    await changeOrderStatus(device.database, orderId, 'done');
    await renderApp(device, 'Debts');
    await pressButton('Message');
    await screen.findByLabelText('Message text');

    await device.database.runTransaction(async (transaction) => {
      await addTestPayment(transaction, { orderId });
      await changeOrderStatus(transaction, nextLineItem.orderId, 'done');
    });

    await screen.findByText('700 ₽');
    expect(screen.queryByLabelText('Message text')).not.toBeOnTheScreen();
  });
});

describe('the expense editor', () => {
  it('links an expense to the picked order', async () => {
    const order = await createTestOrder(device.database);
    await renderApp(device, 'ExpenseEditor');

    await fillField('Amount', '1 500,50');
    await pressButton(/^Order: /);
    await selectOption(/Anna Ivanova/);
    await pressButton('Save');

    await screen.findByText('Expense saved');
    expect(await device.database.orm.select().from(expenses)).toMatchObject([
      { amountMinor: 150_050, orderId: order.id },
    ]);
  });

  it('explains an ambiguous amount and saves nothing', async () => {
    await renderApp(device, 'ExpenseEditor');

    await fillField('Amount', '1,500');
    await pressButton('Save');

    expect(await screen.findByText(/Thousands or a fraction/)).toBeOnTheScreen();
    expect(await device.database.orm.$count(expenses)).toBe(0);
  });

  it('undoes a deletion', async () => {
    await createTestExpense(device.database, { note: 'Full tank' });
    await openFinances();
    await pressButton(/Full tank/);
    await pressButton('Delete expense');
    await screen.findByText('No payments or expenses');

    await pressButton('Undo');

    expect(await screen.findByText(/Full tank/)).toBeOnTheScreen();
  });
});
