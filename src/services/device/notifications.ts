import { Mutex } from 'async-mutex';
import * as ExpoNotifications from 'expo-notifications';

import type { Notifications, Reminder } from './types';

// Two interleaved replacements would leave reminders of both sets scheduled.
const scheduleMutex = new Mutex();

async function scheduleReminder({ orderId, title, body, triggerAt }: Reminder): Promise<void> {
  await ExpoNotifications.scheduleNotificationAsync({
    identifier: orderId,
    content: { title, body, sound: true },
    trigger: {
      type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
      date: new Date(triggerAt),
    },
  });
}

export function createExpoNotifications(): Notifications {
  // Without a handler, a notification that fires while the app is open is not shown.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    hasPermission: async () => (await ExpoNotifications.getPermissionsAsync()).granted,

    requestPermission: async () => (await ExpoNotifications.requestPermissionsAsync()).granted,

    replaceReminders: (reminders) =>
      scheduleMutex.runExclusive(async () => {
        await ExpoNotifications.cancelAllScheduledNotificationsAsync();
        await Promise.all(reminders.map(scheduleReminder));
      }),

    addOpenListener(listener) {
      function handleResponse(response: ExpoNotifications.NotificationResponse): void {
        // Otherwise the next listener would receive the same response as its launch response.
        ExpoNotifications.clearLastNotificationResponse();
        listener(response.notification.request.identifier);
      }

      const launchResponse = ExpoNotifications.getLastNotificationResponse();
      if (launchResponse) {
        handleResponse(launchResponse);
      }
      const subscription =
        ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
