import type { use as registerChartExtension } from 'echarts/core';
import type { ComponentType, Ref } from 'react';
import type { Metrics } from 'react-native-safe-area-context';
import type { CreateServerApi, TokenStore } from '../api/ServerApi';
import type { ImportServices } from './ImportServices';
import type { ReportServices } from './ReportServices';
import type { SqlConnection } from './SqlConnection';

export interface ChartViewProps {
  /** Receives the element that `echarts.init` draws into. */
  elementRef: Ref<never>;
  width: number;
  height: number;
}

export interface ChartService {
  ChartView: ComponentType<ChartViewProps>;
  renderer: Parameters<typeof registerChartExtension>[0];
}

/** The picker is open while it is mounted. */
export interface DatePickerProps {
  label: string;
  mode: 'date' | 'time';
  value: Date;
  isDark: boolean;
  onChange: (value: Date) => void;
  onClose: () => void;
}

export type HapticEffect = 'selection' | 'success' | 'error';

/** Everything outside the app's own code. Each entry point builds one and passes it to `App`. */
export interface Services extends ImportServices, ReportServices {
  openSqlConnection: () => Promise<SqlConnection>;
  /** Null in a build without a server address. */
  createServerApi: CreateServerApi | null;
  tokenStore: TokenStore;
  /** Calls `listener` when the phone joins a network. Returns the function that unsubscribes. */
  subscribeToReconnect: (listener: () => void) => () => void;
  /** Milliseconds since the Unix epoch. */
  getNow: () => number;
  /** Returns a UUIDv7. */
  generateId: () => string;
  reportError: (error: unknown) => void;
  playHaptic: (effect: HapticEffect) => void;
  /** Returns the function that lets the screen sleep again. */
  keepScreenAwake: () => () => void;
  /** Applies `theme` to native dialogs, pickers and share sheets. */
  setNativeTheme: (theme: 'system' | 'light' | 'dark') => void;
  initialWindowMetrics: Metrics | null;
  chart: ChartService;
  DatePicker: ComponentType<DatePickerProps>;
}
