export function createTestReportServices() {
  return { state: {}, services: {} };
}
