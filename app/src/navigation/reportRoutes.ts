export type ReportRoutes = { SentReports: undefined };
