export interface DeviceProfile {
  name: string;
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
  colorScheme: 'light' | 'dark';
  fontScale: number;
  /** When false, only the scenarios with `isPrimary` run. */
  includesAllScenarios: boolean;
}

export const PHONE_PROFILE: DeviceProfile = {
  name: 'phone',
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
  colorScheme: 'light',
  fontScale: 1,
  includesAllScenarios: true,
};

const TABLET_PROFILE = {
  ...PHONE_PROFILE,
  insets: { top: 24, bottom: 20 },
  includesAllScenarios: false,
};

export const DEVICE_PROFILES: DeviceProfile[] = [
  PHONE_PROFILE,
  {
    ...PHONE_PROFILE,
    name: 'small-dark',
    viewport: { width: 360, height: 640 },
    insets: { top: 24, bottom: 16 },
    colorScheme: 'dark',
  },
  { ...PHONE_PROFILE, name: 'large-text', fontScale: 1.8 },
  { ...TABLET_PROFILE, name: 'tablet-portrait', viewport: { width: 820, height: 1180 } },
  { ...TABLET_PROFILE, name: 'tablet-landscape', viewport: { width: 1180, height: 820 } },
];
