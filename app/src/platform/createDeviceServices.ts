import { Appearance } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { v7 as createUuidV7 } from 'uuid';
import buildSettings from '../../buildSettings.json';
import { createApolloApi } from '../api/createApolloApi';
import { createErrorReporter } from '../api/createErrorReporter';
import { parseBuildSettings } from '../api/parseBuildSettings';
import type { Services } from '../services/Services';
import { createDeviceImportServices } from './createDeviceImportServices';
import { createDeviceReportServices } from './createDeviceReportServices';
import { deviceChart } from './deviceChart';
import { DeviceDatePicker } from './DeviceDatePicker';
import { keepDeviceScreenAwake } from './keepDeviceScreenAwake';
import { keychainTokenStore } from './keychainTokenStore';
import { openDeviceSqlConnection } from './openDeviceSqlConnection';
import { playDeviceHaptic } from './playDeviceHaptic';
import { reportUncaughtErrors } from './reportUncaughtErrors';
import { reportUnhandledRejections } from './reportUnhandledRejections';
import { subscribeToDeviceReconnect } from './subscribeToDeviceReconnect';

export function createDeviceServices(): Services {
  const { serverUrl, rollbarAccessToken } = parseBuildSettings(buildSettings, {
    isRelease: !__DEV__,
  });
  const reportError = createErrorReporter(rollbarAccessToken);
  reportUncaughtErrors(reportError);
  // A debug build keeps React Native's tracker, which shows a rejection in LogBox.
  if (!__DEV__) reportUnhandledRejections(reportError);
  return {
    ...createDeviceImportServices(),
    ...createDeviceReportServices(),
    openSqlConnection: openDeviceSqlConnection,
    createServerApi: serverUrl
      ? (tokenStore) => createApolloApi({ serverUrl, fetch }, tokenStore)
      : null,
    tokenStore: keychainTokenStore,
    subscribeToReconnect: subscribeToDeviceReconnect,
    getNow: Date.now,
    generateId: () => createUuidV7(),
    reportError(error) {
      console.error(error);
      void reportError(error);
    },
    playHaptic: playDeviceHaptic,
    keepScreenAwake: keepDeviceScreenAwake,
    initialWindowMetrics,
    setNativeTheme: (theme) =>
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    chart: deviceChart,
    DatePicker: DeviceDatePicker,
  };
}
