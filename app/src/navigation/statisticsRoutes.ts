export type StatisticsRoutes = { Player: { teamId: string; playerId: string } };
