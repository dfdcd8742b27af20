import * as fc from 'fast-check';

const SEED = 20270109;
const DEFAULT_RUN_COUNT = 500;

/** Runs assertValue on a repeatable sample of arbitrary. */
export function assertProperty(arbitrary, assertValue, { runCount = DEFAULT_RUN_COUNT } = {}) {
  fc.assert(fc.property(arbitrary, assertValue), { seed: SEED, numRuns: runCount });
}
