import { addDays } from 'date-fns/addDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import { type Period, toCalendarDate } from './dates';
import type { OrderStatus } from './enumerations';
import type { Visit } from './records';

interface PlannedVisit extends Visit {
  isEarlierVisit: boolean;
  order: { status: OrderStatus; assignedTo: string | null };
}

export function addCalendarDays(calendarDate: string, dayCount: number): string {
  return toCalendarDate(addDays(parseISO(calendarDate), dayCount));
}

/** Returns the week, from Monday to Sunday, that contains `calendarDate`. */
export function getWeekPeriod(calendarDate: string): Period {
  const date = parseISO(calendarDate);
  return {
    firstDate: toCalendarDate(startOfISOWeek(date)),
    lastDate: toCalendarDate(endOfISOWeek(date)),
  };
}

export function listPeriodDates({ firstDate, lastDate }: Period): string[] {
  return eachDayOfInterval({ start: parseISO(firstDate), end: parseISO(lastDate) }).map((date) =>
    toCalendarDate(date),
  );
}

/**
 * Returns today's visit that the user is working on, else the next one to drive to, else the
 * latest one that they are late for.
 */
export function findCurrentVisit<Item extends PlannedVisit>(
  sortedVisits: Item[],
  userId: string,
  now: Date,
): Item | undefined {
  const today = toCalendarDate(now);
  const ownVisits = sortedVisits.filter(
    ({ order, visitStart, isEarlierVisit }) =>
      !isEarlierVisit &&
      toCalendarDate(visitStart) === today &&
      (order.assignedTo ?? userId) === userId,
  );
  const scheduledVisits = ownVisits.filter((visit) => visit.order.status === 'scheduled');
  return (
    ownVisits.find((visit) => visit.order.status === 'in_progress') ??
    scheduledVisits.find((visit) => visit.visitEnd > now.toISOString()) ??
    scheduledVisits.at(-1)
  );
}
