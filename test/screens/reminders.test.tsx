import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { changeOrderStatus, updateOrder } from '../../src/database/repositories/orders';
import { navigationRef } from '../../src/navigation/navigationRef';
import { createTestOrder } from '../support/factories';
import { createFakeServices } from '../support/fakeServices';
import { pressButton, selectOption } from '../support/interactions';
import { createTestDevice, renderApp, setOnline, type TestDevice } from '../support/renderApp';
import { signInTestDevice } from '../support/signInTestDevice';

function getInstant(hours: number, minutes = 0) {
  return new Date(2099, 0, 26, hours, minutes).toISOString();
}

async function createDeviceWithVisit() {
  const device = await createTestDevice();
  const order = await createTestOrder(device.database, {
    visitStart: getInstant(10),
    address: 'Lesnaya St 14',
    assignedTo: device.server.userId,
  });
  return { ...device, orderId: order.id };
}

async function expectReminderTimes({ services }: TestDevice, expected: string[]) {
  await waitFor(() =>
    expect(services.notifications.listReminders().map(({ triggerAt }) => triggerAt)).toEqual(
      expected,
    ),
  );
}

async function renderWithReminder(routeName?: 'Settings') {
  const device = await createDeviceWithVisit();
  await renderApp(device, routeName);
  await expectReminderTimes(device, [getInstant(9)]);
  return device;
}

describe('scheduling', () => {
  it('names the time, the client and the address', async () => {
    const { services } = await renderWithReminder();

    expect(services.notifications.listReminders()).toMatchObject([
      { title: 'Visit at 10:00 · Anna Ivanova', body: 'Lesnaya St 14\nDoes not drain' },
    ]);
  });

  it('drops the reminder of a cancelled order', async () => {
    const device = await renderWithReminder();

    await changeOrderStatus(device.database, device.orderId, 'cancelled');

    await expectReminderTimes(device, []);
  });

  it('follows a reschedule on another device once synced', async () => {
    const device = await renderWithReminder();
    await waitFor(() => expect(device.server.records.findRecord(device.orderId)).toBeTruthy());
    const otherDevice = await signInTestDevice(createFakeServices(device.server.httpConfig));
    await updateOrder(otherDevice.database, device.orderId, { visitStart: getInstant(15) });
    await otherDevice.syncEngine.syncAll();

    await setOnline(device, true);

    await expectReminderTimes(device, [getInstant(14)]);
  });

  it('keeps reminders when the app closes', async () => {
    const device = await renderWithReminder();

    screen.unmount();

    await expectReminderTimes(device, [getInstant(9)]);
  });

  it('drops all reminders when the device is revoked', async () => {
    const device = await renderWithReminder();

    device.server.setFailure('device_revoked');
    await setOnline(device, true);

    await expectReminderTimes(device, []);
  });

  it('asks for the permission when there is a visit to remind of', async () => {
    const device = await createDeviceWithVisit();
    device.services.notifications.hasPermission.mockResolvedValue(false);

    await renderApp(device);

    await expectReminderTimes(device, [getInstant(9)]);
    expect(device.services.notifications.requestPermission).toHaveBeenCalledTimes(1);
  });
});

describe('a tapped reminder', () => {
  it('opens its order', async () => {
    const { services, orderId } = await renderWithReminder();

    await act(async () => services.notifications.openReminder(orderId));

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'OrderCard',
      params: { orderId },
    });
  });

  it('hides the sheet of the covered screen on Android, which cannot show it', async () => {
    const { services, orderId } = await renderWithReminder('Settings');
    await pressButton(/Visit reminders/);
    await screen.findByRole('radio', { name: 'Off' });

    await act(async () => services.notifications.openReminder(orderId));

    const options = screen.queryAllByText('30 minutes before', { includeHiddenElements: true });
    expect(options).toHaveLength(Platform.OS === 'android' ? 0 : 1);
  });

  it('opens its order when it launches the app', async () => {
    const device = await createDeviceWithVisit();
    device.services.notifications.addOpenListener = (listener) => {
      listener(device.orderId);
      return () => undefined;
    };

    await renderApp(device);

    await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('OrderCard'));
  });
});

describe('Settings', () => {
  it.each([
    ['30 minutes before', [getInstant(9, 30)]],
    ['Off', []],
  ])('applies "%s" to the scheduled reminders', async (name, expected) => {
    const device = await renderWithReminder('Settings');

    await pressButton(/Visit reminders/);
    await selectOption(name);

    await expectReminderTimes(device, expected);
  });

  it('explains the exact alarm setting only on Android', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);

    await renderWithReminder('Settings');

    await waitFor(() =>
      expect(screen.queryAllByText('Get reminders on time')).toHaveLength(
        Platform.OS === 'android' ? 1 : 0,
      ),
    );
  });

  it("leads to the app's settings when notifications are refused", async () => {
    const device = await createTestDevice();
    device.services.notifications.hasPermission.mockResolvedValue(false);
    device.services.notifications.requestPermission.mockResolvedValue(false);
    await renderApp(device, 'Settings');

    await pressButton('Allow notifications');

    await waitFor(() => expect(device.services.links.openAppSettings).toHaveBeenCalledTimes(1));
  });
});
