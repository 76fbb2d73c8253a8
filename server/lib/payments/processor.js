export const createProcessor = () => ({});
