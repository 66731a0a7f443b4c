import * as AppleAuthentication from 'expo-apple-authentication';
import Constants from 'expo-constants';

const PROVIDER_ID = 'apple.com';
const REVOKE_URL =
  'https://identitytoolkit.googleapis.com/v2/accounts:revokeToken';
const REVOKE_TIMEOUT_MS = 10_000;

/**
 * Revokes Sign in with Apple, if the current user has it. Apple prompts for a
 * confirmation, and returns an authorization code. The Firebase JS SDK can revoke
 * only an access token, so this sends the request of the Firebase iOS SDK: with
 * the bundle identifier and without `redirectUri`.
 */
export async function revokeAppleAuthorization({currentUser, config}) {
  if (
    !currentUser?.providerData.some(
      ({providerId}) => providerId === PROVIDER_ID,
    )
  ) {
    return;
  }
  const {authorizationCode} = await AppleAuthentication.signInAsync();
  const idToken = await currentUser.getIdToken();
  const controller = new AbortController();
  const timerId = setTimeout(() => controller.abort(), REVOKE_TIMEOUT_MS);
  const response = await fetch(`${REVOKE_URL}?key=${config.apiKey}`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      'X-Ios-Bundle-Identifier': Constants.expoConfig.ios.bundleIdentifier,
    },
    body: JSON.stringify({
      providerId: PROVIDER_ID,
      tokenType: 'CODE',
      token: authorizationCode,
      idToken,
    }),
    signal: controller.signal,
  }).finally(() => clearTimeout(timerId));
  if (!response.ok) {
    throw new Error(`accounts:revokeToken returned status ${response.status}`);
  }
}
