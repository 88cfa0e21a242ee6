/** Options for `fc.assert`. Set PROPERTY_RUN_COUNT for a longer run. */
export const PROPERTY_OPTIONS = {
  seed: 20270107,
  numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 300),
};
