import { hoursToMinutes } from 'date-fns/hoursToMinutes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { useServices } from '../../context/RuntimeContext';
import { useNotificationPermission } from '../../hooks/reminder/useNotificationPermission';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { usePreferences, useUpdatePreferences } from '../../hooks/usePreferences';
import { spacing } from '../../theme/tokens';
import { OptionRow } from '../settings/OptionRow';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';

const LEAD_MINUTES = [15, 30];
const LEAD_HOURS = [1, 2];
const ANDROID_14_API_LEVEL = 34;

/** Since Android 14 only the user can allow exact alarms, and Expo cannot read that setting. */
function needsExactAlarmConsent(): boolean {
  return Platform.OS === 'android' && Platform.Version >= ANDROID_14_API_LEVEL;
}

export function ReminderSettings(): ReactElement {
  const { t } = useTranslation();
  const { links } = useServices();
  const { reminderLeadMinutes } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const { isGranted, requestPermission } = useNotificationPermission();

  // Once the system no longer shows its prompt, only its settings can grant the permission.
  const allowNotifications = useAsyncAction(async () => {
    if (!(await requestPermission())) await links.openAppSettings();
  });

  const openAppSettings = useAsyncAction(() => links.openAppSettings());
  const options = [
    ...LEAD_MINUTES.map((count) => ({
      value: count,
      label: t('reminders.minutesBefore', { count }),
    })),
    ...LEAD_HOURS.map((count) => ({
      value: hoursToMinutes(count),
      label: t('reminders.hoursBefore', { count }),
    })),
    { value: null, label: t('reminders.off') },
  ];

  return (
    <>
      <OptionRow
        icon="bell-outline"
        title={t('reminders.title')}
        options={options}
        value={reminderLeadMinutes}
        onChange={(value) => updatePreferences({ reminderLeadMinutes: value })}
      />
      {isGranted && reminderLeadMinutes !== null && needsExactAlarmConsent() && (
        <ListRow
          hasChevron
          icon="alarm"
          title={t('reminders.exactTime.title')}
          subtitle={t('reminders.exactTime.hint')}
          onPress={openAppSettings.run}
        />
      )}
      {isGranted === false && reminderLeadMinutes !== null && (
        <View style={styles.notice}>
          <Notice
            tone="warning"
            icon="bell-off-outline"
            message={t('reminders.blocked')}
            action={{ label: t('reminders.allow'), onPress: allowNotifications.run }}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ notice: { paddingBottom: spacing.md } });
