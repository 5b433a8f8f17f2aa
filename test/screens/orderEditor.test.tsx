import { fireEvent, screen } from '@testing-library/react-native';

import {
  listUnfinishedOrders,
  storeUnfinishedOrder,
} from '../../src/database/repositories/unfinishedOrders';
import { orders } from '../../src/database/schema/orders';
import { EMPTY_ORDER_FORM } from '../../src/domain/forms/orderForm';
import { createTestClient, createTestOrder } from '../support/factories';
import { fillField, pressButton, selectOption, toggleCheckbox } from '../support/interactions';
import {
  answerDatePicker,
  createTestDevice,
  renderApp,
  type TestDevice,
} from '../support/renderApp';
import { trackControlRenders } from '../support/renderTracking';
import { buildTestVisit, getTomorrowAt } from '../support/visits';

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
});

describe('Order editor', () => {
  it('names the missing client under the search field', async () => {
    await renderApp(device, 'OrderEditor');

    await pressButton('Save');

    expect(await screen.findByText('Pick a client or add a new one')).toBeOnTheScreen();
  });

  it.each(['Fault', 'Address', 'Notes'])('renders only %s for a key typed in it', async (label) => {
    await createTestOrder(device.database, buildTestVisit(getTomorrowAt(10)));
    await renderApp(device, 'OrderEditor');
    await selectOption('Tomorrow');
    await selectOption('10:00 busy');
    const listRenderedControls = trackControlRenders();

    await fillField(label, 'x');

    expect(listRenderedControls()).toEqual([label]);
  });

  it('saves once on a double tap', async () => {
    const { id: clientId } = await createTestClient(device.database);
    await renderApp(device, 'OrderEditor', { clientId });
    await fillField('Fault', 'Leaks');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await screen.findByText('Order saved');

    expect(await device.database.orm.$count(orders)).toBe(1);
  });

  it('switches to the existing client that has the typed phone', async () => {
    await createTestClient(device.database, { address: 'Lesnaya St 14' });
    await renderApp(device, 'OrderEditor');
    await pressButton('New client');
    await fillField('Phone', '8 (900) 123-45-67');

    await pressButton('Use this client');

    expect(await screen.findByDisplayValue('Lesnaya St 14')).toBeOnTheScreen();
  });

  it('warns of an overlap with another visit', async () => {
    await createTestOrder(device.database, buildTestVisit(getTomorrowAt(10)));
    await renderApp(device, 'OrderEditor');

    await selectOption('Tomorrow');
    await selectOption('10:00 busy');

    expect(
      await screen.findByText('Anna Ivanova, 10:00–11:00. You can still save.'),
    ).toBeOnTheScreen();
  });

  it('keeps the visit when the time picker is cancelled', async () => {
    const { id: orderId } = await createTestOrder(
      device.database,
      buildTestVisit(getTomorrowAt(10)),
    );
    await renderApp(device, 'OrderEditor', { orderId });

    await pressButton('Starts: 10:00');
    await answerDatePicker(device, null);

    expect(screen.getByRole('button', { name: 'Starts: 10:00' })).toBeOnTheScreen();
  });

  it('offers the link to the original order again after it is unticked', async () => {
    const { id: callbackOfOrderId } = await createTestOrder(device.database);
    await renderApp(device, 'OrderEditor', { callbackOfOrderId });
    await toggleCheckbox('Warranty callback');

    await toggleCheckbox('Warranty callback');

    expect(screen.getByRole('checkbox', { name: 'Warranty callback' })).toBeChecked();
  });

  it('restores an unfinished order after a restart', async () => {
    await renderApp(device, 'OrderEditor');
    await fillField('Fault', 'Hums on spin');
    screen.unmount();

    await renderApp(device);
    await pressButton(/You have an unfinished order/);

    expect(await screen.findByDisplayValue('Hums on spin')).toBeOnTheScreen();
  });

  it('keeps an unfinished order while a prefilled one is saved', async () => {
    await storeUnfinishedOrder(device.database, 'form', {
      ...EMPTY_ORDER_FORM,
      fault: 'Hums on spin',
    });
    const { id: clientId } = await createTestClient(device.database);
    await renderApp(device, 'OrderEditor', { clientId });
    await fillField('Fault', 'Leaks');

    await pressButton('Save');

    await screen.findByText('Order saved');
    expect(await listUnfinishedOrders(device.database)).toMatchObject([
      { values: { fault: 'Hums on spin' } },
    ]);
  });

  it('does not restore a discarded order', async () => {
    await renderApp(device, 'OrderEditor');
    await fillField('Fault', 'Hums on spin');

    await pressButton('Close');
    await pressButton('Discard');
    await pressButton('New order');

    expect(await screen.findByLabelText('Fault')).toHaveDisplayValue('');
  });
});
