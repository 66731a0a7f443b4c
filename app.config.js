const APPLICATION_ID = process.env.APPLICATION_ID ?? 'app.dryfit';
const BRAND_BACKGROUND_COLOR = '#0B0D12';
const CAMERA_USAGE =
  'Dryfit uses the camera to find surfaces and show your model in the room. No picture leaves this phone unless you share it.';

module.exports = {
  name: 'Dryfit',
  slug: 'dryfit',
  scheme: 'dryfit',
  version: require('./package.json').version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './src/assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    usesAppleSignIn: true,
    // Viro's framework is built for this version.
    deploymentTarget: '17.6',
    // App Store Connect rejects an app without a string for each API that linked
    // code references (ITMS-90683). A string alone shows no prompt.
    infoPlist: {
      NSLocationWhenInUseUsageDescription:
        'Dryfit’s AR library can use your location, but Dryfit never turns that on. You can safely decline.',
      NSMicrophoneUsageDescription:
        'Dryfit’s AR library can record sound, but Dryfit never turns that on. You can safely decline.',
      NSPhotoLibraryAddUsageDescription:
        'Dryfit adds a snapshot to your photos when you choose Save Image.',
      NSPhotoLibraryUsageDescription:
        'Dryfit only adds the snapshots that you save. It never reads your photos.',
    },
    config: {usesNonExemptEncryption: false},
  },
  android: {
    package: APPLICATION_ID,
    // Designs and pin photos must not leave the phone in a backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './src/assets/adaptive-icon.png',
      backgroundColor: BRAND_BACKGROUND_COLOR,
    },
    // The template and library manifests declare these, and Dryfit uses none.
    blockedPermissions: [
      'android.permission.NFC',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.oculus.permission.EYE_TRACKING',
    ],
  },
  plugins: [
    // Expo runs these in reverse order, so this one corrects Viro's output.
    './plugins/withBrowserQuery',
    [
      '@reactvision/react-viro',
      {
        provider: 'none',
        android: {xRMode: ['AR']},
        ios: {cameraUsagePermission: CAMERA_USAGE},
      },
    ],
    ['./plugins/withAsyncStorageSize', {sizeMegabytes: 64}],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_USAGE,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-secure-store', {faceIDPermission: false}],
    [
      'expo-splash-screen',
      {
        image: './src/assets/splash.png',
        imageWidth: 160,
        backgroundColor: BRAND_BACKGROUND_COLOR,
      },
    ],
    'expo-apple-authentication',
  ],
};
