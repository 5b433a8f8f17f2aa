import { useState } from 'react';

import { getMonthPeriod, toCalendarDate, type Period } from '../../domain/dates';
import { getPreviousPeriod } from '../../domain/financePeriods';

export const PERIOD_KINDS = ['thisMonth', 'lastMonth', 'custom'] as const;
type PeriodKind = (typeof PERIOD_KINDS)[number];

export interface PeriodSelection {
  kind: PeriodKind;
  period: Period;
  selectKind: (kind: PeriodKind) => void;
  selectFirstDate: (firstDate: string) => void;
  selectLastDate: (lastDate: string) => void;
}

/** Moving one end of the custom period past the other moves both. */
export function usePeriodSelection(): PeriodSelection {
  const now = new Date();
  const thisMonth = getMonthPeriod(now);
  const [kind, selectKind] = useState<PeriodKind>('thisMonth');
  const [custom, setCustom] = useState<Period>({ ...thisMonth, lastDate: toCalendarDate(now) });
  const periods = { thisMonth, lastMonth: getPreviousPeriod(thisMonth), custom };

  return {
    kind,
    period: periods[kind],
    selectKind,
    selectFirstDate: (firstDate) =>
      setCustom({ firstDate, lastDate: firstDate > custom.lastDate ? firstDate : custom.lastDate }),
    selectLastDate: (lastDate) =>
      setCustom({ firstDate: lastDate < custom.firstDate ? lastDate : custom.firstDate, lastDate }),
  };
}
