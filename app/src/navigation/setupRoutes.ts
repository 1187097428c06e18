export type SetupRoutes = { Settings: undefined; TeamSettings: { teamId: string } };
