import { AppError, ERROR_CODES } from '../../src/domain/errors';

/** `code` is one of ERROR_CODES; without one, the result is an unclassified failure. */
export function createInjectedError(code) {
  return code ? new AppError(code, `Injected failure: ${code}`) : new Error('Injected failure');
}

export function createDiskFullError() {
  return createInjectedError(ERROR_CODES.diskFull);
}
