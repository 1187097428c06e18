import { v7 as createUuidV7 } from 'uuid';
import type { Services } from '../src/services/Services';
import { createPreviewImportServices } from './createPreviewImportServices';
import { createPreviewReportServices } from './createPreviewReportServices';
import { isSwitchOn } from './previewSwitches';
import { browserChart } from './standIns/browserChart';
import { openBrowserSqlConnection } from './standIns/openBrowserSqlConnection';
import { simulateFullStorage } from './standIns/simulateFullStorage';
import { TextDatePicker } from './standIns/TextDatePicker';

export function createPreviewServices(): Services {
  // Each value of the `device` parameter is a phone with a database of its own.
  const deviceName = new URLSearchParams(location.search).get('device') ?? '1';
  return {
    ...createPreviewImportServices(),
    ...createPreviewReportServices(),
    openSqlConnection: async () =>
      simulateFullStorage(await openBrowserSqlConnection(deviceName), () =>
        isSwitchOn('isStorageFull'),
      ),
    getNow: () => Date.now(),
    generateId: () => createUuidV7(),
    reportError: console.error,
    playHaptic: () => undefined,
    keepScreenAwake: () => () => undefined,
    initialWindowMetrics: null,
    chart: browserChart,
    DatePicker: TextDatePicker,
  };
}
