import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addWeeks } from 'date-fns/addWeeks';
import { range } from 'es-toolkit/math/range';

import { PAGE_SIZE } from '../../src/database/paging';
import * as calendarRepository from '../../src/database/repositories/calendar';
import * as clientRepository from '../../src/database/repositories/clients';
import { addTestPayment, createTestClient, createTestOrder } from '../support/factories';
import { pressButton } from '../support/interactions';
import {
  answerDatePicker,
  createTestDevice,
  openRoute,
  renderApp,
  type TestDevice,
} from '../support/renderApp';
import { buildTestVisit, getTodayAt } from '../support/visits';

const TODAY_VISIT = buildTestVisit(getTodayAt(10));

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
});

describe('Today', () => {
  it('offers to create an order when no visit is planned', async () => {
    await renderApp(device);

    await pressButton('Create order');

    expect(await screen.findByRole('heading', { name: 'New order' })).toBeOnTheScreen();
  });

  it("calls the current visit's client", async () => {
    await createTestOrder(device.database, TODAY_VISIT);
    await renderApp(device);

    await pressButton('Call');

    await waitFor(() =>
      expect(device.services.links.openUrl).toHaveBeenCalledWith('tel:+79001234567'),
    );
  });

  it('does not let the Day and Week switch grow over the visit count', async () => {
    await createTestOrder(device.database, TODAY_VISIT);

    await renderApp(device);

    expect(await screen.findByRole('radio', { name: 'Week' })).not.toHaveStyle({ flexGrow: 1 });
  });

  it.each([
    ['Next week', 1],
    ['Previous week', -1],
  ])('shows the visits of another week after %s', async (buttonName, weekOffset) => {
    await createTestOrder(device.database, TODAY_VISIT);
    const visit = buildTestVisit(addWeeks(getTodayAt(10), weekOffset));
    await createTestOrder(device.database, { ...visit, fault: 'Door is stuck' });
    await renderApp(device);
    fireEvent.press(await screen.findByRole('radio', { name: 'Week' }));

    await pressButton(buttonName);

    expect(await screen.findByText(/Door is stuck/)).toBeOnTheScreen();
  });

  it('shows the money taken today', async () => {
    await addTestPayment(device.database, { amountMinor: 240_000 });
    await renderApp(device);

    expect(await screen.findByText('2,400 ₽ taken')).toBeOnTheScreen();
  });

  it('shows the visits of a date picked from the calendar', async () => {
    const start = addWeeks(getTodayAt(10), 5);
    await createTestOrder(device.database, buildTestVisit(start));
    await renderApp(device);

    fireEvent.press(await screen.findByRole('heading', { name: 'Today' }));
    await answerDatePicker(device, start);

    expect(await screen.findByText('Anna Ivanova')).toBeOnTheScreen();
  });

  it('opens the list of orders that need attention', async () => {
    await createTestOrder(device.database);
    await renderApp(device);

    await pressButton('1 unscheduled');

    expect(await screen.findByRole('radio', { name: 'Unscheduled 1' })).toBeChecked();
  });
});

describe('a hidden tab', () => {
  beforeEach(async () => {
    await renderApp(device);
    await screen.findByRole('button', { name: 'Create order' });
    await openRoute('Tabs', { screen: 'Clients' });
  });

  it('repeats no query after a write', async () => {
    const listCalendarVisits = jest.spyOn(calendarRepository, 'listCalendarVisits');

    await createTestOrder(device.database, TODAY_VISIT);
    await screen.findByText('Anna Ivanova');

    expect(listCalendarVisits).not.toHaveBeenCalled();
  });

  it('loads no further page of its list', async () => {
    await Promise.all(range(PAGE_SIZE).map(() => createTestClient(device.database)));
    await waitFor(() =>
      expect(screen.UNSAFE_getByType(FlashList).props.data).toHaveLength(PAGE_SIZE),
    );
    const list = screen.UNSAFE_getByType(FlashList);
    await openRoute('Tabs', { screen: 'Today' });
    const listClients = jest.spyOn(clientRepository, 'listClients');

    await act(async () => list.props.onEndReached());

    expect(listClients).not.toHaveBeenCalled();
  });

  it('shows the write when it is opened again', async () => {
    await addTestPayment(device.database, { amountMinor: 240_000 });

    await openRoute('Tabs', { screen: 'Today' });

    expect(await screen.findByText('2,400 ₽ taken')).toBeOnTheScreen();
  });
});
