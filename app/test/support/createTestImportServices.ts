export function createTestImportServices() {
  return { state: {}, services: {} };
}
