import {createContext, use} from 'react';

/**
 * Everything that the app takes from outside. Each `subscribe` returns the
 * function that unsubscribes.
 *
 * @typedef {object} Services
 * @property {object} appState `isForeground()` and `subscribe`; `isActive()` and `subscribeToActive`.
 * @property {object} backButton `subscribe` to Android's back button.
 * @property {(bytes: Uint8Array) => Promise<string>} computeChecksum SHA-256, in hexadecimal.
 * @property {(directory: string) => object} createFileStore Atomic file access under `directory`.
 * @property {() => string} createUuid A random UUID.
 * @property {object} graphics Loads textures and saves GL snapshots.
 * @property {object} haptics `playSelection`, `playImpact` and `playSuccess`.
 * @property {object} images `saveJpeg`, which scales and crops a picture.
 * @property {object} keyValueStorage AsyncStorage's interface.
 * @property {object} links Opens URLs, and reports incoming ones.
 * @property {object} network `isOnline()` and `subscribe`.
 * @property {object} permissions The camera permission, and `openSettings`.
 * @property {object} platformSignIn Apple's or Google's credential.
 * @property {object} printing `savePdf`, which renders HTML.
 * @property {object} screenLock `preventSleep()`, which returns its inverse.
 * @property {object} secureStorage Keychain or Keystore, for the CAD tokens.
 * @property {object} sharing `shareText`, `shareFile` and `copyText`.
 * @property {object} tracking The AR camera view, pose, planes and image targets.
 * @property {object} auth The signed-in user, sign-in and the display name.
 * @property {Function} callFunction `(name, data, {timeoutMs})`; rejects with AppError.
 * @property {string} pagesUrl The base URL of the web pages that hand a link over to the app.
 * @property {Function} subscribeToAccountRefusals Reports each `auth/account-deleted` error.
 * @property {(userId: string) => object} createUserBackend A user's `cad` and repositories.
 * @property {object} crashLog The phone's redacted error log.
 * @property {object} linkQueue Holds an incoming link until a screen takes it.
 */

/**
 * What sign-in adds. Users share none of it, apart from `accountDeletion`.
 *
 * @typedef {object} UserServices
 * @property {{id: string}} user The name can change, so `auth` holds it.
 * @property {object} accountDeletion `deleteAccount(userId)`.
 * @property {object} cad The CAD link, and the calls that carry its token.
 * @property {object} pinRepository Pin metadata in Firestore.
 * @property {object} sessionRepository A session's documents in Firestore.
 * @property {object} spaceRepository Saved spaces in Firestore.
 * @property {object} files The file store of the user's directory.
 * @property {object} modelCache Downloaded manifests, geometry and decals.
 * @property {object} modelRegistry The open models' engine objects, by model id.
 * @property {object} queryClient React Query's cache of CAD reads.
 * @property {() => void} clearQueries Empties that cache and its saved copy.
 * @property {() => Promise} flushState Resolves once the store's state is on disk.
 */

export const ServicesContext = createContext(null);

/** @returns {Services & UserServices} `UserServices` only after sign-in. */
export function useServices() {
  return use(ServicesContext);
}
