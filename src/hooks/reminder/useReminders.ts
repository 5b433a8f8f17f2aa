import { skipToken } from '@reduxjs/toolkit/query';
import { subMinutes } from 'date-fns/subMinutes';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { joinText } from '../../domain/text';
import type { Reminder } from '../../services/device/types';
import { useVisitsToRemindQuery } from '../../store/queries/reminderQueries';
import { useUserId } from '../account/useUserId';
import { useFormat } from '../useFormat';
import { usePreferences } from '../usePreferences';

/** Returns the reminders for the user's own visits, or undefined until the visits are read. */
export function useReminders(): Reminder[] | undefined {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const userId = useUserId();
  const leadMinutes = usePreferences().reminderLeadMinutes;
  const { currentData: visits } = useVisitsToRemindQuery(
    leadMinutes === null ? skipToken : { userId, leadMinutes },
  );

  return useMemo(() => {
    if (leadMinutes === null) return [];
    return visits?.map(({ orderId, visitStart, clientName, address, fault }) => ({
      orderId,
      title: t('reminders.notificationTitle', { time: formatTime(visitStart), client: clientName }),
      body: joinText([address, fault], '\n'),
      triggerAt: subMinutes(visitStart, leadMinutes).toISOString(),
    }));
  }, [visits, leadMinutes, t, formatTime]);
}
