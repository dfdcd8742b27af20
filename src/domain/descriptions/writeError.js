import { ERROR_CODES } from '../errors';

export function describeWriteError(error) {
  return error.code === ERROR_CODES.diskFull
    ? 'Not enough space; the change was not saved. Free some space and try again.'
    : 'The change could not be saved. Try again.';
}
