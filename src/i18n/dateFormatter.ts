import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isSameYear } from 'date-fns/isSameYear';
import { isThisYear } from 'date-fns/isThisYear';
import { enGB } from 'date-fns/locale/en-GB';
import { ru } from 'date-fns/locale/ru';
import { parseISO } from 'date-fns/parseISO';
import { upperFirst } from 'es-toolkit/string/upperFirst';
import type { TFunction } from 'i18next';

import type { Period } from '../domain/dates';
import type { Language } from '../domain/enumerations';

/** A date, an ISO instant, or a calendar date, which is read in the device's time zone. */
type DateValue = Date | string;

/** The year is left out while it is the current one, except where the example shows it. */
export interface DateFormatter {
  /** `11:30` */
  formatTime: (value: DateValue) => string;
  /** `Tue` */
  formatWeekday: (value: DateValue) => string;
  /** `Jan` */
  formatMonth: (value: DateValue) => string;
  /** `26 Jan` */
  formatShortDate: (value: DateValue) => string;
  /** `26 Jan 2027` */
  formatDate: (value: DateValue) => string;
  /** `26 January 2027` */
  formatLongDate: (value: DateValue) => string;
  /** `Tuesday, 26 January` */
  formatWeekdayDate: (value: DateValue) => string;
  /** `Today`, `Tomorrow`, `Yesterday` or `Tue, 26 Jan` */
  formatRelativeDate: (value: DateValue) => string;
  /** `Today, 11:30` */
  formatDateTime: (value: DateValue) => string;
  /** `Today, 11:30–12:30` */
  formatVisit: (visitStart: DateValue, visitEnd: DateValue | null) => string;
  /** `1–31 January` */
  formatPeriod: (period: Period) => string;
}

const LOCALES = { en: enGB, ru };
// Russian abbreviates weekdays to two letters.
const WEEKDAY_PATTERNS = { en: 'EEE', ru: 'EEEEEE' };
const RELATIVE_DAY_KEYS: Record<number, 'yesterday' | 'today' | 'tomorrow'> = {
  [-1]: 'yesterday',
  0: 'today',
  1: 'tomorrow',
};

function toDate(value: DateValue): Date {
  return typeof value === 'string' ? parseISO(value) : value;
}

export function createDateFormatter(language: Language, t: TFunction): DateFormatter {
  const weekdayPattern = WEEKDAY_PATTERNS[language];

  function formatPattern(value: DateValue, pattern: string): string {
    return upperFirst(format(toDate(value), pattern, { locale: LOCALES[language] }));
  }

  function formatWithOtherYear(value: DateValue, pattern: string): string {
    return formatPattern(value, isThisYear(toDate(value)) ? pattern : `${pattern} yyyy`);
  }

  function formatTime(value: DateValue): string {
    return formatPattern(value, 'HH:mm');
  }

  function formatDate(value: DateValue): string {
    return formatPattern(value, 'd MMM yyyy');
  }

  function formatRelativeDate(value: DateValue): string {
    const key = RELATIVE_DAY_KEYS[differenceInCalendarDays(toDate(value), new Date())];
    return key ? t(`labels.day.${key}`) : formatWithOtherYear(value, `${weekdayPattern}, d MMM`);
  }

  function formatDateTime(value: DateValue): string {
    return `${formatRelativeDate(value)}, ${formatTime(value)}`;
  }

  function formatVisit(visitStart: DateValue, visitEnd: DateValue | null): string {
    if (visitEnd === null) return formatDateTime(visitStart);
    if (isSameDay(toDate(visitStart), toDate(visitEnd)))
      return `${formatDateTime(visitStart)}–${formatTime(visitEnd)}`;
    return `${formatDateTime(visitStart)} – ${formatDateTime(visitEnd)}`;
  }

  function formatPeriod(period: Period): string {
    const firstDate = toDate(period.firstDate);
    const lastDate = toDate(period.lastDate);
    if (isSameDay(firstDate, lastDate)) return formatWithOtherYear(lastDate, 'd MMMM');
    if (isSameMonth(firstDate, lastDate))
      return `${firstDate.getDate()}–${formatWithOtherYear(lastDate, 'd MMMM')}`;
    if (isSameYear(firstDate, lastDate))
      return `${formatPattern(firstDate, 'd MMM')} – ${formatWithOtherYear(lastDate, 'd MMM')}`;
    return `${formatDate(firstDate)} – ${formatDate(lastDate)}`;
  }

  return {
    formatTime,
    formatWeekday: (value) => formatPattern(value, weekdayPattern),
    formatMonth: (value) => formatPattern(value, 'LLL'),
    formatShortDate: (value) => formatWithOtherYear(value, 'd MMM'),
    formatDate,
    formatLongDate: (value) => formatPattern(value, 'd MMMM yyyy'),
    formatWeekdayDate: (value) => formatWithOtherYear(value, 'EEEE, d MMMM'),
    formatRelativeDate,
    formatDateTime,
    formatVisit,
    formatPeriod,
  };
}
