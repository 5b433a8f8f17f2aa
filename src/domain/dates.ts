import { addDays } from 'date-fns/addDays';
import { endOfMonth } from 'date-fns/endOfMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';

/** An inclusive range of calendar dates (`YYYY-MM-DD`) in the device's time zone. */
export interface Period {
  firstDate: string;
  lastDate: string;
}

/** A half-open range of instants: `start <= instant < end`. */
export interface InstantRange {
  start: string;
  end: string;
}

/** Returns the calendar date of an instant in the device's time zone. */
export function toCalendarDate(instant: Date | string): string {
  return lightFormat(instant, 'yyyy-MM-dd');
}

export function toInstantRange({ firstDate, lastDate }: Period): InstantRange {
  return {
    start: parseISO(firstDate).toISOString(),
    // Where summer time begins at midnight, `lastDate` may start at 01:00.
    end: startOfDay(addDays(parseISO(lastDate), 1)).toISOString(),
  };
}

export function getMonthPeriod(instant: Date): Period {
  return {
    firstDate: toCalendarDate(startOfMonth(instant)),
    lastDate: toCalendarDate(endOfMonth(instant)),
  };
}
