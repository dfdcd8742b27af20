import { runInThisContext } from 'node:vm';

// Jest gives each test file a copy of process.env, and only the original changes the time zone.
const { env } = runInThisContext('process');

/** Runs a synchronous callback with `timeZone`, an IANA name, as the local time zone. */
export function runInTimeZone(timeZone, callback) {
  const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  env.TZ = timeZone;
  try {
    return callback();
  } finally {
    env.TZ = originalTimeZone;
  }
}
