import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { subMonths } from 'date-fns';

import { getRecord } from '../../src/database/recordStorage';
import { changeOrderStatus } from '../../src/database/repositories/orders';
import { expenses } from '../../src/database/schema/finances';
import {
  addTestLineItem,
  addTestPayment,
  createTestExpense,
  createTestOrder,
} from '../support/factories';
import { createTestDevice, renderApp, type TestDevice } from '../support/renderApp';

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
});

async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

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

    await pressControl('radio', 'Last month');

    expect(await screen.findByText('+700 ₽')).toBeOnTheScreen();
  });

  it('edits a payment from the list', async () => {
    const payment = await addTestPayment(device.database);
    await openFinances();

    await pressControl('button', /Anna Ivanova/);
    fireEvent.changeText(await screen.findByLabelText('Amount'), '1500');
    await pressControl('button', 'Save');

    await waitFor(async () =>
      expect((await getRecord(device.database, 'payments', payment.id)).amountMinor).toBe(150_000),
    );
  });

  it('calls a client who owes money', async () => {
    const { orderId } = await addTestLineItem(device.database);
    await changeOrderStatus(device.database, orderId, 'done');
    await openFinances();

    await pressControl('button', /1 client owes you 2,000/);
    await pressControl('button', /^Call/);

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
    fireEvent.press(await screen.findByRole('button', { name: 'Message' }));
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

    fireEvent.changeText(await screen.findByLabelText('Amount'), '1 500,50');
    await pressControl('button', /^Order: /);
    await pressControl('radio', /Anna Ivanova/);
    await pressControl('button', 'Save');

    await screen.findByText('Expense saved');
    expect(await device.database.orm.select().from(expenses)).toMatchObject([
      { amountMinor: 150_050, orderId: order.id },
    ]);
  });

  it('explains an ambiguous amount and saves nothing', async () => {
    await renderApp(device, 'ExpenseEditor');

    fireEvent.changeText(await screen.findByLabelText('Amount'), '1,500');
    await pressControl('button', 'Save');

    expect(await screen.findByText(/Thousands or a fraction/)).toBeOnTheScreen();
    expect(await device.database.orm.$count(expenses)).toBe(0);
  });

  it('undoes a deletion', async () => {
    await createTestExpense(device.database, { note: 'Full tank' });
    await openFinances();
    await pressControl('button', /Full tank/);
    await pressControl('button', 'Delete expense');
    await screen.findByText('No payments or expenses');

    await pressControl('button', 'Undo');

    expect(await screen.findByText(/Full tank/)).toBeOnTheScreen();
  });
});
