/** A fuzz test's quick, seeded share. `FUZZ_SEED` and `FUZZ_RUNS` in the environment make a long run of it. */
export const fuzzRuns = ({ seed, numRuns }: { seed: number; numRuns: number }) => ({
  seed: Number(process.env.FUZZ_SEED ?? seed),
  numRuns: Number(process.env.FUZZ_RUNS ?? numRuns),
});
