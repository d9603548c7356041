/** Seeded, so that a run is repeatable. Set TEST_SEED to explore other inputs. */
export function getPropertyOptions(runCount = 100) {
  return { seed: Number(process.env.TEST_SEED ?? 1), numRuns: runCount };
}
