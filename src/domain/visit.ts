import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { parseISO } from 'date-fns/parseISO';
import { set } from 'date-fns/set';
import { setHours } from 'date-fns/setHours';
import { sortBy } from 'es-toolkit/array/sortBy';
import { uniq } from 'es-toolkit/array/uniq';
import { range } from 'es-toolkit/math/range';

import { toCalendarDate } from './dates';
import type { Order, Visit } from './records';

type OptionalVisit = Pick<Order, 'visitStart' | 'visitEnd'>;

/** A visit while it is being picked: the calendar date may be set before the time. */
export interface VisitSelection extends OptionalVisit {
  visitDate: string | null;
}

export const NO_VISIT: VisitSelection = { visitDate: null, visitStart: null, visitEnd: null };

const DEFAULT_DURATION_MINUTES = 60;
const FIRST_SLOT_HOUR = 8;
const LAST_SLOT_HOUR = 20;

function createVisit(start: Date | string, durationMinutes = DEFAULT_DURATION_MINUTES): Visit {
  return {
    visitStart: new Date(start).toISOString(),
    visitEnd: addMinutes(start, durationMinutes).toISOString(),
  };
}

function getDurationMinutes({ visitStart, visitEnd }: OptionalVisit): number {
  if (visitStart === null || visitEnd === null || visitEnd <= visitStart)
    return DEFAULT_DURATION_MINUTES;
  return differenceInMinutes(visitEnd, visitStart);
}

function combineDateAndTime(calendarDate: string, time: Date): Date {
  return set(parseISO(calendarDate), { hours: time.getHours(), minutes: time.getMinutes() });
}

export function toVisitSelection({ visitStart, visitEnd }: OptionalVisit): VisitSelection {
  if (visitStart === null) return NO_VISIT;
  return {
    visitDate: toCalendarDate(visitStart),
    visitStart,
    visitEnd: visitEnd ?? createVisit(visitStart).visitEnd,
  };
}

/** Starts the visit at the time of day of `time` and keeps its duration. With no date yet, `time` gives that too. */
export function changeVisitStart(selection: VisitSelection, time: Date): VisitSelection {
  const visitDate = selection.visitDate ?? toCalendarDate(time);
  return {
    visitDate,
    ...createVisit(combineDateAndTime(visitDate, time), getDurationMinutes(selection)),
  };
}

export function changeVisitEnd(
  { visitDate, visitStart }: VisitSelection,
  time: Date,
): VisitSelection {
  return {
    visitDate,
    visitStart,
    visitEnd: combineDateAndTime(visitDate ?? toCalendarDate(time), time).toISOString(),
  };
}

/** Keeps the time of day and the duration. */
export function changeVisitDate(selection: VisitSelection, visitDate: string): VisitSelection {
  if (selection.visitStart === null) return { ...NO_VISIT, visitDate };
  return changeVisitStart({ ...selection, visitDate }, new Date(selection.visitStart));
}

/** Returns the hourly slots of `visitDate` that have not ended, and the slot at `selectedStart`. */
export function listTimeSlots(visitDate: string, selectedStart: string | null, now: Date): Visit[] {
  const hourlyStarts = range(FIRST_SLOT_HOUR, LAST_SLOT_HOUR + 1)
    .map((hour) => createVisit(setHours(parseISO(visitDate), hour)))
    .filter((slot) => slot.visitEnd > now.toISOString())
    .map((slot) => slot.visitStart);
  const starts = selectedStart === null ? hourlyStarts : uniq([...hourlyStarts, selectedStart]);
  return sortBy(
    starts.map((start) => createVisit(start)),
    ['visitStart'],
  );
}

export function findOverlappingVisit<Other extends Visit>(
  { visitStart, visitEnd }: OptionalVisit,
  otherVisits: Other[],
): Other | undefined {
  if (visitStart === null || visitEnd === null) return undefined;
  return otherVisits.find((other) => other.visitStart < visitEnd && visitStart < other.visitEnd);
}
