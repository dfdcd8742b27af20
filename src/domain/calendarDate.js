import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { set as setDateFields } from 'date-fns/set';
import { startOfDay } from 'date-fns/startOfDay';

/** Returns the local day as `YYYY-MM-DD`, a format that compares correctly as a string. */
export function toCalendarDate(date) {
  return formatISO(date, { representation: 'date' });
}

/** Returns the local start of a `YYYY-MM-DD` day, or null. `new Date(text)` would assume UTC. */
export function parseCalendarDate(text) {
  const date = parseISO(text ?? '');
  return isValid(date) && toCalendarDate(date) === text ? date : null;
}

/** Returns the local day of `day` at the local hour and minute of `time`. */
export function combineDayAndTime(day, time) {
  return setDateFields(startOfDay(day), { hours: time.getHours(), minutes: time.getMinutes() });
}
