import { daysInWeek } from 'date-fns/constants';
import { groupBy } from 'es-toolkit/array/groupBy';
import { useMemo, useState } from 'react';

import type { QueryState } from '../../components/ui/state/QueryView';
import type { CalendarVisit } from '../../database/repositories/calendar';
import { addCalendarDays, findCurrentVisit, getWeekPeriod } from '../../domain/calendar';
import { type Period, toCalendarDate } from '../../domain/dates';
import {
  useCalendarVisitsQuery,
  useReceivedPaymentsQuery,
} from '../../store/queries/calendarQueries';
import { useUserId } from '../account/useUserId';
import { useWorkspace } from '../account/useWorkspace';
import { usePreferences } from '../usePreferences';

type CalendarView = 'day' | 'week';

export interface Calendar {
  today: string;
  selectedDate: string;
  selectDate: (date: string) => void;
  week: Period;
  /** Selects the same weekday of the previous (-1) or next (1) week. */
  shiftWeek: (offset: -1 | 1) => void;
  view: CalendarView;
  selectView: (view: CalendarView) => void;
  weekQuery: QueryState<CalendarVisit[]>;
  visitsByDate: Record<string, CalendarVisit[]>;
  /** The visits and the net payments of the selected day or week, depending on `view`. */
  visits: CalendarVisit[];
  receivedMinor: number;
  currentVisitId: string | undefined;
}

export function useCalendar(now: Date): Calendar {
  const ownUserId = useUserId();
  const { members } = useWorkspace();
  const { calendarScope } = usePreferences();
  const [view, selectView] = useState<CalendarView>('day');
  // Null follows the clock, so that an app left open overnight shows the new day.
  const [pickedDate, setPickedDate] = useState<string | null>(null);

  const today = toCalendarDate(now);
  const selectedDate = pickedDate ?? today;
  const week = getWeekPeriod(selectedDate);
  const period = view === 'week' ? week : { firstDate: selectedDate, lastDate: selectedDate };
  const userId = calendarScope === 'mine' && members.length > 1 ? ownUserId : null;

  const weekQuery = useCalendarVisitsQuery({ period: week, userId });
  const { data: receivedMinor = 0 } = useReceivedPaymentsQuery({ period, userId });
  const weekVisits = weekQuery.data;
  const visitsByDate = useMemo(
    () => groupBy(weekVisits ?? [], (visit) => toCalendarDate(visit.visitStart)),
    [weekVisits],
  );
  const visits = (view === 'week' ? weekVisits : visitsByDate[selectedDate]) ?? [];

  function selectDate(date: string): void {
    setPickedDate(date === today ? null : date);
  }

  return {
    today,
    selectedDate,
    selectDate,
    week,
    shiftWeek: (offset) => selectDate(addCalendarDays(selectedDate, offset * daysInWeek)),
    view,
    selectView,
    // The previous week's data has nothing for this date, and would flash "No visits planned".
    weekQuery: { ...weekQuery, data: visits.length > 0 ? weekVisits : weekQuery.currentData },
    visitsByDate,
    visits,
    receivedMinor,
    currentVisitId: findCurrentVisit(visits, ownUserId, now)?.id,
  };
}
