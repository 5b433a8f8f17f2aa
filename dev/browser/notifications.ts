import type { Notifications } from '../../src/services/device/types';
import { fakeDevice, isPermissionGranted } from './fakeDevice';

export const browserNotifications: Notifications = {
  hasPermission: async () => isPermissionGranted('notifications'),
  requestPermission: async () => isPermissionGranted('notifications'),

  async replaceReminders(reminders) {
    fakeDevice.reminders = reminders;
  },

  addOpenListener(listener) {
    fakeDevice.openReminder = listener;
    return () => {
      fakeDevice.openReminder = null;
    };
  },
};
