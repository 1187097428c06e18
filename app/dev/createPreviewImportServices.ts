import type { ImportServices } from '../src/services/ImportServices';

export function createPreviewImportServices(): ImportServices {
  return {};
}
