import { v7 as createUuidV7 } from 'uuid';
import type { Services } from '../src/services/Services';
import { createPreviewImportServices } from './createPreviewImportServices';
import { createPreviewReportServices } from './createPreviewReportServices';
import { createPreviewSyncServices, SERVER_URL } from './createPreviewSyncServices';
import { isSwitchOn } from './previewSwitches';
import { browserChart } from './standIns/browserChart';
import { openBrowserSqlConnection } from './standIns/openBrowserSqlConnection';
import { simulateFullStorage } from './standIns/simulateFullStorage';
import { TextDatePicker } from './standIns/TextDatePicker';

export function createPreviewServices(): Services {
  // Each value of the `device` parameter is a phone with a database of its own. The fake server and
  // the real one have different accounts, and so different phones.
  const deviceNumber = new URLSearchParams(location.search).get('device') ?? '1';
  const deviceName = SERVER_URL ? `${deviceNumber}-real-server` : deviceNumber;
  return {
    ...createPreviewImportServices(),
    ...createPreviewReportServices(),
    ...createPreviewSyncServices(deviceName),
    openSqlConnection: async () =>
      simulateFullStorage(await openBrowserSqlConnection(deviceName), () =>
        isSwitchOn('isStorageFull'),
      ),
    getNow: () => Date.now(),
    generateId: () => createUuidV7(),
    reportError: console.error,
    setNativeTheme: () => undefined,
    playHaptic: () => undefined,
    keepScreenAwake: () => () => undefined,
    initialWindowMetrics: null,
    chart: browserChart,
    DatePicker: TextDatePicker,
  };
}
