import type { ExpoConfig } from 'expo/config'
import { withEntitlementsPlist } from 'expo/config-plugins'

const ACCENT = '#C2500A'
const APP_ID = 'app.forecourt.dealer'
const LANGUAGES = ['en', 'pt', 'es'] as const

/** What iOS shows when it asks for a permission. */
const REASONS = {
  NSCameraUsageDescription: {
    en: 'Forecourt uses the camera to photograph your vehicles.',
    pt: 'O Forecourt usa a câmera para fotografar seus carros.',
    es: 'Forecourt usa la cámara para fotografiar tus coches.',
  },
  NSPhotoLibraryUsageDescription: {
    en: 'Forecourt uses the photos that you pick for your vehicles and logo.',
    pt: 'O Forecourt usa as fotos que você escolher para seus carros e seu logo.',
    es: 'Forecourt usa las fotos que elijas para tus coches y tu logo.',
  },
  // Without it, the share sheet cannot save a picture.
  NSPhotoLibraryAddUsageDescription: {
    en: 'Forecourt saves the artwork of a Story or an ad to your photos.',
    pt: 'O Forecourt salva a arte de um Story ou anúncio nas suas fotos.',
    es: 'Forecourt guarda el diseño de una Story o un anuncio en tus fotos.',
  },
  NSLocalNetworkUsageDescription: {
    en: 'Forecourt reaches the server of your shop on this network.',
    pt: 'O Forecourt acessa o servidor da sua loja nesta rede.',
    es: 'Forecourt se conecta al servidor de tu negocio en esta red.',
  },
}

const reasonsIn = (language: (typeof LANGUAGES)[number]): Record<string, string> =>
  Object.fromEntries(Object.entries(REASONS).map(([key, reason]) => [key, reason[language]]))

const config: ExpoConfig = {
  name: 'Forecourt',
  slug: 'forecourt',
  scheme: 'forecourt',
  version: '0.1.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'light',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true, infoPlist: reasonsIn('en') },
  locales: Object.fromEntries(LANGUAGES.map((language) => [language, { ios: reasonsIn(language) }])),
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: ACCENT },
    // Without it, Android 12 and later may hold a reminder back for an hour.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: ['android.permission.RECORD_AUDIO', 'android.permission.SYSTEM_ALERT_WINDOW'],
    // The stored customers stay out of the user's cloud backup.
    allowBackup: false,
  },
  platforms: ['android', 'ios'],
  plugins: [
    'expo-font',
    'expo-image',
    ['expo-secure-store', { faceIDPermission: false }],
    '@react-native-community/datetimepicker',
    ['expo-localization', { supportedLocales: LANGUAGES }],
    ['expo-notifications', { color: ACCENT, icon: './assets/mark.png' }],
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false }],
    ['expo-image-picker', { microphonePermission: false }],
    [
      'expo-build-properties',
      {
        // A dealer's own server on the shop's network has no certificate.
        android: { usesCleartextTraffic: true },
        // An app built with Xcode 27 does not launch without the scene lifecycle.
        ios: { enableSceneSupport: true },
      },
    ],
  ],
  extra: { sentryDsn: process.env.SENTRY_DSN },
}

// Reminders are local. The push entitlement that expo-notifications adds would need a paid Apple account for nothing.
export default withEntitlementsPlist(config, (native) => {
  delete native.modResults['aps-environment']
  return native
})
