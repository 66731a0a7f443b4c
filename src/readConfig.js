/** Reads the build's settings. Expo inlines each variable where it is named. */
export function readConfig() {
  const variables = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID:
      process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID:
      process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
  };
  const missingNames = Object.keys(variables).filter(name => !variables[name]);
  if (missingNames.length > 0) {
    throw new Error(
      `Missing environment variables: ${missingNames.join(', ')}. Copy .env.example to .env and set them.`,
    );
  }
  return {
    firebaseOptions: {
      apiKey: variables.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: variables.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    },
    googleWebClientId: variables.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
  };
}
