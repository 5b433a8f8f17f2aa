import { StackActions } from '@react-navigation/native';
import { isFuture } from 'date-fns/isFuture';
import { useEffect } from 'react';

import { useRuntime } from '../../context/RuntimeContext';
import { useNotificationPermission } from '../../hooks/reminder/useNotificationPermission';
import { useReminders } from '../../hooks/reminder/useReminders';
import { navigationRef } from '../../navigation/navigationRef';
import type { Reminder, Services } from '../../services/device/types';
import { selectAccountStage } from '../../store/accountSlice';

function scheduleReminders({ notifications, logger }: Services, reminders: Reminder[]): void {
  notifications
    .replaceReminders(reminders.filter(({ triggerAt }) => isFuture(triggerAt)))
    .catch((error: unknown) => logger.logError('Scheduling reminders failed', error));
}

function openOrder(orderId: string): void {
  navigationRef.dispatch(StackActions.push('OrderCard', { orderId }));
}

/**
 * Keeps the scheduled notifications equal to the user's visits. It must be rendered after the
 * navigator, because the reminder that launched the app opens its order on mount.
 */
export function ReminderScheduler(): null {
  const { services, store } = useRuntime();
  const reminders = useReminders();
  const { isGranted, requestPermission } = useNotificationPermission();
  const needsPermission = isGranted === false && Boolean(reminders?.length);

  // The prompt comes with the first visit, when its purpose is clear. After a refusal the system
  // stops showing it.
  useEffect(() => {
    if (!needsPermission) return;
    requestPermission().catch((error: unknown) =>
      services.logger.logError('Requesting the notification permission failed', error),
    );
  }, [services, needsPermission, requestPermission]);

  useEffect(() => {
    if (reminders && isGranted) scheduleReminders(services, reminders);
  }, [services, reminders, isGranted]);

  // Android also unmounts the app when its activity ends, and reminders must outlive that.
  useEffect(
    () => () => {
      if (selectAccountStage(store.getState()) !== 'ready') scheduleReminders(services, []);
    },
    [services, store],
  );

  useEffect(() => services.notifications.addOpenListener(openOrder), [services]);

  return null;
}
