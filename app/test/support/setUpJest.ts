import { configure } from '@testing-library/react-native';
import { Platform, ReactNativeVersion } from 'react-native';

// React Native defines these globals on a phone, and ECharts reads them to detect the platform.
globalThis.self = globalThis;
Object.defineProperty(globalThis, 'navigator', {
  value: { product: 'ReactNative' },
  configurable: true,
});

// The preset reports version 1000.0.0, for which the drawer loads the deprecated InteractionManager.
const { major, minor, patch } = ReactNativeVersion;
Object.assign(Platform.constants.reactNativeVersion, { major, minor, patch });

configure({ asyncUtilTimeout: 20_000 });
