import type { ReportServices } from '../services/ReportServices';

export function createDeviceReportServices(): ReportServices {
  return {};
}
