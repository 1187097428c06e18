import type { ImportServices } from '../services/ImportServices';

export function createDeviceImportServices(): ImportServices {
  return {};
}
