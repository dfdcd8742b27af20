import { parseCalendarDate, toCalendarDate } from './calendarDate';
import { countCharacters } from './text';

export const MAX_NAME_LENGTH = 60;
export const MAX_NOTES_LENGTH = 4000;
export const MAX_CAPTION_LENGTH = 200;
export const MAX_PHOTO_COUNT = 40;

// trim() keeps zero-width characters and direction marks, which render as nothing.
const BLANK_PATTERN = /^[\s\u200b-\u200f\u2060]*$/;

// Each validator returns a message for the maker, or null.

function validateLength(text, maxLength, fieldName) {
  return countCharacters(text) > maxLength
    ? `Keep the ${fieldName} to ${maxLength} characters or fewer.`
    : null;
}

export function validateProjectName(name) {
  return BLANK_PATTERN.test(name)
    ? 'Give this basket a name.'
    : validateLength(name.trim(), MAX_NAME_LENGTH, 'name');
}

export function validateProjectNotes(notes) {
  return validateLength(notes, MAX_NOTES_LENGTH, 'notes');
}

export function validateCaption(caption) {
  return validateLength(caption, MAX_CAPTION_LENGTH, 'caption');
}

function validateDate(calendarDate, now, fieldName) {
  if (calendarDate === null) return null;
  if (!parseCalendarDate(calendarDate)) return `The ${fieldName} is not a day in the calendar.`;
  return calendarDate > toCalendarDate(now) ? `The ${fieldName} cannot be in the future.` : null;
}

export function validateProjectDates({ startedAt = null, finishedAt = null }, now) {
  const isFinishBeforeStart = startedAt !== null && finishedAt !== null && finishedAt < startedAt;
  return (
    validateDate(startedAt, now, 'start date') ??
    validateDate(finishedAt, now, 'finish date') ??
    (isFinishBeforeStart ? 'The finish date cannot be before the start date.' : null)
  );
}
