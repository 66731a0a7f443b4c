import {
  GoogleSignin,
  isSuccessResponse,
} from '@react-native-google-signin/google-signin';
import * as AppleAuthentication from 'expo-apple-authentication';
import {
  CryptoDigestAlgorithm,
  digestStringAsync,
  randomUUID,
} from 'expo-crypto';
import {GoogleAuthProvider, OAuthProvider} from 'firebase/auth';
import {Platform} from 'react-native';

import {revokeAppleAuthorization} from './revokeAppleAuthorization';

async function requestAppleCredential() {
  const {FULL_NAME, EMAIL} = AppleAuthentication.AppleAuthenticationScope;
  // Apple signs the hash, and Firebase checks it against the raw value.
  const rawNonce = randomUUID();
  try {
    const {identityToken, fullName} = await AppleAuthentication.signInAsync({
      requestedScopes: [FULL_NAME, EMAIL],
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
    });
    return {
      credential: new OAuthProvider('apple.com').credential({
        idToken: identityToken,
        rawNonce,
      }),
      displayName: [fullName?.givenName, fullName?.familyName]
        .filter(Boolean)
        .join(' '),
    };
  } catch (error) {
    if (error.code === 'ERR_REQUEST_CANCELED') {
      return null;
    }
    throw error;
  }
}

async function requestGoogleCredential(webClientId) {
  GoogleSignin.configure({webClientId});
  await GoogleSignin.hasPlayServices();
  const response = await GoogleSignin.signIn();
  if (!isSuccessResponse(response)) {
    return null;
  }
  // Otherwise the next person on this phone is signed in without a choice.
  await GoogleSignin.signOut();
  return {
    credential: GoogleAuthProvider.credential(response.data.idToken),
    displayName: response.data.user.name,
  };
}

/**
 * `requestCredential` resolves to null when the user cancels. Only Apple has
 * `revokeAuthorization`, which it requires when an account is deleted.
 */
export function createPlatformSignIn({firebaseAuth, googleWebClientId}) {
  return Platform.OS === 'ios'
    ? {
        provider: 'apple',
        requestCredential: requestAppleCredential,
        revokeAuthorization: () => revokeAppleAuthorization(firebaseAuth),
      }
    : {
        provider: 'google',
        requestCredential: () => requestGoogleCredential(googleWebClientId),
      };
}
