import fc from 'fast-check';

/** Checks a fast-check property on the same inputs in every run. */
export const forAll = (...arbitrariesAndCheck) =>
  fc.assert(fc.property(...arbitrariesAndCheck), {
    seed: 698151,
    numRuns: 500,
  });
