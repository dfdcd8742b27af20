export const ERROR_CODES = {
  cameraUnavailable: 'cameraUnavailable',
  diskFull: 'diskFull',
  invalidInput: 'invalidInput',
  newerDatabase: 'newerDatabase',
  notFound: 'notFound',
  photoLimitReached: 'photoLimitReached',
  unreadablePhoto: 'unreadablePhoto',
};

/** Screens choose their text by `code`; `message` is for developers. */
export class AppError extends Error {
  constructor(code, message, cause) {
    super(message, { cause });
    this.name = 'AppError';
    this.code = code;
  }
}

export function assertValid(parameterName, validationMessage) {
  if (validationMessage !== null) {
    throw new AppError(ERROR_CODES.invalidInput, `Invalid ${parameterName}: ${validationMessage}`);
  }
}

/** For best-effort operations. Resolves once promise has settled, with either outcome. */
export function ignoreRejection(promise) {
  return Promise.allSettled([promise]);
}
