import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createFakeServer } from '../../dev/fakeServer/fakeServer';
import { getRecord } from '../../src/database/recordStorage';
import { listCertificateVersions } from '../../src/database/repositories/certificates';
import { changeOrderStatus } from '../../src/database/repositories/orders';
import { listPayments } from '../../src/database/repositories/payments';
import { updatePreferences } from '../../src/database/repositories/preferences';
import { addTestLineItem, addTestPayment, createTestOrder } from '../support/factories';
import { fillField, pressButton, selectOption } from '../support/interactions';
import { createTestDevice, renderApp, type TestDevice } from '../support/renderApp';
import { waitForSharedHtml } from '../support/sharedHtml';

const FINISH_LABEL = 'Finish and share certificate';

let device: TestDevice;
let orderId: string;

beforeEach(async () => {
  device = await createTestDevice({ server: createFakeServer({ defaultWarrantyMonths: 6 }) });
  device.services.network.setOnline(false);
  ({ orderId } = await addTestLineItem(device.database, { unitPriceMinor: 315_000 }));
});

async function openFinishOrder() {
  await renderApp(device, 'FinishOrder', { orderId });
  await screen.findByText(FINISH_LABEL);
}

async function finishOrder() {
  await pressButton(FINISH_LABEL);
  return waitForSharedHtml(device);
}

function drawSignature() {
  return act(async () =>
    fireGestureHandler(getByGestureTestId('signature'), [
      { state: State.BEGAN, x: 20, y: 90 },
      { state: State.ACTIVE, x: 20, y: 90 },
      { x: 60, y: 30 },
      { x: 120, y: 80 },
    ]),
  );
}

function getOrder() {
  return getRecord(device.database, 'orders', orderId);
}

describe('one press', () => {
  it('marks the order done with the default warranty', async () => {
    await openFinishOrder();

    await finishOrder();

    expect(await getOrder()).toMatchObject({ status: 'done', warrantyMonths: 6 });
  });

  it('records the balance, paid by the last method', async () => {
    await addTestPayment(device.database, { orderId, amountMinor: 100_000 });
    await updatePreferences(device.database, { lastPaymentMethod: 'card' });
    await openFinishOrder();

    await finishOrder();

    expect(await listPayments(device.database, orderId)).toMatchObject([
      { amountMinor: 100_000 },
      { amountMinor: 215_000, method: 'card', receivedBy: device.server.userId },
    ]);
  });

  it('shares the certificate although the vibration fails', async () => {
    device.services.haptics.playSuccess.mockRejectedValue(new Error('No vibrator service'));
    await openFinishOrder();

    expect(await finishOrder()).toContain('Completion certificate');
  });

  it('prints the chosen payment method and warranty', async () => {
    await openFinishOrder();
    await selectOption('Transfer');
    await selectOption('1 yr');

    expect(await finishOrder()).toMatch(/Paid by transfer.*Warranty: 12 months/s);
  });
});

describe('payment', () => {
  it('is recorded once after a double tap', async () => {
    await openFinishOrder();
    const button = screen.getByRole('button', { name: FINISH_LABEL });

    await act(async () => [button, button].forEach((target) => fireEvent.press(target)));

    await waitForSharedHtml(device);
    expect(await listPayments(device.database, orderId)).toHaveLength(1);
  });

  it('is not taken again after a colleague has recorded it', async () => {
    await openFinishOrder();
    await addTestPayment(device.database, { orderId, amountMinor: 315_000 });
    await screen.findByText('The order will be marked done and the certificate saved.');

    await finishOrder();

    expect((await getOrder()).paidMinor).toBe(315_000);
  });

  it('keeps a typed amount when a colleague changes the total', async () => {
    await openFinishOrder();
    await fillField('Amount', '1000');

    await addTestLineItem(device.database, { orderId, unitPriceMinor: 50_000 });

    expect(await screen.findByText(/the client will owe 2,650/)).toBeOnTheScreen();
  });

  it('drops a typed amount when a colleague records the whole balance', async () => {
    await openFinishOrder();
    await fillField('Amount', '1000');
    await addTestPayment(device.database, { orderId, amountMinor: 315_000 });
    await screen.findByText('The order will be marked done and the certificate saved.');

    await finishOrder();

    expect((await getOrder()).paidMinor).toBe(315_000);
  });

  it('is not recorded by default for an order that is already done', async () => {
    await changeOrderStatus(device.database, orderId, 'done');
    await renderApp(device, 'FinishOrder', { orderId });

    await pressButton('Save and share certificate');
    await waitForSharedHtml(device);

    expect((await getOrder()).paidMinor).toBe(0);
  });

  it('is described as still owed on an order that is already done', async () => {
    await changeOrderStatus(device.database, orderId, 'done');

    await renderApp(device, 'FinishOrder', { orderId });

    expect(
      await screen.findByText(
        'A new certificate will be saved. The client will still owe 3,150 ₽.',
      ),
    ).toBeOnTheScreen();
  });

  it('warns about the unpaid remainder before anything is saved', async () => {
    await openFinishOrder();
    await fillField('Amount', '1 000');

    await pressButton(FINISH_LABEL);

    expect(await screen.findByText('2,150 ₽ is still unpaid')).toBeOnTheScreen();
    expect(await getOrder()).toMatchObject({ status: 'new', paidMinor: 0 });
  });

  it('becomes a debt with Pay later', async () => {
    await openFinishOrder();
    await pressButton('Pay later');
    await pressButton(FINISH_LABEL);

    await pressButton('Mark done anyway');

    await waitForSharedHtml(device);
    expect(await getOrder()).toMatchObject({ status: 'done', balanceMinor: 315_000 });
  });

  it('gets a message for an ambiguous amount', async () => {
    await openFinishOrder();
    await fillField('Amount', '3,150');

    await pressButton(FINISH_LABEL);

    expect(await screen.findByText(/^Thousands or a fraction/)).toBeOnTheScreen();
  });
});

describe('signature', () => {
  it('is printed on a version that is marked as signed', async () => {
    await openFinishOrder();
    await drawSignature();

    expect(await finishOrder()).toContain('<path d="M20 90');
    expect(await listCertificateVersions(device.database, orderId)).toMatchObject([
      { signed: true },
    ]);
  });

  it('is removed by Clear', async () => {
    await openFinishOrder();
    await drawSignature();

    await pressButton('Clear');

    expect(await finishOrder()).not.toContain('<path');
  });

  it('is discarded when the order changes after it was signed', async () => {
    await openFinishOrder();
    await drawSignature();

    await addTestLineItem(device.database, { orderId, unitPriceMinor: 50_000 });
    await screen.findByText(/Ask the client to sign again/);
    await screen.findByDisplayValue('3650');

    expect(await finishOrder()).not.toContain('<path');
  });

  it('is not lost to the Close button without a question', async () => {
    await openFinishOrder();
    await drawSignature();

    await pressButton('Close');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('after the PDF fails', () => {
  beforeEach(async () => {
    device.services.printer.printPdf.mockRejectedValueOnce(new Error('Out of memory'));
    await openFinishOrder();
    await drawSignature();
    await pressButton(FINISH_LABEL);
    await screen.findByText('Could not make the certificate');
  });

  it('keeps the payment and the status', async () => {
    expect(await getOrder()).toMatchObject({ status: 'done', paidMinor: 315_000 });
  });

  it('retries with the version that was signed', async () => {
    await addTestLineItem(device.database, { orderId, unitPriceMinor: 50_000 });

    await pressButton('Retry');

    await waitForSharedHtml(device);
    expect(await listCertificateVersions(device.database, orderId)).toMatchObject([
      { signed: true, totalMinor: 315_000 },
    ]);
  });
});

it('blocks an order with no line items', async () => {
  const order = await createTestOrder(device.database);

  await renderApp(device, 'FinishOrder', { orderId: order.id });

  expect(await screen.findByText(/has no work or parts/)).toBeOnTheScreen();
});

it('blocks an order that a colleague has just cancelled', async () => {
  await openFinishOrder();

  await changeOrderStatus(device.database, orderId, 'cancelled');

  expect(await screen.findByText('This order is cancelled')).toBeOnTheScreen();
});
