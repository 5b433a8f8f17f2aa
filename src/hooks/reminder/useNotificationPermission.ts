import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../context/RuntimeContext';

interface NotificationPermission {
  /** Null until the system has answered. */
  isGranted: boolean | null;
  requestPermission: () => Promise<boolean>;
}

export function useNotificationPermission(): NotificationPermission {
  const { notifications, logger } = useServices();
  const [isGranted, setIsGranted] = useState<boolean | null>(null);

  useEffect(() => {
    function checkPermission(): void {
      notifications
        .hasPermission()
        .then(setIsGranted, (error: unknown) =>
          logger.logError('Reading the notification permission failed', error),
        );
    }
    checkPermission();
    // The user may change the permission in the system settings.
    const subscription = AppState.addEventListener('change', checkPermission);
    return () => subscription.remove();
  }, [notifications, logger]);

  const requestPermission = useCallback(async () => {
    const isGrantedNow = await notifications.requestPermission();
    setIsGranted(isGrantedNow);
    return isGrantedNow;
  }, [notifications]);

  return { isGranted, requestPermission };
}
