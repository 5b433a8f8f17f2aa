import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { setHours } from 'date-fns/setHours';
import { startOfToday } from 'date-fns/startOfToday';

/** Returns a one-hour visit. A `start` string without an offset is local time. */
export function buildTestVisit(start: Date | string) {
  return { visitStart: new Date(start).toISOString(), visitEnd: addHours(start, 1).toISOString() };
}

export function getTodayAt(hour: number) {
  return setHours(startOfToday(), hour);
}

export function getTomorrowAt(hour: number) {
  return addDays(getTodayAt(hour), 1);
}
