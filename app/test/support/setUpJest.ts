import { configure } from '@testing-library/react-native';

// React Native defines these globals on a phone, and ECharts reads them to detect the platform.
globalThis.self = globalThis;
Object.defineProperty(globalThis, 'navigator', {
  value: { product: 'ReactNative' },
  configurable: true,
});

configure({ asyncUtilTimeout: 20_000 });
