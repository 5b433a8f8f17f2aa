import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { eachYearOfInterval } from 'date-fns/eachYearOfInterval';
import { max } from 'date-fns/max';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { getMonthPeriod, toCalendarDate, type Period } from './dates';

export type IntervalUnit = 'day' | 'week' | 'month' | 'year';

const MAX_INTERVAL_COUNT = 13;

function countDays({ firstDate, lastDate }: Period): number {
  return differenceInCalendarDays(parseISO(lastDate), parseISO(firstDate)) + 1;
}

/** Returns the month before a calendar month, and otherwise the preceding period of equal length. */
export function getPreviousPeriod(period: Period): Period {
  const firstDate = parseISO(period.firstDate);
  const previousDay = subDays(firstDate, 1);
  if (isEqual(period, getMonthPeriod(firstDate))) return getMonthPeriod(previousDay);
  return {
    firstDate: toCalendarDate(subDays(firstDate, countDays(period))),
    lastDate: toCalendarDate(previousDay),
  };
}

export function getIntervalUnit(period: Period): IntervalUnit {
  const dayCount = countDays(period);
  if (dayCount <= 10) return 'day';
  if (dayCount <= 36) return 'week';
  return dayCount <= 366 ? 'month' : 'year';
}

function listUnitStarts(unit: IntervalUnit, start: Date, end: Date): Date[] {
  switch (unit) {
    case 'day':
      return eachDayOfInterval({ start, end });
    case 'week':
      return eachWeekOfInterval({ start, end }, { weekStartsOn: 1 });
    case 'month':
      return eachMonthOfInterval({ start, end });
    case 'year':
      return eachYearOfInterval({ start, end });
  }
}

/** Splits `period` into the consecutive intervals that its chart shows. */
export function splitPeriod(period: Period): Period[] {
  const firstDate = parseISO(period.firstDate);
  const unitStarts = listUnitStarts(getIntervalUnit(period), firstDate, parseISO(period.lastDate));
  const unitsPerInterval = Math.ceil(unitStarts.length / MAX_INTERVAL_COUNT);
  const starts = unitStarts.filter((_, index) => index % unitsPerInterval === 0);
  return starts.map((start, index) => {
    const nextStart = starts[index + 1];
    return {
      firstDate: toCalendarDate(max([start, firstDate])),
      lastDate: nextStart ? toCalendarDate(subDays(nextStart, 1)) : period.lastDate,
    };
  });
}
