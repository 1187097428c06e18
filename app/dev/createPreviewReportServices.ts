import type { ReportServices } from '../src/services/ReportServices';

export function createPreviewReportServices(): ReportServices {
  return {};
}
