import { screen } from '@testing-library/react-native';

import type { NewOrder } from '../../src/database/repositories/orders';
import { createTestOrder } from '../support/factories';
import { pressButton, selectOption } from '../support/interactions';
import { createTestDevice, renderApp, type TestDevice } from '../support/renderApp';
import { buildTestVisit, getTodayAt } from '../support/visits';

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
});

describe('Schedule visit sheet', () => {
  async function openOrderCard(fields: Partial<NewOrder> = {}) {
    const { id: orderId } = await createTestOrder(device.database, fields);
    await renderApp(device, 'OrderCard', { orderId });
  }

  async function saveVisitTomorrowAt(time: string) {
    await selectOption('Tomorrow');
    await selectOption(time);
    await pressButton('Save');
    await screen.findByLabelText(new RegExp(`^Visit: Tomorrow, ${time}`));
  }

  it('schedules a new order', async () => {
    await openOrderCard();
    await pressButton('Schedule visit');

    await saveVisitTomorrowAt('11:00');

    expect(await screen.findByRole('button', { name: 'Start work' })).toBeOnTheScreen();
  });

  it('confirms the visit with a vibration', async () => {
    await openOrderCard();
    await pressButton('Schedule visit');

    await saveVisitTomorrowAt('11:00');

    expect(device.services.haptics.playSuccess).toHaveBeenCalledTimes(1);
  });

  it('leaves no earlier visit after Reschedule', async () => {
    await openOrderCard(buildTestVisit(getTodayAt(10)));
    await pressButton('More actions');
    await pressButton('Reschedule');

    await saveVisitTomorrowAt('15:00');

    expect(screen.queryByText('Earlier visit')).toBeNull();
  });

  it('keeps the first visit after Plan return visit', async () => {
    await openOrderCard(buildTestVisit(getTodayAt(10)));
    await pressButton('More actions');
    await pressButton('Plan return visit');

    await saveVisitTomorrowAt('15:00');

    expect(screen.getByLabelText('Earlier visit: Today, 10:00–11:00')).toBeOnTheScreen();
  });
});
