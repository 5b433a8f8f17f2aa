import { createExpoNotifications } from '../../src/services/device/notifications';

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: async () => ({ granted: false }),
  scheduleNotificationAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const expoNotifications = jest.requireMock('expo-notifications');

const REMINDER = {
  orderId: 'order-1',
  title: 'Visit at 10:00',
  body: 'Lesnaya St 14',
  triggerAt: '2027-01-26T06:00:00.000Z',
};
const RESPONSE = { notification: { request: { identifier: 'order-1' } } };

it("schedules a reminder for its date, under its order's id", async () => {
  await createExpoNotifications().replaceReminders([REMINDER]);

  expect(expoNotifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'order-1',
    content: { title: 'Visit at 10:00', body: 'Lesnaya St 14', sound: true },
    trigger: { type: 'date', date: new Date('2027-01-26T06:00:00.000Z') },
  });
});

it('keeps only the last of two overlapping replacements', async () => {
  const scheduledIds = new Set();
  expoNotifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () =>
    scheduledIds.clear(),
  );
  expoNotifications.scheduleNotificationAsync.mockImplementation(async ({ identifier }) =>
    scheduledIds.add(identifier),
  );
  const { replaceReminders } = createExpoNotifications();

  await Promise.all([
    replaceReminders([REMINDER]),
    replaceReminders([{ ...REMINDER, orderId: 'order-2' }]),
  ]);

  expect([...scheduledIds]).toEqual(['order-2']);
});

it('shows a reminder that fires while the app is open', async () => {
  createExpoNotifications();

  const [handler] = expoNotifications.setNotificationHandler.mock.lastCall;

  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

it('reports a refused permission', async () => {
  expect(await createExpoNotifications().requestPermission()).toBe(false);
});

it('reports the order of a tapped reminder', () => {
  const listener = jest.fn();
  createExpoNotifications().addOpenListener(listener);

  expoNotifications.addNotificationResponseReceivedListener.mock.lastCall[0](RESPONSE);

  expect(listener).toHaveBeenCalledWith('order-1');
});

it('reports the reminder that launched the app only once', () => {
  expoNotifications.getLastNotificationResponse.mockReturnValue(RESPONSE);
  expoNotifications.clearLastNotificationResponse.mockImplementation(() =>
    expoNotifications.getLastNotificationResponse.mockReturnValue(null),
  );
  const { addOpenListener } = createExpoNotifications();
  const listener = jest.fn();

  addOpenListener(listener);
  addOpenListener(listener);

  expect(listener.mock.calls).toEqual([['order-1']]);
});
