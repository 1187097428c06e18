import { initialWindowMetrics } from 'react-native-safe-area-context';
import { v7 as createUuidV7 } from 'uuid';
import type { Services } from '../services/Services';
import { createDeviceImportServices } from './createDeviceImportServices';
import { createDeviceReportServices } from './createDeviceReportServices';
import { deviceChart } from './deviceChart';
import { DeviceDatePicker } from './DeviceDatePicker';
import { keepDeviceScreenAwake } from './keepDeviceScreenAwake';
import { openDeviceSqlConnection } from './openDeviceSqlConnection';
import { playDeviceHaptic } from './playDeviceHaptic';

export function createDeviceServices(): Services {
  return {
    ...createDeviceImportServices(),
    ...createDeviceReportServices(),
    openSqlConnection: openDeviceSqlConnection,
    getNow: Date.now,
    generateId: () => createUuidV7(),
    reportError: console.error,
    playHaptic: playDeviceHaptic,
    keepScreenAwake: keepDeviceScreenAwake,
    initialWindowMetrics,
    chart: deviceChart,
    DatePicker: DeviceDatePicker,
  };
}
