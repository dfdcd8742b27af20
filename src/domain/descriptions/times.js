import { daysInWeek } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

import { parseCalendarDate } from '../calendarDate';

const RELATIVE_DAY_NAMES = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };
const FULL_DATE_PATTERN = 'd MMMM yyyy';

export function formatClockTime(date) {
  return format(date, 'HH:mm');
}

export function formatCalendarDate(calendarDate) {
  return format(parseCalendarDate(calendarDate), FULL_DATE_PATTERN);
}

export function formatTimestamp(isoTimestamp) {
  const date = new Date(isoTimestamp);
  return `${format(date, FULL_DATE_PATTERN)}, ${formatClockTime(date)}`;
}

function formatWithOptionalYear(date, pattern, now) {
  return format(date, date.getFullYear() === now.getFullYear() ? pattern : `${pattern} yyyy`);
}

/** For example "Sat 16 Jan". */
export function formatShortDay(date, now) {
  return formatWithOptionalYear(date, 'EEE d MMM', now);
}

/** "today", "Friday" for a day in the coming week, or "3 January". */
export function formatRelativeDay(date, now) {
  const dayOffset = differenceInCalendarDays(date, now);
  if (RELATIVE_DAY_NAMES[dayOffset]) return RELATIVE_DAY_NAMES[dayOffset];
  return dayOffset > 0 && dayOffset < daysInWeek
    ? format(date, 'EEEE')
    : formatWithOptionalYear(date, 'd MMMM', now);
}

function hasRelativeDayName(date, now) {
  return differenceInCalendarDays(date, now) in RELATIVE_DAY_NAMES;
}

/** "09:00 tomorrow" or "09:00 on Friday". */
export function formatRelativeTime(date, now) {
  const separator = hasRelativeDayName(date, now) ? ' ' : ' on ';
  return `${formatClockTime(date)}${separator}${formatRelativeDay(date, now)}`;
}

/** "09:00 tomorrow", or only "Friday" for a date more than one calendar day from now. */
export function formatApproximateTime(date, now) {
  return hasRelativeDayName(date, now)
    ? formatRelativeTime(date, now)
    : formatRelativeDay(date, now);
}
