/** Equals `versionName` on Android and `MARKETING_VERSION` on iOS. */
export const APP_VERSION = '1.0.0';
