import type { ExpoConfig } from 'expo/config'
import { withEntitlementsPlist } from 'expo/config-plugins'

const ACCENT = '#C2500A'
const APP_ID = 'app.forecourt.dealer'
const cameraPermission = 'Forecourt uses the camera to photograph your vehicles.'

const config: ExpoConfig = {
  name: 'Forecourt',
  slug: 'forecourt',
  scheme: 'forecourt',
  version: '0.1.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'light',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true, infoPlist: { NSLocalNetworkUsageDescription: 'Forecourt reaches your shop\'s own server on this network.' } },
  android: { package: APP_ID, adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: ACCENT }, blockedPermissions: ['android.permission.RECORD_AUDIO'] },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: ACCENT },
  plugins: [
    'expo-font',
    'expo-image',
    'expo-secure-store',
    '@react-native-community/datetimepicker',
    ['expo-localization', { supportedLocales: ['en', 'pt', 'es'] }],
    ['expo-notifications', { color: ACCENT, icon: './assets/mark.png' }],
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { cameraPermission, photosPermission: 'Forecourt uses the photos that you pick for your vehicles and logo.', microphonePermission: false }],
    // A dealer's own server on the shop's network has no certificate.
    ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
  ],
  // The base also enters native asset paths, so only the web export may have it.
  experiments: process.env.FORECOURT_WEB === '1' ? { baseUrl: '/app' } : {},
  extra: { sentryDsn: process.env.SENTRY_DSN },
}

// Reminders are local. The push entitlement that expo-notifications adds would need a paid Apple account for nothing.
export default withEntitlementsPlist(config, (native) => {
  delete native.modResults['aps-environment']
  return native
})
