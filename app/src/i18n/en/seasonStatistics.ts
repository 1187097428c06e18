export const seasonStatistics = {};
